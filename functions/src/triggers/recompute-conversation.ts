import type { Transaction } from 'firebase-admin/firestore';
import {
  conversationCollection,
  getParticipantId,
  getParticipantIds,
  type Conversation,
} from '../../../src/domain/conversation';
import { getMessageCollection } from '../../../src/domain/message';
import { hasFields } from '../firestore/has-fields';
import { updateRecordOptimistically } from '../firestore/optimistic-update';
import { getCollectionReference, readRecords } from '../firestore/records';
import { getMessagePreview } from '../notices/message-preview';
import { readParticipant } from './conversation-participant';

/** Stores the thread's summary if it has changed. */
export async function recomputeConversation(
  conversationId: string,
): Promise<void> {
  await updateRecordOptimistically(
    conversationCollection,
    conversationId,
    async (transaction, stored) => {
      const summary = await deriveSummary(transaction, conversationId);
      return stored && summary && hasFields(stored, summary) ? null : summary;
    },
  );
}

/** Returns null if the thread is empty or one of its drivers has been purged. */
async function deriveSummary(
  transaction: Transaction,
  conversationId: string,
): Promise<Omit<Conversation, 'id'> | null> {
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
