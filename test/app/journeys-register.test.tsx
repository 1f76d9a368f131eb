import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/duration';
import { journeyCollection } from '../../src/domain/journey';
import { enterText, pressButton } from '../support/interactions';
import {
  createJourney,
  waitForServerJourney,
} from '../support/journey-fixtures';
import { choosePlace, openJourneysTab } from '../support/journey-steps';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

async function signInNewDriver() {
  const driver = await server.registerDriver();
  const phone = createTestPhone();
  await phone.signIn(driver);
  return { driver, phone };
}

async function registerJourney() {
  await pressButton('Register journey');
  await screen.findByText('Edit journey');
}

it('asks only for foreground location permission', async () => {
  const { phone } = await signInNewDriver();

  await registerJourney();

  expect(phone.location.requestedPermissions).toEqual(['foreground']);
});

it('shows a hint until the first journey has empty space', async () => {
  await signInNewDriver();
  await registerJourney();
  await screen.findByText(/^Add your empty space/);

  await pressButton('More pallets');

  expect(screen.queryByText(/^Add your empty space/)).not.toBeOnTheScreen();
});

it('creates one journey for repeated taps, also once the edit screen is opening', async () => {
  const { phone } = await signInNewDriver();
  const button = screen.getByRole('button', { name: 'Register journey' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Edit journey');
  fireEvent.press(button);
  await choosePlace('To', 'leeds', 'Leeds, England');
  await pressButton('Save journey');

  await screen.findByText('Manchester → Leeds');
  expect(phone.session.records.getRecords(journeyCollection)).toHaveLength(1);
});

it('sends a journey registered offline after a restart', async () => {
  const { driver, phone } = await signInNewDriver();
  phone.network.setMode('offline');
  await registerJourney();
  await choosePlace('To', 'st. albans', 'St Albans, Hertfordshire');
  await pressButton('Save journey');
  await screen.findByText('Manchester → St Albans');

  await phone.restartApp();
  await screen.findByText('Manchester → St Albans');
  phone.network.setMode('online');

  await waitForServerJourney(server, driver, {
    destText: 'St Albans, Hertfordshire',
  });
});

it('defaults from a past journey on a new phone', async () => {
  const driver = await server.registerDriver();
  await createJourney(server, driver, {
    departAt: new Date(Date.now() - 7 * DAY_MS),
    vehicleType: 'luton',
  });
  const phone = await openJourneysTab(driver);
  phone.location.coordinates = { lat: 52.639, lng: -1.132 };
  await waitUntil(() =>
    expect(phone.session.records.getRecords(journeyCollection)).toHaveLength(1),
  );

  await registerJourney();

  expect(screen.getByLabelText('To, Manchester, England')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Luton' })).toBeChecked();
  expect(screen.getByLabelText('Empty space')).toHaveDisplayValue('900');
});

describe('without a position', () => {
  it('offers the app’s settings when permission is denied', async () => {
    const { phone } = await signInNewDriver();
    const openSettings = jest.spyOn(phone.links, 'openSettings');
    phone.location.grantedOnRequest = 'none';
    await registerJourney();

    await pressButton(/^Allow location/);

    expect(openSettings).toHaveBeenCalled();
  });

  it('offers the system’s settings when location is off', async () => {
    const { phone } = await signInNewDriver();
    phone.location.status.isLocationOn = false;
    await registerJourney();

    await pressButton(/^Location is off/);

    expect(phone.location.hasOpenedLocationSettings).toBe(true);
  });

  it('fills in the origin on Retry once there is reception', async () => {
    const { phone } = await signInNewDriver();
    phone.location.coordinates = null;
    await registerJourney();
    await screen.findByLabelText('From, not chosen');

    phone.location.coordinates = { lat: 53.796, lng: -1.548 };
    await pressButton(/^No position yet/);

    expect(await screen.findByLabelText('From, Leeds, England')).toBeVisible();
  });
});

describe('leaving the first journey unsaved', () => {
  it('deletes it on Delete', async () => {
    const { driver } = await signInNewDriver();
    await registerJourney();

    await pressButton('Back');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Settings')).toBeVisible();
    await waitForServerJourney(server, driver, { deleted: true });
  });

  it('lists it as incomplete, with its edits, on Keep', async () => {
    await openJourneysTab(await server.registerDriver());
    await screen.findByText('No journeys yet');
    await registerJourney();
    await enterText('Empty space', '12,5');

    await pressButton('Back');
    await pressButton('Keep');

    expect(await screen.findByText('Incomplete')).toBeVisible();
    expect(screen.getByText('12.5 kg · 0 pallets')).toBeVisible();
  });

  it('stays open on Keep when an edit is invalid', async () => {
    await signInNewDriver();
    await registerJourney();
    await enterText('Pallets', '70');

    await pressButton('Back');
    await pressButton('Keep');

    expect(await screen.findByText('The most is 66 pallets.')).toBeVisible();
  });
});
