import { isSameDay } from 'date-fns/isSameDay';
import type { Booking } from '../../../domain/booking';
import { MINUTE_MS } from '../../../domain/duration';
import type { Stop } from '../../../domain/stop';
import {
  formatDuration,
  formatMoment,
  formatTime,
} from '../../../shared/utils/date-format.util';
import { getShortMilestoneLabel, STOP_KIND_LABELS } from './booking-text.util';
import { getStopMilestones } from './local-booking.util';

const NO_BREAK_SPACE = '\u00A0';
const UK_POSTCODE_PATTERN = /\b([A-Z]{1,2}\d[A-Z\d]?) (\d[A-Z]{2})\b/i;

interface Deadline {
  text: string;
  hasPassed: boolean;
}

/** Keeps a UK postcode on one line. */
export function formatAddress({ address }: Stop): string {
  return address.replace(UK_POSTCODE_PATTERN, `$1${NO_BREAK_SPACE}$2`);
}

/** "Sam Rowe · 0161 496 0732", with the number on one line. */
export function formatContact({ contactName, contactPhone }: Stop): string {
  return [contactName, contactPhone.replaceAll(' ', NO_BREAK_SPACE)]
    .filter(Boolean)
    .join(' · ');
}

/** "ETA 11:25 · in 43 min" or "ETA 11:25 · passed". */
export function describeEta(etaAt: Date, now: Date): Deadline {
  const remainingMinutes = getMinuteIndex(etaAt) - getMinuteIndex(now);
  const prefix = `ETA ${formatMoment(etaAt, now)}`;
  if (remainingMinutes < 0) {
    return { text: `${prefix} · passed`, hasPassed: true };
  }
  const countdown =
    remainingMinutes === 0
      ? 'now'
      : `in ${formatDuration(remainingMinutes * MINUTE_MS)}`;
  return {
    text: isSameDay(etaAt, now) ? `${prefix} · ${countdown}` : prefix,
    hasPassed: false,
  };
}

/** "Delivery · due by 12:00". The due time passes only while the driver has yet to arrive. */
export function describeDueTime(
  booking: Booking,
  stop: Stop,
  now: Date,
): Deadline {
  const kindLabel = STOP_KIND_LABELS[stop.kind];
  if (stop.dueAt === null) {
    return { text: kindLabel, hasPassed: false };
  }
  const hasPassed =
    isAwaitingArrival(booking, stop) &&
    getMinuteIndex(stop.dueAt) < getMinuteIndex(now);
  return {
    text: `${kindLabel} · ${hasPassed ? 'late, was due' : 'due by'} ${formatMoment(stop.dueAt, now)}`,
    hasPassed,
  };
}

export function isAwaitingArrival(booking: Booking, stop: Stop): boolean {
  return (
    booking.status !== 'cancelled' &&
    !booking.milestones.some(milestone => milestone.stopId === stop.id)
  );
}

/** Returns the time from arrival to completion, or to `now` while the driver is on site. Null before arrival. */
export function formatTimeOnSite(
  booking: Booking,
  stop: Stop,
  now: Date,
): string | null {
  const { arrival, completion } = getStopMilestones(booking, stop);
  if (!arrival || (!completion && booking.status === 'cancelled')) {
    return null;
  }
  const endedAt = completion?.occurredAt ?? now;
  const durationMs = endedAt.getTime() - arrival.occurredAt.getTime();
  return durationMs < MINUTE_MS ? '<1 min' : formatDuration(durationMs);
}

/** "On Site 08:31 · Loaded 08:52" once the stop has a milestone, otherwise its locality above its due time. */
export function summarizeStop(booking: Booking, stop: Stop, now: Date): string {
  const milestones = booking.milestones.filter(
    milestone => milestone.stopId === stop.id,
  );
  if (milestones.length === 0) {
    return `${stop.locality ?? formatAddress(stop)}\n${describeDueTime(booking, stop, now).text}`;
  }
  return milestones
    .map(
      milestone =>
        `${getShortMilestoneLabel(booking, milestone)}${NO_BREAK_SPACE}${formatTime(milestone.occurredAt)}`,
    )
    .join(' · ');
}

/** Comparing whole minutes keeps a countdown consistent with the displayed times. */
function getMinuteIndex(date: Date): number {
  return Math.floor(date.getTime() / MINUTE_MS);
}
