import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { RefusedRequestError } from '../errors';
import type {
  DocumentFields,
  RemoteDatabase,
  RemoteDocument,
  RemoteQuery,
} from '../interfaces/remote-database.interface';
import type { FirebaseClients } from './firebase-clients';
import { getErrorCode } from './firebase-error';
import { decodeFields, encodeWrite } from './firestore-values';

/** Every other code is transient; Firestore Lite reports a network failure as `unknown`. */
const REFUSAL_CODES = [
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
];

/** The query functions that both SDKs have. Their results cannot be mixed. */
interface ConstraintFactory<TConstraint> {
  where(
    field: string,
    operator: lite.WhereFilterOp,
    value: unknown,
  ): TConstraint;
  orderBy(field: string, direction: lite.OrderByDirection): TConstraint;
  startAfter(...values: unknown[]): TConstraint;
  limit(count: number): TConstraint;
}

export function createFirestoreDatabase({
  requestFirestore,
  listenerFirestore,
}: FirebaseClients): RemoteDatabase {
  return {
    commitWrites: writes =>
      runRequest(() => {
        const batch = lite.writeBatch(requestFirestore);
        for (const write of writes) {
          batch.set(
            lite.doc(requestFirestore, write.path),
            encodeWrite(write),
            { merge: true },
          );
        }
        return batch.commit();
      }),

    getDocument: path =>
      runRequest(async () => {
        const snapshot = await lite.getDoc(lite.doc(requestFirestore, path));
        return snapshot.exists() ? decodeFields(snapshot.data()) : null;
      }),

    getDocuments: (query, cursor) =>
      runRequest(async () => {
        const snapshot = await lite.getDocs(
          lite.query(
            lite.collection(requestFirestore, query.collectionPath),
            ...createConstraints<lite.QueryConstraint>(lite, query, cursor),
          ),
        );
        return snapshot.docs.map(decodeDocument);
      }),

    listenToQuery: (query, observer) =>
      full.onSnapshot(
        full.query(
          full.collection(listenerFirestore, query.collectionPath),
          ...createConstraints<full.QueryConstraint>(full, query),
        ),
        // Without metadata changes, the server's confirmation of a cached result raises no event.
        { includeMetadataChanges: true },
        snapshot => {
          // A cached result holds only what this process has seen, and is empty after an offline launch.
          if (snapshot.metadata.fromCache) {
            observer.onOffline();
          } else {
            observer.onSnapshot(snapshot.docs.map(decodeDocument));
          }
        },
        observer.onError,
      ),

    async reconnectListeners() {
      await full.disableNetwork(listenerFirestore);
      await full.enableNetwork(listenerFirestore);
    },
  };
}

function createConstraints<TConstraint>(
  sdk: ConstraintFactory<TConstraint>,
  { filters, page }: RemoteQuery,
  cursor?: RemoteDocument,
): TConstraint[] {
  const constraints = filters.map(([field, operator, value]) =>
    sdk.where(field, operator, value),
  );
  if (page) {
    const sortKeys = [...page.orderBy, '__name__'];
    constraints.push(
      ...sortKeys.map(field => sdk.orderBy(field, page.direction)),
      sdk.limit(page.size),
    );
  }
  if (page && cursor) {
    constraints.push(
      sdk.startAfter(
        ...page.orderBy.map(field => cursor.fields[field]),
        cursor.id,
      ),
    );
  }
  return constraints;
}

function decodeDocument(snapshot: {
  id: string;
  data(): DocumentFields;
}): RemoteDocument {
  return { id: snapshot.id, fields: decodeFields(snapshot.data()) };
}

async function runRequest<TResult>(
  sendRequest: () => Promise<TResult>,
): Promise<TResult> {
  try {
    return await sendRequest();
  } catch (error) {
    if (REFUSAL_CODES.includes(getErrorCode(error))) {
      throw new RefusedRequestError(String(error));
    }
    throw error;
  }
}
