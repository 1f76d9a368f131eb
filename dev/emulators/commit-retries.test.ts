import { withCommitRetries } from './commit-retries';

function createError(code: string) {
  return Object.assign(new Error(code), { code });
}

it('repeats an aborted commit', async () => {
  const writes = [{ path: 'bookings/booking-1', fields: { pieces: 2 } }];
  const commitWrites = jest.fn().mockRejectedValueOnce(createError('aborted'));

  await withCommitRetries({ commitWrites }).commitWrites(writes);

  expect(commitWrites.mock.calls).toEqual([[writes], [writes]]);
});

it.each([
  ['aborted', 5],
  ['permission-denied', 1],
])('rejects with %s after attempt %d', async (code, expectedAttemptCount) => {
  const commitWrites = jest.fn().mockRejectedValue(createError(code));

  const commit = withCommitRetries({ commitWrites }).commitWrites([]);

  await expect(commit).rejects.toThrow(code);
  expect(commitWrites).toHaveBeenCalledTimes(expectedAttemptCount);
});
