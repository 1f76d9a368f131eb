import { setImmediate as flushPromises } from 'node:timers/promises';
import { FakeLocation } from '../../dev/fakes/fake-location';
import { createFakePush } from '../../dev/fakes/fake-push';
import { FIX_INTERVAL_MS } from '../../src/domain/location-fix';
import { registerBackgroundTracking } from '../../src/modules/tracking/background-tracking';
import { getTracker } from '../../src/modules/tracking/tracker';
import { BASE_TIME, DRIVER_ID } from './builders';
import { openTestSession } from './test-session';

/** Tracking and notices without a UI, over an in-memory server. Timers are frozen, as Android freezes them in the background. */
export async function openTrackingFixture() {
  jest.useFakeTimers({ now: BASE_TIME });
  const fixture = await openTestSession();
  const { database, logger, sessions } = fixture;
  const location = new FakeLocation();
  const push = createFakePush({ ...fixture.services, sessions });
  const services = { location, logger, push, sessions };
  registerBackgroundTracking(services);
  const tracker = getTracker(services, fixture.session);

  return Object.assign(fixture, {
    location,
    push,
    tracker,
    async switchOn() {
      await tracker.switchOn();
      await flushPromises();
    },
    async emitPositions(count: number, intervalMs = FIX_INTERVAL_MS) {
      for (let index = 0; index < count; index += 1) {
        jest.setSystemTime(Date.now() + intervalMs);
        await location.emitPosition();
      }
    },
    getServerDriver: () => database.fieldsByPath.get(`drivers/${DRIVER_ID}`),
    getServerLocation: () =>
      database.fieldsByPath.get(`driverLocations/${DRIVER_ID}`),
    getServerFixes: () =>
      [...database.fieldsByPath]
        .filter(([path]) => path.startsWith('locationFixes/'))
        .map(([, fields]) => fields),
  });
}

afterEach(() => jest.useRealTimers());
