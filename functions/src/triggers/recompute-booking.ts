import { bookingCollection } from '../../../src/domain/booking';
import { readBookingProgress } from '../bookings/booking.repository';
import { hasFields } from '../firestore/has-fields';
import { updateRecordOptimistically } from '../firestore/optimistic-update';

/** Stores the booking's milestones, refusedStopIds and status if they have changed. */
export async function recomputeBooking(bookingId: string): Promise<void> {
  await updateRecordOptimistically(
    bookingCollection,
    bookingId,
    async (transaction, booking) => {
      if (booking === null) {
        return null;
      }
      const progress = await readBookingProgress(transaction, booking);
      return hasFields(booking, progress)
        ? null
        : { ...progress, updatedAt: new Date() };
    },
  );
}
