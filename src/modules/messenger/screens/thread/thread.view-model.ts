import { useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  conversationCollection,
  getConversationId,
} from '../../../../domain/conversation';
import { getMessageCollection } from '../../../../domain/message';
import { useSession } from '../../../../shared/context/session.context';
import {
  useListenerControls,
  type ListenerControls,
} from '../../../../shared/hooks/use-listener.hook';
import {
  useRecord,
  useRecords,
} from '../../../../shared/hooks/use-records.hook';
import { useIsOnline } from '../../../../shared/hooks/use-sync.hook';
import type { ScreenProps } from '../../../../shared/routes';
import {
  useComposer,
  type ComposerControls,
} from '../../hooks/use-composer.hook';
import { useReadReceipt } from '../../hooks/use-read-receipt.hook';
import { getMessagesQuery } from '../../repositories/message.repository';
import {
  createParticipant,
  type Participant,
} from '../../utils/participant.util';
import { createThreadRows, type ThreadRow } from '../../utils/thread-rows.util';

export interface ThreadViewModel {
  participant: Participant;
  rows: ThreadRow[];
  /** Whether the server has messages, even if `rows` is empty. */
  hasServerMessages: boolean;
  isOnline: boolean;
  listener: ListenerControls;
  /** Keeps its identity between renders. */
  loadEarlierMessages: () => void;
  composer: ComposerControls;
}

export function useThreadViewModel({
  route,
  navigation,
}: ScreenProps<'Thread'>): ThreadViewModel {
  const { participantId, participantName, draft } = route.params;
  const { driverId } = useSession();
  const conversationId = getConversationId(driverId, participantId);
  const conversation = useRecord(conversationCollection, conversationId);
  const participant = createParticipant(
    participantId,
    conversation?.participantNames[participantId] ?? participantName,
  );

  const listener = useListenerControls(getMessagesQuery(conversationId));
  const messages = useRecords(getMessageCollection(conversationId));
  const recipientReadUntil = conversation?.readPositions[participantId];
  const rows = useMemo(
    () => createThreadRows(messages, driverId, recipientReadUntil),
    [messages, driverId, recipientReadUntil],
  );
  useReadReceipt(conversationId);

  const composer = useComposer(participant);
  const { appendText } = composer;
  useEffect(() => {
    if (draft !== undefined) {
      appendText(draft);
      navigation.setParams({ draft: undefined });
    }
  }, [draft, appendText, navigation]);

  return {
    participant,
    rows,
    hasServerMessages: conversation !== null,
    isOnline: useIsOnline(),
    listener,
    loadEarlierMessages: useLatestCallback(listener.loadNextPage),
    composer,
  };
}
