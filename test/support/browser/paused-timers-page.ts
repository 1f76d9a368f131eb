/** Runs in Chromium with the React Native builds of Firebase, and with timers that never fire. */
import { initializeApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectToEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../../../dev/emulators/emulator-clients';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulator-config';
import { createFirebaseClients } from '../../../src/core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../../../src/core/firebase/firestore-database.adapter';
import { fetchWithoutTimers } from '../../../src/native/timer-free-fetch';

window.signInAndPauseTimers = async ({ ports, email, password }) => {
  window.fetch = fetchWithoutTimers;
  const clients = createFirebaseClients(
    initializeApp(DEMO_FIREBASE_OPTIONS),
    inMemoryPersistence,
  );
  connectToEmulators(clients, LOOPBACK_HOST, ports);
  window.user = (
    await signInWithEmailAndPassword(clients.auth, email, password)
  ).user;
  window.database = createFirestoreDatabase(clients);
  window.setTimeout = () => 0;
};
