import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { LocalRecord } from '../../../../core/sync/local-records';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../../domain/load-alert';
import { useSession } from '../../../../shared/context/session.context';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import {
  useListenerControls,
  type ListenerControls,
} from '../../../../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../../../../shared/hooks/use-records.hook';
import { getLoadAlertsQuery } from '../../repositories/load-alert.repository';
import {
  listLoadAlerts,
  mergeListeners,
  type ListedStatus,
} from '../../utils/load-alert-list.util';

export type AlertFilter = 'all' | 'saved';

const STATUSES_BY_FILTER: Record<AlertFilter, ListedStatus[]> = {
  all: ['new', 'saved'],
  saved: ['saved'],
};

interface LoadAlertsViewModel {
  filter: AlertFilter;
  selectFilter: (filter: AlertFilter) => void;
  alerts: LocalRecord<LoadAlert>[];
  listener: ListenerControls;
  openAlert: (loadAlertId: string) => void;
}

export function useLoadAlertsViewModel(): LoadAlertsViewModel {
  const navigation = useAppNavigation();
  const { driverId } = useSession();
  const [filter, selectFilter] = useState<AlertFilter>('all');
  const listenerByStatus = {
    new: useListenerControls(getLoadAlertsQuery(driverId, 'new')),
    saved: useListenerControls(getLoadAlertsQuery(driverId, 'saved')),
  };
  const statuses = STATUSES_BY_FILTER[filter];
  const incompleteStatuses = statuses.filter(status =>
    canLoadNextPage(listenerByStatus[status]),
  );
  return {
    filter,
    selectFilter,
    alerts: useRecordSelection(loadAlertCollection, alerts =>
      listLoadAlerts(alerts, statuses, incompleteStatuses),
    ),
    listener: mergeListeners(statuses.map(status => listenerByStatus[status])),
    openAlert: useLatestCallback((loadAlertId: string) =>
      navigation.navigate('LoadAlert', { loadAlertId }),
    ),
  };
}

/** False without signal, when the list shows every alert that is on the phone. */
function canLoadNextPage({ status, nextPage }: ListenerControls): boolean {
  return status === 'live' && nextPage !== 'none';
}
