import type { DriverSession } from '../../core/session/driver-session';
import { getTracker, type TrackingServices } from './tracker';

/** Stops capture and, if this phone was tracking, queues `trackingOn: false`. A full disk does not make it reject. */
export function stopTracking(
  services: TrackingServices,
  session: DriverSession,
): Promise<void> {
  return getTracker(services, session).switchOff();
}
