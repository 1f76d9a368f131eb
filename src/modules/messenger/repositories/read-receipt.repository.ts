import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import {
  conversationCollection,
  type Conversation,
} from '../../../domain/conversation';
import { getMessageCollection } from '../../../domain/message';
import { getReadReceiptCollection } from '../../../domain/read-receipt';

const NOTHING_READ = new Date(0);

/** Moves the driver's read position forward to `readUntil`, the `receivedAt` of a message. */
export function markThreadRead(
  session: DriverSession,
  conversationId: string,
  readUntil: Date,
): Promise<void> {
  return session.queue.enqueue(() => {
    const positions = getReadPositions(session, conversationId);
    if (readUntil <= positions.phone || readUntil <= positions.server) {
      return [];
    }
    return [
      {
        // The constant id makes a newer receipt replace a queued one.
        id: `read-receipt-${conversationId}`,
        kind: 'read-receipt',
        title: 'Read receipt',
        detail: '',
        writes: [
          createRecordWrite(getReadReceiptCollection(conversationId), {
            id: session.driverId,
            readUntil,
            revision: readUntil.getTime(),
          }),
        ],
      },
    ];
  });
}

/** Returns the server's count, unless it predates the phone's receipt: then the stored messages are counted. */
export function getUnreadCount(
  session: DriverSession,
  conversation: Conversation,
): number {
  const { driverId, records } = session;
  const positions = getReadPositions(session, conversation.id);
  if (positions.phone <= positions.server) {
    return conversation.unreadCounts[driverId] ?? 0;
  }
  const storedUnreadCount = records
    .getRecords(getMessageCollection(conversation.id))
    .filter(
      ({ senderId, receivedAt }) =>
        senderId !== driverId && receivedAt && receivedAt > positions.phone,
    ).length;
  const isLastMessageUnread =
    conversation.lastMessage.participantId !== driverId &&
    conversation.lastMessageAt > positions.phone;
  return Math.max(storedUnreadCount, isLastMessageUnread ? 1 : 0);
}

function getReadPositions(
  { driverId, records }: DriverSession,
  conversationId: string,
): { phone: Date; server: Date } {
  const receipt = records.getRecord(
    getReadReceiptCollection(conversationId),
    driverId,
  );
  const conversation = records.getRecord(
    conversationCollection,
    conversationId,
  );
  return {
    phone: receipt?.readUntil ?? NOTHING_READ,
    server: conversation?.readPositions[driverId] ?? NOTHING_READ,
  };
}
