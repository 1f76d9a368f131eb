import { RefusedRequestError } from '../errors';
import { withTimeout } from '../utils/timeout.util';
import type { QueueEntry } from './queue-entry';
import { classifyRefusal } from './refusal';
import type { StepResult } from './replay-loop';
import type { SyncContext } from './sync-context';

const MAX_BATCH_WRITE_COUNT = 50;

/** Commits the leading `pendingEntries` as one batch. Rejects, keeping them queued, on a network error. */
export async function sendNextBatch(
  context: SyncContext,
  pendingEntries: QueueEntry[],
): Promise<StepResult> {
  const batch = takeBatch(pendingEntries);
  if (batch.length === 0) {
    return { status: 'empty' };
  }
  if (await commitEntries(context, batch)) {
    await acknowledgeEntries(context, batch);
  } else {
    await context.verifyAccount();
    // One refused write fails its whole batch.
    for (const entry of batch) {
      await sendSingleEntry(context, entry);
    }
  }
  return { status: 'progressed' };
}

function takeBatch(entries: QueueEntry[]): QueueEntry[] {
  const batch: QueueEntry[] = [];
  let writeCount = 0;
  for (const entry of entries) {
    writeCount += entry.writes.length;
    if (writeCount > MAX_BATCH_WRITE_COUNT && batch.length > 0) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

async function sendSingleEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  const outcome = (await commitEntries(context, [entry]))
    ? 'stored'
    : await classifyRefusal(context, entry);
  switch (outcome) {
    case 'stored':
      return acknowledgeEntries(context, [entry]);
    case 'booking-cancelled':
      return context.outbox.updateEntry(entry, { state: 'discarded' });
    case 'refused':
      return context.outbox.markFailed(entry, 'refused');
  }
}

/** Returns false if the commit is refused. */
async function commitEntries(
  { services, verifyCredentials }: SyncContext,
  entries: QueueEntry[],
): Promise<boolean> {
  await verifyCredentials();
  try {
    await withTimeout(
      services.database.commitWrites(entries.flatMap(entry => entry.writes)),
    );
    return true;
  } catch (error) {
    if (error instanceof RefusedRequestError) {
      return false;
    }
    throw error;
  }
}

/** The documents reach the disk before the entries leave it, so no restart shows an earlier state. */
async function acknowledgeEntries(
  { documents, outbox }: SyncContext,
  entries: QueueEntry[],
): Promise<void> {
  await documents.saveAcknowledgedWrites(
    entries.flatMap(entry => entry.writes),
  );
  await outbox.removeEntries(entries);
}
