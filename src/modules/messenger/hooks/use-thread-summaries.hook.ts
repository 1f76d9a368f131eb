import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SYNC_TOPIC } from '../../../core/sync/change-emitter';
import { conversationCollection } from '../../../domain/conversation';
import { useSession } from '../../../shared/context/session.context';
import {
  getThreadSummaries,
  type ThreadSummaries,
} from '../repositories/conversation.repository';
import { draftCollection } from '../repositories/draft.repository';

const QUERY_KEY = ['thread-summaries'];

/** `SYNC_TOPIC` covers the queued messages and receipts of every thread. */
const TOPICS = [conversationCollection.path, draftCollection.path, SYNC_TOPIC];

/** Returns a value derived from the summaries. An unchanged summary keeps its identity. */
export function useThreadSummaries<TSelection>(
  select: (summaries: ThreadSummaries) => TSelection,
): TSelection {
  const session = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    function refreshSummaries(): void {
      queryClient.setQueryData(QUERY_KEY, getThreadSummaries(session));
    }
    refreshSummaries();
    const subscriptions = TOPICS.map(topic =>
      session.changes.subscribe(topic, refreshSummaries),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [session, queryClient]);

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getThreadSummaries(session),
    initialData: () => getThreadSummaries(session),
    structuralSharing: true,
    select,
  }).data;
}
