import { screen } from '@testing-library/react-native';
import { getConversationId } from '../../src/domain/conversation';
import { getMessagesQuery } from '../../src/modules/messenger/repositories/message.repository';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  getMessageBodies,
  openThread,
  submitMessage,
} from '../support/message-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

async function openThreadOffline() {
  const driver = await server.registerDriver();
  const phone = createTestPhone();
  await phone.signIn(driver);
  phone.network.setMode('offline');
  await openThread('Controller');
  return { driver, phone };
}

/** Returns the bodies that a signed-in controller can read, oldest first. */
async function fetchControllerInbox({ driverId }) {
  const documents = await server.controller.database.getDocuments(
    getMessagesQuery(getConversationId('controller', driverId)),
  );
  return documents.map(({ fields }) => fields.body).reverse();
}

describe('acceptance check 11: offline messaging', () => {
  it('shows "Sending" offline, and delivers the message once online', async () => {
    const { driver, phone } = await openThreadOffline();

    await submitMessage('Empty by 13:30.');

    expect(screen.getByText('Sending')).toBeVisible();
    expect(await fetchControllerInbox(driver)).toEqual([]);

    phone.network.setMode('online');

    expect(await screen.findByLabelText('Sent')).toBeVisible();
    expect(screen.queryByText('Sending')).toBeNull();
    expect(await fetchControllerInbox(driver)).toEqual(['Empty by 13:30.']);
  });

  it('delivers messages once and in order after a restart', async () => {
    const bodies = ['First', 'Second', 'Third'];
    const { driver, phone } = await openThreadOffline();
    for (const body of bodies) {
      await submitMessage(body);
    }

    await phone.restartApp();
    await openThread('Controller');
    expect(screen.getAllByText('Sending')).toHaveLength(3);
    phone.network.setMode('online');

    await waitUntil(() =>
      expect(screen.getAllByLabelText('Sent')).toHaveLength(3),
    );
    expect(getMessageBodies()).toEqual(bodies);
    expect(await fetchControllerInbox(driver)).toEqual(bodies);
  });
});
