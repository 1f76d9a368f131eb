import type { RemoteQuery } from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import type { LocalRecord, SyncState } from '../../../core/sync/local-records';
import {
  CONTROLLER_PARTICIPANT_ID,
  conversationCollection,
  getConversationId,
  type Conversation,
} from '../../../domain/conversation';
import { getMessageCollection, type Message } from '../../../domain/message';
import { findNewestMessage } from '../utils/message-order.util';
import { createParticipant, type Participant } from '../utils/participant.util';
import { getMessageTime } from '../utils/thread-rows.util';
import { draftCollection } from './draft.repository';
import { getUnreadCount } from './read-receipt.repository';

const CONVERSATION_PAGE_SIZE = 20;

interface LastMessage {
  text: string;
  isOutgoing: boolean;
  time: Date;
}

/** The server's summary of a thread, with the phone's unsent messages, receipt and draft applied. */
export interface ThreadSummary {
  participant: Participant;
  lastMessage: LastMessage | null;
  /** `failed` if any message has failed, otherwise the state of the last one. */
  syncState: SyncState;
  unreadCount: number;
  draftText: string;
}

export interface ThreadSummaries {
  controller: ThreadSummary;
  /** Threads that have only a draft come first, then the most recent. */
  coworkers: ThreadSummary[];
}

export function getConversationsQuery(driverId: string): RemoteQuery {
  return {
    collectionPath: conversationCollection.path,
    filters: [['participantIds', 'array-contains', driverId]],
    page: {
      orderBy: ['lastMessageAt'],
      direction: 'desc',
      size: CONVERSATION_PAGE_SIZE,
    },
  };
}

export function getThreadSummaries(session: DriverSession): ThreadSummaries {
  const { driverId, records } = session;
  const participantIds = new Set([
    ...records
      .getRecords(conversationCollection)
      .flatMap(conversation => conversation.participantIds),
    ...records.getRecords(draftCollection).map(draft => draft.id),
  ]);
  return {
    controller: getThreadSummary(session, CONTROLLER_PARTICIPANT_ID),
    coworkers: [...participantIds]
      .filter(id => id !== driverId && id !== CONTROLLER_PARTICIPANT_ID)
      .map(id => getThreadSummary(session, id))
      .filter(summary => summary.lastMessage || summary.draftText)
      .sort((first, second) => getSortTimeMs(second) - getSortTimeMs(first)),
  };
}

function getThreadSummary(
  session: DriverSession,
  participantId: string,
): ThreadSummary {
  const { driverId, records } = session;
  const conversationId = getConversationId(driverId, participantId);
  const conversation = records.getRecord(
    conversationCollection,
    conversationId,
  );
  const draft = records.getRecord(draftCollection, participantId);
  const messages = records.getRecords(getMessageCollection(conversationId));
  const newestMessage = findNewestMessage(messages);
  const failedMessage = messages.find(
    ({ syncState }) => syncState === 'failed',
  );
  return {
    participant: createParticipant(
      participantId,
      conversation?.participantNames[participantId] ?? draft?.participantName,
    ),
    lastMessage: getLastMessage(driverId, conversation, newestMessage),
    syncState: (failedMessage ?? newestMessage)?.syncState ?? 'synced',
    unreadCount: conversation ? getUnreadCount(session, conversation) : 0,
    draftText: draft?.text.trim() ?? '',
  };
}

/** Returns the newer of the summary's last message and the newest message on the phone. */
function getLastMessage(
  driverId: string,
  conversation: Conversation | null,
  newestMessage: LocalRecord<Message> | undefined,
): LastMessage | null {
  if (newestMessage && !isSummarized(newestMessage, conversation)) {
    return {
      text: newestMessage.body,
      isOutgoing: newestMessage.senderId === driverId,
      time: getMessageTime(newestMessage),
    };
  }
  return (
    conversation && {
      text: conversation.lastMessage.preview,
      isOutgoing: conversation.lastMessage.participantId === driverId,
      time: conversation.lastMessageAt,
    }
  );
}

function isSummarized(
  message: LocalRecord<Message>,
  conversation: Conversation | null,
): boolean {
  return (
    conversation !== null &&
    message.syncState !== 'pending' &&
    getMessageTime(message) <= conversation.lastMessageAt
  );
}

function getSortTimeMs({ lastMessage }: ThreadSummary): number {
  return lastMessage?.time.getTime() ?? Number.MAX_SAFE_INTEGER;
}
