import { fireEvent, screen } from '@testing-library/react-native';
import { conversationCollection } from '../../src/domain/conversation';
import { FakeDatabase } from '../fakes/fake-database';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { enterText, pressButton } from '../support/interactions';
import { buildConversation } from '../support/message-fixtures';
import type { TestPhone } from '../support/test-phone';
import {
  getMessageBodies,
  openThread,
  submitMessage,
} from '../support/message-steps';
import { waitUntil } from '../support/wait-until';

let database: FakeDatabase;
let phone: TestPhone;

beforeEach(async () => {
  database = new FakeDatabase();
  phone = await signInToFakeDatabase(database);
  await openThread('Controller');
});

describe('sending', () => {
  it('empties the composer', async () => {
    await submitMessage('Loaded.');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('is disabled for blank text', async () => {
    await enterText('Message', ' \n ');

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('is disabled above 2,000 characters, and keeps all of the text', async () => {
    const text = 'a'.repeat(2003);

    await enterText('Message', text);

    expect(await screen.findByText('3 characters too long')).toBeVisible();
    expect(screen.getByLabelText('Send')).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  it('keeps the text when the disk is full', async () => {
    phone.logger.logError.mockImplementation();
    phone.storage.isFull = true;

    await enterText('Message', 'Gate is locked');
    await pressButton('Send');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Gate is locked',
    );
    expect(getMessageBodies()).toEqual([]);
  });

  it('sends one quick reply for a double tap', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await pressButton('On my way');
    await screen.findByLabelText('Sent');
    await pressButton('On my way');
    clock.mockRestore();
    await submitMessage('Ten minutes.');

    expect(getMessageBodies()).toEqual(['On my way', 'Ten minutes.']);
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    database.isWriteRefused = () => true;
    await submitMessage('Loaded.');
    await screen.findByText('Failed');
  });

  it('is sent by Retry', async () => {
    database.isWriteRefused = () => false;

    await pressButton(/^Retry/);

    expect(await screen.findByLabelText('Sent')).toBeVisible();
  });

  it('is removed by a confirmed Discard', async () => {
    await pressButton('Discard Message');
    await screen.findByText(/^Discard this/);
    await pressButton('Discard');

    await waitUntil(() => expect(getMessageBodies()).toEqual([]));
  });

  it('is marked in the conversation list', async () => {
    await pressButton('Back');

    expect(
      await screen.findByLabelText('Controller, You: Loaded., Failed'),
    ).toBeVisible();
  });
});

describe('a draft', () => {
  function waitUntilOnDisk(text: string) {
    return waitUntil(() =>
      expect([...phone.storage.textByKey.values()].join()).toContain(text),
    );
  }

  it('reaches the disk while the thread is open, and survives a restart', async () => {
    await enterText('Message', 'Gate code is');
    await waitUntilOnDisk('Gate code is');

    await phone.restartApp();
    await openThread('Controller');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Gate code is');
  });

  it('takes one disk write for a burst of keystrokes', async () => {
    const setMany = jest.spyOn(phone.storage, 'setMany');

    for (const text of ['G', 'Ga', 'Gat', 'Gate']) {
      fireEvent.changeText(screen.getByLabelText('Message'), text);
    }
    await waitUntilOnDisk('Gate');

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('is previewed in the conversation list', async () => {
    await enterText('Message', 'Gate code is');

    await pressButton('Back');

    expect(await screen.findByText('Draft: Gate code is')).toBeVisible();
  });

  it('belongs to one thread', async () => {
    database.putRecords(conversationCollection, [
      buildConversation(1, { sender: { id: 'jo', name: 'Jo Okafor' } }),
    ]);
    await enterText('Message', 'Gate code is');

    await pressButton('Back');
    await openThread('Jo Okafor');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('is not restored once it has been sent', async () => {
    await enterText('Message', 'Loaded.');
    await waitUntilOnDisk('Loaded.');
    await submitMessage('Loaded.');

    await phone.restartApp();
    await openThread('Controller');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});
