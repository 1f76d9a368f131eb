import * as v from 'valibot';
import {
  registerDriverInputSchema,
  saveBookingInputSchema,
} from './controller-input';

describe('registerDriverInputSchema', () => {
  const input = {
    email: 'alex@example.com',
    name: 'Alex Hart',
    companyName: 'Hart Ltd',
    country: 'GB',
    vehicleType: 'luton',
  };

  it('leaves a driver unapproved by default', () => {
    expect(v.parse(registerDriverInputSchema, input).approved).toBe(false);
  });

  it('normalizes case and surrounding spaces', () => {
    const typedInput = {
      ...input,
      email: ' Alex@Example.com ',
      name: 'Alex Hart ',
      country: ' gb',
    };

    expect(v.parse(registerDriverInputSchema, typedInput)).toMatchObject(input);
  });

  it('accepts an apostrophe in an e-mail address', () => {
    expect(
      v.is(registerDriverInputSchema, {
        ...input,
        email: "o'neill@example.ie",
      }),
    ).toBe(true);
  });

  it('explains that the code of the United Kingdom is GB', () => {
    expect(() =>
      v.parse(registerDriverInputSchema, { ...input, country: 'uk' }),
    ).toThrow('must be GB');
  });
});

describe('saveBookingInputSchema', () => {
  it('fills each omitted optional field, since Firestore refuses undefined', () => {
    const stop = {
      contactName: 'Sam Rowe',
      contactPhone: '',
      address: '1 High Street',
      lat: 53,
      lng: -2,
    };
    const stopDefaults = {
      companyName: null,
      locality: null,
      dueAt: null,
      etaAt: null,
    };

    const output = v.parse(saveBookingInputSchema, {
      bookingId: 'booking-1',
      driverId: 'driver-1',
      reference: 'MP-1',
      consignmentDesc: 'Parts',
      pieces: 1,
      weightKg: 1,
      stops: [
        { ...stop, id: 'pickup-1', kind: 'pickup' },
        { ...stop, id: 'delivery-1', kind: 'delivery' },
      ],
    });

    expect(output).toMatchObject({
      specialInstructions: '',
      journeyId: null,
      stops: [stopDefaults, stopDefaults],
    });
  });
});
