import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakePush } from '../../../dev/fakes/fake-push';
import { setAppState } from '../../../test/support/app-state';
import {
  BASE_TIME,
  buildDriver,
  DRIVER_ID,
} from '../../../test/support/builders';
import {
  openTestSession,
  type SessionFixture,
} from '../../../test/support/test-session';
import { driverCollection } from '../../domain/driver';
import { HOUR_MS, MINUTE_MS } from '../../domain/duration';
import { createLapseNotice, noticeCollection } from '../../domain/notice';

const LAPSE_AT = new Date(BASE_TIME.getTime() + 12 * HOUR_MS);
const LATER_LAPSE_AT = new Date(BASE_TIME.getTime() + 72 * HOUR_MS);
const LAPSE_NOTICE = createLapseNotice(DRIVER_ID, LAPSE_AT);

let fixture: SessionFixture;
let push: ReturnType<typeof createFakePush>;

function createPush() {
  push = createFakePush({ ...fixture.services, sessions: fixture.sessions });
}

async function registerPush() {
  await push.register();
  await flushPromises();
}

function buildNotice(id: string, offsetMs = 0) {
  return {
    id,
    driverId: DRIVER_ID,
    type: 'booking_offered',
    targetId: 'booking-1',
    title: 'New booking',
    body: 'MP-48213',
    createdAt: new Date(Date.now() + offsetMs),
  };
}

async function sendNotice(notice) {
  fixture.database.putRecords(noticeCollection, [notice]);
  await flushPromises();
}

async function setAvailabilityUntil(availabilityUntil: Date | null) {
  const availability = availabilityUntil ? 'available' : 'unavailable';
  await fixture.downloadRecords(driverCollection, [
    buildDriver({ availability, availabilityUntil }),
  ]);
  await flushPromises();
}

const getDisplayedIds = () => push.system.displayedMessages.map(({ id }) => id);
const getScheduledTimes = () =>
  [...push.system.scheduledById.values()].map(({ showAt }) => showAt);

beforeEach(async () => {
  jest.useFakeTimers({ now: BASE_TIME });
  fixture = await openTestSession();
  createPush();
});
afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  it('passes a notice to the handler in the foreground', async () => {
    const handler = jest.fn();
    push.onMessage(handler);
    await registerPush();

    await sendNotice(buildNotice('new'));

    expect(handler.mock.calls).toMatchObject([[{ id: 'new' }]]);
    expect(getDisplayedIds()).toEqual([]);
  });

  it('shows a notification in the background', async () => {
    push.onMessage(jest.fn());
    await registerPush();
    setAppState('background');

    await sendNotice(buildNotice('new'));

    expect(getDisplayedIds()).toEqual(['new']);
  });

  it('skips the notices that precede the first sign-in', async () => {
    await sendNotice(buildNotice('old', -MINUTE_MS));
    await sendNotice(buildNotice('new'));

    await registerPush();

    expect(getDisplayedIds()).toEqual(['new']);
  });

  it('shows a new notice when the phone clock is ahead', async () => {
    await registerPush();

    await sendNotice(buildNotice('new', -HOUR_MS));

    expect(getDisplayedIds()).toEqual(['new']);
  });

  it('shows a notice once when both the listener and a fetch read it', async () => {
    await registerPush();

    await Promise.all([sendNotice(buildNotice('new')), push.fetchMessages()]);

    expect(getDisplayedIds()).toEqual(['new']);
  });

  it('shows only the missed notices after a restart', async () => {
    await sendNotice(buildNotice('shown'));
    await push.fetchMessages();
    await sendNotice(buildNotice('missed'));

    jest.setSystemTime(Date.now() + HOUR_MS);
    await fixture.restartProcess();
    createPush();
    await registerPush();

    expect(getDisplayedIds()).toEqual(['missed']);
  });

  it('repeats none of 150 fetched notices', async () => {
    const ids = Array.from({ length: 150 }, (_, index) => `notice-${index}`);

    for (const [index, id] of ids.entries()) {
      await sendNotice(buildNotice(id, index * MINUTE_MS));
      await push.fetchMessages();
    }

    expect(getDisplayedIds()).toEqual(ids);
  });

  it('shows each notice once when the disk is full', async () => {
    fixture.logger.logError.mockImplementation();
    await registerPush();
    fixture.storage.isFull = true;

    await sendNotice(buildNotice('first'));
    await sendNotice(buildNotice('second'));

    expect(getDisplayedIds()).toEqual(['first', 'second']);
  });
});

describe('the lapse notice', () => {
  beforeEach(async () => {
    await registerPush();
    await setAvailabilityUntil(LAPSE_AT);
  });

  it('is scheduled for the newest choice only', async () => {
    await setAvailabilityUntil(LATER_LAPSE_AT);

    expect(getScheduledTimes()).toEqual([LATER_LAPSE_AT]);
  });

  it('is cancelled when the driver becomes unavailable', async () => {
    await setAvailabilityUntil(null);

    expect(getScheduledTimes()).toEqual([]);
  });

  const events = {
    alarm: () => push.system.fireScheduledNotifications(),
    driver: () => setAvailabilityUntil(null),
    notice: () => sendNotice(LAPSE_NOTICE),
  };

  it.each([
    ['alarm', 'driver', 'notice'],
    ['alarm', 'notice', 'driver'],
    ['driver', 'alarm', 'notice'],
    ['driver', 'notice', 'alarm'],
    ['notice', 'alarm', 'driver'],
    ['notice', 'driver', 'alarm'],
  ])('appears once for the event order %s, %s, %s', async (...eventNames) => {
    jest.setSystemTime(LAPSE_AT);

    for (const eventName of eventNames) {
      await events[eventName]();
    }

    expect(getDisplayedIds()).toEqual([LAPSE_NOTICE.id]);
  });

  it('is skipped when the driver is already available again', async () => {
    await setAvailabilityUntil(LATER_LAPSE_AT);

    await sendNotice(LAPSE_NOTICE);

    expect(getDisplayedIds()).toEqual([]);
  });

  it('reaches the handler when notification permission is denied', async () => {
    const handler = jest.fn();
    push.onMessage(handler);
    push.system.isPermitted = false;
    await setAvailabilityUntil(LATER_LAPSE_AT);

    await sendNotice(createLapseNotice(DRIVER_ID, LATER_LAPSE_AT));

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('sign-out', () => {
  beforeEach(async () => {
    await registerPush();
    await setAvailabilityUntil(LAPSE_AT);
    await sendNotice(buildNotice('new'));
    push.system.pressNotification(buildNotice('new'));
    await fixture.sessions.signOut();
    await flushPromises();
  });

  it('cancels displayed and scheduled notifications', () => {
    expect(getDisplayedIds()).toEqual([]);
    expect(getScheduledTimes()).toEqual([]);
  });

  it('does not pass an unhandled press to the next driver', async () => {
    const handler = jest.fn();
    await fixture.signIn('driver-2');

    push.onNotificationPress(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  it('schedules the lapse again at the next sign-in', async () => {
    await fixture.signIn();
    await registerPush();

    expect(getScheduledTimes()).toEqual([LAPSE_AT]);
  });
});
