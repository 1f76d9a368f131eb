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

/** Returns the current stop's milestones between the previous and the next stop. With more than two stops, each neighbour is one step. */
export function getMilestoneSteps(booking: LocalBooking): MilestoneStep[] {
  const { completedStops, currentStop, remainingStops } = groupStops(booking);
  if (currentStop === null) {
    return [];
  }
  return [
    ...completedStops.slice(-1),
    currentStop,
    ...remainingStops.slice(0, 1),
  ].flatMap<MilestoneStep>(stop =>
    stop === currentStop || booking.stops.length === 2
      ? getStopSteps(booking, stop)
      : {
          label: `Stop ${stop.seq}`,
          state: completedStops.includes(stop) ? 'recorded' : 'later',
        },
  );
}

function getStopSteps(booking: LocalBooking, stop: Stop): MilestoneStep[] {
  const { milestones, nextMilestone } = booking;
  return Object.values(STOP_MILESTONES[stop.kind]).map(type => {
    const isRecorded = milestones.some(
      milestone => milestone.stopId === stop.id && milestone.type === type,
    );
    const isNext = nextMilestone?.stop === stop && nextMilestone.type === type;
    const openState = isNext ? 'next' : 'later';
    return {
      label: getShortMilestoneLabel(booking, { stopId: stop.id, type }),
      state: isRecorded ? 'recorded' : openState,
    };
  });
}
