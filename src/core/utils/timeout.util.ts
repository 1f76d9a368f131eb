import { SECOND_MS } from '../../domain/duration';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects if `request` has not settled after `timeoutMs`. The request itself continues. */
export function withTimeout<TResult>(
  request: Promise<TResult>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Request timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
