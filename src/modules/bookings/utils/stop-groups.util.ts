import { STOP_MILESTONES } from '../../../domain/milestone';
import type { Stop } from '../../../domain/stop';
import { getShortMilestoneLabel } from './booking-text.util';
import { getStop, type LocalBooking } from './local-booking.util';

interface StopGroups {
  /** In the order of completion. */
  completedStops: Stop[];
  currentStop: Stop | null;
  /** In `seq` order. */
  remainingStops: Stop[];
}

export interface MilestoneStep {
  label: string;
  state: 'recorded' | 'next' | 'later';
}

export function groupStops(booking: LocalBooking): StopGroups {
  const completedStops = booking.milestones.flatMap(({ stopId, type }) => {
    const stop = getStop(booking, stopId);
    return type === STOP_MILESTONES[stop.kind].completion ? [stop] : [];
  });
  const currentStop = booking.nextMilestone?.stop ?? null;
  const remainingStops = booking.stops.filter(
    stop => stop !== currentStop && !completedStops.includes(stop),
  );
  return { completedStops, currentStop, remainingStops };
}

/** Returns the milestones of the previous and the current stop or, at the first stop, of that stop and the next. */
export function getMilestoneSteps(booking: LocalBooking): MilestoneStep[] {
  const { completedStops, currentStop, remainingStops } = groupStops(booking);
  if (currentStop === null) {
    return [];
  }
  const milestones = [
    ...completedStops.slice(-1),
    currentStop,
    ...remainingStops,
  ]
    .slice(0, 2)
    .flatMap(stop =>
      Object.values(STOP_MILESTONES[stop.kind]).map(type => ({ stop, type })),
    );
  const nextIndex = milestones.findIndex(
    ({ stop, type }) =>
      stop === currentStop && type === booking.nextMilestone?.type,
  );
  return milestones.map(({ stop, type }, index) => {
    const label = getShortMilestoneLabel(booking, { stopId: stop.id, type });
    const openState = index === nextIndex ? 'next' : 'later';
    return {
      label: booking.stops.length > 2 ? `${stop.seq}. ${label}` : label,
      state: index < nextIndex ? 'recorded' : openState,
    };
  });
}
