import { ActionError } from '../../../core/errors';
import type { RemoteQuery } from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import { createId } from '../../../core/utils/id.util';
import {
  conversationCollection,
  getConversationId,
  getParticipantIds,
  type Conversation,
} from '../../../domain/conversation';
import {
  getMessageCollection,
  MAX_MESSAGE_LENGTH,
} from '../../../domain/message';
import { formatCount } from '../../../shared/utils/number-format.util';
import { getLatestReceivedAt } from '../utils/message-order.util';
import { isController, type Participant } from '../utils/participant.util';
import { draftCollection, getDraftText, saveDraft } from './draft.repository';

const MESSAGE_PAGE_SIZE = 25;
export const PREFETCH_PAGE_SIZE = 10;

export function getMessagesQuery(
  conversationId: string,
  pageSize = MESSAGE_PAGE_SIZE,
): RemoteQuery {
  return {
    collectionPath: getMessageCollection(conversationId).path,
    filters: [],
    page: {
      orderBy: ['receivedAt', 'sentAt'],
      direction: 'desc',
      size: pageSize,
    },
  };
}

/** Reads the newest messages of `conversation` if the phone lacks its last one. Rejects without a connection. */
export async function prefetchMessages(
  session: DriverSession,
  conversation: Conversation,
): Promise<void> {
  const storedUntil = getLatestReceivedAt(
    session.records.getRecords(getMessageCollection(conversation.id)),
  );
  if (storedUntil && storedUntil >= conversation.lastMessageAt) {
    return;
  }
  await session.mirror.fetchRecords({
    ...getMessagesQuery(conversation.id, PREFETCH_PAGE_SIZE),
    filters: storedUntil ? [['receivedAt', '>=', storedUntil]] : [],
  });
  if (storedUntil) {
    await pruneMessagesBeforeGap(session, conversation.id, storedUntil);
  }
}

/** Messages may be missing between `storedUntil` and a full page of newer ones, and a thread must show no gap. */
async function pruneMessagesBeforeGap(
  { mirror, records }: DriverSession,
  conversationId: string,
  storedUntil: Date,
): Promise<void> {
  // A live listener keeps the stored messages contiguous itself.
  if (isThreadLive(mirror, conversationId)) {
    return;
  }
  const collection = getMessageCollection(conversationId);
  const confirmedMessages = records
    .getRecords(collection)
    .filter(({ receivedAt }) => receivedAt);
  const olderIds = confirmedMessages
    .filter(({ receivedAt }) => receivedAt && receivedAt <= storedUntil)
    .map(({ id }) => id);
  if (confirmedMessages.length - olderIds.length >= PREFETCH_PAGE_SIZE) {
    await records.removeRecords(collection, olderIds);
  }
}

/** Removes a thread's messages and its empty draft from the phone, unless it is open or has unsent messages. */
export async function pruneThread(
  session: DriverSession,
  conversationId: string,
): Promise<void> {
  const { mirror, records } = session;
  const collection = getMessageCollection(conversationId);
  const messages = records.getRecords(collection);
  if (
    isThreadLive(mirror, conversationId) ||
    messages.some(({ syncState }) => syncState !== 'synced')
  ) {
    return;
  }
  await records.removeRecords(
    collection,
    messages.map(({ id }) => id),
  );
  await records.removeRecords(
    draftCollection,
    getParticipantIds(conversationId).filter(
      id => getDraftText(session, id) === '',
    ),
  );
}

function isThreadLive(
  mirror: DriverSession['mirror'],
  conversationId: string,
): boolean {
  const listener = mirror.getListener(getMessagesQuery(conversationId));
  return listener.state.status === 'live';
}

/** Enqueues `text`, trimmed. Blank text is ignored. */
export async function sendMessage(
  session: DriverSession,
  recipient: Participant,
  text: string,
): Promise<void> {
  const body = text.trim();
  if (body === '') {
    return;
  }
  if (body.length > MAX_MESSAGE_LENGTH) {
    throw new ActionError(
      `A message can have up to ${formatCount(MAX_MESSAGE_LENGTH, 'character')}.`,
    );
  }
  const conversationId = getConversationId(session.driverId, recipient.id);
  if (!session.records.getRecord(conversationCollection, conversationId)) {
    // Without a server summary, only the draft record lists and names the thread.
    await saveDraft(session, recipient, getDraftText(session, recipient.id));
  }
  await session.queue.enqueue(() => {
    const write = createRecordWrite(getMessageCollection(conversationId), {
      id: createId(),
      conversationId,
      senderId: session.driverId,
      senderName: session.getDriver().name,
      body,
      sentAt: getNextSentAt(session, conversationId),
    });
    return [
      {
        kind: 'message',
        title: 'Message',
        detail: `To ${isController(recipient.id) ? 'your controller' : recipient.name}`,
        writes: [{ ...write, serverTimeField: 'receivedAt' }],
      },
    ];
  });
}

/** `sentAt` orders the messages of one commit, so it increases even if the clock moves back. */
function getNextSentAt(session: DriverSession, conversationId: string): Date {
  const sentAtMs = session.records
    .getRecords(getMessageCollection(conversationId))
    .filter(message => message.senderId === session.driverId)
    .reduce(
      (timeMs, message) => Math.max(timeMs, message.sentAt.getTime() + 1),
      Date.now(),
    );
  return new Date(sentAtMs);
}
