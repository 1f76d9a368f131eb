import * as v from 'valibot';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PLACE_LENGTH,
  MAX_WEIGHT_KG,
} from './fields';
import { MAX_DEPARTURE_AGE_MS, MAX_PALLET_COUNT } from './journey';
import { parseNumberInput, type NumberProblem } from './number-input';
import { isSamePlace } from './place';
import { vehicleTypeSchema } from './vehicle';

export const PAST_DEPARTURE_MESSAGE =
  'Choose a departure no more than 1 hour ago.';

const WHOLE_NUMBER_MESSAGE = 'Enter a whole number.';
const KG_UNIT_PATTERN = /(kgs?|kilos?|kilograms?)\.?$/i;
const PALLET_UNIT_PATTERN = /(pallets?|plts?)\.?$/i;

export function getEarliestDeparture(now: Date): Date {
  return new Date(now.getTime() - MAX_DEPARTURE_AGE_MS);
}

/** Returns the text of the pallet field after adding `step`. Unreadable text counts as 0. */
export function stepPalletText(text: string, step: 1 | -1): string {
  const parsed = parseNumberInput(text, PALLET_UNIT_PATTERN);
  const count = 'value' in parsed ? Math.round(parsed.value) : 0;
  return String(Math.min(Math.max(count + step, 0), MAX_PALLET_COUNT));
}

function createNumberInputSchema(
  unitPattern: RegExp,
  formatMessages: Record<'ambiguous' | 'malformed', string>,
): v.GenericSchema<string, number> {
  const messages: Record<NumberProblem, string> = {
    empty: 'Enter 0 or more.',
    negative: 'Must be 0 or more.',
    ...formatMessages,
  };
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parseNumberInput(dataset.value, unitPattern);
      if ('problem' in parsed) {
        addIssue({ message: messages[parsed.problem] });
        return NEVER;
      }
      return parsed.value;
    }),
  );
}

const placeSchema = v.object({
  text: createTextSchema(0, MAX_PLACE_LENGTH),
  coordinates: v.nullable(
    v.object({ lat: latitudeSchema, lng: longitudeSchema }),
  ),
});

/** The form's rules for a journey that is kept without an origin or a destination. */
export const incompleteJourneyFormSchema = v.pipe(
  v.object({
    origin: placeSchema,
    destination: placeSchema,
    departAt: v.pipe(
      v.date(),
      v.check(
        departAt => departAt >= getEarliestDeparture(new Date()),
        PAST_DEPARTURE_MESSAGE,
      ),
    ),
    vehicleType: vehicleTypeSchema,
    capacityKg: v.pipe(
      createNumberInputSchema(KG_UNIT_PATTERN, {
        ambiguous: 'The dot is unclear. Write it like 1200 or 1.2.',
        malformed: 'Enter a number of kg, like 1200 or 12.5.',
      }),
      v.maxValue(MAX_WEIGHT_KG, `The most is ${MAX_WEIGHT_KG} kg.`),
    ),
    capacityPallets: v.pipe(
      createNumberInputSchema(PALLET_UNIT_PATTERN, {
        ambiguous: WHOLE_NUMBER_MESSAGE,
        malformed: WHOLE_NUMBER_MESSAGE,
      }),
      v.integer(WHOLE_NUMBER_MESSAGE),
      v.maxValue(MAX_PALLET_COUNT, `The most is ${MAX_PALLET_COUNT} pallets.`),
    ),
  }),
  v.forward(
    v.partialCheck(
      [['origin'], ['destination']],
      ({ origin, destination }) =>
        destination.text === '' || !isSamePlace(origin, destination),
      'Choose a destination that differs from the origin.',
    ),
    ['destination'],
  ),
);

export const journeyFormSchema = v.pipe(
  incompleteJourneyFormSchema,
  v.forward(
    v.partialCheck(
      [['origin']],
      ({ origin }) => origin.text !== '',
      'Choose where you’re starting.',
    ),
    ['origin'],
  ),
  v.forward(
    v.partialCheck(
      [['destination']],
      ({ destination }) => destination.text !== '',
      'Choose where you’re heading.',
    ),
    ['destination'],
  ),
);

export type JourneyFormValues = v.InferInput<typeof journeyFormSchema>;

/** The part of a journey that the driver edits. */
export type JourneyDetails = v.InferOutput<typeof journeyFormSchema>;
