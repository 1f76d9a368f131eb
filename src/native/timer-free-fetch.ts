import { CHUNK_TIMEOUT_MS } from '../core/firebase/chunked-media-store.adapter';

/**
 * A `fetch` for the JSON requests of Firebase Auth and Firestore Lite.
 *
 * React Native's own settles through `setTimeout`, and Android pauses timers while another app
 * is in front. This one settles in the XMLHttpRequest events, and its timeout is enforced natively.
 */
export function fetchWithoutTimers(
  url: string,
  { method = 'GET', headers, body }: RequestInit = {},
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = CHUNK_TIMEOUT_MS;
    new Headers(headers).forEach((value: string, name: string) =>
      request.setRequestHeader(name, value),
    );
    request.onload = () =>
      resolve(new Response(request.responseText, { status: request.status }));
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.ontimeout = () =>
      reject(new TypeError('Network request timed out'));
    request.send(body);
  });
}
