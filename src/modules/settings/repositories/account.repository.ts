import { ActionError } from '../../../core/errors';
import type { RemoteDatabase } from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createFieldWrite } from '../../../core/sync/document-write';
import { withTimeout } from '../../../core/utils/timeout.util';
import {
  driverCollection,
  NAVIGATION_APP_LABELS,
  type NavigationApp,
} from '../../../domain/driver';
import { getNextRevision } from '../../../domain/revision';

export function setPreferredNavigationApp(
  session: DriverSession,
  app: NavigationApp,
): Promise<void> {
  return session.queue.enqueue(() => [
    {
      id: 'navigation-app',
      kind: 'setting',
      title: 'Navigation app',
      detail: NAVIGATION_APP_LABELS[app],
      writes: [
        createFieldWrite(driverCollection, session.driverId, {
          preferredNavApp: app,
          navAppRevision: getNextRevision(
            session.getDriver().navAppRevision,
            new Date(),
          ),
        }),
      ],
    },
  ]);
}

/** Bypasses the queue: the server must acknowledge the request before the phone is cleared. */
export async function sendDeletionRequest(
  session: DriverSession,
  database: RemoteDatabase,
): Promise<void> {
  const driver = session.getDriver();
  const now = new Date();
  const write = createFieldWrite(driverCollection, driver.id, {
    availability: 'unavailable',
    availabilityUntil: null,
    availabilityRevision: getNextRevision(driver.availabilityRevision, now),
    trackingOn: false,
    trackingRevision: getNextRevision(driver.trackingRevision, now),
  });
  try {
    await withTimeout(
      database.commitWrites([
        { ...write, serverTimeField: 'deletionRequestedAt' },
      ]),
    );
  } catch {
    // If only the acknowledgement was lost, the driver listener ends the session.
    throw new ActionError(
      'We couldn’t confirm your request. Check your signal and try again.',
    );
  }
}
