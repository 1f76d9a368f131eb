import { screen } from '@testing-library/react-native';
import { getConversationId } from '../../src/domain/conversation';
import { DAY_MS } from '../../src/domain/duration';
import { createId } from '../../src/core/utils/id.util';
import { enterText, openTab, pressButton } from '../support/interactions';
import { storeMessage } from '../support/message-fixtures';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  getMessageBodies,
  openThread,
  submitMessage,
} from '../support/message-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

async function signInNewDriver() {
  const driver = await server.registerDriver();
  const phone = createTestPhone();
  await phone.signIn(driver);
  return { phone, driverId: driver.driverId };
}

function getConversationPath(driverId: string, participantId = 'controller') {
  return `conversations/${getConversationId(driverId, participantId)}`;
}

function waitUntilReadOnServer(driverId: string, participantId?: string) {
  return waitUntil(async () =>
    expect(
      await server.database.getDocument(
        getConversationPath(driverId, participantId),
      ),
    ).toMatchObject({ unreadCounts: { [driverId]: 0 } }),
  );
}

/** A trigger writes the profile, and a search reads the directory only once. */
function waitUntilListedInDirectory(driverId: string) {
  return waitUntil(async () =>
    expect(
      await server.database.getDocument(`driverProfiles/${driverId}`),
    ).not.toBeNull(),
  );
}

describe('chatting with the controller', () => {
  it('counts unread messages on Home, the tab and the row', async () => {
    const { driverId } = await signInNewDriver();

    await server.controller.sendMessage(driverId, 'Bay 2 is free.');
    await server.controller.sendMessage(driverId, 'Can you take Stockport?');

    expect(
      await screen.findByRole('button', { name: /^2 Unread/ }),
    ).toBeVisible();
    await openTab('Messages, 2 new');
    expect(
      await screen.findByLabelText(
        /^Controller, 2 unread, Can you take Stockport\?/,
      ),
    ).toBeVisible();
  });

  it('names the controller who replied', async () => {
    const { driverId } = await signInNewDriver();
    await openThread('Controller');

    await server.controller.sendMessage(driverId, 'Bay 2 is free.');

    expect(await screen.findByText('Morgan Lee')).toBeVisible();
  });

  it('tells the server that an opened thread is read', async () => {
    const { driverId } = await signInNewDriver();
    await server.controller.sendMessage(driverId, 'Bay 2 is free.');
    await screen.findByLabelText('Messages, 1 new');

    await openThread('Controller');

    await waitUntilReadOnServer(driverId);
  });

  it('shows the read tick once the controller has read the message', async () => {
    const { driverId } = await signInNewDriver();
    await openThread('Controller');
    await submitMessage('Loaded.');
    await screen.findByLabelText('Sent');

    const [message] = await server.findRecords(
      `${getConversationPath(driverId)}/messages`,
    );
    await server.controller.markMessagesRead(driverId, message.receivedAt);

    expect(await screen.findByLabelText('Read')).toBeVisible();
  });

  it('delivers emoji and accents up to the counter’s limit', async () => {
    const body = '🚚éż'.repeat(500);
    const { driverId } = await signInNewDriver();
    await openThread('Controller');

    await enterText('Message', body);
    await screen.findByText('0 characters left');
    await pressButton('Send');

    await screen.findByLabelText('Sent');
    expect(
      await server.findRecords(`${getConversationPath(driverId)}/messages`),
    ).toMatchObject([{ body }]);
  });
});

describe('chatting with a co-worker', () => {
  it('starts a conversation from the directory', async () => {
    const companyName = createId().slice(0, 10);
    const coworker = await server.registerDriver({
      name: 'Łukasz Żak',
      companyName,
    });
    await waitUntilListedInDirectory(coworker.driverId);
    const { driverId } = await signInNewDriver();

    await openTab('Messages');
    await pressButton('New message');
    await enterText('Search drivers', ` LUKASZ ${companyName}`);
    await pressButton(`Łukasz Żak, ${companyName}`);
    await submitMessage('Is the M6 clear?');

    await waitUntil(async () =>
      expect(
        await server.database.getDocument(
          getConversationPath(driverId, coworker.driverId),
        ),
      ).toMatchObject({
        lastMessage: { preview: 'Is the M6 clear?' },
        unreadCounts: { [coworker.driverId]: 1 },
      }),
    );
  });
});

describe.each([
  { scenario: 'the sender’s clock was a day ahead', offsetsMs: [DAY_MS, 0] },
  {
    scenario: 'a message written offline arrives a day late',
    offsetsMs: [0, -DAY_MS],
  },
])('when $scenario', ({ offsetsMs }) => {
  /** The driver reads "First" and leaves the thread, and then "Second" arrives. */
  beforeEach(async () => {
    const coworker = await server.registerDriver({ name: 'Jo Okafor' });
    const { driverId } = await signInNewDriver();
    const [firstSentAt, secondSentAt] = offsetsMs.map(
      offsetMs => new Date(Date.now() + offsetMs),
    );
    await storeMessage(server, coworker.driverId, driverId, {
      body: 'First',
      sentAt: firstSentAt,
    });
    await openThread('Jo Okafor');
    await waitUntilReadOnServer(driverId, coworker.driverId);
    await pressButton('Back');
    await storeMessage(server, coworker.driverId, driverId, {
      body: 'Second',
      sentAt: secondSentAt,
    });
  });

  it('counts unread messages by server time', async () => {
    expect(
      await screen.findByLabelText(/^Jo Okafor, 1 unread, Second/),
    ).toBeVisible();
  });

  it('orders the thread by server time', async () => {
    await openThread('Jo Okafor');

    await waitUntil(() =>
      expect(getMessageBodies()).toEqual(['First', 'Second']),
    );
  });
});
