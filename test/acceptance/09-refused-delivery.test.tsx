import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import {
  addPhotos,
  openDelivery,
  waitForMediaItems,
} from '../support/media-steps';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

async function expectBlocked(message: string) {
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record refusal' })).toBeDisabled();
}

it('blocks a refusal until a photo and a caption are added', async () => {
  const { bookingId } = await openDelivery(server);

  await pressButton(/^Refused \/ unavailable/);
  await expectBlocked('Add a photo and a caption to continue.');

  await addPhotos(1, 'Take a photo');
  await expectBlocked('Add a caption to continue.');

  await pressControl('radio', 'Gate closed');
  await pressButton('Record refusal');
  await pressButton('Confirm refusal');

  expect(await screen.findByText('Delivery refused')).toBeVisible();
  expect(screen.queryByText('Delivered')).not.toBeOnTheScreen();
  const [photo] = await waitForMediaItems(server, bookingId, 1);
  await waitUntil(async () =>
    expect(
      await server.database.getDocument(`bookings/${bookingId}`),
    ).toMatchObject({
      status: 'completed',
      refusedStopIds: ['delivery-1'],
    }),
  );
  expect(await server.findRecords('pods', { bookingId })).toMatchObject([
    {
      deliveryOutcome: 'refused',
      caption: 'Gate closed',
      photoKey: photo.remoteKey,
    },
  ]);
});
