import { BASE_TIME, DRIVER_ID } from '../../../../test/support/builders';
import { openTestSession } from '../../../../test/support/test-session';
import { setAvailability } from './availability.repository';

beforeEach(() => jest.useFakeTimers({ now: BASE_TIME }));
afterEach(() => jest.useRealTimers());

it.each([
  ['available', '2027-03-28T09:00:00+01:00'],
  ['extended', '2027-03-30T21:00:00+01:00'],
] as const)(
  'measures %s in elapsed time when the clocks go forward',
  async (availability, expectedUntil) => {
    jest.setSystemTime(new Date('2027-03-27T20:00:00+00:00'));
    const { session } = await openTestSession();

    await setAvailability(session, availability);

    expect(session.getDriver().availabilityUntil).toEqual(
      new Date(expectedUntil),
    );
  },
);

it('keeps the expiry of an offline choice that is sent hours later', async () => {
  const fixture = await openTestSession();
  fixture.network.setMode('offline');
  await setAvailability(fixture.session, 'available');

  jest.setSystemTime(new Date('2027-01-08T14:00:00Z'));
  await fixture.restartProcess();
  fixture.network.setMode('online');
  await fixture.session.queue.replay();

  expect(
    fixture.database.fieldsByPath.get(`drivers/${DRIVER_ID}`).availabilityUntil,
  ).toEqual(new Date('2027-01-08T22:00:00Z'));
});

it('restarts the 12 hours when available is chosen again', async () => {
  const { session } = await openTestSession();
  await setAvailability(session, 'available');

  jest.setSystemTime(new Date('2027-01-08T11:00:00Z'));
  await setAvailability(session, 'available');

  expect(session.getDriver().availabilityUntil).toEqual(
    new Date('2027-01-08T23:00:00Z'),
  );
});

it('queues only the last of several offline choices', async () => {
  const { session, network } = await openTestSession();
  network.setMode('offline');

  await setAvailability(session, 'available');
  await setAvailability(session, 'unavailable');

  expect(session.queue.getEntries()).toMatchObject([{ detail: 'Unavailable' }]);
});

it('queues nothing when an unavailable driver chooses unavailable', async () => {
  const { session, network } = await openTestSession();
  network.setMode('offline');

  await setAvailability(session, 'unavailable');

  expect(session.queue.getEntries()).toEqual([]);
});
