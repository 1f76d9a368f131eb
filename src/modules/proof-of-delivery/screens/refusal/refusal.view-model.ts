import { useState } from 'react';
import { bookingCollection } from '../../../../domain/booking';
import { useConfirm } from '../../../../shared/components/feedback/confirm-dialog.component';
import { useServices } from '../../../../shared/context/services.context';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard.hook';
import { useRecord } from '../../../../shared/hooks/use-records.hook';
import type { RootStackParamList } from '../../../../shared/routes';
import { useBookingMedia } from '../../../media/hooks/use-booking-media.hook';
import { useTargetLabel } from '../../../media/hooks/use-target-label.hook';
import {
  isLimitReached,
  type LocalMediaItem,
} from '../../../media/utils/media-item.util';
import { recordRefusal } from '../../repositories/pod.repository';
import {
  getEligiblePhotos,
  getMissingEvidenceMessage,
  getSelectedPhoto,
} from '../../utils/refusal-evidence.util';

interface RefusalViewModel {
  targetLabel: string;
  isBookingCancelled: boolean;
  photos: LocalMediaItem[];
  selectedPhoto: LocalMediaItem | undefined;
  canTakePhoto: boolean;
  selectPhoto: (photoId: string) => void;
  caption: string;
  changeCaption: (caption: string) => void;
  /** Null when nothing is missing. */
  missingMessage: string | null;
  submitRefusal: Action;
}

export function useRefusalViewModel(
  target: RootStackParamList['Refusal'],
): RefusalViewModel {
  const { bookingId, stopId } = target;
  const { haptics } = useServices();
  const session = useSession();
  const confirm = useConfirm();
  const targetLabel = useTargetLabel(target);
  const isBookingCancelled =
    useRecord(bookingCollection, bookingId)?.status === 'cancelled';
  const items = useBookingMedia(bookingId);
  const [chosenPhotoId, selectPhoto] = useState<string | null>(null);
  const [enteredCaption, changeCaption] = useState<string | null>(null);

  const photos = getEligiblePhotos(items, stopId);
  const selectedPhoto = getSelectedPhoto(photos, stopId, chosenPhotoId);
  const caption = enteredCaption ?? selectedPhoto?.caption ?? '';

  const closeScreen = useDiscardGuard(
    !isBookingCancelled && Boolean(enteredCaption?.trim()),
    {
      title: 'Discard this refusal?',
      message: 'It hasn’t been recorded. Your photos stay on the booking.',
    },
  );

  const submitRefusal = useAction(async () => {
    const isConfirmed =
      selectedPhoto !== undefined &&
      (await confirm({
        icon: 'close-circle-outline',
        title: 'Record as refused?',
        message: `${targetLabel}\nThis closes the stop. You can’t undo this.`,
        confirmLabel: 'Confirm refusal',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await recordRefusal(session, {
        bookingId,
        stopId,
        photoKey: selectedPhoto.remoteKey,
        caption,
      });
      haptics.playEffect('success');
      closeScreen();
    }
  });

  return {
    targetLabel,
    isBookingCancelled,
    photos,
    selectedPhoto,
    canTakePhoto: !isLimitReached(items, 'photo'),
    selectPhoto,
    caption,
    changeCaption,
    missingMessage: getMissingEvidenceMessage(
      selectedPhoto !== undefined,
      caption,
    ),
    submitRefusal,
  };
}
