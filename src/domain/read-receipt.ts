import * as v from 'valibot';
import type { Collection } from './collection';
import { countSchema, idSchema } from './fields';

const readReceiptSchema = v.object({
  /** The Auth uid of the reader. */
  id: idSchema,
  /** The `receivedAt` of the newest message that the reader has seen. */
  readUntil: v.date(),
  /** `readUntil` in epoch milliseconds, so a read position never moves backwards. */
  revision: countSchema,
});

export type ReadReceipt = v.InferOutput<typeof readReceiptSchema>;

export function getReadReceiptCollection(
  conversationId: string,
): Collection<ReadReceipt> {
  return {
    path: `conversations/${conversationId}/readReceipts`,
    schema: readReceiptSchema,
  };
}
