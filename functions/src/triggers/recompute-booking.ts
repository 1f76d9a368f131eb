import { getFirestore } from 'firebase-admin/firestore';
import { bookingCollection } from '../../../src/domain/booking';
import {
  readBookingProgress,
  writeBooking,
} from '../bookings/booking.repository';
import { hasFields } from '../firestore/has-fields';
import { readRecord } from '../firestore/records';

/** Stores the booking's milestones, refusedStopIds and status if they have changed. */
export function recomputeBooking(bookingId: string): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const booking = await readRecord(transaction, bookingCollection, bookingId);
    if (booking === null) {
      return;
    }
    const progress = await readBookingProgress(transaction, booking);
    if (!hasFields(booking, progress)) {
      writeBooking(transaction, {
        ...booking,
        ...progress,
        updatedAt: new Date(),
      });
    }
  });
}
