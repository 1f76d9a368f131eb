import type { LocalRecord } from '../../core/sync/local-records';
import type { Collection } from '../../domain/collection';
import { driverCollection, type Driver } from '../../domain/driver';
import { useSession } from '../context/session.context';
import { useSessionQuery } from './use-session-query.hook';

/** Returns a value derived from a collection's local records, such as a filtered list or a count. */
export function useRecordSelection<TRecord extends { id: string }, TSelection>(
  collection: Collection<TRecord>,
  select: (records: readonly LocalRecord<TRecord>[]) => TSelection,
): TSelection {
  return useSessionQuery(
    collection.path,
    session => session.records.getRecords(collection),
    select,
  );
}

export function useRecords<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
): readonly LocalRecord<TRecord>[] {
  return useRecordSelection(collection, records => records);
}

export function useRecord<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  id: string,
): LocalRecord<TRecord> | null {
  return useRecordSelection(
    collection,
    records => records.find(record => record.id === id) ?? null,
  );
}

/** The signed-in screens mount only once the driver's record is on the phone. */
export function useDriver(): LocalRecord<Driver> {
  const session = useSession();
  return useRecord(driverCollection, session.driverId) ?? session.getDriver();
}
