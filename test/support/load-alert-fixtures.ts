import { createId } from '../../src/core/utils/id.util';
import type { CreateLoadAlertInput } from '../../src/domain/controller-input';
import { HOUR_MS } from '../../src/domain/duration';
import type { TestDriver, TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Sends an alert through `createLoadAlert`, and returns its id. */
export async function sendLoadAlert(
  server: TestServer,
  { driverId }: TestDriver,
  overrides: Partial<CreateLoadAlertInput> = {},
) {
  const loadAlertId = createId();
  await server.controller.createLoadAlert({
    loadAlertId,
    driverId,
    fromText: 'Salford M5',
    toText: 'Leicester LE3',
    collectAt: new Date(Date.now() + HOUR_MS).toISOString(),
    weightKg: 180,
    ...overrides,
  });
  return loadAlertId;
}

export function waitForAlertStatus(
  server: TestServer,
  loadAlertId: string,
  status: string,
) {
  return waitUntil(async () =>
    expect(
      await server.database.getDocument(`loadAlerts/${loadAlertId}`),
    ).toMatchObject({ status }),
  );
}
