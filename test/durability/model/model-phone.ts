import { setImmediate as flushPromises } from 'node:timers/promises';
import type { NetworkMode } from '../../../dev/fakes/fake-network';
import { ActionError, AuthError, StorageError } from '../../../src/core/errors';
import { getDriverQuery } from '../../../src/core/session/account';
import type { DriverSession } from '../../../src/core/session/driver-session';
import { SYNC_TOPIC } from '../../../src/core/sync/change-emitter';
import { SECOND_MS } from '../../../src/domain/duration';
import {
  getActiveBookingsQuery,
  getClosedBookingsQuery,
} from '../../../src/modules/bookings/repositories/booking.repository';
import { getUpcomingJourneysQuery } from '../../../src/modules/journeys/repositories/journey.repository';
import { getLoadAlertsQuery } from '../../../src/modules/load-alerts/repositories/load-alert.repository';
import { submitPhotoDrafts } from '../../../src/modules/media/repositories/photo-draft.repository';
import { getMessagesQuery } from '../../../src/modules/messenger/repositories/message.repository';
import { getDriverLocationQuery } from '../../../src/modules/tracking/repositories/location.repository';
import { ActionLog } from './action-log';
import { AppProcess, type Environment } from './app-process';
import {
  DisplayMonitor,
  getControllerConversationId,
  getDisplayedCollections,
} from './displayed-state';
import { FaultyDisk } from './faulty-disk';
import { FaultyNetwork } from './faulty-network';
import { ModelServer } from './model-server';

const DRIVER_IDS = ['driver-1', 'driver-2'];

/** Promises settle between two timer steps. */
const TIMER_STEP_MS = 30 * SECOND_MS;

/** A phone that two drivers share. It does what the app's React tree does around the session. */
export class ModelPhone implements Environment {
  readonly disk = new FaultyDisk();
  readonly network = new FaultyNetwork();
  readonly server = new ModelServer();
  readonly actionLog = new ActionLog();
  readonly monitorByDriverId = new Map(
    DRIVER_IDS.map(driverId => [driverId, new DisplayMonitor()]),
  );
  /** Rejections for which the app has no message. */
  readonly unexpectedErrors: unknown[] = [];
  authUserId: string | null = null;
  /** The driver who holds the phone, and who signs in whenever nobody is signed in. */
  driverId = DRIVER_IDS[0];
  process: AppProcess;
  private isSigningIn = false;

  constructor() {
    DRIVER_IDS.forEach(driverId => this.server.registerDriver(driverId));
    this.launchApp();
  }

  /** Lets `task` overlap the following steps. */
  startTask(task: Promise<unknown>) {
    task.catch(error => {
      if (
        ![ActionError, AuthError, StorageError].some(
          type => error instanceof type,
        )
      ) {
        this.unexpectedErrors.push(error);
      }
    });
  }

  setNetworkMode(mode: NetworkMode) {
    const wasOffline = this.network.mode === 'offline';
    this.network.mode = mode;
    if (wasOffline !== (mode === 'offline')) {
      this.process.emitConnectivityChange();
    }
  }

  changeDriver() {
    this.driverId = DRIVER_IDS.find(driverId => driverId !== this.driverId);
  }

  /** Runs everything that can proceed without a timer. */
  async finishStep() {
    this.disk.resumeNextCall();
    this.network.deliverDueSnapshots();
    this.moveTowardsSignedIn();
    await flushPromises();
  }

  async advanceTime(durationMs: number) {
    for (
      let remainingMs = durationMs;
      remainingMs > 0;
      remainingMs -= TIMER_STEP_MS
    ) {
      jest.advanceTimersByTime(Math.min(remainingMs, TIMER_STEP_MS));
      await this.finishStep();
    }
  }

  private moveTowardsSignedIn() {
    const { isAlive, session, sessions } = this.process;
    const { status } = sessions.getState();
    if (!isAlive) {
      this.launchApp();
    } else if (status === 'storage-unreadable') {
      this.startTask(sessions.restoreSession());
    } else if (status === 'signed-out' && !this.isSigningIn) {
      this.startTask(this.signIn());
    } else if (session && session.driverId !== this.driverId) {
      this.startTask(sessions.signOut());
    }
  }

  private launchApp() {
    const process = new AppProcess(this);
    this.process = process;
    this.isSigningIn = false;
    process.sessions.subscribe(() => {
      if (process.session) {
        this.monitorSession(process.session);
        this.startSessionEffects(process.session);
      }
    });
    this.startTask(process.sessions.restoreSession());
  }

  private async signIn() {
    this.isSigningIn = true;
    this.server.setApproval(this.driverId, true);
    try {
      await this.process.sessions.signIn(
        `${this.driverId}@example.com`,
        'password',
      );
    } finally {
      this.isSigningIn = false;
    }
  }

  private monitorSession(session: DriverSession) {
    const observeSession = () => {
      if (session === this.process.session) {
        this.monitorByDriverId.get(session.driverId).observeSession(session);
      }
    };
    observeSession();
    for (const { path } of getDisplayedCollections(session.driverId)) {
      session.changes.subscribe(path, observeSession);
    }
    const observeEntries = () =>
      this.actionLog.addFailedEntries(session.queue.getEntries());
    observeEntries();
    session.changes.subscribe(SYNC_TOPIC, observeEntries);
  }

  private startSessionEffects(session: DriverSession) {
    const { driverId } = session;
    const queries = [
      getDriverQuery(driverId),
      getActiveBookingsQuery(driverId),
      getClosedBookingsQuery(driverId),
      getUpcomingJourneysQuery(session),
      getLoadAlertsQuery(driverId, 'new'),
      getLoadAlertsQuery(driverId, 'saved'),
      getMessagesQuery(getControllerConversationId(driverId)),
      getDriverLocationQuery(driverId),
    ];
    queries.forEach(query => session.mirror.getListener(query).retain());
    this.startTask(submitPhotoDrafts(session));
  }
}
