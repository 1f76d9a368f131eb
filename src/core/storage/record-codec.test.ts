import * as v from 'valibot';
import { decodeRecord, encodeRecord } from './record-codec';

it('restores a nested date', () => {
  const record = { stops: [{ dueAt: new Date(1000) }] };

  expect(decodeRecord(encodeRecord(record), v.unknown())).toEqual(record);
});

it('stores an instant without a time zone, so crossing one cannot shift it', () => {
  const occurredAt = new Date('2027-01-08T11:00:00+01:00');

  expect(JSON.parse(encodeRecord({ occurredAt }))).toEqual({
    occurredAt: { $date: Date.UTC(2027, 0, 8, 10) },
  });
});

it('refuses to encode an invalid date', () => {
  expect(() => encodeRecord({ sentAt: new Date(NaN) })).toThrow(v.ValiError);
});

it('refuses to decode an invalid date', () => {
  expect(() => decodeRecord('{"$date":"noon"}', v.unknown())).toThrow(
    v.ValiError,
  );
});
