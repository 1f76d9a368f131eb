import type {
  PushHandler,
  PushMessage,
  SystemNotifications,
} from '../../src/core/interfaces/push.interface';
import type { SessionServices } from '../../src/core/interfaces/services.interface';
import { createLapseNotice } from '../../src/domain/notice';
import { FirestorePush } from '../../src/shared/push/firestore-push';

/** Records notifications instead of showing them. */
class FakeSystemNotifications implements SystemNotifications {
  isPermitted = true;
  displayedMessages: PushMessage[] = [];
  readonly scheduledById = new Map<
    string,
    { message: PushMessage; showAt: Date }
  >();
  private pressHandler: PushHandler | null = null;

  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  setPressHandler(handler: PushHandler): void {
    this.pressHandler = handler;
  }

  showNotification(message: PushMessage): Promise<void> {
    if (this.isPermitted) {
      this.displayedMessages.push(message);
    }
    return Promise.resolve();
  }

  scheduleNotification(message: PushMessage, showAt: Date): Promise<boolean> {
    if (this.isPermitted) {
      this.scheduledById.set(message.id, { message, showAt });
    }
    return Promise.resolve(this.isPermitted);
  }

  cancelScheduledNotification(id: string): Promise<boolean> {
    return Promise.resolve(this.scheduledById.delete(id));
  }

  cancelAllNotifications(): Promise<void> {
    this.displayedMessages = [];
    this.scheduledById.clear();
    return Promise.resolve();
  }

  /** Displays every scheduled notification, whatever its time. */
  fireScheduledNotifications(): void {
    this.scheduledById.forEach(({ message }) =>
      this.displayedMessages.push(message),
    );
    this.scheduledById.clear();
  }

  pressNotification(message: PushMessage): void {
    this.pressHandler?.(message);
  }
}

/** Delivers the server's notices as the release does, and fires one on demand. */
class FakePush extends FirestorePush {
  constructor(
    services: SessionServices,
    readonly system: FakeSystemNotifications,
  ) {
    super(services, system);
  }

  fireLapseNotice(): void {
    void this.showMessage(createLapseNotice('fake-driver', new Date()));
  }
}

export function createFakePush(services: SessionServices): FakePush {
  return new FakePush(services, new FakeSystemNotifications());
}
