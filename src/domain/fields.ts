import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const MAX_NAME_LENGTH = 100;
export const MAX_PLACE_LENGTH = 200;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_WEIGHT_KG = 44_000;

/** Ids contain no underscore, which separates the parts of a derived id. */
export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9-]{1,64}$/, 'must be 1 to 64 letters, digits or hyphens'),
);

export const latitudeSchema = v.pipe(
  v.number(),
  v.minValue(-90),
  v.maxValue(90),
);

export const longitudeSchema = v.pipe(
  v.number(),
  v.minValue(-180),
  v.maxValue(180),
);

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const weightKgSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_WEIGHT_KG),
);

/** Callable Functions receive datetimes as ISO 8601 text with a UTC offset. */
export const isoDateSchema = v.pipe(
  v.string(),
  v.isoTimestamp('must be an ISO 8601 timestamp with a UTC offset'),
  v.transform(text => parseISO(text)),
  v.date('must be an existing date'),
);

/** Returns a schema for text that has `minLength` to `maxLength` UTF-16 units once trimmed. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(minLength),
    v.maxLength(maxLength),
  );
}
