import {queryByField} from '../../../domain/queries';
import {requireMember} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {createHashId} from '../core/hash';
import {runTransaction} from '../core/store';

export const registerPush: CallDefinition<'registerPush'> = {
  access: 'signedIn',
  handle: ({db, callerId}, {deviceId, pushToken}) =>
    runTransaction(db, async transaction => {
      requireMember(await transaction.get('users', callerId));
      const tokenHash = createHashId(pushToken);
      // A reinstall gets a new device id but may keep its push token.
      const duplicates = await transaction.list(
        queryByField('pushRegistrations', 'tokenHash', '==', tokenHash),
      );
      duplicates.forEach(({id}) => transaction.delete('pushRegistrations', id));
      transaction.set('pushRegistrations', {
        id: deviceId,
        userId: callerId,
        pushToken,
        tokenHash,
      });
    }),
};

/**
 * Needs no sign-in, so a phone that signed out offline can unregister later.
 * The device id and its push token together identify the phone.
 */
export const unregisterPush: CallDefinition<'unregisterPush'> = {
  access: 'anyone',
  handle: ({db}, {deviceId, pushToken}) =>
    runTransaction(db, async transaction => {
      const registration = await transaction.get('pushRegistrations', deviceId);
      if (registration?.pushToken === pushToken) {
        transaction.delete('pushRegistrations', deviceId);
      }
    }),
};
