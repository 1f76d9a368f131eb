/** Fixtures for a driver who has used every feature. */
import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { recomputeBooking } from '../../functions/src/triggers/recompute-booking';
import { recomputeConversation } from '../../functions/src/triggers/recompute-conversation';
import { recomputeDriverVisibility } from '../../functions/src/triggers/recompute-driver-visibility';
import { getConversationId } from '../../src/domain/conversation';
import { driverLocationCollection } from '../../src/domain/driver-location';
import { loadAlertCollection } from '../../src/domain/load-alert';
import { locationFixCollection } from '../../src/domain/location-fix';
import { getMediaChunkPath } from '../../src/domain/media-chunk';
import { mediaItemCollection } from '../../src/domain/media-item';
import { getMessageCollection } from '../../src/domain/message';
import { milestoneEventCollection } from '../../src/domain/milestone';
import { createLapseNotice, noticeCollection } from '../../src/domain/notice';
import { podCollection } from '../../src/domain/pod';
import { getReadReceiptCollection } from '../../src/domain/read-receipt';
import {
  BASE_TIME,
  buildLoadAlert,
  buildMediaItem,
  buildMessage,
  buildMilestoneEvent,
  buildPod,
  buildPosition,
} from '../support/builders';
import { storeNewDriver, storeRecords } from './admin-project';
import {
  storeAllMilestones,
  storeNewBooking,
  storeNewJourney,
} from './booking-fixtures';

export function storeFixes(driverId: string, fixCount: number) {
  const fixes = Array.from({ length: fixCount }, () => ({
    id: randomUUID(),
    driverId,
    ...buildPosition(),
  }));
  return storeRecords(locationFixCollection, ...fixes);
}

/** Stores a message and its sender's receipt, with the summary and notice that the trigger derives. */
export async function storeMessage(
  conversationId: string,
  sender: { id: string; name: string },
) {
  const message = buildMessage({
    id: randomUUID(),
    conversationId,
    senderId: sender.id,
    senderName: sender.name,
    receivedAt: BASE_TIME,
  });
  await storeRecords(getMessageCollection(conversationId), message);
  await storeReceipt(conversationId, sender.id);
  await recomputeConversation(conversationId, message.id);
}

export function storeReceipt(conversationId: string, userId: string) {
  return storeRecords(getReadReceiptCollection(conversationId), {
    id: userId,
    readUntil: BASE_TIME,
    revision: BASE_TIME.getTime(),
  });
}

/** Stores a completed booking, and returns the paths of its documents. */
async function storeDeliveryEvidence(driverId: string) {
  const journeyId = await storeNewJourney({ driverId });
  const booking = await storeNewBooking({ driverId, journeyId });
  const owner = { driverId, bookingId: booking.id };
  const id = randomUUID();
  const mediaItem = buildMediaItem({ id, ...owner });
  const { remoteKey } = mediaItem;
  const paths = {
    booking: `bookings/${booking.id}`,
    podEvent: `milestoneEvents/${id}`,
    pod: `pods/${id}`,
    mediaItem: `mediaItems/${id}`,
    mediaChunk: getMediaChunkPath(remoteKey, 0),
  };
  await storeAllMilestones(booking);
  await storeRecords(
    milestoneEventCollection,
    buildMilestoneEvent({
      id,
      ...owner,
      stopId: 'delivery-1',
      type: 'pod',
      lat: 53,
      lng: -2,
      fixCapturedAt: BASE_TIME,
    }),
  );
  await storeRecords(podCollection, buildPod({ id, ...owner }));
  await storeRecords(mediaItemCollection, mediaItem);
  await getFirestore()
    .doc(paths.mediaChunk)
    .set({
      ...owner,
      remoteKey,
      index: 0,
      chunkCount: 1,
      bytes: Buffer.from('jpeg'),
    });
  await recomputeBooking(booking.id);
  return paths;
}

export async function storeDriverWithHistory(
  name: string,
  companyName: string,
) {
  const id = await storeNewDriver({ name, companyName });
  const email = `${randomUUID()}@example.test`;
  const conversationId = getConversationId(id, 'controller');
  await getAuth().createUser({ uid: id, email });
  await recomputeDriverVisibility(id);
  await storeFixes(id, 3);
  await storeRecords(driverLocationCollection, {
    id,
    driverId: id,
    ...buildPosition(),
    revision: 1,
  });
  await storeRecords(
    loadAlertCollection,
    buildLoadAlert({ id: randomUUID(), driverId: id }),
  );
  await storeRecords(noticeCollection, createLapseNotice(id, BASE_TIME));
  await storeMessage(conversationId, { id, name });
  await storeMessage(conversationId, { id: 'controller-user-1', name: 'Dana' });
  const openBooking = await storeNewBooking({ driverId: id });
  const evidencePaths = await storeDeliveryEvidence(id);
  return { id, name, companyName, email, openBooking, evidencePaths };
}
