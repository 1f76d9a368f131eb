import { screen, waitFor } from '@testing-library/react-native';
import { DEVICE_SETTINGS_URL } from '../../dev/fakes/fake-links';
import { readFakePhoto } from '../fakes/fake-camera';
import { setAppState } from '../support/app-state';
import { enterText, pressButton } from '../support/interactions';
import {
  addPhotos,
  openDelivery,
  takeShots,
  waitForMediaItems,
  waitForThumbnails,
} from '../support/media-steps';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

async function waitForUpload({ phone, bookingId }) {
  const [{ remoteKey }] = await waitForMediaItems(server, bookingId, 1);
  return readFakePhoto(phone.mediaStore.readUpload(remoteKey));
}

describe('taking photos', () => {
  it('attaches each shot to the current stop with its own caption', async () => {
    const { bookingId } = await openDelivery(server);
    await pressButton('Photo');
    await takeShots(2);

    await pressButton('Review 2 photos');
    await pressButton('Previous');
    await enterText('Caption (optional)', ' Crushed corner ');
    await pressButton('Done');

    expect(await waitForMediaItems(server, bookingId, 2)).toMatchObject([
      { kind: 'photo', stopId: 'delivery-1', caption: 'Crushed corner' },
      { kind: 'photo', stopId: 'delivery-1', caption: '' },
    ]);
  });

  it('uploads a landscape photo 1,600 pixels wide at quality 0.7', async () => {
    const delivery = await openDelivery(server);
    delivery.phone.camera.photoSize = { width: 2592, height: 1944 };

    await addPhotos(1);

    expect(await waitForUpload(delivery)).toMatchObject({
      width: 1600,
      height: 1200,
      quality: 0.7,
    });
  });

  it('uploads only the replacement of a retaken photo', async () => {
    const delivery = await openDelivery(server);
    await pressButton('Photo');
    await takeShots(1);

    await pressButton('Review 1 photo');
    await pressButton('Retake');
    await takeShots(1);
    await pressButton('Done');

    expect(await waitForUpload(delivery)).toMatchObject({ shotNumber: 2 });
  });

  it('goes back from the review to the viewfinder', async () => {
    await openDelivery(server);
    await pressButton('Photo');
    await takeShots(1);
    await pressButton('Review 1 photo');

    await pressButton('Back');

    expect(await screen.findByText('1 of 20 photos')).toBeVisible();
  });

  it('releases the memory of each shot', async () => {
    const { phone } = await openDelivery(server);
    await pressButton('Photo');

    await takeShots(2);

    expect(phone.camera.disposedCount).toBe(2);
  });

  it('switches the torch on', async () => {
    const { phone } = await openDelivery(server);
    await pressButton('Photo');

    await pressButton('Turn torch on');

    await waitFor(() => expect(phone.camera.viewProps.isTorchOn).toBe(true));
  });

  it('stops the camera while the app is in the background', async () => {
    const { phone } = await openDelivery(server);
    await pressButton('Photo');
    await waitFor(() => expect(phone.camera.viewProps.isActive).toBe(true));

    setAppState('background');

    await waitFor(() => expect(phone.camera.viewProps.isActive).toBe(false));
  });

  it('disables the shutter at the twentieth photo and says why', async () => {
    await openDelivery(server, {
      mediaItems: Array(19).fill({ kind: 'photo' }),
    });
    await pressButton('Photo');

    await takeShots(1);

    expect(screen.getByText(/^This booking has 20 photos/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  });
});

describe('a shot is kept', () => {
  it('when the driver closes the camera while it is being taken', async () => {
    const { phone } = await openDelivery(server);
    let releaseShutter;
    phone.camera.waitForShutter = () =>
      new Promise(resolve => (releaseShutter = resolve));
    await pressButton('Photo');
    await pressButton('Shutter');

    await pressButton('Close');
    releaseShutter();

    await waitForThumbnails('Sent', 1);
  });

  it('with its caption when the app is killed on the camera screen', async () => {
    const { phone, bookingId } = await openDelivery(server);
    await pressButton('Photo');
    await takeShots(1);
    await pressButton('Review 1 photo');
    await enterText('Caption (optional)', 'Seal intact');

    await phone.restartApp();

    expect(await waitForMediaItems(server, bookingId, 1)).toMatchObject([
      { caption: 'Seal intact' },
    ]);
  });

  it('until a full disk has space again', async () => {
    const delivery = await openDelivery(server);
    delivery.phone.files.isFull = true;
    await pressButton('Photo');
    await pressButton('Shutter');
    await screen.findByText('Photo not saved');

    delivery.phone.files.isFull = false;
    await pressButton('Try again');
    await pressButton('Done');

    expect(await waitForUpload(delivery)).toMatchObject({ shotNumber: 1 });
  });

  it('until the driver confirms that an unsaved one can go', async () => {
    const { phone } = await openDelivery(server);
    phone.files.isFull = true;
    await pressButton('Photo');
    await pressButton('Shutter');
    await screen.findByText('Photo not saved');

    await pressButton('Close');
    await screen.findByText('Discard the unsaved photo?');
    await pressButton('Discard');

    expect(await screen.findByLabelText('Scan document')).toBeVisible();
  });
});

describe('camera problems', () => {
  it('leads to the device settings when permission is denied', async () => {
    const { phone } = await openDelivery(server);
    phone.camera.access = { status: 'denied' };
    await pressButton('Photo');

    await pressButton('Open settings');

    await waitFor(() =>
      expect(phone.links.openedUrls).toEqual([DEVICE_SETTINGS_URL]),
    );
  });

  it('starts without another prompt once permission is granted in the settings', async () => {
    const { phone } = await openDelivery(server);
    phone.camera.access = { status: 'denied' };
    await pressButton('Photo');
    await screen.findByText('Camera access is off');

    setAppState('background');
    phone.camera.access = { status: 'granted', hasTorch: false };
    setAppState('active');

    await takeShots(1);
    expect(phone.camera.promptCount).toBe(1);
  });

  it('says when the phone has no camera', async () => {
    const { phone } = await openDelivery(server);
    phone.camera.access = { status: 'no-camera' };

    await pressButton('Photo');

    expect(await screen.findByText('No camera found')).toBeVisible();
  });

  it('restarts after a camera error with the earlier shots', async () => {
    const { phone } = await openDelivery(server);
    phone.logger.logError.mockImplementation();
    await pressButton('Photo');
    await takeShots(1);

    phone.camera.viewProps.onError(new Error('The camera is in use'));
    await pressButton('Try again');

    expect(await screen.findByLabelText('Review 1 photo')).toBeVisible();
  });

  it('says when a capture fails', async () => {
    const { phone } = await openDelivery(server);
    phone.logger.logError.mockImplementation();
    phone.camera.waitForShutter = () =>
      Promise.reject(new Error('The session closed'));
    await pressButton('Photo');

    await pressButton('Shutter');

    expect(
      await screen.findByText(/^The picture wasn’t taken/),
    ).toBeOnTheScreen();
  });
});
