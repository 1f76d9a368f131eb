import type { QueueEntry } from './queue-entry';

/**
 * Returns what the driver would call unsent, oldest first. Every count and badge derives from it.
 * Read receipts are left out, and the newest waiting location entry represents all of them.
 */
export function getUnsentEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const newestWaitingLocation = entries.filter(isWaitingLocation).at(-1);
  return entries.filter(
    entry =>
      entry.state !== 'discarded' &&
      entry.kind !== 'read-receipt' &&
      (!isWaitingLocation(entry) || entry === newestWaitingLocation),
  );
}

function isWaitingLocation(entry: QueueEntry): boolean {
  return entry.kind === 'location' && entry.state === 'pending';
}
