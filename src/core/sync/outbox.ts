import { Mutex } from 'async-mutex';
import type { RecordStorage } from '../storage/record-storage';
import { createId } from '../utils/id.util';
import { SYNC_TOPIC, type ChangeEmitter } from './change-emitter';
import { splitDocumentPath } from './document-write';
import {
  getQueueName,
  queueEntrySchema,
  type EntryDraft,
  type FailureReason,
  type QueueEntry,
  type QueueName,
} from './queue-entry';

const TABLE = 'outbox';

const PENDING_STATE = {
  state: 'pending',
  failure: null,
  failedAttemptCount: 0,
  nextAttemptAt: null,
} as const;

/** The entries of all three queues. A change reaches the disk before it becomes visible. */
export class Outbox {
  private readonly mutex = new Mutex();
  // Both maps iterate in `sequence` order.
  private readonly entryById = new Map<string, QueueEntry>();
  private readonly entriesByCollection = new Map<
    string,
    Map<string, QueueEntry>
  >();
  private lastSequence = 0;

  constructor(
    private readonly storage: RecordStorage,
    private readonly changes: ChangeEmitter,
  ) {}

  async loadEntries(): Promise<void> {
    const storedEntries = await this.storage.readTable(TABLE, queueEntrySchema);
    const entries = [...storedEntries.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
    entries.forEach(entry => this.addToIndexes(entry));
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
  }

  getEntry(id: string): QueueEntry | undefined {
    return this.entryById.get(id);
  }

  getEntries(): QueueEntry[] {
    return [...this.entryById.values()];
  }

  getPendingEntries(queueName: QueueName): QueueEntry[] {
    return this.getEntries().filter(
      entry => entry.state === 'pending' && getQueueName(entry) === queueName,
    );
  }

  getCollectionEntries(collectionPath: string): Iterable<QueueEntry> {
    return this.entriesByCollection.get(collectionPath)?.values() ?? [];
  }

  /** Calls `createDrafts` once every earlier change is visible, and stores all of its drafts or none. */
  addEntries(createDrafts: () => EntryDraft[]): Promise<QueueEntry[]> {
    return this.mutex.runExclusive(async () => {
      const entries = createDrafts().map(draft => this.createEntry(draft));
      if (entries.length === 0) {
        return entries;
      }
      await this.storage.writeRecords(
        TABLE,
        entries.map(entry => [entry.id, entry] as const),
      );
      for (const entry of entries) {
        this.removeFromIndexes(entry);
        this.addToIndexes(entry);
      }
      this.emitChanges(entries);
      return entries;
    });
  }

  /** Does nothing if `entry` has since been replaced or removed. */
  updateEntry(
    entry: QueueEntry,
    update: Partial<Omit<QueueEntry, 'id' | 'sequence' | 'writes'>>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isCurrent(entry)) {
        return;
      }
      const updatedEntry = { ...entry, ...update };
      await this.storage.writeRecords(TABLE, [[entry.id, updatedEntry]]);
      this.addToIndexes(updatedEntry);
      this.emitChanges([updatedEntry]);
    });
  }

  markFailed(entry: QueueEntry, reason: FailureReason): Promise<void> {
    return this.updateEntry(entry, {
      state: 'failed',
      failure: { reason, failedAt: new Date() },
    });
  }

  markPending(entry: QueueEntry): Promise<void> {
    return this.updateEntry(entry, PENDING_STATE);
  }

  /** Keeps an entry that has since replaced one of `entries`. */
  removeEntries(entries: QueueEntry[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const currentEntries = entries.filter(entry => this.isCurrent(entry));
      await this.storage.removeRecords(
        TABLE,
        currentEntries.map(entry => entry.id),
      );
      currentEntries.forEach(entry => this.removeFromIndexes(entry));
      this.emitChanges(currentEntries);
    });
  }

  private createEntry(draft: EntryDraft): QueueEntry {
    this.lastSequence += 1;
    return {
      ...draft,
      ...PENDING_STATE,
      id: draft.id ?? createId(),
      sequence: this.lastSequence,
      createdAt: new Date(),
      bookingId: draft.bookingId ?? null,
      uploadKey: draft.uploadKey ?? null,
    };
  }

  private isCurrent(entry: QueueEntry): boolean {
    return this.entryById.get(entry.id) === entry;
  }

  private addToIndexes(entry: QueueEntry): void {
    this.entryById.set(entry.id, entry);
    for (const collectionPath of getCollectionPaths(entry)) {
      const entries =
        this.entriesByCollection.get(collectionPath) ??
        new Map<string, QueueEntry>();
      this.entriesByCollection.set(
        collectionPath,
        entries.set(entry.id, entry),
      );
    }
  }

  private removeFromIndexes(entry: QueueEntry): void {
    this.entryById.delete(entry.id);
    for (const collectionPath of getCollectionPaths(entry)) {
      this.entriesByCollection.get(collectionPath)?.delete(entry.id);
    }
  }

  private emitChanges(entries: QueueEntry[]): void {
    this.changes.emit(SYNC_TOPIC, ...entries.flatMap(getCollectionPaths));
  }
}

function getCollectionPaths(entry: QueueEntry): string[] {
  return entry.writes.map(
    write => splitDocumentPath(write.path).collectionPath,
  );
}
