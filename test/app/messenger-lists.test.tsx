import { fireEvent, screen } from '@testing-library/react-native';
import { conversationCollection } from '../../src/domain/conversation';
import { getReadReceiptCollection } from '../../src/domain/read-receipt';
import { FakeDatabase } from '../fakes/fake-database';
import { setAppState } from '../support/app-state';
import { DRIVER_ID, getTimeAtMinute } from '../support/builders';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { openTab, pressButton } from '../support/interactions';
import {
  buildConversation,
  buildIncomingMessage,
  CONTROLLER_CONVERSATION_ID,
  controllerMessageCollection,
} from '../support/message-fixtures';
import {
  getMessageBodies,
  openThread,
  submitMessage,
} from '../support/message-steps';
import { waitUntil } from '../support/wait-until';

let database: FakeDatabase;

beforeEach(() => {
  database = new FakeDatabase();
});

/** Stores the unread "Message 1" to "Message <messageCount>" from the controller. */
function putControllerThread(messageCount: number) {
  database.putRecords(
    controllerMessageCollection,
    Array.from({ length: messageCount }, (_, index) =>
      buildIncomingMessage(index + 1),
    ),
  );
  database.putRecords(conversationCollection, [
    buildConversation(messageCount, { unreadCount: messageCount }),
  ]);
}

function waitForStoredMessageCount(phone, expectedCount: number) {
  return waitUntil(() =>
    expect(
      phone.session.records.getRecords(controllerMessageCollection),
    ).toHaveLength(expectedCount),
  );
}

describe('the conversation list', () => {
  it('keeps nothing of a thread that the server has deleted', async () => {
    const conversation = buildConversation(1, {
      sender: { id: 'jo', name: 'Jo Okafor' },
    });
    database.putRecords(conversationCollection, [conversation]);
    const { storage } = await signInToFakeDatabase(database);
    await openThread('Jo Okafor');
    await submitMessage('Is the M6 clear?');
    await screen.findByLabelText('Sent');
    await pressButton('Back');
    await screen.findByLabelText(/^Jo Okafor, You: Is the M6 clear/);

    database.deleteDocument(`conversations/${conversation.id}`);

    await waitUntil(() =>
      expect([...storage.textByKey.values()].join()).not.toMatch(
        /Jo Okafor|M6 clear/,
      ),
    );
  });

  it('has the controller before any message exists', async () => {
    await signInToFakeDatabase(database);

    await openTab('Messages');

    expect(
      await screen.findByLabelText('Controller, Send a message'),
    ).toBeVisible();
  });

  it('keeps the controller’s summary when 25 conversations are more recent', async () => {
    putControllerThread(1);
    database.putRecords(
      conversationCollection,
      Array.from({ length: 25 }, (_, index) =>
        buildConversation(index + 2, {
          sender: { id: `coworker-${index}`, name: `Driver ${index}` },
        }),
      ),
    );
    await signInToFakeDatabase(database);

    await openTab('Messages');

    expect(
      await screen.findByLabelText(/^Controller, 1 unread, Message 1/),
    ).toBeVisible();
  });
});

describe('a thread', () => {
  it('reads at most 60 documents to open 10,000 messages', async () => {
    const phone = await signInToFakeDatabase(database);
    database.readCount = 0;
    putControllerThread(10_000);

    await openThread('Controller');
    await waitForStoredMessageCount(phone, 25);

    expect(getMessageBodies().at(-1)).toBe('Message 10000');
    expect(database.readCount).toBeLessThanOrEqual(60);
  });

  it('says that earlier messages need signal', async () => {
    putControllerThread(15);
    const phone = await signInToFakeDatabase(database);
    await waitForStoredMessageCount(phone, 10);
    phone.network.setMode('offline');

    await openThread('Controller');

    expect(await screen.findByText(/^Any earlier messages/)).toBeVisible();
  });

  it('offers a retry when its listener fails', async () => {
    putControllerThread(1);
    const phone = await signInToFakeDatabase(database);
    phone.logger.logError.mockImplementation();
    await openThread('Controller');
    await waitForStoredMessageCount(phone, 1);
    database.failListeners(new Error('unavailable'));
    putControllerThread(2);

    await pressButton('Couldn’t check for new messages. Retry');

    expect(await screen.findByText('Message 2')).toBeVisible();
  });

  it('loads an earlier page when scrolled to its oldest message', async () => {
    putControllerThread(80);
    const phone = await signInToFakeDatabase(database);
    await openThread('Controller');
    await screen.findByText('Show earlier messages');

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitForStoredMessageCount(phone, 50);
  });
});

describe('unread messages without signal', () => {
  let phone;

  beforeEach(async () => {
    putControllerThread(2);
    phone = await signInToFakeDatabase(database);
    await waitForStoredMessageCount(phone, 2);
    phone.network.setMode('offline');
    await phone.restartApp();
    await screen.findByLabelText('Messages, 2 new');
  });

  it('are readable although their thread was never opened', async () => {
    await openThread('Controller');

    expect(getMessageBodies()).toEqual(['Message 1', 'Message 2']);
  });

  it('stop being counted once read', async () => {
    await openThread('Controller');
    await pressButton('Back');

    expect(await screen.findByLabelText('Messages')).toBeVisible();
    expect(screen.getByLabelText(/^Controller, Message 2/)).toBeVisible();
  });
});

describe('a message that arrives in an open thread', () => {
  let phone;

  beforeEach(async () => {
    phone = await signInToFakeDatabase(database);
    await openThread('Controller');
  });

  async function receiveMessage() {
    putControllerThread(1);
    await screen.findByTestId('message-body', { includeHiddenElements: true });
    // An empty action resolves after every earlier one.
    await phone.session.queue.enqueue(() => []);
  }

  function getReadUntil() {
    return phone.session.records.getRecord(
      getReadReceiptCollection(CONTROLLER_CONVERSATION_ID),
      DRIVER_ID,
    )?.readUntil;
  }

  it('stays unread until the app returns to the foreground', async () => {
    setAppState('background');
    await receiveMessage();
    expect(getReadUntil()).toBeUndefined();

    setAppState('active');

    await waitUntil(() => expect(getReadUntil()).toEqual(getTimeAtMinute(1)));
  });

  it('stays unread until the thread regains the focus', async () => {
    phone.push.system.pressNotification({
      id: 'notice-1',
      type: 'load_alert',
      targetId: 'alert-1',
      title: 'New load',
      body: 'Salford M5',
    });
    await screen.findByRole('heading', { name: 'Load alert' });
    await receiveMessage();
    expect(getReadUntil()).toBeUndefined();

    await pressButton('Back');

    await waitUntil(() => expect(getReadUntil()).toEqual(getTimeAtMinute(1)));
  });
});
