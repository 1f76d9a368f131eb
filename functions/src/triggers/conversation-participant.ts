import type { Transaction } from 'firebase-admin/firestore';
import {
  CONTROLLER_PARTICIPANT_ID,
  getParticipantId,
  getParticipantIds,
  MAX_UNREAD_COUNT,
} from '../../../src/domain/conversation';
import { driverCollection } from '../../../src/domain/driver';
import { getMessageCollection } from '../../../src/domain/message';
import {
  getReadReceiptCollection,
  type ReadReceipt,
} from '../../../src/domain/read-receipt';
import {
  getCollectionReference,
  readRecord,
  readRecords,
} from '../firestore/records';

const CONTROLLER_NAME = 'Controller';

interface Participant {
  id: string;
  name: string;
  readUntil: Date | null;
  unreadCount: number;
}

export function getOtherParticipantId(
  conversationId: string,
  participantId: string,
): string {
  const [firstId, secondId] = getParticipantIds(conversationId);
  return participantId === firstId ? secondId : firstId;
}

/** Costs 3 reads whatever the thread's length. Returns null for a driver who has been purged. */
export async function readParticipant(
  transaction: Transaction,
  conversationId: string,
  participantId: string,
): Promise<Participant | null> {
  const name =
    participantId === CONTROLLER_PARTICIPANT_ID
      ? CONTROLLER_NAME
      : (await readRecord(transaction, driverCollection, participantId))?.name;
  if (name === undefined) {
    return null;
  }
  const receipt = await readNewestReceipt(
    transaction,
    conversationId,
    participantId,
  );
  const readUntil = receipt?.readUntil ?? null;
  const unreadCount = await countUnreadMessages(
    transaction,
    conversationId,
    participantId,
    readUntil,
  );
  return { id: participantId, name, readUntil, unreadCount };
}

async function readNewestReceipt(
  transaction: Transaction,
  conversationId: string,
  participantId: string,
): Promise<ReadReceipt | null> {
  const collection = getReadReceiptCollection(conversationId);
  if (participantId !== CONTROLLER_PARTICIPANT_ID) {
    return readRecord(transaction, collection, participantId);
  }
  // Only one receipt is the driver's, so the newest two include the newest of any controller.
  const receipts = await readRecords(
    transaction,
    collection,
    getCollectionReference(collection).orderBy('readUntil', 'desc').limit(2),
  );
  return (
    receipts.find(
      ({ id }) => getParticipantId(conversationId, id) === participantId,
    ) ?? null
  );
}

async function countUnreadMessages(
  transaction: Transaction,
  conversationId: string,
  participantId: string,
  readUntil: Date | null,
): Promise<number> {
  // A receipt holds whole milliseconds, and covers a receivedAt with a finer fraction.
  const unreadFrom = new Date(readUntil ? readUntil.getTime() + 1 : 0);
  const newerMessages = getCollectionReference(
    getMessageCollection(conversationId),
  ).where('receivedAt', '>=', unreadFrom);
  const otherId = getOtherParticipantId(conversationId, participantId);
  // Each controller sends under a uid of their own.
  const unreadMessages =
    otherId === CONTROLLER_PARTICIPANT_ID
      ? newerMessages.where('senderId', '!=', participantId)
      : newerMessages.where('senderId', '==', otherId);
  const snapshot = await transaction.get(
    unreadMessages.limit(MAX_UNREAD_COUNT).count(),
  );
  return snapshot.data().count;
}
