import {
  openBooking,
  recordMilestone,
  signForDelivery,
} from '../support/browser/booking-steps';
import { getImageWidth, openConsole } from '../support/browser/console-page';
import { expectText } from '../support/browser/expect-text';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const browser = setUpTestBrowser();

async function measureInterval(runStep: () => Promise<void>) {
  const startMs = Date.now();
  await runStep();
  return { startMs, endMs: Date.now() };
}

it('sends a booking completed offline, after a restart, with its original times and signatures', async () => {
  const driver = await server.registerDriver();
  const phone = await browser.openPhone(driver);
  const controller = await openConsole(browser, driver);
  const booking = controller.getBooking();
  await phone.openTab('Bookings');
  await controller.sendBooking({ stopCount: 3 });
  await phone.pressButton('Accept MP-48213');
  await expectText(booking, 'Accepted');

  await phone.setNetworkMode('offline');
  await openBooking(phone);
  const intervals = [
    await measureInterval(() => recordMilestone(phone, 'On Site (pickup)')),
    await measureInterval(() => recordMilestone(phone, 'Loaded')),
    await measureInterval(() => recordMilestone(phone, 'On Site (delivery)')),
    await measureInterval(() => signForDelivery(phone, 'Dev Patel')),
    await measureInterval(() => recordMilestone(phone, 'On Site (delivery)')),
    await measureInterval(() => signForDelivery(phone, 'Sam Rowe')),
  ];
  await phone.restartApp();
  await openBooking(phone, 'MP-48213', 'Offline-pending');
  expect(await booking.locator('time').count()).toBe(0);
  await phone.setNetworkMode('online');

  await phone.waitForText('Your controller has everything');
  await expectText(booking, 'Completed');
  const timesMs = await booking
    .locator('time')
    .evaluateAll(elements =>
      elements.map(({ dateTime }) => Date.parse(dateTime)),
    );
  expect(timesMs).toHaveLength(intervals.length);
  intervals.forEach(({ startMs, endMs }, index) => {
    expect(timesMs[index]).toBeGreaterThanOrEqual(startMs);
    expect(timesMs[index]).toBeLessThanOrEqual(endMs);
  });
  expect(await getImageWidth(booking, 'Signed by Dev Patel')).toBeGreaterThan(
    200,
  );
  expect(await getImageWidth(booking, 'Signed by Sam Rowe')).toBeGreaterThan(
    200,
  );
});
