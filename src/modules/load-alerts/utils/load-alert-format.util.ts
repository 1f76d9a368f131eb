import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/duration';
import type { LoadAlert } from '../../../domain/load-alert';
import {
  formatDate,
  formatDay,
  formatDuration,
  formatTime,
} from '../../../shared/utils/date-format.util';
import { formatWeight } from '../../../shared/utils/number-format.util';

export function formatRoute({ fromText, toText }: LoadAlert): string {
  return `${fromText} → ${toText}`;
}

/** "Just now", "6 min ago", "3 h ago" or, after 24 hours, the day. */
export function formatAge(receivedAt: Date, now: Date): string {
  const ageMs = now.getTime() - receivedAt.getTime();
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs < HOUR_MS) {
    return `${formatDuration(ageMs)} ago`;
  }
  return ageMs < DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h ago`
    : formatDay(receivedAt, now);
}

/** Starts a message about `alert`. It gives the date rather than "Today", since the message can arrive days later. */
export function formatQuote(alert: LoadAlert, now: Date): string {
  const { collectAt, weightKg } = alert;
  const collectionTime = `${formatDate(collectAt, now)} ${formatTime(collectAt)}`;
  return `Load ${formatRoute(alert)} (${collectionTime}, ${formatWeight(weightKg)}): `;
}
