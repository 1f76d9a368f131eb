/**
 * Gives each request its own connection. The Auth and Functions emulators close an idle one after 5 s,
 * and a worker that is busy loading modules misses that and sends its next request into the closed socket.
 */
const fetchWithKeepAlive = global.fetch;

global.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};
