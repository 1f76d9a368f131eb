import { isDeepStrictEqual } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import {
  bookingCollection,
  isCommittedStatus,
} from '../../../src/domain/booking';
import { journeyCollection } from '../../../src/domain/journey';
import {
  getCollectionReference,
  getDocumentReference,
  readRecord,
  readRecords,
} from '../firestore/records';

/** Stores the ids of the accepted and in-progress bookings that protect the journey from deletion. */
export function recomputeJourneyLinks(journeyId: string): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const journey = await readRecord(transaction, journeyCollection, journeyId);
    if (journey === null) {
      return;
    }
    const bookings = await readRecords(
      transaction,
      bookingCollection,
      getCollectionReference(bookingCollection).where(
        'journeyId',
        '==',
        journeyId,
      ),
    );
    const linkedBookingIds = bookings
      .filter(booking => isCommittedStatus(booking.status))
      .map(booking => booking.id);
    if (!isDeepStrictEqual(journey.linkedBookingIds ?? [], linkedBookingIds)) {
      transaction.update(getDocumentReference(journeyCollection, journeyId), {
        linkedBookingIds,
      });
    }
  });
}
