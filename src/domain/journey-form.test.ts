import * as v from 'valibot';
import { HOUR_MS } from './duration';
import {
  incompleteJourneyFormSchema,
  journeyFormSchema,
  stepPalletText,
} from './journey-form';
import { EMPTY_PLACE } from './place';

const NOW = new Date('2027-01-08T10:00:00Z');
const VALID_VALUES = {
  origin: {
    text: 'Manchester, England',
    coordinates: { lat: 53.481, lng: -2.237 },
  },
  destination: { text: 'Magna Park', coordinates: null },
  departAt: NOW,
  vehicleType: 'lwb_van',
  capacityKg: '0',
  capacityPallets: '0',
};

function getErrors(overrides, schema: v.GenericSchema = journeyFormSchema) {
  const { issues } = v.safeParse(schema, { ...VALID_VALUES, ...overrides });
  return issues ? v.flatten(issues).nested : {};
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('accepts a capacity of zero', () => {
  expect(getErrors({})).toEqual({});
});

it('converts capacities with units to numbers', () => {
  const values = {
    ...VALID_VALUES,
    capacityKg: '1,200 kgs',
    capacityPallets: '3 pallets',
  };

  expect(v.parse(journeyFormSchema, values)).toMatchObject({
    capacityKg: 1200,
    capacityPallets: 3,
  });
});

it('accepts a departure exactly 1 hour ago', () => {
  expect(getErrors({ departAt: new Date(NOW.getTime() - HOUR_MS) })).toEqual(
    {},
  );
});

it.each([
  [
    'departAt',
    new Date(NOW.getTime() - HOUR_MS - 1),
    'Choose a departure no more than 1 hour ago.',
  ],
  ['origin', EMPTY_PLACE, 'Choose where you’re starting.'],
  ['destination', EMPTY_PLACE, 'Choose where you’re heading.'],
  [
    'destination',
    { text: 'manchester', coordinates: null },
    'Choose a destination that differs from the origin.',
  ],
  ['capacityKg', '', 'Enter 0 or more.'],
  ['capacityKg', '-1', 'Must be 0 or more.'],
  ['capacityKg', '1.200', 'The dot is unclear. Write it like 1200 or 1.2.'],
  ['capacityKg', '2 tonnes', 'Enter a number of kg, like 1200 or 12.5.'],
  ['capacityKg', '44,001', 'The most is 44000 kg.'],
  ['capacityPallets', '2,5', 'Enter a whole number.'],
  ['capacityPallets', '67', 'The most is 66 pallets.'],
])('refuses %s %j', (field, value, expectedMessage) => {
  expect(getErrors({ [field]: value })).toEqual({ [field]: [expectedMessage] });
});

it('lets an incomplete journey omit its places', () => {
  expect(
    getErrors(
      { origin: EMPTY_PLACE, destination: EMPTY_PLACE },
      incompleteJourneyFormSchema,
    ),
  ).toEqual({});
});

it.each([
  ['3', 1, '4'],
  ['0', -1, '0'],
  ['66', 1, '66'],
  ['', 1, '1'],
] as const)('steps "%s" pallets by %d to "%s"', (text, step, expectedText) => {
  expect(stepPalletText(text, step)).toBe(expectedText);
});
