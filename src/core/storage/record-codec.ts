import * as v from 'valibot';

/** Firestore cannot send an invalid `Date`, so an entry that held one would block its queue. */
const validDateSchema = v.date();

/** Returns JSON in which each `Date` is `{ "$date": epochMilliseconds }`. */
export function encodeRecord(record: unknown): string {
  return JSON.stringify(
    record,
    function (this: Record<string, unknown>, key, value: unknown) {
      // `value` has already been through `Date.prototype.toJSON`.
      const original = this[key];
      return original instanceof Date
        ? { $date: v.parse(validDateSchema, original).getTime() }
        : value;
    },
  );
}

/** Throws if `text` is not JSON that matches `schema`. */
export function decodeRecord<TRecord>(
  text: string,
  schema: v.GenericSchema<unknown, TRecord>,
): TRecord {
  return v.parse(schema, restoreDates(JSON.parse(text)));
}

/** Changes `value` in place. A `JSON.parse` reviver does the same but takes about three times as long without a JIT. */
function restoreDates(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if ('$date' in value) {
    return v.parse(validDateSchema, new Date(Number(value.$date)));
  }
  const container = value as Record<string, unknown>;
  for (const key in container) {
    container[key] = restoreDates(container[key]);
  }
  return container;
}
