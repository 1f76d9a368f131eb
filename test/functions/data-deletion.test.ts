import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getAuth } from 'firebase-admin/auth';
import {
  BulkWriter,
  getFirestore,
  Query,
  type DocumentData,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { PAGE_SIZE } from '../../functions/src/firestore/pages';
import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import {
  PURGED_DRIVER_ID,
  purgeDeletedDrivers,
} from '../../functions/src/jobs/purge-deleted-drivers';
import { recomputeBooking } from '../../functions/src/triggers/recompute-booking';
import { recomputeConversation } from '../../functions/src/triggers/recompute-conversation';
import { recomputeDriverVisibility } from '../../functions/src/triggers/recompute-driver-visibility';
import { bookingCollection } from '../../src/domain/booking';
import { getConversationId } from '../../src/domain/conversation';
import { driverCollection } from '../../src/domain/driver';
import { DAY_MS } from '../../src/domain/duration';
import { BASE_TIME } from '../support/builders';
import { setUpIsolatedProject, storeNewDriver } from './admin-project';
import {
  storeDriverWithHistory,
  storeFixes,
  storeMessage,
  storeReceipt,
} from './driver-history';

setUpIsolatedProject('demo-data-deletion');

const PURGE_TIME = new Date(BASE_TIME.getTime() + 28 * DAY_MS);

let driver: Awaited<ReturnType<typeof storeDriverWithHistory>>;
let coworkerThreadId: string;

/** Returns every document under `parent` by path, including those below a missing document. */
async function fetchAllDocuments(
  parent: Firestore | DocumentReference = getFirestore(),
) {
  const documents: Record<string, DocumentData> = {};
  for (const collection of await parent.listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      documents[snapshot.ref.path] = snapshot.data();
    }
    const references = await collection.listDocuments();
    Object.assign(
      documents,
      ...(await Promise.all(references.map(fetchAllDocuments))),
    );
  }
  return documents;
}

/** Returns the paths of the documents whose path or fields identify the driver. */
async function findDriverReferences() {
  const identifiers = [
    driver.id,
    driver.name,
    driver.companyName,
    driver.email,
  ];
  return Object.entries(await fetchAllDocuments())
    .filter(entry => {
      const text = JSON.stringify(entry).toLowerCase();
      return identifiers.some(identifier =>
        text.includes(identifier.toLowerCase()),
      );
    })
    .map(([documentPath]) => documentPath);
}

beforeEach(async () => {
  driver = await storeDriverWithHistory('Alex Hart', 'Hart Ltd');
  const coworker = {
    id: await storeNewDriver({ name: 'Mo Khan', companyName: 'MK Ltd' }),
    name: 'Mo Khan',
  };
  coworkerThreadId = getConversationId(driver.id, coworker.id);
  await storeMessage(coworkerThreadId, driver);
  await storeMessage(coworkerThreadId, coworker);
  await getDocumentReference(driverCollection, driver.id).update({
    deletionRequestedAt: BASE_TIME,
  });
});
afterEach(() => jest.restoreAllMocks());

it('starts from a driver with records in every collection of the rules', async () => {
  const rules = readFileSync(
    path.resolve(__dirname, '../../firestore.rules'),
    'utf8',
  );
  const ruleCollectionIds = [
    ...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g),
  ].map(match => match[1]);

  const documentPaths = await findDriverReferences();

  expect(
    new Set(documentPaths.map(documentPath => documentPath.split('/').at(-2))),
  ).toEqual(new Set(ruleCollectionIds));
});

it('changes nothing before the 28th day', async () => {
  const documents = await fetchAllDocuments();

  await purgeDeletedDrivers(new Date(PURGE_TIME.getTime() - 1));

  expect(await fetchAllDocuments()).toEqual(documents);
});

it("leaves no trace of the driver's id, name, company or e-mail address", async () => {
  await purgeDeletedDrivers(PURGE_TIME);

  expect(await findDriverReferences()).toEqual([]);
});

