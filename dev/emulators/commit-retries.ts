import { getErrorCode } from '../../src/core/firebase/firebase-error';
import type { RemoteDatabase } from '../../src/core/interfaces/remote-database.interface';

const MAX_ATTEMPT_COUNT = 5;

/** Repeats a commit that Firestore aborts because a Function holds a lock. In the app, the queue does this. */
export function withCommitRetries(database: RemoteDatabase): RemoteDatabase {
  return {
    ...database,
    async commitWrites(writes) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await database.commitWrites(writes);
        } catch (error) {
          const isAborted = getErrorCode(error) === 'aborted';
          if (!isAborted || attemptCount === MAX_ATTEMPT_COUNT) {
            throw error;
          }
        }
      }
    },
  };
}
