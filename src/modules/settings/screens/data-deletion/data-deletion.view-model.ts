import { ActionError } from '../../../../core/errors';
import { useConfirm } from '../../../../shared/components/feedback/confirm-dialog.component';
import { useServices } from '../../../../shared/context/services.context';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import { useIsOnline } from '../../../../shared/hooks/use-sync.hook';
import { formatCount } from '../../../../shared/utils/number-format.util';
import { sendDeletionRequest } from '../../repositories/account.repository';

interface DataDeletionViewModel {
  isOnline: boolean;
  requestDeletion: Action;
}

export function useDataDeletionViewModel(): DataDeletionViewModel {
  const { database, sessions } = useServices();
  const session = useSession();
  const confirm = useConfirm();

  function assertOnline(): void {
    if (!session.queue.isOnline()) {
      throw new ActionError(
        'Deletion needs a connection. Nothing has changed.',
      );
    }
  }

  function confirmDeletion(): Promise<boolean> {
    return confirm({
      icon: 'trash-outline',
      title: 'Delete your data?',
      message:
        'You’ll be signed out and your account will be closed. This can’t be undone.',
      confirmLabel: 'Delete my data',
      isDestructive: true,
    });
  }

  /** Returns true once nothing is unsent, or the driver has agreed to discard what is. */
  async function settleUnsentWork(): Promise<boolean> {
    await session.queue.replay();
    assertOnline();
    const unsentCount = session.queue.getUnsentEntries().length;
    return (
      unsentCount === 0 ||
      confirm({
        icon: 'cloud-offline-outline',
        title: `${formatCount(unsentCount, 'update')} couldn’t be sent`,
        message:
          'If you go on, your controller will never get this work. To try again first, cancel and open the offline manager.',
        confirmLabel: 'Discard and delete',
        isDestructive: true,
      })
    );
  }

  const requestDeletion = useAction(async () => {
    assertOnline();
    if ((await confirmDeletion()) && (await settleUnsentWork())) {
      await sendDeletionRequest(session, database);
      await sessions.signOut('deletion-requested');
    }
  });

  return { isOnline: useIsOnline(), requestDeletion };
}
