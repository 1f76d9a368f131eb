import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type EmulatorMockTokenOptions,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { LOOPBACK_HOST } from '../../dev/emulators/emulator-config';
import { ports } from '../../dev/emulators/ports';
import { DRIVER_ID } from '../support/builders';
import {
  buildDriverWrite,
  CONTROLLER_ID,
  OTHER_DRIVER_ID,
  type Write,
} from './writes';

const RULES_PATH = path.resolve(__dirname, '../../firestore.rules');

/** The emulator's bearer token that bypasses the rules. */
const ADMIN_TOKEN = 'owner';

export type Client = ReturnType<typeof createClient>;

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Returns a client that writes as the app does: merged sets in one Firestore Lite batch. */
function createClient(
  projectId: string,
  name: string,
  mockUserToken?: EmulatorMockTokenOptions | string,
) {
  const firestore = getFirestore(initializeApp({ projectId }, name));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken,
  });

  function commitWrites(...writes: Write[]) {
    const batch = writeBatch(firestore);
    for (const write of writes) {
      batch.set(doc(firestore, write.path), omitUndefined(write.fields), {
        merge: true,
      });
    }
    return batch.commit();
  }

  function deleteDocument(documentPath: string) {
    return deleteDoc(doc(firestore, documentPath));
  }

  return {
    commitWrites,
    deleteDocument,
    canWrite: (...writes: Write[]) => isAllowed(commitWrites(...writes)),
    canDelete: (documentPath: string) =>
      isAllowed(deleteDocument(documentPath)),
    canGet: (documentPath: string) =>
      isAllowed(getDoc(doc(firestore, documentPath))),
    canList: (collectionPath: string, ...constraints: QueryConstraint[]) =>
      isAllowed(
        getDocs(query(collection(firestore, collectionPath), ...constraints)),
      ),
  };
}

/** Lets a test leave a field out by overriding it with undefined. */
function omitUndefined(fields: DocumentData) {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
}

/** Gives the test file a project without triggers, reset to two approved drivers before each test. */
export function setUpRulesProject(projectId: string) {
  // The SDK logs each refused request as a warning.
  setLogLevel('silent');
  const clients = {
    admin: createClient(projectId, 'admin', ADMIN_TOKEN),
    signedOut: createClient(projectId, 'signed-out'),
    driver: createClient(projectId, 'driver', { sub: DRIVER_ID }),
    otherDriver: createClient(projectId, 'other-driver', {
      sub: OTHER_DRIVER_ID,
    }),
    controller: createClient(projectId, 'controller', {
      sub: CONTROLLER_ID,
      role: 'controller',
    }),
  };
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        rules: readFileSync(RULES_PATH, 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await clients.admin.commitWrites(
      buildDriverWrite(),
      buildDriverWrite({ id: OTHER_DRIVER_ID }),
    );
  });
  afterAll(() => environment.cleanup());

  return clients;
}
