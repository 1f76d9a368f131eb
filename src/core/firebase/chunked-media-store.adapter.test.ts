import { Buffer } from 'node:buffer';
import { FakeDatabase } from '../../../test/fakes/fake-database';
import { FakeFileSystem } from '../../../test/fakes/fake-file-system';
import { MEDIA_CHUNK_BYTE_COUNT } from '../../domain/media-chunk';
import { RefusedRequestError } from '../errors';
import { createChunkedMediaStore } from './chunked-media-store.adapter';

const ITEM = {
  driverId: 'driver-1',
  bookingId: 'booking-1',
  remoteKey: 'media-1.jpg',
  localPath: 'original.jpg',
};

let database;
let files;
let mediaStore;

beforeEach(() => {
  database = new FakeDatabase();
  files = new FakeFileSystem();
  mediaStore = createChunkedMediaStore(database, files);
});

async function uploadFile(byteCount) {
  const bytes = Uint8Array.from(
    { length: byteCount },
    (_, index) => index % 251,
  );
  await files.writeBytes(ITEM.localPath, bytes);
  await mediaStore.upload(ITEM);
  return bytes;
}

it.each([1, MEDIA_CHUNK_BYTE_COUNT, 2 * MEDIA_CHUNK_BYTE_COUNT + 1])(
  'downloads an upload of %i bytes unchanged',
  async byteCount => {
    const expectedBytes = await uploadFile(byteCount);

    await mediaStore.download({ ...ITEM, localPath: 'copy.jpg' });

    expect(
      Buffer.compare(await files.readBytes('copy.jpg'), expectedBytes),
    ).toBe(0);
  },
);

it('refuses an empty file', async () => {
  await expect(uploadFile(0)).rejects.toThrow(RefusedRequestError);
});

it('rejects the download of a partly uploaded file', async () => {
  await uploadFile(MEDIA_CHUNK_BYTE_COUNT + 1);
  database.deleteDocument('mediaChunks/media-1.jpg_1');

  await expect(mediaStore.download(ITEM)).rejects.toThrow(
    'mediaChunks/media-1.jpg_1 does not exist',
  );
});
