import path from 'node:path';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {readCollectionFields} from './support/collections';
import {
  ALL_CALLERS,
  createProfile,
  listAllowedCallers,
  seedDocuments,
  setUpRulesEnvironment,
} from './support/environment';

const STAFF = ['staff'];
const PUBLIC = {get: ALL_CALLERS, list: ALL_CALLERS};
const STAFF_ONLY = {get: STAFF, list: STAFF};
const OWNED_DATA = {userId: 'owner', authorId: 'owner', reporterId: 'owner'};
const SENT_AT = new Date('2027-01-15T20:00Z');

/** Who may get, list (with no filter) and update. An omitted operation is denied to all. */
const COLLECTION_CASES = [
  {
    documentPath: 'users/owner',
    data: createProfile(),
    get: ['owner'],
    update: ['owner'],
  },
  {documentPath: 'venue/catalogue', get: ALL_CALLERS},
  {documentPath: 'artists/one', ...PUBLIC},
  {documentPath: 'events/one', ...PUBLIC},
  {documentPath: 'menuItems/one', ...PUBLIC},
  {documentPath: 'overlays/one', ...PUBLIC},
  {documentPath: 'perks/one', ...PUBLIC},
  {
    documentPath: 'posts/visible',
    data: {...OWNED_DATA, status: 'visible'},
    get: ALL_CALLERS,
    list: STAFF,
  },
  {
    documentPath: 'announcements/sent',
    data: {audience: 'all', sentAt: SENT_AT},
    get: ALL_CALLERS,
    list: STAFF,
  },
  {documentPath: 'pointTxns/one', get: ['owner', 'staff'], list: STAFF},
  {documentPath: 'qrTokens/one', get: ['owner']},
  {documentPath: 'reports/one', ...STAFF_ONLY},
  {documentPath: 'mutes/owner', ...STAFF_ONLY},
  {documentPath: 'moderation/blockedWords', ...STAFF_ONLY},
  {documentPath: 'staffTotals/one', ...STAFF_ONLY},
  {documentPath: 'awardTallies/one', ...STAFF_ONLY},
  {documentPath: 'scans/one'},
  {documentPath: 'shortCodes/one'},
  {documentPath: 'rateLimits/one'},
  {documentPath: 'magicLinks/one'},
  {documentPath: 'pushRegistrations/one'},
  {documentPath: 'pushJobs/one'},
  {documentPath: 'unknown/owner'},
  {documentPath: 'users/owner/events/one'},
];

/** Documents whose readers differ from those of their collection's case. */
const DOCUMENT_CASES = [
  {documentPath: 'venue/other', get: []},
  {
    documentPath: 'posts/hidden',
    data: {...OWNED_DATA, status: 'hidden'},
    get: STAFF,
  },
  {
    documentPath: 'posts/deleted',
    data: {...OWNED_DATA, status: 'deleted'},
    get: STAFF,
  },
  {documentPath: 'pointTxns/anonymous', data: {userId: null}, get: STAFF},
  {
    documentPath: 'announcements/draft',
    data: {audience: 'all', sentAt: null},
    get: STAFF,
  },
  {documentPath: 'announcements/noSentAt', data: {audience: 'all'}, get: STAFF},
  {
    documentPath: 'announcements/vipDraft',
    data: {audience: 'vip', sentAt: null},
    get: STAFF,
  },
  {
    documentPath: 'announcements/vipSent',
    data: {audience: 'vip', sentAt: SENT_AT},
    get: ['vip', 'vipPlus', 'staff'],
  },
];

const ALL_CASES = [...COLLECTION_CASES, ...DOCUMENT_CASES];

setUpRulesEnvironment();

beforeAll(() =>
  seedDocuments(
    Object.fromEntries(
      ALL_CASES.map(({documentPath, data = OWNED_DATA}) => [
        documentPath,
        data,
      ]),
    ),
  ),
);

test('every collection has a case', () => {
  const testedNames = COLLECTION_CASES.map(({documentPath}) =>
    path.posix.dirname(documentPath),
  );
  expect(testedNames).toEqual(
    expect.arrayContaining(Object.keys(readCollectionFields())),
  );
});

test.each(ALL_CASES)('get $documentPath', async ({documentPath, get = []}) => {
  expect(
    await listAllowedCallers(db => getDocFromServer(doc(db, documentPath))),
  ).toEqual(get);
});

describe.each(COLLECTION_CASES)(
  '$documentPath',
  ({documentPath, data = OWNED_DATA, list = [], update = []}) => {
    const collectionPath = path.posix.dirname(documentPath);

    test('list', async () => {
      expect(
        await listAllowedCallers(db =>
          getDocsFromServer(collection(db, collectionPath)),
        ),
      ).toEqual(list);
    });

    test('create', async () => {
      expect(
        await listAllowedCallers(db =>
          setDoc(doc(db, collectionPath, 'new'), data),
        ),
      ).toEqual([]);
    });

    test('update', async () => {
      expect(
        await listAllowedCallers((db, caller) =>
          updateDoc(doc(db, documentPath), {displayName: caller}),
        ),
      ).toEqual(update);
    });

    test('delete', async () => {
      expect(
        await listAllowedCallers(db => deleteDoc(doc(db, documentPath))),
      ).toEqual([]);
    });
  },
);

test('a user without a profile cannot create their own', async () => {
  const profile = createProfile({id: 'deletedStaff'});
  expect(
    await listAllowedCallers(db =>
      setDoc(doc(db, 'users/deletedStaff'), profile),
    ),
  ).toEqual([]);
});

test('a collection group query is denied', async () => {
  expect(
    await listAllowedCallers(db =>
      getDocsFromServer(collectionGroup(db, 'events')),
    ),
  ).toEqual([]);
});
