import { Mutex } from 'async-mutex';
import { getMediaPath } from '../utils/media-path.util';
import { SYNC_TOPIC } from './change-emitter';
import {
  getQueueName,
  type EntryDraft,
  type QueueEntry,
  type QueueName,
} from './queue-entry';
import { ReplayLoop, type StepResult } from './replay-loop';
import type { SyncContext } from './sync-context';
import { getUnsentEntries } from './unsent-work';
import { uploadNextFile } from './upload-replay';
import { sendNextBatch } from './write-replay';

/** The one path by which a driver's actions reach the server. */
export class WriteQueue {
  private readonly loops: Record<QueueName, ReplayLoop>;
  private readonly enqueueMutex = new Mutex();
  private unsentCache = { version: -1, entries: [] as QueueEntry[] };

  constructor(private readonly context: SyncContext) {
    const { changes, outbox } = context;
    const emitChange = (): void => changes.emit(SYNC_TOPIC);
    this.loops = {
      records: new ReplayLoop(
        () => sendNextBatch(context, outbox.getPendingEntries('records')),
        emitChange,
      ),
      // Newest first: after hours offline, the current position matters more than the history.
      locations: new ReplayLoop(
        () =>
          sendNextBatch(
            context,
            outbox.getPendingEntries('locations').reverse(),
          ),
        emitChange,
      ),
      media: new ReplayLoop(() => this.uploadThenSendRecord(), emitChange),
    };
  }

  /**
   * Stores one action and resolves once it is on disk; sending follows.
   * `createDrafts` runs after every earlier action is visible in the local records, so it is where
   * a repository validates: it returns no draft for a repeated tap and throws `ActionError` to refuse.
   */
  async enqueue(createDrafts: () => EntryDraft[]): Promise<void> {
    const entries = await this.enqueueMutex.runExclusive(async () => {
      // After a restart, the action is visible only if the record that it changes is on disk too.
      await this.context.documents.flushUnsavedDocuments();
      return this.context.outbox.addEntries(createDrafts);
    });
    new Set(entries.map(getQueueName)).forEach(
      queueName => void this.loops[queueName].run(),
    );
  }

  /** Sends whatever can be sent now. Never rejects; entries that remain are retried later. */
  async replay(): Promise<void> {
    await Promise.all(Object.values(this.loops).map(loop => loop.run()));
    // The record of the last upload may still be in flight.
    if (this.loops.records.failure === null) {
      await this.loops.records.run();
    }
  }

  async retryEntry(entryId: string): Promise<void> {
    const entry = this.context.outbox.getEntry(entryId);
    if (entry?.state === 'failed') {
      await this.context.outbox.markPending(entry);
      void this.loops[getQueueName(entry)].run();
    }
  }

  /** Drops a failed or discarded entry and its file. A pending entry may be in flight, so it stays. */
  async removeEntry(entryId: string): Promise<void> {
    const { driverId, outbox, services } = this.context;
    const entry = outbox.getEntry(entryId);
    if (entry === undefined || entry.state === 'pending') {
      return;
    }
    await outbox.removeEntries([entry]);
    if (entry.uploadKey !== null) {
      await services.files.remove(getMediaPath(driverId, entry.uploadKey));
    }
  }

  /** Returns every entry in every state, oldest first. */
  getEntries(): readonly QueueEntry[] {
    return this.context.outbox.getEntries();
  }

  getUnsentEntries(): readonly QueueEntry[] {
    const version = this.context.changes.getVersion(SYNC_TOPIC);
    if (this.unsentCache.version !== version) {
      this.unsentCache = {
        version,
        entries: getUnsentEntries(this.getEntries()),
      };
    }
    return this.unsentCache.entries;
  }

  /** False without a network, and also on a network that is connected but passes no traffic. */
  isOnline(): boolean {
    // The media loop is left out: its failure lasts until a whole upload has succeeded.
    const { records, locations } = this.loops;
    return (
      this.context.services.connectivity.isOnline() &&
      records.failure !== 'network' &&
      locations.failure !== 'network'
    );
  }

  stop(): void {
    Object.values(this.loops).forEach(loop => loop.stop());
  }

  private async uploadThenSendRecord(): Promise<StepResult> {
    const result = await uploadNextFile(this.context);
    if (result.status === 'progressed') {
      void this.loops.records.run();
    }
    return result;
  }
}
