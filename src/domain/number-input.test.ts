import fc from 'fast-check';
import { parseNumberInput } from './number-input';

const UNIT_PATTERN = /kg$/i;

it.each([
  ['0', 0],
  ['1200', 1200],
  [' 1200 ', 1200],
  ['01200', 1200],
  ['1,200', 1200],
  ['1 200', 1200],
  ['1’200', 1200],
  ['1200 kg', 1200],
  ['1200KG', 1200],
  ['12,5', 12.5],
  ['12.50', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1 200,5', 1200.5],
])('reads "%s" as %d', (input, value) => {
  expect(parseNumberInput(input, UNIT_PATTERN)).toEqual({ value });
});

it.each([
  ['', 'empty'],
  [' kg', 'empty'],
  ['-5', 'negative'],
  ['− 0,5', 'negative'],
  ['1.200', 'ambiguous'],
  ['.', 'malformed'],
  ['0,500', 'malformed'],
  ['1200,500', 'malformed'],
  ['1,2,3', 'malformed'],
  ['12 5', 'malformed'],
  ['1e3', 'malformed'],
  ['0x10', 'malformed'],
  ['1.2 t', 'malformed'],
  ['500 lb', 'malformed'],
  ['500-600', 'malformed'],
])('refuses "%s" as %s', (input, problem) => {
  expect(parseNumberInput(input, UNIT_PATTERN)).toEqual({ problem });
});

it.each(['en-GB', 'de-DE', 'de-CH', 'fr-FR', 'pl-PL', 'ro-RO'])(
  'never misreads a number formatted for %s',
  locale => {
    const numberFormat = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(
        fc.nat(44_000),
        fc.constantFrom(1, 10, 100),
        (integer, divisor) => {
          const value = integer / divisor;

          expect([{ value }, { problem: 'ambiguous' }]).toContainEqual(
            parseNumberInput(numberFormat.format(value), UNIT_PATTERN),
          );
        },
      ),
      { seed: 1 },
    );
  },
);
