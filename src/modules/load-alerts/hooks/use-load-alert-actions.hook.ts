import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../domain/load-alert';
import { showToast } from '../../../shared/components/feedback/toast.component';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { setLoadAlertStatus } from '../repositories/load-alert.repository';

export interface LoadAlertActions {
  saveAlert: () => void;
  deleteAlert: () => void;
}

/** Each action confirms with a toast that offers Undo. */
export function useLoadAlertActions(
  loadAlertId: string,
  onDeleted?: () => void,
): LoadAlertActions {
  const session = useSession();
  const restoreStatus = useAction((status: LoadAlert['status']) =>
    setLoadAlertStatus(session, loadAlertId, status),
  );

  async function changeStatus(status: 'saved' | 'deleted'): Promise<void> {
    const previousStatus = session.records.getRecord(
      loadAlertCollection,
      loadAlertId,
    )?.status;
    await setLoadAlertStatus(session, loadAlertId, status);
    // A repeated tap changes nothing, and must not replace the first tap's Undo.
    if (previousStatus === undefined || previousStatus === status) {
      return;
    }
    showToast(`Alert ${status}`, {
      action: {
        label: 'Undo',
        onPress: () => restoreStatus.run(previousStatus),
      },
    });
    if (status === 'deleted') {
      onDeleted?.();
    }
  }

  const statusChange = useAction(changeStatus);
  return {
    saveAlert: () => statusChange.run('saved'),
    deleteAlert: () => statusChange.run('deleted'),
  };
}
