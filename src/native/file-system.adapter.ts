import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import { StorageError } from '../core/errors';
import type { FileSystem } from '../core/interfaces/file-system.interface';

const { fs } = BlobUtil;

export function getAbsolutePath(path: string): string {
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
  try {
    await fs.writeFile(getAbsolutePath(path), content, encoding);
  } catch (error) {
    throw new StorageError(`Writing ${path}`, error);
  }
}

function readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string> {
  return fs.readFile(getAbsolutePath(path), encoding) as Promise<string>;
}
