import { MINUTE_MS } from '../../src/domain/duration';
import { setAppState } from '../support/app-state';
import { shiftPhoneClock } from '../support/phone-clock';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { readMapEntry, switchTrackingOn } from '../support/tracking-steps';

const server = setUpTestServer();

it('stores 3 fixes in 6 background minutes and shows the driver on the map', async () => {
  const driver = await server.registerDriver();
  const phone = createTestPhone();
  phone.location.status.permission = 'background';
  await phone.signIn(driver);

  await switchTrackingOn();
  setAppState('background');
  for (let minute = 1; minute <= 6; minute += 1) {
    shiftPhoneClock(MINUTE_MS);
    await phone.location.emitPosition();
  }

  expect(
    await server.findRecords('locationFixes', { driverId: driver.driverId }),
  ).toHaveLength(3);
  expect((await readMapEntry(server, driver)).isOnMap).toBe(true);
});
