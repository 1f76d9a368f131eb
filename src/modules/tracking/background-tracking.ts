import { AppState } from 'react-native';
import type { DriverSession } from '../../core/session/driver-session';
import { withTimeout } from '../../core/utils/timeout.util';
import { driverCollection } from '../../domain/driver';
import { SECOND_MS } from '../../domain/duration';
import type { Position } from '../../domain/location-fix';
import { getTracker, type TrackingServices } from './tracker';

/** Android ends the headless task after 120 s. */
const TASK_TIMEOUT_MS = 100 * SECOND_MS;

/** Handles location events with or without the UI. Every entry point calls it once, outside React. */
export function registerBackgroundTracking(services: TrackingServices): void {
  const { location, logger, sessions } = services;

  function awaitTask(taskName: string, task: Promise<void>): Promise<void> {
    return withTimeout(task, TASK_TIMEOUT_MS).catch(error =>
      logger.logError(`Tracking task ${taskName} failed`, error),
    );
  }

  location.setHandlers({
    onPosition: position =>
      awaitTask('onPosition', handlePosition(services, position)),
    onStatusChange: () =>
      awaitTask('onStatusChange', handleStatusChange(services)),
  });
  sessions.subscribe(() => void reconcileTracking(services));
}

/** Makes native capture agree with the current session. Never rejects. */
export async function reconcileTracking(
  services: TrackingServices,
): Promise<void> {
  const state = services.sessions.getState();
  if (state.status === 'signed-in') {
    await getTracker(services, state.session).reconcileStatus();
  } else if (state.status === 'signed-out') {
    await stopCapture(services);
  }
}

async function stopCapture({
  location,
  logger,
}: TrackingServices): Promise<void> {
  try {
    // Stopping raises a status event, which leads here again.
    if ((await location.getStatus()).isCapturing) {
      await location.stopCapture();
    }
  } catch (error) {
    logger.logError('Cannot stop location capture', error);
  }
}

async function handlePosition(
  services: TrackingServices,
  position: Position,
): Promise<void> {
  const session = await services.sessions.restoreSession();
  if (session === null) {
    await reconcileTracking(services);
  } else if (await getTracker(services, session).recordPosition(position)) {
    await Promise.all([
      session.queue.replay(),
      fetchUpdates(services, session),
    ]);
    // Either request can end the session, and capture must stop before the headless task does.
    await services.sessions.restoreSession();
    await reconcileTracking(services);
  }
}

async function handleStatusChange(services: TrackingServices): Promise<void> {
  const session = await services.sessions.restoreSession();
  await reconcileTracking(services);
  await session?.queue.replay();
}

/** Does the work of the listeners, which stall in the background. The next fix repeats a failed read. */
async function fetchUpdates(
  { push }: TrackingServices,
  session: DriverSession,
): Promise<void> {
  if (AppState.currentState !== 'active') {
    await Promise.allSettled([
      session.mirror.fetchRecord(driverCollection, session.driverId),
      push.fetchMessages(),
    ]);
  }
}
