import * as v from 'valibot';
import type { Collection } from './collection';
import { countSchema, idSchema } from './fields';

/** The participant id that all controllers share. */
export const CONTROLLER_PARTICIPANT_ID = 'controller';

/** Unread counts stop here, which bounds the cost of counting. */
export const MAX_UNREAD_COUNT = 100;

// Each `v.record` is keyed by participant id.
const conversationSchema = v.object({
  id: v.string(),
  participantIds: v.array(idSchema),
  participantNames: v.record(v.string(), v.string()),
  lastMessage: v.object({
    participantId: idSchema,
    preview: v.string(),
  }),
  /** The `receivedAt` of the last message. */
  lastMessageAt: v.date(),
  unreadCounts: v.record(v.string(), countSchema),
  /** The `receivedAt` of the newest message that the participant has read. */
  readPositions: v.record(v.string(), v.date()),
});

/** The server's summary of a thread. It exists once the first message has arrived. */
export type Conversation = v.InferOutput<typeof conversationSchema>;

export const conversationCollection: Collection<Conversation> = {
  path: 'conversations',
  schema: conversationSchema,
};

/** The id derives from the participants, so a first message can be written offline. */
export function getConversationId(
  firstParticipantId: string,
  secondParticipantId: string,
): string {
  return [firstParticipantId, secondParticipantId].sort().join('_');
}

export function getParticipantIds(conversationId: string): string[] {
  return conversationId.split('_');
}

/** Maps the uid of a sender or reader to its participant id. A uid outside `conversationId` is a controller's. */
export function getParticipantId(
  conversationId: string,
  userId: string,
): string {
  return getParticipantIds(conversationId).includes(userId)
    ? userId
    : CONTROLLER_PARTICIPANT_ID;
}
