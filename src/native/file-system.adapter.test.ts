import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { StorageError } from '../core/errors';
import { nativeFileSystem } from './file-system.adapter';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {},
    exists: jest.fn(),
    ls: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const { fs } = BlobUtil;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  fs.dirs.DocumentDir = '/container-1/Documents';
});

it('writes bytes as base64 under the documents directory', async () => {
  await nativeFileSystem.writeBytes(
    'media/photo.jpg',
    Uint8Array.of(255, 216, 255),
  );

  expect(fs.writeFile).toHaveBeenLastCalledWith(
    '/container-1/Documents/media/photo.jpg',
    '/9j/',
    'base64',
  );
});

it('excludes a written file from iOS backups', async () => {
  await nativeFileSystem.writeText('media/signature.svg', '<svg/>');

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/container-1/Documents/media/signature.svg',
  );
});

it('does not call the iOS backup API on Android', async () => {
  Platform.OS = 'android';

  await nativeFileSystem.writeText('media/signature.svg', '<svg/>');

  expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
});

it('decodes the bytes that it reads', async () => {
  fs.readFile.mockResolvedValueOnce('/9j/');

  expect(await nativeFileSystem.readBytes('media/photo.jpg')).toEqual(
    Uint8Array.of(255, 216, 255),
  );
});

it('finds a file after iOS has moved the container', async () => {
  fs.dirs.DocumentDir = '/container-2/Documents';

  expect(await nativeFileSystem.getUri('media/photo.jpg')).toBe(
    'file:///container-2/Documents/media/photo.jpg',
  );
});

it('reports a failed write as a StorageError', async () => {
  fs.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(
    nativeFileSystem.writeText('media/signature.svg', '<svg/>'),
  ).rejects.toThrow(StorageError);
});

it('lists no file in a missing directory', async () => {
  fs.exists.mockResolvedValueOnce(false);

  expect(await nativeFileSystem.listFileNames('media')).toEqual([]);
});
