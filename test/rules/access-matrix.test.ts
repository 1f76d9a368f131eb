import path from 'node:path';
import { where } from 'firebase/firestore/lite';
import { BASE_TIME, DRIVER_ID } from '../support/builders';
import { setUpRulesProject, type Client } from './rules-project';
import * as writes from './writes';

const { admin, signedOut, driver, otherDriver, controller } =
  setUpRulesProject('demo-rules-access');

const OWNER_FILTERS = [where('driverId', '==', DRIVER_ID)];

// Every document belongs to DRIVER_ID. A role that `expected` omits may do nothing.
const COLLECTION_CASES = [
  {
    write: writes.buildDriverWrite(),
    filters: [where('authId', '==', DRIVER_ID)],
    update: { trackingOn: true, trackingRevision: 1 },
    expected: {
      selfRegistered: 'get list',
      pending: 'get list',
      deletionRequested: 'get list',
      owner: 'get list update',
      controller: 'get list',
    },
  },
  {
    write: writes.buildProfileWrite(),
    filters: [],
    update: { name: 'Controller' },
    expected: {
      otherDriver: 'get list',
      owner: 'get list',
      controller: 'get list',
    },
  },
  {
    write: writes.buildLocationWrite(),
    update: writes.buildLocationWrite({ lat: 52, revision: 2 }).fields,
    expected: { owner: 'get list create update', controller: 'get list' },
  },
  {
    write: writes.buildFixWrite(),
    update: { lat: 52 },
    expected: { owner: 'get list create', controller: 'get list' },
  },
  {
    write: writes.buildJourneyWrite(),
    update: { capacityKg: 1, revision: 2 },
    expected: { owner: 'get list create update', controller: 'get list' },
  },
  {
    write: writes.buildLoadAlertWrite(),
    update: { status: 'saved', revision: 1 },
    expected: { owner: 'get list update', controller: 'get list' },
  },
  {
    write: writes.buildOfferWrite({ id: 'offer-1' }),
    update: { offerResponse: 'accepted', respondedAt: BASE_TIME },
    expected: { owner: 'get list update', controller: 'get list' },
  },
  {
    write: writes.buildEventWrite(),
    update: { occurredAt: new Date(0) },
    expected: { owner: 'get list create', controller: 'get list' },
  },
  {
    write: writes.buildPodWrite(),
    update: { signerName: 'Jo Bloggs' },
    expected: { owner: 'get list create', controller: 'get list' },
  },
  {
    write: writes.buildMediaItemWrite(),
    update: { caption: 'Edited' },
    expected: { owner: 'get list create', controller: 'get list' },
  },
  {
    write: writes.buildChunkWrite(),
    update: { bytes: writes.createBytes(4) },
    expected: { owner: 'get create', controller: 'get' },
  },
  {
    write: writes.buildNoticeWrite(),
    update: { title: 'Edited' },
    expected: { owner: 'get list' },
  },
  {
    write: writes.buildConversationWrite(),
    filters: [where('participantIds', '==', ['controller', DRIVER_ID])],
    update: { unreadCounts: { [DRIVER_ID]: 0 } },
    expected: { owner: 'get list', controller: 'get list' },
  },
  {
    write: writes.buildMessageWrite(),
    filters: [],
    update: writes.buildMessageWrite({ body: 'Edited' }).fields,
    expected: { owner: 'get list create', controller: 'get list' },
  },
  {
    write: writes.buildReceiptWrite({ readUntil: new Date(1), revision: 1 }),
    filters: [],
    update: { readUntil: new Date(2), revision: 2 },
    expected: { owner: 'get create update' },
  },
].map(collectionCase => ({
  collectionPath: path.posix.dirname(collectionCase.write.path),
  filters: OWNER_FILTERS,
  ...collectionCase,
}));

// The three blocked accounts have the owner's uid, so only the account's state can refuse them.
const ROLE_CASES = [
  { role: 'signedOut', client: signedOut, ownerFields: {} },
  { role: 'selfRegistered', client: driver, ownerFields: null },
  { role: 'pending', client: driver, ownerFields: { approved: false } },
  {
    role: 'deletionRequested',
    client: driver,
    ownerFields: { deletionRequestedAt: BASE_TIME },
  },
  { role: 'otherDriver', client: otherDriver, ownerFields: {} },
  { role: 'owner', client: driver, ownerFields: {} },
  { role: 'controller', client: controller, ownerFields: {} },
];

function storeOwnerAccount(ownerFields: object | null) {
  return ownerFields === null
    ? admin.deleteDocument(`drivers/${DRIVER_ID}`)
    : admin.commitWrites(writes.buildDriverWrite(ownerFields));
}

async function getAllowedOperations(
  client: Client,
  { collectionPath, write, filters, update }: (typeof COLLECTION_CASES)[number],
) {
  const isAllowedByOperation = {
    get: await client.canGet(write.path),
    list: await client.canList(collectionPath, ...filters),
    create: false,
    update: await client.canWrite({ path: write.path, fields: update }),
    delete: await client.canDelete(write.path),
  };
  await admin.deleteDocument(write.path);
  isAllowedByOperation.create = await client.canWrite(write);
  return Object.entries(isAllowedByOperation)
    .filter(([, isAllowed]) => isAllowed)
    .map(([operation]) => operation)
    .join(' ');
}

describe.each(ROLE_CASES)('$role', ({ role, client, ownerFields }) => {
  it.each(COLLECTION_CASES)(
    'has only the expected access to $collectionPath',
    async collectionCase => {
      await admin.commitWrites(
        writes.buildBookingWrite(),
        collectionCase.write,
      );
      await storeOwnerAccount(ownerFields);

      expect(await getAllowedOperations(client, collectionCase)).toBe(
        collectionCase.expected[role] ?? '',
      );
    },
  );

  it('has no access to an unknown collection', async () => {
    const write = { path: 'roles/1', fields: { driverId: DRIVER_ID } };
    await admin.commitWrites(write);
    await storeOwnerAccount(ownerFields);

    expect(
      await getAllowedOperations(client, {
        collectionPath: 'roles',
        write,
        filters: OWNER_FILTERS,
        update: { role: 'controller' },
      }),
    ).toBe('');
  });
});

describe('a driver', () => {
  const privateCases = COLLECTION_CASES.filter(
    ({ filters }) => filters.length > 0,
  );

  it.each(privateCases)(
    'cannot list all of $collectionPath',
    async ({ collectionPath }) => {
      expect(await driver.canList(collectionPath)).toBe(false);
    },
  );

  it.each(
    COLLECTION_CASES.filter(
      ({ collectionPath }) => collectionPath !== 'drivers',
    ),
  )(
    'can learn that a document in $collectionPath is missing',
    async ({ write }) => {
      expect(await driver.canGet(write.path)).toBe(true);
    },
  );
});
