import { isDeepStrictEqual } from 'node:util';

/** Returns whether writing `fields` would leave `record` unchanged. */
export function hasFields<TRecord extends object>(
  record: TRecord,
  fields: Partial<TRecord>,
): boolean {
  return isDeepStrictEqual(record, { ...record, ...fields });
}
