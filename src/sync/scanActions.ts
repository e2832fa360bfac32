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
  let requestInFlight: Promise<Receipt> | null = null;

  const sendAction: ScanActionSender = async action => {
    const {member, request} = action;
    const scanId = member.scanIds[request.action] ?? member.scanId;
    await pendingStore.save(action);
    try {
      const receipt =
        request.action === 'earn'
          ? await api.call('awardPoints', {scanId, ...request.amount})
          : await api.call('redeemPerk', {scanId, perkId: request.perkId});
      pendingStore.clear();
      return receipt;
    } catch (error) {
      if (isFinalRejection(error)) {
        pendingStore.clear();
      }
      throw error;
    } finally {
      requestInFlight = null;
    }
  };

  // A resend joins the request in flight. A second request could respond late,
  // and clear the next guest's pending action.
  return action => {
    requestInFlight ??= sendAction(action);
    return requestInFlight;
  };
};
