import { driverCollection } from '../../domain/driver';
import type {
  RemoteDatabase,
  RemoteDocument,
  RemoteQuery,
} from '../interfaces/remote-database.interface';
import { withTimeout } from '../utils/timeout.util';

export function getDriverQuery(userId: string): RemoteQuery {
  return {
    collectionPath: driverCollection.path,
    filters: [['authId', '==', userId]],
  };
}

/** Returns null if the company has registered no driver for `userId`. */
export async function fetchDriverDocument(
  database: RemoteDatabase,
  userId: string,
): Promise<RemoteDocument | null> {
  const documents = await withTimeout(
    database.getDocuments(getDriverQuery(userId)),
  );
  return documents.at(0) ?? null;
}
