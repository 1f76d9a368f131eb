import { Mutex } from 'async-mutex';
import { StorageError } from '../../core/errors';
import type { LocationStatus } from '../../core/interfaces/location.interface';
import type { Services } from '../../core/interfaces/services.interface';
import type { DriverSession } from '../../core/session/driver-session';
import { createId } from '../../core/utils/id.util';
import { driverCollection } from '../../domain/driver';
import type { Position } from '../../domain/location-fix';
import { LOCATION_PROBLEM_TEXTS } from './location-problem.constant';
import { savePosition } from './repositories/location.repository';
import {
  getPhoneTracking,
  isSwitchedOnByThisPhone,
  saveTrackingOff,
  saveTrackingOn,
} from './repositories/tracking.repository';
import {
  getLocationProblem,
  type LocationProblem,
} from './utils/location-problem.util';

/** The session topic on which changes to `Tracker.state` are emitted. */
export const TRACKER_TOPIC = 'tracker';

export type TrackingServices = Pick<
  Services,
  'location' | 'logger' | 'push' | 'sessions'
>;

export interface TrackerState {
  /** Whether this phone is tracking. */
  isOn: boolean;
  isPrecise: boolean;
  problem: LocationProblem | null;
}

/** Keeps the switch, native capture and the driver's `trackingOn` in agreement. Only `switchOn` starts capture. */
class Tracker {
  state: TrackerState;

  // A permission prompt raises status events while `switchOn` is still running.
  private readonly mutex = new Mutex();
  private previousPositionAt: Date | null = null;

  constructor(
    private readonly services: TrackingServices,
    private readonly session: DriverSession,
  ) {
    this.state = {
      isOn: isSwitchedOnByThisPhone(session),
      isPrecise: true,
      problem: getPhoneTracking(session).problem,
    };
    session.changes.subscribe(driverCollection.path, () => {
      if (this.state.isOn && !isSwitchedOnByThisPhone(session)) {
        void this.reconcileStatus();
      }
    });
  }

  /** The disclosure precedes every system prompt, and each driver's first use of the switch. */
  async needsDisclosure(): Promise<boolean> {
    const { permission } = await this.services.location.getStatus();
    return (
      permission !== 'background' ||
      getPhoneTracking(this.session).switchOnRevision === null
    );
  }

  /** If a permission is denied or location is off, tracking stays off and `state.problem` says why. */
  async switchOn(): Promise<void> {
    const status = await this.requestPermissions();
    await this.mutex.runExclusive(async () => {
      const problem = getLocationProblem(status);
      if (problem) {
        return this.stopCapture(problem);
      }
      await saveTrackingOn(this.session);
      this.setState({ isOn: true, isPrecise: status.isPrecise, problem });
      try {
        await this.services.location.startCapture();
      } catch (error) {
        await this.stopCapture(null);
        throw error;
      }
    });
  }

  switchOff(): Promise<void> {
    return this.mutex.runExclusive(() => this.stopCapture(null));
  }

  /** Stops tracking if it cannot or must not continue, and clears a resolved problem. Never rejects. */
  reconcileStatus(): Promise<void> {
    const { location, logger } = this.services;
    return this.mutex
      .runExclusive(async () => this.applyStatus(await location.getStatus()))
      .catch(error => logger.logError('Cannot reconcile tracking', error));
  }

  /** Returns whether `position` was queued. */
  async recordPosition(position: Position): Promise<boolean> {
    const { previousPositionAt } = this;
    this.previousPositionAt = position.capturedAt;
    if (!this.state.isOn) {
      await this.reconcileStatus();
      return false;
    }
    return savePosition(this.session, position, previousPositionAt);
  }

  private async requestPermissions(): Promise<LocationStatus> {
    const { location } = this.services;
    await location.requestPermission('foreground');
    if ((await location.getStatus()).permission !== 'none') {
      await location.requestPermission('background');
    }
    return location.getStatus();
  }

  private async applyStatus(status: LocationStatus): Promise<void> {
    const problem = getLocationProblem(status);
    if (!this.state.isOn || !isSwitchedOnByThisPhone(this.session)) {
      // A problem is reported only to a driver whose tracking it has stopped or prevented.
      const reportedProblem = this.state.problem === null ? null : problem;
      await (status.isCapturing
        ? this.stopCapture(reportedProblem)
        : this.markStopped(reportedProblem));
    } else if (problem) {
      await this.stopCapture(problem);
      await this.services.push.showMessage({
        id: createId(),
        type: 'tracking_stopped',
        targetId: null,
        title: 'Tracking has stopped',
        body: LOCATION_PROBLEM_TEXTS[problem].message,
      });
    } else if (status.isCapturing) {
      this.setState({ isPrecise: status.isPrecise });
    } else {
      await this.markStopped(null);
    }
  }

  private async stopCapture(problem: LocationProblem | null): Promise<void> {
    await this.services.location.stopCapture();
    await this.markStopped(problem);
  }

  private async markStopped(problem: LocationProblem | null): Promise<void> {
    this.setState({ isOn: false, problem });
    try {
      await saveTrackingOff(this.session, problem);
    } catch (error) {
      // On a full disk, the next `reconcileStatus` repeats the write.
      if (!(error instanceof StorageError)) {
        throw error;
      }
    }
  }

  private setState(update: Partial<TrackerState>): void {
    this.state = { ...this.state, ...update };
    this.session.changes.emit(TRACKER_TOPIC);
  }
}

const trackerBySession = new WeakMap<DriverSession, Tracker>();

/** Returns the session's one tracker, which the screens and the headless task share. */
export function getTracker(
  services: TrackingServices,
  session: DriverSession,
): Tracker {
  const tracker =
    trackerBySession.get(session) ?? new Tracker(services, session);
  trackerBySession.set(session, tracker);
  return tracker;
}
