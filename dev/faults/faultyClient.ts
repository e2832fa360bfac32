import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';
import type {CallName} from '../../domain/calls';
import type {StackAddress} from '../stackSettings';
import {postCall, type CallResponse} from './httpClient';
import type {Fault} from './plan';

const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAY_MS = 250;

export interface FaultyClient {
  /** Requests by their fault, and the retries that the server caused. */
  requestCounts: Record<Fault | 'retry', number>;
  call<Name extends CallName>(
    idToken: string,
    name: Name,
    data: object,
    fault: Fault,
  ): Promise<CallResponse<Name>>;
  /** Sends each `lateRepeat` request again, and expects its first result. */
  sendLateRepeats(): Promise<void>;
}

export const createFaultyClient = (
  address: StackAddress,
  signal: AbortSignal,
): FaultyClient => {
  const requestCounts = {
    none: 0,
    droppedReply: 0,
    concurrentRepeat: 0,
    lateRepeat: 0,
    retry: 0,
  };
  const lateRepeats: Array<() => Promise<void>> = [];

  /** Retries after `busy` or a transport failure. An internal error is not retried. */
  const postWithRetries = async <Name extends CallName>(
    idToken: string,
    name: Name,
    data: object,
  ) => {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      signal.throwIfAborted();
      const response = await postCall(address, idToken, name, data).catch(
        () => null,
      );
      const isAnswered = response?.result ?? response?.error;
      if (
        response &&
        isAnswered &&
        response.error?.details?.reason !== 'busy'
      ) {
        return response;
      }
      requestCounts.retry++;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(
      `${name} got no final response in ${MAX_ATTEMPT_COUNT} attempts`,
    );
  };

  return {
    requestCounts,
    call: async (idToken, name, data, fault) => {
      const sendRequest = () => postWithRetries(idToken, name, data);
      requestCounts[fault]++;
      if (fault === 'concurrentRepeat') {
        const [first, second] = await Promise.all([
          sendRequest(),
          sendRequest(),
        ]);
        assert.deepEqual(second, first);
        return first;
      }
      const response = await sendRequest();
      if (fault === 'lateRepeat' && response.result) {
        lateRepeats.push(async () =>
          assert.deepEqual(await sendRequest(), response),
        );
      }
      return fault === 'droppedReply' ? sendRequest() : response;
    },
    sendLateRepeats: async () => {
      for (const sendRepeat of lateRepeats) {
        await sendRepeat();
      }
    },
  };
};
