import { setImmediate as flushPromises } from 'node:timers/promises';
import { BASE_TIME, buildLoadAlert } from '../../../test/support/builders';
import {
  buildAlertStatusDraft,
  buildMilestoneDraft,
} from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { loadAlertCollection } from '../../domain/load-alert';
import { milestoneEventCollection } from '../../domain/milestone';

const ALL_ALERTS = { collectionPath: 'loadAlerts', filters: [] };
const NEW_ALERTS = { ...ALL_ALERTS, filters: [['status', '==', 'new']] };
const PAGED_ALERTS = {
  ...ALL_ALERTS,
  page: { orderBy: ['receivedAt'], direction: 'desc', size: 2 },
};

let fixture;

beforeEach(async () => {
  fixture = await openTestSession();
});

async function startListener(query) {
  const listener = fixture.session.mirror.getListener(query);
  listener.retain();
  await flushPromises();
  return listener;
}

async function startManualListener(query) {
  const listenToQuery = jest
    .spyOn(fixture.database, 'listenToQuery')
    .mockReturnValue(() => {});
  await startListener(query);
  return listenToQuery.mock.lastCall[1];
}

function putAlerts(...numbers) {
  fixture.database.putRecords(
    loadAlertCollection,
    numbers.map(number =>
      buildLoadAlert({
        id: `alert-${number}`,
        receivedAt: new Date(BASE_TIME.getTime() + number),
      }),
    ),
  );
}

function getLocalAlertIds() {
  return fixture.session.records
    .getRecords(loadAlertCollection)
    .map(alert => alert.id)
    .sort();
}

function getLocalAlert() {
  return fixture.session.records.getRecord(loadAlertCollection, 'alert-1');
}

async function sendDraft(draft) {
  await fixture.session.queue.enqueue(() => [draft]);
  await fixture.session.queue.replay();
}

it('keeps the result across a restart without signal', async () => {
  putAlerts(1);
  await startListener(ALL_ALERTS);
  fixture.network.setMode('offline');

  await fixture.restartProcess();
  await startListener(ALL_ALERTS);

  expect(getLocalAlertIds()).toEqual(['alert-1']);
});

it('keeps the identity of a record when another one changes', async () => {
  putAlerts(1);
  await startListener(ALL_ALERTS);
  const alert = getLocalAlert();

  putAlerts(2);

  expect(getLocalAlert()).toBe(alert);
});

it('updates a document that has left the query', async () => {
  putAlerts(1);
  await startListener(NEW_ALERTS);

  fixture.database.putRecords(loadAlertCollection, [
    buildLoadAlert({ status: 'saved' }),
  ]);
  await flushPromises();

  expect(getLocalAlert().status).toBe('saved');
});

it('removes a document that the server has deleted', async () => {
  putAlerts(1);
  await startListener(ALL_ALERTS);

  fixture.database.deleteDocument('loadAlerts/alert-1');
  await flushPromises();

  expect(getLocalAlertIds()).toEqual([]);
});

it('leaves only the malformed document out of a result', async () => {
  fixture.logger.logError.mockImplementation();
  fixture.database.putRecords(loadAlertCollection, [
    buildLoadAlert(),
    buildLoadAlert({ id: 'alert-2', weightKg: 'heavy' }),
  ]);

  await startListener(ALL_ALERTS);

  expect(getLocalAlertIds()).toEqual(['alert-1']);
});

it('restarts a failed listener when sync resumes', async () => {
  fixture.logger.logError.mockImplementation();
  const listener = await startListener(ALL_ALERTS);
  fixture.database.failListeners(new Error('resource-exhausted'));

  fixture.session.resumeSync();
  await flushPromises();

  expect(listener.state.status).toBe('live');
});

describe('a snapshot older than an acknowledged write', () => {
  it('does not remove a milestone', async () => {
    const observer = await startManualListener({
      collectionPath: 'milestoneEvents',
      filters: [],
    });
    await sendDraft(buildMilestoneDraft());

    observer.onSnapshot([]);
    await flushPromises();

    expect(
      fixture.session.records.getRecords(milestoneEventCollection),
    ).toHaveLength(1);
  });

  it('does not lower a revision, even after a restart', async () => {
    await fixture.downloadRecords(loadAlertCollection, [buildLoadAlert()]);
    const olderResult = await fixture.database.getDocuments(ALL_ALERTS);
    await sendDraft(buildAlertStatusDraft('saved', 5));
    await fixture.restartProcess();
    const observer = await startManualListener(ALL_ALERTS);

    observer.onSnapshot(olderResult);

    expect(getLocalAlert().status).toBe('saved');
  });
});

it('does not let a snapshot undo a direct read that overtook it', async () => {
  putAlerts(1);
  const olderResult = await fixture.database.getDocuments(ALL_ALERTS);
  const observer = await startManualListener(ALL_ALERTS);
  await fixture.downloadRecords(loadAlertCollection, [
    buildLoadAlert({ status: 'saved', revision: 5 }),
  ]);

  observer.onSnapshot(olderResult);

  expect(getLocalAlert().status).toBe('saved');
});

it('accepts a lower revision once a direct read confirms it', async () => {
  await fixture.downloadRecords(loadAlertCollection, [
    buildLoadAlert({ status: 'saved', revision: 5 }),
  ]);
  putAlerts(1);

  await startListener(ALL_ALERTS);

  expect(getLocalAlert().status).toBe('new');
});

it('lets a later revision replace an acknowledged write', async () => {
  putAlerts(1);
  await startListener(ALL_ALERTS);
  await sendDraft(buildAlertStatusDraft('saved', 5));

  fixture.database.putRecords(loadAlertCollection, [
    buildLoadAlert({ status: 'deleted', revision: 6 }),
  ]);

  expect(getLocalAlert().status).toBe('deleted');
});

describe('a paged query', () => {
  let listener;

  beforeEach(async () => {
    putAlerts(1, 2, 3);
    listener = await startListener(PAGED_ALERTS);
  });

  it('reads only the first page', () => {
    expect(getLocalAlertIds()).toEqual(['alert-2', 'alert-3']);
  });

  it('reads the next page on demand', async () => {
    await listener.loadNextPage();

    expect(getLocalAlertIds()).toEqual(['alert-1', 'alert-2', 'alert-3']);
  });

  it('offers no page after a short one', async () => {
    await listener.loadNextPage();

    expect(listener.state.nextPage).toBe('none');
  });

  it('reports a page that cannot be read', async () => {
    fixture.network.setMode('offline');

    await listener.loadNextPage();

    expect(listener.state.nextPage).toBe('error');
  });

  it('prunes later pages at the next launch', async () => {
    await listener.loadNextPage();

    await fixture.restartProcess();
    await startListener(PAGED_ALERTS);

    expect(getLocalAlertIds()).toEqual(['alert-2', 'alert-3']);
  });

  it('does not prune a document with unsent work', async () => {
    await listener.loadNextPage();
    fixture.database.isWriteRefused = () => true;
    await sendDraft(buildAlertStatusDraft('saved', 5));

    await fixture.restartProcess();
    await startListener(PAGED_ALERTS);

    expect(getLocalAlertIds()).toContain('alert-1');
  });

  it('shows no gap after missing more than a page', async () => {
    fixture.network.setMode('offline');
    putAlerts(4, 5, 6);

    fixture.network.setMode('online');
    await flushPromises();

    expect(getLocalAlertIds()).toEqual(['alert-5', 'alert-6']);
  });
});
