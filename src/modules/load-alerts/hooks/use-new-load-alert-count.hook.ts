import { loadAlertCollection } from '../../../domain/load-alert';
import { useSession } from '../../../shared/context/session.context';
import { useListenerControls } from '../../../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { getLoadAlertsQuery } from '../repositories/load-alert.repository';

/** Counts the new alerts that are on the phone. */
export function useNewLoadAlertCount(): number {
  return useRecordSelection(
    loadAlertCollection,
    alerts => alerts.filter(alert => alert.status === 'new').length,
  );
}

/** Returns whether the server may have more new alerts than `useNewLoadAlertCount` counts. */
export function useHasMoreNewLoadAlerts(): boolean {
  const query = getLoadAlertsQuery(useSession().driverId, 'new');
  return useListenerControls(query).nextPage !== 'none';
}
