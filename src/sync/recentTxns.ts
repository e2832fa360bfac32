import {queryMemberTxns} from '../../domain/queries';
import type {ReadsApi} from '../api/reads';
import type {LocalData} from '../db/localData';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Unsubscribe} from '../types/Unsubscribe';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {ignoreError} from '../utils/ignoreError';
import {serializeTask} from '../utils/serializeTask';

const RECENT_TXN_COUNT = 5;

interface Dependencies {
  api: Pick<ReadsApi, 'fetchDocuments'>;
  local: Pick<LocalData, 'profile' | 'recentTxns'>;
  /** Each of its updates retries a failed fetch. */
  retryTrigger: ReadonlyStore<unknown>;
}

/** Refetches the member's recent transactions when their profile names a new one. */
export const startRecentTxnsSync = ({
  api,
  local,
  retryTrigger,
}: Dependencies): Unsubscribe => {
  const syncTxns = serializeTask(async () => {
    const profile = local.profile.getState();
    const cachedIds = local.recentTxns.getState()?.map(txn => txn.id);
    const isCurrent = profile?.lastTxn
      ? cachedIds?.includes(profile.lastTxn.id)
      : cachedIds !== undefined;
    if (!profile || isCurrent) {
      return;
    }
    const txns = await api.fetchDocuments(queryMemberTxns(profile.id), {
      limit: RECENT_TXN_COUNT,
    });
    if (local.profile.getState()?.id === profile.id) {
      await local.recentTxns.save(txns);
    }
  });

  const triggerSync = () => syncTxns().catch(ignoreError);
  return combineSubscriptions(
    local.profile.subscribe(triggerSync),
    retryTrigger.subscribe(triggerSync),
  );
};
