import { buildMediaItem } from '../../../../test/support/builders';
import { openTestSession } from '../../../../test/support/test-session';
import { StorageError } from '../../../core/errors';
import {
  photoDraftCollection,
  savePhotoDraft,
  submitPhotoDrafts,
} from './photo-draft.repository';

async function openOfflineSession() {
  const fixture = await openTestSession();
  fixture.network.setMode('offline');
  return fixture;
}

function saveDraft({ session, files }) {
  return savePhotoDraft(session, files, buildMediaItem(), Uint8Array.of(1));
}

it('shows no draft when its record cannot be stored', async () => {
  const fixture = await openOfflineSession();
  fixture.storage.isFull = true;

  await expect(saveDraft(fixture)).rejects.toThrow(StorageError);

  expect(fixture.session.records.getRecords(photoDraftCollection)).toEqual([]);
});

it('keeps a draft that cannot be queued', async () => {
  const fixture = await openOfflineSession();
  await saveDraft(fixture);
  fixture.storage.isFull = true;

  await expect(submitPhotoDrafts(fixture.session)).rejects.toThrow(
    StorageError,
  );

  expect(fixture.session.records.getRecords(photoDraftCollection)).toHaveLength(
    1,
  );
});

it('queues a draft once when it is submitted twice', async () => {
  const fixture = await openOfflineSession();
  await saveDraft(fixture);

  await Promise.all([
    submitPhotoDrafts(fixture.session),
    submitPhotoDrafts(fixture.session),
  ]);

  expect(fixture.session.queue.getEntries()).toHaveLength(1);
});
