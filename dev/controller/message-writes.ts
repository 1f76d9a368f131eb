import type { DocumentWrite } from '../../src/core/interfaces/remote-database.interface';
import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import { getMessageCollection } from '../../src/domain/message';
import { getReadReceiptCollection } from '../../src/domain/read-receipt';

export function createMessageWrite(
  sender: { userId: string; name: string },
  conversationId: string,
  body: string,
): DocumentWrite {
  const write = createRecordWrite(getMessageCollection(conversationId), {
    id: createId(),
    conversationId,
    senderId: sender.userId,
    senderName: sender.name,
    body,
    sentAt: new Date(),
  });
  return { ...write, serverTimeField: 'receivedAt' };
}

export function createReadReceiptWrite(
  readerId: string,
  conversationId: string,
  readUntil: Date,
): DocumentWrite {
  return createRecordWrite(getReadReceiptCollection(conversationId), {
    id: readerId,
    readUntil,
    revision: readUntil.getTime(),
  });
}
