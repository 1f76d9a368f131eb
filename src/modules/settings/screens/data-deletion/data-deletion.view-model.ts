import { ActionError } from '../../../../core/errors';
import {
  useConfirm,
  type ConfirmOptions,
} from '../../../../shared/components/feedback/confirm-dialog.component';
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

  const requestDeletion = useAction(async () => {
    assertOnline();
    await session.queue.replay();
    // Replay can reveal that a connected network passes no traffic.
    assertOnline();
    if (await confirm(getQuestion(session.queue.getUnsentEntries().length))) {
      await sendDeletionRequest(session, database);
      await sessions.signOut('deletion-requested');
    }
  });

  return { isOnline: useIsOnline(), requestDeletion };
}

function getQuestion(unsentCount: number): ConfirmOptions {
  const question = {
    icon: 'trash-outline',
    title: 'Delete your data?',
    message:
      'You’ll be signed out and your account will be closed. This can’t be undone.',
    confirmLabel: 'Delete my data',
    isDestructive: true,
  } as const;
  if (unsentCount === 0) {
    return question;
  }
  return {
    ...question,
    title: `Delete with ${formatCount(unsentCount, 'update')} not sent?`,
    message: `Your controller will never get that work. To try again first, cancel and open the offline manager.\n\n${question.message}`,
    confirmLabel: 'Discard and delete',
  };
}
