import type {
  RemoteDocument,
  RemoteQuery,
} from '../interfaces/remote-database.interface';
import { withTimeout } from '../utils/timeout.util';
import type { SyncContext } from './sync-context';

// Both functions ignore a response for a document that changed locally during the request, since it may be older.

/** Reads one document into the local store, or removes it there if the server no longer has it. */
export async function fetchDocument(
  { services, documents }: SyncContext,
  collectionPath: string,
  id: string,
): Promise<void> {
  const path = `${collectionPath}/${id}`;
  const documentBefore = documents.getDocument(path);
  const fields = await withTimeout(services.database.getDocument(path));
  if (documents.getDocument(path) !== documentBefore) {
    return;
  }
  await (fields === null
    ? documents.removeDocuments(collectionPath, [id])
    : documents.saveDocuments(collectionPath, [{ id, fields }]));
}

/** Reads a query's result into the local store, and returns it. */
export async function fetchDocuments(
  { services, documents }: SyncContext,
  query: RemoteQuery,
  cursor?: RemoteDocument,
): Promise<RemoteDocument[]> {
  const documentsBefore = new Map(documents.getDocuments(query.collectionPath));
  const result = await withTimeout(
    services.database.getDocuments(query, cursor),
  );
  const documentsAfter = documents.getDocuments(query.collectionPath);
  await documents.saveDocuments(
    query.collectionPath,
    result.filter(
      ({ id }) => documentsAfter.get(id) === documentsBefore.get(id),
    ),
  );
  return result;
}
