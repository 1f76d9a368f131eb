import * as v from 'valibot';
import { decodeRecord, encodeRecord } from './record-codec';

it('restores a nested date', () => {
  const record = { stops: [{ dueAt: new Date(1000) }] };

  expect(decodeRecord(encodeRecord(record), v.unknown())).toEqual(record);
});

it('refuses to encode an invalid date', () => {
  expect(() => encodeRecord({ sentAt: new Date(NaN) })).toThrow(v.ValiError);
});

it('refuses to decode an invalid date', () => {
  expect(() => decodeRecord('{"$date":"noon"}', v.unknown())).toThrow(
    v.ValiError,
  );
});
