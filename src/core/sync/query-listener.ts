import type {
  RemoteDocument,
  RemoteQuery,
} from '../interfaces/remote-database.interface';
import type { Unsubscribe } from '../interfaces/subscription.interface';
import { getKnownFields } from './document-store';
import { isOlderCopy, splitDocumentPath } from './document-write';
import { isBeyondPage, matchesFilters } from './query-matching';
import { fetchDocument, fetchDocuments } from './remote-reads';
import type { SyncContext } from './sync-context';

export interface ListenerState {
  status: 'loading' | 'live' | 'offline' | 'error';
  nextPage: 'none' | 'available' | 'loading' | 'error';
}

const INITIAL_STATE: ListenerState = { status: 'loading', nextPage: 'none' };

/**
 * Mirrors one query into the document store while at least one caller retains it.
 * With `query.page`, only the first page is live and stays on the phone: later pages are
 * fetched on demand and pruned when the listener next starts.
 */
export class QueryListener {
  state = INITIAL_STATE;

  private retainCount = 0;
  private unsubscribe: Unsubscribe | null = null;
  private snapshotIds = new Set<string>();
  private cursor: RemoteDocument | undefined;
  private readonly fetchingIds = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    private readonly query: RemoteQuery,
    /** The topic on which changes to `state` are emitted. */
    readonly topic: string,
  ) {}

  retain(): Unsubscribe {
    this.retainCount += 1;
    if (this.retainCount === 1) {
      this.start();
    }
    return () => {
      this.retainCount -= 1;
      if (this.retainCount === 0) {
        this.stop();
      }
    };
  }

  restartAfterError(): void {
    if (this.state.status === 'error') {
      this.stop();
      this.start();
    }
  }

  async loadNextPage(): Promise<void> {
    const { cursor } = this;
    if (cursor === undefined || this.state.nextPage === 'loading') {
      return;
    }
    this.setState({ nextPage: 'loading' });
    const page = await fetchDocuments(this.context, this.query, cursor).catch(
      () => null,
    );
    if (this.cursor !== cursor) {
      return;
    }
    if (page === null) {
      this.setState({ nextPage: 'error' });
    } else {
      this.setCursor(this.getLastOfFullPage(page));
    }
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.snapshotIds = new Set();
    this.cursor = undefined;
    this.setState(INITIAL_STATE);
  }

  private start(): void {
    this.unsubscribe = this.context.services.database.listenToQuery(
      this.query,
      {
        onSnapshot: documents => this.handleSnapshot(documents),
        onOffline: () => this.setState({ status: 'offline' }),
        onError: error => this.handleError(error),
      },
    );
  }

  private handleSnapshot(documents: RemoteDocument[]): void {
    // Without an overlap, documents may be missing between this page and the stored ones.
    const isContiguous = documents.some(({ id }) => this.snapshotIds.has(id));
    const lastDocument = this.getLastOfFullPage(documents);
    this.snapshotIds = new Set(documents.map(({ id }) => id));
    this.saveSnapshot(documents);

    const { missingIds, beyondPageIds } = this.findAbsentIds(lastDocument);
    missingIds.forEach(id => void this.refreshDocument(id));
    if (!isContiguous || lastDocument === undefined) {
      this.pruneDocuments(beyondPageIds);
      this.setCursor(lastDocument);
    }
    this.setState({ status: 'live' });
  }

  /** A direct read can overtake a snapshot, so a document that looks older than its stored copy is read again. */
  private saveSnapshot(documents: RemoteDocument[]): void {
    const { collectionPath } = this.query;
    const storedDocuments = this.context.documents.getDocuments(collectionPath);
    const currentDocuments: RemoteDocument[] = [];
    for (const document of documents) {
      const stored = storedDocuments.get(document.id);
      if (stored && isOlderCopy(document.fields, stored.fields)) {
        void this.refreshDocument(document.id);
      } else {
        currentDocuments.push(document);
      }
    }
    this.logStorageFailure(
      this.context.documents.saveSnapshot(collectionPath, currentDocuments),
    );
  }

  private handleError(error: unknown): void {
    this.setState({ status: 'error' });
    this.context.verifyAccount().then(
      () =>
        this.context.services.logger.logError(
          `Listener ${this.topic} ended`,
          error,
        ),
      () => {
        // The account is the cause and the session has ended, or the server is unreachable.
      },
    );
  }

  /** Returns the stored documents that match the query but are not in the snapshot. */
  private findAbsentIds(lastDocument: RemoteDocument | undefined): {
    missingIds: string[];
    beyondPageIds: string[];
  } {
    const { collectionPath, filters, page } = this.query;
    const missingIds: string[] = [];
    const beyondPageIds: string[] = [];
    for (const [id, document] of this.context.documents.getDocuments(
      collectionPath,
    )) {
      const fields = getKnownFields(document);
      if (this.snapshotIds.has(id) || !matchesFilters(fields, filters)) {
        continue;
      }
      if (
        page &&
        lastDocument &&
        isBeyondPage(fields, lastDocument.fields, page)
      ) {
        beyondPageIds.push(id);
      } else {
        missingIds.push(id);
      }
    }
    return { missingIds, beyondPageIds };
  }

  /** A missing document has changed, has been deleted or is newer than the snapshot. Only a read tells which. */
  private async refreshDocument(id: string): Promise<void> {
    if (this.fetchingIds.has(id)) {
      return;
    }
    this.fetchingIds.add(id);
    try {
      await fetchDocument(this.context, this.query.collectionPath, id);
    } catch {
      // The stored copy stays, and the next snapshot tries again.
    }
    this.fetchingIds.delete(id);
  }

  /** Keeps every document that a queue entry refers to. */
  private pruneDocuments(ids: string[]): void {
    if (ids.length === 0) {
      return;
    }
    const referencedIds = new Set(
      this.context.outbox
        .getEntries()
        .flatMap(entry => [
          entry.bookingId,
          ...entry.writes.map(write => splitDocumentPath(write.path).id),
        ]),
    );
    this.logStorageFailure(
      this.context.documents.removeDocuments(
        this.query.collectionPath,
        ids.filter(id => !referencedIds.has(id)),
      ),
    );
  }

  private getLastOfFullPage(
    documents: RemoteDocument[],
  ): RemoteDocument | undefined {
    return documents.length === this.query.page?.size
      ? documents.at(-1)
      : undefined;
  }

  private setCursor(cursor: RemoteDocument | undefined): void {
    this.cursor = cursor;
    this.setState({ nextPage: cursor ? 'available' : 'none' });
  }

  private setState(update: Partial<ListenerState>): void {
    this.state = { ...this.state, ...update };
    this.context.changes.emit(this.topic);
  }

  private logStorageFailure(operation: Promise<void>): void {
    operation.catch(error =>
      this.context.services.logger.logError(
        `Cannot store the result of ${this.topic}`,
        error,
      ),
    );
  }
}
