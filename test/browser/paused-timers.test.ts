import { buildSync } from 'esbuild';
import { ports } from '../../dev/emulators/ports';
import { createId } from '../../src/core/utils/id.util';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { buildFixDraft } from '../support/entry-drafts';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const browser = setUpTestBrowser();

const [pageScript] = buildSync({
  entryPoints: ['test/support/browser/paused-timers-page.ts'],
  bundle: true,
  conditions: ['react-native'],
  write: false,
}).outputFiles;

let driver;
let page;

beforeEach(async () => {
  driver = await server.registerDriver();
  page = await browser.openPage('/preview/');
  await page.addScriptTag({ content: pageScript.text });
  await page.evaluate(options => window.signInAndPauseTimers(options), {
    ports,
    ...driver,
  });
});

/** Returns "committed", or the name of the error. */
function commitFix(driverId) {
  return page.evaluate(
    writes =>
      window.database.commitWrites(writes).then(
        () => 'committed',
        error => error.name,
      ),
    buildFixDraft(createId(), driverId).writes,
  );
}

describe('with the Android fetch and paused timers', () => {
  it('acknowledges a commit', async () => {
    expect(await commitFix(driver.driverId)).toBe('committed');
  });

  it('refreshes the token', async () => {
    const { claims } = await page.evaluate(() =>
      window.user.getIdTokenResult(true),
    );

    expect(claims.sub).toBe(driver.driverId);
  });

  it('reports a refusal', async () => {
    expect(await commitFix('another-driver')).toBe('RefusedRequestError');
  });

  it('does not report a network failure as a refusal', async () => {
    await page.context().setOffline(true);

    expect(await commitFix(driver.driverId)).toBe('FirebaseError');
  });
});
