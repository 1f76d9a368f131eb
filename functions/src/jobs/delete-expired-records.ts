import { DAY_MS } from '../../../src/domain/duration';
import {
  FIX_RETENTION_MS,
  locationFixCollection,
} from '../../../src/domain/location-fix';
import { noticeCollection } from '../../../src/domain/notice';
import { deleteDocuments, queryIdsUntil } from '../firestore/pages';

const NOTICE_RETENTION_MS = 7 * DAY_MS;

/** Deletes the location fixes and notices whose retention period has ended by `now`. */
export async function deleteExpiredRecords(now: Date): Promise<void> {
  const noticeCutoff = new Date(now.getTime() - NOTICE_RETENTION_MS);
  await deleteDocuments(
    queryIdsUntil(noticeCollection, 'createdAt', noticeCutoff),
  );
  const fixCutoff = new Date(now.getTime() - FIX_RETENTION_MS);
  await deleteDocuments(
    queryIdsUntil(locationFixCollection, 'capturedAt', fixCutoff),
  );
}
