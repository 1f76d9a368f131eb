import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import { loadAlertCollection } from '../../src/domain/load-alert';
import { buildLoadAlert } from '../support/builders';
import { fetchNotices, storeNewDriver } from './admin-project';
import {
  buildLoadAlertInput,
  matchFieldError,
  setUpController,
} from './callable-client';

const { callFunction } = setUpController();

let input: ReturnType<typeof buildLoadAlertInput>;

function createLoadAlert(overrides = {}) {
  return callFunction('createLoadAlert', { ...input, ...overrides });
}

function fetchLoadAlert() {
  return fetchRecord(loadAlertCollection, input.loadAlertId);
}

beforeEach(async () => {
  input = buildLoadAlertInput(await storeNewDriver());
});

it('stores a new alert', async () => {
  await createLoadAlert();

  expect(await fetchLoadAlert()).toEqual(
    buildLoadAlert({
      id: input.loadAlertId,
      driverId: input.driverId,
      collectAt: new Date('2027-01-08T10:00:00Z'),
      weightKg: 1200,
      receivedAt: expect.any(Date),
    }),
  );
});

it('raises one notice, also for a repeated call', async () => {
  await createLoadAlert();
  await createLoadAlert();

  expect(await fetchNotices(input.driverId)).toMatchObject([
    {
      type: 'load_alert',
      targetId: input.loadAlertId,
      title: 'New load alert',
      body: 'Salford M5 → Leicester LE3 · 1,200 kg',
    },
  ]);
});

it("keeps the driver's status on a repeated call", async () => {
  await createLoadAlert();
  await getDocumentReference(loadAlertCollection, input.loadAlertId).update({
    status: 'deleted',
    revision: 1,
  });

  await createLoadAlert();

  expect(await fetchLoadAlert()).toMatchObject({
    status: 'deleted',
    revision: 1,
  });
});

it('refuses the id of a different alert', async () => {
  await createLoadAlert();

  await expect(createLoadAlert({ toText: 'Hull HU1' })).rejects.toMatchObject(
    matchFieldError('loadAlertId', 'already-exists'),
  );
});

it.each([
  ['driverId', 'unknown-driver'],
  ['fromText', ''],
  ['collectAt', '2027-02-30T10:00:00Z'],
  ['weightKg', '1200'],
  ['status', 'saved'],
])('refuses %s = %p and stores nothing', async (field, value) => {
  await expect(createLoadAlert({ [field]: value })).rejects.toMatchObject(
    matchFieldError(field),
  );
  expect(await fetchLoadAlert()).toBeNull();
});
