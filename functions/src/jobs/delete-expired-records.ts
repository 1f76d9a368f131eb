import { driverLocationCollection } from '../../../src/domain/driver-location';
import { DAY_MS } from '../../../src/domain/duration';
import {
  FIX_RETENTION_MS,
  locationFixCollection,
} from '../../../src/domain/location-fix';
import { noticeCollection } from '../../../src/domain/notice';
import { deleteDocuments, queryIdsByDate } from '../firestore/pages';

const NOTICE_RETENTION_MS = 7 * DAY_MS;

/** Deletes the positions and notices whose retention period has ended by `now`. */
export async function deleteExpiredRecords(now: Date): Promise<void> {
  const noticeCutoff = new Date(now.getTime() - NOTICE_RETENTION_MS);
  const fixCutoff = new Date(now.getTime() - FIX_RETENTION_MS);
  const futureFixCutoff = new Date(now.getTime() + FIX_RETENTION_MS);
  const queries = [
    queryIdsByDate(noticeCollection, 'createdAt', '<=', noticeCutoff),
    queryIdsByDate(driverLocationCollection, 'receivedAt', '<=', fixCutoff),
    queryIdsByDate(locationFixCollection, 'capturedAt', '<=', fixCutoff),
    // A phone clock set years ahead would otherwise keep its fixes for years.
    queryIdsByDate(locationFixCollection, 'capturedAt', '>', futureFixCutoff),
  ];
  for (const query of queries) {
    await deleteDocuments(query);
  }
}
