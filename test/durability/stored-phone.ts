import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createId } from '../../src/core/utils/id.util';
import { getConversationId } from '../../src/domain/conversation';
import { shiftPhoneClock } from '../support/phone-clock';
import { createTestPhone } from '../support/test-phone';
import type { TestServer } from '../support/test-server';

const FIXTURE_PATH = path.join(__dirname, 'fixtures/stored-phone-v1.json');

/** Does not use the app's codec, so a change to that codec cannot change what the tests expect. */
function parseWithDates(text: string) {
  return JSON.parse(text, (_key, value) =>
    value?.$date === undefined ? value : new Date(value.$date),
  );
}

/** Suites share the emulators, so every id of the fixture is replaced with a new one. */
function readFixture(driverId: string) {
  const text = readFileSync(FIXTURE_PATH, 'utf8')
    .replaceAll(
      'controller_fixture-driver',
      getConversationId('controller', driverId),
    )
    .replaceAll('fixture-driver', driverId)
    .replaceAll('fixture-', `${createId()}-`);
  const fixture = parseWithDates(text);
  const entries = Object.entries<string>(fixture.textByKey)
    .filter(([key]) => key.startsWith(`v1/drivers/${driverId}/outbox/`))
    .map(([, entryText]) => parseWithDates(entryText))
    .sort((first, second) => first.sequence - second.sequence);
  return { ...fixture, entries };
}

/** Returns a phone, not yet launched, that holds the fixture's data. The server holds what it held at that time. */
export async function restoreStoredPhone(server: TestServer) {
  const driver = await server.registerDriver();
  const fixture = readFixture(driver.driverId);
  await server.database.commitWrites(fixture.serverDocuments);

  const phone = createTestPhone();
  shiftPhoneClock(fixture.savedAt.getTime() - Date.now());
  // Firebase Auth and the location service keep their own state, which is not in the fixture.
  phone.startProcess();
  await phone.services.auth.signIn(driver.email, driver.password);
  await phone.killApp();
  phone.location.status = {
    isCapturing: true,
    isLocationOn: true,
    isPrecise: true,
    permission: 'background',
  };

  await phone.storage.setMany(fixture.textByKey);
  for (const [filePath, base64] of Object.entries<string>(
    fixture.base64ByPath,
  )) {
    await phone.files.writeBytes(filePath, Buffer.from(base64, 'base64'));
  }
  return { driver, fixture, phone };
}
