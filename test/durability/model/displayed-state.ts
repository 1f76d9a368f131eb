import type { DriverSession } from '../../../src/core/session/driver-session';
import { bookingCollection } from '../../../src/domain/booking';
import {
  CONTROLLER_PARTICIPANT_ID,
  getConversationId,
} from '../../../src/domain/conversation';
import { driverCollection } from '../../../src/domain/driver';
import { driverLocationCollection } from '../../../src/domain/driver-location';
import { journeyCollection } from '../../../src/domain/journey';
import { loadAlertCollection } from '../../../src/domain/load-alert';
import { mediaItemCollection } from '../../../src/domain/media-item';
import { getMessageCollection } from '../../../src/domain/message';
import { milestoneEventCollection } from '../../../src/domain/milestone';
import { podCollection } from '../../../src/domain/pod';
import { getOwnerId } from './model-rules';

export function getControllerConversationId(driverId: string) {
  return getConversationId(driverId, CONTROLLER_PARTICIPANT_ID);
}

export function getDisplayedCollections(driverId: string) {
  return [
    bookingCollection,
    driverCollection,
    driverLocationCollection,
    journeyCollection,
    loadAlertCollection,
    mediaItemCollection,
    getMessageCollection(getControllerConversationId(driverId)),
    milestoneEventCollection,
    podCollection,
  ];
}

/** Returns the records that screens read, by document path. */
export function readDisplayedRecords({ driverId, records }: DriverSession) {
  const recordByPath = new Map();
  for (const collection of getDisplayedCollections(driverId)) {
    for (const record of records.getRecords(collection)) {
      recordByPath.set(`${collection.path}/${record.id}`, record);
    }
  }
  return recordByPath;
}

/** Compares each state that one driver's screens could show with the one before it. */
export class DisplayMonitor {
  readonly regressions: string[] = [];
  readonly foreignRecordPaths: string[] = [];
  /** Discarding a failed entry undoes its writes by design. */
  readonly exemptPaths = new Set<string>();
  private previousRecordByPath = new Map();
  private previousSession: DriverSession | null = null;

  observeSession(session: DriverSession) {
    const recordByPath = readDisplayedRecords(session);
    for (const [path, record] of recordByPath) {
      if (getOwnerId(record) !== session.driverId) {
        this.foreignRecordPaths.push(path);
      }
    }
    for (const [path, previous] of this.previousRecordByPath) {
      const current = recordByPath.get(path);
      // A snapshot is shown before it is on disk, so a restart can precede the server's latest changes.
      const regression =
        findDriverRegression(path, previous, current) ??
        (session === this.previousSession
          ? findServerRegression(previous, current)
          : null);
      if (regression !== null && !this.exemptPaths.has(path)) {
        this.regressions.push(`${path} ${regression}`);
      }
    }
    this.previousRecordByPath = recordByPath;
    this.previousSession = session;
  }
}

/** Covers what the driver has done, which no fault may undo. */
function findDriverRegression(path: string, previous, current) {
  if (path.startsWith(bookingCollection.path)) {
    return previous.offerResponse && !current?.offerResponse
      ? 'lost its offerResponse'
      : null;
  }
  if (getRevision(previous) !== undefined) {
    return (getRevision(current) ?? 0) < getRevision(previous)
      ? 'has a lower revision'
      : null;
  }
  if (current === undefined) {
    return 'disappeared';
  }
  return previous.syncState === 'synced' && current.syncState !== 'synced'
    ? 'is unsent again'
    : null;
}

function findServerRegression(previous, current) {
  if (current === undefined) {
    return 'disappeared';
  }
  if (previous.cancelledAt && !current.cancelledAt) {
    return 'is no longer cancelled';
  }
  return current.milestones?.length < previous.milestones?.length
    ? 'lost a milestone'
    : null;
}

function getRevision(record): number | undefined {
  return record?.revision ?? record?.availabilityRevision;
}
