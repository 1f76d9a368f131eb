import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import type { PhonePage } from '../support/browser/phone-page';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

function changeLocationStatus({ page }: PhonePage, update: object) {
  return page.evaluate(
    `window.phone.location.changeStatus(${JSON.stringify(update)})`,
  );
}

it('captures availability and tracking', async () => {
  const phone = await browser.openPhone();
  await phone.page.clock.install();
  await phone.signIn(await server.registerDriver());

  await phone.getControl('radio', 'Available').click();
  await phone.waitForText('Share your location?');
  await captureScreen(phone, 'tracking-disclosure');

  await phone.pressButton('Turn on tracking');
  await phone.waitForText(/· on the company map/);
  await captureScreen(phone, 'tracking-on');

  await phone.setNetworkMode('offline');
  await phone.getControl('radio', 'Extended available').click();
  await phone.waitForText('Not sent');
  await captureScreen(phone, 'tracking-offline');

  await phone.page.evaluate('window.phone.location.coordinates = null');
  await phone.page.clock.fastForward(73 * HOUR_MS);
  await phone.waitForText(/^Ended at/);
  await captureScreen(phone, 'tracking-lapsed');
});

it('captures the permission banner', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.page.evaluate("window.phone.location.grantedOnRequest = 'none'");
  await phone.getControl('switch', 'Tracking').click();
  await phone.pressButton('Turn on tracking');
  await phone.waitForText('Location permission needed');
  await captureScreen(phone, 'tracking-denied');
});

it('captures problems that arise while tracking', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.page.clock.setSystemTime(Date.now() - 20 * MINUTE_MS);
  await phone.getControl('radio', 'Available').click();
  await phone.pressButton('Turn on tracking');
  await phone.waitForText(/clock is wrong/);
  await changeLocationStatus(phone, { isPrecise: false });
  await captureScreen(phone, 'tracking-warnings');

  await changeLocationStatus(phone, { isLocationOn: false });
  await phone.waitForText('Location is off');
  await captureScreen(phone, 'tracking-stopped');
});

it('captures a notice', async () => {
  const driver = await server.registerDriver();
  const phone = await browser.openPhone(driver);
  // The first capture sets the safe-area insets, which a toast reads only when it appears.
  await captureScreen(phone, 'tracking-off');

  await server.offerBooking(driver);
  await phone.getControl('button', 'View').waitFor();
  await captureScreen(phone, 'tracking-notice');
});
