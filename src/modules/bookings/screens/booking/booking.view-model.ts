import { useSession } from '../../../../shared/context/session.context';
import { useListener } from '../../../../shared/hooks/use-listener.hook';
import { formatDate } from '../../../../shared/utils/date-format.util';
import { useControllerThread } from '../../hooks/use-controller-thread.hook';
import { getPodsQuery } from '../../repositories/booking.repository';
import { getClosingTime } from '../../utils/booking-order.util';
import type { LocalBooking } from '../../utils/local-booking.util';

interface BookingViewModel {
  subtitle: string;
  messageController: () => void;
}

export function useBookingViewModel(booking: LocalBooking): BookingViewModel {
  useListener(getPodsQuery(useSession().driverId, booking.id));
  return {
    subtitle: getSubtitle(booking, new Date()),
    messageController: useControllerThread(booking),
  };
}

function getSubtitle(booking: LocalBooking, now: Date): string {
  const { nextMilestone, stops } = booking;
  if (nextMilestone) {
    return `Stop ${nextMilestone.stop.seq} of ${stops.length}`;
  }
  const date =
    booking.status === 'offered'
      ? (stops[0].dueAt ?? stops[0].etaAt ?? booking.createdAt)
      : getClosingTime(booking);
  return formatDate(date, now);
}
