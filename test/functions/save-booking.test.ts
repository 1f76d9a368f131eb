import { randomUUID } from 'node:crypto';
import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import { bookingCollection, MAX_STOP_COUNT } from '../../src/domain/booking';
import { buildBooking } from '../support/builders';
import { fetchNotices, FUTURE_TIME, storeNewDriver } from './admin-project';
import { storeNewJourney } from './booking-fixtures';
import {
  buildBookingInput,
  buildDeliveryInput,
  buildPickupInput,
  matchFieldError,
  setUpController,
} from './callable-client';

const { callFunction } = setUpController();

const PICKUP = buildPickupInput();
const DELIVERY = buildDeliveryInput();

let input: ReturnType<typeof buildBookingInput>;

function saveBooking(overrides = {}) {
  return callFunction('saveBooking', { ...input, ...overrides });
}

function fetchBooking() {
  return fetchRecord(bookingCollection, input.bookingId);
}

function buildRoute(stopCount: number) {
  return Array.from({ length: stopCount }, (_, index) =>
    index === 0 ? PICKUP : buildDeliveryInput({ id: `delivery-${index}` }),
  );
}

beforeEach(async () => {
  input = buildBookingInput(await storeNewDriver());
});

it('stores an offer with numbered stops', async () => {
  await saveBooking();

  expect(await fetchBooking()).toEqual(
    buildBooking({
      id: input.bookingId,
      driverId: input.driverId,
      specialInstructions: '',
      createdAt: expect.any(Date),
      updatedAt: expect.any(Date),
    }),
  );
});

it('stores the stop kinds that the rules read', async () => {
  await saveBooking();

  const snapshot = await getDocumentReference(
    bookingCollection,
    input.bookingId,
  ).get();
  expect(snapshot.get('stopKinds')).toEqual({
    'pickup-1': 'pickup',
    'delivery-1': 'delivery',
  });
});

it('accepts 50 stops', async () => {
  await saveBooking({ stops: buildRoute(MAX_STOP_COUNT) });

  expect((await fetchBooking()).stops).toHaveLength(MAX_STOP_COUNT);
});

it('raises one notice, also for a repeated call', async () => {
  await saveBooking();
  await saveBooking();

  expect(await fetchNotices(input.driverId)).toMatchObject([
    {
      type: 'booking_offered',
      targetId: input.bookingId,
      title: 'New booking',
      body: 'MP-48213 · Lutterworth LE17 → Manchester M17',
    },
  ]);
});

it('leaves the booking unchanged on a repeated call', async () => {
  const stops = [buildPickupInput({ dueAt: '2027-01-08T12:00:00Z' }), DELIVERY];
  await saveBooking({ stops });
  const booking = await fetchBooking();

  await saveBooking({ stops });

  expect(await fetchBooking()).toEqual(booking);
});

it.each([
  ['a blank reference', 'reference', { reference: ' ' }],
  ['a fractional piece count', 'pieces', { pieces: 1.5 }],
  ['a negative weight', 'weightKg', { weightKg: -1 }],
  ['a status', 'status', { status: 'accepted' }],
  ['a response for the driver', 'offerResponse', { offerResponse: 'accepted' }],
  ['one stop', 'stops', { stops: [PICKUP] }],
  ['51 stops', 'stops', { stops: buildRoute(MAX_STOP_COUNT + 1) }],
  [
    'a latitude of 91',
    'stops.1.lat',
    { stops: [PICKUP, { ...DELIVERY, lat: 91 }] },
  ],
  [
    'a time without an offset',
    'stops.1.dueAt',
    { stops: [PICKUP, { ...DELIVERY, dueAt: '2027-01-08T12:00:00' }] },
  ],
  [
    'a duplicate stop id',
    'stops.2.id',
    { stops: [PICKUP, DELIVERY, DELIVERY] },
  ],
  ['a delivery first', 'stops.0.kind', { stops: buildRoute(3).slice(1) }],
  [
    'a pickup last',
    'stops.2.kind',
    { stops: [PICKUP, DELIVERY, { ...PICKUP, id: 'pickup-2' }] },
  ],
  ['an unknown driver', 'driverId', { driverId: randomUUID() }],
  ['an unknown journey', 'journeyId', { journeyId: randomUUID() }],
])('refuses %s, names %s and stores nothing', async (_, field, overrides) => {
  await expect(saveBooking(overrides)).rejects.toMatchObject(
    matchFieldError(field),
  );
  expect(await fetchBooking()).toBeNull();
  expect(await fetchNotices(input.driverId)).toEqual([]);
});

it.each([{ approved: false }, { deletionRequestedAt: FUTURE_TIME }])(
  'refuses a driver with %j',
  async driverFields => {
    const driverId = await storeNewDriver(driverFields);

    await expect(saveBooking({ driverId })).rejects.toMatchObject(
      matchFieldError('driverId'),
    );
  },
);

it("stores the id of the driver's journey", async () => {
  const journeyId = await storeNewJourney({ driverId: input.driverId });

  await saveBooking({ journeyId });

  expect(await fetchBooking()).toMatchObject({ journeyId });
});

it.each([{ deleted: true }, { driverId: 'another-driver' }])(
  'refuses a journey with %j',
  async journeyFields => {
    const journeyId = await storeNewJourney({
      driverId: input.driverId,
      ...journeyFields,
    });

    await expect(saveBooking({ journeyId })).rejects.toMatchObject(
      matchFieldError('journeyId'),
    );
  },
);
