import { BASE_TIME } from '../support/builders';
import { setUpRulesProject } from './rules-project';
import {
  buildBookingWrite,
  buildChunkWrite,
  buildEventWrite,
  buildMediaItemWrite,
  buildOfferResponseWrite,
  buildOfferWrite,
  buildPodEventWrite,
  buildPodWrite,
  OTHER_DRIVER_ID,
} from './writes';

const { admin, driver } = setUpRulesProject('demo-rules-bookings');

const CANCELLED_FIELDS = { status: 'cancelled', cancelledAt: BASE_TIME };

describe('an offer response', () => {
  beforeEach(() => admin.commitWrites(buildOfferWrite()));

  it.each(['accepted', 'declined'])('can be %s', async offerResponse => {
    expect(
      await driver.canWrite(buildOfferResponseWrite({ offerResponse })),
    ).toBe(true);
  });

  it.each([
    { offerResponse: 'maybe' },
    { offerResponse: null },
    { respondedAt: null },
    { respondedAt: 'now' },
    { synced: true },
  ])('is refused with %j', async overrides => {
    expect(await driver.canWrite(buildOfferResponseWrite(overrides))).toBe(
      false,
    );
  });

  it.each([
    { driverId: OTHER_DRIVER_ID },
    { reference: 'MP-1' },
    { consignmentDesc: 'Gold' },
    { pieces: 1 },
    { weightKg: 1 },
    { specialInstructions: '' },
    { stops: [] },
    { stopKinds: { 'delivery-2': 'delivery' } },
    { journeyId: 'journey-1' },
    { cancelledAt: BASE_TIME },
    { status: 'accepted' },
    {
      milestones: [
        { stopId: 'delivery-1', type: 'pod', occurredAt: BASE_TIME },
      ],
    },
    { refusedStopIds: ['delivery-1'] },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
  ])('cannot carry the server-only field %j', async fields => {
    expect(await driver.canWrite(buildOfferResponseWrite(fields))).toBe(false);
  });

  it.each([{ offerResponse: 'declined' }, { respondedAt: new Date(0) }])(
    'cannot change later to %j',
    async overrides => {
      await driver.commitWrites(buildOfferResponseWrite());

      expect(await driver.canWrite(buildOfferResponseWrite(overrides))).toBe(
        false,
      );
    },
  );

  it('is refused once the booking is cancelled', async () => {
    await admin.commitWrites(buildOfferWrite(CANCELLED_FIELDS));

    expect(await driver.canWrite(buildOfferResponseWrite())).toBe(false);
  });

  it('can be replayed after the booking is cancelled', async () => {
    await admin.commitWrites(buildBookingWrite(CANCELLED_FIELDS));

    expect(await driver.canWrite(buildOfferResponseWrite())).toBe(true);
  });
});

describe.each([
  { name: 'a milestone event', batch: [buildEventWrite()] },
  { name: 'a pod', batch: [buildPodWrite()] },
  {
    name: 'a pod with its event',
    batch: [buildPodWrite(), buildPodEventWrite()],
  },
])('$name', ({ batch }) => {
  it('is accepted in the batch that accepts the offer', async () => {
    await admin.commitWrites(buildOfferWrite());

    expect(await driver.canWrite(buildOfferResponseWrite(), ...batch)).toBe(
      true,
    );
  });

  it.each([
    ['an offered', buildOfferWrite()],
    ['a declined', buildBookingWrite({ offerResponse: 'declined' })],
    ['a cancelled', buildBookingWrite(CANCELLED_FIELDS)],
    ["another driver's", buildBookingWrite({ driverId: OTHER_DRIVER_ID })],
    ['a missing', buildBookingWrite({ id: 'booking-2' })],
  ])('is refused for %s booking', async (_, bookingWrite) => {
    await admin.commitWrites(bookingWrite);

    expect(await driver.canWrite(...batch)).toBe(false);
  });
});

describe('a pod event', () => {
  beforeEach(() =>
    admin.commitWrites(
      buildBookingWrite(),
      buildBookingWrite({ id: 'booking-2' }),
    ),
  );

  it('is refused without its pod', async () => {
    expect(await driver.canWrite(buildPodEventWrite())).toBe(false);
  });

  it('is refused with the pod of another booking', async () => {
    expect(
      await driver.canWrite(
        buildPodWrite({ bookingId: 'booking-2' }),
        buildPodEventWrite(),
      ),
    ).toBe(false);
  });

  it('is refused with the pod of another stop', async () => {
    await admin.commitWrites({
      path: 'bookings/booking-1',
      fields: { stopKinds: { 'delivery-2': 'delivery' } },
    });

    expect(
      await driver.canWrite(
        buildPodWrite({ stopId: 'delivery-2' }),
        buildPodEventWrite(),
      ),
    ).toBe(false);
  });
});

describe.each([
  { name: 'a media item', write: buildMediaItemWrite() },
  { name: 'a media chunk', write: buildChunkWrite() },
])('$name', ({ write }) => {
  it.each([
    ['an offered', buildOfferWrite()],
    ['a completed', buildBookingWrite({ status: 'completed' })],
    ['a cancelled', buildBookingWrite(CANCELLED_FIELDS)],
  ])('is accepted for %s booking', async (_, bookingWrite) => {
    await admin.commitWrites(bookingWrite);

    expect(await driver.canWrite(write)).toBe(true);
  });

  it("is refused for another driver's booking", async () => {
    await admin.commitWrites(buildBookingWrite({ driverId: OTHER_DRIVER_ID }));

    expect(await driver.canWrite(write)).toBe(false);
  });

  it('is refused for a missing booking', async () => {
    expect(await driver.canWrite(write)).toBe(false);
  });
});
