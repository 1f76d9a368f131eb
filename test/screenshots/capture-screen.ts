import type { CDPSession, Page } from 'playwright-core';
import { PHONE_SIZES, type PhonePage } from '../support/browser/phone-page';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Lets the layout and the safe-area provider react to a new size or theme. */
const LAYOUT_DELAY_MS = 300;

// An inset override lasts only as long as its session.
const sessionByPage = new WeakMap<Page, CDPSession>();

/** Writes `<name>.png` for each phone size and theme, and ends on the regular size in the light theme. */
export async function captureScreen({ page }: PhonePage, name: string) {
  const session =
    sessionByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionByPage.set(page, session);

  for (const { viewport, insets } of Object.values(PHONE_SIZES)) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}x${viewport.height}-${colorScheme}/${name}.png`,
      });
    }
  }
}
