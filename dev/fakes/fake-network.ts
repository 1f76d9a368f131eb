import { AuthError } from '../../src/core/errors';
import type { AuthClient } from '../../src/core/interfaces/auth-client.interface';
import type { Connectivity } from '../../src/core/interfaces/connectivity.interface';
import type {
  QueryObserver,
  RemoteDatabase,
} from '../../src/core/interfaces/remote-database.interface';
import type { Unsubscribe } from '../../src/core/interfaces/subscription.interface';

/** `stalled`: the phone reports a connection, but requests never settle. */
export type NetworkMode = 'online' | 'offline' | 'stalled';

/** A switch between the app and Firebase. */
export class FakeNetwork implements Connectivity {
  private readonly connectivityHandlers = new Set<() => void>();
  private readonly modeHandlers = new Set<() => void>();
  private readonly abortHandlers: (() => void)[] = [];

  constructor(private mode: NetworkMode = 'online') {}

  getMode(): NetworkMode {
    return this.mode;
  }

  setMode(mode: NetworkMode): void {
    const wasOnline = this.isOnline();
    this.mode = mode;
    this.modeHandlers.forEach(handler => handler());
    if (this.isOnline() !== wasOnline) {
      this.connectivityHandlers.forEach(handler => handler());
    }
  }

  onModeChange(handler: () => void): Unsubscribe {
    return addHandler(this.modeHandlers, handler);
  }

  isOnline(): boolean {
    return this.mode !== 'offline';
  }

  onChange(handler: () => void): Unsubscribe {
    return addHandler(this.connectivityHandlers, handler);
  }

  sendRequest<TResult>(
    send: () => Promise<TResult>,
    offlineError = new Error('The network is offline'),
  ): Promise<TResult> {
    switch (this.mode) {
      case 'online':
        return send();
      case 'offline':
        return Promise.reject(offlineError);
      case 'stalled':
        return new Promise((_resolve, reject) => {
          this.abortHandlers.push(() => reject(offlineError));
        });
    }
  }

  /** Rejects the stalled requests, whose timeout timers would otherwise outlive a test. */
  abortStalledRequests(): void {
    this.abortHandlers.splice(0).forEach(handler => handler());
  }

  wrapAuth(auth: AuthClient): AuthClient {
    return {
      ...auth,
      signIn: (email, password) =>
        this.sendRequest(
          () => auth.signIn(email, password),
          new AuthError('network'),
        ),
      sendPasswordReset: email =>
        this.sendRequest(
          () => auth.sendPasswordReset(email),
          new AuthError('network'),
        ),
    };
  }

  wrapDatabase(database: RemoteDatabase): RemoteDatabase {
    return {
      commitWrites: writes =>
        this.sendRequest(() => database.commitWrites(writes)),
      getDocument: path => this.sendRequest(() => database.getDocument(path)),
      getDocuments: (query, cursor) =>
        this.sendRequest(() => database.getDocuments(query, cursor)),
      listenToQuery: (query, observer) =>
        this.listenWhileOnline(
          () => database.listenToQuery(query, observer),
          observer,
        ),
      reconnectListeners: () => database.reconnectListeners(),
    };
  }

  private listenWhileOnline(
    listen: () => Unsubscribe,
    observer: QueryObserver,
  ): Unsubscribe {
    let stopListening: Unsubscribe | null = null;
    const applyMode = (): void => {
      stopListening?.();
      stopListening = this.mode === 'online' ? listen() : null;
      if (this.mode === 'offline') {
        observer.onOffline();
      }
    };
    applyMode();
    const unsubscribeFromMode = this.onModeChange(applyMode);
    return () => {
      unsubscribeFromMode();
      stopListening?.();
    };
  }
}

function addHandler(
  handlers: Set<() => void>,
  handler: () => void,
): Unsubscribe {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}
