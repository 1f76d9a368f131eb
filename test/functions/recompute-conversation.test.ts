import { Timestamp, Transaction } from 'firebase-admin/firestore';
import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import { handleThreadWrite } from '../../functions/src/triggers/handlers';
import { recomputeConversation } from '../../functions/src/triggers/recompute-conversation';
import {
  conversationCollection,
  MAX_UNREAD_COUNT,
} from '../../src/domain/conversation';
import { driverCollection } from '../../src/domain/driver';
import { getMessageCollection } from '../../src/domain/message';
import { noticeCollection } from '../../src/domain/notice';
import { getReadReceiptCollection } from '../../src/domain/read-receipt';
import { buildDriver, buildMessage, DRIVER_ID } from '../support/builders';
import {
  fetchDocumentIds,
  fetchNotices,
  setUpIsolatedProject,
  storeRecords,
} from './admin-project';

setUpIsolatedProject('demo-recompute-conversation');

const CONTROLLER_THREAD_ID = 'controller_driver-1';
const COWORKER_THREAD_ID = 'driver-1_driver-2';
const FROM_CONTROLLER = { senderId: 'controller-user-1', senderName: 'Dana' };

/** Stores messages `message-1`, `message-2`… received at 1 s, 2 s… after the epoch. */
function storeMessages(conversationId: string, ...overridesList: object[]) {
  const messages = overridesList.map((overrides, index) =>
    buildMessage({
      id: `message-${index + 1}`,
      conversationId,
      receivedAt: new Date((index + 1) * 1000),
      ...overrides,
    }),
  );
  return storeRecords(getMessageCollection(conversationId), ...messages);
}

function storeReceipt(userId: string, readUntilMs: number) {
  return storeRecords(getReadReceiptCollection(CONTROLLER_THREAD_ID), {
    id: userId,
    readUntil: new Date(readUntilMs),
    revision: readUntilMs,
  });
}

async function recomputeAndFetch(conversationId = CONTROLLER_THREAD_ID) {
  await recomputeConversation(conversationId);
  return fetchRecord(conversationCollection, conversationId);
}

async function deliverMessageEvent(conversationId: string, messageId: string) {
  const collection = getMessageCollection(conversationId);
  const after = await getDocumentReference(collection, messageId).get();
  await handleThreadWrite(conversationId, { after });
}

beforeEach(() =>
  storeRecords(
    driverCollection,
    buildDriver(),
    buildDriver({ id: 'driver-2', name: 'Mo Khan' }),
  ),
);
afterEach(() => jest.restoreAllMocks());

describe('the summary', () => {
  it('describes the thread after its first message', async () => {
    await storeMessages(CONTROLLER_THREAD_ID, {
      ...FROM_CONTROLLER,
      body: 'Are you free?',
    });

    expect(await recomputeAndFetch()).toEqual({
      id: CONTROLLER_THREAD_ID,
      participantIds: ['controller', DRIVER_ID],
      participantNames: { controller: 'Controller', [DRIVER_ID]: 'Alex Hart' },
      lastMessage: { participantId: 'controller', preview: 'Are you free?' },
      lastMessageAt: new Date(1000),
      unreadCounts: { controller: 0, [DRIVER_ID]: 1 },
      readPositions: {},
    });
  });

  it("takes the last message by server time, whatever the senders' clocks", async () => {
    await storeMessages(
      CONTROLLER_THREAD_ID,
      { body: 'First', sentAt: new Date('2099-01-01') },
      { body: 'Second', sentAt: new Date('2001-01-01') },
    );

    expect((await recomputeAndFetch()).lastMessage.preview).toBe('Second');
  });

  it('orders the messages of one commit by sentAt', async () => {
    const receivedAt = new Date(5000);
    await storeMessages(
      CONTROLLER_THREAD_ID,
      { body: 'Second', sentAt: new Date(2), receivedAt },
      { body: 'First', sentAt: new Date(1), receivedAt },
    );

    expect((await recomputeAndFetch()).lastMessage.preview).toBe('Second');
  });

  it('is not created for a thread without messages', async () => {
    await storeReceipt(DRIVER_ID, 1000);

    expect(await recomputeAndFetch()).toBeNull();
  });

  it('is not recreated for a purged driver', async () => {
    await storeMessages(COWORKER_THREAD_ID, {});
    await getDocumentReference(driverCollection, DRIVER_ID).delete();

    expect(await recomputeAndFetch(COWORKER_THREAD_ID)).toBeNull();
  });

  it('costs at most 12 reads in a thread of 300 unread messages', async () => {
    await storeMessages(
      CONTROLLER_THREAD_ID,
      ...Array(300).fill(FROM_CONTROLLER),
    );
    const getSpy = jest.spyOn(Transaction.prototype, 'get');

    await deliverMessageEvent(CONTROLLER_THREAD_ID, 'message-300');

    const snapshots = await Promise.all(
      getSpy.mock.results.map(({ value }) => value),
    );
    // A document, an empty query and a count of up to 1,000 entries each cost 1 read.
    const readCount = snapshots.reduce((sum, { size }) => sum + (size || 1), 0);
    expect(readCount).toBeGreaterThan(0);
    expect(readCount).toBeLessThanOrEqual(12);
  });
});

