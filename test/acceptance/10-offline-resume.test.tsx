import { screen, waitFor } from '@testing-library/react-native';
import { readFakePhoto } from '../fakes/fake-camera';
import { openBooking, recordMilestone } from '../support/booking-steps';
import { pressButton } from '../support/interactions';
import {
  addPhotos,
  waitForMediaItems,
  waitForThumbnails,
} from '../support/media-steps';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

it('keeps offline work across a restart, then sends it and clears the badges', async () => {
  const driver = await server.registerDriver();
  const { id: bookingId } = await server.createAcceptedBooking(driver, {}, 1);
  const phone = createTestPhone();
  await phone.signIn(driver);
  await openBooking();
  phone.network.setMode('offline');
  await recordMilestone('Loaded');
  await addPhotos(2);

  await phone.restartApp();

  await openBooking();
  expect(
    screen.getByRole('button', { name: 'On Site (delivery)' }),
  ).toBeVisible();
  await waitForThumbnails('Not sent', 2);
  await pressButton('Back');
  expect(await screen.findByLabelText('3 updates not sent')).toBeVisible();

  phone.network.setMode('online');

  await waitFor(() =>
    expect(
      screen.queryByLabelText(/^\d updates? not sent$/),
    ).not.toBeOnTheScreen(),
  );
  await openBooking();
  await waitForThumbnails('Sent', 2);
  expect(
    await server.findRecords('milestoneEvents', { bookingId, type: 'loaded' }),
  ).toHaveLength(1);
  const photos = await waitForMediaItems(server, bookingId, 2);
  expect(
    photos.map(photo =>
      readFakePhoto(phone.mediaStore.readUpload(photo.remoteKey)),
    ),
  ).toMatchObject([{ shotNumber: 1 }, { shotNumber: 2 }]);
});
