import type {
  LocationHandlers,
  LocationService,
  LocationStatus,
} from '../../src/core/interfaces/location.interface';
import type { Coordinates } from '../../src/domain/coordinates';
import { FIX_INTERVAL_MS, type Position } from '../../src/domain/location-fix';

/** A phone's location system. In Jest it outlives restarts of the app, as the native service does. */
export class FakeLocation implements LocationService {
  /** Null when there is no GPS reception. Defaults to central Manchester. */
  coordinates: Coordinates | null = { lat: 53.481, lng: -2.237 };
  /** The widest permission that the driver grants when prompted. */
  grantedOnRequest: LocationStatus['permission'] = 'background';
  readonly requestedPermissions: string[] = [];
  hasOpenedLocationSettings = false;
  status: LocationStatus = {
    isCapturing: false,
    isLocationOn: true,
    permission: 'none',
    isPrecise: true,
  };

  private handlers: LocationHandlers | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;

  setHandlers(handlers: LocationHandlers): void {
    this.handlers = handlers;
  }

  /** Simulates the end of the app's process. */
  removeHandlers(): void {
    this.handlers = null;
    clearInterval(this.timer);
  }

  initialize(): Promise<void> {
    return this.setCapturing(this.status.isCapturing);
  }

  getStatus(): Promise<LocationStatus> {
    return Promise.resolve({ ...this.status });
  }

  requestPermission(permission: 'foreground' | 'background'): Promise<void> {
    this.requestedPermissions.push(permission);
    const isGranted = [permission, 'background'].includes(
      this.grantedOnRequest,
    );
    if (isGranted && this.status.permission !== 'background') {
      this.status.permission = permission;
    }
    return Promise.resolve();
  }

  openLocationSettings(): Promise<void> {
    this.hasOpenedLocationSettings = true;
    return Promise.resolve();
  }

  async startCapture(): Promise<void> {
    await this.setCapturing(true);
    void this.emitPosition();
  }

  stopCapture(): Promise<void> {
    return this.setCapturing(false);
  }

  async getCurrentPosition(): Promise<Position | null> {
    await this.requestPermission('foreground');
    void this.emitPosition();
    return this.createPosition(new Date());
  }

  /** Resolves when the app has finished with the position, as the headless task does. */
  async emitPosition(capturedAt: Date = new Date()): Promise<void> {
    const position = this.createPosition(capturedAt);
    if (position) {
      await this.handlers?.onPosition(position);
    }
  }

  /** Simulates a change in the device settings. */
  async changeStatus(update: Partial<LocationStatus>): Promise<void> {
    this.status = { ...this.status, ...update };
    await this.handlers?.onStatusChange();
  }

  private createPosition(capturedAt: Date): Position | null {
    const { isLocationOn, permission } = this.status;
    return this.coordinates && isLocationOn && permission !== 'none'
      ? { ...this.coordinates, accuracyM: 8, capturedAt }
      : null;
  }

  private setCapturing(isCapturing: boolean): Promise<void> {
    this.status.isCapturing = isCapturing;
    clearInterval(this.timer);
    if (isCapturing) {
      this.timer = setInterval(() => void this.emitPosition(), FIX_INTERVAL_MS);
    }
    return Promise.resolve();
  }
}
