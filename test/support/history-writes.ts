import { createRecordWrite } from '../../src/core/sync/document-write';
import { bookingCollection, getBookingStatus } from '../../src/domain/booking';
import {
  conversationCollection,
  getConversationId,
} from '../../src/domain/conversation';
import { driverLocationCollection } from '../../src/domain/driver-location';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { journeyCollection } from '../../src/domain/journey';
import { loadAlertCollection } from '../../src/domain/load-alert';
import { locationFixCollection } from '../../src/domain/location-fix';
import { mediaItemCollection } from '../../src/domain/media-item';
import { getMessageCollection } from '../../src/domain/message';
import { milestoneEventCollection } from '../../src/domain/milestone';
import { createLapseNotice, noticeCollection } from '../../src/domain/notice';
import { podCollection } from '../../src/domain/pod';
import {
  buildAcceptedBooking,
  buildDeliveryStop,
  buildJourney,
  buildLoadAlert,
  buildMediaItem,
  buildMessage,
  buildMilestoneEvent,
  buildPod,
  buildPosition,
  buildStop,
  listRouteMilestones,
} from './builders';
import { CONTROLLER } from './message-fixtures';

/** More than one page of every query that the app makes. */
export const LONG_HISTORY = {
  pastBookingCount: 5000,
  alertCount: 500,
  journeyCount: 200,
  coworkerCount: 50,
  messageCount: 500,
  /** Of each of: notices, fixes, milestone events, pods and media items. */
  otherRecordCount: 200,
};

/** Returns an accepted booking that has its first `milestoneCount` milestones. The stop ids are `stop-<seq>`. */
export function buildRouteBooking({
  stopCount = 2,
  pickupCount = 1,
  milestoneCount = stopCount * 2,
  updatedAt = new Date(),
  ...overrides
}) {
  const stops = Array.from({ length: stopCount }, (_, index) =>
    (index < pickupCount ? buildStop : buildDeliveryStop)({
      id: `stop-${index + 1}`,
      seq: index + 1,
    }),
  );
  const milestones = listRouteMilestones(stops)
    .slice(0, milestoneCount)
    .map((milestone, index) => ({
      ...milestone,
      occurredAt: new Date(
        updatedAt.getTime() - (milestoneCount - index) * MINUTE_MS,
      ),
    }));
  const booking = buildAcceptedBooking({
    stops,
    milestones,
    updatedAt,
    ...overrides,
  });
  return { ...booking, status: getBookingStatus(booking, milestones) };
}

/** Returns the writes that store a driver's history, including the documents that Functions derive. */
export function buildHistoryWrites(driverId: string, size = LONG_HISTORY) {
  function buildWrites(collection, count: number, buildRecord) {
    return Array.from({ length: count }, (_, index) =>
      createRecordWrite(collection, {
        ...buildRecord(index),
        id: `${driverId}-${index}`,
        driverId,
      }),
    );
  }
  const coworkers = Array.from({ length: size.coworkerCount }, (_, index) => ({
    id: `coworker-${index}`,
    name: `Co-worker ${index}`,
  }));

  return [
    buildWrites(bookingCollection, size.pastBookingCount, index =>
      buildRouteBooking({
        reference: `MP-${10_000 + index}`,
        updatedAt: getPastTime(index),
      }),
    ),
    buildWrites(loadAlertCollection, size.alertCount, index =>
      buildLoadAlert({
        status: index % 2 === 0 ? 'new' : 'saved',
        receivedAt: getPastTime(index),
      }),
    ),
    buildWrites(journeyCollection, size.journeyCount, index =>
      buildJourney({ departAt: new Date(Date.now() + (index + 1) * HOUR_MS) }),
    ),
    buildWrites(noticeCollection, size.otherRecordCount, index =>
      createLapseNotice(driverId, getPastTime(index)),
    ),
    buildWrites(locationFixCollection, size.otherRecordCount, index =>
      buildPosition({ capturedAt: getPastTime(index) }),
    ),
    buildWrites(milestoneEventCollection, size.otherRecordCount, index =>
      buildMilestoneEvent({ bookingId: `${driverId}-${index}` }),
    ),
    buildWrites(podCollection, size.otherRecordCount, index =>
      buildPod({ bookingId: `${driverId}-${index}` }),
    ),
    buildWrites(mediaItemCollection, size.otherRecordCount, index =>
      buildMediaItem({ bookingId: `${driverId}-${index}` }),
    ),
    createRecordWrite(driverLocationCollection, {
      ...buildPosition(),
      id: driverId,
      driverId,
      revision: 0,
    }),
    // Each thread is shorter and older than the one before it.
    [CONTROLLER, ...coworkers].flatMap((sender, index) =>
      buildThreadWrites(driverId, sender, {
        messageCount: Math.ceil(size.messageCount / (index + 1) ** 2),
        lastMessageAt: getPastTime(index),
      }),
    ),
  ].flat();
}

/** Returns a thread from `sender` that the driver has read to its end. */
function buildThreadWrites(
  driverId: string,
  sender: { id: string; name: string },
  { messageCount, lastMessageAt },
) {
  const conversationId = getConversationId(sender.id, driverId);
  const body = 'The customer asks for a call ten minutes before you arrive.';
  const messageWrites = Array.from({ length: messageCount }, (_, index) => {
    const sentAt = new Date(lastMessageAt.getTime() - index * MINUTE_MS);
    return createRecordWrite(
      getMessageCollection(conversationId),
      buildMessage({
        id: `message-${index}`,
        conversationId,
        senderId: sender.id,
        senderName: sender.name,
        body,
        sentAt,
        receivedAt: sentAt,
      }),
    );
  });
  return [
    ...messageWrites,
    createRecordWrite(conversationCollection, {
      id: conversationId,
      participantIds: [sender.id, driverId],
      participantNames: { [sender.id]: sender.name, [driverId]: 'Alex Hart' },
      lastMessage: { participantId: sender.id, preview: body },
      lastMessageAt,
      unreadCounts: {},
      readPositions: { [driverId]: lastMessageAt },
    }),
  ];
}

function getPastTime(index: number) {
  return new Date(Date.now() - (index + 1) * HOUR_MS);
}
