import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

it('captures lists whose listener has failed', async () => {
  const phone = await browser.openPhone();
  await phone.page.evaluate(() => {
    window.phone.services.database.listenToQuery = (_query, observer) => {
      observer.onError(new Error('resource-exhausted'));
      return () => {};
    };
  });
  await phone.signIn(await server.registerDriver());
  await phone.waitForText('Couldn’t check for bookings');
  await captureScreen(phone, 'home-error');

  for (const tabName of ['Bookings', 'Journeys', 'Alerts', 'Messages']) {
    await phone.openTab(tabName);
    await phone.getControl('button', 'Try again').waitFor();
    await captureScreen(phone, `${tabName.toLowerCase()}-error`);
  }

  await phone.pressButton(/^Controller/);
  await captureScreen(phone, 'thread-error');
});

it('captures a screen that fails to render', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  // React refuses to render an object as text.
  await phone.page.evaluate(() => {
    window.phone.services.sessions.getState().session.email = {};
  });

  await phone.pressButton('Settings');
  await phone.waitForText('Something went wrong');
  await captureScreen(phone, 'screen-error');
});
