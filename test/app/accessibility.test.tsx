import { screen, within } from '@testing-library/react-native';
import { bookingCollection } from '../../src/domain/booking';
import { journeyCollection } from '../../src/domain/journey';
import { loadAlertCollection } from '../../src/domain/load-alert';
import { FakeDatabase } from '../fakes/fake-database';
import { openBooking, signForDelivery } from '../support/booking-steps';
import {
  buildAcceptedBooking,
  buildBooking,
  buildJourney,
  buildLoadAlert,
  buildMilestoneEvent,
} from '../support/builders';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { openTab, pressButton } from '../support/interactions';
import { addPhotos } from '../support/media-steps';
import { createTestPhone } from '../support/test-phone';
import { pressTrackingSwitch } from '../support/tracking-steps';

/** Returns the rendered native views that take a press or text. */
function getControls() {
  return screen.root.findAll(
    ({ type, props }) =>
      type === 'TextInput' ||
      (typeof type === 'string' && Boolean(props.onClick ?? props.onPress)),
  );
}

/** A text input has its role from the platform, and a screen reader reads the words inside a control as its label. */
function getUnlabeledControls() {
  return getControls()
    .map(control => ({
      role:
        control.type === 'TextInput'
          ? 'textbox'
          : (control.props.role ?? control.props.accessibilityRole),
      label:
        control.props['aria-label'] ??
        control.props.accessibilityLabel ??
        within(control).queryAllByText(/\w/, { includeHiddenElements: true })[0]
          ?.props.children,
    }))
    .filter(({ role, label }) => !role || !label);
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

function createDatabase() {
  const database = new FakeDatabase();
  const milestones = [
    buildMilestoneEvent(),
    buildMilestoneEvent({ type: 'loaded' }),
    buildMilestoneEvent({ stopId: 'delivery-1', type: 'on_site_delivery' }),
  ];
  database.putRecords(bookingCollection, [
    buildAcceptedBooking({ status: 'in_progress', milestones }),
    buildBooking({ id: 'offer', reference: 'MP-48240' }),
  ]);
  database.putRecords(journeyCollection, [
    buildJourney({ departAt: new Date() }),
  ]);
  database.putRecords(loadAlertCollection, [buildLoadAlert()]);
  return database;
}

const openHome = () => openTab('Home');
const openBookings = () => openTab('Bookings');
const openJourneys = () => openTab('Journeys');
const openAlerts = () => openTab('Alerts');
const openMessages = () => openTab('Messages');
const openGallery = () => openBooking().then(() => addPhotos(1));
const completeBooking = () => openBooking().then(() => signForDelivery());

describe('every control has a role and a label', () => {
  it.each([
    ['sign-in', [], 'Registration required'],
    ['the password reset', ['Forgot password?'], 'Send reset link'],
  ])('on %s', async (_screenName, buttonNames, expectedText) => {
    createTestPhone().launchApp();

    await pressButtons(...buttonNames);
    await screen.findByText(expectedText);

    expect(getControls()).not.toHaveLength(0);
    expect(getUnlabeledControls()).toEqual([]);
  });

  it.each([
    ['Home', openHome, [], 'Resume'],
    ['the tracking disclosure', pressTrackingSwitch, [], 'Turn on tracking'],
    ['the bookings list', openBookings, [], 'Decline'],
    ['an offer', openBookings, ['MP-48240'], 'Scan'],
    ['a booking', openBooking, [], 'Proof of delivery'],
    ['a completed booking', completeBooking, [], 'Timeline'],
    ['the signature pad', openBooking, ['Take signature'], 'Printed name'],
    ['a refusal', openBooking, [/^Refused/], 'Gate closed'],
    ['the camera', openBooking, ['Photo', 'Shutter'], 'Done'],
    [
      'the photo review',
      openBooking,
      ['Photo', 'Shutter', /^Review/],
      'Retake',
    ],
    [
      'the corner editor',
      openBooking,
      ['Scan document', 'Shutter'],
      'Save scan',
    ],
    ['the viewer', openGallery, [/^Photo from/], /1 of 1/],
    ['the journeys list', openJourneys, [], 'Empty space'],
    ['the journey form', openJourneys, ['Register journey'], 'Save journey'],
    [
      'the place search',
      openJourneys,
      ['Register journey', /^To,/],
      /^(Recent|Type a town)/,
    ],
    ['the alerts list', openAlerts, [], 'Saved'],
    ['the conversations', openMessages, [], 'Controller'],
    ['a thread', openMessages, [/^Controller,/], 'On my way'],
    ['the driver directory', openMessages, ['New message'], 'New message'],
    ['Settings', openHome, ['Settings'], 'Sign out'],
    ['a dialog', openHome, ['Settings', 'Sign out'], 'Sign out?'],
    ['About', openHome, ['Settings', 'About Milepost'], 'Privacy policy'],
    ['data deletion', openHome, ['Settings', /deletion/], 'Data deletion'],
    ['the offline manager', openHome, ['Settings', /^Offline/], 'Connected'],
  ])(
    'on %s',
    async (_screenName, openStartScreen, buttonNames, expectedText) => {
      await signInToFakeDatabase(createDatabase());

      await openStartScreen();
      await pressButtons(...buttonNames);
      await screen.findAllByText(expectedText);

      expect(getUnlabeledControls()).toEqual([]);
    },
  );
});
