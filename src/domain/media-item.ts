import * as v from 'valibot';
import type { Collection } from './collection';
import { createTextSchema, idSchema, MAX_CAPTION_LENGTH } from './fields';

/** Applies to photos and to documents separately, per booking. */
export const MAX_MEDIA_ITEM_COUNT = 20;

const mediaItemSchema = v.object({
  id: idSchema,
  driverId: idSchema,
  bookingId: idSchema,
  stopId: v.nullable(idSchema),
  kind: v.picklist(['photo', 'document']),
  remoteKey: v.string(),
  caption: createTextSchema(0, MAX_CAPTION_LENGTH),
  takenAt: v.date(),
});

export type MediaItem = v.InferOutput<typeof mediaItemSchema>;

export const mediaItemCollection: Collection<MediaItem> = {
  path: 'mediaItems',
  schema: mediaItemSchema,
};

/** The key is known before the upload, so a record can refer to a file that is still queued. */
export function getRemoteKey(
  mediaId: string,
  extension: 'jpg' | 'svg',
): string {
  return `${mediaId}.${extension}`;
}
