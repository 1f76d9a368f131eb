import * as v from 'valibot';
import type { Collection } from './collection';
import { createTextSchema, idSchema, MAX_NAME_LENGTH } from './fields';

/** In UTF-16 units, as `String.length` and the Firestore rules count. */
export const MAX_MESSAGE_LENGTH = 2000;

const messageSchema = v.object({
  id: idSchema,
  conversationId: v.string(),
  /** The Auth uid of the driver or controller. */
  senderId: idSchema,
  senderName: createTextSchema(1, MAX_NAME_LENGTH),
  body: createTextSchema(1, MAX_MESSAGE_LENGTH),
  /** The sender's clock. */
  sentAt: v.date(),
  /** Server time; absent until the server's copy has been read. */
  receivedAt: v.optional(v.date()),
});

export type Message = v.InferOutput<typeof messageSchema>;

export function getMessageCollection(
  conversationId: string,
): Collection<Message> {
  return {
    path: `conversations/${conversationId}/messages`,
    schema: messageSchema,
  };
}
