import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import {
  CONTROLLER_PARTICIPANT_ID,
  conversationCollection,
  getParticipantId,
} from '../../../src/domain/conversation';
import { getMessageCollection } from '../../../src/domain/message';
import { noticeCollection, type Notice } from '../../../src/domain/notice';
import { readRecord, writeRecord } from '../firestore/records';
import { createMessageNotice } from '../notices/notices';
import { getOtherParticipantId } from './conversation-participant';

/** Notifies the driver who receives the message, once. The thread's summary must be stored first. */
export function raiseMessageNotice(
  conversationId: string,
  messageId: string,
): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const notice = await deriveNotice(transaction, conversationId, messageId);
    if (notice !== null) {
      writeRecord(transaction, noticeCollection, notice);
    }
  });
}

/** Returns null if the thread is purged, the message is for the controllers or its notice is already stored. */
async function deriveNotice(
  transaction: Transaction,
  conversationId: string,
  messageId: string,
): Promise<Notice | null> {
  const [conversation, message] = await Promise.all([
    readRecord(transaction, conversationCollection, conversationId),
    readRecord(transaction, getMessageCollection(conversationId), messageId),
  ]);
  if (conversation === null || message === null) {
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
  const senderName =
    conversation.participantNames[message.senderId] ?? message.senderName;
  const notice = createMessageNotice(
    { ...message, senderName },
    recipientId,
    new Date(),
  );
  const stored = await readRecord(transaction, noticeCollection, notice.id);
  return stored === null ? notice : null;
}
