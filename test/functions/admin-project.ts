/** Admin SDK access to the emulators, which bypasses the rules. */
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST } from '../../dev/emulators/emulator-config';
import { ports } from '../../dev/emulators/ports';
import {
  getCollectionReference,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import type { Collection } from '../../src/domain/collection';
import { driverCollection, type Driver } from '../../src/domain/driver';
import { noticeCollection } from '../../src/domain/notice';
import { buildDriver, omitId } from '../support/builders';

/** A deletion request at this time is safe from a purge that another suite runs on the shared project. */
export const FUTURE_TIME = new Date('2100-01-01T00:00:00Z');

/** Points the default Admin app at `projectId`. Triggers fire only in DEMO_PROJECT_ID. */
export function setUpAdminProject(projectId: string) {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId });
  afterAll(async () => {
    await getFirestore().terminate();
    await deleteApp(app);
  });
}

/** Gives the test file a project without triggers, whose database is emptied before each test. */
export function setUpIsolatedProject(projectId: string) {
  setUpAdminProject(projectId);
  beforeEach(async () => {
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      { method: 'DELETE' },
    );
    if (!response.ok) {
      throw new Error(`Clearing ${projectId} returned HTTP ${response.status}`);
    }
  });
}

/** Stores `records` in one batch. */
export async function storeRecords<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  ...records: TRecord[]
) {
  const batch = getFirestore().batch();
  for (const record of records) {
    batch.set(getDocumentReference(collection, record.id), omitId(record));
  }
  await batch.commit();
}

/** Stores a driver under a unique id, and returns the id. */
export async function storeNewDriver(overrides: Partial<Driver> = {}) {
  const id = randomUUID();
  await storeRecords(driverCollection, buildDriver({ id, ...overrides }));
  return id;
}

/** Returns the fields of the driver's notices, oldest first. */
export async function fetchNotices(driverId: string) {
  const { docs } = await getCollectionReference(noticeCollection)
    .where('driverId', '==', driverId)
    .orderBy('createdAt')
    .get();
  return docs.map(snapshot => snapshot.data());
}

export async function fetchNoticeTypes(driverId: string) {
  return (await fetchNotices(driverId)).map(notice => notice.type);
}

export async function fetchDocumentIds(collection: { path: string }) {
  const { docs } = await getCollectionReference(collection).select().get();
  return docs.map(snapshot => snapshot.id);
}
