// Runs the real handlers in this process against the emulators, for seeds and tests.
import '../functions/disableMetadataServer';
import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {CallName, CallOutputs} from '../../domain/calls';
import type {ContentKind} from '../../domain/catalogue/types';
import {grantStaffRole} from '../../functions/src/accounts/staffRoles';
import {CALL_DEFINITIONS} from '../../functions/src/callDefinitions';
import {runCall, type Caller} from '../../functions/src/core/callDefinition';
import type {
  ServerContext,
  ServerServices,
} from '../../functions/src/services/ServerServices';
import {generateId} from '../../src/utils/generateId';
import {createLocalServices} from '../functions/localServices';
import {TEST_PASSWORD} from '../logins';
import {PROJECT_ID, type StackSettings} from '../stackSettings';

export interface TestUser extends Caller {
  email: string;
  displayName: string;
}

export interface AdminClient {
  context: ServerContext;
  call<Name extends CallName>(
    caller: Caller | null,
    name: Name,
    data?: unknown,
  ): Promise<CallOutputs[Name]>;
  createUser(user: {
    displayName: string;
    email?: string;
    isStaff?: boolean;
  }): Promise<TestUser>;
  /** Returns the new document's id. */
  createContent(
    staff: Caller,
    kind: ContentKind,
    fields: object,
    id?: string,
  ): Promise<string>;
  /** Issues a token and scans it. Returns the scan's id. */
  scanMember(staff: Caller, member: Caller): Promise<string>;
}

export const createAdminClient = (
  settings: StackSettings,
  overrides: Partial<ServerServices> = {},
): AdminClient => {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${settings.host}:${settings.ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${settings.host}:${settings.ports.firestore}`;
  const app = getApps()[0] ?? initializeApp({projectId: PROJECT_ID});
  const context = {
    ...createLocalServices(settings),
    ...overrides,
    auth: getAuth(app),
    db: getFirestore(app),
  };

  const call: AdminClient['call'] = (caller, name, data) =>
    runCall(context, name, CALL_DEFINITIONS[name], {caller, data});

  return {
    context,
    call,
    createUser: async ({
      displayName,
      email = `${generateId()}@houselights.test`,
      isStaff = false,
    }) => {
      const {uid} = await context.auth.createUser({
        email,
        password: TEST_PASSWORD,
      });
      const user = {id: uid, hasStaffClaim: isStaff, email, displayName};
      await call(user, 'createProfile', {displayName});
      if (isStaff) {
        await grantStaffRole(context, uid);
      }
      return user;
    },
    createContent: async (staff, kind, fields, id = generateId()) => {
      await call(staff, 'saveContent', {kind, id, version: 0, fields});
      return id;
    },
    scanMember: async (staff, member) => {
      const {token} = await call(member, 'issueQrToken');
      return (await call(staff, 'scanToken', {token})).scanId;
    },
  };
};
