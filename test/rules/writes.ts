/** A valid write for each collection, owned by DRIVER_ID. Overrides may be invalid on purpose. */
import {
  Bytes,
  serverTimestamp,
  type DocumentData,
} from 'firebase/firestore/lite';
import { getMediaChunkPath } from '../../src/domain/media-chunk';
import { createLapseNotice } from '../../src/domain/notice';
import {
  BASE_TIME,
  buildAcceptedBooking,
  buildDriver,
  buildJourney,
  buildLoadAlert,
  buildMediaItem,
  buildMessage,
  buildMilestoneEvent,
  buildPod,
  buildPosition,
  DRIVER_ID,
  omitId,
} from '../support/builders';

export const OTHER_DRIVER_ID = 'driver-2';
export const CONTROLLER_ID = 'controller-user-1';
export const CONVERSATION_ID = `controller_${DRIVER_ID}`;

export interface Write {
  path: string;
  fields: DocumentData;
}

function createWrite(
  collectionPath: string,
  record: DocumentData & { id: string },
): Write {
  return { path: `${collectionPath}/${record.id}`, fields: omitId(record) };
}

export function buildDriverWrite(overrides = {}) {
  return createWrite('drivers', buildDriver(overrides));
}

export function buildProfileWrite() {
  return createWrite('driverProfiles', {
    id: DRIVER_ID,
    name: 'Al',
    companyName: 'Al',
    sortName: 'al',
    searchPrefixes: ['a', 'al'],
  });
}

export function buildLocationWrite(overrides = {}) {
  return createWrite('driverLocations', {
    id: DRIVER_ID,
    driverId: DRIVER_ID,
    ...buildPosition(),
    revision: 1,
    receivedAt: serverTimestamp(),
    ...overrides,
  });
}

export function buildFixWrite(overrides = {}) {
  return createWrite('locationFixes', {
    id: 'fix-1',
    driverId: DRIVER_ID,
    ...buildPosition(),
    ...overrides,
  });
}

export function buildJourneyWrite(overrides = {}) {
  return createWrite('journeys', buildJourney(overrides));
}

export function buildLoadAlertWrite(overrides = {}) {
  return createWrite('loadAlerts', buildLoadAlert(overrides));
}

/** An accepted booking, as the server stores it. */
export function buildBookingWrite(overrides = {}) {
  return createWrite('bookings', {
    ...buildAcceptedBooking(overrides),
    stopKinds: { 'pickup-1': 'pickup', 'delivery-1': 'delivery' },
  });
}

export function buildOfferWrite(overrides = {}) {
  return buildBookingWrite({
    status: 'offered',
    offerResponse: null,
    respondedAt: null,
    ...overrides,
  });
}

export function buildOfferResponseWrite(overrides = {}) {
  return createWrite('bookings', {
    id: 'booking-1',
    offerResponse: 'accepted',
    respondedAt: BASE_TIME,
    ...overrides,
  });
}

export function buildEventWrite(overrides = {}) {
  return createWrite('milestoneEvents', buildMilestoneEvent(overrides));
}

export function buildPodWrite(overrides = {}) {
  return createWrite('pods', buildPod(overrides));
}

export function buildRefusedPodWrite(overrides = {}) {
  return buildPodWrite({
    deliveryOutcome: 'refused',
    signerName: null,
    signatureKey: null,
    photoKey: 'media-1.jpg',
    caption: 'Gate closed',
    ...overrides,
  });
}

export function buildPodEventWrite(overrides = {}) {
  return buildEventWrite({
    id: 'pod-1',
    stopId: 'delivery-1',
    type: 'pod',
    ...overrides,
  });
}

export function buildMediaItemWrite(overrides = {}) {
  return createWrite('mediaItems', { ...buildMediaItem(), ...overrides });
}

export function buildChunkWrite(overrides = {}): Write {
  const fields = {
    driverId: DRIVER_ID,
    bookingId: 'booking-1',
    remoteKey: 'media-1.jpg',
    index: 0,
    chunkCount: 1,
    bytes: createBytes(3),
    ...overrides,
  };
  return { path: getMediaChunkPath(fields.remoteKey, fields.index), fields };
}

export function createBytes(byteCount: number) {
  return Bytes.fromUint8Array(new Uint8Array(byteCount));
}

export function buildNoticeWrite() {
  return createWrite('notifications', createLapseNotice(DRIVER_ID, BASE_TIME));
}

export function buildConversationWrite(id = CONVERSATION_ID) {
  return createWrite('conversations', {
    id,
    participantIds: id.split('_'),
    lastMessageAt: BASE_TIME,
  });
}

export function buildMessageWrite(
  overrides = {},
  conversationId = CONVERSATION_ID,
) {
  return createWrite(`conversations/${conversationId}/messages`, {
    ...buildMessage({ conversationId }),
    receivedAt: serverTimestamp(),
    ...overrides,
  });
}

export function buildReceiptWrite(
  overrides = {},
  conversationId = CONVERSATION_ID,
) {
  return createWrite(`conversations/${conversationId}/readReceipts`, {
    id: DRIVER_ID,
    readUntil: BASE_TIME,
    revision: BASE_TIME.getTime(),
    ...overrides,
  });
}
