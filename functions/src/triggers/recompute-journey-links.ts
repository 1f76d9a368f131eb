import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import {
  bookingCollection,
  isCommittedStatus,
} from '../../../src/domain/booking';
import { journeyCollection, type Journey } from '../../../src/domain/journey';
import { updateRecordOptimistically } from '../firestore/optimistic-update';
import { getCollectionReference, readRecords } from '../firestore/records';

/** Stores the ids of the accepted and in-progress bookings that protect the journey from deletion. */
export async function recomputeJourneyLinks(journeyId: string): Promise<void> {
  const hasWritten = await updateRecordOptimistically(
    journeyCollection,
    journeyId,
    deriveChangedLinks,
  );
  // If a booking closed between the read and the write, its trigger found no link to remove.
  if (hasWritten) {
    await recomputeJourneyLinks(journeyId);
  }
}

async function deriveChangedLinks(
  transaction: Transaction,
  journey: Journey | null,
): Promise<Pick<Journey, 'linkedBookingIds'> | null> {
  if (journey === null) {
    return null;
  }
  const bookings = await readRecords(
    transaction,
    bookingCollection,
    getCollectionReference(bookingCollection).where(
      'journeyId',
      '==',
      journey.id,
    ),
  );
  const linkedBookingIds = bookings
    .filter(booking => isCommittedStatus(booking.status))
    .map(booking => booking.id);
  return isDeepStrictEqual(journey.linkedBookingIds ?? [], linkedBookingIds)
    ? null
    : { linkedBookingIds };
}
