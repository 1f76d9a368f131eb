import type {
  DocumentWrite,
  RemoteQuery,
} from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import type { EntryDraft } from '../../../core/sync/queue-entry';
import { createId } from '../../../core/utils/id.util';
import { driverLocationCollection } from '../../../domain/driver-location';
import {
  locationFixCollection,
  type Position,
} from '../../../domain/location-fix';
import { getNextRevision } from '../../../domain/revision';
import { isFixDue } from '../utils/fix-interval.util';

/** Constant, so that the newest position replaces an unsent one. */
const MAP_POSITION_ENTRY_ID = 'map-position';

export function getDriverLocationQuery(driverId: string): RemoteQuery {
  return {
    collectionPath: driverLocationCollection.path,
    filters: [['driverId', '==', driverId]],
  };
}

/** Queues `position` if it is the first since tracking was switched on or a fix is due. Returns whether it did. */
export async function savePosition(
  session: DriverSession,
  position: Position,
  previousPositionAt: Date | null,
): Promise<boolean> {
  let drafts: EntryDraft[] = [];
  await session.queue.enqueue(() => {
    drafts = createPositionDrafts(session, position, previousPositionAt);
    return drafts;
  });
  return drafts.length > 0;
}

function createPositionDrafts(
  session: DriverSession,
  position: Position,
  previousPositionAt: Date | null,
): EntryDraft[] {
  const { id: driverId, trackingRevision } = session.getDriver();
  const lastFix = session.records.getRecord(driverLocationCollection, driverId);
  // Revisions continue from `trackingRevision`, so one that is not greater predates the switch.
  if (lastFix === null || lastFix.revision <= trackingRevision) {
    return [createMapPositionDraft(driverId, position, trackingRevision)];
  }
  const isDue = isFixDue({
    capturedAt: position.capturedAt,
    lastFixAt: lastFix.capturedAt,
    previousPositionAt: previousPositionAt ?? lastFix.capturedAt,
    now: new Date(),
  });
  if (!isDue) {
    return [];
  }
  const fix = { id: createId(), driverId, ...position };
  // The location queue replays newest first, so the map position is sent before the history.
  return [
    createLocationDraft(createRecordWrite(locationFixCollection, fix)),
    createMapPositionDraft(driverId, position, lastFix.revision),
  ];
}

function createMapPositionDraft(
  driverId: string,
  position: Position,
  currentRevision: number,
): EntryDraft {
  const write = createRecordWrite(driverLocationCollection, {
    id: driverId,
    driverId,
    ...position,
    revision: getNextRevision(currentRevision, new Date()),
    // The server replaces this value. Without it the local record would keep the previous fix's.
    receivedAt: position.capturedAt,
  });
  return {
    ...createLocationDraft({ ...write, serverTimeField: 'receivedAt' }),
    id: MAP_POSITION_ENTRY_ID,
  };
}

function createLocationDraft(write: DocumentWrite): EntryDraft {
  return {
    kind: 'location',
    title: 'Location',
    detail: 'Tracking fixes',
    writes: [write],
  };
}
