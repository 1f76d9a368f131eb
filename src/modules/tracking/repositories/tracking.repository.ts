import * as v from 'valibot';
import type { DriverSession } from '../../../core/session/driver-session';
import { createFieldWrite } from '../../../core/sync/document-write';
import type { Collection } from '../../../domain/collection';
import { driverCollection } from '../../../domain/driver';
import { getNextRevision } from '../../../domain/revision';
import {
  LOCATION_PROBLEMS,
  type LocationProblem,
} from '../utils/location-problem.util';

/** Constant, so that a new switch position replaces an unsent one. */
export const TRACKING_ENTRY_ID = 'tracking';

const phoneTrackingSchema = v.object({
  id: v.string(),
  /** The `trackingRevision` with which this phone last switched tracking on. */
  switchOnRevision: v.nullable(v.number()),
  /** What last stopped tracking or prevented its start, until that is resolved. */
  problem: v.nullable(v.picklist(LOCATION_PROBLEMS)),
});

type PhoneTracking = v.InferOutput<typeof phoneTrackingSchema>;

const phoneTrackingCollection: Collection<PhoneTracking> = {
  path: 'phoneTracking',
  schema: phoneTrackingSchema,
};

const INITIAL_RECORD: PhoneTracking = {
  id: 'current',
  switchOnRevision: null,
  problem: null,
};

export function getPhoneTracking(session: DriverSession): PhoneTracking {
  return (
    session.records.getRecord(phoneTrackingCollection, INITIAL_RECORD.id) ??
    INITIAL_RECORD
  );
}

/** False once any phone has changed `trackingOn` since this phone switched it on. */
export function isSwitchedOnByThisPhone(session: DriverSession): boolean {
  const driver = session.records.getRecord(driverCollection, session.driverId);
  return (
    driver?.trackingOn === true &&
    driver.trackingRevision === getPhoneTracking(session).switchOnRevision
  );
}

export async function saveTrackingOn(session: DriverSession): Promise<void> {
  const switchOnRevision = await enqueueTrackingOn(session, true);
  await session.records.savePhoneRecord(phoneTrackingCollection, {
    ...INITIAL_RECORD,
    switchOnRevision,
  });
}

/** Leaves `trackingOn` alone if another phone has switched it on. */
export async function saveTrackingOff(
  session: DriverSession,
  problem: LocationProblem | null,
): Promise<void> {
  if (isSwitchedOnByThisPhone(session)) {
    await enqueueTrackingOn(session, false);
  }
  const record = getPhoneTracking(session);
  if (record.problem !== problem) {
    await session.records.savePhoneRecord(phoneTrackingCollection, {
      ...record,
      problem,
    });
  }
}

/** Returns the revision of the write. */
async function enqueueTrackingOn(
  session: DriverSession,
  trackingOn: boolean,
): Promise<number> {
  const trackingRevision = getNextRevision(
    session.getDriver().trackingRevision,
    new Date(),
  );
  await session.queue.enqueue(() => [
    {
      id: TRACKING_ENTRY_ID,
      kind: 'setting',
      title: 'Tracking',
      detail: trackingOn ? 'On' : 'Off',
      writes: [
        createFieldWrite(driverCollection, session.driverId, {
          trackingOn,
          trackingRevision,
        }),
      ],
    },
  ]);
  return trackingRevision;
}
