import { BASE_TIME } from '../../../test/support/builders';
import {
  buildFixDraft,
  buildMilestoneDraft,
  enqueuePhoto,
} from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { HOUR_MS, MINUTE_MS } from '../../domain/duration';
import { milestoneEventCollection } from '../../domain/milestone';
import { StorageError } from '../errors';
import { REQUEST_TIMEOUT_MS } from '../utils/timeout.util';

const EVENT_PATH = 'milestoneEvents/event-1';

let fixture;

beforeEach(async () => {
  // Unless a test advances them, timers stay frozen, as on Android in the background.
  jest.useFakeTimers({ now: BASE_TIME });
  fixture = await openTestSession();
});

function enqueueDrafts(...drafts) {
  return fixture.session.queue.enqueue(() => drafts);
}

function buildMilestoneDrafts(count) {
  return Array.from({ length: count }, (_, index) =>
    buildMilestoneDraft({ id: `event-${index}` }),
  );
}

async function reconnect() {
  fixture.network.setMode('online');
  await fixture.session.queue.replay();
}

function getLocalEvent() {
  return fixture.session.records.getRecord(milestoneEventCollection, 'event-1');
}

function getCommittedPaths() {
  return fixture.database.commits.flat().map(write => write.path);
}

describe('enqueue', () => {
  it('shows the record as pending while offline', async () => {
    fixture.network.setMode('offline');

    await enqueueDrafts(buildMilestoneDraft());

    expect(getLocalEvent().syncState).toBe('pending');
  });

  it('rejects and shows nothing when the disk is full', async () => {
    fixture.storage.isFull = true;

    await expect(enqueueDrafts(buildMilestoneDraft())).rejects.toThrow(
      StorageError,
    );

    expect(getLocalEvent()).toBeNull();
  });

  it('lets an action see the one enqueued just before it', async () => {
    fixture.network.setMode('offline');
    const createDrafts = () => (getLocalEvent() ? [] : [buildMilestoneDraft()]);

    await Promise.all([
      fixture.session.queue.enqueue(createDrafts),
      fixture.session.queue.enqueue(createDrafts),
    ]);

    expect(fixture.session.queue.getEntries()).toHaveLength(1);
  });

  it('sends an entry that replaced another one in flight', async () => {
    const commitWrites = fixture.database.commitWrites.bind(fixture.database);
    jest
      .spyOn(fixture.database, 'commitWrites')
      .mockImplementationOnce(async writes => {
        await enqueueDrafts({ ...buildFixDraft('newer'), id: 'position' });
        await commitWrites(writes);
      });

    await enqueueDrafts({ ...buildFixDraft('older'), id: 'position' });
    await fixture.session.queue.replay();

    expect(getCommittedPaths()).toEqual([
      'locationFixes/older',
      'locationFixes/newer',
    ]);
  });
});

describe('replay', () => {
  it('finishes while timers are frozen', async () => {
    await enqueueDrafts(buildMilestoneDraft());

    await fixture.session.queue.replay();

    expect(getLocalEvent().syncState).toBe('synced');
  });

  it('sends the time of the action, not of the replay', async () => {
    fixture.network.setMode('offline');
    await enqueueDrafts(buildMilestoneDraft({ occurredAt: new Date() }));
    jest.setSystemTime(BASE_TIME.getTime() + 4 * HOUR_MS);
    await fixture.restartProcess();

    await reconnect();

    expect(fixture.database.fieldsByPath.get(EVENT_PATH).occurredAt).toEqual(
      BASE_TIME,
    );
  });

  it('keeps the order of entries across a restart', async () => {
    const drafts = buildMilestoneDrafts(12);
    fixture.network.setMode('offline');
    await enqueueDrafts(...drafts.slice(0, 11));
    await fixture.restartProcess();
    await enqueueDrafts(drafts[11]);

    await reconnect();

    expect(getCommittedPaths()).toEqual(
      drafts.map(draft => draft.writes[0].path),
    );
  });

  it('commits at most 50 writes at a time', async () => {
    await enqueueDrafts(...buildMilestoneDrafts(120));

    await fixture.session.queue.replay();

    expect(fixture.database.commits.map(writes => writes.length)).toEqual([
      50, 50, 20,
    ]);
  });

  it('never splits an entry across commits', async () => {
    const drafts = buildMilestoneDrafts(51);
    drafts[49].writes.push(...drafts.pop().writes);
    await enqueueDrafts(...drafts);

    await fixture.session.queue.replay();

    expect(fixture.database.commits.map(writes => writes.length)).toEqual([
      49, 2,
    ]);
  });

  it('sends the newest location first', async () => {
    await enqueueDrafts(buildFixDraft('older'), buildFixDraft('newer'));

    await fixture.session.queue.replay();

    expect(getCommittedPaths()[0]).toBe('locationFixes/newer');
  });

  it('sends a milestone while an upload is in progress', async () => {
    fixture.mediaStore.delayMs = MINUTE_MS;
    await enqueuePhoto(fixture);

    await enqueueDrafts(buildMilestoneDraft());
    await jest.advanceTimersByTimeAsync(0);

    expect(getCommittedPaths()).toEqual([EVENT_PATH]);
  });

  it('sends a write again after the process is killed during its commit', async () => {
    fixture.network.setMode('stalled');
    await enqueueDrafts(buildMilestoneDraft());
    await jest.advanceTimersByTimeAsync(0);
    fixture.network.setMode('online');

    await fixture.restartProcess();
    await jest.advanceTimersByTimeAsync(0);

    expect(getCommittedPaths()).toEqual([EVENT_PATH]);
  });

  it('resumes by itself when a stalled network starts to work', async () => {
    fixture.network.setMode('stalled');
    await enqueueDrafts(buildMilestoneDraft());
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    fixture.network.setMode('online');
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + MINUTE_MS);

    expect(getLocalEvent().syncState).toBe('synced');
  });

  it('reports a stalled network as offline once a request has timed out', async () => {
    fixture.network.setMode('stalled');
    await enqueueDrafts(buildMilestoneDraft());

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(fixture.session.queue.isOnline()).toBe(false);
  });

  it('does not report a full disk as offline', async () => {
    fixture.network.setMode('offline');
    await enqueueDrafts(buildMilestoneDraft());
    fixture.storage.isFull = true;

    await reconnect();

    expect(fixture.session.queue.isOnline()).toBe(true);
  });

  it('keeps an acknowledged record across a restart without signal', async () => {
    await enqueueDrafts(buildMilestoneDraft());
    await fixture.session.queue.replay();
    fixture.network.setMode('offline');

    await fixture.restartProcess();

    expect(getLocalEvent().syncState).toBe('synced');
  });

  it('keeps no copy of a sent location fix', async () => {
    await enqueueDrafts(buildFixDraft('fix-1'));

    await fixture.session.queue.replay();

    expect(JSON.stringify([...fixture.storage.textByKey])).not.toContain(
      'fix-1',
    );
  });
});

describe('getUnsentEntries', () => {
  beforeEach(() => fixture.network.setMode('offline'));

  it('counts all waiting fixes as one', async () => {
    await enqueueDrafts(
      buildFixDraft('fix-1'),
      buildMilestoneDraft(),
      buildFixDraft('fix-2'),
    );

    expect(
      fixture.session.queue.getUnsentEntries().map(entry => entry.kind),
    ).toEqual(['milestone', 'location']);
  });

  it('leaves read receipts out', async () => {
    await enqueueDrafts({ ...buildMilestoneDraft(), kind: 'read-receipt' });

    expect(fixture.session.queue.getUnsentEntries()).toEqual([]);
  });
});
