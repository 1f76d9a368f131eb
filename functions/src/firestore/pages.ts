import {
  getFirestore,
  type BulkWriter,
  type DocumentData,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import { getCollectionReference } from './records';

export const PAGE_SIZE = 500;

/** Returns a query for the ids of the documents whose `field` equals `value`. */
export function queryIdsByField(
  collection: { path: string },
  field: string,
  value: string,
): Query {
  return getCollectionReference(collection).where(field, '==', value).select();
}

/** Returns a query that compares `dateField` with `cutoff`. It selects that field for the page cursor. */
export function queryIdsByDate(
  collection: { path: string },
  dateField: string,
  operator: '<=' | '>',
  cutoff: Date,
): Query {
  return getCollectionReference(collection)
    .where(dateField, operator, cutoff)
    .orderBy(dateField)
    .select(dateField);
}

/** Yields the documents of `query` a page at a time, so memory does not grow with their number. */
export async function* readPages(
  query: Query,
): AsyncGenerator<DocumentReference[]> {
  const firstPageQuery = query.limit(PAGE_SIZE);
  let { docs } = await firstPageQuery.get();
  yield docs.map(snapshot => snapshot.ref);
  while (docs.length === PAGE_SIZE) {
    ({ docs } = await firstPageQuery.startAfter(docs.at(-1)).get());
    yield docs.map(snapshot => snapshot.ref);
  }
}

export function deleteDocuments(query: Query): Promise<void> {
  return writePages(query, (writer, reference) => writer.delete(reference));
}

export function updateDocuments(
  query: Query,
  fields: DocumentData,
): Promise<void> {
  return writePages(query, (writer, reference) =>
    writer.update(reference, fields),
  );
}

async function writePages(
  query: Query,
  writeDocument: (
    writer: BulkWriter,
    reference: DocumentReference,
  ) => Promise<unknown>,
): Promise<void> {
  for await (const references of readPages(query)) {
    const writer = getFirestore().bulkWriter();
    // `close` never rejects, so each write's own promise reports its failure.
    const writes = references.map(reference =>
      writeDocument(writer, reference),
    );
    await Promise.all([...writes, writer.close()]);
  }
}
