import { withTimeout } from '../../../core/utils/timeout.util';
import { SECOND_MS } from '../../../domain/duration';
import { useConfirm } from '../../../shared/components/feedback/confirm-dialog.component';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { formatCount } from '../../../shared/utils/number-format.util';
import { getTracker } from '../../tracking/tracker';

const FINAL_REPLAY_TIMEOUT_MS = 5 * SECOND_MS;

export function useSignOut(): Action {
  const services = useServices();
  const session = useSession();
  const confirm = useConfirm();

  return useAction(async () => {
    const unsentCount = session.queue.getUnsentEntries().length;
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title:
        unsentCount > 0
          ? `Sign out with ${formatCount(unsentCount, 'update')} not sent?`
          : 'Sign out?',
      message:
        unsentCount > 0
          ? 'Your work stays on this phone, but your controller won’t get it until you sign in here again.'
          : 'Tracking stops and you leave the company map. You’ll need signal to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await getTracker(services, session).switchOff();
      await withTimeout(session.queue.replay(), FINAL_REPLAY_TIMEOUT_MS);
    } catch {
      // Signing out stops capture regardless, and the map hides a driver after 10 minutes without a fix.
    }
    await services.sessions.signOut();
  });
}
