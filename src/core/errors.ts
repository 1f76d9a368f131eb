import type { AccountProblem } from '../domain/driver';

/** The rules denied the request, or its data is invalid. */
export class RefusedRequestError extends Error {
  name = 'RefusedRequestError';
}

/** The phone could not store a record or a file, usually because its disk is full. */
export class StorageError extends Error {
  name = 'StorageError';

  constructor(operation: string, cause: unknown) {
    super(`${operation} failed: ${String(cause)}`);
  }
}

/** An action is not allowed in the current state. `message` is shown to the driver. */
export class ActionError extends Error {
  name = 'ActionError';
}

export type AuthProblem =
  | AccountProblem
  | 'wrong-details'
  | 'too-many-attempts'
  | 'network'
  | 'session-expired';

export class AuthError extends Error {
  name = 'AuthError';

  constructor(readonly problem: AuthProblem) {
    super(`Authentication failed: ${problem}`);
  }
}
