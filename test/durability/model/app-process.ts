import { createChunkedMediaStore } from '../../../src/core/firebase/chunked-media-store.adapter';
import type { RemoteDatabase } from '../../../src/core/interfaces/remote-database.interface';
import type { SyncServices } from '../../../src/core/interfaces/services.interface';
import { SessionManager } from '../../../src/core/session/session-manager';
import { ChangeEmitter } from '../../../src/core/sync/change-emitter';
import type { FaultyDisk } from './faulty-disk';
import type { FaultyNetwork } from './faulty-network';
import type { ModelServer } from './model-server';

/** Everything that outlives a process. */
export interface Environment {
  disk: FaultyDisk;
  network: FaultyNetwork;
  server: ModelServer;
  /** The user whom Firebase Auth has stored. */
  authUserId: string | null;
}

/** One run of the app. A kill runs no cleanup: the process's storage calls and requests never settle. */
export class AppProcess {
  readonly services: SyncServices;
  readonly sessions: SessionManager;
  isAlive = true;
  /** Each storage call has two kill points: before it takes effect, and before it returns. */
  killPointCountUntilKill = Infinity;
  private readonly events = new ChangeEmitter();

  constructor(private readonly environment: Environment) {
    const { disk, network } = environment;
    const database = this.createDatabase();
    const files = this.wrapDiskService(disk.files);
    this.services = {
      auth: {
        signIn: email =>
          this.sendRequest(async () => email.split('@')[0]).then(userId =>
            this.setAuthUser(userId),
          ),
        signOut: async () => void this.setAuthUser(null),
        getUserId: async () => environment.authUserId,
        onUserChange: handler => {
          handler(environment.authUserId);
          return this.events.subscribe('auth', () =>
            handler(environment.authUserId),
          );
        },
      },
      connectivity: {
        isOnline: () => network.mode !== 'offline',
        onChange: handler => this.events.subscribe('connectivity', handler),
      },
      database,
      files,
      // Injected faults are logged by design; the invariants judge their effect.
      logger: { logError: () => {} },
      mediaStore: createChunkedMediaStore(database, files),
      storage: this.wrapDiskService(disk.storage),
    };
    this.sessions = new SessionManager(this.services);
  }

  get session() {
    const state = this.sessions.getState();
    return this.isAlive && state.status === 'signed-in' ? state.session : null;
  }

  emitConnectivityChange() {
    this.events.emit('connectivity');
  }

  kill() {
    this.isAlive = false;
    const now = Date.now();
    // `clearAllTimers` also resets the fake clock.
    jest.clearAllTimers();
    jest.setSystemTime(now);
  }

  private setAuthUser(userId: string | null) {
    if (this.isAlive) {
      this.environment.authUserId = userId;
      this.events.emit('auth');
    }
    return userId;
  }

  private createDatabase(): RemoteDatabase {
    const { network, server } = this.environment;
    return {
      commitWrites: writes =>
        this.sendRequest(userId => server.commitWrites(userId, writes)),
      getDocument: path =>
        this.sendRequest(userId => server.getDocument(userId, path)),
      getDocuments: query =>
        this.sendRequest(() => server.database.getDocuments(query)),
      listenToQuery: (query, observer) => {
        let isListening = true;
        const unsubscribe = server.database.listenToQuery(query, {
          ...observer,
          onSnapshot: documents =>
            network.sendSnapshot(() => {
              if (isListening && this.isAlive) {
                observer.onSnapshot(documents);
              } else {
                unsubscribe();
              }
            }),
        });
        return () => {
          isListening = false;
          unsubscribe();
        };
      },
      reconnectListeners: async () => {},
    };
  }

  /** A request carries the credentials of the moment at which it is sent. */
  private async sendRequest<TResult>(
    send: (userId: string | null) => Promise<TResult>,
  ) {
    const { authUserId, network } = this.environment;
    await this.blockIfKilled();
    return network
      .sendRequest(() => send(authUserId))
      .finally(() => this.blockIfKilled());
  }

  /** Routes every method of `service` through the disk's faults and the kill points. */
  private wrapDiskService<TService extends object>(service: TService) {
    return new Proxy(service, {
      get:
        (_target, methodName) =>
        async (...parameters) => {
          await this.blockIfKilled();
          await this.environment.disk
            .admitCall()
            .finally(() => this.passKillPoint());
          return service[methodName](...parameters).finally(() =>
            this.passKillPoint(),
          );
        },
    });
  }

  private passKillPoint() {
    this.killPointCountUntilKill -= 1;
    if (this.isAlive && this.killPointCountUntilKill < 0) {
      this.kill();
    }
    return this.blockIfKilled();
  }

  private blockIfKilled() {
    return this.isAlive ? Promise.resolve() : new Promise<void>(() => {});
  }
}
