import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BackgroundGeolocation, {
  AccuracyAuthorization,
  AuthorizationStatus,
  Event,
  Permission,
  type HeadlessEvent,
  type Location,
} from 'react-native-background-geolocation';
import type {
  LocationHandlers,
  LocationService,
  LocationStatus,
} from '../core/interfaces/location.interface';
import type { Logger } from '../core/interfaces/logger.interface';
import { MINUTE_MS, SECOND_MS } from '../domain/duration';
import type { Position } from '../domain/location-fix';
import { createLocationConfig } from './location-config';
import { LocationPoller } from './location-poller';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'Tracking';

/** On timeout the library can resolve with a position of any age. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

// `timeout` is in seconds, and `maximumAge` in milliseconds.
const INTERACTIVE_REQUEST = { timeout: 5, maximumAge: 2 * MINUTE_MS };
const POLL_REQUEST = { timeout: 30, maximumAge: 5 * SECOND_MS };

const PERMISSION_BY_STATUS: Partial<
  Record<number, LocationStatus['permission']>
> = {
  [AuthorizationStatus.WhenInUse]: 'foreground',
  [AuthorizationStatus.Always]: 'background',
};

class NativeLocation implements LocationService {
  private handlers: LocationHandlers | null = null;
  /** Stays resolved in the headless task, which must not call `ready`. */
  private initialization: Promise<unknown> = Promise.resolve();
  private readonly poller =
    Platform.OS === 'ios' ? new LocationPoller(() => this.pollFix()) : null;

  constructor(private readonly logger: Logger) {}

  setHandlers(handlers: LocationHandlers): void {
    this.handlers = handlers;
    BackgroundGeolocation.onLocation(
      location => void this.handleLocation(location),
      // Without this callback, the library passes errors to the first one.
      () => void handlers.onStatusChange(),
    );
    BackgroundGeolocation.onMotionChange(() => void this.holdMovingState());
    BackgroundGeolocation.onProviderChange(
      () => void handlers.onStatusChange(),
    );
    BackgroundGeolocation.registerHeadlessTask(event =>
      this.handleHeadlessEvent(event),
    );
  }

  initialize(): Promise<void> {
    const configuration = this.configureLibrary();
    this.initialization = Promise.allSettled([configuration]);
    return configuration;
  }

  async getStatus(): Promise<LocationStatus> {
    await this.initialization;
    const [state, provider] = await Promise.all([
      BackgroundGeolocation.getState(),
      BackgroundGeolocation.getProviderState(),
    ]);
    return {
      isCapturing: state.enabled,
      isLocationOn: provider.enabled,
      permission: PERMISSION_BY_STATUS[provider.status] ?? 'none',
      // On Android the library always reports full accuracy.
      isPrecise:
        Platform.OS === 'ios'
          ? provider.accuracyAuthorization === AccuracyAuthorization.Full
          : await PermissionsAndroid.check(
              PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
            ),
    };
  }

  async requestPermission(
    permission: 'foreground' | 'background',
  ): Promise<void> {
    const status = await this.getStatus();
    if (![permission, 'background'].includes(status.permission)) {
      await this.showPermissionPrompt(
        permission === 'background' ? 'Always' : 'WhenInUse',
      );
    }
    if (
      Platform.OS === 'ios' &&
      permission === 'background' &&
      !status.isPrecise
    ) {
      await BackgroundGeolocation.requestTemporaryFullAccuracy(
        FULL_ACCURACY_PURPOSE_KEY,
      ).catch(error =>
        this.logger.logError('Cannot request full accuracy', error),
      );
    }
  }

  openLocationSettings(): Promise<void> {
    return Platform.OS === 'ios'
      ? Linking.openSettings()
      : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }

  async startCapture(): Promise<void> {
    await this.initialization;
    // Permission granted in the device settings leaves the configuration at WhenInUse.
    await BackgroundGeolocation.setConfig(createLocationConfig('Always'));
    await BackgroundGeolocation.start();
    this.keepCapturing();
  }

  async stopCapture(): Promise<void> {
    await this.initialization;
    this.poller?.stopPolling();
    await BackgroundGeolocation.stop();
  }

  async getCurrentPosition(): Promise<Position | null> {
    await this.requestPermission('foreground');
    const { permission, isLocationOn } = await this.getStatus();
    if (permission === 'none' || !isLocationOn) {
      return null;
    }
    if (permission === 'foreground') {
      // With Always still configured, the request would prompt for background permission.
      await BackgroundGeolocation.setConfig(createLocationConfig('WhenInUse'));
    }
    return requestPosition(INTERACTIVE_REQUEST);
  }

  private async configureLibrary(): Promise<void> {
    const { status } = await BackgroundGeolocation.getProviderState();
    const { enabled } = await BackgroundGeolocation.ready(
      createLocationConfig(
        status === AuthorizationStatus.Always ? 'Always' : 'WhenInUse',
      ),
    );
    if (enabled) {
      this.keepCapturing();
    }
  }

  private async showPermissionPrompt(
    request: 'Always' | 'WhenInUse',
  ): Promise<void> {
    await BackgroundGeolocation.setConfig(createLocationConfig(request));
    try {
      await BackgroundGeolocation.requestPermission(Permission.Location);
    } catch (error) {
      // A denial rejects with the bare authorization status.
      if (typeof error !== 'number') {
        throw error;
      }
    }
  }

  private keepCapturing(): void {
    // Not awaited, because `changePace` can wait for a position.
    void this.holdMovingState();
    this.poller?.startPolling();
  }

  /** In its stationary state the library turns location off, and a parked driver would leave the map. */
  private async holdMovingState(): Promise<void> {
    try {
      const { enabled, isMoving } = await BackgroundGeolocation.getState();
      if (enabled && !isMoving) {
        await BackgroundGeolocation.changePace(true);
      }
    } catch (error) {
      this.logger.logError('Cannot enter the moving state', error);
    }
  }

  private async handleHeadlessEvent({
    name,
    params,
  }: HeadlessEvent): Promise<void> {
    await Promise.all([
      this.holdMovingState(),
      name === Event.Location
        ? this.handleLocation(params as Location)
        : this.handlers?.onStatusChange(),
    ]);
  }

  private async handleLocation(location: Location): Promise<void> {
    if (this.poller) {
      await this.poller.pollIfDue();
    } else if (!location.sample) {
      await this.handlers?.onPosition(convertLocation(location));
    }
  }

  private async pollFix(): Promise<void> {
    const position = await requestPosition(POLL_REQUEST);
    if (position) {
      void this.handlers?.onPosition(position);
    }
  }
}

export function createNativeLocation(logger: Logger): LocationService {
  return new NativeLocation(logger);
}

/** Resolves null if the request is denied, times out or yields a stale position. */
async function requestPosition(options: {
  timeout: number;
  maximumAge: number;
}): Promise<Position | null> {
  const position = await BackgroundGeolocation.getCurrentPosition({
    ...options,
    samples: 1,
    persist: false,
  }).then(convertLocation, () => null);
  return position &&
    Date.now() - position.capturedAt.getTime() <= MAX_POSITION_AGE_MS
    ? position
    : null;
}

function convertLocation({ coords, timestamp }: Location): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    capturedAt: new Date(timestamp),
  };
}
