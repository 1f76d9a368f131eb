import * as v from 'valibot';
import type { Collection } from '../../domain/collection';
import type { DocumentFields } from '../interfaces/remote-database.interface';
import { isShallowEqual } from '../utils/shallow-equal.util';
import { getKnownFields, type StoredDocument } from './document-store';
import {
  applyWrite,
  createRecordWrite,
  splitDocumentPath,
} from './document-write';
import type { QueueEntry } from './queue-entry';
import type { SyncContext } from './sync-context';

export type SyncState = 'synced' | QueueEntry['state'];

export type LocalRecord<TRecord> = TRecord & {
  syncState: SyncState;
  /** The entry behind `syncState`, for Retry and Discard. Null when the record is synced. */
  queueEntry: QueueEntry | null;
};

interface RecordSources {
  document: StoredDocument | undefined;
  entries: QueueEntry[];
  queuedWrites: DocumentFields[];
}

interface CollectionView<TRecord> {
  version: number;
  records: LocalRecord<TRecord>[];
  resultById: Map<
    string,
    { sources: RecordSources; record: LocalRecord<TRecord> | null }
  >;
}

/**
 * What screens show: the stored documents with the queued writes applied on top.
 * A record keeps its identity until its sources change. A malformed document is logged and left out.
 */
export class LocalRecords {
  private readonly viewByPath = new Map<string, CollectionView<unknown>>();

  constructor(private readonly context: SyncContext) {}

  /** The order is unspecified. */
  getRecords<TRecord extends { id: string }>(
    collection: Collection<TRecord>,
  ): readonly LocalRecord<TRecord>[] {
    return this.getView(collection).records;
  }

  getRecord<TRecord extends { id: string }>(
    collection: Collection<TRecord>,
    id: string,
  ): LocalRecord<TRecord> | null {
    return this.getView(collection).resultById.get(id)?.record ?? null;
  }

  /** Stores a record of a collection that exists only on this phone, such as message drafts. */
  async savePhoneRecord<TRecord extends { id: string }>(
    collection: Collection<TRecord>,
    record: NoInfer<TRecord>,
  ): Promise<void> {
    const { fields } = createRecordWrite(collection, record);
    await this.context.documents.saveDocuments(collection.path, [
      { id: record.id, fields },
    ]);
  }

  /** Removes the phone's copies. Queued writes and the server's documents are unaffected. */
  removeRecords(collection: { path: string }, ids: string[]): Promise<void> {
    return this.context.documents.removeDocuments(collection.path, ids);
  }

  private getView<TRecord extends { id: string }>(
    collection: Collection<TRecord>,
  ): CollectionView<TRecord> {
    const version = this.context.changes.getVersion(collection.path);
    // A path always comes with the same schema.
    const previousView = this.viewByPath.get(collection.path) as
      CollectionView<TRecord> | undefined;
    if (previousView?.version === version) {
      return previousView;
    }

    const view: CollectionView<TRecord> = {
      version,
      records: [],
      resultById: new Map(),
    };
    for (const [id, sources] of this.collectSources(collection.path)) {
      const previousResult = previousView?.resultById.get(id);
      const record =
        previousResult && areSourcesEqual(previousResult.sources, sources)
          ? previousResult.record
          : this.createRecord(collection, id, sources);
      view.resultById.set(id, { sources, record });
      if (record !== null) {
        view.records.push(record);
      }
    }
    this.viewByPath.set(collection.path, view);
    return view;
  }

  private collectSources(path: string): Map<string, RecordSources> {
    const sourcesById = new Map<string, RecordSources>();
    for (const [id, document] of this.context.documents.getDocuments(path)) {
      sourcesById.set(id, { document, entries: [], queuedWrites: [] });
    }
    for (const entry of this.context.outbox.getCollectionEntries(path)) {
      for (const write of entry.writes) {
        const { collectionPath, id } = splitDocumentPath(write.path);
        if (collectionPath === path) {
          const sources = sourcesById.get(id) ?? {
            document: undefined,
            entries: [],
            queuedWrites: [],
          };
          sources.entries.push(entry);
          sources.queuedWrites.push(write.fields);
          sourcesById.set(id, sources);
        }
      }
    }
    return sourcesById;
  }

  private createRecord<TRecord extends { id: string }>(
    collection: Collection<TRecord>,
    id: string,
    { document, entries, queuedWrites }: RecordSources,
  ): LocalRecord<TRecord> | null {
    const fields = queuedWrites.reduce(applyWrite, getKnownFields(document));
    const result = v.safeParse(collection.schema, { ...fields, id });
    if (!result.success) {
      const fieldPaths = result.issues.map(issue => v.getDotPath(issue));
      this.context.services.logger.logError(
        `Document ${collection.path}/${id} has invalid fields`,
        fieldPaths,
      );
      return null;
    }
    const queueEntry =
      entries.find(entry => entry.state === 'failed') ?? entries.at(-1) ?? null;
    return {
      ...result.output,
      syncState: queueEntry?.state ?? 'synced',
      queueEntry,
    };
  }
}

function areSourcesEqual(first: RecordSources, second: RecordSources): boolean {
  return (
    first.document === second.document &&
    isShallowEqual(first.entries, second.entries)
  );
}
