import { PAGE_SIZE } from '../../functions/src/firestore/pages';
import { deleteExpiredRecords } from '../../functions/src/jobs/delete-expired-records';
import { driverLocationCollection } from '../../src/domain/driver-location';
import { DAY_MS } from '../../src/domain/duration';
import { locationFixCollection } from '../../src/domain/location-fix';
import { createLapseNotice, noticeCollection } from '../../src/domain/notice';
import { BASE_TIME, buildPosition, DRIVER_ID } from '../support/builders';
import {
  fetchDocumentIds,
  setUpIsolatedProject,
  storeRecords,
} from './admin-project';

setUpIsolatedProject('demo-retention');

describe.each([
  {
    collection: driverLocationCollection,
    dayCount: 30,
    fields: {
      driverId: DRIVER_ID,
      ...buildPosition(),
      revision: 1,
      receivedAt: BASE_TIME,
    },
  },
  {
    collection: locationFixCollection,
    dayCount: 30,
    fields: {
      driverId: DRIVER_ID,
      ...buildPosition({ capturedAt: BASE_TIME }),
    },
  },
  {
    collection: noticeCollection,
    dayCount: 7,
    fields: createLapseNotice(DRIVER_ID, BASE_TIME),
  },
])(
  '$collection.path, kept for $dayCount days',
  ({ collection, dayCount, fields }) => {
    const expiryTimeMs = BASE_TIME.getTime() + dayCount * DAY_MS;

    it('keeps a record until its period ends', async () => {
      await storeRecords(collection, { ...fields, id: 'record-1' });

      await deleteExpiredRecords(new Date(expiryTimeMs - 1));

      expect(await fetchDocumentIds(collection)).toEqual(['record-1']);
    });

    it('deletes every expired record, over several pages', async () => {
      const records = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
        ...fields,
        id: `record-${index}`,
      }));
      await storeRecords(collection, ...records);

      await deleteExpiredRecords(new Date(expiryTimeMs));

      expect(await fetchDocumentIds(collection)).toEqual([]);
    });
  },
);

it('deletes a fix from a phone whose clock is a year ahead', async () => {
  const capturedAt = new Date(BASE_TIME.getTime() + 365 * DAY_MS);
  await storeRecords(locationFixCollection, {
    id: 'fix-1',
    driverId: DRIVER_ID,
    ...buildPosition({ capturedAt }),
  });

  await deleteExpiredRecords(BASE_TIME);

  expect(await fetchDocumentIds(locationFixCollection)).toEqual([]);
});
