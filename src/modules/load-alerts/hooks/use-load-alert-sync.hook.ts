import { useEffect } from 'react';
import { SECOND_MS } from '../../../domain/duration';
import { loadAlertCollection } from '../../../domain/load-alert';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useListener } from '../../../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { getLoadAlertsQuery } from '../repositories/load-alert.repository';

/** Longer than a toast offers Undo, which needs the record. */
const PRUNE_DELAY_MS = 30 * SECOND_MS;

/** Mirrors the new and saved alerts, and removes a deleted alert from the phone once the server has the deletion. */
export function useLoadAlertSync(): void {
  const { driverId, records } = useSession();
  const { logger } = useServices();
  useListener(getLoadAlertsQuery(driverId, 'new'));
  useListener(getLoadAlertsQuery(driverId, 'saved'));

  const deletedIds = useRecordSelection(loadAlertCollection, alerts =>
    alerts
      .filter(
        alert => alert.status === 'deleted' && alert.syncState === 'synced',
      )
      .map(alert => alert.id),
  );
  useEffect(() => {
    if (deletedIds.length === 0) {
      return;
    }
    const timer = setTimeout(() => {
      records
        .removeRecords(loadAlertCollection, deletedIds)
        .catch(error => logger.logError('Cannot prune deleted alerts', error));
    }, PRUNE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [records, logger, deletedIds]);
}
