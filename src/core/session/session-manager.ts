import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { getAccountProblem } from '../../domain/driver';
import { AuthError, type AuthProblem } from '../errors';
import type { RemoteDocument } from '../interfaces/remote-database.interface';
import type { SyncServices } from '../interfaces/services.interface';
import type { Unsubscribe } from '../interfaces/subscription.interface';
import { RecordStorage } from '../storage/record-storage';
import { ChangeEmitter } from '../sync/change-emitter';
import { withTimeout } from '../utils/timeout.util';
import { fetchDriverDocument } from './account';
import { DriverSession, eraseDriverData } from './driver-session';

const SESSION_TABLE = 'session';
const SESSION_ID = 'current';
/** Holds the id of each driver whose data is being erased, so that a launch can finish an interrupted erasure. */
const ERASURE_TABLE = 'erasures';

const storedSessionSchema = v.object({
  driverId: v.string(),
  email: v.string(),
});

type StoredSession = v.InferOutput<typeof storedSessionSchema>;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'storage-unreadable' }
  /** `problem` says why the driver was signed out, unless they chose to be. */
  | { status: 'signed-out'; problem: AuthProblem | null }
  | { status: 'signed-in'; session: DriverSession };

/** Owns the current session. An entry point creates one, which the app and the headless task share. */
export class SessionManager {
  private state: SessionState = { status: 'restoring' };
  private readonly changes = new ChangeEmitter();
  private readonly mutex = new Mutex();
  private readonly storage: RecordStorage;

  constructor(private readonly services: SyncServices) {
    this.storage = new RecordStorage(services, 'phone');
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (handler: () => void): Unsubscribe =>
    this.changes.subscribe(SESSION_TABLE, handler);

  /**
   * Opens the stored session if that has not happened yet, and returns the current session.
   * It does not wait for Firebase Auth, which takes a minute to start on a stalled connection.
   */
  restoreSession(): Promise<DriverSession | null> {
    return this.mutex.runExclusive(async () => {
      if (
        this.state.status === 'restoring' ||
        this.state.status === 'storage-unreadable'
      ) {
        await this.openStoredSession();
      }
      return this.getSession();
    });
  }

  /** Rejects with `AuthError` or `StorageError`. */
  async signIn(email: string, password: string): Promise<void> {
    const driverDocument = await this.authenticateDriver(email, password);
    await this.mutex.runExclusive(async () => {
      await this.getSession()?.close();
      const storedSession = { driverId: driverDocument.id, email };
      try {
        await this.storage.writeRecords(SESSION_TABLE, [
          [SESSION_ID, storedSession],
        ]);
        await this.openSession(storedSession, driverDocument);
      } catch (error) {
        // Otherwise the next launch would open a session that the driver saw fail.
        await this.forgetAccount(storedSession.driverId, null);
        throw error;
      }
    });
  }

  /** Unsent work stays on the phone for that driver's next sign-in, unless `problem` is a deletion request. */
  async signOut(problem: AuthProblem | null = null): Promise<void> {
    const session = this.getSession();
    if (session) {
      await this.endSession(session, problem);
    }
  }

  private getSession(): DriverSession | null {
    return this.state.status === 'signed-in' ? this.state.session : null;
  }

  private async openStoredSession(): Promise<void> {
    try {
      await this.finishErasures();
      const storedSessions = await this.storage.readTable(
        SESSION_TABLE,
        storedSessionSchema,
      );
      const storedSession = storedSessions.get(SESSION_ID);
      if (storedSession) {
        await this.openSession(storedSession);
      } else {
        this.setState({ status: 'signed-out', problem: null });
      }
    } catch (error) {
      this.services.logger.logError('Cannot open the stored session', error);
      this.setState({ status: 'storage-unreadable' });
    }
  }

  private async finishErasures(): Promise<void> {
    const erasures = await this.storage.readTable(ERASURE_TABLE, v.unknown());
    for (const driverId of erasures.keys()) {
      await this.eraseDriver(driverId);
    }
  }

  private async openSession(
    { driverId, email }: StoredSession,
    driverDocument?: RemoteDocument,
  ): Promise<void> {
    const session: DriverSession = new DriverSession(
      this.services,
      driverId,
      email,
      problem => void this.endSession(session, problem),
    );
    await session.open(driverDocument);
    this.setState({ status: 'signed-in', session });
  }

  private async authenticateDriver(
    email: string,
    password: string,
  ): Promise<RemoteDocument> {
    try {
      const userId = await withTimeout(
        this.services.auth.signIn(email, password),
      );
      const document = await fetchDriverDocument(
        this.services.database,
        userId,
      );
      const problem = getAccountProblem(document?.fields ?? null);
      if (document !== null && problem === null) {
        return document;
      }
      await this.forgetAccount(userId, problem);
      throw new AuthError(problem ?? 'not-registered');
    } catch (error) {
      throw error instanceof AuthError ? error : new AuthError('network');
    }
  }

  private endSession(
    session: DriverSession,
    problem: AuthProblem | null,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A request of an ended session can report a problem after the next driver has signed in.
      if (session !== this.getSession()) {
        return;
      }
      await session.close();
      await this.forgetAccount(session.driverId, problem);
      this.setState({ status: 'signed-out', problem });
    });
  }

  private async forgetAccount(
    driverId: string,
    problem: AuthProblem | null,
  ): Promise<void> {
    const shouldErase = problem === 'deletion-requested';
    // Not awaited: on a stalled connection it waits for Firebase Auth to start.
    void this.logFailure('Cannot sign out of Firebase Auth', () =>
      this.services.auth.signOut(),
    );
    if (shouldErase) {
      await this.logFailure(
        `Cannot record the erasure of driver ${driverId}`,
        () => this.storage.writeRecords(ERASURE_TABLE, [[driverId, {}]]),
      );
    }
    await this.logFailure(
      `Cannot remove the stored session of driver ${driverId}`,
      () => this.storage.removeRecords(SESSION_TABLE, [SESSION_ID]),
    );
    if (shouldErase) {
      await this.eraseDriver(driverId);
    }
  }

  private eraseDriver(driverId: string): Promise<void> {
    return this.logFailure(
      `Cannot erase the data of driver ${driverId}`,
      async () => {
        await eraseDriverData(this.services, driverId);
        await this.storage.removeRecords(ERASURE_TABLE, [driverId]);
      },
    );
  }

  private logFailure(
    message: string,
    runStep: () => Promise<void>,
  ): Promise<void> {
    return runStep().catch(error =>
      this.services.logger.logError(message, error),
    );
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit(SESSION_TABLE);
  }
}
