import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import {
  CONTROLLER_PARTICIPANT_ID,
  getConversationId,
  type Conversation,
} from '../../../src/domain/conversation';
import type { Driver } from '../../../src/domain/driver';
import { getMessageCollection } from '../../../src/domain/message';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { formatMoment } from '../../../src/shared/utils/date-format.util';
import { useController } from '../hooks/use-controller.hook';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import { RequestForm } from './request-form.component';

interface ChatProps {
  driver: Driver;
  conversation?: Conversation;
}

/** Shows the newest 100 messages, and marks them read. */
export function Chat({ driver, conversation }: ChatProps): ReactElement {
  const controller = useController();
  const now = useNow();
  const messages = useLiveRecords(
    getMessageCollection(
      getConversationId(CONTROLLER_PARTICIPANT_ID, driver.id),
    ),
    [],
    { orderBy: ['receivedAt', 'sentAt'], direction: 'desc', size: 100 },
  );
  const driverReadUntil = conversation?.readPositions[driver.id];

  const { mutate: markMessagesRead } = useMutation({
    mutationFn: (readUntil: Date) =>
      controller.markMessagesRead(driver.id, readUntil),
  });
  useEffect(() => {
    if (conversation?.unreadCounts[CONTROLLER_PARTICIPANT_ID]) {
      markMessagesRead(conversation.lastMessageAt);
    }
  }, [conversation, markMessagesRead]);

  return (
    <section className="card stack chat" aria-label="Chat">
      <h2>Chat with {driver.name}</h2>
      <div className="thread">
        <ol className="stack">
          {messages
            .toReversed()
            .map(({ id, senderId, body, sentAt, receivedAt = sentAt }) => {
              const isOutgoing = senderId !== driver.id;
              const isRead = driverReadUntil && receivedAt <= driverReadUntil;
              return (
                <li key={id} className="lines" data-outgoing={isOutgoing}>
                  <p>{body}</p>
                  <small>
                    {formatMoment(receivedAt, now)}
                    {isOutgoing && ` · ${isRead ? 'Read' : 'Sent'}`}
                  </small>
                </li>
              );
            })}
        </ol>
        {messages.length === 0 && <small>No messages yet</small>}
      </div>
      <RequestForm
        className="row"
        submitLabel="Send"
        sendRequest={({ body }) => controller.sendMessage(driver.id, body)}
      >
        <input
          className="grow"
          name="body"
          aria-label="Message"
          placeholder="Message"
          autoComplete="off"
          required
        />
      </RequestForm>
    </section>
  );
}
