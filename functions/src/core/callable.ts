import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {CallError, type CallErrorReason} from '../../../domain/callError';
import {WARM_UP_INPUT, type CallName} from '../../../domain/calls';
import {getErrorMessage} from '../../../domain/errorMessages';
import type {ServerContext} from '../services/ServerServices';
import {runCall, type CallDefinition} from './callDefinition';

const ERROR_CODES: Partial<Record<CallErrorReason, FunctionsErrorCode>> = {
  'signed-out': 'unauthenticated',
  'staff-only': 'permission-denied',
  'not-author': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  busy: 'aborted',
  invalid: 'invalid-argument',
};

const toHttpsError = (error: CallError): HttpsError =>
  new HttpsError(
    ERROR_CODES[error.reason] ?? 'failed-precondition',
    getErrorMessage(error),
    {reason: error.reason, ...error.details},
  );

export const createCallable = <Name extends CallName>(
  context: ServerContext,
  name: Name,
  definition: CallDefinition<Name>,
): CallableFunction<unknown, Promise<unknown>> =>
  onCall<unknown>(async ({auth, data}) => {
    if (data === WARM_UP_INPUT && definition.access === 'staffClaim') {
      return null;
    }
    const caller = auth
      ? {id: auth.uid, hasStaffClaim: auth.token.staff === true}
      : null;
    try {
      return await runCall(context, name, definition, {caller, data});
    } catch (error) {
      throw error instanceof CallError ? toHttpsError(error) : error;
    }
  });
