import {
  createFieldWrite,
  createRecordWrite,
} from '../../src/core/sync/document-write';
import type { DocumentWrite } from '../../src/core/interfaces/remote-database.interface';
import { createId } from '../../src/core/utils/id.util';
import {
  getAvailabilityUntil,
  type Availability,
} from '../../src/domain/availability';
import type { RegisterDriverInput } from '../../src/domain/controller-input';
import type { Coordinates } from '../../src/domain/coordinates';
import { driverCollection } from '../../src/domain/driver';
import { driverLocationCollection } from '../../src/domain/driver-location';
import { journeyCollection, type Journey } from '../../src/domain/journey';
import type { LoadAlert } from '../../src/domain/load-alert';
import { FIX_INTERVAL_MS } from '../../src/domain/location-fix';
import type { VehicleType } from '../../src/domain/vehicle';
import type { ControllerClient } from '../controller/controller-client';
import { ports } from '../emulators/ports';
import { signInUser, type UserSession } from '../emulators/user-session';
import type { TestLogin } from '../test-logins';
import { getTimeSlot } from './route-schedule';
import { seedBooking, type SampleBooking } from './seed-bookings';

interface SampleJourney extends Pick<
  Journey,
  'id' | 'capacityKg' | 'capacityPallets'
> {
  origin: Coordinates & { text: string };
  destination: Coordinates & { text: string };
  departOffsetHours: number;
}

interface SampleLoadAlert extends Pick<
  LoadAlert,
  'fromText' | 'toText' | 'weightKg'
> {
  collectOffsetHours: number;
}

export interface SampleDriver {
  login: TestLogin;
  account: Omit<RegisterDriverInput, keyof TestLogin>;
  availability?: Availability;
  /** The position that the driver's simulated phone reports. */
  coordinates?: Coordinates;
  journeys?: SampleJourney[];
  bookings?: SampleBooking[];
  loadAlerts?: SampleLoadAlert[];
}

export async function seedDriver(
  controller: ControllerClient,
  {
    login,
    account,
    availability,
    coordinates,
    journeys = [],
    bookings = [],
    loadAlerts = [],
  }: SampleDriver,
): Promise<UserSession> {
  const { name, email, password } = login;
  await controller.registerDriver({
    approved: true,
    ...account,
    name,
    email,
    password,
  });
  const driver = await signInUser(ports, login, name);
  if (availability) {
    await driver.database.commitWrites([
      createFieldWrite(driverCollection, driver.userId, {
        availability,
        availabilityUntil: getAvailabilityUntil(availability, new Date()),
        availabilityRevision: 1,
      }),
    ]);
  }
  if (coordinates) {
    await startTracking(driver, coordinates);
  }
  await driver.database.commitWrites(
    journeys.map(journey =>
      createJourneyWrite(driver.userId, account.vehicleType, journey),
    ),
  );
  for (const booking of bookings) {
    await seedBooking(controller, driver, booking);
  }
  for (const { collectOffsetHours, ...details } of loadAlerts) {
    await controller.createLoadAlert({
      ...details,
      loadAlertId: createId(),
      driverId: driver.userId,
      collectAt: getTimeSlot(collectOffsetHours).toISOString(),
    });
  }
  return driver;
}

/** Reports `coordinates` until this process ends, because the map hides a driver whose last fix is old. */
async function startTracking(
  { database, userId }: UserSession,
  { lat, lng }: Coordinates,
): Promise<void> {
  const reportPosition = (): Promise<void> =>
    database.commitWrites([
      {
        ...createRecordWrite(driverLocationCollection, {
          id: userId,
          driverId: userId,
          lat,
          lng,
          accuracyM: 8,
          capturedAt: new Date(),
          revision: Date.now(),
        }),
        serverTimeField: 'receivedAt',
      },
    ]);
  await database.commitWrites([
    createFieldWrite(driverCollection, userId, {
      trackingOn: true,
      trackingRevision: 1,
    }),
  ]);
  await reportPosition();
  // The rules refuse the write while the console has withdrawn the driver's approval.
  setInterval(
    () => void reportPosition().catch(() => {}),
    FIX_INTERVAL_MS,
  ).unref();
}

function createJourneyWrite(
  driverId: string,
  vehicleType: VehicleType,
  { origin, destination, departOffsetHours, ...details }: SampleJourney,
): DocumentWrite {
  const now = new Date();
  return createRecordWrite(journeyCollection, {
    ...details,
    driverId,
    vehicleType,
    originText: origin.text,
    originLat: origin.lat,
    originLng: origin.lng,
    destText: destination.text,
    destLat: destination.lat,
    destLng: destination.lng,
    departAt: getTimeSlot(departOffsetHours),
    createdAt: now,
    updatedAt: now,
    deleted: false,
    revision: 1,
  });
}
