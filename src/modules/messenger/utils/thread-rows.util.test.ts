import { DRIVER_ID, getTimeAtMinute } from '../../../../test/support/builders';
import { buildIncomingMessage } from '../../../../test/support/message-fixtures';
import { createThreadRows } from './thread-rows.util';

function createRowsOldestFirst(messages, recipientReadUntil?: Date) {
  const records = messages.map(message => ({
    ...message,
    syncState: 'synced',
    queueEntry: null,
  }));
  return createThreadRows(records, DRIVER_ID, recipientReadUntil).reverse();
}

describe('createThreadRows', () => {
  it('starts a day at local midnight by receivedAt', () => {
    const rows = createRowsOldestFirst([
      buildIncomingMessage(1, { receivedAt: new Date(2027, 0, 7, 9, 0) }),
      buildIncomingMessage(2, { receivedAt: new Date(2027, 0, 7, 23, 59) }),
      buildIncomingMessage(3, { receivedAt: new Date(2027, 0, 8, 0, 0) }),
    ]);

    expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('names a controller once for consecutive messages', () => {
    const rows = createRowsOldestFirst([
      buildIncomingMessage(1),
      buildIncomingMessage(2),
      buildIncomingMessage(3, { senderId: 'controller-2' }),
    ]);

    expect(rows.map(row => row.isSenderNamed)).toEqual([true, false, true]);
  });

  it('does not show the senderName that a co-worker supplies', () => {
    const [row] = createRowsOldestFirst([
      buildIncomingMessage(1, {
        conversationId: `${DRIVER_ID}_jo`,
        senderId: 'jo',
      }),
    ]);

    expect(row.isSenderNamed).toBe(false);
  });

  it('marks outgoing messages as read up to the recipient’s position', () => {
    const rows = createRowsOldestFirst(
      [
        buildIncomingMessage(1),
        buildIncomingMessage(2, { senderId: DRIVER_ID }),
        buildIncomingMessage(3, { senderId: DRIVER_ID }),
      ],
      getTimeAtMinute(2),
    );

    expect(rows.map(row => row.deliveryState)).toEqual([null, 'read', 'sent']);
  });
});