describe('unread counts', () => {
  it("count only the other driver's messages", async () => {
    await storeMessages(COWORKER_THREAD_ID, {}, { senderId: 'driver-2' }, {});

    expect((await recomputeAndFetch(COWORKER_THREAD_ID)).unreadCounts).toEqual({
      'driver-1': 1,
      'driver-2': 2,
    });
  });

  it('treat all controllers as one participant', async () => {
    await storeMessages(
      CONTROLLER_THREAD_ID,
      FROM_CONTROLLER,
      { senderId: 'controller-user-2' },
      {},
    );

    expect((await recomputeAndFetch()).unreadCounts).toEqual({
      controller: 1,
      [DRIVER_ID]: 2,
    });
  });

  it('count the messages after the read position', async () => {
    await storeMessages(
      CONTROLLER_THREAD_ID,
      ...Array(3).fill(FROM_CONTROLLER),
    );
    await storeReceipt(DRIVER_ID, 2000);

    expect((await recomputeAndFetch()).unreadCounts[DRIVER_ID]).toBe(1);
  });

  it('count a message that was written before the read position and arrived after it', async () => {
    await storeMessages(CONTROLLER_THREAD_ID, {
      sentAt: new Date(1000),
      receivedAt: new Date(9000),
    });
    await storeReceipt('controller-user-1', 5000);

    expect((await recomputeAndFetch()).unreadCounts.controller).toBe(1);
  });

  it('let a receipt in milliseconds cover a receivedAt in microseconds', async () => {
    await storeMessages(CONTROLLER_THREAD_ID, {
      ...FROM_CONTROLLER,
      receivedAt: new Timestamp(1, 900_000),
    });
    await storeReceipt(DRIVER_ID, 1000);

    expect((await recomputeAndFetch()).unreadCounts[DRIVER_ID]).toBe(0);
  });

  it('stop at MAX_UNREAD_COUNT', async () => {
    await storeMessages(
      CONTROLLER_THREAD_ID,
      ...Array(MAX_UNREAD_COUNT + 1).fill(FROM_CONTROLLER),
    );

    expect((await recomputeAndFetch()).unreadCounts[DRIVER_ID]).toBe(
      MAX_UNREAD_COUNT,
    );
  });
});

describe('read positions', () => {
  it.each([1000, 4000])(
    "take the newest controller's receipt when the driver's is at %d ms",
    async driverReadUntilMs => {
      await storeMessages(CONTROLLER_THREAD_ID, {});
      await storeReceipt('controller-user-1', 2000);
      await storeReceipt('controller-user-2', 3000);
      await storeReceipt(DRIVER_ID, driverReadUntilMs);

      expect((await recomputeAndFetch()).readPositions).toEqual({
        controller: new Date(3000),
        [DRIVER_ID]: new Date(driverReadUntilMs),
      });
    },
  );
});

describe('a message notice', () => {
  it('names the controller who wrote', async () => {
    await storeMessages(CONTROLLER_THREAD_ID, {
      ...FROM_CONTROLLER,
      body: 'Are you free?',
    });

    await deliverMessageEvent(CONTROLLER_THREAD_ID, 'message-1');

    expect(await fetchNotices(DRIVER_ID)).toMatchObject([
      {
        type: 'message',
        targetId: CONTROLLER_THREAD_ID,
        title: 'Dana',
        body: 'Are you free?',
      },
    ]);
  });

  it("names a co-worker from the company's record, not from senderName", async () => {
    await storeMessages(COWORKER_THREAD_ID, {
      senderId: 'driver-2',
      senderName: 'Controller',
    });

    await deliverMessageEvent(COWORKER_THREAD_ID, 'message-1');

    expect(await fetchNotices(DRIVER_ID)).toMatchObject([{ title: 'Mo Khan' }]);
  });

  it('is not raised for a message to the controllers', async () => {
    await storeMessages(CONTROLLER_THREAD_ID, {});

    await deliverMessageEvent(CONTROLLER_THREAD_ID, 'message-1');

    expect(await fetchDocumentIds(noticeCollection)).toEqual([]);
  });

  it('is unchanged when its event is delivered again', async () => {
    await storeMessages(CONTROLLER_THREAD_ID, FROM_CONTROLLER);
    await deliverMessageEvent(CONTROLLER_THREAD_ID, 'message-1');
    const [notice] = await fetchNotices(DRIVER_ID);

    await deliverMessageEvent(CONTROLLER_THREAD_ID, 'message-1');

    expect(await fetchNotices(DRIVER_ID)).toEqual([notice]);
  });
});
