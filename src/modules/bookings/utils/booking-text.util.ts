import { isSameDay } from 'date-fns/isSameDay';
import type { Booking, BookingStatus } from '../../../domain/booking';
import {
  MILESTONE_LABELS,
  type Milestone,
  type MilestoneType,
} from '../../../domain/milestone';
import { getStopName, type Stop } from '../../../domain/stop';
import type { RouteEnd } from '../../../shared/components/ui/route-summary.component';
import type { Tone } from '../../../shared/theme/colors';
import { formatDay, formatTime } from '../../../shared/utils/date-format.util';
import {
  formatCount,
  formatWeight,
} from '../../../shared/utils/number-format.util';
import { getStopMilestones } from './local-booking.util';

export const REFUSAL_LABEL = 'Refused / unavailable';

export const STOP_KIND_LABELS: Record<Stop['kind'], string> = {
  pickup: 'Pickup',
  delivery: 'Delivery',
};

const SHORT_MILESTONE_LABELS: Record<MilestoneType, string> = {
  ...MILESTONE_LABELS,
  on_site_pickup: 'On Site',
  on_site_delivery: 'On Site',
};

interface StatusBadge {
  label: string;
  tone: Tone;
}

const STATUS_BADGES: Record<BookingStatus, StatusBadge> = {
  offered: { label: 'New offer', tone: 'success' },
  accepted: { label: 'Accepted', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'primary' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

type MilestoneKey = Pick<Milestone, 'stopId' | 'type'>;

export function getStatusBadge(booking: Booking): StatusBadge {
  if (isDeclined(booking)) {
    return { label: 'Declined', tone: 'neutral' };
  }
  const refusedCount = booking.refusedStopIds.length;
  if (booking.status === 'completed' && refusedCount > 0) {
    const isPartial = refusedCount < countStops(booking, 'delivery');
    return { label: isPartial ? 'Part refused' : 'Refused', tone: 'warning' };
  }
  return STATUS_BADGES[booking.status];
}

export function isDeclined(booking: Booking): boolean {
  return booking.status === 'cancelled' && booking.cancelledAt === null;
}

export function isRefusal(
  booking: Booking,
  { stopId, type }: MilestoneKey,
): boolean {
  return type === 'pod' && booking.refusedStopIds.includes(stopId);
}

export function getMilestoneLabel(
  booking: Booking,
  milestone: MilestoneKey,
): string {
  return isRefusal(booking, milestone)
    ? REFUSAL_LABEL
    : MILESTONE_LABELS[milestone.type];
}

export function getShortMilestoneLabel(
  booking: Booking,
  milestone: MilestoneKey,
): string {
  return isRefusal(booking, milestone)
    ? 'Refused'
    : SHORT_MILESTONE_LABELS[milestone.type];
}

/** "2 pieces · 340 kg". */
export function formatLoad({ pieces, weightKg }: Booking): string {
  return `${formatCount(pieces, 'piece')} · ${formatWeight(weightKg)}`;
}

export function countStops(booking: Booking, kind: Stop['kind']): number {
  return booking.stops.filter(stop => stop.kind === kind).length;
}

/** Returns the time of the stop's latest milestone, or else its ETA, or else its due time. */
export function getStopTime(
  booking: Booking,
  stop: Stop,
  now: Date,
): Pick<RouteEnd, 'time' | 'timeCaption'> {
  const { arrival, completion } = getStopMilestones(booking, stop);
  const milestone = completion ?? arrival;
  const plannedAt =
    booking.status === 'cancelled' ? null : (stop.etaAt ?? stop.dueAt);
  const date = milestone?.occurredAt ?? plannedAt;
  if (date === null) {
    return {};
  }
  const plannedLabel = stop.etaAt ? 'ETA' : 'Due';
  const label = milestone
    ? getShortMilestoneLabel(booking, milestone)
    : plannedLabel;
  return {
    time: formatTime(date),
    timeCaption: isSameDay(date, now) ? label : formatDay(date, now),
  };
}

/** Describes the first and the last stop. */
export function getRouteEnds(
  booking: Booking,
  now: Date,
): { origin: RouteEnd; destination: RouteEnd } {
  function describeStop(stop: Stop, ordinal: string): RouteEnd {
    const count = countStops(booking, stop.kind);
    const plural = stop.kind === 'pickup' ? 'pickups' : 'deliveries';
    return {
      title: stop.locality ?? stop.address,
      subtitle:
        count > 1 ? `${ordinal} of ${count} ${plural}` : getStopName(stop),
      ...getStopTime(booking, stop, now),
    };
  }
  const { stops } = booking;
  return {
    origin: describeStop(stops[0], 'First'),
    destination: describeStop(stops[stops.length - 1], 'Last'),
  };
}
