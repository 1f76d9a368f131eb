import type { Locator } from 'playwright-core';
import { waitUntil } from '../wait-until';

/** Waits until the text of `locator` contains or matches `expected`. */
export function expectText(locator: Locator, expected: string | RegExp) {
  return waitUntil(async () =>
    expect(await locator.textContent()).toMatch(expected),
  );
}
