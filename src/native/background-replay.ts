import { AppState, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import type { SessionServices } from '../core/interfaces/services.interface';
import type { WriteQueue } from '../core/sync/write-queue';
import { withTimeout } from '../core/utils/timeout.util';
import { SECOND_MS } from '../domain/duration';

/** iOS allows a background task about 30 s, and terminates an app that exceeds it. */
export const BACKGROUND_REPLAY_TIMEOUT_MS = 25 * SECOND_MS;

/**
 * Unless tracking is on, iOS suspends the app and its requests seconds after it leaves the screen.
 * A background task defers that while the queues replay.
 */
export function registerBackgroundReplay({
  logger,
  sessions,
}: Pick<SessionServices, 'logger' | 'sessions'>): void {
  if (Platform.OS !== 'ios') {
    return;
  }
  AppState.addEventListener('change', appState => {
    const state = sessions.getState();
    if (appState === 'background' && state.status === 'signed-in') {
      replayInBackgroundTask(state.session.queue).catch(error =>
        logger.logError('Cannot replay in a background task', error),
      );
    }
  });
}

async function replayInBackgroundTask(queue: WriteQueue): Promise<void> {
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  await withTimeout(queue.replay(), BACKGROUND_REPLAY_TIMEOUT_MS).catch(() => {
    // The remaining entries stay queued.
  });
  await BackgroundGeolocation.stopBackgroundTask(taskId);
}
