import {
  buildBooking,
  buildDriver,
  DRIVER_ID,
  omitId,
} from '../../../test/support/builders';
import {
  buildMilestoneDraft,
  enqueuePhoto,
} from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { bookingCollection } from '../../domain/booking';
import { encodeRecord } from '../storage/record-codec';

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

it('sends nothing if Firebase Auth holds another user at launch', async () => {
  await fixture.session.close();
  await fixture.services.auth.signIn('driver-2@example.com');
  fixture.network.setMode('online');

  await fixture.restartProcess();
  await fixture.sessions.restoreSession();

  expect(fixture.database.commits).toEqual([]);
});

it('ends the session at launch if the stored driver record is not approved', async () => {
  fixture.storage.textByKey.set(
    `v1/drivers/${DRIVER_ID}/documents/drivers/${DRIVER_ID}`,
    encodeRecord({
      fields: omitId(buildDriver({ approved: false })),
      acknowledgedWrites: [],
    }),
  );

  await fixture.restartProcess();
  await fixture.sessions.restoreSession();

  expect(fixture.sessions.getState().problem).toBe('not-approved');
});

it('does not restore a sign-in that failed', async () => {
  await fixture.sessions.signOut();
  fixture.network.setMode('online');
  jest
    .spyOn(fixture.storage, 'getMany')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await expect(fixture.signIn()).rejects.toThrow('SQLITE_IOERR');

  await fixture.restartProcess();

  expect(fixture.sessions.getState().status).toBe('signed-out');
});

it('refuses an account that has no driver document', async () => {
  await fixture.sessions.signOut();
  fixture.network.setMode('online');

  await expect(
    fixture.sessions.signIn('stranger@example.com', 'password'),
  ).rejects.toMatchObject({ problem: 'not-registered' });
});

describe('after a deletion request', () => {
  function getStoredNames() {
    return [
      ...fixture.storage.textByKey.keys(),
      ...fixture.files.bytesByPath.keys(),
    ];
  }

  beforeEach(() => enqueuePhoto(fixture));

  it('leaves no record or file on the phone', async () => {
    await fixture.sessions.signOut('deletion-requested');

    expect(getStoredNames()).toEqual([]);
  });

  it('erases a phone whose disk is full', async () => {
    fixture.logger.logError.mockImplementation();
    fixture.storage.isFull = true;

    await fixture.sessions.signOut('deletion-requested');

    expect(getStoredNames()).toEqual([]);
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    fixture.logger.logError.mockImplementation();
    jest.spyOn(fixture.files, 'remove').mockRejectedValueOnce(new Error('EIO'));
    await fixture.sessions.signOut('deletion-requested');

    await fixture.restartProcess();

    expect(getStoredNames()).toEqual([]);
  });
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

  it('keeps its text if the disk is full at launch and its key is written later', async () => {
    fixture.storage.isFull = true;
    await fixture.restartProcess();
    fixture.storage.isFull = false;

    await fixture.session.queue.enqueue(() => [
      { ...buildMilestoneDraft(), id: 'damaged' },
    ]);

    expect([...fixture.storage.textByKey.values()]).toContain(
      JSON.stringify(UNREADABLE_TEXT),
    );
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
