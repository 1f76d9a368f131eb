import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import {
  CONTROLLER_PARTICIPANT_ID,
  conversationCollection,
  getParticipantId,
  getParticipantIds,
  type Conversation,
} from '../../../src/domain/conversation';
import { getMessageCollection } from '../../../src/domain/message';
import { noticeCollection, type Notice } from '../../../src/domain/notice';
import { hasFields } from '../firestore/has-fields';
import {
  getCollectionReference,
  readRecord,
  readRecords,
  writeRecord,
} from '../firestore/records';
import { getMessagePreview } from '../notices/message-preview';
import { createMessageNotice } from '../notices/notices';
import {
  getOtherParticipantId,
  readParticipant,
} from './conversation-participant';

/** Stores the thread's summary if it has changed, and raises the notice for `newMessageId`. */
export function recomputeConversation(
  conversationId: string,
  newMessageId?: string,
): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const conversation = await deriveConversation(transaction, conversationId);
    if (conversation === null) {
      return;
    }
    const notice = newMessageId
      ? await deriveNotice(transaction, conversation, newMessageId)
      : null;
    const stored = await readRecord(
      transaction,
      conversationCollection,
      conversationId,
    );
    if (stored === null || !hasFields(stored, conversation)) {
      writeRecord(transaction, conversationCollection, conversation);
    }
    if (notice !== null) {
      writeRecord(transaction, noticeCollection, notice);
    }
  });
}

/** Returns null if the thread is empty or one of its drivers has been purged. */
async function deriveConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<Conversation | null> {
  const messageCollection = getMessageCollection(conversationId);
  const newestMessages = await readRecords(
    transaction,
    messageCollection,
    getCollectionReference(messageCollection)
      .orderBy('receivedAt', 'desc')
      .orderBy('sentAt', 'desc')
      .limit(1),
  );
  const lastMessage = newestMessages.at(0);
  if (!lastMessage?.receivedAt) {
    return null;
  }
  const participantIds = getParticipantIds(conversationId);
  const participants = await Promise.all(
    participantIds.map(id => readParticipant(transaction, conversationId, id)),
  );
  if (!participants.every(participant => participant !== null)) {
    return null;
  }
  return {
    id: conversationId,
    participantIds,
    participantNames: Object.fromEntries(
      participants.map(({ id, name }) => [id, name]),
    ),
    lastMessage: {
      participantId: getParticipantId(conversationId, lastMessage.senderId),
      preview: getMessagePreview(lastMessage.body),
    },
    lastMessageAt: lastMessage.receivedAt,
    unreadCounts: Object.fromEntries(
      participants.map(({ id, unreadCount }) => [id, unreadCount]),
    ),
    readPositions: Object.fromEntries(
      participants.flatMap(({ id, readUntil }) =>
        readUntil ? [[id, readUntil]] : [],
      ),
    ),
  };
}

/** Returns null if the message is for the controllers or its notice is already stored. */
async function deriveNotice(
  transaction: Transaction,
  { id: conversationId, participantNames }: Conversation,
  messageId: string,
): Promise<Notice | null> {
  const message = await readRecord(
    transaction,
    getMessageCollection(conversationId),
    messageId,
  );
  if (message === null) {
    return null;
  }
  const recipientId = getOtherParticipantId(
    conversationId,
    getParticipantId(conversationId, message.senderId),
  );
  if (recipientId === CONTROLLER_PARTICIPANT_ID) {
    return null;
  }
  // A driver is named by the company's record; only a controller's senderName is trusted.
  const senderName = participantNames[message.senderId] ?? message.senderName;
  const notice = createMessageNotice(
    { ...message, senderName },
    recipientId,
    new Date(),
  );
  const stored = await readRecord(transaction, noticeCollection, notice.id);
  return stored === null ? notice : null;
}
