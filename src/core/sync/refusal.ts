import { bookingCollection } from '../../domain/booking';
import { getDocumentPath } from '../../domain/collection';
import { RefusedRequestError } from '../errors';
import type { DocumentFields } from '../interfaces/remote-database.interface';
import { withTimeout } from '../utils/timeout.util';
import { isWriteApplied } from './document-write';
import type { QueueEntry } from './queue-entry';
import type { SyncContext } from './sync-context';

/** Reads the server to find out why it refused `entry`. Rejects if the account or the network is the cause. */
export async function classifyRefusal(
  context: SyncContext,
  entry: QueueEntry,
): Promise<'stored' | 'booking-cancelled' | 'refused'> {
  if (await isEntryStored(context, entry)) {
    return 'stored';
  }
  if (entry.bookingId !== null) {
    const fields = await readDocument(
      context,
      getDocumentPath(bookingCollection, entry.bookingId),
    );
    if (fields?.status === 'cancelled') {
      // Without this, the booking would look open but lack its milestones until the listener catches up.
      await context.documents.saveDocuments(bookingCollection.path, [
        { id: entry.bookingId, fields },
      ]);
      return 'booking-cancelled';
    }
  }
  await context.verifyAccount();
  return 'refused';
}

async function isEntryStored(
  context: SyncContext,
  entry: QueueEntry,
): Promise<boolean> {
  for (const write of entry.writes) {
    const fields = await readDocument(context, write.path);
    if (fields === null || !isWriteApplied(fields, write.fields)) {
      return false;
    }
  }
  return true;
}

/** Returns null if the document does not exist or the driver may not read it. */
async function readDocument(
  { services }: SyncContext,
  path: string,
): Promise<DocumentFields | null> {
  try {
    return await withTimeout(services.database.getDocument(path));
  } catch (error) {
    if (error instanceof RefusedRequestError) {
      return null;
    }
    throw error;
  }
}
