import { Mutex } from 'async-mutex';
import type * as v from 'valibot';
import { StorageError } from '../errors';
import type { SyncServices } from '../interfaces/services.interface';
import { decodeRecord, encodeRecord } from './record-codec';

const FORMAT_VERSION = 'v1';
const QUARANTINE_TABLE = 'quarantine';

/** Older Android SQLite accepts 999 variables in a statement. */
const MAX_KEYS_PER_CALL = 400;

/** Validated records under the keys `<format version>/<scope>/<table>/<id>`, one key per record. */
export class RecordStorage {
  // AsyncStorage does not order concurrent calls.
  private readonly mutex = new Mutex();
  private readonly keyPrefix: string;
  /** Unreadable records that could not be quarantined yet, with the item that quarantines each. */
  private readonly quarantineItemByKey = new Map<
    string,
    Record<string, string>
  >();
  private isClosed = false;

  constructor(
    private readonly services: Pick<SyncServices, 'storage' | 'logger'>,
    scope: string,
  ) {
    this.keyPrefix = `${FORMAT_VERSION}/${scope}/`;
  }

  /** Returns the readable records by id, and quarantines the others. */
  async readTable<TRecord>(
    table: string,
    schema: v.GenericSchema<unknown, TRecord>,
  ): Promise<Map<string, TRecord>> {
    const tablePrefix = this.getKey(table, '');
    const records = new Map<string, TRecord>();
    for (const keys of splitIntoCalls(await this.listKeys(tablePrefix))) {
      const textByKey = await this.services.storage.getMany(keys);
      for (const key of keys) {
        const id = key.slice(tablePrefix.length);
        const text = textByKey[key] ?? '';
        try {
          records.set(id, decodeRecord(text, schema));
        } catch (error) {
          this.services.logger.logError(
            `Stored record ${key} is unreadable`,
            error,
          );
          await this.quarantineRecord(table, id, text);
        }
      }
    }
    return records;
  }

  /** Stores all of the records or none. */
  writeRecords(
    table: string,
    records: Iterable<readonly [id: string, record: unknown]>,
  ): Promise<void> {
    const textByKey: Record<string, string> = {};
    for (const [id, record] of records) {
      const key = this.getKey(table, id);
      textByKey[key] = encodeRecord(record);
      Object.assign(textByKey, this.quarantineItemByKey.get(key));
    }
    return this.runWrite(`Writing to ${table}`, () =>
      this.services.storage.setMany(textByKey),
    );
  }

  removeRecords(table: string, ids: string[]): Promise<void> {
    return this.runWrite(`Removing from ${table}`, () =>
      this.removeKeys(ids.map(id => this.getKey(table, id))),
    );
  }

  /** Removes every table of the scope, the quarantine included. */
  removeAllRecords(): Promise<void> {
    return this.runWrite(`Clearing ${this.keyPrefix}`, async () =>
      this.removeKeys(await this.listKeys(this.keyPrefix)),
    );
  }

  async countQuarantinedRecords(): Promise<number> {
    const keys = await this.listKeys(this.getKey(QUARANTINE_TABLE, ''));
    return keys.length;
  }

  /** Finishes the writes already requested and rejects later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.mutex.waitForUnlock();
  }

  private async quarantineRecord(
    table: string,
    id: string,
    text: string,
  ): Promise<void> {
    const quarantineId = `${table}/${id}/${Date.now()}`;
    try {
      await this.writeRecords(QUARANTINE_TABLE, [[quarantineId, text]]);
      await this.removeRecords(table, [id]);
    } catch (error) {
      // The readable records still open on a full disk. The next launch, or a write to this key, tries again.
      this.quarantineItemByKey.set(this.getKey(table, id), {
        [this.getKey(QUARANTINE_TABLE, quarantineId)]: encodeRecord(text),
      });
      this.services.logger.logError(`Cannot quarantine ${table}/${id}`, error);
    }
  }

  private async runWrite(
    operation: string,
    write: () => Promise<void>,
  ): Promise<void> {
    if (this.isClosed) {
      throw new StorageError(operation, 'the storage is closed');
    }
    try {
      await this.mutex.runExclusive(write);
    } catch (error) {
      throw new StorageError(operation, error);
    }
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.services.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const callKeys of splitIntoCalls(keys)) {
      await this.services.storage.removeMany(callKeys);
    }
  }

  private getKey(table: string, id: string): string {
    return `${this.keyPrefix}${table}/${id}`;
  }
}

function splitIntoCalls(keys: string[]): string[][] {
  const calls: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    calls.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return calls;
}
