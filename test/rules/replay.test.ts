import { BASE_TIME, DRIVER_ID } from '../support/builders';
import { setUpRulesProject } from './rules-project';
import * as writes from './writes';

const { admin, driver } = setUpRulesProject('demo-rules-replay');

const DRIVER_PATH = `drivers/${DRIVER_ID}`;
const OFFER_IDS = Array.from({ length: 8 }, (_, index) => `offer-${index}`);

function buildFixBatch() {
  const fixWrites = Array.from({ length: 49 }, (_, index) =>
    writes.buildFixWrite({ id: `fix-${index}` }),
  );
  return [writes.buildLocationWrite(), ...fixWrites];
}

function buildWholeBookingBatch(bookingId: string) {
  const podId = `${bookingId}-pod`;
  return [
    writes.buildOfferResponseWrite({ id: bookingId }),
    writes.buildEventWrite({ id: `${bookingId}-1`, bookingId }),
    writes.buildEventWrite({ id: `${bookingId}-2`, bookingId, type: 'loaded' }),
    writes.buildEventWrite({
      id: `${bookingId}-3`,
      bookingId,
      stopId: 'delivery-1',
      type: 'on_site_delivery',
    }),
    writes.buildPodWrite({ id: podId, bookingId }),
    writes.buildPodEventWrite({ id: podId, bookingId }),
  ];
}

beforeEach(() =>
  admin.commitWrites(
    writes.buildBookingWrite(),
    ...OFFER_IDS.map(id => writes.buildOfferWrite({ id })),
  ),
);

describe.each([
  { name: 'the newest position and 49 fixes', batch: buildFixBatch() },
  {
    name: '8 bookings from offer to POD',
    batch: OFFER_IDS.flatMap(buildWholeBookingBatch),
  },
  {
    name: 'a file and its record',
    batch: [writes.buildChunkWrite(), writes.buildMediaItemWrite()],
  },
  {
    name: 'several changes to the driver',
    batch: [
      { path: DRIVER_PATH, fields: { trackingOn: true, trackingRevision: 1 } },
      {
        path: DRIVER_PATH,
        fields: { preferredNavApp: 'waze', navAppRevision: 1 },
      },
      { path: DRIVER_PATH, fields: { trackingOn: false, trackingRevision: 2 } },
    ],
  },
  {
    name: 'a journey and its edit',
    batch: [
      writes.buildJourneyWrite(),
      writes.buildJourneyWrite({ capacityKg: 1, revision: 2 }),
    ],
  },
  {
    name: 'two read receipts',
    batch: [
      writes.buildReceiptWrite({ readUntil: new Date(1), revision: 1 }),
      writes.buildReceiptWrite(),
    ],
  },
])('a batch with $name', ({ batch }) => {
  it('is accepted', async () => {
    expect(await driver.canWrite(...batch)).toBe(true);
  });

  it('is accepted again after a lost acknowledgement', async () => {
    await driver.commitWrites(...batch);

    expect(await driver.canWrite(...batch)).toBe(true);
  });
});

it('accepts the replay of a stored POD after its booking is cancelled', async () => {
  const batch = [writes.buildPodWrite(), writes.buildPodEventWrite()];
  await driver.commitWrites(...batch);
  await admin.commitWrites(
    writes.buildBookingWrite({ cancelledAt: BASE_TIME }),
  );

  expect(await driver.canWrite(...batch)).toBe(true);
});

it.each([4, 5])(
  'refuses another position with revision %d after revision 5',
  async revision => {
    await driver.commitWrites(writes.buildLocationWrite({ revision: 5 }));

    expect(
      await driver.canWrite(writes.buildLocationWrite({ lat: 50, revision })),
    ).toBe(false);
  },
);

it("refuses a message's replay, which would move its receivedAt", async () => {
  await driver.commitWrites(writes.buildMessageWrite());

  expect(await driver.canWrite(writes.buildMessageWrite())).toBe(false);
});
