import type { Message } from '../../../domain/message';

/** Sorts after every server time. */
const UNCONFIRMED_TIME_MS = Number.MAX_SAFE_INTEGER;

/**
 * Orders by (receivedAt, sentAt, id), as the server does; messages of one commit share `receivedAt`.
 * A message that has no `receivedAt` yet counts as newer than every message that has one.
 */
export function sortNewestFirst<TMessage extends Message>(
  messages: readonly TMessage[],
): TMessage[] {
  return [...messages].sort(compareNewestFirst);
}

/** Returns the first message of `sortNewestFirst`, without sorting. */
export function findNewestMessage<TMessage extends Message>(
  messages: readonly TMessage[],
): TMessage | undefined {
  return messages.reduce<TMessage | undefined>(
    (newest, message) =>
      newest && compareNewestFirst(newest, message) < 0 ? newest : message,
    undefined,
  );
}

/** Returns the greatest `receivedAt`, or undefined if no message has one. */
export function getLatestReceivedAt(
  messages: readonly Message[],
): Date | undefined {
  return findNewestMessage(messages.filter(message => message.receivedAt))
    ?.receivedAt;
}

function compareNewestFirst(first: Message, second: Message): number {
  return (
    getReceivedTimeMs(second) - getReceivedTimeMs(first) ||
    second.sentAt.getTime() - first.sentAt.getTime() ||
    (first.id < second.id ? 1 : -1)
  );
}

function getReceivedTimeMs({ receivedAt }: Message): number {
  return receivedAt?.getTime() ?? UNCONFIRMED_TIME_MS;
}
