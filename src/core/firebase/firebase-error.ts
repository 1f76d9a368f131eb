/** `instanceof FirebaseError` is unreliable: a bundle can hold both the CommonJS and the ES build of that class. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
