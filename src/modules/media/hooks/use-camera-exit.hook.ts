import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useConfirm } from '../../../shared/components/feedback/confirm-dialog.component';
import {
  showErrorToast,
  showToast,
} from '../../../shared/components/feedback/toast.component';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { formatCount } from '../../../shared/utils/number-format.util';
import { submitPhotoDrafts } from '../repositories/photo-draft.repository';

interface CameraExitOptions {
  draftCount: number;
  isCapturing: boolean;
  hasUnsavedPhoto: boolean;
  /** Replaces going back while the review covers the viewfinder. */
  onBack?: () => void;
}

/** However the driver leaves the camera, this waits for a shot in progress and then queues the drafts. */
export function useCameraExit({
  draftCount,
  isCapturing,
  hasUnsavedPhoto,
  onBack,
}: CameraExitOptions): void {
  const { logger } = useServices();
  const session = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  async function submitDrafts(): Promise<void> {
    try {
      const photoCount = await submitPhotoDrafts(session);
      if (photoCount > 0) {
        showToast(`${formatCount(photoCount, 'photo')} added`);
      }
    } catch (error) {
      logger.logError('Cannot queue the photo drafts', error);
      showErrorToast(
        'Your photos are on this phone but can’t be sent yet. Free some storage, then open the camera again.',
      );
    }
  }

  const exitCamera = useAction(async (action: NavigationAction) => {
    const canExit =
      !hasUnsavedPhoto ||
      (await confirm({
        icon: 'trash-outline',
        title: 'Discard the unsaved photo?',
        message: 'Your last photo couldn’t be saved. Earlier ones are kept.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (canExit) {
      navigation.dispatch(action);
      await submitDrafts();
    }
  });
  const runExit = useLatestCallback(exitCamera.run);

  usePreventRemove(
    draftCount > 0 || isCapturing || hasUnsavedPhoto,
    ({ data: { action } }) =>
      onBack && action.type === 'GO_BACK' ? onBack() : setExitAction(action),
  );

  useEffect(() => {
    if (exitAction !== null && !isCapturing) {
      setExitAction(null);
      runExit(exitAction);
    }
  }, [exitAction, isCapturing, runExit]);
}
