import { MINUTE_MS } from '../../src/domain/duration';
import { MAX_MEDIA_ITEM_COUNT } from '../../src/domain/media-item';
import type { PhonePage } from '../support/browser/phone-page';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

const LONG_CAPTION =
  'Top carton crushed on one corner and the shrink wrap is torn along the back. Shown to Sam at goods-in before unloading, who counted all five cartons and agreed that the contents look fine.';

async function openDelivery() {
  const driver = await server.registerDriver();
  const booking = await server.createAcceptedBooking(driver, {}, 3);
  const phone = await browser.openPhone(driver);
  await phone.pressButton('Resume');
  return { phone, booking };
}

async function takePhotos(phone: PhonePage, photoCount: number) {
  for (let count = 1; count <= photoCount; count++) {
    await phone.pressButton('Shutter');
    await phone
      .getControl('button', new RegExp(`^Review ${count} photo`))
      .waitFor();
  }
}

async function addPhotos(phone: PhonePage, photoCount: number) {
  await phone.pressButton('Photo');
  await takePhotos(phone, photoCount);
  await phone.pressButton('Done');
  await waitForToastToHide(phone);
}

async function waitForToastToHide({ page }: PhonePage) {
  const toast = page.getByText(/ added$/);
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

function scrollToGallery({ page }: PhonePage) {
  return page
    .getByText('Photos and documents')
    .evaluate(heading => heading.scrollIntoView());
}

it('captures the camera, the gallery and the viewer', async () => {
  const { phone } = await openDelivery();
  await phone.pressButton('Photo');
  await phone.waitForText('0 of 20 photos');
  await captureScreen(phone, 'camera');

  await takePhotos(phone, 3);
  await phone.pressButton('Turn torch on');
  await captureScreen(phone, 'camera-shots');

  await phone.pressButton('Review 3 photos');
  await phone.pressButton('Previous');
  await captureScreen(phone, 'camera-review');

  await phone.enterText('Caption (optional)', LONG_CAPTION);
  await phone.pressButton('Done');
  await phone.pressButton(/Top carton.*Sent$/);
  await phone.page.getByText(/ added$/).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'viewer');

  await phone.pressButton('Close');
  await phone.setNetworkMode('offline');
  await addPhotos(phone, 1);
  await scrollToGallery(phone);
  await captureScreen(phone, 'gallery');
});

it('captures failed, missing and undownloaded photos', async () => {
  const { phone } = await openDelivery();
  await addPhotos(phone, 1);
  await phone.getControl('button', /, Sent$/).waitFor();
  await phone.setNetworkMode('offline');
  await addPhotos(phone, 1);
  await phone.page.evaluate(`window.phone.services.files.remove('media')`);
  await addPhotos(phone, 2);
  await phone.restartApp();
  await phone.pressButton('Resume');
  await phone.pressButton(/, Sent$/);
  await phone.waitForText('Not downloaded');
  await captureScreen(phone, 'viewer-offline');

  await phone.pressButton('Close');
  await phone.page.evaluate(
    `void (window.phone.services.mediaStore.upload = () => Promise.reject(new Error('Upload failed')))`,
  );
  await phone.setNetworkMode('online');
  let time = Date.now();
  await waitUntil(async () => {
    time += 10 * MINUTE_MS;
    await phone.page.clock.setFixedTime(time);
    await phone.page.evaluate(
      'window.phone.services.sessions.getState().session.queue.replay()',
    );
    expect(await phone.page.getByText('2 uploads failed.').count()).toBe(1);
  });
  await scrollToGallery(phone);
  await captureScreen(phone, 'gallery-failed');

  await phone.pressButton(/, Failed$/);
  await captureScreen(phone, 'viewer-failed');

  await phone.pressButton('Close');
  await phone.pressButton(/, Missing$/);
  await phone.waitForText('Photo missing');
  await captureScreen(phone, 'viewer-missing');
});

