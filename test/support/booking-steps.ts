import { act, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { enterText, openTab, pressButton } from './interactions';
import { createTestPhone } from './test-phone';
import type { TestServer } from './test-server';

const DEFAULT_STROKE = [
  { x: 60, y: 120 },
  { x: 120, y: 60 },
  { x: 180, y: 130 },
  { x: 260, y: 80 },
];

/** Opens a booking from the main tabs. `listName` is Active, Completed or Offline-pending. */
export async function openBooking(reference = 'MP-48213', listName = 'Active') {
  await openTab('Bookings');
  await openTab(listName);
  await pressButton(reference);
  await screen.findByLabelText('Scan document');
}

/** Signs a new driver in on a new phone, and opens their booking, which has `milestoneCount` milestones. */
export async function launchIntoBooking(
  server: TestServer,
  milestoneCount = 0,
  overrides = {},
) {
  const driver = await server.registerDriver();
  const booking = await server.createAcceptedBooking(
    driver,
    overrides,
    milestoneCount,
  );
  const phone = createTestPhone();
  await phone.signIn(driver);
  await openBooking(booking.reference);
  return { driver, booking, phone };
}

/** Presses the milestone button, for example "Loaded", confirms, and waits until the milestone is stored. */
export async function recordMilestone(label: string) {
  await pressButton(label);
  const progress = getProgressLabel();
  await pressButton('Confirm');
  await waitFor(() => expect(getProgressLabel()).not.toBe(progress));
}

/** Draws on the signature pad. `points` are relative to the screen's left edge and the pad's top edge. */
export async function drawStroke(points = DEFAULT_STROKE) {
  await screen.findByLabelText('Signature pad');
  const pan = createGestureController('signature-stroke');
  await act(async () => {
    pan.begin(points[0]);
    pan.activate(points[0]);
    points.slice(1).forEach(point => pan.update(point));
    pan.end(points.at(-1));
  });
  await screen.findByRole('button', { name: 'Clear', disabled: false });
}

/** Takes a signature at the current delivery, and waits for the booking screen. */
export async function signForDelivery(
  signerName = 'Sam Rowe',
  points = DEFAULT_STROKE,
) {
  await pressButton('Take signature');
  await enterText('Printed name', signerName);
  await drawStroke(points);
  await pressButton('Accept');
  await screen.findByLabelText('Scan document');
}

function getProgressLabel() {
  return screen.queryByLabelText(/milestones recorded$/)?.props['aria-label'];
}
