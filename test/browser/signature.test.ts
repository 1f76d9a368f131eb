import { drawStroke, openBooking } from '../support/browser/booking-steps';
import { PHONE_SIZES } from '../support/browser/phone-page';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const browser = setUpTestBrowser();

async function openSignaturePad() {
  const driver = await server.registerDriver();
  await server.createAcceptedBooking(driver, {}, 3);
  const phone = await browser.openPhone(driver);
  await openBooking(phone);
  await phone.pressButton('Take signature');
  return { phone, pad: phone.getControl('img', 'Signature pad') };
}

/** Returns the page coordinates of the bounds of the drawn paths in `locator`, or null if there are none. */
function getStrokeBounds(locator) {
  return locator.locator('path[d^="M"]').evaluateAll(paths => {
    const boxes = paths.map(path => path.getBoundingClientRect());
    return boxes.length === 0
      ? null
      : {
          left: Math.min(...boxes.map(box => box.left)),
          top: Math.min(...boxes.map(box => box.top)),
          right: Math.max(...boxes.map(box => box.right)),
          bottom: Math.max(...boxes.map(box => box.bottom)),
        };
  });
}

it('draws under the pointer before it is lifted', async () => {
  const { phone, pad } = await openSignaturePad();
  await pad.waitFor();
  const { mouse } = phone.page;

  await mouse.move(100, 300);
  await mouse.down();
  await mouse.move(250, 400, { steps: 10 });

  await waitUntil(async () =>
    expect(await getStrokeBounds(pad)).toEqual({
      left: expect.closeTo(100, -1),
      top: expect.closeTo(300, -1),
      right: expect.closeTo(250, -1),
      bottom: expect.closeTo(400, -1),
    }),
  );
});

it('draws a stroke that starts at the screen edge', async () => {
  const { phone, pad } = await openSignaturePad();

  await drawStroke(phone, [
    { x: 0.003, y: 0.5 },
    { x: 0.4, y: 0.4 },
    { x: 0.8, y: 0.5 },
  ]);

  await waitUntil(async () => {
    const { left, right } = await getStrokeBounds(pad);
    expect(left).toBeLessThan(25);
    expect(right).toBeGreaterThan(300);
  });
});

it('keeps the whole signature in view when the pad shrinks', async () => {
  const { phone, pad } = await openSignaturePad();
  await drawStroke(phone, [
    { x: 0.05, y: 0.02 },
    { x: 0.5, y: 0.5 },
    { x: 0.95, y: 0.98 },
  ]);

  await phone.page.setViewportSize(PHONE_SIZES.small.viewport);

  await waitUntil(async () => {
    const { x, y, width, height } = await pad.boundingBox();
    const { left, top, right, bottom } = await getStrokeBounds(pad);
    expect(width).toBe(PHONE_SIZES.small.viewport.width);
    expect(
      Math.min(left - x, top - y, x + width - right, y + height - bottom),
    ).toBeGreaterThanOrEqual(0);
  });
});

it('empties the pad on Clear', async () => {
  const { phone, pad } = await openSignaturePad();
  await drawStroke(phone);

  await phone.pressButton('Clear');

  await waitUntil(async () => expect(await getStrokeBounds(pad)).toBeNull());
});

it('ends on the completed booking after a double tap on Accept', async () => {
  const { phone } = await openSignaturePad();
  await phone.pressButton('Use contact');
  await drawStroke(phone);

  await phone.getControl('button', 'Accept').dblclick();

  const signature = phone.getControl('img', 'Signature of Sam Rowe');
  await waitUntil(async () =>
    expect(await getStrokeBounds(signature)).not.toBeNull(),
  );
});
