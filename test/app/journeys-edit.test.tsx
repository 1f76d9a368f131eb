import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { confirmPicker } from '../fakes/fake-date-time-picker';
import { enterText, pressButton, pressControl } from '../support/interactions';
import {
  createJourney,
  waitForServerJourney,
} from '../support/journey-fixtures';
import { choosePlace } from '../support/journey-steps';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const SAME_PLACE_ERROR = 'Choose a destination that differs from the origin.';

let driver;
let phone;

beforeEach(async () => {
  driver = await server.registerDriver();
  await createJourney(server, driver);
  phone = createTestPhone();
  await phone.signIn(driver);
  await pressButton(/^Manchester → Leicester, Next journey/);
  await screen.findByText('Edit journey');
});

describe('saving', () => {
  it('sends every edited field', async () => {
    const day = addDays(new Date(), 3);
    const time = { hours: 6, minutes: 30, seconds: 0, milliseconds: 0 };

    await choosePlace('From', 'le174xn', /^Lutterworth LE17 4XN/);
    await choosePlace('To', 'cologne', 'Köln, Germany');
    await pressButton(/^Date,/);
    await confirmPicker('date', day);
    await pressButton(/^Time,/);
    await confirmPicker('time', set(new Date(), time));
    await pressControl('radio', 'Luton');
    await enterText('Empty space', '1,200 kg');
    await pressButton('More pallets');
    await pressButton('Save journey');

    await waitForServerJourney(server, driver, {
      originText: 'Lutterworth LE17 4XN, Leicestershire',
      originLat: 52.484,
      destText: 'Köln, Germany',
      destLat: 50.933,
      departAt: set(day, time),
      vehicleType: 'luton',
      capacityKg: 1200,
      capacityPallets: 4,
    });
  });

  it('shows the errors of all three rules at once', async () => {
    await choosePlace('To', 'manchester', 'Manchester, England');
    await pressButton(/^Date,/);
    await confirmPicker('date', addDays(new Date(), -2));
    await enterText('Empty space', '-5');

    await pressButton('Save journey');

    expect(await screen.findByText(SAME_PLACE_ERROR)).toBeVisible();
    expect(screen.getByText(/no more than 1 hour ago/)).toBeVisible();
    expect(screen.getByText('Must be 0 or more.')).toBeVisible();
    expect(phone.session.queue.getEntries()).toEqual([]);
  });

  it('clears the destination’s error when the origin changes', async () => {
    await choosePlace('To', 'manchester', 'Manchester, England');
    await pressButton('Save journey');
    await screen.findByText(SAME_PLACE_ERROR);

    await choosePlace('From', 'leeds', 'Leeds, England');

    await screen.findByLabelText('From, Leeds, England');
    await waitFor(() =>
      expect(screen.queryByText(SAME_PLACE_ERROR)).toBeNull(),
    );
  });

  it('keeps the edits on screen when the disk is full', async () => {
    await enterText('Empty space', '450');
    phone.logger.logError.mockImplementation();
    phone.storage.isFull = true;

    await pressButton('Save journey');

    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Empty space')).toHaveDisplayValue('450');
  });
});

describe('choosing a place', () => {
  it('saves unlisted text without the previous coordinates', async () => {
    await choosePlace('To', ' Heathrow cargo centre ', /^Use “Heathrow/);
    await pressButton('Save journey');

    await waitForServerJourney(server, driver, {
      destText: 'Heathrow cargo centre',
      destLat: null,
      destLng: null,
    });
  });

  it('takes the first suggestion on the return key', async () => {
    await pressButton(/^To,/);
    await enterText('Where to?', 'lodz');

    fireEvent(screen.getByLabelText('Where to?'), 'submitEditing');

    expect(await screen.findByLabelText('To, Łódź, Poland')).toBeVisible();
  });

  it('offers recent places before anything is typed', async () => {
    await pressButton(/^From,/);

    await pressButton('Leicester, England');

    expect(
      await screen.findByLabelText('From, Leicester, England'),
    ).toBeVisible();
  });

  it('uses the current position as the origin', async () => {
    phone.location.coordinates = { lat: 50.966, lng: 1.862 };

    await pressButton('Use my location');

    expect(await screen.findByLabelText('From, Calais, France')).toBeVisible();
  });

  it('keeps the form’s values when the search is dismissed', async () => {
    await enterText('Empty space', '450');

    await choosePlace('To', 'derby', 'Back');

    expect(
      await screen.findByLabelText('To, Leicester, England'),
    ).toBeVisible();
    expect(screen.getByLabelText('Empty space')).toHaveDisplayValue('450');
  });
});

describe('going back', () => {
  it('does not ask without edits', async () => {
    await pressButton('Back');

    expect(await screen.findByLabelText('Settings')).toBeVisible();
  });

  it('keeps the edits on "Keep"', async () => {
    await choosePlace('To', 'derby', 'Derby, England');

    await pressButton('Back');
    await pressButton('Keep');

    expect(await screen.findByLabelText('To, Derby, England')).toBeVisible();
  });

  it('leaves the journey unchanged on "Discard"', async () => {
    await choosePlace('To', 'derby', 'Derby, England');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Manchester → Leicester')).toBeVisible();
  });
});
