import { buildLoadAlert } from '../../../../test/support/builders';
import { formatAge, formatQuote } from './load-alert-format.util';

const NOW = new Date(2027, 0, 8, 10, 42);

it.each([
  ['Just now', new Date(2027, 0, 8, 10, 45)],
  ['6 min ago', new Date(2027, 0, 8, 10, 36)],
  ['3 h ago', new Date(2027, 0, 8, 7, 0)],
  ['Yesterday', new Date(2027, 0, 7, 9, 0)],
  ['Mon 4 Jan', new Date(2027, 0, 4, 9, 0)],
])('formatAge returns "%s"', (expected, receivedAt) => {
  expect(formatAge(receivedAt, NOW)).toBe(expected);
});

it('formatQuote gives the date of a collection that is due today', () => {
  const alert = buildLoadAlert({ collectAt: new Date(2027, 0, 8, 14, 30) });

  expect(formatQuote(alert, NOW)).toBe(
    'Load Salford M5 → Leicester LE3 (Fri 8 Jan 14:30, 180 kg): ',
  );
});
