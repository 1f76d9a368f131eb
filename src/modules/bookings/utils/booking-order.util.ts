import { isActiveStatus } from '../../../domain/booking';
import { getStopMilestones, type LocalBooking } from './local-booking.util';

/**
 * Returns the active bookings, those in progress first and then by the time of the next stop.
 * Accepting an offer does not move it, so a double tap cannot accept the next offer as well.
 */
export function getActiveBookings(
  bookings: readonly LocalBooking[],
): LocalBooking[] {
  return bookings
    .filter(booking => isActiveStatus(booking.status))
    .sort(
      (first, second) =>
        getProgressRank(first) - getProgressRank(second) ||
        getNextStopTimeMs(first) - getNextStopTimeMs(second) ||
        first.createdAt.getTime() - second.createdAt.getTime(),
    );
}

/** Returns the completed and cancelled bookings, the most recently closed first. */
export function getClosedBookings(
  bookings: readonly LocalBooking[],
): LocalBooking[] {
  return bookings
    .filter(booking => !isActiveStatus(booking.status))
    .sort(
      (first, second) =>
        getClosingTime(second).getTime() - getClosingTime(first).getTime(),
    );
}

/** Returns when a closed booking was cancelled, completed or declined. */
export function getClosingTime(booking: LocalBooking): Date {
  return (
    booking.cancelledAt ??
    booking.milestones.at(-1)?.occurredAt ??
    booking.respondedAt ??
    booking.updatedAt
  );
}

/** 0 on site, 1 between stops, 2 before the first milestone. */
function getProgressRank(booking: LocalBooking): number {
  if (booking.status !== 'in_progress' || booking.nextMilestone === null) {
    return 2;
  }
  return getStopMilestones(booking, booking.nextMilestone.stop).arrival ? 0 : 1;
}

function getNextStopTimeMs(booking: LocalBooking): number {
  const { etaAt, dueAt } = booking.nextMilestone?.stop ?? booking.stops[0];
  return (etaAt ?? dueAt ?? booking.createdAt).getTime();
}
