import { screen } from '@testing-library/react-native';
import { podCollection } from '../../src/domain/pod';
import {
  drawStroke,
  launchIntoBooking,
  openBooking,
  recordMilestone,
  signForDelivery,
} from '../support/booking-steps';
import { enterText, pressButton } from '../support/interactions';
import { THREE_STOPS } from '../support/booking-fixtures';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

async function openSignatureScreen() {
  const context = await launchIntoBooking(server, 3);
  await pressButton('Signature');
  return context;
}

async function fillInSignature() {
  await pressButton('Use contact');
  await drawStroke();
}

describe('Accept', () => {
  it('needs a stroke', async () => {
    await openSignatureScreen();
    await enterText('Printed name', 'Jo');
    expect(screen.getByLabelText('Accept')).toBeDisabled();

    await drawStroke();

    expect(screen.getByLabelText('Accept')).toBeEnabled();
  });

  it('needs a name of two characters, not counting spaces around it', async () => {
    await openSignatureScreen();
    await drawStroke();

    await enterText('Printed name', ' J ');

    expect(screen.getByLabelText('Accept')).toBeDisabled();
  });

  it('is disabled again after Clear', async () => {
    await openSignatureScreen();
    await fillInSignature();

    await pressButton('Clear');

    expect(screen.getByLabelText('Accept')).toBeDisabled();
  });

  it('names the limit beside a name that is too long', async () => {
    await openSignatureScreen();
    await drawStroke();
    await enterText('Printed name', 'a'.repeat(101));

    await pressButton('Accept');

    expect(
      await screen.findByText('Shorten the name to 100 characters.'),
    ).toBeVisible();
  });

  it('keeps the signature on screen while the disk is full', async () => {
    const { phone } = await openSignatureScreen();
    await fillInSignature();
    phone.files.isFull = true;

    await pressButton('Accept');

    await screen.findByText(/^Not saved\. Your phone’s storage may be full/);
    expect(phone.session.records.getRecords(podCollection)).toEqual([]);
    phone.files.isFull = false;
    await pressButton('Accept');
    expect(await screen.findByText('Delivered')).toBeVisible();
  });

  it('is disabled once the booking is cancelled', async () => {
    const { booking } = await openSignatureScreen();
    await fillInSignature();
    await server.controller.cancelBooking({ bookingId: booking.id });
    await screen.findByText('Your controller has cancelled this booking.');

    expect(screen.getByLabelText('Accept')).toBeDisabled();
  });
});

it('asks before Close discards a signature', async () => {
  await openSignatureScreen();
  await drawStroke();

  await pressButton('Close');

  expect(await screen.findByText('Discard this signature?')).toBeVisible();
});

it('shows the remarks on the completed booking', async () => {
  await openSignatureScreen();
  await fillInSignature();
  await pressButton('Add remarks');
  await enterText('Remarks', 'One carton short');

  await pressButton('Accept');

  expect(await screen.findByText('One carton short')).toBeVisible();
});

it('stores every point of a 2,000-point stroke', async () => {
  const { phone } = await launchIntoBooking(server, 3);
  const points = Array.from({ length: 2000 }, (_, index) => ({
    x: 40 + index / 8,
    y: 90 + 60 * (-1) ** index,
  }));

  await signForDelivery('Sam Rowe', points);

  const [path] = phone.files.bytesByPath.keys();
  const svg = await phone.files.readText(path);
  expect(svg.match(/Q/g)).toHaveLength(points.length - 2);
});

it('gives each of two deliveries signed offline its own signature', async () => {
  const { phone, booking } = await launchIntoBooking(server, 3, {
    stops: THREE_STOPS,
  });
  phone.network.setMode('offline');
  await signForDelivery('Sam Rowe');
  await recordMilestone('On Site (delivery)');
  await signForDelivery('Jo Patel', [
    { x: 50, y: 50 },
    { x: 200, y: 90 },
  ]);

  phone.network.setMode('online');

  await screen.findByText('Your controller has everything');
  const pods = await server.findRecords('pods', { bookingId: booking.id });
  expect(
    Object.fromEntries(pods.map(pod => [pod.stopId, pod.signerName])),
  ).toEqual({
    'delivery-1': 'Sam Rowe',
    'delivery-2': 'Jo Patel',
  });
  const [firstFile, secondFile] = pods.map(pod =>
    phone.mediaStore.readUpload(pod.signatureKey),
  );
  expect(firstFile).not.toEqual(secondFile);
});

describe('a reopened completed booking', () => {
  it.each([
    ['offline', '2 updates waiting to send'],
    ['online', 'Your controller has everything'],
  ])('shows a signature that was taken %s', async (mode, syncText) => {
    const { phone } = await launchIntoBooking(server, 3);
    phone.network.setMode(mode);
    await signForDelivery();
    await screen.findByText(syncText);

    await phone.restartApp();
    await phone.services.auth.getUserId();
    await openBooking('MP-48213', 'Completed');

    expect(await screen.findByLabelText('Signature of Sam Rowe')).toBeVisible();
  });

  it('downloads the signature on another phone', async () => {
    const { phone, driver } = await launchIntoBooking(server, 3);
    phone.usesReleaseMediaStore = true;
    await phone.restartApp();
    await openBooking();
    await signForDelivery();
    await screen.findByText('Your controller has everything');
    await phone.killApp();
    const secondPhone = createTestPhone();
    secondPhone.usesReleaseMediaStore = true;

    await secondPhone.signIn(driver);
    await openBooking('MP-48213', 'Completed');

    expect(await screen.findByLabelText('Signature of Sam Rowe')).toBeVisible();
  });
});