it('captures the camera problems', async () => {
  const { phone } = await openDelivery();
  const grantedAccess = { status: 'granted', hasTorch: true };
  const problems = [
    ['camera-denied', 'Camera access is off', { access: { status: 'denied' } }],
    ['camera-none', 'No camera found', { access: { status: 'no-camera' } }],
    [
      'camera-error',
      'The camera stopped',
      { access: grantedAccess, isFailing: true },
    ],
  ] as const;
  for (const [name, title, cameraFields] of problems) {
    await phone.page.evaluate(
      fields => void Object.assign(window.phone.camera, fields),
      cameraFields,
    );
    await phone.pressButton('Photo');
    await phone.waitForText(title);
    await captureScreen(phone, name);
    await phone.pressButton('Close');
  }

  await phone.page.evaluate(
    'window.phone.camera.isFailing = false; window.phone.disk.isFull = true',
  );
  await phone.pressButton('Photo');
  await phone.pressButton('Shutter');
  await phone.waitForText('Photo not saved');
  await captureScreen(phone, 'camera-full-disk');
});

it('captures the photo limit', async () => {
  const { phone } = await openDelivery();
  await phone.setNetworkMode('offline');
  await phone.pressButton('Photo');
  await takePhotos(phone, MAX_MEDIA_ITEM_COUNT);
  await captureScreen(phone, 'camera-last-shot');

  await phone.pressButton('Done');
  await waitForToastToHide(phone);
  await scrollToGallery(phone);
  await captureScreen(phone, 'gallery-full');

  await phone.pressButton('Photo');
  await phone.waitForText('Photo limit reached');
  await captureScreen(phone, 'camera-limit');

  await phone.pressButton('Go back');
  await phone.pressButton(/^Refused/);
  await captureScreen(phone, 'refusal-limit');
});

it('captures the refusal', async () => {
  const { phone, booking } = await openDelivery();
  await phone.pressButton(/^Refused/);
  await captureScreen(phone, 'refusal-blocked');

  await phone.pressButton('Take a photo');
  await takePhotos(phone, 2);
  await phone.pressButton('Done');
  await waitForToastToHide(phone);
  await phone.getControl('radio', 'Gate closed').click();
  await captureScreen(phone, 'refusal');

  await phone.pressButton('Record refusal');
  await captureScreen(phone, 'refusal-confirmation');

  await phone.pressButton('Cancel');
  await server.controller.cancelBooking({ bookingId: booking.id });
  await phone.waitForText('Nothing to record');
  await captureScreen(phone, 'refusal-cancelled');
});

it('captures a refused booking', async () => {
  const { phone } = await openDelivery();
  await phone.setNetworkMode('offline');
  await addPhotos(phone, 1);
  await phone.pressButton(/^Refused/);
  await phone.getControl('radio', 'Gate closed').click();
  await phone.pressButton('Record refusal');
  await phone.pressButton('Confirm refusal');
  await phone.waitForText('Delivery refused');
  await captureScreen(phone, 'booking-refused');
});

it('captures the scanner', async () => {
  const { phone } = await openDelivery();
  await phone.pressButton('Scan document');
  await phone.waitForText('Page found');
  await captureScreen(phone, 'scan');

  await phone.pressButton('Shutter');
  await phone.getControl('button', 'Top left corner').hover();
  await phone.page.mouse.down();
  await captureScreen(phone, 'scan-adjust-top');

  await phone.page.mouse.up();
  await phone.getControl('button', 'Bottom right corner').hover();
  await phone.page.mouse.down();
  await captureScreen(phone, 'scan-adjust');

  await phone.page.mouse.up();
  await phone.pressButton('Save scan');
  await waitForToastToHide(phone);
  await phone.pressButton(/^Scan from/);
  await captureScreen(phone, 'viewer-scan');

  await phone
    .getControl('img', 'Scan')
    .dblclick({ position: { x: 40, y: 120 } });
  await captureScreen(phone, 'viewer-zoomed');

  await phone.pressButton('Close');
  await phone.page.evaluate('window.phone.camera.isPageInView = false');
  await phone.pressButton('Scan document');
  await phone.pressButton('Shutter');
  await phone.waitForText('No page found');
  await captureScreen(phone, 'scan-no-page');

  await phone.pressButton('Rotate');
  await captureScreen(phone, 'scan-rotated');

  await phone.page.evaluate(
    'void (window.phone.services.imageProcessor.encodeJpeg = () => new Promise(() => {}))',
  );
  await phone.pressButton('Save scan');
  await captureScreen(phone, 'scan-saving');
});
