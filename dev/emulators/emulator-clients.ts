import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { FirebaseClients } from '../../src/core/firebase/firebase-clients';
import { DEMO_PROJECT_ID, type Ports } from './emulator-config';

export const DEMO_FIREBASE_OPTIONS: FirebaseOptions = {
  apiKey: 'demo-api-key',
  projectId: DEMO_PROJECT_ID,
};

/** With the `mockUserToken` "owner", Firestore requests bypass the rules. */
export function connectToEmulators(
  clients: FirebaseClients,
  host: string,
  ports: Pick<Ports, 'auth' | 'firestore'>,
  mockUserToken?: string,
): void {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  lite.connectFirestoreEmulator(
    clients.requestFirestore,
    host,
    ports.firestore,
    { mockUserToken },
  );
  full.connectFirestoreEmulator(
    clients.listenerFirestore,
    host,
    ports.firestore,
    { mockUserToken },
  );
}
