import { useRef, useState } from 'react';
import { ActionError, StorageError } from '../../core/errors';
import { showErrorToast } from '../components/feedback/toast.component';
import { useServices } from '../context/services.context';

export interface Action<TArguments extends unknown[] = []> {
  run: (...actionArguments: TArguments) => void;
  isRunning: boolean;
}

/** Wraps an asynchronous press handler: presses are ignored while it runs, and a failure shows a toast. */
export function useAction<TArguments extends unknown[]>(
  performAction: (...actionArguments: TArguments) => Promise<unknown>,
): Action<TArguments> {
  const reportError = useErrorReporter();
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  function run(...actionArguments: TArguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    // The executor turns a synchronous exception into a rejection.
    void new Promise(resolve => resolve(performAction(...actionArguments)))
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}

/** Returns the function that tells the driver why an action failed. */
export function useErrorReporter(): (error: unknown) => void {
  const { haptics, logger } = useServices();
  return error => {
    haptics.playEffect('error');
    if (error instanceof ActionError) {
      showErrorToast(error.message);
    } else if (error instanceof StorageError) {
      showErrorToast(
        'Not saved. Your phone’s storage may be full. Free some space and try again.',
      );
    } else {
      logger.logError('An action failed', error);
      showErrorToast('That didn’t work. Please try again.');
    }
  };
}
