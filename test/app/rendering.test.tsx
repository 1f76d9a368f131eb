import { act, fireEvent, screen } from '@testing-library/react-native';
import { VirtualizedList } from 'react-native';
import { bookingCollection } from '../../src/domain/booking';
import { driverLocationCollection } from '../../src/domain/driver-location';
import { FIX_INTERVAL_MS } from '../../src/domain/location-fix';
import { setLoadAlertStatus } from '../../src/modules/load-alerts/repositories/load-alert.repository';
import { FakeDatabase } from '../fakes/fake-database';
import { openBooking } from '../support/booking-steps';
import { DRIVER_ID } from '../support/builders';
import {
  buildHistoryWrites,
  buildRouteBooking,
} from '../support/history-writes';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { openTab, pressButton } from '../support/interactions';
import { switchTrackingOn } from '../support/tracking-steps';

const HISTORY_SIZE = {
  pastBookingCount: 3,
  alertCount: 3,
  journeyCount: 3,
  coworkerCount: 2,
  messageCount: 3,
  otherRecordCount: 0,
};

// No timer of a list or of `useNow` may cause a render while renders are counted.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithHistory() {
  const database = new FakeDatabase();
  await database.commitWrites(buildHistoryWrites(DRIVER_ID, HISTORY_SIZE));
  database.putRecords(bookingCollection, [
    buildRouteBooking({ stopCount: 4, milestoneCount: 2 }),
  ]);
  return signInToFakeDatabase(database);
}

async function openCompletedBookings() {
  await openTab('Bookings');
  await openTab('Completed');
}

async function openThread() {
  await openTab('Messages');
  await pressButton(/^Controller/);
  await screen.findByTestId('message-list');
}

async function recordNextFix({ location, session }) {
  const getLastFixTime = () =>
    session.records.getRecord(driverLocationCollection, DRIVER_ID).capturedAt;
  const capturedAt = new Date(getLastFixTime().getTime() + FIX_INTERVAL_MS);
  await location.emitPosition(capturedAt);
  expect(getLastFixTime()).toEqual(capturedAt);
}

function getLists() {
  return screen.UNSAFE_getAllByType(VirtualizedList);
}

/** Counts the elements under `getRoots()` that `runAction` renders. A render gives an element a new props object. */
async function countRenderedElements(getRoots, runAction) {
  const getProps = () =>
    getRoots()
      .flatMap(root => root.findAll(() => true))
      .map(element => element.props);
  await act(async () => {});
  const previousProps = new Set(getProps());
  await act(runAction);
  return getProps().filter(props => !previousProps.has(props)).length;
}

describe.each(['online', 'offline'] as const)('a location fix %s', mode => {
  it.each([
    ['active bookings', () => openTab('Bookings')],
    ['completed bookings', openCompletedBookings],
    ['journeys', () => openTab('Journeys')],
    ['load alerts', () => openTab('Alerts')],
    ['conversations', () => openTab('Messages')],
    ['messages of a thread', openThread],
  ])('renders no part of the list of %s', async (_listName, openList) => {
    const phone = await launchWithHistory();
    await switchTrackingOn();
    await openList();
    phone.network.setMode(mode);
    // The first unsent fix changes the count in the connection banner.
    await recordNextFix(phone);

    const renderedCount = await countRenderedElements(getLists, () =>
      recordNextFix(phone),
    );

    expect(renderedCount).toBe(0);
  });

  // The header of this list holds the map, which follows the driver.
  it('renders no stop card of a booking', async () => {
    const phone = await launchWithHistory();
    await switchTrackingOn();
    await openBooking();
    phone.network.setMode(mode);

    const renderedCount = await countRenderedElements(
      () => screen.getAllByRole('button', { expanded: false }),
      () => recordNextFix(phone),
    );

    expect(renderedCount).toBe(0);
  });
});

describe('saving an alert', () => {
  async function countRenderedCardElements(alertIndex: number) {
    const { session } = await launchWithHistory();
    await openTab('Alerts');
    return countRenderedElements(
      () => screen.getAllByTestId(`load-alert-${DRIVER_ID}-${alertIndex}`),
      () => setLoadAlertStatus(session, `${DRIVER_ID}-0`, 'saved'),
    );
  }

  it('renders its card', async () => {
    expect(await countRenderedCardElements(0)).toBeGreaterThan(0);
  });

  it('renders no other card', async () => {
    expect(await countRenderedCardElements(2)).toBe(0);
  });
});

it('renders no message while the driver types', async () => {
  await launchWithHistory();
  await openThread();

  const renderedCount = await countRenderedElements(
    () => screen.getAllByTestId('message-list'),
    async () =>
      fireEvent.changeText(screen.getByLabelText('Message'), 'On my way'),
  );

  expect(renderedCount).toBe(0);
});
