import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { fetchMediaBytes } from '../../src/core/firebase/chunked-media-store.adapter';
import {
  getMediaDirectory,
  getMediaPath,
} from '../../src/core/utils/media-path.util';
import { readFakePhoto } from '../fakes/fake-camera';
import { openBooking, signForDelivery } from '../support/booking-steps';
import { pressButton } from '../support/interactions';
import {
  addPhotos,
  openDelivery,
  waitForMediaItems,
  waitForThumbnails,
} from '../support/media-steps';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

describe('a failed upload', () => {
  async function failUpload() {
    const { phone } = await openDelivery(server);
    phone.mediaStore.behavior = 'refuse';
    await addPhotos(1);
    await waitForThumbnails('Failed', 1);
    phone.mediaStore.behavior = 'succeed';
    return phone;
  }

  it('is retried from the booking', async () => {
    await failUpload();

    await pressButton('1 upload failed. Retry');

    await waitForThumbnails('Sent', 1);
  });

  it('is retried from the viewer', async () => {
    await failUpload();
    await pressButton(/, Failed$/);

    await pressButton('Retry Photo');

    expect(await screen.findByText('Sent')).toBeVisible();
  });

  it('is discarded from the viewer, which then closes', async () => {
    const phone = await failUpload();
    await pressButton(/, Failed$/);

    await pressButton('Discard Photo');
    await screen.findByRole('button', { name: 'Cancel' });
    await pressButton('Discard');

    expect(await screen.findByLabelText('Scan document')).toBeVisible();
    expect(phone.files.bytesByPath.size).toBe(0);
  });
});

it('uploads and shows a queued photo after an update has moved the app’s directory', async () => {
  const { phone } = await openDelivery(server);
  phone.network.setMode('offline');
  await addPhotos(1);

  phone.files.getUri = async path => `file:///new-container/${path}`;
  await phone.restartApp();
  phone.network.setMode('online');
  await openBooking();

  await waitForThumbnails('Sent', 1);
  expect(await screen.findByTestId('thumbnail-image')).toHaveProp('source', {
    uri: expect.stringContaining('/new-container/'),
  });
});

it('asks for a retake when the file of a queued photo is missing', async () => {
  const { phone, driver } = await openDelivery(server);
  phone.network.setMode('offline');
  await addPhotos(1);
  await phone.files.remove(getMediaDirectory(driver.driverId));
  phone.network.setMode('online');
  await waitForThumbnails('Missing', 1);

  await addPhotos(1, 'Retake');

  await waitForThumbnails('Sent', 1);
  await waitForThumbnails('Missing', 0);
  expect(phone.mediaStore.attemptCount).toBe(1);
});

it('shows the photo of a reopened completed booking before and after sync', async () => {
  const { phone } = await openDelivery(server);
  phone.network.setMode('offline');
  await addPhotos(1);
  await signForDelivery();

  await phone.restartApp();
  await openBooking('MP-48213', 'Completed');
  expect(await screen.findByTestId('thumbnail-image')).toBeVisible();

  phone.network.setMode('online');
  await screen.findByText('Your controller has everything');
  await phone.restartApp();
  await openBooking('MP-48213', 'Completed');
  expect(await screen.findByTestId('thumbnail-image')).toBeVisible();
});

describe('with the release media store', () => {
  async function uploadPhoto() {
    const phone = createTestPhone();
    phone.usesReleaseMediaStore = true;
    const { driver, bookingId } = await openDelivery(server, { phone });
    await addPhotos(1);
    const [{ remoteKey }] = await waitForMediaItems(server, bookingId, 1);
    return {
      phone,
      remoteKey,
      localPath: getMediaPath(driver.driverId, remoteKey),
    };
  }

  it('lets the controller read the uploaded photo', async () => {
    const { remoteKey } = await uploadPhoto();

    const bytes = await fetchMediaBytes(server.controller.database, remoteKey);

    expect(readFakePhoto(bytes)).toMatchObject({ shotNumber: 1 });
  });

  it('downloads a photo that has left the phone once signal returns', async () => {
    const { phone, localPath } = await uploadPhoto();
    await waitForThumbnails('Sent', 1);
    await phone.files.remove(localPath);
    phone.network.setMode('offline');
    await phone.restartApp();
    await openBooking();
    await pressButton(/, Sent$/);
    await screen.findByText('Not downloaded');

    phone.network.setMode('online');

    expect(await screen.findByRole('img', { name: 'Photo' })).toBeVisible();
    expect(readFakePhoto(await phone.files.readBytes(localPath))).toMatchObject(
      { shotNumber: 1 },
    );
  });
});

describe('the viewer', () => {
  async function openLastOfTwoPhotos() {
    await openDelivery(server);
    await addPhotos(2);
    await waitForThumbnails('Sent', 2);
    await pressButton(/, Sent$/);
    fireEvent(await screen.findByRole('img', { name: 'Photo' }), 'layout', {
      nativeEvent: { layout: { width: 400, height: 600 } },
    });
  }

  function performGesture(testID: string, event: object) {
    const gesture = createGestureController(testID);
    return act(async () => {
      gesture.begin(event);
      gesture.activate(event);
      gesture.end(event);
    });
  }

  async function doubleTapCenter() {
    await performGesture('zoom-double-tap', { x: 200, y: 300 });
    await waitForScale(2.5);
  }

  function waitForScale(scale: number) {
    return waitFor(() =>
      expect(screen.getByTestId('zoomed-content')).toHaveAnimatedStyle({
        transform: [{ translateX: 0 }, { translateY: 0 }, { scale }],
      }),
    );
  }

  it('shows the previous photo after a swipe to the right', async () => {
    await openLastOfTwoPhotos();

    await performGesture('zoom-pan', { translationX: 120 });

    expect(await screen.findByText('Photo · 1 of 2')).toBeVisible();
  });

  it('zooms with a pinch', async () => {
    await openLastOfTwoPhotos();
    const pinch = createGestureController('zoom-pinch');

    await act(async () => {
      pinch.begin();
      pinch.activate();
      pinch.update({ scale: 2, focalX: 200, focalY: 300 });
      pinch.end();
    });

    await waitForScale(2);
  });

  it('keeps the photo when it is dragged after a double tap', async () => {
    await openLastOfTwoPhotos();
    await doubleTapCenter();

    await performGesture('zoom-pan', { translationX: 120 });

    expect(screen.getByText('Photo · 2 of 2')).toBeVisible();
  });
});
