import type { Booking } from '../../../domain/booking';
import { CONTROLLER_PARTICIPANT_ID } from '../../../domain/conversation';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';

/** Returns the function that opens the controller's thread with a draft of the booking's reference and `text`. */
export function useControllerThread({
  reference,
}: Booking): (text?: string) => void {
  const navigation = useAppNavigation();
  return (text = '') =>
    navigation.navigate('Thread', {
      participantId: CONTROLLER_PARTICIPANT_ID,
      draft: `${reference}: ${text}`,
    });
}
