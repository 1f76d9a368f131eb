import type { AllowedMilestone } from '../../../domain/booking-progress';
import { MILESTONE_LABELS } from '../../../domain/milestone';
import { getStopName } from '../../../domain/stop';
import { useConfirm } from '../../../shared/components/feedback/confirm-dialog.component';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { recordMilestone } from '../repositories/milestone.repository';

/** Records a milestone after one confirmation. For `pod` it opens the signature screen instead. */
export function useMilestoneAction(
  bookingId: string,
  { stop, type }: AllowedMilestone,
): Action {
  const session = useSession();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  return useAction(async () => {
    if (type === 'pod') {
      navigation.navigate('Signature', { bookingId, stopId: stop.id });
      return;
    }
    const isConfirmed = await confirm({
      icon: type === 'loaded' ? 'cube-outline' : 'location-outline',
      title: `${MILESTONE_LABELS[type]} at ${getStopName(stop)}?`,
      message: 'Your controller gets the date and time. You can’t undo this.',
      confirmLabel: 'Confirm',
    });
    if (isConfirmed) {
      await recordMilestone(session, { bookingId, stopId: stop.id, type });
      haptics.playEffect('success');
    }
  });
}
