import { useEffect, useRef } from 'react';
import { conversationCollection } from '../../../domain/conversation';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { pruneThread } from '../repositories/message.repository';
import { isController } from '../utils/participant.util';

/** Prunes a co-worker's thread once its summary leaves the phone, as it does after their data deletion. */
export function useThreadPruning(): void {
  const session = useSession();
  const { logger } = useServices();
  const conversationIds = useRecordSelection(
    conversationCollection,
    conversations =>
      conversations
        .filter(({ participantIds }) => !participantIds.some(isController))
        .map(({ id }) => id),
  );
  const previousIdsRef = useRef(conversationIds);

  useEffect(() => {
    const removedIds = previousIdsRef.current.filter(
      id => !conversationIds.includes(id),
    );
    previousIdsRef.current = conversationIds;
    for (const id of removedIds) {
      pruneThread(session, id).catch(error =>
        logger.logError(`Cannot prune thread ${id}`, error),
      );
    }
  }, [session, logger, conversationIds]);
}
