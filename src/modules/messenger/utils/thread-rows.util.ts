import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { LocalRecord } from '../../../core/sync/local-records';
import { getParticipantId } from '../../../domain/conversation';
import type { Message } from '../../../domain/message';
import { sortNewestFirst } from './message-order.util';
import { isController } from './participant.util';

export type DeliveryState = 'sending' | 'failed' | 'sent' | 'read';

export interface ThreadRow {
  message: LocalRecord<Message>;
  /** Null for an incoming message. */
  deliveryState: DeliveryState | null;
  isFirstOfDay: boolean;
  /** True for the first of a controller's consecutive messages, since any controller can reply. */
  isSenderNamed: boolean;
}

/** Returns the time to display: the server's once it is known, since a sender's clock can be wrong. */
export function getMessageTime(message: LocalRecord<Message>): Date {
  return message.receivedAt ?? message.queueEntry?.createdAt ?? message.sentAt;
}

/** Returns the rows newest first. `recipientReadUntil` is the other party's read position. */
export function createThreadRows(
  messages: readonly LocalRecord<Message>[],
  driverId: string,
  recipientReadUntil: Date | undefined,
): ThreadRow[] {
  return sortNewestFirst(messages).map((message, index, sortedMessages) => {
    const { conversationId, senderId } = message;
    const previousMessage = sortedMessages.at(index + 1);
    const isFirstOfDay =
      previousMessage === undefined ||
      differenceInCalendarDays(
        getMessageTime(message),
        getMessageTime(previousMessage),
      ) > 0;
    return {
      message,
      deliveryState:
        senderId === driverId
          ? getDeliveryState(message, recipientReadUntil)
          : null,
      isFirstOfDay,
      isSenderNamed:
        isController(getParticipantId(conversationId, senderId)) &&
        (isFirstOfDay || previousMessage.senderId !== senderId),
    };
  });
}

function getDeliveryState(
  { receivedAt, syncState }: LocalRecord<Message>,
  recipientReadUntil: Date | undefined,
): DeliveryState {
  if (syncState === 'pending') {
    return 'sending';
  }
  if (syncState === 'failed') {
    return 'failed';
  }
  return receivedAt && recipientReadUntil && receivedAt <= recipientReadUntil
    ? 'read'
    : 'sent';
}
