import { FakeNetwork } from '../../dev/fakes/fake-network';
import { SessionManager } from '../../src/core/session/session-manager';
import { consoleLogger } from '../../src/core/utils/console-logger.util';
import { driverCollection } from '../../src/domain/driver';
import { FakeAuth } from '../fakes/fake-auth';
import { FakeDatabase } from '../fakes/fake-database';
import { FakeFileSystem } from '../fakes/fake-file-system';
import { FakeMediaStore } from '../fakes/fake-media-store';
import { FakeStorage } from '../fakes/fake-storage';
import { buildDriver, DRIVER_ID } from './builders';

/** The real session, queue and local store over an in-memory server. */
export class SessionFixture {
  readonly database = new FakeDatabase();
  readonly files = new FakeFileSystem();
  /** Prints by default. A test that expects an error silences it with `mockImplementation()`. */
  readonly logger = { logError: jest.fn(consoleLogger.logError) };
  readonly network = new FakeNetwork();
  readonly storage = new FakeStorage();
  readonly mediaStore = new FakeMediaStore(this.files, this.network);
  readonly services = {
    auth: new FakeAuth(),
    connectivity: this.network,
    database: this.network.wrapDatabase(this.database),
    files: this.files,
    logger: this.logger,
    mediaStore: this.mediaStore,
    storage: this.storage,
  };
  sessions = new SessionManager(this.services);

  get session() {
    const state = this.sessions.getState();
    return state.status === 'signed-in' ? state.session : null;
  }

  /** Registers the driver if the server does not know them yet. */
  async signIn(driverId = DRIVER_ID) {
    if (!this.database.fieldsByPath.has(`drivers/${driverId}`)) {
      this.database.putRecords(driverCollection, [
        buildDriver({ id: driverId }),
      ]);
    }
    await this.sessions.signIn(`${driverId}@example.com`, 'password');
  }

  /** Stores records on the server and on the phone. */
  async downloadRecords(
    collection: { path: string },
    records: { id: string }[],
  ) {
    this.database.putRecords(collection, records);
    await Promise.all(
      records.map(({ id }) => this.session.mirror.fetchRecord(collection, id)),
    );
  }

  async restartProcess() {
    await this.session?.close();
    this.sessions = new SessionManager(this.services);
    await this.sessions.restoreSession();
  }
}

const fixtures: SessionFixture[] = [];

/** Returns a fixture in which `DRIVER_ID` is signed in. It is closed after the current test. */
export async function openTestSession() {
  const fixture = new SessionFixture();
  fixtures.push(fixture);
  await fixture.signIn();
  return fixture;
}

afterEach(async () => {
  for (const fixture of fixtures.splice(0)) {
    await fixture.session?.close();
    fixture.network.abortStalledRequests();
    fixture.mediaStore.removeUploads();
  }
});
