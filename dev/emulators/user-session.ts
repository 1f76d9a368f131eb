import { initializeApp, type FirebaseApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createFirebaseClients } from '../../src/core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../../src/core/firebase/firestore-database.adapter';
import type { RemoteDatabase } from '../../src/core/interfaces/remote-database.interface';
import { createId } from '../../src/core/utils/id.util';
import { withCommitRetries } from './commit-retries';
import type { Login } from './controller-account';
import { connectToEmulators, DEMO_FIREBASE_OPTIONS } from './emulator-clients';
import { LOOPBACK_HOST, type Ports } from './emulator-config';

/** A signed-in driver or controller, whose requests are subject to the rules. */
export interface UserSession {
  app: FirebaseApp;
  database: RemoteDatabase;
  userId: string;
  name: string;
}

export async function signInUser(
  ports: Ports,
  { email, password }: Login,
  name: string,
): Promise<UserSession> {
  const app = initializeApp(DEMO_FIREBASE_OPTIONS, `user-${createId()}`);
  const clients = createFirebaseClients(app, inMemoryPersistence);
  connectToEmulators(clients, LOOPBACK_HOST, ports);
  const { user } = await signInWithEmailAndPassword(
    clients.auth,
    email,
    password,
  );
  return {
    app,
    database: withCommitRetries(createFirestoreDatabase(clients)),
    userId: user.uid,
    name,
  };
}
