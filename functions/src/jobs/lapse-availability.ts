import { getFirestore } from 'firebase-admin/firestore';
import { hasAvailabilityLapsed } from '../../../src/domain/availability';
import { driverCollection } from '../../../src/domain/driver';
import {
  createLapseNotice,
  noticeCollection,
} from '../../../src/domain/notice';
import { queryIdsByDate, readPages } from '../firestore/pages';
import {
  getDocumentReference,
  readRecord,
  writeRecord,
} from '../firestore/records';

/** Makes every driver whose availability has ended by `now` unavailable, with one notice each. */
export async function lapseAvailability(now: Date): Promise<void> {
  const query = queryIdsByDate(
    driverCollection,
    'availabilityUntil',
    '<=',
    now,
  );
  for await (const references of readPages(query)) {
    await Promise.all(
      references.map(({ id }) => lapseDriverAvailability(id, now)),
    );
  }
}

/** Reads the driver again, since a newer choice can arrive after the query. */
export function lapseDriverAvailability(
  driverId: string,
  now: Date,
): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const driver = await readRecord(transaction, driverCollection, driverId);
    if (!driver?.availabilityUntil || !hasAvailabilityLapsed(driver, now)) {
      return;
    }
    transaction.update(getDocumentReference(driverCollection, driverId), {
      availability: 'unavailable',
      availabilityUntil: null,
      // Greater than a replay of the lapsed choice, and less than a newer choice made offline.
      availabilityRevision: driver.availabilityRevision + 1,
    });
    const notice = createLapseNotice(driverId, driver.availabilityUntil);
    writeRecord(transaction, noticeCollection, notice);
  });
}
