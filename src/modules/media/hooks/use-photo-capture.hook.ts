import { useState } from 'react';
import { StorageError } from '../../../core/errors';
import type { MediaItem } from '../../../domain/media-item';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import {
  createMediaItem,
  type MediaTarget,
} from '../repositories/media-item.repository';
import { savePhotoDraft } from '../repositories/photo-draft.repository';
import { encodePhoto } from '../utils/photo-encoding.util';
import type { CameraSession } from './use-camera-session.hook';

interface UnsavedPhoto {
  item: MediaItem;
  jpegBytes: Uint8Array;
}

export interface PhotoCapture {
  takePhoto: Action;
  /** True while a photo that the disk refused is held in memory. */
  hasUnsavedPhoto: boolean;
  retrySave: Action;
  discardUnsavedPhoto: () => void;
}

/** Stores each shot as a draft as soon as it is taken. */
export function usePhotoCapture(
  target: MediaTarget,
  capturePhoto: CameraSession['capturePhoto'],
): PhotoCapture {
  const { files, haptics } = useServices();
  const session = useSession();
  const [unsavedPhoto, setUnsavedPhoto] = useState<UnsavedPhoto | null>(null);

  const takePhoto = useAction(async () => {
    const item = createMediaItem(session.driverId, 'photo', target);
    const jpegBytes = await capturePhoto(encodePhoto);
    try {
      await savePhotoDraft(session, files, item, jpegBytes);
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
      haptics.playEffect('error');
      setUnsavedPhoto({ item, jpegBytes });
    }
  });

  const retrySave = useAction(async () => {
    if (unsavedPhoto !== null) {
      await savePhotoDraft(
        session,
        files,
        unsavedPhoto.item,
        unsavedPhoto.jpegBytes,
      );
      setUnsavedPhoto(null);
    }
  });

  return {
    takePhoto,
    hasUnsavedPhoto: unsavedPhoto !== null,
    retrySave,
    discardUnsavedPhoto: () => setUnsavedPhoto(null),
  };
}
