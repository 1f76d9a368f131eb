import { MINUTE_MS } from '../../domain/duration';
import {
  formatDay,
  formatDuration,
  formatMoment,
  formatTime,
} from './date-format.util';

const now = new Date(2027, 0, 8, 23, 50);

it('formats a time on the 24-hour clock', () => {
  expect(formatTime(new Date(2027, 0, 8, 14, 5))).toBe('14:05');
});

it.each([
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8, 0, 0), 'Today'],
  [new Date(2027, 0, 9, 0, 5), 'Tomorrow'],
  [new Date(2027, 0, 11), 'Mon 11 Jan'],
  [new Date(2026, 11, 24), 'Thu 24 Dec 2026'],
])('formats the calendar day of %p as %p', (date, expected) => {
  expect(formatDay(date, now)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 8, 9, 0), '09:00'],
  [new Date(2027, 0, 9, 9, 0), '09:00 tomorrow'],
  [new Date(2027, 0, 11, 9, 0), '09:00 Mon 11 Jan'],
])('formats the moment %p as %p', (date, expected) => {
  expect(formatMoment(date, now)).toBe(expected);
});

it.each([
  [-5, '0 min'],
  [43, '43 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
])('formats a duration of %p minutes as %p', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
