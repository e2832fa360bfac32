import {hasErrorCode} from '../core/callDefinition';

/** A `catch` handler that maps a missing Auth user to null. */
export const ignoreMissingUser = (error: unknown): null => {
  if (hasErrorCode(error, 'auth/user-not-found')) {
    return null;
  }
  throw error;
};
