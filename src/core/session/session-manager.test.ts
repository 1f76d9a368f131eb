import { buildBooking, DRIVER_ID } from '../../../test/support/builders';
import {
  buildMilestoneDraft,
  enqueuePhoto,
} from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { bookingCollection } from '../../domain/booking';

let fixture;

beforeEach(async () => {
  fixture = await openTestSession();
  await fixture.downloadRecords(bookingCollection, [buildBooking()]);
  fixture.network.setMode('offline');
  await fixture.session.queue.enqueue(() => [buildMilestoneDraft()]);
});

async function switchDriver(driverId) {
  await fixture.sessions.signOut();
  fixture.network.setMode('online');
  await fixture.signIn(driverId);
  await fixture.session.queue.replay();
}

describe('after a sign-out', () => {
  it('stays signed out across a restart', async () => {
    await fixture.sessions.signOut();

    await fixture.restartProcess();

    expect(fixture.sessions.getState()).toEqual({
      status: 'signed-out',
      problem: null,
    });
  });

  it('shows a second driver none of the first driver’s records', async () => {
    await switchDriver('driver-2');

    expect(fixture.session.records.getRecords(bookingCollection)).toEqual([]);
  });

  it('sends none of the first driver’s work for a second driver', async () => {
    await switchDriver('driver-2');

    expect(fixture.database.commits).toEqual([]);
  });

  it('sends unsent work when its driver signs in again', async () => {
    await switchDriver('driver-2');

    await switchDriver(DRIVER_ID);

    expect(fixture.database.commits).toHaveLength(1);
  });
});

it('ends the session when Firebase Auth loses the user', async () => {
  await fixture.services.auth.signOut();
  await fixture.sessions.restoreSession();

  expect(fixture.sessions.getState()).toEqual({
    status: 'signed-out',
    problem: 'session-expired',
  });
});

it('refuses an account that has no driver document', async () => {
  await fixture.sessions.signOut();
  fixture.network.setMode('online');

  await expect(
    fixture.sessions.signIn('stranger@example.com', 'password'),
  ).rejects.toMatchObject({ problem: 'not-registered' });
});

it('leaves no record or file on the phone after a deletion request', async () => {
  await enqueuePhoto(fixture);

  await fixture.sessions.signOut('deletion-requested');

  expect([
    ...fixture.storage.textByKey.keys(),
    ...fixture.files.bytesByPath.keys(),
  ]).toEqual([]);
});

describe('with an unreadable stored record', () => {
  const UNREADABLE_TEXT = 'truncated-record';

  beforeEach(async () => {
    fixture.logger.logError.mockImplementation();
    fixture.storage.textByKey.set(
      `v1/drivers/${DRIVER_ID}/outbox/damaged`,
      UNREADABLE_TEXT,
    );
  });

  it.each([false, true])(
    'opens the other records when isFull is %p',
    async isFull => {
      fixture.storage.isFull = isFull;

      await fixture.restartProcess();

      expect(fixture.session.queue.getEntries()).toHaveLength(1);
    },
  );

  it('keeps its text in quarantine', async () => {
    await fixture.restartProcess();

    expect([...fixture.storage.textByKey]).toContainEqual([
      expect.stringContaining('/quarantine/outbox/damaged/'),
      JSON.stringify(UNREADABLE_TEXT),
    ]);
  });

  it('reports it once, however many launches follow', async () => {
    await fixture.restartProcess();
    await fixture.restartProcess();

    expect(fixture.session.quarantinedRecordCount).toBe(1);
  });
});

describe('when the storage cannot be read at launch', () => {
  beforeEach(async () => {
    fixture.logger.logError.mockImplementation();
    jest
      .spyOn(fixture.storage, 'getMany')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await fixture.restartProcess();
  });

  it('says so instead of signing out', () => {
    expect(fixture.sessions.getState().status).toBe('storage-unreadable');
  });

  it('opens the unsent work on a second attempt', async () => {
    const session = await fixture.sessions.restoreSession();

    expect(session.queue.getEntries()).toHaveLength(1);
  });
});
