// Runs the real handlers in this process, with a fixed clock and a new database per test.
import {getFirestore} from 'firebase-admin/firestore';
import {createAdminClient} from '../../../dev/stack/adminClient';
import {storeMediaFile} from '../../../dev/stack/devApi';
import {queryAll} from '../../../domain/queries';
import {createReader} from '../../../functions/src/core/store';
import {runPushJob} from '../../../functions/src/push/pushJobs';
import {generateId} from '../../../src/utils/generateId';
import {stackSettings} from '../../support/stack';

/** Friday 2027-01-15, 19:00 in New York. */
export const START_TIME = Date.parse('2027-01-16T00:00Z');
export const TONIGHT = '2027-01-15';
export const VENUE = {
  name: 'The Copper Room',
  timeZone: 'America/New_York',
  currency: 'USD',
};
export const SHOW = {
  title: 'Late Set',
  night: TONIGHT,
  doors: '20:00',
  starts: '21:00',
  ends: '02:00',
};

export const createServer = async () => {
  const clock = {now: START_TIME};
  const mail = {send: jest.fn(async () => {})};
  const push = {send: jest.fn(async () => {})};
  const client = createAdminClient(stackSettings, {
    getNow: () => clock.now,
    mail,
    push,
  });
  const {call, context} = client;
  // The emulator's `deliverPush` trigger watches only the default database.
  const db = getFirestore(`test-${generateId()}`);
  context.db = db;
  const reader = createReader(db);
  const listDocuments = collection => reader.list(queryAll(collection));
  const staff = await client.createUser({
    displayName: 'Sam Ortiz',
    isStaff: true,
  });

  return {
    call,
    context,
    db,
    clock,
    mail,
    push,
    staff,
    getDocument: reader.get,
    listDocuments,
    createStaff: (displayName = 'Ines Duarte') =>
      client.createUser({displayName, isStaff: true}),
    createMember: async ({displayName = 'Maya Okafor', ...fields} = {}) => {
      const member = await client.createUser({displayName});
      await db.doc(`users/${member.id}`).update({displayName, ...fields});
      return member;
    },
    saveVenue: fields => call(staff, 'saveVenue', {...VENUE, ...fields}),
    createContent: (kind, fields, id) =>
      client.createContent(staff, kind, fields, id),
    saveContent: (kind, id, version, fields) =>
      call(staff, 'saveContent', {kind, id, version, fields}),
    scanMember: (member, scanner = staff) => client.scanMember(scanner, member),
    awardPoints: async (member, points, scanner = staff) =>
      call(scanner, 'awardPoints', {
        scanId: await client.scanMember(scanner, member),
        points,
      }),
    redeemPerk: async (member, perkId) =>
      call(staff, 'redeemPerk', {
        scanId: await client.scanMember(staff, member),
        perkId,
      }),
    createPost: async (author, fields) => {
      const postId = generateId();
      await call(author, 'createPost', {
        postId,
        text: 'What a night',
        ...fields,
      });
      return postId;
    },
    uploadPhoto: user =>
      storeMediaFile(
        stackSettings,
        `${user.id}/${generateId()}.jpg`,
        new Uint8Array(1),
      ),
    hasPhoto: async url => (await context.media.ownerOf(url)) !== null,
    /** Runs the queued jobs, and returns each recipient's pushes since the last call. */
    deliverPushes: async () => {
      for (const job of await listDocuments('pushJobs')) {
        await runPushJob(context, job.id);
      }
      const pushes = push.send.mock.calls.flatMap(([message, recipients]) =>
        recipients.map(recipient => ({...message, ...recipient})),
      );
      push.send.mockClear();
      return pushes;
    },
  };
};

/** Returns an object whose contents are replaced before each test, or once with `beforeAll`. */
export const setUpServer = (setupHook = beforeEach) => {
  const server = {};
  const databases = [];
  setupHook(async () => {
    jest.restoreAllMocks();
    Object.assign(server, await createServer());
    databases.push(server.db);
  });
  afterAll(() => Promise.all(databases.map(db => db.terminate())));
  return server;
};
