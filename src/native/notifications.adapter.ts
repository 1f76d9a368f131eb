import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import * as v from 'valibot';
import type {
  PushHandler,
  PushMessage,
  SystemNotifications,
} from '../core/interfaces/push.interface';

const CHANNEL = {
  id: 'notices',
  name: 'Bookings, alerts and messages',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** A notification's `data` cannot hold null, so an absent `targetId` stands for it. */
const notificationDataSchema = v.object({
  id: v.string(),
  type: v.string(),
  targetId: v.nullish(v.string(), null),
  title: v.string(),
  body: v.string(),
});

export const nativeNotifications: SystemNotifications = {
  async requestPermission() {
    await notifee.requestPermission();
  },

  setPressHandler,

  async showNotification(message) {
    await notifee.displayNotification(await prepareNotification(message));
  },

  async scheduleNotification(message, showAt) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return false;
    }
    await notifee.createTriggerNotification(
      await prepareNotification(message),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: showAt.getTime(),
        // This alarm type is inexact, and so needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
    return true;
  },

  async cancelScheduledNotification(id) {
    const scheduledIds = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotification(id);
    return scheduledIds.includes(id);
  },

  cancelAllNotifications: () => notifee.cancelAllNotifications(),
};

function setPressHandler(handler: PushHandler): void {
  let lastPressedId: string | null = null;

  // The press that launches the app can be reported both as an event and as the initial notification.
  function handlePress(notification: Notification | undefined): void {
    const result = v.safeParse(notificationDataSchema, notification?.data);
    if (result.success && result.output.id !== lastPressedId) {
      lastPressedId = result.output.id;
      handler(result.output);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  void notifee
    .getInitialNotification()
    .then(initial => handlePress(initial?.notification));
}

/** Creates the channel each time, because the headless task can be the first caller. */
async function prepareNotification({
  id,
  type,
  targetId,
  title,
  body,
}: PushMessage): Promise<Notification> {
  await notifee.createChannel(CHANNEL);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { id, type, title, body, ...(targetId !== null && { targetId }) },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** On Android the library renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}
