import {isFinalRejection} from '../../domain/callError';
import type {Receipt} from '../../domain/rewards/types';
import type {CallsApi} from '../api/calls';
import type {PendingScanAction} from '../db/localData';
import type {PersistedStore} from '../db/persistedStore';

export type ScanActionSender = (action: PendingScanAction) => Promise<Receipt>;

/**
 * Sends awards and redemptions. Each stays in `pendingStore`, across restarts,
 * until the server answers; sending it again never counts it twice.
 */
export const createScanActionSender = (
  api: Pick<CallsApi, 'call'>,
  pendingStore: PersistedStore<PendingScanAction | null>,
): ScanActionSender => {
  const requestsInFlight = new Map<string, Promise<Receipt>>();

  // A late response must not clear the next guest's pending action.
  const clearIfPending = (action: PendingScanAction) => {
    if (pendingStore.getState() === action) {
      pendingStore.clear();
    }
  };

  const sendAction: ScanActionSender = async action => {
    const {member, request} = action;
    const scanId = member.scanIds[request.action] ?? member.scanId;
    await pendingStore.save(action);

    try {
      const receipt =
        request.action === 'earn'
          ? await api.call('awardPoints', {scanId, ...request.amount})
          : await api.call('redeemPerk', {scanId, perkId: request.perkId});
      clearIfPending(action);
      return receipt;
    } catch (error) {
      if (isFinalRejection(error)) {
        clearIfPending(action);
      }
      throw error;
    }
  };

  // A resend joins the request that is in flight for the same action.
  return action => {
    const key = JSON.stringify(action);
    const request =
      requestsInFlight.get(key) ??
      sendAction(action).finally(() => requestsInFlight.delete(key));
    requestsInFlight.set(key, request);
    return request;
  };
};
