import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { BASE_TIME } from '../../test/support/builders';
import { nativeNotifications } from './notifications.adapter';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const notifee = jest.requireMock('react-native-notify-kit').default;

const MESSAGE = {
  id: 'notice-1',
  type: 'message',
  targetId: 'controller_driver-1',
  title: 'Hart & Sons',
  body: 'Height <b>3 m',
};

async function showNotification(message = MESSAGE) {
  await nativeNotifications.showNotification(message);
  return notifee.displayNotification.mock.lastCall[0];
}

function setPressHandler(initialNotification = null) {
  const handler = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  nativeNotifications.setPressHandler(handler);
  return handler;
}

afterEach(() => jest.clearAllMocks());

it.each([
  ['android', { title: 'Hart &amp; Sons', body: 'Height &lt;b>3 m' }],
  ['ios', { title: MESSAGE.title, body: MESSAGE.body }],
] as const)('shows markup as text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await showNotification()).toMatchObject(expected);
});

describe('presses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async method => {
      const handler = setPressHandler();
      const detail = { notification: await showNotification() };

      await notifee[method].mock.lastCall[0]({ type: EventType.PRESS, detail });

      expect(handler.mock.calls).toEqual([[MESSAGE]]);
    },
  );

  it('ignores a dismissal', async () => {
    const handler = setPressHandler();

    await notifee.onBackgroundEvent.mock.lastCall[0]({
      type: EventType.DISMISSED,
      detail: { notification: await showNotification() },
    });

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports the notification that launched the app', async () => {
    const message = { ...MESSAGE, targetId: null };
    const notification = await showNotification(message);

    const handler = setPressHandler({ notification });
    await flushPromises();

    expect(handler.mock.calls).toEqual([[message]]);
  });

  it('reports once a launch that also raises an event', async () => {
    const detail = { notification: await showNotification() };
    const handler = setPressHandler(detail);

    notifee.onBackgroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail,
    });
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  it('uses an inexact alarm', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });

    await nativeNotifications.scheduleNotification(MESSAGE, BASE_TIME);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: BASE_TIME.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('returns false when permission is denied', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(
      await nativeNotifications.scheduleNotification(MESSAGE, BASE_TIME),
    ).toBe(false);
  });

  it.each([
    [['notice-1'], true],
    [[], false],
  ])(
    'cancels among the scheduled ids %j and returns %s',
    async (ids, expected) => {
      notifee.getTriggerNotificationIds.mockResolvedValue(ids);

      expect(
        await nativeNotifications.cancelScheduledNotification('notice-1'),
      ).toBe(expected);
    },
  );
});
