import {DEFAULT_PROFILE_SETTINGS} from '../../../domain/accounts/types';
import {CallError} from '../../../domain/callError';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {ignoreMissingUser} from './authUsers';

export const createProfile: CallDefinition<'createProfile'> = {
  access: 'signedIn',
  handle: ({auth, db, callerId, getNow}, {displayName}) =>
    runTransaction(db, async transaction => {
      const profile = await transaction.get('users', callerId);
      // Read under the profile's lock, which `deleteAccount` waits for at its end.
      const authUser = await auth.getUser(callerId).catch(ignoreMissingUser);
      if (!authUser?.email) {
        throw new CallError('signed-out');
      }
      if (profile) {
        return;
      }
      transaction.set('users', {
        ...DEFAULT_PROFILE_SETTINGS,
        id: callerId,
        email: authUser.email,
        displayName,
        role: 'member',
        pointsBalance: 0,
        lifetimePoints: 0,
        tier: 'standard',
        createdAt: getNow(),
      });
    }),
};
