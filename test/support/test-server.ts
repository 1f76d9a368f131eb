import './close-connections';
import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { ControllerClient } from '../../dev/controller/controller-client';
import { withCommitRetries } from '../../dev/emulators/commit-retries';
import { createControllerAccount } from '../../dev/emulators/controller-account';
import {
  connectToEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../../dev/emulators/emulator-clients';
import { LOOPBACK_HOST } from '../../dev/emulators/emulator-config';
import { ports } from '../../dev/emulators/ports';
import { createFirebaseClients } from '../../src/core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../../src/core/firebase/firestore-database.adapter';
import type { RemoteDatabase } from '../../src/core/interfaces/remote-database.interface';
import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import type { Booking } from '../../src/domain/booking';
import type { RegisterDriverInput } from '../../src/domain/controller-input';
import { MINUTE_MS } from '../../src/domain/duration';
import { milestoneEventCollection } from '../../src/domain/milestone';
import {
  buildBooking,
  buildMilestoneEvent,
  listRouteMilestones,
} from './builders';
import { waitUntil } from './wait-until';

export interface TestDriver {
  driverId: string;
  email: string;
  password: string;
}

/** The company's side of a test. Suites share the emulators, so every test registers its own driver. */
export class TestServer {
  /** A signed-in controller, subject to the rules. */
  controller: ControllerClient;
  /** Bypasses the rules. */
  database: RemoteDatabase;
  private readonly adminApp = initializeApp(
    DEMO_FIREBASE_OPTIONS,
    `admin-${createId()}`,
  );

  async connect() {
    const clients = createFirebaseClients(this.adminApp, inMemoryPersistence);
    connectToEmulators(clients, LOOPBACK_HOST, ports, 'owner');
    this.database = withCommitRetries(createFirestoreDatabase(clients));
    const login = createLogin();
    await createControllerAccount(ports, createId(), login);
    this.controller = await ControllerClient.signIn(ports, login, 'Morgan Lee');
  }

  async close() {
    await Promise.all([this.controller.close(), deleteApp(this.adminApp)]);
  }

  async registerDriver(
    overrides: Partial<RegisterDriverInput> = {},
  ): Promise<TestDriver> {
    const input = {
      ...createLogin(),
      name: 'Alex Hart',
      companyName: 'Hart Ltd',
      country: 'GB',
      vehicleType: 'lwb_van',
      approved: true,
      ...overrides,
    } as const;
    const { driverId } = await this.controller.registerDriver(input);
    return { driverId, email: input.email, password: input.password };
  }

  /** Sends `buildBooking(overrides)` through `saveBooking`. Passing an existing `id` edits that booking. */
  async offerBooking(
    { driverId }: TestDriver,
    overrides: Partial<Booking> = {},
  ) {
    const booking = buildBooking({ id: createId(), driverId, ...overrides });
    const stops = JSON.parse(
      JSON.stringify(booking.stops.map(stop => ({ ...stop, seq: undefined }))),
    );
    await this.controller.saveBooking({
      bookingId: booking.id,
      driverId,
      reference: booking.reference,
      consignmentDesc: booking.consignmentDesc,
      pieces: booking.pieces,
      weightKg: booking.weightKg,
      specialInstructions: booking.specialInstructions,
      journeyId: booking.journeyId,
      stops,
    });
    return booking;
  }

  /** Creates a booking that is accepted and has its first `milestoneCount` milestones, ten minutes apart. It writes no pod. */
  async createAcceptedBooking(
    driver: TestDriver,
    overrides: Partial<Booking> = {},
    milestoneCount = 0,
  ) {
    const booking = await this.offerBooking(driver, overrides);
    const bookingPath = `bookings/${booking.id}`;
    const eventWrites = listRouteMilestones(booking.stops)
      .slice(0, milestoneCount)
      .map((milestone, index) =>
        createRecordWrite(
          milestoneEventCollection,
          buildMilestoneEvent({
            ...milestone,
            id: createId(),
            driverId: driver.driverId,
            bookingId: booking.id,
            occurredAt: new Date(
              Date.now() - (milestoneCount - index) * 10 * MINUTE_MS,
            ),
          }),
        ),
      );
    await this.database.commitWrites([
      {
        path: bookingPath,
        fields: { offerResponse: 'accepted', respondedAt: new Date() },
      },
      ...eventWrites,
    ]);
    await waitUntil(async () => {
      const fields = await this.database.getDocument(bookingPath);
      expect(fields.status).not.toBe('offered');
      expect(fields.milestones).toHaveLength(milestoneCount);
    });
    return booking;
  }

  /** Returns the records of a collection whose fields equal `fieldValues`. */
  async findRecords(
    collectionPath: string,
    fieldValues: Record<string, string | boolean> = {},
  ) {
    const documents = await this.database.getDocuments({
      collectionPath,
      filters: Object.entries(fieldValues).map(([field, value]) => [
        field,
        '==',
        value,
      ]),
    });
    return documents.map(({ id, fields }) => ({ id, ...fields }));
  }
}

/** Returns a server that is connected while the tests of the calling file run. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(() => server.connect());
  afterAll(() => server.close());
  return server;
}

function createLogin() {
  return {
    email: `user.${createId().slice(0, 8).toLowerCase()}@example.com`,
    password: createId(),
  };
}
