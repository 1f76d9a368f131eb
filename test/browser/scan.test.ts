import { decode } from 'jpeg-js';
import { fetchMediaBytes } from '../../src/core/firebase/chunked-media-store.adapter';
import { openBooking } from '../support/browser/booking-steps';
import type { PhonePage } from '../support/browser/phone-page';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const browser = setUpTestBrowser();

/** Separates the paper of the preview's delivery note from its ink and from the desk. */
const MIN_PAPER_LEVEL = 140;

async function capturePage() {
  const driver = await server.registerDriver();
  const { id: bookingId } = await server.createAcceptedBooking(driver, {}, 3);
  const phone = await browser.openPhone(driver);
  await openBooking(phone);
  await phone.pressButton('Scan document');
  await phone.waitForText('Page found');
  await phone.pressButton('Shutter');
  return { phone, bookingId };
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Leaves the mouse button down, and returns the pointer's position. */
async function dragBottomRightCorner(phone: PhonePage, offset: number) {
  const start = await getCenter(
    phone.getControl('button', 'Bottom right corner'),
  );
  const end = { x: start.x + offset, y: start.y + offset };
  await phone.page.mouse.move(start.x, start.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(end.x, end.y, { steps: Math.abs(offset) });
  return end;
}

/** Returns the uploaded scan. `isPaper` takes fractions of its width and height. */
async function saveScan({ phone, bookingId }) {
  await phone.page.mouse.up();
  await phone.pressButton('Save scan');
  const bytes = await waitUntil(async () => {
    const [item] = await server.findRecords('mediaItems', { bookingId });
    return fetchMediaBytes(server.controller.database, item.remoteKey);
  });
  const { width, height, data } = decode(bytes);
  const isPaper = (x: number, y: number) =>
    data[4 * (Math.floor(y * height) * width + Math.floor(x * width)) + 1] >=
    MIN_PAPER_LEVEL;
  return { width, height, isPaper };
}

/** Returns the top of the rule under the note's heading in column `x`, as a fraction of the height. */
function findRuleTop({ height, isPaper }, x: number) {
  let y = 0.15;
  while (isPaper(x, y)) {
    y += 1 / height;
  }
  return y;
}

it('saves a skewed page upright after a corner is adjusted', async () => {
  const capture = await capturePage();

  await dragBottomRightCorner(capture.phone, -3);
  const scan = await saveScan(capture);

  expect(scan.height / scan.width).toBeCloseTo(Math.SQRT2, 1);
  // The note has its rule at 16.5% of its height.
  expect(findRuleTop(scan, 0.1)).toBeCloseTo(0.165, 2);
  expect(findRuleTop(scan, 0.9)).toBeCloseTo(0.165, 2);
});

it('crops to where a corner is dragged', async () => {
  const capture = await capturePage();

  await dragBottomRightCorner(capture.phone, 30);
  const { isPaper } = await saveScan(capture);

  expect(isPaper(0.03, 0.03)).toBe(true);
  expect(isPaper(0.97, 0.97)).toBe(false);
});

it('keeps the magnifier above the finger', async () => {
  const { phone } = await capturePage();

  const finger = await dragBottomRightCorner(phone, -40);

  await waitUntil(async () => {
    const { y, height } = await phone.page
      .getByTestId('magnifier')
      .boundingBox();
    expect(finger.y - (y + height)).toBeGreaterThan(40);
  });
});
