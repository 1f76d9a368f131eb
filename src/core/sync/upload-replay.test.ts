import { BASE_TIME, DRIVER_ID } from '../../../test/support/builders';
import { enqueuePhoto } from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/duration';
import { mediaItemCollection } from '../../domain/media-item';
import { getMediaPath } from '../utils/media-path.util';

let fixture;

beforeEach(async () => {
  jest.useFakeTimers({ now: BASE_TIME });
  fixture = await openTestSession();
});

function getLocalPhoto() {
  return fixture.session.records.getRecord(mediaItemCollection, 'media-1');
}

async function sendPhoto() {
  await enqueuePhoto(fixture);
  await fixture.session.queue.replay();
}

it('uploads the content of the file', async () => {
  await sendPhoto();

  expect(fixture.mediaStore.readUpload('media-1.jpg').toString()).toBe(
    'content of media-1',
  );
});

it('sends the record after the upload', async () => {
  await sendPhoto();

  expect(fixture.database.fieldsByPath.has('mediaItems/media-1')).toBe(true);
});

it('uploads a signature before earlier photos', async () => {
  fixture.network.setMode('offline');
  await enqueuePhoto(fixture);
  await fixture.files.writeText(getMediaPath(DRIVER_ID, 'pod-1.svg'), '<svg/>');
  await fixture.session.queue.enqueue(() => [
    {
      kind: 'signature',
      title: 'Signature',
      detail: 'MP-48213',
      bookingId: 'booking-1',
      uploadKey: 'pod-1.svg',
      writes: [],
    },
  ]);
  await fixture.session.queue.replay();

  fixture.network.setMode('online');
  await fixture.session.queue.replay();

  expect(fixture.mediaStore.uploadedKeys).toEqual(['pod-1.svg', 'media-1.jpg']);
});

it('uploads one file at a time', async () => {
  fixture.mediaStore.delayMs = 10 * SECOND_MS;
  await enqueuePhoto(fixture);
  await enqueuePhoto(fixture, { id: 'media-2' });

  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(fixture.mediaStore.attemptCount).toBe(1);
});

it('consumes no retry while offline', async () => {
  fixture.network.setMode('offline');
  await sendPhoto();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getLocalPhoto().queueEntry).toMatchObject({
    state: 'pending',
    failedAttemptCount: 0,
  });
});

it('consumes no retry on a network that is connected but passes no traffic', async () => {
  fixture.network.setMode('stalled');
  jest
    .spyOn(fixture.mediaStore, 'upload')
    .mockRejectedValue(new Error('Request timed out'));
  await enqueuePhoto(fixture);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getLocalPhoto().queueEntry.failedAttemptCount).toBe(0);
});

it('fails a refused upload without retrying', async () => {
  fixture.mediaStore.behavior = 'refuse';

  await sendPhoto();

  expect(getLocalPhoto().queueEntry.failure.reason).toBe('refused');
});

it('fails at once when the file is missing', async () => {
  fixture.network.setMode('offline');
  await sendPhoto();
  fixture.files.bytesByPath.clear();

  await fixture.session.queue.replay();

  expect(getLocalPhoto().queueEntry.failure.reason).toBe('file-missing');
});

describe('when uploads fail', () => {
  beforeEach(async () => {
    fixture.mediaStore.behavior = 'fail';
    await sendPhoto();
  });

  it('withholds the record', () => {
    expect(fixture.database.commits).toEqual([]);
  });

  it.each([
    [29, 1],
    [30, 2],
    [149, 2],
    [150, 3],
    [749, 3],
    [750, 4],
    [7200, 4],
  ])('after %i s has made %i attempts', async (seconds, expectedCount) => {
    await jest.advanceTimersByTimeAsync(seconds * SECOND_MS);

    expect(fixture.mediaStore.attemptCount).toBe(expectedCount);
  });

  it('marks the photo failed after the last retry', async () => {
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getLocalPhoto().syncState).toBe('failed');
  });

  it('keeps the schedule across a restart', async () => {
    await jest.advanceTimersByTimeAsync(40 * SECOND_MS);

    await fixture.restartProcess();
    await jest.advanceTimersByTimeAsync(110 * SECOND_MS);

    expect(fixture.mediaStore.attemptCount).toBe(3);
  });

  it('does not wait longer when the clock is set back', async () => {
    jest.setSystemTime(BASE_TIME.getTime() - DAY_MS);

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(fixture.mediaStore.attemptCount).toBe(2);
  });

  it('uploads on a manual retry', async () => {
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    fixture.mediaStore.behavior = 'succeed';

    await fixture.session.queue.retryEntry(getLocalPhoto().queueEntry.id);
    await fixture.session.queue.replay();

    expect(getLocalPhoto().syncState).toBe('synced');
  });
});
