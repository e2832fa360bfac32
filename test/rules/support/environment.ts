import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setLogLevel, writeBatch} from 'firebase/firestore';
import {DEFAULT_PROFILE_SETTINGS} from '../../../domain/accounts/types';
import {stackSettings} from '../../support/stack';

/** Each caller's name is also their user id. */
const ACCOUNTS = {
  owner: {profile: {}},
  otherMember: {profile: {}},
  vip: {profile: {tier: 'vip'}},
  vipPlus: {profile: {tier: 'vip_plus'}},
  staff: {profile: {role: 'staff'}, claims: {staff: true}},
  removedStaff: {profile: {}, claims: {staff: true}},
  roleWithoutClaim: {profile: {role: 'staff'}},
  deletedStaff: {profile: null, claims: {staff: true}},
};

export const ALL_CALLERS = ['guest', ...Object.keys(ACCOUNTS)];

export const createProfile = (fields = {}) => ({
  ...DEFAULT_PROFILE_SETTINGS,
  id: 'owner',
  email: 'member@houselights.test',
  displayName: 'Maya',
  role: 'member',
  pointsBalance: 10,
  lifetimePoints: 10,
  tier: 'standard',
  createdAt: new Date(1000),
  ...fields,
});

let environment;
const clients = {};

export const getClient = caller => clients[caller];

/** Takes documents by path, and bypasses the rules. */
export const seedDocuments = documents =>
  environment.withSecurityRulesDisabled(context => {
    const db = context.firestore();
    const batch = writeBatch(db);
    Object.entries(documents).forEach(([path, data]) =>
      batch.set(doc(db, path), data),
    );
    return batch.commit();
  });

/** Any failure other than a denial by the rules is rethrown. */
export const isAllowed = request =>
  request.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    },
  );

/** Runs `sendRequest` as every caller, and returns those that the rules allow. */
export const listAllowedCallers = async sendRequest => {
  const results = await Promise.all(
    ALL_CALLERS.map(caller => isAllowed(sendRequest(clients[caller], caller))),
  );
  return ALL_CALLERS.filter((_, index) => results[index]);
};

export const setUpRulesEnvironment = () => {
  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      // A separate project, so that seeded documents trigger no function.
      projectId: 'demo-houselights-rules',
      firestore: {
        host: stackSettings.host,
        port: stackSettings.ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.clearFirestore();

    const profiles = {};
    clients.guest = environment.unauthenticatedContext().firestore();
    for (const [id, {profile, claims}] of Object.entries(ACCOUNTS)) {
      clients[id] = environment.authenticatedContext(id, claims).firestore();
      if (profile) {
        profiles[`users/${id}`] = createProfile({id, ...profile});
      }
    }
    await seedDocuments(profiles);
  });

  afterAll(() => environment.cleanup());
};
