import fc from 'fast-check';
import {
  arrayRemove,
  arrayUnion,
  deleteField,
  doc,
  updateDoc,
} from 'firebase/firestore';
import {displayNameSchema} from '../../domain/accounts/schemas';
import {createRange} from '../../domain/arrays';
import {readCollectionFields} from './support/collections';
import {
  createProfile,
  getClient,
  isAllowed,
  seedDocuments,
  setUpRulesEnvironment,
} from './support/environment';

const WRITABLE_FIELDS = [
  'displayName',
  'pushOptIn',
  'follows',
  'blocks',
  'acceptedHouseRules',
];

const PROTECTED_VALUES = {
  id: 'otherMember',
  email: 'other@houselights.test',
  role: 'staff',
  pointsBalance: 9999,
  lifetimePoints: 9999,
  tier: 'vip',
  createdAt: new Date(0),
  vipTotalsId: 'other-totals',
  lastTxn: {id: 'other-txn'},
  isDeleting: true,
};

const OPT_IN = {events: true, announcements: true, rewards: true};

const resetProfile = () =>
  seedDocuments({
    'users/owner': createProfile({
      vipTotalsId: 'totals',
      lastTxn: {id: 'txn'},
      isDeleting: false,
      follows: ['first'],
      blocks: ['first'],
    }),
  });

const updateProfile = fields =>
  updateDoc(doc(getClient('owner'), 'users/owner'), fields);

/** Each update starts from the same profile, since the rules check only changed fields. */
const canUpdate = async fields => {
  const isUpdated = await isAllowed(updateProfile(fields));
  if (isUpdated) {
    await resetProfile();
  }
  return isUpdated;
};

const createIds = count =>
  createRange(count).map(index => String(index).padStart(64, 'a'));

setUpRulesEnvironment();

beforeAll(resetProfile);

test('every field is listed as writable or protected', () => {
  expect([...WRITABLE_FIELDS, ...Object.keys(PROTECTED_VALUES)].sort()).toEqual(
    readCollectionFields().users.sort(),
  );
});

describe.each(Object.entries(PROTECTED_VALUES))(
  'protected field %s',
  (field, value) => {
    test('cannot be changed, even beside a writable field', async () => {
      expect(await canUpdate({[field]: value})).toBe(false);
      expect(await canUpdate({[field]: value, displayName: 'Theo'})).toBe(
        false,
      );
    });

    test('cannot be removed', async () => {
      expect(await canUpdate({[field]: deleteField()})).toBe(false);
    });
  },
);

test('an unknown field cannot be added', async () => {
  expect(await canUpdate({staff: true})).toBe(false);
});

test.each(WRITABLE_FIELDS)('%s cannot be removed or null', async field => {
  expect(await canUpdate({[field]: deleteField()})).toBe(false);
  expect(await canUpdate({[field]: null})).toBe(false);
});

describe('displayName', () => {
  test.each([
    'Jo',
    'a'.repeat(30),
    '🎸'.repeat(30),
    'Björk <b>";',
    '李明',
    '👩‍👩‍👧',
    '\u180ea\u180e',
  ])('accepts %j', async name => {
    expect(
      await canUpdate({displayName: displayNameSchema.validateSync(name)}),
    ).toBe(true);
  });

  test.each([
    [''],
    ['J'],
    ['🎸'],
    ['a'.repeat(31)],
    ['   '],
    [' Jo'],
    ['Jo\u00a0'],
    ['Jo\nAnn'],
    ['Jo\n'],
    ['Jo\u0000'],
    ['Jo\u202eAnn'],
    ['\u200b\u200b'],
    [12],
    [['Jo', 'Ann']],
  ])('rejects %j', async displayName => {
    expect(await canUpdate({displayName})).toBe(false);
  });

  test('accepts every output of displayNameSchema', async () => {
    const boundaryCharacter = fc.constantFrom(
      ...' \t\n\r\u0000\u0085\u00a0\u00ad\u0301\u1680\u180e\u2003\u200b\u200d\u2028\u2029\u202e\u202f\u2066\u3000\ufeff\uffff\ud800a🎸',
    );
    const anyCharacter = fc.string({
      unit: 'binary',
      minLength: 1,
      maxLength: 1,
    });
    const validInput = fc
      .string({
        unit: fc.oneof(boundaryCharacter, anyCharacter),
        maxLength: 36,
        size: 'max',
      })
      .filter(text => displayNameSchema.isValidSync(text));

    await fc.assert(
      fc.asyncProperty(validInput, text =>
        updateProfile({displayName: displayNameSchema.validateSync(text)}),
      ),
      {seed: 20270115, numRuns: 60},
    );
  });
});

describe('pushOptIn', () => {
  test('accepts all three categories', async () => {
    expect(await canUpdate({pushOptIn: OPT_IN})).toBe(true);
  });

  test('accepts one category by its path', async () => {
    expect(await canUpdate({'pushOptIn.rewards': true})).toBe(true);
  });

  test.each([
    [true],
    [[true, true, true]],
    [{events: true, rewards: true}],
    [{events: true, rewards: true, other: true}],
    [{...OPT_IN, other: true}],
    [{...OPT_IN, events: 'yes'}],
    [{...OPT_IN, announcements: 1}],
    [{...OPT_IN, rewards: null}],
  ])('rejects %j', async pushOptIn => {
    expect(await canUpdate({pushOptIn})).toBe(false);
  });
});

describe.each(['follows', 'blocks'])('%s', field => {
  test.each([
    ['an empty list', []],
    ['500 ids of 64 characters', createIds(500)],
    ['arrayUnion', arrayUnion('A_b-1')],
    ['arrayRemove', arrayRemove('first')],
  ])('accepts %s', async (_, value) => {
    expect(await canUpdate({[field]: value})).toBe(true);
  });

  test.each([
    ['501 ids', createIds(501)],
    ['an id of 65 characters', ['a'.repeat(65)]],
    ['an empty id', ['']],
    ['an id with a slash', ['a/b']],
    ['an id with a comma', ['a,b']],
    ['a number in the list', [1]],
    ['null in the list', [null]],
    ['a map in the list', [{id: 'a'}]],
    ['a string', 'a'],
    ['a map', {a: true}],
  ])('rejects %s', async (_, value) => {
    expect(await canUpdate({[field]: value})).toBe(false);
  });
});

describe('acceptedHouseRules', () => {
  test('accepts a boolean', async () => {
    expect(await canUpdate({acceptedHouseRules: true})).toBe(true);
  });

  test.each(['true', 1])('rejects %j', async acceptedHouseRules => {
    expect(await canUpdate({acceptedHouseRules})).toBe(false);
  });
});
