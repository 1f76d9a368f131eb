import { act, fireEvent, screen } from '@testing-library/react-native';
import { decode } from 'jpeg-js';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  createPlainPattern,
  createQuadrilateral,
  overlayQuadrilateral,
} from '../support/generated-images';
import { pressButton } from '../support/interactions';
import {
  openDelivery,
  waitForMediaItems,
  waitForThumbnails,
} from '../support/media-steps';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const PAPER_LEVEL = 230;
const EMPTY_DESK = createPlainPattern(60);
const PAGE_ON_DESK = overlayQuadrilateral(
  EMPTY_DESK,
  createQuadrilateral([0.25, 0.15], [0.85, 0.2], [0.85, 0.85], [0.12, 0.8]),
  createPlainPattern(PAPER_LEVEL),
);

async function openScanner(pattern = PAGE_ON_DESK) {
  const delivery = await openDelivery(server);
  delivery.phone.camera.photoSize = { width: 384, height: 512 };
  delivery.phone.camera.pattern = pattern;
  await pressButton('Scan document');
  return delivery;
}

/** The editor's size shows the photo at 300 × 400 points. */
async function capturePage() {
  await pressButton('Shutter');
  fireEvent(await screen.findByTestId('corner-editor'), 'layout', {
    nativeEvent: { layout: { width: 356, height: 456 } },
  });
}

function getTopLeftCorner() {
  return screen.getByRole('button', { name: 'Top left corner' });
}

it('outlines a page only while it is in view', async () => {
  const { phone } = await openScanner();
  await screen.findByTestId('page-outline');

  phone.camera.pattern = EMPTY_DESK;

  await screen.findByText('Fit the whole page in view');
  expect(screen.queryByTestId('page-outline')).not.toBeOnTheScreen();
});

it('uploads the page without the desk as a document of the current stop', async () => {
  const { phone, bookingId } = await openScanner();
  await capturePage();

  await pressButton('Save scan');

  const [item] = await waitForMediaItems(server, bookingId, 1);
  expect(item).toMatchObject({ kind: 'document', stopId: 'delivery-1' });
  const { data } = decode(phone.mediaStore.readUpload(item.remoteKey));
  const darkBytes = data.filter(level => level < PAPER_LEVEL / 2);
  expect(darkBytes.length / data.length).toBeLessThan(0.02);
});

it('starts with an inset rectangle when no page is found', async () => {
  await openScanner(EMPTY_DESK);

  await capturePage();

  expect(screen.getByText(/^No page found/)).toBeVisible();
  expect(getTopLeftCorner()).toHaveAccessibilityValue({
    text: '10% across, 10% down',
  });
});

it('saves the uncropped photo after "Use whole photo"', async () => {
  const { phone, bookingId } = await openScanner();
  await capturePage();

  await pressButton('Use whole photo');
  await pressButton('Save scan');

  const [{ remoteKey }] = await waitForMediaItems(server, bookingId, 1);
  const { width, height } = decode(phone.mediaStore.readUpload(remoteKey));
  expect({ width, height }).toEqual(phone.camera.photoSize);
});

it('saves the right edge as the top after "Rotate"', async () => {
  const paperOnRight = overlayQuadrilateral(
    EMPTY_DESK,
    createQuadrilateral([0.5, 0], [1, 0], [1, 1], [0.5, 1]),
    createPlainPattern(PAPER_LEVEL),
  );
  const { phone, bookingId } = await openScanner(paperOnRight);
  await capturePage();

  await pressButton('Rotate');
  await pressButton('Use whole photo');
  await pressButton('Save scan');

  const [{ remoteKey }] = await waitForMediaItems(server, bookingId, 1);
  const { width, data } = decode(phone.mediaStore.readUpload(remoteKey));
  expect(width).toBe(phone.camera.photoSize.height);
  expect(data[0]).toBeGreaterThan(PAPER_LEVEL / 2);
});

it('restores the detected corners after "Reset corners"', async () => {
  await openScanner();
  await capturePage();
  await pressButton('Use whole photo');

  await pressButton('Reset corners');

  expect(getTopLeftCorner()).toHaveAccessibilityValue({
    text: '25% across, 15% down',
  });
});

it('moves a corner through an accessibility action', async () => {
  await openScanner(EMPTY_DESK);
  await capturePage();

  fireEvent(getTopLeftCorner(), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(getTopLeftCorner()).toHaveAccessibilityValue({
    text: '10% across, 12% down',
  });
});

it('shows the magnifier only while a corner is held', async () => {
  await openScanner();
  await capturePage();
  const pan = createGestureController('Top left corner');

  await act(async () => {
    pan.begin();
    pan.activate();
  });
  expect(screen.getByTestId('magnifier')).toBeVisible();

  await act(async () => pan.end());
  expect(screen.getByTestId('magnifier')).not.toBeVisible();
});

it('returns to the camera on Retake', async () => {
  await openScanner();
  await capturePage();

  await pressButton('Retake');

  expect(
    await screen.findByRole('button', { name: 'Shutter', disabled: false }),
  ).toBeVisible();
});

it('asks before closing an unsaved scan', async () => {
  await openScanner();
  await capturePage();

  await pressButton('Close');

  expect(await screen.findByText('Discard this scan?')).toBeVisible();
});

it('finishes a save when the screen is closed during the crop', async () => {
  await openScanner();
  await capturePage();

  fireEvent.press(screen.getByLabelText('Save scan'));
  fireEvent.press(screen.getByLabelText('Close'));

  await waitForThumbnails('Sent', 1);
});

it('keeps the scan until a full disk has space again', async () => {
  const { phone } = await openScanner();
  await capturePage();
  phone.files.isFull = true;
  await pressButton('Save scan');
  await screen.findByText(/^Not saved/);

  phone.files.isFull = false;
  await pressButton('Save scan');

  await waitForThumbnails('Sent', 1);
});

it('explains the limit of 20 scans', async () => {
  await openDelivery(server, {
    mediaItems: Array(20).fill({ kind: 'document' }),
  });

  await pressButton('Scan document');

  expect(await screen.findByText(/^This booking has 20 scans/)).toBeVisible();
});
