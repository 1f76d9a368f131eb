import type { LocalRecord } from '../../../core/sync/local-records';
import {
  MAX_MEDIA_ITEM_COUNT,
  type MediaItem,
} from '../../../domain/media-item';
import { formatCount } from '../../../shared/utils/number-format.util';

export type LocalMediaItem = LocalRecord<MediaItem>;

export type MediaKind = MediaItem['kind'];

export type UploadState =
  'sent' | 'waiting' | 'failed' | 'file-missing' | 'phone-only';

/** What the driver calls each kind, and the screen that captures it. */
export const MEDIA_KINDS = {
  photo: { title: 'Photo', noun: 'photo', routeName: 'Camera' },
  document: { title: 'Scan', noun: 'scan', routeName: 'Scan' },
} as const;

export function getUploadState(item: LocalMediaItem): UploadState {
  switch (item.syncState) {
    case 'synced':
      return 'sent';
    case 'pending':
      return 'waiting';
    case 'discarded':
      return 'phone-only';
    case 'failed':
      return item.queueEntry?.failure?.reason === 'file-missing'
        ? 'file-missing'
        : 'failed';
  }
}

/** Returns the items of one booking, oldest first. */
export function getBookingItems(
  items: readonly LocalMediaItem[],
  bookingId: string,
): LocalMediaItem[] {
  return items
    .filter(item => item.bookingId === bookingId)
    .sort(
      (first, second) => first.takenAt.getTime() - second.takenAt.getTime(),
    );
}

/** Leaves out items whose file is missing: they are no evidence, and do not count towards the limit. */
export function getUsableItems(
  items: readonly LocalMediaItem[],
  kind: MediaKind,
): LocalMediaItem[] {
  return items.filter(
    item => item.kind === kind && getUploadState(item) !== 'file-missing',
  );
}

export function isLimitReached(
  bookingItems: readonly LocalMediaItem[],
  kind: MediaKind,
): boolean {
  return getUsableItems(bookingItems, kind).length >= MAX_MEDIA_ITEM_COUNT;
}

export function getLimitMessage(kind: MediaKind): string {
  return `This booking has ${MAX_MEDIA_ITEM_COUNT} ${MEDIA_KINDS[kind].noun}s, which is the most it can hold.`;
}

/** "3 photos", or "3 photos, 1 scan". */
export function formatItemCounts(items: readonly LocalMediaItem[]): string {
  return (['photo', 'document'] as const)
    .flatMap(kind => {
      const count = getUsableItems(items, kind).length;
      return count > 0 ? [formatCount(count, MEDIA_KINDS[kind].noun)] : [];
    })
    .join(', ');
}
