import { getBookingStatus, isCommittedStatus, type Booking } from './booking';
import {
  findMilestone,
  getEarliestMilestones,
  isStopCompleted,
  STOP_MILESTONES,
  type Milestone,
  type MilestoneEvent,
  type MilestoneType,
} from './milestone';
import type { Stop } from './stop';

export interface AllowedMilestone {
  stop: Stop;
  type: MilestoneType;
}

/** Merges the milestones that the server has recorded with those of `events` that belong to the booking. */
export function getBookingMilestones(
  booking: Booking,
  events: readonly MilestoneEvent[],
): Milestone[] {
  return getEarliestMilestones([
    ...booking.milestones,
    ...events.filter(event => event.bookingId === booking.id),
  ]);
}

/**
 * Returns the milestones that the driver may record next, the default first.
 * On site, that is the completion of that stop. Otherwise it is the arrival at the next
 * stop in `seq`, or at any later delivery whose earlier pickups are loaded.
 */
export function getAllowedMilestones(
  booking: Booking,
  milestones: readonly Milestone[],
): AllowedMilestone[] {
  if (!isCommittedStatus(getBookingStatus(booking, milestones))) {
    return [];
  }
  const openStops = booking.stops.filter(
    stop => !isStopCompleted(stop, milestones),
  );
  const onSiteStop = openStops.find(stop =>
    findMilestone(milestones, stop.id, STOP_MILESTONES[stop.kind].arrival),
  );
  if (onSiteStop) {
    return [
      { stop: onSiteStop, type: STOP_MILESTONES[onSiteStop.kind].completion },
    ];
  }
  const nextPickupSeq =
    openStops.find(stop => stop.kind === 'pickup')?.seq ?? Infinity;
  return openStops
    .filter((stop, index) => index === 0 || stop.seq < nextPickupSeq)
    .map(stop => ({ stop, type: STOP_MILESTONES[stop.kind].arrival }));
}
