import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {CONTENT_KINDS} from '../../domain/catalogue/contentSchemas';
import {
  queryAll,
  queryByField,
  queryMemberTxns,
  querySentAnnouncements,
} from '../../domain/queries';
import {
  ALL_CALLERS,
  getClient,
  isAllowed,
  listAllowedCallers,
  seedDocuments,
  setUpRulesEnvironment,
} from './support/environment';
import {BUILDER_CASES} from './support/queryCases';

/** The calls of `queryAll` and `queryByField` in src/. */
const PUBLIC_SPECS = [
  queryAll('artists', ['sortName', 'asc']),
  queryAll('artists', ['updatedAt', 'desc']),
  queryAll('menuItems'),
  queryAll('overlays'),
  queryAll('perks'),
  queryByField('artists', '__name__', 'in', ['one', 'two']),
  ...CONTENT_KINDS.filter(kind => kind !== 'announcements').map(kind =>
    queryByField(kind, '__name__', '==', 'one'),
  ),
];
const STAFF_SPECS = [
  queryAll('announcements', ['createdAt', 'desc']),
  queryAll('mutes', ['createdAt', 'desc']),
  queryByField('announcements', '__name__', '==', 'draft'),
  queryByField('announcements', '__name__', '==', 'missing'),
  queryByField('moderation', '__name__', '==', 'blockedWords'),
  queryByField('mutes', '__name__', '==', 'owner'),
  queryByField('reports', 'postId', '==', 'one'),
  queryByField('staffTotals', 'night', '==', '2027-01-15'),
];

const runQuery = (db, spec) =>
  getDocsFromServer(
    query(
      collection(db, spec.collection),
      ...spec.filters.map(filter => where(...filter)),
      ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
      limit(20),
    ),
  );

const listReaders = spec => listAllowedCallers(db => runQuery(db, spec));

setUpRulesEnvironment();

beforeAll(() =>
  seedDocuments({
    'announcements/draft': {audience: 'all', sentAt: null},
    'announcements/sent': {audience: 'all', sentAt: new Date(1000)},
    'announcements/vipSent': {audience: 'vip', sentAt: new Date(2000)},
  }),
);

test.each(BUILDER_CASES.filter(({caller}) => caller !== 'server'))(
  '$name is allowed for $caller',
  async ({caller, spec}) => {
    expect(await isAllowed(runQuery(getClient(caller), spec))).toBe(true);
  },
);

test.each(PUBLIC_SPECS)('a guest can run %j', async spec => {
  expect(await isAllowed(runQuery(getClient('guest'), spec))).toBe(true);
});

test.each(STAFF_SPECS)('only staff can run %j', async spec => {
  expect(await listReaders(spec)).toEqual(['staff']);
});

test('every queryAll and queryByField call in src/ has a case', () => {
  const source = readdirSync('src', {recursive: true})
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join('src', file), 'utf8'))
    .join('\n');
  const calledTargets = [
    ...source.matchAll(/query(?:All|ByField)\(\s*'(\w+)'(?:,\s*'([\w.]+)')?/g),
  ].map(([, collectionName, field]) => [collectionName, field]);
  const testedTargets = [...PUBLIC_SPECS, ...STAFF_SPECS].map(spec => [
    spec.collection,
    spec.filters[0]?.[0],
  ]);

  expect(calledTargets).not.toEqual([]);
  calledTargets.forEach(target => expect(testedTargets).toContainEqual(target));
});

test.each([
  ['a member’s transactions', queryMemberTxns('owner'), ['owner', 'staff']],
  ['anonymous transactions', queryMemberTxns(null), ['staff']],
  ['a member’s tokens', queryByField('qrTokens', 'userId', '==', 'owner'), []],
  ['the staff profiles', queryByField('users', 'role', '==', 'staff'), []],
  ['hidden posts', queryByField('posts', 'status', '==', 'hidden'), ['staff']],
  ['announcements sent to all', querySentAnnouncements(['all']), ALL_CALLERS],
  [
    'announcements sent to VIPs',
    querySentAnnouncements(['all', 'vip']),
    ['vip', 'vipPlus', 'staff'],
  ],
  [
    'announcements with drafts',
    queryByField('announcements', 'audience', '==', 'all'),
    ['staff'],
  ],
])('the readers of %s', async (_, spec, expectedReaders) => {
  expect(await listReaders(spec)).toEqual(expectedReaders);
});

test('the query for sent announcements returns no draft', async () => {
  const {docs} = await runQuery(
    getClient('vip'),
    querySentAnnouncements(['all', 'vip']),
  );
  expect(docs.map(({id}) => id)).toEqual(['vipSent', 'sent']);
});
