import { getEffectiveAvailability } from '../../src/domain/availability';
import { HOUR_MS } from '../../src/domain/duration';
import { pressButton, pressControl } from '../support/interactions';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { readMapEntry } from '../support/tracking-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

it('shows the driver on the map as available for 72 hours', async () => {
  const login = await server.registerDriver();
  await createTestPhone().signIn(login);
  const startTimeMs = Date.now();

  await pressControl('radio', 'Extended available');
  await pressButton('Turn on tracking');

  const driver = await waitUntil(async () => {
    const entry = await readMapEntry(server, login);
    expect(entry.isOnMap).toBe(true);
    return entry.driver;
  });
  const choiceTimeMs = driver.availabilityUntil.getTime() - 72 * HOUR_MS;
  expect(choiceTimeMs).toBeGreaterThanOrEqual(startTimeMs);
  expect(choiceTimeMs).toBeLessThanOrEqual(Date.now());
  expect(getEffectiveAvailability(driver, new Date())).toBe('extended');
});
