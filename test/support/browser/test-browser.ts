import type { Browser } from 'playwright-core';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulator-config';
import { ports } from '../../../dev/emulators/ports';
import { WAIT_TIMEOUT_MS } from '../wait-until';
import { launchBrowser } from './launch-browser';
import { PHONE_SIZES, PhonePage } from './phone-page';

/** Runs Chromium while the tests of the calling file run. A test fails if one of its pages throws. */
export function setUpTestBrowser() {
  let browser: Browser;
  const pageErrors: Error[] = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  /** Opens a path of the preview server in a context of its own. */
  async function openPage(
    path: string,
    viewport = { width: 1440, height: 900 },
  ) {
    const context = await browser.newContext({
      viewport,
      deviceScaleFactor: 2,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
    });
    context.setDefaultTimeout(WAIT_TIMEOUT_MS);
    const page = await context.newPage();
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto(`http://${LOOPBACK_HOST}:${ports.preview}${path}`);
    return page;
  }

  /** Opens the app and, given a login, signs in. */
  async function openPhone(login?: { email: string; password: string }) {
    const phone = new PhonePage(
      await openPage('/preview/', PHONE_SIZES.regular.viewport),
    );
    if (login) {
      await phone.signIn(login);
    }
    return phone;
  }

  return { openPage, openPhone };
}
