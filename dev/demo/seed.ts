import {readFile} from 'node:fs/promises';
import {MINUTE_MS} from '../../domain/time/durations';
import {TEST_LOGINS} from '../logins';
import {createAdminClient, type TestUser} from '../stack/adminClient';
import {storeMediaFile} from '../stack/devApi';
import type {StackSettings} from '../stackSettings';
import type {SeedContext} from './seedContext';
import {seedMemberActivity} from './seedMemberActivity';
import {seedVenueContent} from './seedVenueContent';
import {seedProgramme} from './seedProgramme';

type LoginUsers = Record<keyof typeof TEST_LOGINS, TestUser>;

export const seedTestLogins = async (
  settings: StackSettings,
): Promise<LoginUsers> => {
  const {createUser, context} = createAdminClient(settings);
  const users = {
    member: await createUser(TEST_LOGINS.member),
    vip: await createUser(TEST_LOGINS.vip),
    staff: await createUser(TEST_LOGINS.staff),
  };
  // Verified, so that trying a magic link does not remove the printed password.
  await Promise.all(
    Object.values(users).map(({id}) =>
      context.auth.updateUser(id, {emailVerified: true}),
    ),
  );
  return users;
};

/** Creates a fictional venue through the real functions, around the current date. */
export const seedDemoVenue = async (
  settings: StackSettings,
  timeZone = 'America/New_York',
): Promise<LoginUsers> => {
  const users = await seedTestLogins(settings);
  const getClient = (minutesAgo = 0) =>
    createAdminClient(settings, {
      push: null,
      getNow: () => Date.now() - minutesAgo * MINUTE_MS,
    });
  const context: SeedContext = {
    ...users,
    timeZone,
    getClient,
    uploadArt: async (owner, fileName) =>
      storeMediaFile(
        settings,
        `${owner.id}/${fileName}`,
        await readFile(`dev/demo/art/${fileName}`),
      ),
  };

  await seedVenueContent(context);
  await seedProgramme(context);
  await seedMemberActivity(context);
  return users;
};
