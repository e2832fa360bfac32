import {CallError, hasErrorReason} from '../../../domain/callError';

const MAX_ATTEMPT_COUNT = 10;

/** Returns "ok" or the refusal's reason. An internal error is rethrown. */
export const getOutcome = request =>
  request.then(
    () => 'ok',
    error => {
      if (!(error instanceof CallError)) {
        throw error;
      }
      return error.reason;
    },
  );

export const expectRefusal = (request, reason, details = {}) =>
  expect(request).rejects.toMatchObject({reason, details});

export const retryWhileBusy = async sendRequest => {
  for (let attempt = 1; ; attempt++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!hasErrorReason(error, 'busy') || attempt === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
};

/** Sends one request per item at once, and counts each outcome. */
export const raceRequests = async (items, sendRequest) => {
  const outcomes = await Promise.all(
    items.map(item => getOutcome(retryWhileBusy(() => sendRequest(item)))),
  );
  const counts = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};
