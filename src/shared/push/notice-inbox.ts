import { Mutex } from 'async-mutex';
import type { Logger } from '../../core/interfaces/logger.interface';
import type { SystemNotifications } from '../../core/interfaces/push.interface';
import type { DriverSession } from '../../core/session/driver-session';
import { driverCollection } from '../../domain/driver';
import { createLapseNotice, type Notice } from '../../domain/notice';
import {
  fetchNewNotices,
  getDeliveryState,
  getNoticesQuery,
  getRecentNotices,
  updateDeliveryState,
  type DeliveryState,
} from './notice.repository';

const MAX_HANDLED_ID_COUNT = 100;

/** Decides which of one driver's notices are shown, and keeps the lapse notification scheduled. */
export class NoticeInbox {
  private readonly mutex = new Mutex();
  private readonly openedAt = new Date();
  private isListening = false;
  private isClosed = false;

  constructor(
    private readonly session: DriverSession,
    private readonly notifications: SystemNotifications,
    private readonly logger: Logger,
    private readonly showNotice: (notice: Notice) => Promise<void>,
  ) {
    session.changes.subscribe(
      driverCollection.path,
      () => void this.scheduleLapse(),
    );
  }

  /** The listener ends with the session. */
  startListening(): void {
    if (this.isListening) {
      return;
    }
    this.isListening = true;
    const { changes, driverId, mirror } = this.session;
    const listener = mirror.getListener(getNoticesQuery(driverId));
    changes.subscribe(listener.topic, () => {
      if (listener.state.status === 'live') {
        void this.deliverNotices();
      }
    });
    listener.retain();
  }

  async fetchNotices(): Promise<void> {
    await fetchNewNotices(this.session);
    await this.deliverNotices();
  }

  /** Makes the scheduled notification match the driver's `availabilityUntil`. */
  scheduleLapse(): Promise<void> {
    return this.runTask(async () => {
      const lapseAt = this.getAvailabilityUntil();
      if (!this.isLapseScheduledAt(lapseAt)) {
        await this.cancelScheduledLapse();
      }
      if (lapseAt === null || lapseAt <= new Date()) {
        return;
      }
      const notice = createLapseNotice(this.session.driverId, lapseAt);
      if (
        !this.isHandled(notice) &&
        (await this.notifications.scheduleNotification(notice, lapseAt))
      ) {
        await this.saveState({ scheduledLapseAt: lapseAt });
      }
    });
  }

  /** Resolves once nothing more can be shown or scheduled. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }

  private deliverNotices(): Promise<void> {
    return this.runTask(async () => {
      const { hasReadNotices } = getDeliveryState(this.session);
      for (const notice of getRecentNotices(this.session)) {
        if (hasReadNotices || notice.createdAt >= this.openedAt) {
          await this.deliverNotice(notice);
        } else {
          await this.markHandled(notice);
        }
      }
      await this.saveState({ hasReadNotices: true });
    });
  }

  private async deliverNotice(notice: Notice): Promise<void> {
    const isLapse = notice.type === 'availability_lapsed';
    // Android's alarm is inexact, so the server's copy can arrive first.
    if (isLapse && this.isLapseScheduledAt(notice.createdAt)) {
      await this.cancelScheduledLapse();
    }
    if (this.isHandled(notice)) {
      return;
    }
    await this.markHandled(notice);
    if (!isLapse || !this.isAvailableAfter(notice.createdAt)) {
      await this.showNotice(notice);
    }
  }

  /** If the operating system has already shown the notification, the server's copy counts as handled. */
  private async cancelScheduledLapse(): Promise<void> {
    const { scheduledLapseAt } = getDeliveryState(this.session);
    if (scheduledLapseAt === null) {
      return;
    }
    const notice = createLapseNotice(this.session.driverId, scheduledLapseAt);
    if (!(await this.notifications.cancelScheduledNotification(notice.id))) {
      await this.markHandled(notice);
    }
    await this.saveState({ scheduledLapseAt: null });
  }

  private getAvailabilityUntil(): Date | null {
    const { records, driverId } = this.session;
    return (
      records.getRecord(driverCollection, driverId)?.availabilityUntil ?? null
    );
  }

  private isAvailableAfter(time: Date): boolean {
    const availabilityUntil = this.getAvailabilityUntil();
    return availabilityUntil !== null && availabilityUntil > time;
  }

  private isLapseScheduledAt(time: Date | null): boolean {
    const { scheduledLapseAt } = getDeliveryState(this.session);
    return scheduledLapseAt?.getTime() === time?.getTime();
  }

  private isHandled({ id }: Notice): boolean {
    return getDeliveryState(this.session).handledIds.includes(id);
  }

  private markHandled({ id }: Notice): Promise<void> {
    const { handledIds } = getDeliveryState(this.session);
    return this.saveState({
      handledIds: [...handledIds, id].slice(-MAX_HANDLED_ID_COUNT),
    });
  }

  /** On a full disk the state still changes in memory, so notices keep arriving. */
  private saveState(update: Partial<DeliveryState>): Promise<void> {
    return updateDeliveryState(this.session, update).catch(() => {});
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(() => (this.isClosed ? undefined : task()))
      .catch(error => this.logger.logError('Cannot deliver notices', error));
  }
}
