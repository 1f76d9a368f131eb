import { screen } from '@testing-library/react-native';
import { DEMO_PRIVACY_POLICY_URL } from '../../dev/emulators/emulator-config';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/duration';
import { FIX_INTERVAL_MS } from '../../src/domain/location-fix';
import { setAppState } from '../support/app-state';
import { pressButton, pressControl } from '../support/interactions';
import { shiftPhoneClock } from '../support/phone-clock';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { setUpTestServer, type TestDriver } from '../support/test-server';
import {
  findTrackingSwitch,
  pressTrackingSwitch,
  readMapEntry,
  switchTrackingOn,
} from '../support/tracking-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const DISCLOSURE = /even when the app is closed or not in use/;

let driver: TestDriver;
let phone: TestPhone;

beforeEach(async () => {
  driver = await server.registerDriver();
  phone = createTestPhone();
  await phone.signIn(driver);
});

function waitUntilOffMap() {
  return waitUntil(async () =>
    expect((await readMapEntry(server, driver)).isOnMap).toBe(false),
  );
}

function findServerFixes() {
  return server.findRecords('locationFixes', { driverId: driver.driverId });
}

function emitNextFix() {
  shiftPhoneClock(FIX_INTERVAL_MS);
  return phone.location.emitPosition();
}

async function startHeadlessProcess() {
  await phone.killApp();
  setAppState('background');
  phone.startProcess();
}

describe('the disclosure', () => {
  it('precedes the system prompts', async () => {
    await pressTrackingSwitch();

    expect(await screen.findByText(DISCLOSURE)).toBeVisible();
    expect(phone.location.requestedPermissions).toEqual([]);
  });

  it('links to the privacy policy', async () => {
    await pressTrackingSwitch();

    await pressControl('link', 'Privacy policy');

    await waitUntil(() =>
      expect(phone.links.openedUrls).toEqual([DEMO_PRIVACY_POLICY_URL]),
    );
  });
});

describe('availability without signal', () => {
  beforeEach(async () => {
    phone.network.setMode('offline');
    await pressControl('radio', 'Available');
    await pressButton('Not now');
  });

  it('is kept when the offer of tracking is declined', () => {
    expect(screen.getByText('You’re available')).toBeVisible();
    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('is marked as not sent', async () => {
    expect(await screen.findByText('Not sent')).toBeVisible();
  });

  it('lapses after 12 hours while Home is open', async () => {
    shiftPhoneClock(12 * HOUR_MS - 2 * SECOND_MS);
    setAppState('active');

    expect(await screen.findByText(/^Ended at/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Unavailable' })).toBeChecked();
  });
});

describe('while tracking', () => {
  beforeEach(async () => {
    await switchTrackingOn();
    await screen.findByText(/^Last fix .* · on the company map$/);
    await phone.session.queue.replay();
  });

  it('leaves the map when the switch is turned off', async () => {
    await pressTrackingSwitch();

    await waitUntilOffMap();
    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('switches on again without the disclosure', async () => {
    await pressTrackingSwitch();
    await findTrackingSwitch({ checked: false });

    await pressTrackingSwitch();

    expect(await findTrackingSwitch({ checked: true })).toBeVisible();
  });

  it('stays on after a restart', async () => {
    await phone.restartApp();

    expect(await findTrackingSwitch({ checked: true })).toBeVisible();
    expect(phone.location.status.isCapturing).toBe(true);
  });

  it.each([
    [{ isLocationOn: false }, 'Location is off'],
    [{ permission: 'none' }, 'Location permission needed'],
  ] as const)(
    'switches off and shows the banner when the status becomes %j',
    async (status, expectedTitle) => {
      await phone.location.changeStatus(status);

      expect(await screen.findByText(expectedTitle)).toBeVisible();
      expect(await findTrackingSwitch({ checked: false })).toBeVisible();
      await waitUntilOffMap();
    },
  );

  it('shows the banner for a stop that happened while the app was closed', async () => {
    await startHeadlessProcess();
    await phone.location.changeStatus({ isLocationOn: false });

    await phone.restartApp();
    await pressButton(/^Location is off/);

    expect(phone.location.hasOpenedLocationSettings).toBe(true);
  });

  it('removes the banner, but stays off, once permission is restored', async () => {
    await phone.location.changeStatus({ permission: 'none' });

    phone.location.status.permission = 'background';
    setAppState('active');

    await screen.findByText(/^Off · not on the company map/);
    expect(screen.queryByText('Location permission needed')).toBeNull();
    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('warns about approximate location and keeps tracking', async () => {
    await phone.location.changeStatus({ isPrecise: false });

    expect(await screen.findByText('Precise location is off')).toBeVisible();
    expect(phone.location.status.isCapturing).toBe(true);
  });

  it.each([-20, 20])(
    'reports a clock that is wrong by %d minutes',
    async minutes => {
      shiftPhoneClock(minutes * MINUTE_MS);

      await phone.location.emitPosition();

      expect(await screen.findByText(/clock is wrong/)).toBeVisible();
    },
  );

  it('uploads an offline backlog in batches of 50 that the rules accept', async () => {
    phone.network.setMode('offline');
    for (let index = 0; index < 120; index += 1) {
      await emitNextFix();
    }
    const commitWrites = jest.spyOn(phone.services.database, 'commitWrites');

    phone.network.setMode('online');
    await phone.session.queue.replay();

    expect(await findServerFixes()).toHaveLength(120);
    expect(commitWrites.mock.calls.map(([writes]) => writes.length)).toEqual([
      50, 50, 21,
    ]);
  });

  it('uploads a fix from the headless task', async () => {
    await startHeadlessProcess();

    await emitNextFix();

    expect(await findServerFixes()).toHaveLength(1);
  });

  it('stops capture when approval is withdrawn while headless', async () => {
    await startHeadlessProcess();
    await server.controller.setDriverApproval({
      driverId: driver.driverId,
      approved: false,
    });

    await emitNextFix();

    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('stops capture at sign-out', async () => {
    await phone.services.sessions.signOut();

    await waitUntil(() =>
      expect(phone.location.status.isCapturing).toBe(false),
    );
  });
});

it('stops capture at a launch with nobody signed in', async () => {
  await phone.services.sessions.signOut();
  await phone.killApp();
  phone.location.status.isCapturing = true;

  phone.launchApp();

  await waitUntil(() => expect(phone.location.status.isCapturing).toBe(false));
});
