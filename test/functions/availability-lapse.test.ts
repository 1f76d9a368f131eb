import { PAGE_SIZE } from '../../functions/src/firestore/pages';
import { fetchRecord } from '../../functions/src/firestore/records';
import {
  lapseAvailability,
  lapseDriverAvailability,
} from '../../functions/src/jobs/lapse-availability';
import { driverCollection } from '../../src/domain/driver';
import { createLapseNotice, noticeCollection } from '../../src/domain/notice';
import { BASE_TIME, buildDriver, DRIVER_ID } from '../support/builders';
import {
  fetchDocumentIds,
  setUpIsolatedProject,
  storeRecords,
} from './admin-project';

setUpIsolatedProject('demo-availability-lapse');

const DUE_FIELDS = {
  availability: 'available',
  availabilityUntil: BASE_TIME,
  availabilityRevision: 7,
};
const UNEXPIRED_DRIVER = buildDriver({
  ...DUE_FIELDS,
  availabilityUntil: new Date(BASE_TIME.getTime() + 1),
});

it.each(['available', 'extended'])(
  'lapses %s at availabilityUntil, with the next revision',
  async availability => {
    await storeRecords(
      driverCollection,
      buildDriver({ ...DUE_FIELDS, availability, trackingOn: true }),
    );

    await lapseAvailability(BASE_TIME);

    expect(await fetchRecord(driverCollection, DRIVER_ID)).toEqual(
      buildDriver({
        availability: 'unavailable',
        availabilityUntil: null,
        availabilityRevision: 8,
        trackingOn: true,
      }),
    );
  },
);

it.each([
  ['an availability that ends 1 ms later', UNEXPIRED_DRIVER],
  ['an unavailable driver', buildDriver()],
])('leaves %s unchanged', async (_, driver) => {
  await storeRecords(driverCollection, driver);

  await lapseAvailability(BASE_TIME);

  expect(await fetchRecord(driverCollection, DRIVER_ID)).toEqual(driver);
});

it('keeps a choice that arrives between the query and the write', async () => {
  await storeRecords(driverCollection, UNEXPIRED_DRIVER);

  await lapseDriverAvailability(DRIVER_ID, BASE_TIME);

  expect(await fetchRecord(driverCollection, DRIVER_ID)).toEqual(
    UNEXPIRED_DRIVER,
  );
});

it('raises one notice over two runs, under the id that the phone uses', async () => {
  await storeRecords(driverCollection, buildDriver(DUE_FIELDS));

  await lapseAvailability(BASE_TIME);
  await lapseAvailability(BASE_TIME);

  expect(await fetchDocumentIds(noticeCollection)).toEqual([
    createLapseNotice(DRIVER_ID, BASE_TIME).id,
  ]);
});

it('lapses more drivers than fit in one page', async () => {
  const drivers = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    buildDriver({ id: `driver-${index}`, ...DUE_FIELDS }),
  );
  await storeRecords(driverCollection, ...drivers);

  await lapseAvailability(BASE_TIME);

  expect(await fetchDocumentIds(noticeCollection)).toHaveLength(drivers.length);
});
