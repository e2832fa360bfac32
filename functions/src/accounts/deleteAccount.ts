import {CallError} from '../../../domain/callError';
import type {CallDefinition} from '../core/callDefinition';
import {GRPC_NOT_FOUND, hasErrorCode} from '../core/errorCodes';
import {commitWrites, runTransaction} from '../core/store';
import {ignoreMissingUser} from './authUsers';
import {eraseUserData} from './eraseUserData';
import {assertNotLastStaff} from './staffRoles';

/** Idempotent. The Auth user goes last, so a failed run can be repeated. */
export const deleteAccount: CallDefinition<'deleteAccount'> = {
  access: 'signedIn',
  handle: async context => {
    const {auth, db, callerId} = context;
    const authUser = await auth.getUser(callerId).catch(ignoreMissingUser);

    const profileEmail = await runTransaction(db, async transaction => {
      const profile = await transaction.get('users', callerId);
      if (profile) {
        await assertNotLastStaff(transaction, profile);
        transaction.update('users', callerId, {
          isDeleting: true,
          role: 'member',
        });
      }
      return profile?.email;
    });

    const email = authUser?.email ?? profileEmail ?? '';
    await eraseUserData(context, callerId, email).catch(error => {
      // A concurrent deletion removed a document that this one was updating.
      throw hasErrorCode(error, GRPC_NOT_FOUND) ? new CallError('busy') : error;
    });

    const deleteProfile = () =>
      commitWrites(db, writer => writer.delete('users', callerId));
    await deleteProfile();
    await auth.deleteUser(callerId).catch(ignoreMissingUser);
    // Another signed-in phone can call `createProfile` between those two steps.
    await deleteProfile();
  },
};
