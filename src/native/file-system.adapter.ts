import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { StorageError } from '../core/errors';
import type { FileSystem } from '../core/interfaces/file-system.interface';

const { fs } = BlobUtil;

function getAbsolutePath(path: string): string {
  return `${fs.dirs.DocumentDir}/${path}`;
}

export const nativeFileSystem: FileSystem = {
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  readText: path => readFile(path, 'utf8'),
  writeBytes: (path, bytes) => writeFile(path, fromByteArray(bytes), 'base64'),
  readBytes: async path => toByteArray(await readFile(path, 'base64')),
  hasFile: path => fs.exists(getAbsolutePath(path)),
  getUri: path => Promise.resolve(`file://${getAbsolutePath(path)}`),

  async listFileNames(directoryPath) {
    const absolutePath = getAbsolutePath(directoryPath);
    return (await fs.exists(absolutePath)) ? fs.ls(absolutePath) : [];
  },

  async remove(path) {
    const absolutePath = getAbsolutePath(path);
    if (await fs.exists(absolutePath)) {
      await fs.unlink(absolutePath);
    }
  },
};

async function writeFile(
  path: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  try {
    await fs.writeFile(absolutePath, content, encoding);
    if (Platform.OS === 'ios') {
      // Data deletion cannot reach a copy in iCloud. Android's manifest disables backup.
      await BlobUtil.ios.excludeFromBackupKey(absolutePath);
    }
  } catch (error) {
    throw new StorageError(`Writing ${path}`, error);
  }
}

function readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string> {
  return fs.readFile(getAbsolutePath(path), encoding) as Promise<string>;
}
