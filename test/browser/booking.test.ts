import { openBooking } from '../support/browser/booking-steps';
import { PHONE_SIZES } from '../support/browser/phone-page';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const browser = setUpTestBrowser();

it('opens a booking in progress with Navigate in view on a small phone', async () => {
  const driver = await server.registerDriver();
  await server.createAcceptedBooking(driver, {}, 2);
  const phone = await browser.openPhone(driver);
  await phone.page.setViewportSize(PHONE_SIZES.small.viewport);

  await openBooking(phone);

  await waitUntil(async () => {
    const button = await phone.getControl('button', 'Navigate').boundingBox();
    const footer = await phone
      .getControl('progressbar', /milestones recorded/)
      .boundingBox();
    expect(button.y + button.height).toBeLessThan(footer.y);
  });
});
