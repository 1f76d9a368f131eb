import type { Position } from '../../domain/location-fix';

export interface LocationStatus {
  /** Survives a restart of the app and of the phone. */
  isCapturing: boolean;
  /** The system's location setting. */
  isLocationOn: boolean;
  permission: 'none' | 'foreground' | 'background';
  /** False if the permission covers only an approximate position. */
  isPrecise: boolean;
}

/** Neither handler rejects. The headless task ends when the returned promise resolves. */
export interface LocationHandlers {
  /** Can be called at any rate, and also for the result of `getCurrentPosition`. */
  onPosition: (position: Position) => Promise<void>;
  /** The status or the connectivity may have changed. */
  onStatusChange: () => Promise<void>;
}

export interface LocationService {
  /** Call once per process, before `initialize`. */
  setHandlers(handlers: LocationHandlers): void;
  /** Resumes capture if it was on. Call on each mount of the root component, and never in the headless task. */
  initialize(): Promise<void>;
  getStatus(): Promise<LocationStatus>;
  /** Resolves whatever the answer, which `getStatus` then reports. */
  requestPermission(permission: 'foreground' | 'background'): Promise<void>;
  /** Opens the settings page nearest to the system's location setting. */
  openLocationSettings(): Promise<void>;
  /** Delivers a position at once, and then at least every `FIX_INTERVAL_MS`. */
  startCapture(): Promise<void>;
  stopCapture(): Promise<void>;
  /** Asks for foreground permission only. Resolves null, within a few seconds, if it is denied or there is no recent position. */
  getCurrentPosition(): Promise<Position | null>;
}
