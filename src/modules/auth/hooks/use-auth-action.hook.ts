import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AuthError, type AuthProblem } from '../../../core/errors';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';

/** As `useAction`, but an `AuthError` becomes `problem`, which the form shows until the next attempt. */
export function useAuthAction(
  performAction: () => Promise<void>,
  initialProblem: AuthProblem | null = null,
): { action: Action; problem: AuthProblem | null } {
  const [problem, setProblem] = useState(initialProblem);
  const action = useAction(async () => {
    setProblem(null);
    try {
      await performAction();
    } catch (error) {
      if (!(error instanceof AuthError)) {
        throw error;
      }
      // The keyboard may have scrolled the banner out of view.
      Keyboard.dismiss();
      setProblem(error.problem);
    }
  });
  return { action, problem };
}
