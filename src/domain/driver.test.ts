import { BASE_TIME } from '../../test/support/builders';
import { getAccountProblem } from './driver';

it.each([
  [null, { approved: true, deletionRequestedAt: null }],
  ['not-registered', null],
  ['not-approved', { approved: false, deletionRequestedAt: null }],
  ['not-approved', { approved: 'true' }],
  ['deletion-requested', { approved: true, deletionRequestedAt: BASE_TIME }],
  ['deletion-requested', { approved: false, deletionRequestedAt: BASE_TIME }],
])('returns %p for the driver fields %j', (expected, driverFields) => {
  expect(getAccountProblem(driverFields)).toBe(expected);
});
