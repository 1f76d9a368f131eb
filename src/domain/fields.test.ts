import * as v from 'valibot';
import { createTextSchema, idSchema, isoDateSchema } from './fields';

describe('idSchema', () => {
  it.each(['a', 'MP-48213', 'x'.repeat(64)])('accepts %p', id => {
    expect(v.is(idSchema, id)).toBe(true);
  });

  it.each(['', 'a_b', 'a/b', '..', 'a\n', 'x'.repeat(65)])('refuses %j', id => {
    expect(v.is(idSchema, id)).toBe(false);
  });
});

describe('isoDateSchema', () => {
  it.each([
    '2027-01-08T10:00:00Z',
    '2027-01-08T10:00:00.000Z',
    '2027-01-08T11:00:00+01:00',
  ])('reads %s as 10:00 UTC', text => {
    expect(v.parse(isoDateSchema, text)).toEqual(
      new Date('2027-01-08T10:00:00Z'),
    );
  });

  it.each([
    '2027-01-08T10:00:00',
    '2027-01-08',
    '08/01/2027',
    '2027-02-30T10:00:00Z',
  ])('refuses %s', text => {
    expect(v.is(isoDateSchema, text)).toBe(false);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema(1, 3);

  it('trims before it measures', () => {
    expect(v.parse(schema, '  abc\n')).toBe('abc');
  });

  it.each(['   ', 'abcd', '🚚🚚'])(
    'refuses %p as 1 to 3 UTF-16 units',
    text => {
      expect(v.is(schema, text)).toBe(false);
    },
  );
});
