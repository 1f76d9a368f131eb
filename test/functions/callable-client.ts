import '../support/close-connections';
import { randomUUID } from 'node:crypto';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {
  DEMO_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulator-config';
import { ports } from '../../dev/emulators/ports';
import { FUNCTIONS_REGION } from '../../src/domain/controller-input';
import { buildDeliveryStop, buildStop } from '../support/builders';
import { setUpAdminProject } from './admin-project';

const PASSWORD = 'test-password';

/** Returns a signed-out client of the Functions emulator. */
export function createCallableClient() {
  const app = initializeApp(
    { projectId: DEMO_PROJECT_ID, apiKey: 'demo-key' },
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);

  async function signIn(email: string, password: string) {
    return (await signInWithEmailAndPassword(auth, email, password)).user.uid;
  }

  async function signInAsNewUser(claims: object, uid: string = randomUUID()) {
    const email = `${uid}@example.test`;
    await getAdminAuth().createUser({ uid, email, password: PASSWORD });
    await getAdminAuth().setCustomUserClaims(uid, claims);
    await signIn(email, PASSWORD);
  }

  async function callFunction(name: string, input: unknown) {
    // The SDK sends undefined as null; the JSON round trip leaves such a field out.
    const { data } = await httpsCallable(
      functions,
      name,
    )(JSON.parse(JSON.stringify(input)));
    return data;
  }

  return { signIn, signInAsNewUser, callFunction };
}

/** Connects the test file to the shared project, and returns a client signed in as a controller. */
export function setUpController() {
  setUpAdminProject(DEMO_PROJECT_ID);
  const client = createCallableClient();
  beforeAll(() => client.signInAsNewUser({ role: 'controller' }));
  return client;
}

/** Returns a matcher for a callable's error that names `field`. */
export function matchFieldError(field: string, code = 'invalid-argument') {
  return {
    code: `functions/${code}`,
    message: expect.stringContaining(`${field}: `),
    details: { field },
  };
}

export function buildRegistrationInput(overrides = {}) {
  return {
    email: `${randomUUID()}@example.test`,
    password: PASSWORD,
    name: 'Alex Hart',
    companyName: 'Hart Ltd',
    country: 'GB',
    vehicleType: 'lwb_van',
    ...overrides,
  };
}

export function buildPickupInput(overrides = {}) {
  return buildStop({ seq: undefined, ...overrides });
}

export function buildDeliveryInput(overrides = {}) {
  return buildDeliveryStop({ seq: undefined, ...overrides });
}

export function buildBookingInput(driverId: string, overrides = {}) {
  return {
    bookingId: randomUUID(),
    driverId,
    reference: 'MP-48213',
    consignmentDesc: 'Brake assemblies',
    pieces: 2,
    weightKg: 340,
    stops: [buildPickupInput(), buildDeliveryInput()],
    ...overrides,
  };
}

export function buildLoadAlertInput(driverId: string, overrides = {}) {
  return {
    loadAlertId: randomUUID(),
    driverId,
    fromText: 'Salford M5',
    toText: 'Leicester LE3',
    collectAt: '2027-01-08T11:00:00+01:00',
    weightKg: 1200,
    ...overrides,
  };
}
