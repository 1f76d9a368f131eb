import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import { dragCard } from '../support/browser/swipe';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { sendLoadAlert } from '../support/load-alert-fixtures';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

it('captures the alerts and their swipes', async () => {
  const driver = await server.registerDriver();
  await sendLoadAlert(server, driver, {
    fromText: 'Crewe CW1',
    toText: 'Antwerp',
    collectAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    weightKg: 900,
  });
  await sendLoadAlert(server, driver, {
    fromText: 'Warrington WA2',
    toText: 'Rugby CV21',
    weightKg: 620,
  });
  const cardId = `load-alert-${await sendLoadAlert(server, driver)}`;
  const phone = await browser.openPhone(driver);
  await phone.openTab('Alerts');
  await phone.waitForText('Antwerp');
  await captureScreen(phone, 'load-alerts');

  await phone.pressButton(/^Salford/);
  await captureScreen(phone, 'load-alert');
  await phone.pressButton('Back');

  await phone.setNetworkMode('offline');
  await dragCard(phone.page, cardId, 'right');
  await captureScreen(phone, 'load-alerts-swipe-save');
  await phone.page.mouse.up();
  await phone.waitForText('Alert saved');
  await captureScreen(phone, 'load-alerts-offline');

  await phone.setNetworkMode('online');
  await dragCard(phone.page, cardId, 'left');
  await captureScreen(phone, 'load-alerts-swipe-delete');
});

it('captures an overdue alert with long place names', async () => {
  const driver = await server.registerDriver();
  await sendLoadAlert(server, driver, {
    fromText: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch LL61',
    toText:
      'Zone industrielle de Saint-Quentin-Fallavier, Auvergne-Rhône-Alpes',
    collectAt: new Date(Date.now() - HOUR_MS).toISOString(),
    weightKg: 24_500,
  });
  const phone = await browser.openPhone(driver);
  await phone.openTab('Alerts');
  await phone.waitForText('24,500 kg');
  await captureScreen(phone, 'load-alerts-long');

  await phone.pressButton(/^Llanfair/);
  await captureScreen(phone, 'load-alert-long');
});

it('captures the states without alerts', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.openTab('Alerts');
  await phone.waitForText('No alerts');
  await captureScreen(phone, 'load-alerts-empty');

  await phone.openTab('Saved');
  await captureScreen(phone, 'load-alerts-saved-empty');

  await phone.setNetworkMode('offline');
  await phone.page.evaluate(
    `window.phone.push.system.pressNotification({ type: 'load_alert', targetId: 'missing' })`,
  );
  await phone.waitForText('Not downloaded yet');
  await captureScreen(phone, 'load-alert-not-downloaded');

  await phone.setNetworkMode('online');
  await phone.waitForText('Alert not available');
  await captureScreen(phone, 'load-alert-missing');

  await phone.setNetworkMode('stalled');
  await phone.restartApp();
  await phone.openTab('Alerts');
  await captureScreen(phone, 'load-alerts-loading');
});
