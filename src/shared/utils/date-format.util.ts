import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { MINUTE_MS } from '../../domain/duration';

const DAY_NAME_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "14:05", in the phone's time zone. */
export function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** "Fri 8 Jan", with the year if it differs from that of `now`. */
export function formatDate(date: Date, now: Date): string {
  return format(
    date,
    date.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy',
  );
}

/** "Yesterday", "Today", "Tomorrow" or "Fri 8 Jan". */
export function formatDay(date: Date, now: Date): string {
  return (
    DAY_NAME_BY_OFFSET.get(differenceInCalendarDays(date, now)) ??
    formatDate(date, now)
  );
}

/** "Today 14:05" or "Mon 11 Jan 07:00". */
export function formatDayAndTime(date: Date, now: Date): string {
  return `${formatDay(date, now)} ${formatTime(date)}`;
}

/** For use inside a sentence: "14:05" today, otherwise "14:05 tomorrow" or "07:00 Mon 11 Jan". */
export function formatMoment(date: Date, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) {
    return formatTime(date);
  }
  return `${formatTime(date)} ${DAY_NAME_BY_OFFSET.get(dayOffset)?.toLowerCase() ?? formatDate(date, now)}`;
}

/** "43 min", "2 h" or "2 h 5 min". A negative duration counts as zero. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
