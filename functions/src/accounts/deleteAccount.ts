import type {CallDefinition} from '../core/callDefinition';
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

    await eraseUserData(
      context,
      callerId,
      authUser?.email ?? profileEmail ?? '',
    );
    await commitWrites(db, writer => writer.delete('users', callerId));
    await auth.deleteUser(callerId).catch(ignoreMissingUser);
  },
};
