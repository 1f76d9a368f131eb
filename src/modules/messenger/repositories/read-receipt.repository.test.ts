import { getTimeAtMinute } from '../../../../test/support/builders';
import {
  buildConversation,
  buildIncomingMessage,
  CONTROLLER_CONVERSATION_ID,
  controllerMessageCollection,
} from '../../../../test/support/message-fixtures';
import {
  openTestSession,
  type SessionFixture,
} from '../../../../test/support/test-session';
import { getUnreadCount, markThreadRead } from './read-receipt.repository';

let fixture: SessionFixture;

beforeEach(async () => {
  fixture = await openTestSession();
  await fixture.downloadRecords(
    controllerMessageCollection,
    [1, 2, 3].map(minute => buildIncomingMessage(minute)),
  );
  fixture.network.setMode('offline');
});

function markReadUntilMinute(minute: number) {
  return markThreadRead(
    fixture.session,
    CONTROLLER_CONVERSATION_ID,
    getTimeAtMinute(minute),
  );
}

function getQueuedPositions() {
  return fixture.session.queue
    .getEntries()
    .map(entry => entry.writes[0].fields.readUntil);
}

describe('markThreadRead', () => {
  it('replaces a queued receipt with a newer one', async () => {
    await markReadUntilMinute(1);
    await markReadUntilMinute(2);

    expect(getQueuedPositions()).toEqual([getTimeAtMinute(2)]);
  });

  it('never moves the position backwards', async () => {
    await markReadUntilMinute(2);
    await markReadUntilMinute(1);

    expect(getQueuedPositions()).toEqual([getTimeAtMinute(2)]);
  });

  it('is not counted as unsent work', async () => {
    await markReadUntilMinute(1);

    expect(fixture.session.queue.getUnsentEntries()).toEqual([]);
  });
});

describe('getUnreadCount', () => {
  it('returns the server’s count if the phone has no receipt', () => {
    expect(
      getUnreadCount(
        fixture.session,
        buildConversation(3, { unreadCount: 40 }),
      ),
    ).toBe(40);
  });

  it('applies an unsent receipt after a restart', async () => {
    await markReadUntilMinute(3);

    await fixture.restartProcess();

    expect(
      getUnreadCount(fixture.session, buildConversation(3, { unreadCount: 3 })),
    ).toBe(0);
  });

  it('counts the stored messages after an unsent receipt', async () => {
    await markReadUntilMinute(1);

    expect(
      getUnreadCount(fixture.session, buildConversation(3, { unreadCount: 3 })),
    ).toBe(2);
  });

  it('counts a last message that is not on the phone', async () => {
    await markReadUntilMinute(3);

    expect(
      getUnreadCount(fixture.session, buildConversation(4, { unreadCount: 4 })),
    ).toBe(1);
  });
});
