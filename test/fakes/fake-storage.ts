import type { KeyValueStorage } from '../../src/core/interfaces/key-value-storage.interface';

export class FakeStorage implements KeyValueStorage {
  readonly textByKey = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.textByKey.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.textByKey.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('SQLITE_FULL');
    }
    Object.entries(entries).forEach(([key, text]) =>
      this.textByKey.set(key, text),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.textByKey.delete(key));
  }
}
