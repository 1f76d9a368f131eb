import { AppState } from 'react-native';
import type {
  Push,
  PushHandler,
  PushMessage,
  SystemNotifications,
} from '../../core/interfaces/push.interface';
import type { SessionServices } from '../../core/interfaces/services.interface';
import type { Unsubscribe } from '../../core/interfaces/subscription.interface';
import { NoticeInbox } from './notice-inbox';

/** `Push` without a vendor: it reads the `notifications` collection and shows local notifications. */
export class FirestorePush implements Push {
  private inbox: NoticeInbox | null = null;
  private readonly messageHandlers = new Set<PushHandler>();
  private pressHandler: PushHandler | null = null;
  private pendingPress: PushMessage | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly notifications: SystemNotifications,
  ) {
    this.handleSessionChange();
    services.sessions.subscribe(() => this.handleSessionChange());
    notifications.setPressHandler(message => this.handlePress(message));
  }

  async register(): Promise<void> {
    this.inbox?.startListening();
    await this.logFailure(
      'Cannot request notification permission',
      this.notifications.requestPermission(),
    );
    await this.inbox?.scheduleLapse();
  }

  onMessage(handler: PushHandler): Unsubscribe {
    this.messageHandlers.add(handler);
    return () => {
      this.messageHandlers.delete(handler);
    };
  }

  onNotificationPress(handler: PushHandler): Unsubscribe {
    this.pressHandler = handler;
    if (this.pendingPress) {
      handler(this.pendingPress);
      this.pendingPress = null;
    }
    return () => {
      this.pressHandler = null;
    };
  }

  async fetchMessages(): Promise<void> {
    await this.inbox?.fetchNotices();
  }

  async showMessage(message: PushMessage): Promise<void> {
    if (AppState.currentState === 'active' && this.messageHandlers.size > 0) {
      this.messageHandlers.forEach(handler => handler(message));
    } else {
      await this.logFailure(
        `Cannot show notification ${message.id}`,
        this.notifications.showNotification(message),
      );
    }
  }

  private handleSessionChange(): void {
    const { logger, sessions } = this.services;
    const state = sessions.getState();
    if (state.status === 'signed-in') {
      this.inbox = new NoticeInbox(
        state.session,
        this.notifications,
        logger,
        notice => this.showMessage(notice),
      );
    } else if (state.status === 'signed-out') {
      void this.logFailure('Cannot cancel notifications', this.closeInbox());
    }
  }

  private async closeInbox(): Promise<void> {
    const { inbox } = this;
    this.inbox = null;
    this.pendingPress = null;
    await inbox?.close();
    await this.notifications.cancelAllNotifications();
  }

  private handlePress(message: PushMessage): void {
    if (this.pressHandler) {
      this.pressHandler(message);
    } else if (this.services.sessions.getState().status !== 'signed-out') {
      this.pendingPress = message;
    }
  }

  private logFailure(message: string, operation: Promise<void>): Promise<void> {
    return operation.catch(error =>
      this.services.logger.logError(message, error),
    );
  }
}
