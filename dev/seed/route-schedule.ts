import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { getDistanceKm } from '../../src/domain/coordinates';
import type { Stop } from '../../src/domain/stop';
import { SITES, type SiteId } from './sites';

export const ON_SITE_MINUTES = 15;

/** Along the straight line between two sites. */
const SPEED_KM_PER_MINUTE = 1.1;

export interface RouteStop {
  kind: Stop['kind'];
  siteId: SiteId;
}

/** A stop as `saveBooking` takes it. */
export interface ScheduledStop extends Omit<Stop, 'seq' | 'dueAt' | 'etaAt'> {
  dueAt: string;
  etaAt: string;
}

/** Gives each stop an ETA from the distance driven, and makes it due on the next half hour. */
export function scheduleStops(
  route: readonly RouteStop[],
  firstArrivalAt: Date,
): ScheduledStop[] {
  let etaAt = firstArrivalAt;
  return route.map(({ kind, siteId }, index) => {
    if (index > 0) {
      const distanceKm = getDistanceKm(
        SITES[route[index - 1].siteId],
        SITES[siteId],
      );
      etaAt = addMinutes(
        etaAt,
        ON_SITE_MINUTES + Math.round(distanceKm / SPEED_KM_PER_MINUTE),
      );
    }
    return {
      ...SITES[siteId],
      id: `stop-${index + 1}`,
      kind,
      etaAt: etaAt.toISOString(),
      dueAt: roundUpToHalfHour(etaAt).toISOString(),
    };
  });
}

/** Returns the first full or half hour that is at least `offsetHours` from now. */
export function getTimeSlot(offsetHours: number): Date {
  return roundUpToHalfHour(addMinutes(new Date(), offsetHours * 60));
}

function roundUpToHalfHour(date: Date): Date {
  return roundToNearestMinutes(date, { nearestTo: 30, roundingMethod: 'ceil' });
}
