import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { AuthError, type AuthProblem } from '../errors';
import type { AuthClient } from '../interfaces/auth-client.interface';
import { withTimeout } from '../utils/timeout.util';
import { getErrorCode } from './firebase-error';

const PROBLEM_BY_ERROR_CODE: Partial<Record<string, AuthProblem>> = {
  'auth/invalid-credential': 'wrong-details',
  'auth/invalid-email': 'wrong-details',
  'auth/missing-password': 'wrong-details',
  'auth/user-not-found': 'wrong-details',
  'auth/wrong-password': 'wrong-details',
  'auth/user-disabled': 'not-approved',
  'auth/too-many-requests': 'too-many-attempts',
};

export function createFirebaseAuthClient(auth: Auth): AuthClient {
  return {
    signIn: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).then(
        ({ user }) => user.uid,
        throwAuthError,
      ),
    signOut: () => signOut(auth),
    async sendPasswordReset(email) {
      try {
        await withTimeout(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // The answer must not reveal which addresses have an account.
        if (getErrorCode(error) !== 'auth/user-not-found') {
          throwAuthError(error);
        }
      }
    },
    async getUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    onUserChange: handler =>
      onAuthStateChanged(auth, user => handler(user?.uid ?? null)),
  };
}

function throwAuthError(error: unknown): never {
  throw new AuthError(PROBLEM_BY_ERROR_CODE[getErrorCode(error)] ?? 'network');
}
