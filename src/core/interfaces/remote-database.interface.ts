import type { Unsubscribe } from './subscription.interface';

/** Datetimes are `Date` values and binary fields are `Uint8Array` values. */
export type DocumentFields = Record<string, unknown>;

export interface RemoteDocument {
  id: string;
  fields: DocumentFields;
}

/** Merges `fields` into the document at `path`, creating the document if needed. */
export interface DocumentWrite {
  path: string;
  fields: DocumentFields;
  /** A further field, which the server sets to its own time. */
  serverTimeField?: string;
}

export type QueryFilter =
  | [field: string, operator: '==', value: string | boolean]
  | [field: string, operator: 'array-contains', value: string]
  | [field: string, operator: 'in', values: readonly string[]]
  | [field: string, operator: '>=', value: Date];

export interface RemoteQuery {
  collectionPath: string;
  filters: QueryFilter[];
  /** Limits the result to one page. The document id breaks ties in the order. */
  page?: {
    orderBy: string[];
    direction: 'asc' | 'desc';
    size: number;
  };
}

export interface QueryObserver {
  /** Receives the whole result whenever the server confirms one. */
  onSnapshot: (documents: RemoteDocument[]) => void;
  /** The result is not confirmed by the server; the listener keeps trying. */
  onOffline: () => void;
  /** The listener has ended. */
  onError: (error: unknown) => void;
}

/**
 * A request rejects with `RefusedRequestError` if retrying cannot help.
 * On a stalled connection it may never settle, so callers apply `withTimeout`.
 */
export interface RemoteDatabase {
  /** Applies all of the writes or none. */
  commitWrites(writes: readonly DocumentWrite[]): Promise<void>;
  getDocument(path: string): Promise<DocumentFields | null>;
  /** `cursor` is the last document of the previous page. */
  getDocuments(
    query: RemoteQuery,
    cursor?: RemoteDocument,
  ): Promise<RemoteDocument[]>;
  listenToQuery(query: RemoteQuery, observer: QueryObserver): Unsubscribe;
  /** Reconnects the listeners without waiting for their backoff. */
  reconnectListeners(): Promise<void>;
}
