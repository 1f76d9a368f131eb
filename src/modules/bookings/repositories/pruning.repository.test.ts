import {
  BASE_TIME,
  buildAcceptedBooking,
  buildMediaItem,
  buildMilestoneEvent,
  buildPod,
} from '../../../../test/support/builders';
import { openTestSession } from '../../../../test/support/test-session';
import { bookingCollection } from '../../../domain/booking';
import { DAY_MS } from '../../../domain/duration';
import { mediaItemCollection } from '../../../domain/media-item';
import { milestoneEventCollection } from '../../../domain/milestone';
import { podCollection } from '../../../domain/pod';
import { chooseNextStop, stopChoiceCollection } from './booking.repository';
import { recordMilestone } from './milestone.repository';
import { pruneBookingRecords } from './pruning.repository';

const ARRIVAL = {
  bookingId: 'booking-1',
  stopId: 'pickup-1',
  type: 'on_site_pickup',
};

async function openFixture() {
  const fixture = await openTestSession();
  await fixture.downloadRecords(bookingCollection, [buildAcceptedBooking()]);
  return fixture;
}

function getTimeAfterDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS);
}

it.each([
  ['milestone events', milestoneEventCollection, buildMilestoneEvent],
  ['pods', podCollection, buildPod],
  ['media items', mediaItemCollection, buildMediaItem],
])(
  'keeps only the %s of stored bookings',
  async (_name, collection, buildRecord) => {
    const fixture = await openFixture();
    await fixture.downloadRecords(collection, [
      buildRecord({ id: 'referenced' }),
      buildRecord({ id: 'orphan', bookingId: 'booking-2' }),
    ]);

    await pruneBookingRecords(fixture.session, new Date());

    expect(fixture.session.records.getRecords(collection)).toMatchObject([
      { id: 'referenced' },
    ]);
  },
);

it('keeps only the stop choices of stored bookings', async () => {
  const { session } = await openFixture();
  await chooseNextStop(session, 'booking-1', 'delivery-1');
  await chooseNextStop(session, 'booking-2', 'delivery-1');

  await pruneBookingRecords(session, new Date());

  expect(session.records.getRecords(stopChoiceCollection)).toMatchObject([
    { id: 'booking-1' },
  ]);
});

it.each([
  [29, [{ state: 'discarded' }]],
  [31, []],
])(
  'keeps a discarded entry for 30 days: day %i',
  async (dayCount, expectedEntries) => {
    const { session, database } = await openFixture();
    database.putRecords(bookingCollection, [
      buildAcceptedBooking({ status: 'cancelled', cancelledAt: BASE_TIME }),
    ]);
    database.isWriteRefused = () => true;
    await recordMilestone(session, ARRIVAL);
    await session.queue.replay();

    await pruneBookingRecords(session, getTimeAfterDays(dayCount));

    expect(session.queue.getEntries()).toMatchObject(expectedEntries);
  },
);

it('never removes a failed entry', async () => {
  const { session, database } = await openFixture();
  database.isWriteRefused = () => true;
  await recordMilestone(session, ARRIVAL);
  await session.queue.replay();

  await pruneBookingRecords(session, getTimeAfterDays(365));

  expect(session.queue.getEntries()).toMatchObject([{ state: 'failed' }]);
});
