import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DEMO_PRIVACY_POLICY_URL } from '../../dev/emulators/emulator-config';
import { version } from '../../package.json';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

let driver;
let phone;

beforeEach(async () => {
  driver = await server.registerDriver();
  phone = createTestPhone();
  await phone.signIn(driver);
});

function fetchDriverFields() {
  return server.database.getDocument(`drivers/${driver.driverId}`);
}

async function chooseWazeOffline() {
  phone.network.setMode('offline');
  await pressButton('Settings');
  await pressControl('radio', 'Waze');
  await screen.findByRole('radio', { name: 'Waze', checked: true });
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText(/^Sign out.*\?$/);
  await pressButton('Sign out');
  await screen.findByLabelText('E-mail');
}

it('shows the account details', async () => {
  await pressButton('Settings');

  for (const text of ['Alex Hart', driver.email, 'Hart Ltd', 'LWB van', 'UK']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

describe('the navigation app', () => {
  it('is saved offline and sent later', async () => {
    await chooseWazeOffline();

    phone.network.setMode('online');

    await waitUntil(async () =>
      expect(await fetchDriverFields()).toMatchObject({
        preferredNavApp: 'waze',
      }),
    );
  });

  it('is marked when it is not installed', async () => {
    phone.links.missingSchemes = ['waze'];

    await pressButton('Settings');

    expect(await screen.findByLabelText('Waze, Not installed')).toBeVisible();
  });

  it.each([
    ['ios', 1],
    ['android', 0],
  ] as const)(
    'on %s has %i Apple Maps option',
    async (platform, expectedCount) => {
      const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

      await pressButton('Settings');
      await screen.findByText('Google Maps');
      const appleMapsOptions = screen.queryAllByText('Apple Maps');
      replacedPlatform.restore();

      expect(appleMapsOptions).toHaveLength(expectedCount);
    },
  );
});

describe('About', () => {
  beforeEach(async () => {
    await pressButton('Settings');
    await pressButton('About Milepost');
  });

  it('shows the version', async () => {
    expect(await screen.findByText(`Version ${version}`)).toBeVisible();
  });

  it('credits GeoNames and says that its data was modified', async () => {
    expect(
      await screen.findByText(/GeoNames.*CC BY 4\.0.*modified/),
    ).toBeVisible();
  });

  it('opens the privacy policy', async () => {
    await pressButton('Privacy policy');

    await waitUntil(() =>
      expect(phone.links.openedUrls).toEqual([DEMO_PRIVACY_POLICY_URL]),
    );
  });
});

describe('signing out', () => {
  it('warns with the count of unsent updates', async () => {
    await chooseWazeOffline();

    await pressButton('Sign out');

    expect(
      await screen.findByText('Sign out with 1 update not sent?'),
    ).toBeVisible();
  });

  it('keeps unsent work for the next sign-in', async () => {
    await chooseWazeOffline();
    await signOut();
    phone.network.setMode('online');

    await phone.signIn(driver);

    await waitUntil(async () =>
      expect(await fetchDriverFields()).toMatchObject({
        preferredNavApp: 'waze',
      }),
    );
  });

  it('shows the next driver none of the first driver’s bookings', async () => {
    await server.createAcceptedBooking(driver);
    await screen.findAllByText('MP-48213');
    await pressButton('Settings');
    await signOut();

    await phone.signIn(await server.registerDriver({ name: 'Jo Okafor' }));
    await openTab('Bookings');

    expect(await screen.findByText('No bookings assigned')).toBeVisible();
    expect(
      screen.queryAllByText(/MP-48213/, { includeHiddenElements: true }),
    ).toHaveLength(0);
  });
});
