import { act, renderHook } from '@testing-library/react-native';
import { setAppState } from '../../../../test/support/app-state';
import {
  buildMediaItem,
  buildPod,
  DRIVER_ID,
} from '../../../../test/support/builders';
import {
  openTestSession,
  type SessionFixture,
} from '../../../../test/support/test-session';
import { getMediaPath } from '../../../core/utils/media-path.util';
import { mediaItemCollection } from '../../../domain/media-item';
import { podCollection } from '../../../domain/pod';
import { ServicesContext } from '../../../shared/context/services.context';
import { SessionContext } from '../../../shared/context/session.context';
import { photoDraftCollection } from '../repositories/photo-draft.repository';
import { PRUNING_DELAY_MS, useMediaPruning } from './use-media-pruning.hook';

const REMOTE_KEY = 'media-1.jpg';
const FILE_PATH = getMediaPath(DRIVER_ID, REMOTE_KEY);

let fixture: SessionFixture;

beforeEach(async () => {
  fixture = await openTestSession();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function startPruning() {
  renderHook(useMediaPruning, {
    wrapper: ({ children }) => (
      <ServicesContext value={fixture.services}>
        <SessionContext value={fixture.session}>{children}</SessionContext>
      </ServicesContext>
    ),
  });
}

async function isFileKeptAfterDelay() {
  await jest.advanceTimersByTimeAsync(PRUNING_DELAY_MS);
  return fixture.files.hasFile(FILE_PATH);
}

describe('a file that exists at launch', () => {
  beforeEach(() => fixture.files.writeText(FILE_PATH, 'image'));

  it('is removed if nothing refers to it', async () => {
    startPruning();

    expect(await isFileKeptAfterDelay()).toBe(false);
  });

  it.each([
    [
      'a media item',
      mediaItemCollection,
      buildMediaItem({ remoteKey: REMOTE_KEY }),
    ],
    [
      'a photo draft',
      photoDraftCollection,
      buildMediaItem({ remoteKey: REMOTE_KEY }),
    ],
    ['a signed pod', podCollection, buildPod({ signatureKey: REMOTE_KEY })],
    [
      'a refused pod',
      podCollection,
      buildPod({
        deliveryOutcome: 'refused',
        signerName: null,
        signatureKey: null,
        photoKey: REMOTE_KEY,
        caption: 'Gate closed',
      }),
    ],
  ])('is kept for %s', async (_description, collection, record) => {
    await fixture.session.records.savePhoneRecord(collection, record);

    startPruning();

    expect(await isFileKeptAfterDelay()).toBe(true);
  });

  it('is kept for a queued upload that has no record', async () => {
    fixture.network.setMode('offline');
    await fixture.session.queue.enqueue(() => [
      {
        kind: 'signature',
        title: 'Signature',
        detail: '',
        bookingId: 'booking-1',
        uploadKey: REMOTE_KEY,
        writes: [],
      },
    ]);

    startPruning();

    expect(await isFileKeptAfterDelay()).toBe(true);
  });

  it('is kept while a record is quarantined', async () => {
    fixture.session.quarantinedRecordCount = 1;

    startPruning();

    expect(await isFileKeptAfterDelay()).toBe(true);
  });
});

describe('on later runs after a record was quarantined', () => {
  async function pruneOnceWithQuarantine() {
    fixture.session.quarantinedRecordCount = 1;
    startPruning();
    await jest.advanceTimersByTimeAsync(PRUNING_DELAY_MS);
  }

  it('keeps a file that may be that record’s', async () => {
    await fixture.files.writeText(FILE_PATH, 'image');
    await pruneOnceWithQuarantine();

    act(() => setAppState('active'));

    expect(await isFileKeptAfterDelay()).toBe(true);
  });

  it('removes a newer file that nothing refers to', async () => {
    await pruneOnceWithQuarantine();
    await fixture.files.writeText(FILE_PATH, 'image');

    act(() => setAppState('active'));

    expect(await isFileKeptAfterDelay()).toBe(false);
  });
});

describe('a file without a record that is written after launch', () => {
  beforeEach(() => {
    startPruning();
    return fixture.files.writeText(FILE_PATH, 'image');
  });

  it('is kept, because its save may be in progress', async () => {
    expect(await isFileKeptAfterDelay()).toBe(true);
  });

  it('is removed after the next return to the foreground', async () => {
    act(() => setAppState('active'));

    expect(await isFileKeptAfterDelay()).toBe(false);
  });
});
