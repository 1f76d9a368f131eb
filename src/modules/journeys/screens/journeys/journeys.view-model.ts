import useLatestCallback from 'use-latest-callback';
import { journeyCollection, type Journey } from '../../../../domain/journey';
import { useSession } from '../../../../shared/context/session.context';
import type { Action } from '../../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import {
  useListenerControls,
  type ListenerControls,
} from '../../../../shared/hooks/use-listener.hook';
import { useNow } from '../../../../shared/hooks/use-now.hook';
import { useRecordSelection } from '../../../../shared/hooks/use-records.hook';
import { useIsOnline } from '../../../../shared/hooks/use-sync.hook';
import { useDeleteJourney } from '../../hooks/use-delete-journey.hook';
import { useRegisterJourney } from '../../hooks/use-register-journey.hook';
import { getUpcomingJourneysQuery } from '../../repositories/journey.repository';
import {
  selectUpcomingJourneys,
  type LocalJourney,
} from '../../utils/journey-selection.util';

interface JourneysViewModel {
  journeys: LocalJourney[];
  now: Date;
  listener: ListenerControls;
  /** False while the empty state, which has its own Register button, is shown. */
  hasFixedAction: boolean;
  registerJourney: Action;
  openJourney: (journey: Journey) => void;
  deleteJourney: (journey: Journey) => void;
}

export function useJourneysViewModel(): JourneysViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const listener = useListenerControls(getUpcomingJourneysQuery(session));
  const journeys = useRecordSelection(journeyCollection, records =>
    selectUpcomingJourneys(records, now),
  );
  return {
    journeys,
    now,
    listener,
    hasFixedAction:
      journeys.length > 0 ||
      listener.status === 'error' ||
      (listener.status === 'loading' && isOnline),
    registerJourney: useRegisterJourney(),
    openJourney: useLatestCallback((journey: Journey) =>
      navigation.navigate('JourneyEdit', { journeyId: journey.id }),
    ),
    deleteJourney: useLatestCallback(useDeleteJourney().run),
  };
}
