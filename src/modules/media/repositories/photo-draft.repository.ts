import type { FileSystem } from '../../../core/interfaces/file-system.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { getMediaPath } from '../../../core/utils/media-path.util';
import type { Collection } from '../../../domain/collection';
import {
  mediaItemCollection,
  type MediaItem,
} from '../../../domain/media-item';
import { createUploadDraft } from './media-item.repository';

/**
 * Photos that are on disk but not queued. A sent record cannot change, so a photo stays
 * a draft, open to a caption or a retake, until the driver leaves the camera.
 */
export const photoDraftCollection: Collection<MediaItem> = {
  path: 'phonePhotoDrafts',
  schema: mediaItemCollection.schema,
};

/** Stores the file and the draft. If it rejects, no draft is left. */
export async function savePhotoDraft(
  session: DriverSession,
  files: FileSystem,
  photo: MediaItem,
  jpegBytes: Uint8Array,
): Promise<void> {
  await files.writeBytes(
    getMediaPath(photo.driverId, photo.remoteKey),
    jpegBytes,
  );
  try {
    await session.records.savePhoneRecord(photoDraftCollection, photo);
  } catch (error) {
    // A record is visible before it is on disk.
    await removePhotoDraft(session, photo.id);
    throw error;
  }
}

export async function setPhotoCaption(
  { records }: DriverSession,
  draftId: string,
  caption: string,
): Promise<void> {
  const draft = records.getRecord(photoDraftCollection, draftId);
  if (draft !== null) {
    await records.savePhoneRecord(photoDraftCollection, { ...draft, caption });
  }
}

/** The draft's file is left to pruning. */
export function removePhotoDraft(
  { records }: DriverSession,
  draftId: string,
): Promise<void> {
  return records.removeRecords(photoDraftCollection, [draftId]);
}

/** Queues every draft and returns their count. Repeating an interrupted call queues nothing twice. */
export async function submitPhotoDrafts(
  session: DriverSession,
): Promise<number> {
  const { queue, records } = session;
  const drafts = records.getRecords(photoDraftCollection);
  await queue.enqueue(() =>
    drafts
      .filter(({ id }) => records.getRecord(mediaItemCollection, id) === null)
      .map(draft => createUploadDraft(session, draft)),
  );
  await records.removeRecords(
    photoDraftCollection,
    drafts.map(({ id }) => id),
  );
  return drafts.length;
}
