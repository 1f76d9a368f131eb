import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/** Repeats `assertCondition` until it stops throwing, and returns its result. Unaffected by Jest's fake timers. */
export async function waitUntil<TResult>(
  assertCondition: () => TResult | Promise<TResult>,
): Promise<TResult> {
  const timeoutSignal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (timeoutSignal.aborted) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
