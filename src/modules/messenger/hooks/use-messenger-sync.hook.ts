import { compareDesc } from 'date-fns/compareDesc';
import { useEffect } from 'react';
import {
  CONTROLLER_PARTICIPANT_ID,
  conversationCollection,
  getConversationId,
} from '../../../domain/conversation';
import { useSession } from '../../../shared/context/session.context';
import { useListenerControls } from '../../../shared/hooks/use-listener.hook';
import {
  useRecord,
  useRecordSelection,
} from '../../../shared/hooks/use-records.hook';
import { getConversationsQuery } from '../repositories/conversation.repository';
import { prefetchMessages } from '../repositories/message.repository';

const PREFETCHED_COWORKER_THREAD_COUNT = 2;

/**
 * Mirrors the thread summaries. It also stores new messages of the controller's thread and of the
 * most recent others, so that they can be read without signal even if the thread was never opened.
 */
export function useMessengerSync(): void {
  const session = useSession();
  const controllerConversationId = getConversationId(
    session.driverId,
    CONTROLLER_PARTICIPANT_ID,
  );
  const listener = useListenerControls(getConversationsQuery(session.driverId));
  const controllerConversation = useRecord(
    conversationCollection,
    controllerConversationId,
  );
  const coworkerConversations = useRecordSelection(
    conversationCollection,
    conversations =>
      conversations
        .filter(({ id }) => id !== controllerConversationId)
        .sort((first, second) =>
          compareDesc(first.lastMessageAt, second.lastMessageAt),
        )
        .slice(0, PREFETCHED_COWORKER_THREAD_COUNT),
  );
  const isLive = listener.status === 'live';
  const hasNextPage = listener.nextPage !== 'none';

  useEffect(() => {
    if (isLive && controllerConversation) {
      prefetchMessages(session, controllerConversation).catch(ignoreReadError);
    } else if (isLive && hasNextPage) {
      // The controller is always listed, but its summary can lie beyond the listener's page.
      session.mirror
        .fetchRecord(conversationCollection, controllerConversationId)
        .catch(ignoreReadError);
    }
  }, [
    session,
    isLive,
    hasNextPage,
    controllerConversation,
    controllerConversationId,
  ]);

  useEffect(() => {
    if (isLive) {
      for (const conversation of coworkerConversations) {
        prefetchMessages(session, conversation).catch(ignoreReadError);
      }
    }
  }, [session, isLive, coworkerConversations]);
}

/** The read is repeated when the listener reconnects or a summary changes. */
function ignoreReadError(): void {}
