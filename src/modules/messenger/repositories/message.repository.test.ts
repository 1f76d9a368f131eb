import {
  buildConversation,
  buildIncomingMessage,
  CONTROLLER,
  controllerMessageCollection,
} from '../../../../test/support/message-fixtures';
import { openTestSession } from '../../../../test/support/test-session';
import { HOUR_MS } from '../../../domain/duration';
import { sortNewestFirst } from '../utils/message-order.util';
import { prefetchMessages, sendMessage } from './message.repository';

describe('sendMessage', () => {
  it('trims the text', async () => {
    const { session } = await openTestSession();

    await sendMessage(session, CONTROLLER, ' Loaded.\n');

    expect(
      session.records.getRecords(controllerMessageCollection),
    ).toMatchObject([{ body: 'Loaded.' }]);
  });

  it('ignores blank text', async () => {
    const { session } = await openTestSession();

    await sendMessage(session, CONTROLLER, ' \n');

    expect(session.records.getRecords(controllerMessageCollection)).toEqual([]);
  });

  it('rejects more than 2,000 UTF-16 units', async () => {
    const { session } = await openTestSession();

    await expect(
      sendMessage(session, CONTROLLER, `${'🚚'.repeat(1000)}!`),
    ).rejects.toThrow('up to 2,000 characters');
  });

  it('increases sentAt after the clock moves back', async () => {
    const { session, network } = await openTestSession();
    network.setMode('offline');
    await sendMessage(session, CONTROLLER, 'First');

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - HOUR_MS);
    await sendMessage(session, CONTROLLER, 'Second');
    clock.mockRestore();

    const [first, second] = session.queue
      .getEntries()
      .map(entry => entry.writes[0].fields);
    expect(Number(second.sentAt)).toBeGreaterThan(Number(first.sentAt));
  });
});

describe('prefetchMessages', () => {
  it('reads nothing if the last message is on the phone', async () => {
    const fixture = await openTestSession();
    await fixture.downloadRecords(controllerMessageCollection, [
      buildIncomingMessage(1),
    ]);
    fixture.database.readCount = 0;

    await prefetchMessages(fixture.session, buildConversation(1));

    expect(fixture.database.readCount).toBe(0);
  });

  it('reads from the newest stored message onwards', async () => {
    const fixture = await openTestSession();
    await fixture.downloadRecords(
      controllerMessageCollection,
      [1, 2, 3].map(minute => buildIncomingMessage(minute)),
    );
    fixture.database.putRecords(controllerMessageCollection, [
      buildIncomingMessage(4),
    ]);
    fixture.database.readCount = 0;

    await prefetchMessages(fixture.session, buildConversation(4));

    expect(fixture.database.readCount).toBe(2);
    expect(
      fixture.session.records.getRecords(controllerMessageCollection),
    ).toHaveLength(4);
  });

  it('leaves no gap when more than a page of messages is new', async () => {
    const fixture = await openTestSession();
    const messages = Array.from({ length: 15 }, (_, minute) =>
      buildIncomingMessage(minute),
    );
    await fixture.downloadRecords(controllerMessageCollection, [messages[0]]);
    fixture.database.putRecords(controllerMessageCollection, messages);

    await prefetchMessages(fixture.session, buildConversation(14));

    expect(
      sortNewestFirst(
        fixture.session.records.getRecords(controllerMessageCollection),
      ),
    ).toMatchObject(messages.slice(5).reverse());
  });
});
