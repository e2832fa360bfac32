import type {Auth, UserRecord} from 'firebase-admin/auth';
import {createInvalidFieldError} from '../../../domain/callError';
import {EMAIL_MESSAGE} from '../../../domain/schemas';
import {hasErrorCode} from '../core/errorCodes';

/** A `catch` handler that maps a missing Auth user to null. */
export const ignoreMissingUser = (error: unknown): null => {
  if (hasErrorCode(error, 'auth/user-not-found')) {
    return null;
  }
  throw error;
};

export const findUserByEmail = (
  auth: Auth,
  email: string,
): Promise<UserRecord | null> =>
  auth.getUserByEmail(email).catch(error => {
    // Firebase Authentication validates addresses by rules of its own.
    if (hasErrorCode(error, 'auth/invalid-email')) {
      throw createInvalidFieldError('email', EMAIL_MESSAGE);
    }
    return ignoreMissingUser(error);
  });

/** Call it only once the caller has proved that they own `email`. */
export const findOrCreateUser = async (
  auth: Auth,
  email: string,
): Promise<UserRecord> =>
  (await findUserByEmail(auth, email)) ??
  auth.createUser({email, emailVerified: true}).catch(error => {
    if (hasErrorCode(error, 'auth/email-already-exists')) {
      return auth.getUserByEmail(email);
    }
    throw error;
  });
