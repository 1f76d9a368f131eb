import { isActiveStatus } from '../../../domain/booking';
import { useBookings } from './use-bookings.hook';

export function useOfferCount(): number {
  return useBookings().filter(({ status }) => status === 'offered').length;
}

export function useActiveBookingCount(): number {
  return useBookings().filter(({ status }) => isActiveStatus(status)).length;
}
