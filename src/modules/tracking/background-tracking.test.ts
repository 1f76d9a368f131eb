import { setAppState } from '../../../test/support/app-state';
import {
  BASE_TIME,
  buildDriver,
  DRIVER_ID,
} from '../../../test/support/builders';
import { openTrackingFixture } from '../../../test/support/tracking-fixture';
import { driverCollection } from '../../domain/driver';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/duration';

let phone: Awaited<ReturnType<typeof openTrackingFixture>>;

beforeEach(async () => {
  phone = await openTrackingFixture();
  await phone.switchOn();
  phone.database.commits.length = 0;
  setAppState('background');
});

describe('fixes', () => {
  it('publishes the first position without storing a fix', () => {
    expect(phone.getServerLocation().capturedAt).toEqual(BASE_TIME);
    expect(phone.getServerFixes()).toEqual([]);
  });

  it('stores one fix per 2 minutes when positions arrive every 5 seconds', async () => {
    await phone.emitPositions(72, 5 * SECOND_MS);

    expect(phone.getServerFixes().map(fix => fix.capturedAt)).toEqual(
      [2, 4, 6].map(
        minutes => new Date(BASE_TIME.getTime() + minutes * MINUTE_MS),
      ),
    );
  });

  it('stores every position when they arrive 119 seconds apart', async () => {
    await phone.emitPositions(30, 119 * SECOND_MS);

    expect(phone.getServerFixes()).toHaveLength(30);
  });

  it('stores one fix for a position that is delivered twice', async () => {
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

    await Promise.all([
      phone.location.emitPosition(),
      phone.location.emitPosition(),
    ]);

    expect(phone.getServerFixes()).toHaveLength(1);
  });

  it('ignores a position that is older than the last fix', async () => {
    await phone.location.emitPosition(new Date(Date.now() - HOUR_MS));

    expect(phone.getServerLocation().capturedAt).toEqual(BASE_TIME);
  });

  it('keeps storing fixes after the clock is set back', async () => {
    jest.setSystemTime(Date.now() - HOUR_MS);

    await phone.emitPositions(3);

    expect(phone.getServerFixes()).toHaveLength(3);
  });
});

describe('uploads while timers are frozen', () => {
  it('sends a steady fix as 2 writes in one commit before the task ends', async () => {
    await phone.emitPositions(1);

    expect(phone.database.commits.map(writes => writes.length)).toEqual([2]);
  });

  it('reads 2 documents for a steady fix', async () => {
    phone.database.readCount = 0;

    await phone.emitPositions(1);

    expect(phone.database.readCount).toBe(2);
  });

  it('sends 2,160 offline fixes in 44 commits', async () => {
    phone.network.setMode('offline');
    await phone.emitPositions(2160);

    phone.network.setMode('online');
    await phone.session.queue.replay();

    expect(phone.getServerFixes()).toHaveLength(2160);
    expect(phone.database.commits).toHaveLength(44);
  });

  it('sends the newest position before the history', async () => {
    phone.network.setMode('offline');
    await phone.emitPositions(120);

    phone.network.setMode('online');
    await phone.session.queue.replay();

    expect(phone.database.commits[0][0]).toMatchObject({
      path: `driverLocations/${DRIVER_ID}`,
      fields: { capturedAt: new Date() },
    });
  });
});

describe('the headless task', () => {
  it('ends within 120 seconds on a stalled connection', async () => {
    const onTaskEnd = jest.fn();
    phone.network.setMode('stalled');

    void phone.emitPositions(1).then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(119 * SECOND_MS);

    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('stops capture before it ends when approval is withdrawn', async () => {
    phone.database.putRecords(driverCollection, [
      buildDriver({ ...phone.getServerDriver(), approved: false }),
    ]);
    phone.database.isWriteRefused = () => true;

    await phone.emitPositions(1);

    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('stops capture, and leaves trackingOn true, when another phone takes over', async () => {
    phone.database.putRecords(driverCollection, [
      buildDriver({ trackingOn: true, trackingRevision: Date.now() + 1 }),
    ]);

    await phone.emitPositions(1);
    await phone.session.queue.replay();

    expect(phone.location.status.isCapturing).toBe(false);
    expect(phone.getServerDriver().trackingOn).toBe(true);
  });
});
