import {sumNightTotals} from '../../../domain/rewards/ledger';
import {createHashId} from '../../../functions/src/core/hash';
import {dumpDatabase} from '../support/database';
import {expectRefusal, getOutcome} from '../support/outcomes';
import {setUpServer} from '../support/server';

const DISPLAY_NAME = 'Zebedee Quill';

const server = setUpServer();

/** Gives `user` data in every collection that can hold a member's. */
const addMemberActivity = async user => {
  const {call, staff} = server;
  const otherMember = await server.createMember({blocks: [user.id, staff.id]});
  await server.db.doc(`users/${user.id}`).update({'pushOptIn.rewards': true});

  await server.awardPoints(user, 60);
  await server.redeemPerk(
    user,
    await server.createContent('perks', {name: 'Soda', costPoints: 10}),
  );
  const {txnId} = await server.awardPoints(user, 5);
  await call(staff, 'undoPointTxn', {txnId, note: `${DISPLAY_NAME} paid less`});

  const photoUrl = await server.uploadPhoto(user);
  const postId = await server.createPost(user, {photoUrl});
  await call(user, 'deletePost', {postId: await server.createPost(user)});
  await call(otherMember, 'reportPost', {postId, reason: 'spam'});
  await call(user, 'reportPost', {
    postId: await server.createPost(otherMember),
    reason: 'unkind',
  });
  await call(staff, 'setMuted', {userId: user.id, muted: true});

  await call(user, 'registerPush', {
    deviceId: 'phone',
    pushToken: 'push-token',
  });
  await call(null, 'requestMagicLink', {email: user.email});
  return {otherMember, photoUrl};
};

const addStaffActivity = async (user, member) => {
  await server.awardPoints(member, 30, user);
  const {txnId} = await server.awardPoints(member, 7, user);
  await server.call(user, 'undoPointTxn', {
    txnId,
    note: `Typo by ${DISPLAY_NAME}`,
  });
  const mistake = await server.awardPoints(member, 9, user);
  await server.call(server.staff, 'undoPointTxn', {
    txnId: mistake.txnId,
    note: `${DISPLAY_NAME} mistyped`,
  });
  await getOutcome(server.call(user, 'scanToken', {shortCode: '000000'}));
};

/** Returns the collections whose ids or data hold the user's id, email or name, or a hash of one. */
const listCollectionsWithTraces = async ({id, email}) => {
  const traces = [
    id,
    email,
    DISPLAY_NAME,
    createHashId(id),
    createHashId(email),
  ];
  const names = Object.entries(await dumpDatabase(server.db))
    .filter(entry =>
      traces.some(trace => JSON.stringify(entry).includes(trace)),
    )
    .map(([documentPath]) => documentPath.split('/')[0]);
  return [...new Set(names)].sort();
};

const readLedgerFigures = async () => ({
  txns: (await server.listDocuments('pointTxns')).map(({id, points}) => [
    id,
    points,
  ]),
  tallies: (await server.listDocuments('awardTallies')).map(
    ({id, pointsAwarded}) => [id, pointsAwarded],
  ),
  totals: sumNightTotals(await server.listDocuments('staffTotals')),
});

const expectErased = async (user, photoUrl) => {
  expect(await listCollectionsWithTraces(user)).toEqual([]);
  expect(await server.hasPhoto(photoUrl)).toBe(false);
  await expect(server.context.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
};

describe('a member’s deletion', () => {
  let user;
  let otherMember;
  let photoUrl;

  beforeEach(async () => {
    user = await server.createMember({displayName: DISPLAY_NAME});
    ({otherMember, photoUrl} = await addMemberActivity(user));
  });

  test('leaves no trace in any collection', async () => {
    expect(await listCollectionsWithTraces(user)).toEqual([
      'awardTallies',
      'magicLinks',
      'mutes',
      'pointTxns',
      'posts',
      'pushJobs',
      'pushRegistrations',
      'qrTokens',
      'rateLimits',
      'reports',
      'scans',
      'users',
    ]);
    await server.call(user, 'deleteAccount');

    await expectErased(user, photoUrl);
  });

  test('keeps the ledger’s figures, the reports and other members’ data', async () => {
    const figures = await readLedgerFigures();
    await server.call(user, 'deleteAccount');

    expect(await readLedgerFigures()).toEqual(figures);
    expect(await server.listDocuments('reports')).toHaveLength(2);
    expect(await server.listDocuments('posts')).toMatchObject([
      {authorId: otherMember.id, reportCount: 1},
    ]);
    expect(await server.getDocument('users', otherMember.id)).toMatchObject({
      blocks: [server.staff.id],
    });
  });

  test('locks the account after a failure half-way, and can be run again', async () => {
    jest
      .spyOn(server.context.media, 'delete')
      .mockRejectedValueOnce(new Error('Store unavailable'));
    await expect(server.call(user, 'deleteAccount')).rejects.toThrow(
      'Store unavailable',
    );
    await expectRefusal(server.call(user, 'issueQrToken'), 'signed-out');

    await server.call(user, 'deleteAccount');
    await expectErased(user, photoUrl);
  });
});

test('a staff member’s deletion leaves no trace and keeps the ledger’s figures', async () => {
  const user = await server.createStaff(DISPLAY_NAME);
  const {otherMember, photoUrl} = await addMemberActivity(user);
  await addStaffActivity(user, otherMember);
  const figures = await readLedgerFigures();
  await server.call(user, 'deleteAccount');

  await expectErased(user, photoUrl);
  expect(await readLedgerFigures()).toEqual(figures);
});

test('a profile that another phone recreates during the deletion is removed', async () => {
  const user = await server.createMember({displayName: DISPLAY_NAME});
  const {auth} = server.context;
  jest.spyOn(auth, 'deleteUser').mockImplementationOnce(async id => {
    await server.call(user, 'createProfile', {displayName: DISPLAY_NAME});
    await auth.deleteUser(id);
  });
  await server.call(user, 'deleteAccount');

  expect(await listCollectionsWithTraces(user)).toEqual([]);
});

test('a history longer than one page is anonymised', async () => {
  const user = await server.createMember();
  const batch = server.db.batch();
  for (let index = 0; index < 401; index++) {
    batch.set(server.db.doc(`pointTxns/${index}`), {userId: user.id});
  }
  await batch.commit();
  await server.call(user, 'deleteAccount');

  expect(
    (await server.listDocuments('pointTxns')).map(txn => txn.userId),
  ).toEqual(Array(401).fill(null));
});
