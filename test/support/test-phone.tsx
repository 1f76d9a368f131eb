import { clearInterval, setInterval } from 'node:timers';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../../App';
import {
  connectToEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../../dev/emulators/emulator-clients';
import {
  DEMO_PRIVACY_POLICY_URL,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulator-config';
import { ports } from '../../dev/emulators/ports';
import { FakeLinks } from '../../dev/fakes/fake-links';
import { FakeLocation } from '../../dev/fakes/fake-location';
import { FakeNetwork } from '../../dev/fakes/fake-network';
import { createFakePush } from '../../dev/fakes/fake-push';
import { createChunkedMediaStore } from '../../src/core/firebase/chunked-media-store.adapter';
import { createFirebaseAuthClient } from '../../src/core/firebase/firebase-auth.adapter';
import { createFirebaseClients } from '../../src/core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../../src/core/firebase/firestore-database.adapter';
import type { Services } from '../../src/core/interfaces/services.interface';
import { SessionManager } from '../../src/core/session/session-manager';
import { consoleLogger } from '../../src/core/utils/console-logger.util';
import { createId } from '../../src/core/utils/id.util';
import { registerBackgroundTracking } from '../../src/modules/tracking/background-tracking';
import { createFakeCamera } from '../fakes/fake-camera';
import { FakeDateTimePicker } from '../fakes/fake-date-time-picker';
import { FakeFileSystem } from '../fakes/fake-file-system';
import { createFakeImageProcessor } from '../fakes/fake-image-processor';
import { FakeMapView } from '../fakes/fake-map-view';
import { FakeMediaStore } from '../fakes/fake-media-store';
import { FakeStorage } from '../fakes/fake-storage';
import { pressButton } from './interactions';

/**
 * In Node the SDK listens over gRPC, which a phone does not use. The emulator sometimes corrupts that
 * stream when a commit coincides with a new listener, and the SDK then stays silent for a minute.
 */
const STREAM_RENEWAL_INTERVAL_MS = 10_000;

/** A phone that runs the real `App` against the emulators. Its storage and fakes outlive the app's process. */
export class TestPhone {
  readonly camera = createFakeCamera();
  readonly files = new FakeFileSystem();
  readonly haptics = { playEffect: jest.fn() };
  readonly links = new FakeLinks();
  readonly location = new FakeLocation();
  /** Prints by default. A test that expects an error silences it with `mockImplementation()`. */
  readonly logger = { logError: jest.fn(consoleLogger.logError) };
  readonly network = new FakeNetwork();
  readonly storage = new FakeStorage();
  readonly mediaStore = new FakeMediaStore(this.files, this.network);

  // A test may change these three before a launch.
  emulatorPorts = ports;
  usesReleaseMediaStore = false;
  serviceOverrides: Partial<Services> = {};

  // These two belong to the running process.
  services: Services;
  push: ReturnType<typeof createFakePush>;

  private readonly appName = `phone-${createId()}`;
  private readonly authItems = new Map<string, string>();
  private firebaseApp: FirebaseApp | null = null;
  private streamRenewalTimer: NodeJS.Timeout | undefined;
  private unmountApp: (() => void) | null = null;

  get session() {
    const state = this.services.sessions.getState();
    return state.status === 'signed-in' ? state.session : null;
  }

  /** Starts the process without a UI, as Android does for the headless task. */
  startProcess() {
    this.firebaseApp = initializeApp(DEMO_FIREBASE_OPTIONS, this.appName);
    const syncServices = this.createSyncServices(this.firebaseApp);
    const sessionServices = {
      ...syncServices,
      sessions: new SessionManager(syncServices),
    };
    this.push = createFakePush(sessionServices);
    this.services = {
      ...sessionServices,
      camera: this.camera,
      haptics: this.haptics,
      imageProcessor: createFakeImageProcessor(),
      links: this.links,
      location: this.location,
      push: this.push,
      DateTimePicker: FakeDateTimePicker,
      MapView: FakeMapView,
      hideSplashScreen: jest.fn(),
      privacyPolicyUrl: DEMO_PRIVACY_POLICY_URL,
      ...this.serviceOverrides,
    };
    registerBackgroundTracking(this.services);
  }

  launchApp() {
    if (this.firebaseApp === null) {
      this.startProcess();
    }
    this.unmountApp = render(<App services={this.services} />).unmount;
  }

  /** Ends the process without signing out. */
  async killApp() {
    if (this.firebaseApp === null) {
      return;
    }
    clearInterval(this.streamRenewalTimer);
    this.unmountApp?.();
    this.unmountApp = null;
    this.location.removeHandlers();
    await this.session?.close();
    await deleteApp(this.firebaseApp);
    this.firebaseApp = null;
  }

  async restartApp() {
    await this.killApp();
    this.launchApp();
  }

  /** Fills in and submits the sign-in form, launching the app first if needed. */
  async submitSignIn({ email, password }) {
    if (this.unmountApp === null) {
      this.launchApp();
    }
    fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Sign in');
  }

  /** Signs in and waits for Home. */
  async signIn(login) {
    await this.submitSignIn(login);
    await screen.findByLabelText('Settings');
  }

  private createSyncServices(firebaseApp: FirebaseApp) {
    const persistence = getReactNativePersistence({
      getItem: async key => this.authItems.get(key) ?? null,
      setItem: async (key, value) => void this.authItems.set(key, value),
      removeItem: async key => void this.authItems.delete(key),
    });
    const clients = createFirebaseClients(firebaseApp, persistence);
    connectToEmulators(clients, LOOPBACK_HOST, this.emulatorPorts);
    const database = this.network.wrapDatabase(
      createFirestoreDatabase(clients),
    );
    this.streamRenewalTimer = setInterval(
      database.reconnectListeners,
      STREAM_RENEWAL_INTERVAL_MS,
    );
    return {
      auth: this.network.wrapAuth(createFirebaseAuthClient(clients.auth)),
      connectivity: this.network,
      database,
      files: this.files,
      logger: this.logger,
      mediaStore: this.usesReleaseMediaStore
        ? createChunkedMediaStore(database, this.files)
        : this.mediaStore,
      storage: this.storage,
      ...this.serviceOverrides,
    };
  }
}

const phones: TestPhone[] = [];

/** Returns a phone that is shut down after the current test. */
export function createTestPhone() {
  const phone = new TestPhone();
  phones.push(phone);
  return phone;
}

beforeEach(() => {
  // The emulators push updates at any moment, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.killApp();
    phone.network.abortStalledRequests();
    phone.mediaStore.removeUploads();
  }
});
