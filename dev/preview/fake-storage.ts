import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { StorageError } from '../../src/core/errors';
import type { FileSystem } from '../../src/core/interfaces/file-system.interface';
import type { KeyValueStorage } from '../../src/core/interfaces/key-value-storage.interface';

export interface FakeDisk {
  isFull: boolean;
}

/** AsyncStorage's own browser build, which uses IndexedDB. */
export function createFakeStorage(disk: FakeDisk): KeyValueStorage {
  const storage = createAsyncStorage('milepost');
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: entries =>
      disk.isFull
        ? Promise.reject(new Error('The disk is full'))
        : storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
  };
}

/** Keeps each file as base64 text under its path, so files survive a reload. */
export function createFakeFileSystem(disk: FakeDisk): FileSystem {
  const storage = createAsyncStorage('files');

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (disk.isFull) {
      throw new StorageError(`Writing ${path}`, 'the disk is full');
    }
    await storage.setItem(path, fromByteArray(bytes));
  }

  async function readBase64(path: string): Promise<string> {
    const content = await storage.getItem(path);
    if (content === null) {
      throw new Error(`File ${path} does not exist`);
    }
    return content;
  }

  async function listPaths(directoryPath: string): Promise<string[]> {
    const paths = await storage.getAllKeys();
    return paths.filter(path => path.startsWith(`${directoryPath}/`));
  }

  return {
    writeBytes,
    readBytes: async path => toByteArray(await readBase64(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    readText: async path =>
      new TextDecoder().decode(toByteArray(await readBase64(path))),
    hasFile: async path => (await storage.getItem(path)) !== null,
    getUri: async path => `data:image/jpeg;base64,${await readBase64(path)}`,
    listFileNames: async directoryPath =>
      (await listPaths(directoryPath)).map(path =>
        path.slice(directoryPath.length + 1),
      ),
    remove: async path =>
      storage.removeMany([path, ...(await listPaths(path))]),
  };
}
