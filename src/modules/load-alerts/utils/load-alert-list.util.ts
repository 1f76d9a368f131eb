import { compareDesc } from 'date-fns/compareDesc';
import type { LoadAlert } from '../../../domain/load-alert';
import type { ListenerControls } from '../../../shared/hooks/use-listener.hook';

export type ListedStatus = Exclude<LoadAlert['status'], 'deleted'>;

/**
 * Returns the alerts that have one of `statuses`, newest first. Each status is paged separately,
 * so the list ends at the oldest alert of any of `incompleteStatuses`: a next page then only appends.
 */
export function listLoadAlerts<TAlert extends LoadAlert>(
  alerts: readonly TAlert[],
  statuses: readonly LoadAlert['status'][],
  incompleteStatuses: readonly ListedStatus[],
): TAlert[] {
  const sortedAlerts = alerts
    .filter(alert => statuses.includes(alert.status))
    .sort(
      (first, second) =>
        compareDesc(first.receivedAt, second.receivedAt) ||
        (first.id < second.id ? 1 : -1),
    );
  const sortedStatuses = sortedAlerts.map(alert => alert.status);
  const endIndexes = incompleteStatuses
    .filter(status => sortedStatuses.includes(status))
    .map(status => sortedStatuses.lastIndexOf(status) + 1);
  return sortedAlerts.slice(0, Math.min(sortedAlerts.length, ...endIndexes));
}

const STATUS_PRECEDENCE = ['error', 'loading', 'offline'] as const;
const NEXT_PAGE_PRECEDENCE = ['loading', 'error', 'available'] as const;

/** Presents the listeners behind one list as a single listener. */
export function mergeListeners(
  listeners: ListenerControls[],
): ListenerControls {
  return {
    status:
      STATUS_PRECEDENCE.find(status =>
        listeners.some(listener => listener.status === status),
      ) ?? 'live',
    nextPage:
      NEXT_PAGE_PRECEDENCE.find(nextPage =>
        listeners.some(listener => listener.nextPage === nextPage),
      ) ?? 'none',
    loadNextPage: () => listeners.forEach(listener => listener.loadNextPage()),
    restart: () => listeners.forEach(listener => listener.restart()),
  };
}
