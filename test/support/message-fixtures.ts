import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import {
  getConversationId,
  type Conversation,
} from '../../src/domain/conversation';
import { getMessageCollection, type Message } from '../../src/domain/message';
import { buildMessage, DRIVER_ID, getTimeAtMinute } from './builders';
import type { TestServer } from './test-server';

export const CONTROLLER = { id: 'controller', name: 'Controller' };
export const CONTROLLER_CONVERSATION_ID = getConversationId(
  CONTROLLER.id,
  DRIVER_ID,
);
export const controllerMessageCollection = getMessageCollection(
  CONTROLLER_CONVERSATION_ID,
);

/** The controller's "Message <minute>" to `DRIVER_ID`, received at `getTimeAtMinute(minute)`. */
export function buildIncomingMessage(
  minute: number,
  overrides: Partial<Message> = {},
) {
  return buildMessage({
    id: `message-${minute}`,
    senderId: 'controller-1',
    senderName: 'Morgan Lee',
    body: `Message ${minute}`,
    sentAt: getTimeAtMinute(minute),
    receivedAt: getTimeAtMinute(minute),
    ...overrides,
  });
}

/** The summary of a thread that ends with "Message <minute>" from `sender` to `DRIVER_ID`. */
export function buildConversation(
  minute: number,
  { sender = CONTROLLER, unreadCount = 0 } = {},
): Conversation {
  return {
    id: getConversationId(sender.id, DRIVER_ID),
    participantIds: [sender.id, DRIVER_ID],
    participantNames: { [sender.id]: sender.name, [DRIVER_ID]: 'Alex Hart' },
    lastMessage: { participantId: sender.id, preview: `Message ${minute}` },
    lastMessageAt: getTimeAtMinute(minute),
    unreadCounts: { [DRIVER_ID]: unreadCount },
    readPositions: {},
  };
}

/** Stores a message in the emulator. Without `receivedAt` in `overrides` it gets the server's time. */
export async function storeMessage(
  server: TestServer,
  senderId: string,
  recipientId: string,
  overrides: Partial<Message>,
) {
  const conversationId = getConversationId(senderId, recipientId);
  const write = createRecordWrite(
    getMessageCollection(conversationId),
    buildMessage({
      id: createId(),
      conversationId,
      senderId,
      sentAt: new Date(),
      ...overrides,
    }),
  );
  await server.database.commitWrites([
    overrides.receivedAt ? write : { ...write, serverTimeField: 'receivedAt' },
  ]);
}
