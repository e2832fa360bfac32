import {DEFAULT_PROFILE_SETTINGS} from '../../../domain/accounts/types';
import {CallError} from '../../../domain/callError';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {ignoreMissingUser} from './authUsers';

export const createProfile: CallDefinition<'createProfile'> = {
  access: 'signedIn',
  handle: async ({auth, db, callerId, getNow}, {displayName}) => {
    const authUser = await auth.getUser(callerId).catch(ignoreMissingUser);
    if (!authUser?.email) {
      throw new CallError('signed-out');
    }
    const {email} = authUser;

    await runTransaction(db, async transaction => {
      if (await transaction.get('users', callerId)) {
        return;
      }
      transaction.set('users', {
        ...DEFAULT_PROFILE_SETTINGS,
        id: callerId,
        email,
        displayName,
        role: 'member',
        pointsBalance: 0,
        lifetimePoints: 0,
        tier: 'standard',
        createdAt: getNow(),
      });
    });
  },
};
