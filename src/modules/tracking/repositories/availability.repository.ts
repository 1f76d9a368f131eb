import type { DriverSession } from '../../../core/session/driver-session';
import { createFieldWrite } from '../../../core/sync/document-write';
import {
  getAvailabilityUntil,
  type Availability,
} from '../../../domain/availability';
import { driverCollection } from '../../../domain/driver';
import { getNextRevision } from '../../../domain/revision';
import { AVAILABILITY_LABELS } from '../availability.constant';

/** Constant, so that a new choice replaces an unsent one. */
export const AVAILABILITY_ENTRY_ID = 'availability';

/** Choosing the current availability again restarts its duration. */
export function setAvailability(
  session: DriverSession,
  availability: Availability,
): Promise<void> {
  return session.queue.enqueue(() => {
    const driver = session.getDriver();
    if (availability === 'unavailable' && driver.availabilityUntil === null) {
      return [];
    }
    const now = new Date();
    return [
      {
        id: AVAILABILITY_ENTRY_ID,
        kind: 'setting',
        title: 'Availability',
        detail: AVAILABILITY_LABELS[availability],
        writes: [
          createFieldWrite(driverCollection, driver.id, {
            availability,
            availabilityUntil: getAvailabilityUntil(availability, now),
            availabilityRevision: getNextRevision(
              driver.availabilityRevision,
              now,
            ),
          }),
        ],
      },
    ];
  });
}
