import { EMPTY_PLACE } from '../../../domain/place';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { describePosition } from '../gazetteer/describe-position';
import { registerJourney } from '../repositories/journey.repository';

/** Creates a journey in one tap and opens it for editing. */
export function useRegisterJourney(): Action {
  const session = useSession();
  const { location } = useServices();
  const navigation = useAppNavigation();

  return useAction(async () => {
    // The second tap of a double tap can arrive while the edit screen slides in.
    if (!navigation.isFocused()) {
      return;
    }
    const position = await location.getCurrentPosition();
    // A driver who left while waiting for the position is not interrupted.
    if (!navigation.isFocused()) {
      return;
    }
    const origin = position ? describePosition(position) : EMPTY_PLACE;
    const journeyId = await registerJourney(session, origin);
    navigation.navigate('JourneyEdit', { journeyId, isNew: true });
  });
}
