import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as v from 'valibot';

/** Returns an error that names the input field in its message and in `details.field`. */
export function createFieldError(
  field: string,
  reason: string,
  code: FunctionsErrorCode = 'invalid-argument',
): HttpsError {
  return new HttpsError(code, `${field}: ${reason}`, { field });
}

/** Returns a callable that checks the controller claim and `inputSchema`, then runs `handleInput`. */
export function createControllerCallable<TInput, TResult>(
  inputSchema: v.GenericSchema<unknown, TInput>,
  handleInput: (input: TInput) => Promise<TResult>,
): CallableFunction<unknown, Promise<TResult>> {
  return onCall<unknown, Promise<TResult>>(async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'The request has no ID token');
    }
    if (auth.token.role !== 'controller') {
      throw new HttpsError(
        'permission-denied',
        "The ID token lacks the claim role: 'controller'",
      );
    }
    const result = v.safeParse(inputSchema, data, { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      throw createFieldError(v.getDotPath(issue) ?? 'data', issue.message);
    }
    return handleInput(result.output);
  });
}