it('deletes the Auth user', async () => {
  await purgeDeletedDrivers(PURGE_TIME);

  await expect(getAuth().getUser(driver.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it("leaves another driver's own records untouched", async () => {
  const earlierDocuments = await fetchAllDocuments();
  await storeDriverWithHistory('Jo Bloggs', 'Bloggs Ltd');
  const otherEntries = Object.entries(await fetchAllDocuments()).filter(
    ([documentPath]) => !(documentPath in earlierDocuments),
  );

  await purgeDeletedDrivers(PURGE_TIME);

  expect(otherEntries).not.toEqual([]);
  expect(Object.entries(await fetchAllDocuments())).toEqual(
    expect.arrayContaining(otherEntries),
  );
});

it('cancels an open booking', async () => {
  await purgeDeletedDrivers(PURGE_TIME);

  expect(
    await fetchRecord(bookingCollection, driver.openBooking.id),
  ).toMatchObject({
    status: 'cancelled',
    cancelledAt: PURGE_TIME,
  });
});

it.each([
  ['booking', { journeyId: null }],
  ['podEvent', { lat: null, lng: null, fixCapturedAt: null }],
  ['pod', {}],
  ['mediaItem', {}],
  ['mediaChunk', {}],
])(
  'keeps the %s as delivery evidence, with %j',
  async (name, clearedFields) => {
    const reference = getFirestore().doc(driver.evidencePaths[name]);
    const fields = (await reference.get()).data();

    await purgeDeletedDrivers(PURGE_TIME);

    expect((await reference.get()).data()).toEqual({
      ...fields,
      ...clearedFields,
      driverId: PURGED_DRIVER_ID,
    });
  },
);

it('deletes a thread that has no summary document', async () => {
  await storeReceipt(getConversationId(driver.id, 'driver-9'), driver.id);

  await purgeDeletedDrivers(PURGE_TIME);

  expect(await findDriverReferences()).toEqual([]);
});

it('deletes any number of fixes, reading at most one page at a time', async () => {
  await storeFixes(driver.id, 2 * PAGE_SIZE);
  const getSpy = jest.spyOn(Query.prototype, 'get');

  await purgeDeletedDrivers(PURGE_TIME);

  const snapshots = await Promise.all(
    getSpy.mock.results.map(({ value }) => value),
  );
  expect(Math.max(...snapshots.map(({ size }) => size))).toBe(PAGE_SIZE);
  expect(await findDriverReferences()).toEqual([]);
});

it('changes nothing on a second run', async () => {
  await purgeDeletedDrivers(PURGE_TIME);
  const documents = await fetchAllDocuments();

  await purgeDeletedDrivers(PURGE_TIME);

  expect(await fetchAllDocuments()).toEqual(documents);
});

it.each([
  ['anonymizing', () => jest.spyOn(BulkWriter.prototype, 'update')],
  ['deleting records', () => jest.spyOn(BulkWriter.prototype, 'delete')],
  ['deleting the Auth user', () => jest.spyOn(getAuth(), 'deleteUsers')],
])('resumes after a failure while %s', async (_, createSpy) => {
  createSpy().mockRejectedValueOnce(new Error('UNAVAILABLE'));
  await expect(purgeDeletedDrivers(PURGE_TIME)).rejects.toThrow(driver.id);

  await purgeDeletedDrivers(PURGE_TIME);

  expect(await findDriverReferences()).toEqual([]);
});

it('resumes after a run that stopped once the Auth user was deleted', async () => {
  await getAuth().deleteUser(driver.id);

  await purgeDeletedDrivers(PURGE_TIME);

  expect(await findDriverReferences()).toEqual([]);
});

it("purges the driver although an earlier driver's purge fails", async () => {
  const earlierDriverId = await storeNewDriver({
    name: 'Jo',
    companyName: 'JB',
    deletionRequestedAt: new Date(0),
  });
  jest
    .spyOn(getAuth(), 'deleteUsers')
    .mockRejectedValueOnce(new Error('UNAVAILABLE'));

  await expect(purgeDeletedDrivers(PURGE_TIME)).rejects.toThrow(
    earlierDriverId,
  );
  expect(await findDriverReferences()).toEqual([]);
});

it('is not undone by a trigger that arrives afterwards', async () => {
  await purgeDeletedDrivers(PURGE_TIME);

  await recomputeDriverVisibility(driver.id);
  await recomputeConversation(coworkerThreadId);
  await recomputeBooking(driver.openBooking.id);

  expect(await findDriverReferences()).toEqual([]);
});
