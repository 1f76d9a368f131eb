import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundGeolocation, {
  AuthorizationStatus,
} from 'react-native-background-geolocation';
import { BASE_TIME, buildPosition } from '../../test/support/builders';
import { HOUR_MS, MINUTE_MS } from '../domain/duration';
import { createNativeLocation } from './location.adapter';

jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {},
}));

function buildLocation(overrides = {}) {
  return {
    timestamp: new Date().toISOString(),
    coords: { latitude: 53.481, longitude: -2.237, accuracy: 8 },
    ...overrides,
  };
}

function setUpAdapter(platform: 'android' | 'ios' = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const state = { enabled: false, isMoving: false };
  const provider = {
    enabled: true,
    status: Number(AuthorizationStatus.Always),
    accuracyAuthorization: 0,
  };
  const library = {
    onLocation: jest.fn(),
    onMotionChange: jest.fn(),
    onProviderChange: jest.fn(),
    registerHeadlessTask: jest.fn(),
    ready: jest.fn().mockResolvedValue(state),
    setConfig: jest.fn(),
    getState: jest.fn().mockResolvedValue(state),
    getProviderState: jest.fn().mockResolvedValue(provider),
    start: jest.fn(async () => Object.assign(state, { enabled: true })),
    stop: jest.fn(async () => Object.assign(state, { enabled: false })),
    changePace: jest.fn(async isMoving => Object.assign(state, { isMoving })),
    requestPermission: jest.fn(),
    requestTemporaryFullAccuracy: jest.fn().mockResolvedValue(0),
    getCurrentPosition: jest.fn(async () => buildLocation()),
  };
  Object.assign(BackgroundGeolocation, library);
  const handlers = { onPosition: jest.fn(), onStatusChange: jest.fn() };
  const location = createNativeLocation({ logError: jest.fn() });
  location.setHandlers(handlers);
  return {
    handlers,
    library,
    location,
    provider,
    state,
    emitLocation: library.onLocation.mock.calls[0][0],
    runHeadlessTask: library.registerHeadlessTask.mock.calls[0][0],
  };
}

function getAuthorizationRequests(configure: jest.Mock) {
  return configure.mock.calls.map(
    ([config]) => config.geolocation.locationAuthorizationRequest,
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: BASE_TIME });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});
afterEach(() => jest.useRealTimers());

describe('capture', () => {
  it('holds the moving state after it starts', async () => {
    const { location, state } = setUpAdapter();

    await location.startCapture();
    await jest.advanceTimersByTimeAsync(0);

    expect(state).toEqual({ enabled: true, isMoving: true });
  });

  it('returns to the moving state after a reboot, without calling ready', async () => {
    const { library, runHeadlessTask, state } = setUpAdapter();
    state.enabled = true;

    await runHeadlessTask({ name: 'boot', params: {} });

    expect(state.isMoving).toBe(true);
    expect(library.ready).not.toHaveBeenCalled();
  });

  it('delivers a final position but no sample on Android', () => {
    const { emitLocation, handlers } = setUpAdapter();

    emitLocation(buildLocation({ sample: true }));
    emitLocation(buildLocation());

    expect(handlers.onPosition.mock.calls).toEqual([[buildPosition()]]);
  });

  it('keeps the headless task open until the handler resolves', async () => {
    const { handlers, runHeadlessTask } = setUpAdapter();
    const onTaskEnd = jest.fn();
    handlers.onPosition.mockReturnValue(new Promise(() => {}));

    runHeadlessTask({ name: 'location', params: buildLocation() }).then(
      onTaskEnd,
    );
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  it('polls a parked iPhone at once and then every 2 minutes', async () => {
    const { handlers, location } = setUpAdapter('ios');

    await location.startCapture();
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(handlers.onPosition).toHaveBeenCalledTimes(4);
  });

  it('does not poll again for the event that a poll raises', async () => {
    const { emitLocation, library, location } = setUpAdapter('ios');
    library.getCurrentPosition.mockImplementation(async () => {
      emitLocation(buildLocation());
      return buildLocation();
    });

    await location.startCapture();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(library.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('resumes polling when iOS relaunches the app', async () => {
    const { handlers, location, state } = setUpAdapter('ios');
    state.enabled = true;

    await location.initialize();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(handlers.onPosition).toHaveBeenCalledTimes(2);
  });

  it('stops polling when capture stops', async () => {
    const { library, location } = setUpAdapter('ios');
    await location.startCapture();

    await location.stopCapture();
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(library.getCurrentPosition).toHaveBeenCalledTimes(1);
  });
});

describe('permissions', () => {
  it('initialises with WhenInUse until background permission is granted', async () => {
    const { library, location, provider } = setUpAdapter();
    provider.status = AuthorizationStatus.WhenInUse;

    await location.initialize();

    expect(getAuthorizationRequests(library.ready)).toEqual(['WhenInUse']);
  });

  it('configures Always only for the background prompt', async () => {
    const { library, location, provider } = setUpAdapter();
    provider.status = AuthorizationStatus.NotDetermined;

    await location.requestPermission('foreground');
    await location.requestPermission('background');

    expect(getAuthorizationRequests(library.setConfig)).toEqual([
      'WhenInUse',
      'Always',
    ]);
  });

  it('does not report WhenInUse as background permission', async () => {
    const { location, provider } = setUpAdapter();
    provider.status = AuthorizationStatus.WhenInUse;

    expect((await location.getStatus()).permission).toBe('foreground');
  });

  it('reads approximate location from the Android permission', async () => {
    const { location } = setUpAdapter();
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

    expect((await location.getStatus()).isPrecise).toBe(false);
  });

  it('requests full accuracy on an iPhone that has reduced accuracy', async () => {
    const { library, location, provider } = setUpAdapter('ios');
    provider.accuracyAuthorization = 1;

    await location.requestPermission('background');

    expect(library.requestTemporaryFullAccuracy).toHaveBeenCalledWith(
      'Tracking',
    );
  });
});

describe('getCurrentPosition', () => {
  it('returns a position with foreground permission only', async () => {
    const { library, location, provider } = setUpAdapter();
    provider.status = AuthorizationStatus.WhenInUse;

    expect(await location.getCurrentPosition()).toEqual(buildPosition());
    expect(getAuthorizationRequests(library.setConfig)).toEqual(['WhenInUse']);
  });

  it('resolves null when permission is denied', async () => {
    const { library, location, provider } = setUpAdapter();
    provider.status = AuthorizationStatus.Denied;
    library.requestPermission.mockRejectedValue(AuthorizationStatus.Denied);

    expect(await location.getCurrentPosition()).toBeNull();
  });

  it('resolves null when the request times out', async () => {
    const { library, location } = setUpAdapter();
    library.getCurrentPosition.mockRejectedValue(new Error('408'));

    expect(await location.getCurrentPosition()).toBeNull();
  });

  it('resolves null for a stale position', async () => {
    const { library, location } = setUpAdapter();
    library.getCurrentPosition.mockResolvedValue(buildLocation());
    jest.setSystemTime(Date.now() + HOUR_MS);

    expect(await location.getCurrentPosition()).toBeNull();
  });
});
