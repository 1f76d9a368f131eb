import { buildConversation } from '../../../../test/support/message-fixtures';
import { openTestSession } from '../../../../test/support/test-session';
import { conversationCollection } from '../../../domain/conversation';
import { getThreadSummaries } from './conversation.repository';
import { saveDraft } from './draft.repository';
import { sendMessage } from './message.repository';

const JO = { id: 'jo', name: 'Jo Okafor' };
const DAN = { id: 'dan', name: 'Dan Mercer' };

describe('getThreadSummaries', () => {
  it('orders co-workers by their last message, newest first', async () => {
    const fixture = await openTestSession();
    await fixture.downloadRecords(conversationCollection, [
      buildConversation(1, { sender: JO }),
      buildConversation(2, { sender: DAN }),
    ]);

    expect(getThreadSummaries(fixture.session).coworkers).toMatchObject([
      { participant: DAN },
      { participant: JO },
    ]);
  });

  it('lists a delivered first message before the server has summarised it', async () => {
    const { session } = await openTestSession();

    await sendMessage(session, JO, 'Hello');
    await session.queue.replay();

    expect(getThreadSummaries(session).coworkers).toMatchObject([
      { participant: JO, lastMessage: { text: 'Hello' }, syncState: 'synced' },
    ]);
  });

  it('previews an unsent message instead of the server’s last one', async () => {
    const fixture = await openTestSession();
    await fixture.downloadRecords(conversationCollection, [
      buildConversation(1, { sender: JO }),
    ]);
    fixture.network.setMode('offline');

    await sendMessage(fixture.session, JO, 'Hello');

    expect(getThreadSummaries(fixture.session).coworkers).toMatchObject([
      {
        lastMessage: { text: 'Hello', isOutgoing: true },
        syncState: 'pending',
      },
    ]);
  });

  it('omits a thread that has only an empty draft', async () => {
    const { session } = await openTestSession();

    await saveDraft(session, JO, '');

    expect(getThreadSummaries(session).coworkers).toEqual([]);
  });
});
