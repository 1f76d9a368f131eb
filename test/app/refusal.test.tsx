import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { addPhotos, openDelivery } from '../support/media-steps';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const PICKUP_PHOTO = { stopId: 'pickup-1' };
const DELIVERY_PHOTO = { stopId: 'delivery-1' };

async function openRefusal(mediaItems = []) {
  const delivery = await openDelivery(server, { mediaItems });
  await pressButton(/^Refused \/ unavailable/);
  return delivery;
}

async function recordRefusal() {
  await pressButton('Record refusal');
  await pressButton('Confirm refusal');
}

it('does not accept a photo of another stop', async () => {
  await openRefusal([PICKUP_PHOTO]);

  await pressControl('radio', 'Nobody on site');

  expect(await screen.findByText('Add a photo to continue.')).toBeVisible();
  expect(screen.queryByLabelText(/^Photo from/)).not.toBeOnTheScreen();
});

it('does not accept a caption of spaces', async () => {
  await openRefusal([DELIVERY_PHOTO]);

  await enterText('Caption', '   ');

  expect(screen.getByRole('button', { name: 'Record refusal' })).toBeDisabled();
});

it('starts from the caption of the photo', async () => {
  await openRefusal([{ ...DELIVERY_PHOTO, caption: 'Padlocked gate' }]);

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(
    'Padlocked gate',
  );
});

it('keeps typed text when a common caption is chosen or changed', async () => {
  await openRefusal();
  await enterText('Caption', 'Rang twice');

  await pressControl('radio', 'Gate closed');
  await pressControl('radio', 'Nobody on site');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue(
    'Nobody on site. Rang twice',
  );
});

it('lets the driver choose an earlier photo at the limit', async () => {
  await openRefusal(Array(20).fill(PICKUP_PHOTO));
  await pressControl('radio', 'Goods damaged');
  await screen.findByText('Add a photo to continue.');

  await pressControl('radio', /^Photo from/);
  await recordRefusal();

  expect(await screen.findByText('Delivery refused')).toBeVisible();
});

it('records a refusal without signal and sends it later', async () => {
  const { phone, bookingId } = await openRefusal();
  phone.network.setMode('offline');
  await addPhotos(1, 'Take a photo');
  await enterText('Caption', ' Site flooded ');
  await recordRefusal();
  await screen.findByText('Delivery refused');

  phone.network.setMode('online');

  await screen.findByText('Your controller has everything');
  expect(await server.findRecords('pods', { bookingId })).toMatchObject([
    { caption: 'Site flooded' },
  ]);
});

it('warns before its failed photo is discarded', async () => {
  const { phone } = await openRefusal();
  phone.mediaStore.behavior = 'refuse';
  await addPhotos(1, 'Take a photo');
  await pressControl('radio', 'Gate closed');
  await recordRefusal();
  await screen.findByText('Delivery refused');

  await pressButton(/^Photo from .*Failed$/);
  await pressButton('Discard Photo');

  expect(await screen.findByText(/proof of a refused delivery/)).toBeVisible();
});

it('keeps the caption when the disk is full', async () => {
  const { phone } = await openRefusal([DELIVERY_PHOTO]);
  await enterText('Caption', 'Site flooded');
  phone.storage.isFull = true;

  await recordRefusal();

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Site flooded');
});

it('asks before going back discards a caption', async () => {
  await openRefusal();
  await enterText('Caption', 'Site flooded');

  await pressButton('Back');

  expect(await screen.findByText('Discard this refusal?')).toBeVisible();
});

it('loses its action when the booking is cancelled', async () => {
  const { bookingId } = await openRefusal();

  await server.controller.cancelBooking({ bookingId });

  expect(await screen.findByText('Nothing to record')).toBeVisible();
  expect(screen.queryByText('Record refusal')).not.toBeOnTheScreen();
});
