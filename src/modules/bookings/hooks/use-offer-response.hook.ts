import type { Booking } from '../../../domain/booking';
import { useConfirm } from '../../../shared/components/feedback/confirm-dialog.component';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { respondToOffer } from '../repositories/booking.repository';

export function useOfferResponse({ id, reference }: Booking): {
  acceptOffer: Action;
  declineOffer: Action;
} {
  const session = useSession();
  const { haptics } = useServices();
  const confirm = useConfirm();

  const acceptOffer = useAction(async () => {
    await respondToOffer(session, id, 'accepted');
    haptics.playEffect('success');
  });
  const declineOffer = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'close-circle-outline',
      title: `Decline ${reference}?`,
      message: 'The booking goes back to your controller. You can’t undo this.',
      confirmLabel: 'Decline booking',
      cancelLabel: 'Keep offer',
      isDestructive: true,
    });
    if (isConfirmed) {
      await respondToOffer(session, id, 'declined');
    }
  });
  return { acceptOffer, declineOffer };
}
