jest.mock('react-native-get-random-values', () => ({}));

const FETCH_GLOBALS = ['fetch', 'Headers', 'Request', 'Response'];

/** Replaces Node's Fetch API with React Native's lazy polyfills, then runs the set-up. */
function startRuntime(platform) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
  }));
  FETCH_GLOBALS.forEach(name => delete globalThis[name]);
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  jest.requireActual('./runtime-setup');
}

it.each(['Headers', 'Request', 'Response'])(
  'keeps %s defined on Android',
  className => {
    startRuntime('android');

    expect(globalThis[className]).toEqual(expect.any(Function));
  },
);

it('replaces fetch on Android', () => {
  startRuntime('android');

  expect(fetch).toBe(
    jest.requireActual('./timer-free-fetch').fetchWithoutTimers,
  );
});

it('keeps the standard fetch on iOS', () => {
  startRuntime('ios');

  expect(fetch.polyfill).toBe(true);
});
