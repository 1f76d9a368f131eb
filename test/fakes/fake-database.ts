import { RefusedRequestError } from '../../src/core/errors';
import type {
  DocumentFields,
  DocumentWrite,
  QueryObserver,
  RemoteDatabase,
  RemoteDocument,
  RemoteQuery,
} from '../../src/core/interfaces/remote-database.interface';
import { splitDocumentPath } from '../../src/core/sync/document-write';
import { matchesFilters } from '../../src/core/sync/query-matching';
import { omitId } from '../support/builders';

interface Listener {
  query: RemoteQuery;
  observer: QueryObserver;
  lastResult: RemoteDocument[] | null;
}

/** An in-memory server for tests that need no rules or triggers. */
export class FakeDatabase implements RemoteDatabase {
  readonly fieldsByPath = new Map<string, DocumentFields>();
  /** The writes of each accepted commit. */
  readonly commits: DocumentWrite[][] = [];
  /** Counts documents as Firestore bills them. */
  readCount = 0;
  /** While true, listeners receive nothing until `sendSnapshots` is called. */
  areSnapshotsPaused = false;
  /** Stands in for the rules. */
  isWriteRefused: (write: DocumentWrite) => boolean = () => false;
  private readonly listeners = new Set<Listener>();

  /** Stores records as the server would. */
  putRecords(collection: { path: string }, records: { id: string }[]) {
    records.forEach(record =>
      this.fieldsByPath.set(`${collection.path}/${record.id}`, omitId(record)),
    );
    this.notifyListeners();
  }

  deleteDocument(path: string) {
    this.fieldsByPath.delete(path);
    this.notifyListeners();
  }

  async commitWrites(writes: readonly DocumentWrite[]) {
    if (writes.some(this.isWriteRefused)) {
      throw new RefusedRequestError('permission-denied');
    }
    const serverTime = new Date();
    for (const { path, fields, serverTimeField } of writes) {
      this.fieldsByPath.set(path, {
        ...this.fieldsByPath.get(path),
        ...fields,
        ...(serverTimeField && { [serverTimeField]: serverTime }),
      });
    }
    this.commits.push([...writes]);
    this.notifyListeners();
  }

  async getDocument(path: string) {
    this.readCount += 1;
    return this.fieldsByPath.get(path) ?? null;
  }

  async getDocuments(query: RemoteQuery, cursor?: RemoteDocument) {
    const documents = this.runQuery(query, cursor);
    this.readCount += Math.max(documents.length, 1);
    return documents;
  }

  listenToQuery(query: RemoteQuery, observer: QueryObserver) {
    const listener = { query, observer, lastResult: null };
    this.listeners.add(listener);
    void Promise.resolve().then(() => this.notifyListeners());
    return () => void this.listeners.delete(listener);
  }

  async reconnectListeners() {}

  /** Sends each listener its current result. `isForced` includes listeners whose result has not changed. */
  sendSnapshots(isForced = true) {
    for (const listener of [...this.listeners]) {
      const documents = this.runQuery(listener.query);
      const knownFields = new Set(
        listener.lastResult?.map(({ fields }) => fields),
      );
      const changedCount = documents.filter(
        ({ fields }) => !knownFields.has(fields),
      ).length;
      if (
        isForced ||
        changedCount > 0 ||
        documents.length !== listener.lastResult?.length
      ) {
        this.readCount += changedCount;
        listener.lastResult = documents;
        listener.observer.onSnapshot(documents);
      }
    }
  }

  failListeners(error: Error) {
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach(({ observer }) => observer.onError(error));
  }

  private notifyListeners() {
    if (!this.areSnapshotsPaused) {
      this.sendSnapshots(false);
    }
  }

  private runQuery(
    { collectionPath, filters, page }: RemoteQuery,
    cursor?: RemoteDocument,
  ) {
    const documents = [...this.fieldsByPath]
      .filter(
        ([path, fields]) =>
          splitDocumentPath(path).collectionPath === collectionPath &&
          matchesFilters(fields, filters),
      )
      .map(([path, fields]) => ({ id: splitDocumentPath(path).id, fields }));
    if (!page) {
      return documents;
    }
    return documents
      .filter(
        document => !cursor || compareDocuments(document, cursor, page) > 0,
      )
      .sort((first, second) => compareDocuments(first, second, page))
      .slice(0, page.size);
  }
}

function compareDocuments(
  first: RemoteDocument,
  second: RemoteDocument,
  { orderBy, direction }: RemoteQuery['page'],
) {
  const valuePairs = [
    ...orderBy.map(field => [first.fields[field], second.fields[field]]),
    [first.id, second.id],
  ];
  const order =
    valuePairs
      .map(([left, right]) => Number(left > right) - Number(left < right))
      .find(Boolean) ?? 0;
  return direction === 'asc' ? order : -order;
}
