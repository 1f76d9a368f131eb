import { isCommittedStatus } from '../../../domain/booking';
import { getActiveBookings } from '../utils/booking-order.util';
import type { LocalBooking } from '../utils/local-booking.util';
import { useBookings } from './use-bookings.hook';

/** Returns the booking that Resume opens: the one in progress, or else the next accepted one. */
export function useBookingInProgress(): LocalBooking | null {
  return (
    getActiveBookings(useBookings()).find(({ status }) =>
      isCommittedStatus(status),
    ) ?? null
  );
}
