import { Buffer } from 'node:buffer';
import { StorageError } from '../../src/core/errors';
import type { FileSystem } from '../../src/core/interfaces/file-system.interface';

export class FakeFileSystem implements FileSystem {
  readonly bytesByPath = new Map<string, Uint8Array>();
  isFull = false;

  async writeBytes(path: string, bytes: Uint8Array) {
    if (this.isFull) {
      throw new StorageError(`Writing ${path}`, 'ENOSPC');
    }
    this.bytesByPath.set(path, new Uint8Array(bytes));
  }

  async readBytes(path: string) {
    const bytes = this.bytesByPath.get(path);
    if (bytes === undefined) {
      throw new Error(`File ${path} does not exist`);
    }
    return bytes;
  }

  writeText(path: string, text: string) {
    return this.writeBytes(path, Buffer.from(text));
  }

  async readText(path: string) {
    return Buffer.from(await this.readBytes(path)).toString();
  }

  async hasFile(path: string) {
    return this.bytesByPath.has(path);
  }

  async getUri(path: string) {
    return `file:///${path}`;
  }

  async listFileNames(directoryPath: string) {
    return this.listPaths(directoryPath).map(path =>
      path.slice(directoryPath.length + 1),
    );
  }

  async remove(path: string) {
    [path, ...this.listPaths(path)].forEach(filePath =>
      this.bytesByPath.delete(filePath),
    );
  }

  private listPaths(directoryPath: string) {
    return [...this.bytesByPath.keys()].filter(path =>
      path.startsWith(`${directoryPath}/`),
    );
  }
}
