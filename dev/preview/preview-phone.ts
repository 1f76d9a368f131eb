import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { createChunkedMediaStore } from '../../src/core/firebase/chunked-media-store.adapter';
import { createFirebaseAuthClient } from '../../src/core/firebase/firebase-auth.adapter';
import { createFirebaseClients } from '../../src/core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../../src/core/firebase/firestore-database.adapter';
import type {
  Services,
  SyncServices,
} from '../../src/core/interfaces/services.interface';
import { SessionManager } from '../../src/core/session/session-manager';
import { consoleLogger } from '../../src/core/utils/console-logger.util';
import {
  connectToEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../emulators/emulator-clients';
import {
  DEMO_PRIVACY_POLICY_URL,
  LOOPBACK_HOST,
  type Ports,
} from '../emulators/emulator-config';
import { FakeLinks } from '../fakes/fake-links';
import { FakeLocation } from '../fakes/fake-location';
import { FakeNetwork, type NetworkMode } from '../fakes/fake-network';
import { createFakePush } from '../fakes/fake-push';
import { createFakeCamera } from './fake-camera';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeImageProcessor } from './fake-image-processor';
import { FakeMapView } from './fake-map-view';
import {
  createFakeFileSystem,
  createFakeStorage,
  type FakeDisk,
} from './fake-storage';

const NETWORK_MODE_KEY = 'networkMode';
const LOCATION_STATUS_KEY = 'locationStatus';

/** The preview's services, and the fakes that the preview page and the browser tests operate. */
export interface PreviewPhone {
  services: Services;
  camera: ReturnType<typeof createFakeCamera>;
  disk: FakeDisk;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  push: ReturnType<typeof createFakePush>;
}

declare global {
  interface Window {
    phone: PreviewPhone;
  }
}

export function createPreviewPhone(ports: Ports): PreviewPhone {
  const disk = { isFull: false };
  const network = createPersistentNetwork();
  const syncServices = createSyncServices(ports, network, disk);
  const sessionServices = {
    ...syncServices,
    sessions: new SessionManager(syncServices),
  };
  const fakes = {
    camera: createFakeCamera(),
    links: new FakeLinks(),
    location: createPersistentLocation(),
    push: createFakePush(sessionServices),
  };
  const services: Services = {
    ...sessionServices,
    ...fakes,
    haptics: { playEffect: () => {} },
    imageProcessor: createFakeImageProcessor(),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    hideSplashScreen: () => {},
    privacyPolicyUrl: DEMO_PRIVACY_POLICY_URL,
  };
  return { ...fakes, services, disk, network };
}

/** The mode survives a reload, which stands for a restart of the app. */
function createPersistentNetwork(): FakeNetwork {
  const storedMode = sessionStorage.getItem(
    NETWORK_MODE_KEY,
  ) as NetworkMode | null;
  const network = new FakeNetwork(storedMode ?? 'online');
  network.onModeChange(() =>
    sessionStorage.setItem(NETWORK_MODE_KEY, network.getMode()),
  );
  return network;
}

/** Permissions and native tracking also outlive the app's process. */
function createPersistentLocation(): FakeLocation {
  const location = new FakeLocation();
  const storedStatus = sessionStorage.getItem(LOCATION_STATUS_KEY);
  if (storedStatus !== null) {
    location.status = JSON.parse(storedStatus) as FakeLocation['status'];
  }
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(
      LOCATION_STATUS_KEY,
      JSON.stringify(location.status),
    ),
  );
  return location;
}

function createSyncServices(
  ports: Ports,
  network: FakeNetwork,
  disk: FakeDisk,
): SyncServices {
  const firebaseClients = createFirebaseClients(
    initializeApp(DEMO_FIREBASE_OPTIONS),
    browserLocalPersistence,
  );
  connectToEmulators(firebaseClients, LOOPBACK_HOST, ports);
  const database = network.wrapDatabase(
    createFirestoreDatabase(firebaseClients),
  );
  const files = createFakeFileSystem(disk);
  return {
    auth: network.wrapAuth(createFirebaseAuthClient(firebaseClients.auth)),
    connectivity: network,
    database,
    files,
    logger: consoleLogger,
    mediaStore: createChunkedMediaStore(database, files),
    storage: createFakeStorage(disk),
  };
}
