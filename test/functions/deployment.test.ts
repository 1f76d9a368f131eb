import * as functions from '../../functions/src';
import { deleteExpiredRecords } from '../../functions/src/jobs/delete-expired-records';
import { lapseAvailability } from '../../functions/src/jobs/lapse-availability';
import { purgeDeletedDrivers } from '../../functions/src/jobs/purge-deleted-drivers';
import { FUNCTIONS_REGION } from '../../src/domain/controller-input';

jest.mock('../../functions/src/jobs/delete-expired-records');
jest.mock('../../functions/src/jobs/lapse-availability');
jest.mock('../../functions/src/jobs/purge-deleted-drivers');

// `__endpoint` is the description of a Function that the Firebase CLI deploys.
const endpoints = Object.values(functions).map(
  cloudFunction => cloudFunction.__endpoint,
);

it('deploys every Function to FUNCTIONS_REGION', () => {
  expect(new Set(endpoints.flatMap(({ region }) => region))).toEqual(
    new Set([FUNCTIONS_REGION]),
  );
});

it('has no trigger on locationFixes or driverLocations', () => {
  const collectionIds = endpoints
    .filter(({ eventTrigger }) => eventTrigger)
    .map(
      ({ eventTrigger }) =>
        eventTrigger.eventFilterPathPatterns.document.split('/')[0],
    );

  expect(collectionIds.sort()).toEqual([
    'bookings',
    'conversations',
    'drivers',
    'milestoneEvents',
  ]);
});

// The emulators do not run schedules.
it.each([
  ['runAvailabilityLapse', lapseAvailability],
  ['runRetention', deleteExpiredRecords],
  ['runDataDeletion', purgeDeletedDrivers],
])('%s runs its job', async (name, job) => {
  await functions[name].run({});

  expect(job).toHaveBeenCalledWith(expect.any(Date));
});
