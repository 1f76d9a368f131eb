import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createChunkedMediaStore } from '../core/firebase/chunked-media-store.adapter';
import { createFirebaseAuthClient } from '../core/firebase/firebase-auth.adapter';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../core/firebase/firestore-database.adapter';
import type { Push } from '../core/interfaces/push.interface';
import type {
  Services,
  SessionServices,
  SyncServices,
} from '../core/interfaces/services.interface';
import { SessionManager } from '../core/session/session-manager';
import { consoleLogger } from '../core/utils/console-logger.util';
import { nativeCamera } from './camera.adapter';
import { createNativeConnectivity } from './connectivity.adapter';
import { NativeDateTimePicker } from './date-time-picker.adapter';
import { nativeFileSystem } from './file-system.adapter';
import { nativeHaptics } from './haptics.adapter';
import { nativeImageProcessor } from './image-processor.adapter';
import { createNativeLocation } from './location.adapter';
import { NativeMapView } from './map-view.adapter';

interface NativeServiceOptions {
  firebaseClients: FirebaseClients;
  createPush: (services: SessionServices) => Push;
  privacyPolicyUrl: string;
}

export function createNativeFirebaseClients(
  options: FirebaseOptions,
): FirebaseClients {
  return createFirebaseClients(
    initializeApp(options),
    getReactNativePersistence(createAsyncStorage('auth')),
  );
}

export function createNativeServices({
  firebaseClients,
  createPush,
  privacyPolicyUrl,
}: NativeServiceOptions): Services {
  const database = createFirestoreDatabase(firebaseClients);
  const syncServices: SyncServices = {
    auth: createFirebaseAuthClient(firebaseClients.auth),
    connectivity: createNativeConnectivity(),
    database,
    files: nativeFileSystem,
    logger: consoleLogger,
    mediaStore: createChunkedMediaStore(database, nativeFileSystem),
    storage: createAsyncStorage('milepost'),
  };
  const sessionServices = {
    ...syncServices,
    sessions: new SessionManager(syncServices),
  };

  return {
    ...sessionServices,
    camera: nativeCamera,
    haptics: nativeHaptics,
    imageProcessor: nativeImageProcessor,
    links: Linking,
    location: createNativeLocation(consoleLogger),
    push: createPush(sessionServices),
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    privacyPolicyUrl,
  };
}
