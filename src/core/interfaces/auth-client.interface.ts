import type { Unsubscribe } from './subscription.interface';

/** `signIn` and `sendPasswordReset` reject with `AuthError`. */
export interface AuthClient {
  /** Returns the user id. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Waits for the stored session to be restored. */
  getUserId(): Promise<string | null>;
  /** Calls `handler` once the stored session is restored, and on every later change. */
  onUserChange(handler: (userId: string | null) => void): Unsubscribe;
}
