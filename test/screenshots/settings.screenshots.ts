import { createId } from '../../src/core/utils/id.util';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { buildFixDraft, buildMilestoneDraft } from '../support/entry-drafts';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

function enqueueDrafts(phone, drafts) {
  return phone.page.evaluate(
    pageDrafts =>
      window.phone.services.sessions
        .getState()
        .session.queue.enqueue(() => pageDrafts),
    drafts,
  );
}

it('captures Settings and About', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.page.evaluate(() =>
    window.phone.links.missingSchemes.push('waze'),
  );
  await phone.pressButton('Settings');
  await phone.getControl('radio', 'Google Maps').click();
  await phone.waitForText('All sent');
  await captureScreen(phone, 'settings');

  await phone.pressButton('Sign out');
  await captureScreen(phone, 'settings-sign-out');

  await phone.pressButton('Cancel');
  await phone.pressButton('About Milepost');
  await captureScreen(phone, 'about');
});

it('captures data deletion', async () => {
  const driver = await server.registerDriver({
    name: 'Aleksandra Wiśniewska-Kołodziejczyk',
    companyName: 'Międzynarodowy Transport Drogowy Kołodziejczyk sp. z o.o.',
    country: 'PL',
  });
  const phone = await browser.openPhone(driver);
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings-long-content');

  await phone.pressButton('Request data deletion');
  await phone.setNetworkMode('offline');
  await captureScreen(phone, 'data-deletion-offline');

  await phone.setNetworkMode('online');
  await phone.pressButton('Request data deletion');
  await captureScreen(phone, 'data-deletion-confirmation');

  await phone.pressButton('Delete my data');
  await phone.waitForText('Deletion under way');
  await captureScreen(phone, 'sign-in-deletion-under-way');
});

it('captures the offline manager', async () => {
  const driver = await server.registerDriver();
  const { driverId, id: bookingId } = await server.createAcceptedBooking(
    driver,
    {},
    1,
  );
  const buildDraft = overrides =>
    buildMilestoneDraft({ id: createId(), driverId, bookingId, ...overrides });
  const phone = await browser.openPhone(driver);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Offline manager/);
  await phone.waitForText('Resume MP-48213');
  await captureScreen(phone, 'offline-manager-empty');

  await enqueueDrafts(phone, [buildDraft({ stopId: 'unknown-stop' })]);
  await phone.waitForText('Needs attention');
  await phone.setNetworkMode('offline');
  await enqueueDrafts(phone, [
    buildDraft({ type: 'loaded' }),
    buildDraft({ stopId: 'delivery-1', type: 'on_site_delivery' }),
    ...Array.from({ length: 11 }, () => buildFixDraft(createId(), driverId)),
  ]);
  await captureScreen(phone, 'offline-manager');
});
