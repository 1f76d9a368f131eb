import { setImmediate as flushPromises } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import { bookingCollection } from '../../src/domain/booking';
import { getConversationId } from '../../src/domain/conversation';
import { getMessageCollection } from '../../src/domain/message';
import { noticeCollection } from '../../src/domain/notice';
import { FakeDatabase } from '../fakes/fake-database';
import { buildAcceptedBooking, DRIVER_ID } from '../support/builders';
import { buildHistoryWrites, LONG_HISTORY } from '../support/history-writes';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { controllerMessageCollection } from '../support/message-fixtures';
import { waitUntil } from '../support/wait-until';

const MAX_LAUNCH_READ_COUNT = 150;

/** The reads of these collections start last. */
const LAST_READ_COLLECTIONS = [
  noticeCollection,
  controllerMessageCollection,
  getMessageCollection(getConversationId(DRIVER_ID, 'coworker-1')),
];

/** The first launch on a phone reads the most, because nothing is stored yet. */
async function countFirstLaunchReads(historySize) {
  const database = new FakeDatabase();
  await database.commitWrites(buildHistoryWrites(DRIVER_ID, historySize));
  database.putRecords(bookingCollection, [buildAcceptedBooking()]);

  const { session } = await signInToFakeDatabase(database);
  await screen.findByRole('button', { name: 'Open' });
  for (const collection of LAST_READ_COLLECTIONS) {
    await waitUntil(() =>
      expect(session.records.getRecords(collection)).not.toHaveLength(0),
    );
  }
  await flushPromises();
  return database.readCount;
}

it('reads at most 150 documents at launch with a long history in every collection', async () => {
  const readCount = await countFirstLaunchReads(LONG_HISTORY);

  expect(readCount).toBeLessThanOrEqual(MAX_LAUNCH_READ_COUNT);
});

it('reads no more documents when the history doubles', async () => {
  const doubledHistory = Object.fromEntries(
    Object.entries(LONG_HISTORY).map(([name, count]) => [name, count * 2]),
  );
  const expectedReadCount = await countFirstLaunchReads(LONG_HISTORY);

  const readCount = await countFirstLaunchReads(doubledHistory);

  expect(readCount).toBe(expectedReadCount);
});
