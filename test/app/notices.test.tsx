import { screen } from '@testing-library/react-native';
import { createId } from '../../src/core/utils/id.util';
import { FIX_INTERVAL_MS } from '../../src/domain/location-fix';
import { setAppState } from '../support/app-state';
import { openBooking } from '../support/booking-steps';
import { pressButton } from '../support/interactions';
import { shiftPhoneClock } from '../support/phone-clock';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { setUpTestServer, type TestDriver } from '../support/test-server';
import {
  findTrackingSwitch,
  switchTrackingOn,
} from '../support/tracking-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const BOOKING_INSTRUCTIONS = 'Use gate 3. Hi-vis needed.';

let driver: TestDriver;
let phone: TestPhone;

beforeEach(async () => {
  driver = await server.registerDriver();
  phone = createTestPhone();
  phone.startProcess();
  const register = jest.spyOn(phone.push, 'register');
  await phone.signIn(driver);
  await waitUntil(() => expect(register).toHaveBeenCalled());
});

/** Returns the notifications that one fix raises in a new process without a UI. */
async function runHeadlessFix() {
  await phone.killApp();
  setAppState('background');
  phone.startProcess();
  shiftPhoneClock(FIX_INTERVAL_MS);
  await phone.location.emitPosition();
  return phone.push.system.displayedMessages;
}

describe('in the foreground', () => {
  it('opens a new booking from its toast, without notification permission', async () => {
    phone.push.system.isPermitted = false;
    await server.offerBooking(driver);

    await screen.findByText('New booking');
    await pressButton('View');

    expect(await screen.findByText(BOOKING_INSTRUCTIONS)).toBeVisible();
  });

  it('hides the toast when the driver opens its booking from the list', async () => {
    await server.offerBooking(driver);
    await screen.findByText('New booking');

    await openBooking();

    expect(screen.queryByText('New booking')).toBeNull();
  });

  it('opens a load alert from its toast', async () => {
    await server.controller.createLoadAlert({
      loadAlertId: createId(),
      driverId: driver.driverId,
      fromText: 'Salford M5',
      toText: 'Leicester LE3',
      collectAt: new Date().toISOString(),
      weightKg: 180,
    });

    await pressButton('View');

    expect(await screen.findByText('Message controller')).toBeVisible();
  });

  it('returns to Home from the lapse notice', async () => {
    await pressButton('Settings');

    phone.push.fireLapseNotice();
    await pressButton('View');

    expect(await findTrackingSwitch({ checked: false })).toBeVisible();
    expect(screen.queryByText('Sign out')).toBeNull();
  });

  it('offers no View action for the screen that is open', async () => {
    phone.push.fireLapseNotice();

    await screen.findByText(/^Your availability has ended/);

    expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
  });

  it('raises no toast for a message in the open thread', async () => {
    const onMessage = jest.fn();
    await server.controller.sendMessage(driver.driverId, 'Are you free?');
    await pressButton('View');
    await screen.findByText('Are you free?');
    phone.push.onMessage(onMessage);

    await server.controller.sendMessage(driver.driverId, 'It is urgent');
    await waitUntil(() => expect(onMessage).toHaveBeenCalled());
    await screen.findByText('It is urgent');

    expect(screen.getAllByText('It is urgent')).toHaveLength(1);
  });
});

describe('with the app closed and tracking on', () => {
  beforeEach(async () => {
    await switchTrackingOn();
    await phone.push.fetchMessages();
    await phone.killApp();
    await server.offerBooking(driver);
  });

  it('shows a new booking in the first headless task only', async () => {
    expect(await runHeadlessFix()).toMatchObject([{ title: 'New booking' }]);
    expect(await runHeadlessFix()).toEqual([]);
  });

  it('opens the booking when its notification starts the app', async () => {
    const [notification] = await runHeadlessFix();
    await phone.killApp();

    setAppState('active');
    phone.startProcess();
    phone.push.system.pressNotification(notification);
    phone.launchApp();

    expect(await screen.findByText(BOOKING_INSTRUCTIONS)).toBeVisible();
  });
});
