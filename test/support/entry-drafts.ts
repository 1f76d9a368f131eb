import {
  createFieldWrite,
  createRecordWrite,
} from '../../src/core/sync/document-write';
import type { EntryDraft } from '../../src/core/sync/queue-entry';
import { getMediaPath } from '../../src/core/utils/media-path.util';
import { loadAlertCollection } from '../../src/domain/load-alert';
import { locationFixCollection } from '../../src/domain/location-fix';
import {
  mediaItemCollection,
  type MediaItem,
} from '../../src/domain/media-item';
import {
  MILESTONE_LABELS,
  milestoneEventCollection,
  type MilestoneEvent,
} from '../../src/domain/milestone';
import {
  buildMediaItem,
  buildMilestoneEvent,
  buildPosition,
  DRIVER_ID,
} from './builders';

export function buildMilestoneDraft(
  overrides: Partial<MilestoneEvent> = {},
): EntryDraft {
  const event = buildMilestoneEvent(overrides);
  return {
    kind: 'milestone',
    title: MILESTONE_LABELS[event.type],
    detail: 'MP-48213',
    bookingId: event.bookingId,
    writes: [createRecordWrite(milestoneEventCollection, event)],
  };
}

export function buildAlertStatusDraft(status, revision: number): EntryDraft {
  return {
    kind: 'load-alert',
    title: 'Load alert',
    detail: status,
    writes: [
      createFieldWrite(loadAlertCollection, 'alert-1', { status, revision }),
    ],
  };
}

export function buildFixDraft(id: string, driverId = DRIVER_ID): EntryDraft {
  return {
    kind: 'location',
    title: 'Location',
    detail: '',
    writes: [
      createRecordWrite(locationFixCollection, {
        id,
        driverId,
        ...buildPosition(),
      }),
    ],
  };
}

/** Writes the photo's file and queues its upload. */
export async function enqueuePhoto(
  { session, files },
  overrides: Partial<MediaItem> = {},
) {
  const item = buildMediaItem({ driverId: session.driverId, ...overrides });
  await files.writeText(
    getMediaPath(session.driverId, item.remoteKey),
    `content of ${item.id}`,
  );
  await session.queue.enqueue(() => [
    {
      kind: 'photo',
      title: 'Photo',
      detail: 'MP-48213',
      bookingId: item.bookingId,
      uploadKey: item.remoteKey,
      writes: [createRecordWrite(mediaItemCollection, item)],
    },
  ]);
}
