import { getFirestore } from 'firebase-admin/firestore';
import { bookingCollection } from '../../../src/domain/booking';
import type { CancelBookingInput } from '../../../src/domain/controller-input';
import { noticeCollection } from '../../../src/domain/notice';
import { readBookingProgress } from '../bookings/booking.repository';
import { writeCancellation } from '../bookings/cancellation';
import { readRecord, writeRecord } from '../firestore/records';
import { createBookingNotice } from '../notices/notices';
import { createFieldError } from './controller-callable';

export function cancelBooking({
  bookingId,
}: CancelBookingInput): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const booking = await readRecord(transaction, bookingCollection, bookingId);
    if (booking === null) {
      throw createFieldError(
        'bookingId',
        `${bookingId} does not exist`,
        'not-found',
      );
    }
    const progress = await readBookingProgress(transaction, booking);
    if (progress.status === 'cancelled') {
      return;
    }
    if (progress.status === 'completed') {
      throw createFieldError(
        'bookingId',
        `${bookingId} is completed and cannot be cancelled`,
        'failed-precondition',
      );
    }
    const cancelledBooking = writeCancellation(
      transaction,
      { ...booking, ...progress },
      new Date(),
    );
    const notice = createBookingNotice('booking_cancelled', cancelledBooking);
    writeRecord(transaction, noticeCollection, notice);
  });
}
