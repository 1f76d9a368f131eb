import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

/**
 * Requests use Firestore Lite, which has no queue of its own: the full SDK would resend a write
 * after the app's timeout, and stalls while Android has paused timers. Only the full SDK can listen.
 */
export interface FirebaseClients {
  auth: Auth;
  requestFirestore: lite.Firestore;
  listenerFirestore: full.Firestore;
}

export function createFirebaseClients(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseClients {
  // The SDKs would log every request that fails without signal, with its contents.
  lite.setLogLevel('silent');
  full.setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence }),
    requestFirestore: lite.getFirestore(app),
    listenerFirestore: full.getFirestore(app),
  };
}
