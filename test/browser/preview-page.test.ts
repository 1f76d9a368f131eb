import { deleteApp } from 'firebase/app';
import {
  DOMESTIC_DRIVER,
  EUROPEAN_DRIVER,
} from '../../dev/seed/sample-drivers';
import { seedDriver } from '../../dev/seed/seed-driver';
import { createTestLogin } from '../../dev/test-logins';
import { createId } from '../../src/core/utils/id.util';
import { expectText } from '../support/browser/expect-text';
import { PhonePage } from '../support/browser/phone-page';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const browser = setUpTestBrowser();

async function openPreview(login) {
  const page = await browser.openPage('/');
  await page.getByRole('button', { name: 'Restart app' }).waitFor();
  const frame = page.frame({ url: /preview/ });
  const phone = new PhonePage(frame);
  await phone.signIn(login);
  return { page, phone, screen: frame.locator('body') };
}

function selectSetting(page, settingName: string, optionName: string) {
  return page
    .getByRole('group', { name: settingName })
    .getByRole('button', { name: optionName })
    .click();
}

it.each([
  ['domestic', DOMESTIC_DRIVER, 'Calder Engineering'],
  ['European', EUROPEAN_DRIVER, 'Ateliers Verlinde'],
])(
  'seeds the %s driver with a booking in progress',
  async (_, sample, expectedStopName) => {
    const login = createTestLogin(createId());
    const { app } = await seedDriver(server.controller, { ...sample, login });
    await deleteApp(app);

    const { screen } = await openPreview(login);

    await expectText(screen, new RegExp(`${expectedStopName}.*Resume`));
  },
);

it('cuts the signal', async () => {
  const { page, screen } = await openPreview(await server.registerDriver());

  await selectSetting(page, 'Signal', 'Offline');

  await expectText(screen, 'No signal');
});

it('keeps a denied permission across a restart', async () => {
  const { page, phone, screen } = await openPreview(
    await server.registerDriver(),
  );
  await selectSetting(page, 'Location', 'Denied');

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', { name: 'Restart app' }).click(),
  ]);
  await phone.getControl('switch', 'Tracking').click();
  await phone.pressButton('Turn on tracking');

  await expectText(screen, 'Location permission needed');
});

it('fires a notice', async () => {
  const { page, screen } = await openPreview(await server.registerDriver());

  await page.getByRole('button', { name: 'Fire a notice' }).click();

  await expectText(screen, 'Your availability has ended');
});
