import { driverCollection } from '../../src/domain/driver';
import { FakeAuth } from '../fakes/fake-auth';
import type { FakeDatabase } from '../fakes/fake-database';
import { buildDriver, DRIVER_ID } from './builders';
import { createTestPhone } from './test-phone';

/** Returns a phone on which `DRIVER_ID` is signed in, with `database` instead of the emulators. */
export async function signInToFakeDatabase(database: FakeDatabase) {
  database.putRecords(driverCollection, [buildDriver()]);
  const phone = createTestPhone();
  phone.serviceOverrides = {
    auth: new FakeAuth(),
    database: phone.network.wrapDatabase(database),
  };
  await phone.signIn({
    email: `${DRIVER_ID}@example.com`,
    password: 'password',
  });
  return phone;
}
