import type { Unsubscribe } from './subscription.interface';

export interface PushMessage {
  id: string;
  /** The type of a `Notice`, or "tracking_stopped". */
  type: string;
  targetId: string | null;
  title: string;
  body: string;
}

export type PushHandler = (message: PushMessage) => void;

/** Delivers each of the signed-in driver's notices once. Sign-out cancels every notification. */
export interface Push {
  /** Receives notices until sign-out, and asks for permission to show notifications. Never rejects. */
  register(): Promise<void>;
  /** While the app is in the foreground, `handler` receives each message in place of a notification. */
  onMessage(handler: PushHandler): Unsubscribe;
  /** `handler` also receives a press that preceded the subscription, as on a cold start. */
  onNotificationPress(handler: PushHandler): Unsubscribe;
  /** Reads new notices once, for when no listener can run. Rejects without a connection. */
  fetchMessages(): Promise<void>;
  /** Delivers a message that the phone itself raises. Never rejects. */
  showMessage(message: PushMessage): Promise<void>;
}

/** The operating system's local notifications. */
export interface SystemNotifications {
  /** Resolves whatever the answer. */
  requestPermission(): Promise<void>;
  /** Call once per process. */
  setPressHandler(handler: PushHandler): void;
  showNotification(message: PushMessage): Promise<void>;
  /** Replaces a scheduled notification with the same id. Returns false if permission is denied. */
  scheduleNotification(message: PushMessage, showAt: Date): Promise<boolean>;
  /** Returns false if `id` is no longer scheduled. */
  cancelScheduledNotification(id: string): Promise<boolean>;
  /** Removes both displayed and scheduled notifications. */
  cancelAllNotifications(): Promise<void>;
}
