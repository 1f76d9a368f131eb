import type { DocumentFields } from '../../../src/core/interfaces/remote-database.interface';
import { splitDocumentPath } from '../../../src/core/sync/document-write';
import type { QueueEntry } from '../../../src/core/sync/queue-entry';

/** What an action should leave on the server. It is stated from the driver's input, not read from the queue. */
export interface ExpectedRecord {
  collectionPath: string;
  /** The field values that identify the record. */
  key: DocumentFields;
  /** The field values that a later action can replace. */
  values?: DocumentFields;
  /** The content of the file to which the record refers. */
  fileText?: string;
}

interface Attempt {
  values: DocumentFields;
  /** `unknown` if the process was killed first, so the action may or may not be stored. */
  outcome: 'unknown' | 'confirmed' | 'rejected';
}

/** All attempts to write one record, oldest first. The two times are logical. */
export interface RecordHistory extends ExpectedRecord {
  driverId: string;
  attempts: Attempt[];
  firstStartTime: number;
  firstConfirmationTime: number;
}

/** What the drivers did, and what the app told them. */
export class ActionLog {
  /** The failed entries that a driver chose to discard. */
  readonly removedEntries: QueueEntry[] = [];
  readonly failedEntries = new Set<QueueEntry>();
  private readonly historyByLabel = new Map<string, RecordHistory>();
  private counter = 0;

  getNextNumber() {
    this.counter += 1;
    return this.counter;
  }

  async trackAction(
    driverId: string,
    action: Promise<unknown>,
    expectedRecord: ExpectedRecord,
  ) {
    const label = formatRecordLabel(expectedRecord);
    const history = this.historyByLabel.get(label) ?? {
      ...expectedRecord,
      driverId,
      attempts: [],
      firstStartTime: this.getNextNumber(),
      firstConfirmationTime: Infinity,
    };
    const attempt: Attempt = {
      values: expectedRecord.values ?? {},
      outcome: 'unknown',
    };
    history.attempts.push(attempt);
    this.historyByLabel.set(label, history);
    try {
      await action;
    } catch (error) {
      attempt.outcome = 'rejected';
      throw error;
    }
    attempt.outcome = 'confirmed';
    history.firstConfirmationTime = Math.min(
      history.firstConfirmationTime,
      this.getNextNumber(),
    );
  }

  addFailedEntries(entries: readonly QueueEntry[]) {
    entries
      .filter(entry => entry.state === 'failed')
      .forEach(entry => this.failedEntries.add(entry));
  }

  /** Returns the records for which the app has confirmed at least one of the driver's actions. */
  getConfirmedHistories(driverId: string) {
    return [...this.historyByLabel.values()].filter(
      history =>
        history.driverId === driverId &&
        history.firstConfirmationTime < Infinity,
    );
  }
}

export function formatRecordLabel({ collectionPath, key }: ExpectedRecord) {
  return `${collectionPath} ${JSON.stringify(key)}`;
}

export function hasValues(fields: DocumentFields, values: DocumentFields) {
  return Object.entries(values).every(
    ([name, value]) => fields[name] === value,
  );
}

export function isExpectedRecord(
  { collectionPath, key }: ExpectedRecord,
  { path, fields }: { path: string; fields: DocumentFields },
) {
  const location = splitDocumentPath(path);
  return (
    location.collectionPath === collectionPath &&
    hasValues({ ...fields, id: location.id }, key)
  );
}

export function isWrittenBy(
  expectedRecord: ExpectedRecord,
  entries: Iterable<QueueEntry>,
) {
  return [...entries].some(entry =>
    entry.writes.some(write => isExpectedRecord(expectedRecord, write)),
  );
}
