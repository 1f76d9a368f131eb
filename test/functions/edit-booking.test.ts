import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import { bookingCollection } from '../../src/domain/booking';
import { journeyCollection } from '../../src/domain/journey';
import { BASE_TIME } from '../support/builders';
import { waitUntil } from '../support/wait-until';
import { fetchNoticeTypes, storeNewDriver } from './admin-project';
import { storeAllMilestones, storeNewJourney } from './booking-fixtures';
import {
  buildBookingInput,
  buildDeliveryInput,
  buildPickupInput,
  matchFieldError,
  setUpController,
} from './callable-client';

const { callFunction } = setUpController();

const PICKUP = buildPickupInput();
const FIRST_DELIVERY = buildDeliveryInput();
const SECOND_DELIVERY = buildDeliveryInput({ id: 'delivery-2' });
const STOPS = [PICKUP, FIRST_DELIVERY, SECOND_DELIVERY];
const STOPS_WITH_RETURN = [...STOPS, buildDeliveryInput({ id: 'return-1' })];
const STOPS_WITH_ETAS = STOPS.map(stop => ({
  ...stop,
  etaAt: BASE_TIME.toISOString(),
}));

let input: ReturnType<typeof buildBookingInput>;

function saveBooking(overrides = {}) {
  return callFunction('saveBooking', { ...input, ...overrides });
}

function fetchBooking() {
  return fetchRecord(bookingCollection, input.bookingId);
}

function getBookingReference() {
  return getDocumentReference(bookingCollection, input.bookingId);
}

function respondToOffer(offerResponse: string) {
  return getBookingReference().update({
    offerResponse,
    respondedAt: BASE_TIME,
  });
}

beforeEach(async () => {
  input = buildBookingInput(await storeNewDriver(), { stops: STOPS });
  await saveBooking();
});

describe('an edit', () => {
  it('raises a notice each time', async () => {
    await saveBooking({ pieces: 3 });
    await saveBooking({ pieces: 4 });

    expect(await fetchNoticeTypes(input.driverId)).toEqual([
      'booking_offered',
      'booking_changed',
      'booking_changed',
    ]);
  });

  it('stores new ETAs without a notice', async () => {
    await saveBooking({ stops: STOPS_WITH_ETAS });

    expect((await fetchBooking()).stops[0].etaAt).toEqual(BASE_TIME);
    expect(await fetchNoticeTypes(input.driverId)).toEqual(['booking_offered']);
  });

  it('cannot change the driver', async () => {
    const driverId = await storeNewDriver();

    await expect(saveBooking({ driverId })).rejects.toMatchObject(
      matchFieldError('driverId'),
    );
  });

  it("cannot link another driver's journey", async () => {
    const journeyId = await storeNewJourney({ driverId: 'another-driver' });

    await expect(saveBooking({ journeyId })).rejects.toMatchObject(
      matchFieldError('journeyId'),
    );
  });

  it('may keep a journey that the driver has since deleted', async () => {
    const journeyId = await storeNewJourney({ driverId: input.driverId });
    await saveBooking({ journeyId });
    await getDocumentReference(journeyCollection, journeyId).update({
      deleted: true,
    });

    await saveBooking({ journeyId, pieces: 3 });

    expect(await fetchBooking()).toMatchObject({ pieces: 3 });
  });

  it("removes an offer's stop from the stop kinds too", async () => {
    await saveBooking({ stops: [PICKUP, SECOND_DELIVERY] });

    expect((await getBookingReference().get()).get('stopKinds')).toEqual({
      'pickup-1': 'pickup',
      'delivery-2': 'delivery',
    });
  });
});

describe('an accepted booking', () => {
  beforeEach(() => respondToOffer('accepted'));

  it("keeps the driver's response when its details are edited", async () => {
    await saveBooking({ specialInstructions: 'Use gate 4.' });

    expect(await fetchBooking()).toMatchObject({
      specialInstructions: 'Use gate 4.',
      offerResponse: 'accepted',
      respondedAt: BASE_TIME,
      status: 'accepted',
    });
  });

  it('takes an appended stop', async () => {
    await saveBooking({ stops: STOPS_WITH_RETURN });

    expect((await fetchBooking()).stops[3]).toMatchObject({
      id: 'return-1',
      seq: 4,
    });
  });

  it.each([
    ['removed', 'stops.2', [PICKUP, FIRST_DELIVERY]],
    ['reordered', 'stops.1', [PICKUP, SECOND_DELIVERY, FIRST_DELIVERY]],
    [
      'given another kind',
      'stops.1',
      [PICKUP, { ...FIRST_DELIVERY, kind: 'pickup' }, SECOND_DELIVERY],
    ],
  ])('cannot have a stop %s', async (_, field, stops) => {
    await expect(saveBooking({ stops })).rejects.toMatchObject(
      matchFieldError(field),
    );
  });

  it('reopens when a stop is appended after its completion', async () => {
    await storeAllMilestones(await fetchBooking());
    await waitUntil(async () =>
      expect((await fetchBooking()).status).toBe('completed'),
    );

    await saveBooking({ stops: STOPS_WITH_RETURN });

    expect((await fetchBooking()).status).toBe('in_progress');
  });
});

describe.each([
  ['a declined booking', () => respondToOffer('declined')],
  [
    'a cancelled booking',
    () => callFunction('cancelBooking', { bookingId: input.bookingId }),
  ],
])('%s', (_, closeBooking) => {
  beforeEach(() => closeBooking());

  it('cannot be edited', async () => {
    await expect(saveBooking({ pieces: 3 })).rejects.toMatchObject(
      matchFieldError('bookingId', 'failed-precondition'),
    );
  });

  it('is not offered again by a delayed repeat of the first call', async () => {
    await saveBooking();

    await waitUntil(async () =>
      expect((await fetchBooking()).status).toBe('cancelled'),
    );
  });
});
