import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type RefObject,
} from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ActionError } from '../../../core/errors';
import type {
  CameraAccess,
  CameraHandle,
  CameraViewProps,
  CapturedPhoto,
} from '../../../core/interfaces/camera.interface';
import type { Unsubscribe } from '../../../core/interfaces/subscription.interface';
import { useServices } from '../../../shared/context/services.context';
import { useForegroundEffect } from '../../../shared/hooks/use-foreground-effect.hook';

export type CameraStatus = CameraAccess['status'] | 'checking' | 'error';

export interface CameraSession<THandle = unknown> {
  status: CameraStatus;
  /** True while a photo can be taken. */
  isReady: boolean;
  /** Null unless a camera with a torch is running. */
  torch: { isOn: boolean; toggle: () => void } | null;
  viewProps: CameraViewProps<THandle> & { ref: RefObject<THandle | null> };
  checkAccess: () => void;
  /** Takes a photo, passes it to `convertPhoto` and then disposes it. */
  capturePhoto: <TResult>(
    convertPhoto: (photo: CapturedPhoto) => Promise<TResult>,
  ) => Promise<TResult>;
}

/** Asks for the camera, and runs it while the screen is focused and the app is in front. */
export function useCameraSession<
  THandle extends CameraHandle,
>(): CameraSession<THandle> {
  const { camera, haptics, logger } = useServices();
  const ref = useRef<THandle>(null);
  const [access, setAccess] = useState<
    CameraAccess | { status: 'checking' | 'error' }
  >({ status: 'checking' });
  const [isRunning, setIsRunning] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isActive = isFocused && !isInBackground;

  const handleError = useLatestCallback((error: unknown) => {
    logger.logError('The camera failed', error);
    setAccess({ status: 'error' });
  });
  // The permission prompt itself sends Android apps to the background, so this must not prompt.
  const checkAccess = (): void =>
    void camera.getAccess().then(setAccess, handleError);

  useEffect(() => {
    camera.requestAccess().then(setAccess, handleError);
  }, [camera, handleError]);
  useForegroundEffect(checkAccess);

  async function capturePhoto<TResult>(
    convertPhoto: (photo: CapturedPhoto) => Promise<TResult>,
  ): Promise<TResult> {
    if (ref.current === null) {
      throw new Error('capturePhoto requires a mounted camera view');
    }
    haptics.playEffect('impact');
    try {
      const photo = await ref.current.capturePhoto();
      return await convertPhoto(photo).finally(() => photo.dispose());
    } catch (error) {
      logger.logError('The capture failed', error);
      throw new ActionError('The picture wasn’t taken. Please try again.');
    }
  }

  return {
    status: access.status,
    isReady: access.status === 'granted' && isActive && isRunning,
    torch:
      isRunning && access.status === 'granted' && access.hasTorch
        ? { isOn: isTorchOn, toggle: () => setIsTorchOn(!isTorchOn) }
        : null,
    viewProps: {
      ref,
      isActive,
      isTorchOn,
      onRunningChange: setIsRunning,
      onError: handleError,
    },
    checkAccess,
    capturePhoto,
  };
}

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
