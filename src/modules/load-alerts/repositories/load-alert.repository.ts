import { ActionError } from '../../../core/errors';
import type { RemoteQuery } from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createFieldWrite } from '../../../core/sync/document-write';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../domain/load-alert';
import { getNextRevision } from '../../../domain/revision';
import type { ListedStatus } from '../utils/load-alert-list.util';
import { formatRoute } from '../utils/load-alert-format.util';

const LOAD_ALERT_PAGE_SIZE = 20;

const ENTRY_TITLES: Record<LoadAlert['status'], string> = {
  new: 'Alert restored',
  saved: 'Alert saved',
  deleted: 'Alert deleted',
};

export function getLoadAlertsQuery(
  driverId: string,
  status: ListedStatus,
): RemoteQuery {
  return {
    collectionPath: loadAlertCollection.path,
    filters: [
      ['driverId', '==', driverId],
      ['status', '==', status],
    ],
    page: {
      orderBy: ['receivedAt'],
      direction: 'desc',
      size: LOAD_ALERT_PAGE_SIZE,
    },
  };
}

export function setLoadAlertStatus(
  session: DriverSession,
  loadAlertId: string,
  status: LoadAlert['status'],
): Promise<void> {
  return session.queue.enqueue(() => {
    const alert = session.records.getRecord(loadAlertCollection, loadAlertId);
    if (alert === null) {
      throw new ActionError('This alert is no longer available.');
    }
    if (alert.status === status) {
      return [];
    }
    return [
      {
        // The constant id makes Undo replace a queued change rather than follow it.
        id: `load-alert-${loadAlertId}`,
        kind: 'load-alert',
        title: ENTRY_TITLES[status],
        detail: formatRoute(alert),
        writes: [
          createFieldWrite(loadAlertCollection, loadAlertId, {
            status,
            revision: getNextRevision(alert.revision, new Date()),
          }),
        ],
      },
    ];
  });
}
