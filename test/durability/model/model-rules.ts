import { isDeepStrictEqual } from 'node:util';
import type { DocumentFields } from '../../../src/core/interfaces/remote-database.interface';

/** One document of a commit. Like Firestore's rules, these see only the states before and after the whole commit. */
interface DocumentChange {
  path: string;
  before: DocumentFields | undefined;
  after: DocumentFields;
  getAfter: (path: string) => DocumentFields | undefined;
}

/** The conditions of firestore.rules that depend on order and repetition. test/rules covers keys, types and ranges. */
const RULE_BY_COLLECTION: Record<string, (change: DocumentChange) => boolean> =
  {
    bookings: change => isReplay(change) || isFirstOfferResponse(change),
    driverLocations: change =>
      isCreation(change) ||
      hasGreaterRevision(change, 'revision') ||
      isDeepStrictEqual(change.after, {
        ...change.before,
        receivedAt: change.after.receivedAt,
      }),
    drivers: change =>
      isReplay(change) || hasGreaterRevision(change, 'availabilityRevision'),
    journeys: change =>
      isCreationOrReplay(change) || hasGreaterRevision(change, 'revision'),
    loadAlerts: change =>
      isReplay(change) || hasGreaterRevision(change, 'revision'),
    locationFixes: isCreationOrReplay,
    mediaChunks: isCreationOrReplay,
    mediaItems: isCreationOrReplay,
    messages: isCreation,
    milestoneEvents: change =>
      isReplay(change) || isCreationForOpenBooking(change),
    pods: change => isReplay(change) || isCreationForOpenBooking(change),
  };

export function isChangeAllowed(userId: string, change: DocumentChange) {
  return (
    getOwnerId(change.after) === userId &&
    RULE_BY_COLLECTION[getCollectionName(change.path)](change)
  );
}

export function getOwnerId(fields: DocumentFields) {
  return fields.driverId ?? fields.senderId ?? fields.authId;
}

export function getCollectionName(documentPath: string) {
  return documentPath.split('/').at(-2);
}

function isCreation({ before }: DocumentChange) {
  return before === undefined;
}

function isReplay({ before, after }: DocumentChange) {
  return isDeepStrictEqual(before, after);
}

function isCreationOrReplay(change: DocumentChange) {
  return isCreation(change) || isReplay(change);
}

function hasGreaterRevision({ before, after }: DocumentChange, field: string) {
  return after[field] > before[field];
}

function isFirstOfferResponse({ before }: DocumentChange) {
  return before.offerResponse === null && before.cancelledAt === null;
}

function isCreationForOpenBooking(change: DocumentChange) {
  const booking = change.getAfter(`bookings/${change.after.bookingId}`);
  return (
    isCreation(change) &&
    booking.offerResponse === 'accepted' &&
    booking.cancelledAt === null
  );
}
