import { useState } from 'react';
import type { CameraHandle } from '../../../../core/interfaces/camera.interface';
import { MAX_MEDIA_ITEM_COUNT } from '../../../../domain/media-item';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  useErrorReporter,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import { useRecordSelection } from '../../../../shared/hooks/use-records.hook';
import { useBookingMedia } from '../../hooks/use-booking-media.hook';
import { useCameraExit } from '../../hooks/use-camera-exit.hook';
import {
  useCameraSession,
  type CameraSession,
} from '../../hooks/use-camera-session.hook';
import {
  usePhotoCapture,
  type PhotoCapture,
} from '../../hooks/use-photo-capture.hook';
import type { MediaTarget } from '../../repositories/media-item.repository';
import {
  photoDraftCollection,
  removePhotoDraft,
  setPhotoCaption,
} from '../../repositories/photo-draft.repository';
import {
  getBookingItems,
  getUsableItems,
  type LocalMediaItem,
} from '../../utils/media-item.util';

export interface CameraViewModel extends PhotoCapture {
  camera: CameraSession<CameraHandle>;
  /** The shots of this visit, oldest first. */
  drafts: LocalMediaItem[];
  /** The booking's photos, drafts included. */
  photoCount: number;
  isLimitReached: boolean;
  /** The index in `drafts` of the photo under review, or -1 while the viewfinder shows. */
  reviewIndex: number;
  reviewDraft: (draftId: string | null) => void;
  changeCaption: (draftId: string, caption: string) => void;
  retakeDraft: Action<[draftId: string]>;
}

export function useCameraViewModel(target: MediaTarget): CameraViewModel {
  const session = useSession();
  const reportError = useErrorReporter();
  const photos = getUsableItems(useBookingMedia(target.bookingId), 'photo');
  const drafts = useRecordSelection(photoDraftCollection, allDrafts =>
    getBookingItems(allDrafts, target.bookingId),
  );
  // A photo is briefly in both lists while it is being queued.
  const photoCount = new Set([...photos, ...drafts].map(({ id }) => id)).size;
  const [reviewedDraftId, reviewDraft] = useState<string | null>(null);
  const reviewIndex = drafts.findIndex(({ id }) => id === reviewedDraftId);
  const camera = useCameraSession<CameraHandle>();
  const capture = usePhotoCapture(target, camera.capturePhoto);

  useCameraExit({
    draftCount: drafts.length,
    isCapturing: capture.takePhoto.isRunning,
    hasUnsavedPhoto: capture.hasUnsavedPhoto,
    onBack: reviewIndex >= 0 ? () => reviewDraft(null) : undefined,
  });

  return {
    ...capture,
    camera,
    drafts,
    photoCount,
    isLimitReached: photoCount >= MAX_MEDIA_ITEM_COUNT,
    reviewIndex,
    reviewDraft,
    changeCaption: (draftId, caption) =>
      void setPhotoCaption(session, draftId, caption).catch(reportError),
    retakeDraft: useAction((draftId: string) =>
      removePhotoDraft(session, draftId),
    ),
  };
}
