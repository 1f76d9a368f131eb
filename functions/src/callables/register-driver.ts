import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import type * as v from 'valibot';
import type { registerDriverInputSchema } from '../../../src/domain/controller-input';
import { driverCollection, type Driver } from '../../../src/domain/driver';
import { hasFields } from '../firestore/has-fields';
import { fetchRecord, getDocumentReference } from '../firestore/records';
import { createFieldError } from './controller-callable';

type Input = v.InferOutput<typeof registerDriverInputSchema>;

export async function registerDriver(
  input: Input,
): Promise<{ driverId: string }> {
  try {
    return { driverId: await createDriver(input) };
  } catch (error) {
    const authErrorCode = error instanceof FirebaseAuthError && error.code;
    if (authErrorCode === 'auth/email-already-exists') {
      return { driverId: await getRegisteredDriverId(input) };
    }
    if (authErrorCode === 'auth/invalid-email') {
      throw createFieldError('email', `Firebase Auth rejects ${input.email}`);
    }
    throw error;
  }
}

async function createDriver({
  email,
  password,
  ...details
}: Input): Promise<string> {
  const { uid } = await getAuth().createUser({ email, password });
  const fields: Omit<Driver, 'id'> = {
    ...details,
    authId: uid,
    availability: 'unavailable',
    availabilityUntil: null,
    availabilityRevision: 0,
    trackingOn: false,
    trackingRevision: 0,
    preferredNavApp: 'system',
    navAppRevision: 0,
    deletionRequestedAt: null,
  };
  try {
    await getDocumentReference(driverCollection, uid).set(fields);
  } catch (error) {
    // An account without a driver document would block every later registration of its e-mail.
    await getAuth().deleteUser(uid);
    throw error;
  }
  return uid;
}

/** Answers a repeated call. Any other account is refused, since a stranger may have created it. */
async function getRegisteredDriverId(input: Input): Promise<string> {
  const { email, name, companyName, country, vehicleType } = input;
  const { uid } = await getAuth().getUserByEmail(email);
  const driver = await fetchRecord(driverCollection, uid);
  const expectedFields = {
    name,
    companyName,
    country,
    vehicleType,
    deletionRequestedAt: null,
  };
  if (driver === null || !hasFields(driver, expectedFields)) {
    throw createFieldError(
      'email',
      `${email} belongs to another account`,
      'already-exists',
    );
  }
  return uid;
}
