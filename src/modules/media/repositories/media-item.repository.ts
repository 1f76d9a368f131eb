import { ActionError } from '../../../core/errors';
import type { FileSystem } from '../../../core/interfaces/file-system.interface';
import type { RemoteQuery } from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import type { EntryDraft } from '../../../core/sync/queue-entry';
import { createId } from '../../../core/utils/id.util';
import { getMediaPath } from '../../../core/utils/media-path.util';
import { bookingCollection } from '../../../domain/booking';
import {
  getRemoteKey,
  mediaItemCollection,
  type MediaItem,
} from '../../../domain/media-item';
import {
  getBookingItems,
  getLimitMessage,
  isLimitReached,
  MEDIA_KINDS,
  type MediaKind,
} from '../utils/media-item.util';

/** The booking and the stop that a photo or scan attaches to. */
export type MediaTarget = Pick<MediaItem, 'bookingId' | 'stopId'>;

export function getBookingMediaQuery(
  driverId: string,
  bookingId: string,
): RemoteQuery {
  return {
    collectionPath: mediaItemCollection.path,
    filters: [
      ['driverId', '==', driverId],
      ['bookingId', '==', bookingId],
    ],
  };
}

/** Returns the record of an image that is taken now. It stores nothing. */
export function createMediaItem(
  driverId: string,
  kind: MediaKind,
  { bookingId, stopId }: MediaTarget,
): MediaItem {
  const id = createId();
  return {
    id,
    driverId,
    bookingId,
    stopId,
    kind,
    remoteKey: getRemoteKey(id, 'jpg'),
    caption: '',
    takenAt: new Date(),
  };
}

/** The file of `item` must already be at `getMediaPath`. */
export function createUploadDraft(
  session: DriverSession,
  item: MediaItem,
): EntryDraft {
  const booking = session.records.getRecord(bookingCollection, item.bookingId);
  return {
    kind: item.kind,
    title: MEDIA_KINDS[item.kind].title,
    detail: booking?.reference ?? '',
    bookingId: item.bookingId,
    uploadKey: item.remoteKey,
    writes: [createRecordWrite(mediaItemCollection, item)],
  };
}

/** Stores the file of `item` and queues its upload. */
export async function addMediaItem(
  session: DriverSession,
  files: FileSystem,
  item: MediaItem,
  jpegBytes: Uint8Array,
): Promise<void> {
  await files.writeBytes(
    getMediaPath(item.driverId, item.remoteKey),
    jpegBytes,
  );
  await session.queue.enqueue(() => {
    const items = session.records.getRecords(mediaItemCollection);
    if (isLimitReached(getBookingItems(items, item.bookingId), item.kind)) {
      throw new ActionError(getLimitMessage(item.kind));
    }
    return [createUploadDraft(session, item)];
  });
}
