import {FunctionsError, httpsCallable} from 'firebase/functions';
import {
  CallError,
  hasErrorReason,
  type CallErrorDetails,
  type CallErrorReason,
} from '../../domain/callError';
import {
  WARM_UP_INPUT,
  type CallInputs,
  type CallName,
  type CallOutputs,
} from '../../domain/calls';
import {ERROR_MESSAGES} from '../../domain/errorMessages';
import {applyTimeout} from '../../domain/timeout';
import {ignoreError} from '../utils/ignoreError';
import type {Backend} from './backend';

export interface CallsApi {
  /** Rejects only with a `CallError`. */
  call<Name extends CallName>(
    name: Name,
    input: CallInputs[Name],
  ): Promise<CallOutputs[Name]>;
  /** Starts the functions' instances ahead of their first real call. */
  warmUp(names: readonly CallName[]): void;
}

const DEFAULT_TIMEOUT_MS = 12_000;
const SLOW_CALL_TIMEOUTS_MS: Partial<Record<CallName, number>> = {
  deleteAccount: 60_000,
  sendAnnouncement: 60_000,
};

const toCallError = (error: unknown): CallError => {
  const payload = error instanceof FunctionsError ? error.details : null;
  const {reason, ...details} = (payload ?? {}) as CallErrorDetails & {
    reason?: CallErrorReason;
  };
  return reason && reason in ERROR_MESSAGES
    ? new CallError(reason, details)
    : new CallError('no-response');
};

export const createCallsApi = ({functions}: Backend): CallsApi => {
  const sendRequest = async <Output>(name: CallName, input: unknown) => {
    const timeout = SLOW_CALL_TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    const callable = httpsCallable<unknown, Output>(functions, name, {timeout});
    try {
      // The SDK's own timeout starts only after it has refreshed the ID token.
      return (await applyTimeout(callable(input), timeout)).data;
    } catch (error) {
      throw toCallError(error);
    }
  };

  return {
    call: async <Name extends CallName>(
      name: Name,
      input: CallInputs[Name],
    ) => {
      try {
        return await sendRequest<CallOutputs[Name]>(name, input);
      } catch (error) {
        if (hasErrorReason(error, 'busy')) {
          return sendRequest<CallOutputs[Name]>(name, input);
        }
        throw error;
      }
    },
    warmUp: names =>
      names.forEach(name =>
        sendRequest(name, WARM_UP_INPUT).catch(ignoreError),
      ),
  };
};
