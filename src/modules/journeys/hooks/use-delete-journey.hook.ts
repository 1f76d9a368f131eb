import type { Journey } from '../../../domain/journey';
import { useConfirm } from '../../../shared/components/feedback/confirm-dialog.component';
import { showToast } from '../../../shared/components/feedback/toast.component';
import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { formatMoment } from '../../../shared/utils/date-format.util';
import {
  deleteJourney,
  getDeletionRefusal,
} from '../repositories/journey.repository';
import { formatRoute } from '../utils/journey-format.util';

/** Deletes a journey after a confirmation, or explains why it cannot be deleted. */
export function useDeleteJourney(onDeleted?: () => void): Action<[Journey]> {
  const session = useSession();
  const confirm = useConfirm();

  return useAction(async (journey: Journey) => {
    const refusal = getDeletionRefusal(session, journey);
    if (refusal !== null) {
      await confirm({
        title: 'This journey can’t be deleted',
        message: refusal,
        icon: 'lock-closed-outline',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    const isConfirmed = await confirm({
      title: 'Delete this journey?',
      message: `${formatRoute(journey)}, leaving at ${formatMoment(journey.departAt, new Date())}. Your controller will no longer see it.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteJourney(session, journey);
      showToast('Journey deleted');
      onDeleted?.();
    }
  });
}
