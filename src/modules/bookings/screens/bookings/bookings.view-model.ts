import { useSession } from '../../../../shared/context/session.context';
import {
  useListenerControls,
  type ListenerControls,
} from '../../../../shared/hooks/use-listener.hook';
import { useBookings } from '../../hooks/use-bookings.hook';
import {
  getActiveBookingsQuery,
  getClosedBookingsQuery,
} from '../../repositories/booking.repository';
import {
  getActiveBookings,
  getClosedBookings,
} from '../../utils/booking-order.util';

interface BookingsViewModel {
  bookingIds: string[];
  listener: ListenerControls;
}

export function useActiveBookingsViewModel(): BookingsViewModel {
  const { driverId } = useSession();
  return {
    bookingIds: getActiveBookings(useBookings()).map(booking => booking.id),
    listener: useListenerControls(getActiveBookingsQuery(driverId)),
  };
}

export function useCompletedBookingsViewModel(): BookingsViewModel {
  const { driverId } = useSession();
  return {
    bookingIds: getClosedBookings(useBookings()).map(booking => booking.id),
    listener: useListenerControls(getClosedBookingsQuery(driverId)),
  };
}
