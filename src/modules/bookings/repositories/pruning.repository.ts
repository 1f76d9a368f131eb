import type { DriverSession } from '../../../core/session/driver-session';
import { bookingCollection } from '../../../domain/booking';
import type { Collection } from '../../../domain/collection';
import { DAY_MS } from '../../../domain/duration';
import { mediaItemCollection } from '../../../domain/media-item';
import { milestoneEventCollection } from '../../../domain/milestone';
import { podCollection } from '../../../domain/pod';
import { stopChoiceCollection } from './booking.repository';
import { seenCancellationCollection } from './cancellation.repository';

/** Discarded work is the driver's evidence for a cancellation fee. */
const DISCARDED_ENTRY_RETENTION_MS = 30 * DAY_MS;

/** A record without a `bookingId` has the id of its booking. */
const DEPENDENT_COLLECTIONS: Collection<{ id: string; bookingId?: string }>[] =
  [
    milestoneEventCollection,
    podCollection,
    mediaItemCollection,
    stopChoiceCollection,
    seenCancellationCollection,
  ];

/** Removes expired discarded entries, and the synced records of bookings that are no longer on the phone. */
export async function pruneBookingRecords(
  { queue, records }: DriverSession,
  now: Date,
): Promise<void> {
  const expiredEntries = queue
    .getEntries()
    .filter(
      ({ state, createdAt }) =>
        state === 'discarded' &&
        now.getTime() - createdAt.getTime() > DISCARDED_ENTRY_RETENTION_MS,
    );
  await Promise.all([
    ...expiredEntries.map(entry => queue.removeEntry(entry.id)),
    ...DEPENDENT_COLLECTIONS.map(collection => {
      const orphanIds = records
        .getRecords(collection)
        .filter(
          ({ id, bookingId = id, syncState }) =>
            syncState === 'synced' &&
            records.getRecord(bookingCollection, bookingId) === null,
        )
        .map(record => record.id);
      return records.removeRecords(collection, orphanIds);
    }),
  ]);
}
