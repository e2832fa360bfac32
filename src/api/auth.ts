import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import {CallError, type CallErrorDetails} from '../../domain/callError';
import {applyTimeout} from '../../domain/timeout';
import type {Unsubscribe} from '../types/Unsubscribe';
import type {Backend} from './backend';

/** Each request rejects only with a `CallError`. */
export interface AuthApi {
  getUserId(): string | null;
  subscribeToUserId(listener: () => void): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  createUser(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  setPassword(password: string): Promise<void>;
  /** Refreshes the ID token if it does not carry the staff claim yet. */
  ensureStaffClaim(): Promise<void>;
  signOut(): Promise<void>;
}

const AUTH_TIMEOUT_MS = 15_000;

const WRONG_CREDENTIALS = {
  field: 'password',
  userMessage: 'Wrong email or password.',
};

const AUTH_ERROR_DETAILS: Record<string, CallErrorDetails> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/email-already-in-use': {
    field: 'email',
    userMessage: 'That email already has an account. Sign in instead.',
  },
  'auth/invalid-email': {
    field: 'email',
    userMessage: 'Check the email for typos.',
  },
  'auth/weak-password': {
    field: 'password',
    userMessage: 'Choose a longer password.',
  },
  'auth/password-does-not-meet-requirements': {
    field: 'password',
    userMessage:
      'Choose a stronger password, with capitals, digits and symbols.',
  },
  'auth/too-many-requests': {
    userMessage: 'Too many tries. Wait a few minutes, or reset your password.',
  },
  'auth/user-disabled': {
    userMessage: 'This account has been closed. Contact the venue.',
  },
  'auth/requires-recent-login': {
    userMessage: 'This took too long. Sign out and use “Forgot password”.',
  },
  'auth/operation-not-allowed': {
    userMessage: 'The venue hasn’t turned on sign-in yet.',
  },
};

const getErrorCode = (error: unknown): string =>
  error instanceof FirebaseError ? error.code : '';

const awaitRequest = async (request: Promise<unknown>): Promise<void> => {
  try {
    await applyTimeout(request, AUTH_TIMEOUT_MS);
  } catch (error) {
    const details = AUTH_ERROR_DETAILS[getErrorCode(error)];
    throw details
      ? new CallError('invalid', details)
      : new CallError('no-response');
  }
};

export const createAuthApi = ({auth}: Backend): AuthApi => {
  const requireUser = () => {
    if (!auth.currentUser) {
      throw new CallError('signed-out');
    }
    return auth.currentUser;
  };

  const refreshUnlessStaff = async () => {
    const {claims} = await requireUser().getIdTokenResult();
    if (claims.staff !== true) {
      await requireUser().getIdToken(true);
    }
  };

  return {
    getUserId: () => auth.currentUser?.uid ?? null,
    subscribeToUserId: listener => onAuthStateChanged(auth, listener),
    signInWithPassword: (email, password) =>
      awaitRequest(signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: customToken =>
      awaitRequest(signInWithCustomToken(auth, customToken)),
    createUser: (email, password) =>
      awaitRequest(createUserWithEmailAndPassword(auth, email, password)),
    sendPasswordReset: email =>
      awaitRequest(
        sendPasswordResetEmail(auth, email).catch(error => {
          // The result must not reveal whether the address has an account.
          if (getErrorCode(error) !== 'auth/user-not-found') {
            throw error;
          }
        }),
      ),
    setPassword: async password =>
      awaitRequest(updatePassword(requireUser(), password)),
    ensureStaffClaim: () => awaitRequest(refreshUnlessStaff()),
    signOut: () => signOut(auth),
  };
};
