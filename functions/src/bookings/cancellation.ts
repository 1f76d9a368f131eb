import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import {
  ACTIVE_BOOKING_STATUSES,
  bookingCollection,
  isActiveStatus,
  type Booking,
} from '../../../src/domain/booking';
import { queryIdsByField, readPages } from '../firestore/pages';
import { readRecord } from '../firestore/records';
import { readBookingProgress, writeBooking } from './booking.repository';

/** Stores `booking` as cancelled at `now`, and returns the stored record. */
export function writeCancellation(
  transaction: Transaction,
  booking: Booking,
  now: Date,
): Booking {
  const cancelledBooking: Booking = {
    ...booking,
    status: 'cancelled',
    cancelledAt: now,
    updatedAt: now,
  };
  writeBooking(transaction, cancelledBooking);
  return cancelledBooking;
}

/** Cancels the open bookings of a driver who is leaving. It raises no notice. */
export async function cancelOpenBookings(
  driverId: string,
  now: Date,
): Promise<void> {
  const query = queryIdsByField(bookingCollection, 'driverId', driverId).where(
    'status',
    'in',
    ACTIVE_BOOKING_STATUSES,
  );
  for await (const references of readPages(query)) {
    for (const { id } of references) {
      await cancelBookingIfOpen(id, now);
    }
  }
}

function cancelBookingIfOpen(bookingId: string, now: Date): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const booking = await readRecord(transaction, bookingCollection, bookingId);
    if (booking === null) {
      return;
    }
    const progress = await readBookingProgress(transaction, booking);
    if (isActiveStatus(progress.status)) {
      writeCancellation(transaction, { ...booking, ...progress }, now);
    }
  });
}
