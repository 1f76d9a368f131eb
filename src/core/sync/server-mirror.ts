import type { RemoteQuery } from '../interfaces/remote-database.interface';
import { QueryListener } from './query-listener';
import { fetchDocument, fetchDocuments } from './remote-reads';
import type { SyncContext } from './sync-context';

/** Brings server documents into the local records. Equal queries share one listener. */
export class ServerMirror {
  private readonly listenerByTopic = new Map<string, QueryListener>();

  constructor(private readonly context: SyncContext) {}

  getListener(query: RemoteQuery): QueryListener {
    const topic = JSON.stringify(query);
    const listener =
      this.listenerByTopic.get(topic) ??
      new QueryListener(this.context, query, topic);
    this.listenerByTopic.set(topic, listener);
    return listener;
  }

  /** Reads a record that no listener covers. Rejects without a connection. */
  fetchRecord(collection: { path: string }, id: string): Promise<void> {
    return fetchDocument(this.context, collection.path, id);
  }

  /** Reads a query once. Rejects without a connection. */
  async fetchRecords(query: RemoteQuery): Promise<void> {
    await fetchDocuments(this.context, query);
  }

  reconnect(): void {
    const { database, logger } = this.context.services;
    database
      .reconnectListeners()
      .catch(error => logger.logError('Cannot reconnect the listeners', error));
    this.listenerByTopic.forEach(listener => listener.restartAfterError());
  }

  stop(): void {
    this.listenerByTopic.forEach(listener => listener.stop());
  }
}
