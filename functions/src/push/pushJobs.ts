// A transactional outbox: an action commits its job, and a trigger sends it.
import {nanoid} from 'nanoid';
import type {PushMessage} from '../../../domain/push/types';
import type {PushAudience} from '../../../domain/serverDocuments';
import {DAY_MS} from '../../../domain/time/durations';
import {runTransaction, type Writer} from '../core/store';
import type {ServerContext} from '../services/ServerServices';
import {sendToAudience} from './sendToAudience';

/** Returns false, queuing nothing, when the venue has no push vendor. */
export const enqueuePush = (
  {push, getNow}: Pick<ServerContext, 'push' | 'getNow'>,
  writer: Writer,
  audience: PushAudience,
  message: PushMessage,
): boolean => {
  if (!push) {
    return false;
  }
  const id = `job-${nanoid()}`;
  writer.set('pushJobs', {id, audience, message, deleteAt: getNow() + DAY_MS});
  return true;
};

/** A trigger can fire twice, so only the run that deletes the job sends it. */
export const runPushJob = async (
  context: ServerContext,
  jobId: string,
): Promise<void> => {
  const job = await runTransaction(context.db, async transaction => {
    const storedJob = await transaction.get('pushJobs', jobId);
    transaction.delete('pushJobs', jobId);
    return storedJob;
  });
  if (job) {
    await sendToAudience(context, job.audience, job.message);
  }
};
