import {
  getFirestore,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import type { Collection } from '../../../src/domain/collection';

export function getCollectionReference(collection: {
  path: string;
}): CollectionReference {
  return getFirestore().collection(collection.path);
}

export function getDocumentReference(
  collection: { path: string },
  id: string,
): DocumentReference {
  return getCollectionReference(collection).doc(id);
}

/** Reads outside a transaction. Returns null if the document is missing or malformed. */
export async function fetchRecord<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  id: string,
): Promise<TRecord | null> {
  const snapshot = await getDocumentReference(collection, id).get();
  return parseRecord(collection, snapshot);
}

/** Returns null if the document is missing or malformed. */
export async function readRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  collection: Collection<TRecord>,
  id: string,
): Promise<TRecord | null> {
  const snapshot = await transaction.get(getDocumentReference(collection, id));
  return parseRecord(collection, snapshot);
}

/** Returns the records that `query` matches, without the malformed ones. */
export async function readRecords<TRecord extends { id: string }>(
  transaction: Transaction,
  collection: Collection<TRecord>,
  query: Query,
): Promise<TRecord[]> {
  const { docs } = await transaction.get(query);
  return docs.flatMap(snapshot => parseRecord(collection, snapshot) ?? []);
}

/** Creates or replaces the record's document. */
export function writeRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  collection: Collection<TRecord>,
  { id, ...fields }: TRecord & DocumentData,
): void {
  transaction.set(getDocumentReference(collection, id), fields);
}

/** Logs a malformed document instead of throwing, since no retry can repair it. */
export function parseRecord<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  snapshot: DocumentSnapshot,
): TRecord | null {
  if (!snapshot.exists) {
    return null;
  }
  const result = v.safeParse(
    collection.schema,
    convertTimestamps({ ...snapshot.data(), id: snapshot.id }),
  );
  if (!result.success) {
    logger.error(`Document ${snapshot.ref.path} does not match its schema`, {
      fields: result.issues.map(issue => v.getDotPath(issue)),
    });
    return null;
  }
  return result.output;
}

function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) {
    // `toDate` rounds to the nearest millisecond, whereas the app's SDK truncates.
    return new Date(value.toMillis());
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [
        key,
        convertTimestamps(item),
      ]),
    );
  }
  return value;
}
