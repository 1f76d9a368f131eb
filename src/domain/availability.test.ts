import { getAvailabilityUntil, getEffectiveAvailability } from './availability';

describe('getAvailabilityUntil', () => {
  // British clocks go forward 5 hours after this instant.
  const now = new Date('2027-03-27T20:00:00Z');

  it.each([
    ['available', new Date('2027-03-28T08:00:00Z')],
    ['extended', new Date('2027-03-30T20:00:00Z')],
    ['unavailable', null],
  ])('ends %s at %p, by elapsed time', (availability, expected) => {
    expect(getAvailabilityUntil(availability, now)).toEqual(expected);
  });
});

describe('getEffectiveAvailability', () => {
  const choice = {
    availability: 'extended',
    availabilityUntil: new Date(1000),
  };

  it('is the choice until availabilityUntil', () => {
    expect(getEffectiveAvailability(choice, new Date(999))).toBe('extended');
  });

  it('is unavailable from availabilityUntil', () => {
    expect(getEffectiveAvailability(choice, new Date(1000))).toBe(
      'unavailable',
    );
  });
});
