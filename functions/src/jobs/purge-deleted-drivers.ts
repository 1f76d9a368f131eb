import { getAuth } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';
import { bookingCollection } from '../../../src/domain/booking';
import {
  conversationCollection,
  getParticipantIds,
} from '../../../src/domain/conversation';
import { driverCollection } from '../../../src/domain/driver';
import { driverLocationCollection } from '../../../src/domain/driver-location';
import { driverProfileCollection } from '../../../src/domain/driver-profile';
import { DAY_MS } from '../../../src/domain/duration';
import { journeyCollection } from '../../../src/domain/journey';
import { loadAlertCollection } from '../../../src/domain/load-alert';
import { locationFixCollection } from '../../../src/domain/location-fix';
import { MEDIA_CHUNK_COLLECTION_PATH } from '../../../src/domain/media-chunk';
import { mediaItemCollection } from '../../../src/domain/media-item';
import { getMessageCollection } from '../../../src/domain/message';
import { milestoneEventCollection } from '../../../src/domain/milestone';
import { noticeCollection } from '../../../src/domain/notice';
import { podCollection } from '../../../src/domain/pod';
import { getReadReceiptCollection } from '../../../src/domain/read-receipt';
import { cancelOpenBookings } from '../bookings/cancellation';
import {
  deleteDocuments,
  queryIdsByDate,
  queryIdsByField,
  readPages,
  updateDocuments,
} from '../firestore/pages';
import {
  getCollectionReference,
  getDocumentReference,
} from '../firestore/records';

/** Leaves a daily job a second attempt within the 30 days that drivers are promised. */
const PURGE_DELAY_MS = 28 * DAY_MS;

/** Replaces `driverId` in the delivery evidence of every purged driver. */
export const PURGED_DRIVER_ID = 'deleted-driver';

/** Purges every driver whose deletion request is at least PURGE_DELAY_MS old at `now`. */
export async function purgeDeletedDrivers(now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - PURGE_DELAY_MS);
  const query = queryIdsByDate(
    driverCollection,
    'deletionRequestedAt',
    '<=',
    cutoff,
  );
  const errorsByDriverId = new Map<string, unknown>();
  for await (const references of readPages(query)) {
    for (const { id } of references) {
      // One driver's failure must not delay the others.
      await purgeDriver(id, now).catch(error =>
        errorsByDriverId.set(id, error),
      );
    }
  }
  if (errorsByDriverId.size > 0) {
    throw new AggregateError(
      errorsByDriverId.values(),
      `Cannot purge driverId ${[...errorsByDriverId.keys()].join(', ')}`,
    );
  }
}

/** Each step is idempotent and the driver document goes last, so the next run resumes an interrupted purge. */
async function purgeDriver(driverId: string, now: Date): Promise<void> {
  await cancelOpenBookings(driverId, now);
  await anonymizeDeliveryEvidence(driverId);
  await deletePersonalRecords(driverId);
  await deleteConversations(driverId);
  await deleteAuthUser(driverId);
  await getDocumentReference(driverCollection, driverId).delete();
}

function queryOwnedIds(collection: { path: string }, driverId: string): Query {
  return queryIdsByField(collection, 'driverId', driverId);
}

async function anonymizeDeliveryEvidence(driverId: string): Promise<void> {
  const evidence = [
    { collection: bookingCollection, clearedFields: { journeyId: null } },
    {
      collection: milestoneEventCollection,
      clearedFields: { lat: null, lng: null, fixCapturedAt: null },
    },
    { collection: podCollection },
    { collection: mediaItemCollection },
    { collection: { path: MEDIA_CHUNK_COLLECTION_PATH } },
  ];
  for (const { collection, clearedFields } of evidence) {
    await updateDocuments(queryOwnedIds(collection, driverId), {
      ...clearedFields,
      driverId: PURGED_DRIVER_ID,
    });
  }
}

async function deleteConversations(driverId: string): Promise<void> {
  // Unlike a query, listDocuments also finds a thread that has no summary document.
  const references = await getCollectionReference(
    conversationCollection,
  ).listDocuments();
  const ownReferences = references.filter(({ id }) =>
    getParticipantIds(id).includes(driverId),
  );
  for (const reference of ownReferences) {
    const { id } = reference;
    for (const collection of [
      getMessageCollection(id),
      getReadReceiptCollection(id),
    ]) {
      await deleteDocuments(getCollectionReference(collection).select());
    }
    // A co-worker's notices name the driver and quote the messages.
    await deleteDocuments(queryIdsByField(noticeCollection, 'targetId', id));
    await reference.delete();
  }
}

async function deletePersonalRecords(driverId: string): Promise<void> {
  for (const collection of [
    locationFixCollection,
    journeyCollection,
    loadAlertCollection,
    noticeCollection,
  ]) {
    await deleteDocuments(queryOwnedIds(collection, driverId));
  }
  await getDocumentReference(driverLocationCollection, driverId).delete();
  await getDocumentReference(driverProfileCollection, driverId).delete();
}

async function deleteAuthUser(userId: string): Promise<void> {
  // Unlike deleteUser, deleteUsers succeeds for a user that an earlier run deleted.
  const { errors } = await getAuth().deleteUsers([userId]);
  if (errors.length > 0) {
    throw new Error(`Cannot delete Auth user ${userId}`, {
      cause: errors[0].error,
    });
  }
}
