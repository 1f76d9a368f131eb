import {
  getFirestore,
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Collection } from '../../../src/domain/collection';
import { getDocumentReference, parseRecord } from './records';

const MAX_ATTEMPT_COUNT = 10;

/** The document was changed, created or deleted after it was read. */
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/**
 * Stores the fields that `deriveChanges` returns, or nothing if it returns null. Returns whether it wrote.
 *
 * One batch from a phone starts many triggers on one document. Read-write transactions would contend
 * for it while locking the records that the phone writes next. So `deriveChanges` gets a read-only
 * transaction, which takes no locks, and runs again if the document changes before the write.
 */
export async function updateRecordOptimistically<
  TRecord extends { id: string },
>(
  collection: Collection<TRecord>,
  id: string,
  deriveChanges: (
    transaction: Transaction,
    stored: TRecord | null,
  ) => Promise<Partial<Omit<TRecord, 'id'>> | null>,
): Promise<boolean> {
  const reference = getDocumentReference(collection, id);
  for (let attemptCount = 1; ; attemptCount++) {
    const { snapshot, changes } = await getFirestore().runTransaction(
      async transaction => {
        const current = await transaction.get(reference);
        const stored = parseRecord(collection, current);
        return {
          snapshot: current,
          changes: await deriveChanges(transaction, stored),
        };
      },
      { readOnly: true },
    );
    if (changes === null) {
      return false;
    }
    try {
      await writeIfUnchanged(snapshot, changes);
      return true;
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

function writeIfUnchanged(
  { ref, updateTime }: DocumentSnapshot,
  fields: DocumentData,
): Promise<unknown> {
  return updateTime
    ? ref.update(fields, { lastUpdateTime: updateTime })
    : ref.create(fields);
}

function isConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes((error as { code?: unknown }).code);
}
