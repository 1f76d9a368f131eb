import type { DriverSession } from '../../core/session/driver-session';
import { SYNC_TOPIC } from '../../core/sync/change-emitter';
import type { QueueEntry } from '../../core/sync/queue-entry';
import { useSessionQuery } from './use-session-query.hook';

interface SyncData {
  isOnline: boolean;
  unsentEntries: readonly QueueEntry[];
}

interface UnsentCounts {
  /** Waiting and failed entries together. */
  unsentCount: number;
  failedCount: number;
}

function readSyncData({ queue }: DriverSession): SyncData {
  return {
    isOnline: queue.isOnline(),
    unsentEntries: queue.getUnsentEntries(),
  };
}

export function useIsOnline(): boolean {
  return useSessionQuery(SYNC_TOPIC, readSyncData, data => data.isOnline);
}

/** Returns a value derived from the unsent entries, which are oldest first. */
export function useUnsentSelection<TSelection>(
  select: (entries: readonly QueueEntry[]) => TSelection,
): TSelection {
  return useSessionQuery(SYNC_TOPIC, readSyncData, data =>
    select(data.unsentEntries),
  );
}

/** Counts the unsent work of one booking or, without `bookingId`, all of it. */
export function useUnsentCounts(bookingId?: string): UnsentCounts {
  return useUnsentSelection(allEntries => {
    const entries =
      bookingId === undefined
        ? allEntries
        : allEntries.filter(entry => entry.bookingId === bookingId);
    return {
      unsentCount: entries.length,
      failedCount: entries.filter(entry => entry.state === 'failed').length,
    };
  });
}
