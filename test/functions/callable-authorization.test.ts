import { DEMO_PROJECT_ID } from '../../dev/emulators/emulator-config';
import { setUpAdminProject, storeNewDriver } from './admin-project';
import {
  buildBookingInput,
  buildLoadAlertInput,
  buildRegistrationInput,
  createCallableClient,
} from './callable-client';

setUpAdminProject(DEMO_PROJECT_ID);

const clients = {
  signedOut: createCallableClient(),
  selfRegistered: createCallableClient(),
  approvedDriver: createCallableClient(),
  otherRole: createCallableClient(),
};
let driverId: string;

beforeAll(async () => {
  driverId = await storeNewDriver();
  await clients.selfRegistered.signInAsNewUser({});
  await clients.approvedDriver.signInAsNewUser({}, driverId);
  await clients.otherRole.signInAsNewUser({ role: 'accountant' });
});

describe.each([
  ['registerDriver', () => buildRegistrationInput()],
  ['setDriverApproval', () => ({ driverId, approved: true })],
  ['saveBooking', () => buildBookingInput(driverId)],
  ['cancelBooking', () => ({ bookingId: 'booking-1' })],
  ['createLoadAlert', () => buildLoadAlertInput(driverId)],
])('%s', (name, buildInput) => {
  it.each([
    ['signedOut', 'unauthenticated'],
    ['selfRegistered', 'permission-denied'],
    ['approvedDriver', 'permission-denied'],
    ['otherRole', 'permission-denied'],
  ])('refuses the caller %s with %s', async (caller, code) => {
    await expect(
      clients[caller].callFunction(name, buildInput()),
    ).rejects.toMatchObject({
      code: `functions/${code}`,
    });
  });
});
