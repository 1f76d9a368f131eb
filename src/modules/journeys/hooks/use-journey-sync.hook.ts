import { useEffect } from 'react';
import { journeyCollection } from '../../../domain/journey';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useListenerControls } from '../../../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import {
  fetchLastJourney,
  getUpcomingJourneysQuery,
  pruneJourneys,
} from '../repositories/journey.repository';

/** Keeps the upcoming journeys and the last registered one on the phone. */
export function useJourneySync(): void {
  const session = useSession();
  const { logger } = useServices();
  const { status } = useListenerControls(getUpcomingJourneysQuery(session));
  const canReachServer = status === 'loading' || status === 'live';
  // Until a deletion is sent, the server would return the deleted journey as the last one.
  const needsLastJourney = useRecordSelection(journeyCollection, journeys =>
    journeys.every(
      journey => journey.deleted && journey.syncState === 'synced',
    ),
  );

  useEffect(() => {
    pruneJourneys(session).catch(error =>
      logger.logError('Cannot prune the stored journeys', error),
    );
  }, [session, logger]);

  useEffect(() => {
    if (needsLastJourney && canReachServer) {
      fetchLastJourney(session).catch(() => {
        // The effect runs again when the listener reconnects.
      });
    }
  }, [session, needsLastJourney, canReachServer]);
}
