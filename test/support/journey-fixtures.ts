import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import { HOUR_MS } from '../../src/domain/duration';
import { journeyCollection, type Journey } from '../../src/domain/journey';
import { buildJourney } from './builders';
import type { TestDriver, TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Stores a journey on the server. By default it leaves Manchester for Leicester in 3 hours. */
export async function createJourney(
  server: TestServer,
  { driverId }: TestDriver,
  overrides: Partial<Journey> = {},
) {
  const createdAt = new Date(Date.now() - HOUR_MS);
  const journey = buildJourney({
    id: createId(),
    driverId,
    originText: 'Manchester, England',
    destText: 'Leicester, England',
    departAt: new Date(Date.now() + 3 * HOUR_MS),
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  });
  await server.database.commitWrites([
    createRecordWrite(journeyCollection, journey),
  ]);
  return journey;
}

/** Waits until the server holds exactly one journey of the driver, with `expectedFields`, and returns it. */
export function waitForServerJourney(
  server: TestServer,
  { driverId }: TestDriver,
  expectedFields: Partial<Journey>,
) {
  return waitUntil(async () => {
    const journeys = await server.findRecords(journeyCollection.path, {
      driverId,
    });
    expect(journeys).toMatchObject([expectedFields]);
    return journeys[0];
  });
}
