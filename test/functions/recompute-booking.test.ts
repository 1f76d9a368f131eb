import { cancelOpenBookings } from '../../functions/src/bookings/cancellation';
import { fetchRecord } from '../../functions/src/firestore/records';
import { recomputeBooking } from '../../functions/src/triggers/recompute-booking';
import { recomputeJourneyLinks } from '../../functions/src/triggers/recompute-journey-links';
import { bookingCollection } from '../../src/domain/booking';
import { journeyCollection } from '../../src/domain/journey';
import { milestoneEventCollection } from '../../src/domain/milestone';
import { podCollection } from '../../src/domain/pod';
import {
  BASE_TIME,
  buildAcceptedBooking,
  buildBooking,
  buildJourney,
  buildMilestoneEvent,
  buildPod,
  DRIVER_ID,
} from '../support/builders';
import {
  fetchDocumentIds,
  setUpIsolatedProject,
  storeRecords,
} from './admin-project';
import { storeAllMilestones } from './booking-fixtures';

jest.mock('firebase-functions/logger');

setUpIsolatedProject('demo-recompute-booking');

const BOOKING = buildAcceptedBooking({ updatedAt: new Date(0) });
const LATER_TIME = new Date('2027-01-08T14:00:00Z');

async function recomputeAndFetch() {
  await recomputeBooking(BOOKING.id);
  return fetchRecord(bookingCollection, BOOKING.id);
}

function storeEvent(overrides = {}) {
  return storeRecords(milestoneEventCollection, buildMilestoneEvent(overrides));
}

async function storePodWithEvent(
  id: string,
  deliveryOutcome: string,
  occurredAt: Date,
) {
  await storeRecords(
    podCollection,
    buildPod({ id, deliveryOutcome, signedAt: occurredAt }),
  );
  await storeEvent({ id, stopId: 'delivery-1', type: 'pod', occurredAt });
}

beforeEach(() => storeRecords(bookingCollection, BOOKING));

describe('recomputeBooking', () => {
  it('starts the booking at its first milestone', async () => {
    await storeEvent();

    expect((await recomputeAndFetch()).status).toBe('in_progress');
  });

  it.each([
    ['first', [BASE_TIME, LATER_TIME]],
    ['last', [LATER_TIME, BASE_TIME]],
  ])(
    'keeps the earliest occurredAt when it arrives %s',
    async (_, [firstTime, secondTime]) => {
      await storeEvent({ id: 'event-1', occurredAt: firstTime });
      await recomputeBooking(BOOKING.id);
      await storeEvent({ id: 'event-2', occurredAt: secondTime });

      expect((await recomputeAndFetch()).milestones).toEqual([
        { stopId: 'pickup-1', type: 'on_site_pickup', occurredAt: BASE_TIME },
      ]);
    },
  );

  it("ignores another booking's events", async () => {
    await storeEvent({ bookingId: 'booking-2' });

    expect(await recomputeAndFetch()).toEqual(BOOKING);
  });

  it('skips a malformed event', async () => {
    await storeEvent();
    await storeEvent({ id: 'event-2', type: 'loaded', occurredAt: 'noon' });

    expect((await recomputeAndFetch()).milestones).toMatchObject([
      { type: 'on_site_pickup' },
    ]);
  });

  it('advances updatedAt on a change', async () => {
    await storeEvent();
    const startTimeMs = Date.now();

    expect(
      (await recomputeAndFetch()).updatedAt.getTime(),
    ).toBeGreaterThanOrEqual(startTimeMs);
  });

  it('changes nothing when its event is delivered again', async () => {
    await storeEvent();
    const booking = await recomputeAndFetch();

    expect(await recomputeAndFetch()).toEqual(booking);
  });

  it('leaves a cancelled booking cancelled', async () => {
    await storeRecords(bookingCollection, {
      ...BOOKING,
      status: 'cancelled',
      cancelledAt: LATER_TIME,
    });
    await storeAllMilestones(BOOKING);

    expect((await recomputeAndFetch()).status).toBe('cancelled');
  });

  it.each([
    ['refused', 'signed', ['delivery-1']],
    ['signed', 'refused', []],
  ])(
    'follows the earliest pod of a stop that is %s, then %s',
    async (firstOutcome, secondOutcome, expected) => {
      await storePodWithEvent('pod-2', firstOutcome, BASE_TIME);
      await storePodWithEvent('pod-1', secondOutcome, LATER_TIME);

      expect((await recomputeAndFetch()).refusedStopIds).toEqual(expected);
    },
  );

  it('ignores a pod that has no event', async () => {
    await storeRecords(podCollection, buildPod({ deliveryOutcome: 'refused' }));

    expect(await recomputeAndFetch()).toEqual(BOOKING);
  });

  it('does not create a missing booking', async () => {
    await recomputeBooking('booking-2');

    expect(await fetchDocumentIds(bookingCollection)).toEqual([BOOKING.id]);
  });
});

describe('recomputeJourneyLinks', () => {
  it('links only the accepted and in-progress bookings', async () => {
    const bookings = [
      'offered',
      'accepted',
      'in_progress',
      'completed',
      'cancelled',
    ].map((status, index) =>
      buildBooking({ id: `booking-${index}`, status, journeyId: 'journey-1' }),
    );
    await storeRecords(bookingCollection, ...bookings);
    await storeRecords(journeyCollection, buildJourney());

    await recomputeJourneyLinks('journey-1');

    expect(await fetchRecord(journeyCollection, 'journey-1')).toEqual(
      buildJourney({ linkedBookingIds: ['booking-1', 'booking-2'] }),
    );
  });

  it('does not recreate a purged journey', async () => {
    await storeRecords(bookingCollection, {
      ...BOOKING,
      journeyId: 'journey-1',
    });

    await recomputeJourneyLinks('journey-1');

    expect(await fetchDocumentIds(journeyCollection)).toEqual([]);
  });
});

describe('cancelOpenBookings', () => {
  it('spares a booking whose completion has not been recomputed yet', async () => {
    await storeAllMilestones(BOOKING);

    await cancelOpenBookings(DRIVER_ID, LATER_TIME);

    expect((await recomputeAndFetch()).status).toBe('completed');
  });
});
