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
    const position = await location.getCurrentPosition();
    // Without focus, an earlier tap has opened its journey, or the driver left while waiting.
    if (!navigation.isFocused()) {
      return;
    }
    const origin = position ? describePosition(position) : EMPTY_PLACE;
    const journeyId = await registerJourney(session, origin);
    navigation.navigate('JourneyEdit', { journeyId, isNew: true });
  });
}
