import {
  driverCollection,
  getAccountProblem,
  type Driver,
} from '../../domain/driver';
import { ActionError, AuthError, type AuthProblem } from '../errors';
import type { RemoteDocument } from '../interfaces/remote-database.interface';
import type { SyncServices } from '../interfaces/services.interface';
import type { Unsubscribe } from '../interfaces/subscription.interface';
import { RecordStorage } from '../storage/record-storage';
import { ChangeEmitter, SYNC_TOPIC } from '../sync/change-emitter';
import { DocumentStore } from '../sync/document-store';
import { LocalRecords, type LocalRecord } from '../sync/local-records';
import { Outbox } from '../sync/outbox';
import { ServerMirror } from '../sync/server-mirror';
import type { SyncContext } from '../sync/sync-context';
import { WriteQueue } from '../sync/write-queue';
import { getMediaDirectory } from '../utils/media-path.util';
import { withTimeout } from '../utils/timeout.util';
import { fetchDriverDocument } from './account';

function createDriverStorage(
  services: SyncServices,
  driverId: string,
): RecordStorage {
  return new RecordStorage(services, `drivers/${driverId}`);
}

/** Removes a driver's records, unsent work and files from this phone. */
export async function eraseDriverData(
  services: SyncServices,
  driverId: string,
): Promise<void> {
  await createDriverStorage(services, driverId).removeAllRecords();
  await services.files.remove(getMediaDirectory(driverId));
}

/** One signed-in driver's data and sync. Repositories read `records` and write through `queue`. */
export class DriverSession {
  readonly changes = new ChangeEmitter();
  readonly records: LocalRecords;
  readonly queue: WriteQueue;
  readonly mirror: ServerMirror;
  /** How many stored records could not be read and have been set aside. */
  quarantinedRecordCount = 0;

  private readonly storage: RecordStorage;
  private readonly context: SyncContext;
  private subscriptions: Unsubscribe[] = [];
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    readonly driverId: string,
    readonly email: string,
    private readonly onAuthProblem: (problem: AuthProblem) => void,
  ) {
    this.storage = createDriverStorage(services, driverId);
    this.context = {
      driverId,
      services,
      changes: this.changes,
      documents: new DocumentStore(this.storage, this.changes, services.logger),
      outbox: new Outbox(this.storage, this.changes),
      verifyCredentials: () => this.verifyCredentials(),
      verifyAccount: () => this.verifyAccount(),
    };
    this.records = new LocalRecords(this.context);
    this.queue = new WriteQueue(this.context);
    this.mirror = new ServerMirror(this.context);
  }

  /** Loads the stored data and starts replay. Awaits no network. Sign-in passes the document it has just read. */
  async open(driverDocument?: RemoteDocument): Promise<void> {
    const { documents, outbox } = this.context;
    await Promise.all([documents.loadDocuments(), outbox.loadEntries()]);
    this.quarantinedRecordCount = await this.storage.countQuarantinedRecords();
    if (driverDocument) {
      await documents.saveDocuments(driverCollection.path, [driverDocument]);
    }

    this.subscriptions = [
      this.services.connectivity.onChange(() =>
        this.handleConnectivityChange(),
      ),
      this.services.auth.onUserChange(userId => this.handleUserChange(userId)),
      this.changes.subscribe(driverCollection.path, () =>
        this.handleDriverChange(),
      ),
    ];
    // The last process may have ended between storing an account problem and acting on it.
    this.handleDriverChange();
    void this.queue.replay();
  }

  /** Throws only while a quarantined driver record waits to be downloaded again. */
  getDriver(): LocalRecord<Driver> {
    const driver = this.records.getRecord(driverCollection, this.driverId);
    if (driver === null) {
      throw new ActionError('Your account details haven’t loaded yet.');
    }
    return driver;
  }

  /** Reconnects the listeners and replays the queues, for when the app or the signal comes back. */
  resumeSync(): void {
    this.mirror.reconnect();
    void this.queue.replay();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.queue.stop();
    this.mirror.stop();
    await this.storage.close();
  }

  private handleConnectivityChange(): void {
    this.changes.emit(SYNC_TOPIC);
    if (this.services.connectivity.isOnline()) {
      this.resumeSync();
    }
  }

  private handleUserChange(userId: string | null): void {
    if (userId !== this.driverId) {
      this.onAuthProblem('session-expired');
    }
  }

  private handleDriverChange(): void {
    // A deleted driver document is detected by the refusals that follow it.
    const driver = this.records.getRecord(driverCollection, this.driverId);
    const problem = driver && getAccountProblem(driver);
    if (problem) {
      this.onAuthProblem(problem);
    }
  }

  private async verifyCredentials(): Promise<void> {
    const userId = await withTimeout(this.services.auth.getUserId());
    if (this.isClosed) {
      throw new Error(`The session of driver ${this.driverId} is closed`);
    }
    if (userId !== this.driverId) {
      this.throwAuthProblem('session-expired');
    }
  }

  private async verifyAccount(): Promise<void> {
    await this.verifyCredentials();
    const document = await fetchDriverDocument(
      this.services.database,
      this.driverId,
    );
    const problem = getAccountProblem(document?.fields ?? null);
    if (problem !== null) {
      this.throwAuthProblem(problem);
    }
  }

  private throwAuthProblem(problem: AuthProblem): never {
    this.onAuthProblem(problem);
    throw new AuthError(problem);
  }
}
