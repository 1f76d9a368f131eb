import {
  BASE_TIME,
  buildAcceptedBooking,
  buildDriver,
  buildPosition,
  DRIVER_ID,
} from '../../../../test/support/builders';
import { openTestSession } from '../../../../test/support/test-session';
import { bookingCollection } from '../../../domain/booking';
import { driverCollection } from '../../../domain/driver';
import { driverLocationCollection } from '../../../domain/driver-location';
import { milestoneEventCollection } from '../../../domain/milestone';
import { recordMilestone } from './milestone.repository';

const ARRIVAL = {
  bookingId: 'booking-1',
  stopId: 'pickup-1',
  type: 'on_site_pickup',
};

afterEach(() => jest.useRealTimers());

async function openOfflineFixture({
  booking = buildAcceptedBooking(),
  trackingOn = false,
} = {}) {
  const fixture = await openTestSession();
  await fixture.downloadRecords(bookingCollection, [booking]);
  await fixture.downloadRecords(driverCollection, [
    buildDriver({ trackingOn }),
  ]);
  await fixture.downloadRecords(driverLocationCollection, [
    { ...buildPosition(), id: DRIVER_ID, driverId: DRIVER_ID, revision: 1 },
  ]);
  fixture.network.setMode('offline');
  return fixture;
}

it('sends the time of the action, not the time of sending', async () => {
  const { session, network, database } = await openOfflineFixture();
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') });
  await recordMilestone(session, ARRIVAL);

  jest.setSystemTime(new Date('2027-01-08T14:00:00Z'));
  network.setMode('online');
  await session.queue.replay();

  expect(database.commits).toMatchObject([
    [{ fields: { occurredAt: new Date('2027-01-08T10:00:00Z') } }],
  ]);
});

it('queues one event for a repeated call', async () => {
  const { session } = await openOfflineFixture();

  await Promise.all([
    recordMilestone(session, ARRIVAL),
    recordMilestone(session, ARRIVAL),
  ]);

  expect(session.queue.getEntries()).toHaveLength(1);
});

it.each([
  [true, { lat: 53.481, lng: -2.237, fixCapturedAt: BASE_TIME }],
  [false, { lat: null, lng: null, fixCapturedAt: null }],
])(
  'attaches the last fix only while tracking: trackingOn %s',
  async (trackingOn, expectedFields) => {
    const { session } = await openOfflineFixture({ trackingOn });

    await recordMilestone(session, ARRIVAL);

    expect(session.records.getRecords(milestoneEventCollection)).toMatchObject([
      expectedFields,
    ]);
  },
);

it('refuses a milestone out of order', async () => {
  const { session } = await openOfflineFixture();

  await expect(
    recordMilestone(session, { ...ARRIVAL, type: 'loaded' }),
  ).rejects.toThrow('check the next step');
});

it('refuses a milestone of a cancelled booking', async () => {
  const booking = buildAcceptedBooking({
    status: 'cancelled',
    cancelledAt: BASE_TIME,
  });
  const { session } = await openOfflineFixture({ booking });

  await expect(recordMilestone(session, ARRIVAL)).rejects.toThrow(
    'has been cancelled',
  );
});
