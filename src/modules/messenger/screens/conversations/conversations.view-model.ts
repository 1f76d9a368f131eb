import useLatestCallback from 'use-latest-callback';
import { useSession } from '../../../../shared/context/session.context';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import {
  useListenerControls,
  type ListenerControls,
} from '../../../../shared/hooks/use-listener.hook';
import { useThreadSummaries } from '../../hooks/use-thread-summaries.hook';
import {
  getConversationsQuery,
  type ThreadSummaries,
} from '../../repositories/conversation.repository';
import type { Participant } from '../../utils/participant.util';

interface ConversationsViewModel extends ThreadSummaries {
  listener: ListenerControls;
  openThread: (participant: Participant) => void;
  startConversation: () => void;
}

export function useConversationsViewModel(): ConversationsViewModel {
  const navigation = useAppNavigation();
  const { driverId } = useSession();
  return {
    ...useThreadSummaries(summaries => summaries),
    listener: useListenerControls(getConversationsQuery(driverId)),
    openThread: useLatestCallback(({ id, name }: Participant) =>
      navigation.navigate('Thread', {
        participantId: id,
        participantName: name,
      }),
    ),
    startConversation: () => navigation.navigate('NewConversation'),
  };
}
