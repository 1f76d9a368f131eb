import { formatListTime } from './list-time.util';

const NOW = new Date(2027, 0, 8, 10, 42);

it.each([
  ['09:14', new Date(2027, 0, 8, 9, 14)],
  ['Thu', new Date(2027, 0, 7, 23, 59)],
  ['Sat', new Date(2027, 0, 2, 9, 0)],
  ['1 Jan', new Date(2027, 0, 1, 23, 0)],
])('formatListTime returns "%s"', (expected, date) => {
  expect(formatListTime(date, NOW)).toBe(expected);
});
