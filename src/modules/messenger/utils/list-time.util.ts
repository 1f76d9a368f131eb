import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatTime } from '../../../shared/utils/date-format.util';

const DAYS_PER_WEEK = 7;

/** "09:14" today, "Thu" within a week, otherwise "28 Dec". */
export function formatListTime(date: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays <= 0) {
    return formatTime(date);
  }
  return format(date, ageInDays < DAYS_PER_WEEK ? 'EEE' : 'd MMM');
}
