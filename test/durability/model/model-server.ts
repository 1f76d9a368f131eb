import { RefusedRequestError } from '../../../src/core/errors';
import type {
  DocumentFields,
  DocumentWrite,
} from '../../../src/core/interfaces/remote-database.interface';
import { splitDocumentPath } from '../../../src/core/sync/document-write';
import {
  bookingCollection,
  getBookingStatus,
  isActiveStatus,
  type Booking,
} from '../../../src/domain/booking';
import { driverCollection } from '../../../src/domain/driver';
import { loadAlertCollection } from '../../../src/domain/load-alert';
import {
  getEarliestMilestones,
  milestoneEventCollection,
} from '../../../src/domain/milestone';
import { FakeDatabase } from '../../fakes/fake-database';
import {
  BASE_TIME,
  buildBooking,
  buildDriver,
  buildLoadAlert,
} from '../../support/builders';
import { getCollectionName, getOwnerId, isChangeAllowed } from './model-rules';

/** An in-memory Firestore with the rules, the booking trigger and the controller's actions. Its clock is its own. */
export class ModelServer {
  readonly database = new FakeDatabase();
  /** The paths of writes that arrived with the credentials of a driver who does not own them. */
  readonly foreignWritePaths: string[] = [];
  /** Stands in for a rule that the app does not expect. */
  refusedCollectionName: string | null = null;
  hasInjectedRefusal = false;
  private timeMs = BASE_TIME.getTime();

  registerDriver(driverId: string) {
    this.database.putRecords(driverCollection, [buildDriver({ id: driverId })]);
    this.database.putRecords(loadAlertCollection, [
      buildLoadAlert({ id: `alert-${driverId}`, driverId }),
    ]);
    this.offerBooking(driverId);
  }

  setApproval(driverId: string, approved: boolean) {
    const fields = this.database.fieldsByPath.get(`drivers/${driverId}`);
    this.database.putRecords(driverCollection, [
      { ...fields, id: driverId, approved },
    ]);
  }

  offerBooking(driverId: string) {
    const id = `booking-${this.getRecords(bookingCollection.path).length}`;
    this.database.putRecords(bookingCollection, [
      buildBooking({ id, driverId }),
    ]);
  }

  cancelOldestBooking(driverId: string) {
    const booking = this.getRecords(bookingCollection.path)
      .map(storedBooking => this.recomputeBooking(storedBooking))
      .find(
        candidate =>
          candidate.driverId === driverId && isActiveStatus(candidate.status),
      );
    if (booking) {
      this.saveBooking({
        ...booking,
        status: 'cancelled',
        cancelledAt: this.getNextTime(),
      });
    }
  }

  runBookingTriggers() {
    for (const storedBooking of this.getRecords(bookingCollection.path)) {
      const booking = this.recomputeBooking(storedBooking);
      if (
        booking.status !== storedBooking.status ||
        booking.milestones.length !== storedBooking.milestones.length
      ) {
        this.saveBooking(booking);
      }
    }
  }

  getRecords(collectionPath: string) {
    return [...this.database.fieldsByPath]
      .filter(
        ([path]) => splitDocumentPath(path).collectionPath === collectionPath,
      )
      .map(([path, fields]) => ({ ...fields, id: splitDocumentPath(path).id }));
  }

  /** Applies all of the writes or, if the rules refuse one of them, none. */
  async commitWrites(
    userId: string | null,
    requestedWrites: readonly DocumentWrite[],
  ) {
    const time = this.getNextTime();
    const writes = requestedWrites.map(({ path, fields, serverTimeField }) => ({
      path,
      fields: serverTimeField ? { ...fields, [serverTimeField]: time } : fields,
    }));
    const changes = this.getChanges(writes);
    for (const { path, after } of changes) {
      if (userId !== null && getOwnerId(after) !== userId) {
        this.foreignWritePaths.push(path);
      }
    }
    const isRefusalInjected =
      (userId !== null && !this.isApproved(userId)) ||
      writes.some(
        ({ path }) => getCollectionName(path) === this.refusedCollectionName,
      );
    this.hasInjectedRefusal ||= isRefusalInjected;
    if (
      isRefusalInjected ||
      !changes.every(change => isChangeAllowed(userId, change))
    ) {
      throw new RefusedRequestError('permission-denied');
    }
    await this.database.commitWrites(writes);
  }

  async getDocument(userId: string | null, path: string) {
    const fields = this.database.fieldsByPath.get(path) ?? null;
    const isOwnOrMissing = fields === null || getOwnerId(fields) === userId;
    if (
      path !== `drivers/${userId}` &&
      !(isOwnOrMissing && this.isApproved(userId))
    ) {
      throw new RefusedRequestError('permission-denied');
    }
    return fields;
  }

  private getChanges(writes: DocumentWrite[]) {
    const { fieldsByPath } = this.database;
    const afterByPath = new Map<string, DocumentFields>();
    const getAfter = (path: string) =>
      afterByPath.get(path) ?? fieldsByPath.get(path);
    for (const { path, fields } of writes) {
      afterByPath.set(path, { ...getAfter(path), ...fields });
    }
    return [...afterByPath].map(([path, after]) => ({
      path,
      before: fieldsByPath.get(path),
      after,
      getAfter,
    }));
  }

  private isApproved(userId: string | null) {
    return (
      this.database.fieldsByPath.get(`drivers/${userId}`)?.approved === true
    );
  }

  private recomputeBooking(booking: Booking): Booking {
    const events = this.getRecords(milestoneEventCollection.path).filter(
      event => event.bookingId === booking.id,
    );
    const milestones = getEarliestMilestones(events).map(
      ({ stopId, type, occurredAt }) => ({ stopId, type, occurredAt }),
    );
    return {
      ...booking,
      milestones,
      status: getBookingStatus(booking, milestones),
    };
  }

  private saveBooking(booking: Booking) {
    this.database.putRecords(bookingCollection, [
      { ...booking, updatedAt: this.getNextTime() },
    ]);
  }

  private getNextTime() {
    this.timeMs += 1;
    return new Date(this.timeMs);
  }
}
