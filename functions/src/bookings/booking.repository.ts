import type { Transaction } from 'firebase-admin/firestore';
import {
  bookingCollection,
  getBookingStatus,
  type Booking,
} from '../../../src/domain/booking';
import {
  getEarliestMilestones,
  milestoneEventCollection,
} from '../../../src/domain/milestone';
import { podCollection } from '../../../src/domain/pod';
import {
  getCollectionReference,
  readRecords,
  writeRecord,
} from '../firestore/records';

type BookingProgress = Pick<
  Booking,
  'milestones' | 'refusedStopIds' | 'status'
>;

/** Derives the progress from the events and pods. The booking's stored copy can lag behind them. */
export async function readBookingProgress(
  transaction: Transaction,
  booking: Booking,
): Promise<BookingProgress> {
  const [events, refusedPods] = await Promise.all([
    readRecords(
      transaction,
      milestoneEventCollection,
      getCollectionReference(milestoneEventCollection).where(
        'bookingId',
        '==',
        booking.id,
      ),
    ),
    transaction.get(
      getCollectionReference(podCollection)
        .where('bookingId', '==', booking.id)
        .where('deliveryOutcome', '==', 'refused')
        .select(),
    ),
  ]);
  const earliestEvents = getEarliestMilestones(events);
  const refusedPodIds = new Set(refusedPods.docs.map(pod => pod.id));
  return {
    milestones: earliestEvents.map(({ stopId, type, occurredAt }) => ({
      stopId,
      type,
      occurredAt,
    })),
    refusedStopIds: earliestEvents
      .filter(event => event.type === 'pod' && refusedPodIds.has(event.id))
      .map(event => event.stopId),
    status: getBookingStatus(booking, earliestEvents),
  };
}

/** Returns the booking's `stopKinds` field, which the rules read because they cannot search `stops`. */
function getStopKinds({ stops }: Booking): Record<string, string> {
  return Object.fromEntries(stops.map(stop => [stop.id, stop.kind]));
}

export function writeBooking(transaction: Transaction, booking: Booking): void {
  writeRecord<Booking>(transaction, bookingCollection, {
    ...booking,
    stopKinds: getStopKinds(booking),
  });
}
