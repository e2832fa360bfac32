import type {Profile} from '../../../domain/accounts/types';
import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {queryByField} from '../../../domain/queries';
import {isActiveProfile} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {createReader, runTransaction, type Reader} from '../core/store';
import {getScanDocumentId, requireValidScan} from '../rewards/scans';
import type {ServerContext} from '../services/ServerServices';
import {ignoreMissingUser} from './authUsers';

type AdminClients = Pick<ServerContext, 'auth' | 'db'>;

const STAFF_QUERY = queryByField('users', 'role', '==', 'staff');

/** Call inside the transaction that removes the role, which locks the query. */
export const assertNotLastStaff = async (
  transaction: Reader,
  profile: Profile,
): Promise<void> => {
  if (
    profile.role === 'staff' &&
    (await transaction.list(STAFF_QUERY, 2)).length < 2
  ) {
    throw new CallError('last-staff');
  }
};

export const grantStaffRole = (
  {auth, db}: AdminClients,
  userId: string,
): Promise<Profile> =>
  runTransaction(db, async transaction => {
    const profile = await transaction.get('users', userId);
    if (!isActiveProfile(profile)) {
      throw new CallError('not-found');
    }
    // The claim goes first: the app refreshes its token when the role changes.
    await auth.setCustomUserClaims(userId, {staff: true});
    transaction.update('users', userId, {role: 'staff'});
    return profile;
  });

const revokeStaffRole = async ({auth, db}: AdminClients, userId: string) => {
  await runTransaction(db, async transaction => {
    const profile = await transaction.get('users', userId);
    if (!profile) {
      throw new CallError('not-found');
    }
    await assertNotLastStaff(transaction, profile);
    transaction.update('users', userId, {role: 'member'});
  });
  await auth.setCustomUserClaims(userId, null).catch(ignoreMissingUser);
};

export const setStaffRole: CallDefinition<'setStaffRole'> = {
  access: 'staff',
  handle: async (context, {staff, scanId, userId}) => {
    if (!staff) {
      if (!userId) {
        throw createInvalidFieldError('userId', 'Choose who to remove.');
      }
      await revokeStaffRole(context, userId);
      return;
    }
    if (!scanId) {
      throw createInvalidFieldError(
        'scanId',
        'Scan your colleague’s QR first.',
      );
    }
    const scan = await createReader(context.db).get(
      'scans',
      getScanDocumentId(scanId),
    );
    await grantStaffRole(
      context,
      requireValidScan(context, scan, scanId).userId,
    );
  },
};

export const listStaff: CallDefinition<'listStaff'> = {
  access: 'staff',
  handle: async ({db}) => {
    const profiles = await createReader(db).list(STAFF_QUERY);
    const staff = profiles
      .map(({id, displayName}) => ({id, displayName}))
      .sort((a, b) => a.displayName.localeCompare(b.displayName));
    return {staff};
  },
};
