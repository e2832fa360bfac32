// Colliding transactions idle for seconds in the emulator, so these tests overlap.
import {createRange} from '../../domain/arrays';
import {MINUTE_MS} from '../../domain/time/durations';
import {dumpDatabase} from './support/database';
import {raceRequests, retryWhileBusy} from './support/outcomes';
import {createServer} from './support/server';

const TIMEOUT_MS = 3 * MINUTE_MS;

const testRace = (title, runRace) =>
  test.concurrent(
    title,
    async () => {
      const server = await createServer();
      const member = await server.createMember();
      await runRace(server, member).finally(() => server.db.terminate());
    },
    TIMEOUT_MS,
  );

const listRoles = async server =>
  (await server.listDocuments('users')).map(({role}) => role).sort();

testRace('one of five staff scanning one code wins', async (server, member) => {
  const team = await Promise.all(
    createRange(5).map(() => server.createStaff()),
  );
  const {token} = await server.call(member, 'issueQrToken');

  expect(
    await raceRequests(team, staff => server.call(staff, 'scanToken', {token})),
  ).toEqual({ok: 1, 'code-expired': 4});
  expect(await server.listDocuments('scans')).toHaveLength(1);
});

testRace(
  'one scan attempt sent five times makes one scan',
  async (server, member) => {
    const {token} = await server.call(member, 'issueQrToken');
    const sendScan = () =>
      server.call(server.staff, 'scanToken', {token, attemptId: 'attempt'});

    expect(await raceRequests(createRange(5), sendScan)).toEqual({ok: 5});
    expect(await server.listDocuments('scans')).toHaveLength(1);
  },
);

testRace('one award sent five times counts once', async (server, member) => {
  const scanId = await server.scanMember(member);
  const sendAward = () =>
    server.call(server.staff, 'awardPoints', {scanId, points: 25});
  const receipts = await Promise.all(
    createRange(5).map(() => retryWhileBusy(sendAward)),
  );

  expect(receipts).toEqual(Array(5).fill(receipts[0]));
  expect(await server.listDocuments('pointTxns')).toMatchObject([{points: 25}]);
  expect(await server.listDocuments('staffTotals')).toMatchObject([
    {pointsAwarded: 25},
  ]);
  expect(await server.getDocument('users', member.id)).toMatchObject({
    pointsBalance: 25,
  });
});

testRace(
  'two of five redemptions succeed against a balance for two',
  async (server, member) => {
    const perkId = await server.createContent('perks', {
      name: 'Soda',
      costPoints: 50,
    });
    await server.awardPoints(member, 110);
    const scanIds = [];
    while (scanIds.length < 5) {
      scanIds.push(await server.scanMember(member));
    }
    const sendRedemption = scanId =>
      server.call(server.staff, 'redeemPerk', {scanId, perkId});

    expect(await raceRequests(scanIds, sendRedemption)).toEqual({
      ok: 2,
      'too-few-points': 3,
    });
    const ledger = await server.listDocuments('pointTxns');
    expect(ledger.map(txn => txn.points).sort((a, b) => b - a)).toEqual([
      110, -50, -50,
    ]);
    expect(await server.getDocument('users', member.id)).toMatchObject({
      pointsBalance: 10,
    });
  },
);

testRace(
  'two staff undoing one award write one adjust',
  async (server, member) => {
    const {txnId} = await server.awardPoints(member, 60);
    const team = [server.staff, await server.createStaff()];

    expect(
      await raceRequests(team, staff =>
        server.call(staff, 'undoPointTxn', {txnId}),
      ),
    ).toEqual({ok: 2});
    expect(await server.listDocuments('pointTxns')).toMatchObject([
      {points: 60},
      {points: -60},
    ]);
    expect(await server.getDocument('users', member.id)).toMatchObject({
      pointsBalance: 0,
    });
  },
);

testRace(
  'an undo and a redemption cannot take the same points',
  async (server, member) => {
    const perkId = await server.createContent('perks', {
      name: 'Soda',
      costPoints: 50,
    });
    const {txnId} = await server.awardPoints(member, 50);
    const scanId = await server.scanMember(member);
    const requests = [
      ['undoPointTxn', {txnId}],
      ['redeemPerk', {scanId, perkId}],
    ];

    expect(
      await raceRequests(requests, request =>
        server.call(server.staff, ...request),
      ),
    ).toMatchObject({ok: 1});
    expect(await server.listDocuments('pointTxns')).toMatchObject([
      {points: 50},
      {points: -50},
    ]);
    expect(await server.getDocument('users', member.id)).toMatchObject({
      pointsBalance: 0,
    });
  },
);

testRace('two staff removing each other leave one', async server => {
  const colleague = await server.createStaff();
  const pairs = [
    [colleague, server.staff],
    [server.staff, colleague],
  ];
  const removeStaff = ([caller, {id}]) =>
    server.call(caller, 'setStaffRole', {userId: id, staff: false});

  expect(await raceRequests(pairs, removeStaff)).toMatchObject({ok: 1});
  expect(await listRoles(server)).toEqual(['member', 'member', 'staff']);
});

testRace('two staff deleting their accounts leave one', async server => {
  const team = [server.staff, await server.createStaff()];

  expect(
    await raceRequests(team, staff => server.call(staff, 'deleteAccount')),
  ).toEqual({ok: 1, 'last-staff': 1});
  expect(await listRoles(server)).toEqual(['member', 'staff']);
});

testRace(
  'an account deletion sent twice leaves no trace',
  async (server, member) => {
    await server.awardPoints(member, 5);
    await server.createPost(member);

    expect(
      await raceRequests(createRange(2), () =>
        server.call(member, 'deleteAccount'),
      ),
    ).toEqual({ok: 2});
    expect(JSON.stringify(await dumpDatabase(server.db))).not.toContain(
      member.id,
    );
  },
);

testRace('a magic link redeemed twice works once', async (server, {email}) => {
  await server.call(null, 'requestMagicLink', {email});
  const [, token] = /token=(\w+)/.exec(server.mail.send.mock.lastCall[0].text);
  const redeemLink = () => server.call(null, 'redeemMagicLink', {email, token});

  expect(await raceRequests(createRange(2), redeemLink)).toEqual({
    ok: 1,
    'link-expired': 1,
  });
});

testRace('one of two edits of one version wins', async server => {
  const id = await server.createContent('artists', {name: 'Nora'});
  const renameArtist = name => server.saveContent('artists', id, 1, {name});

  expect(await raceRequests(['Nora Vale', 'Nora Trio'], renameArtist)).toEqual({
    ok: 1,
    'changed-meanwhile': 1,
  });
  expect(await server.getDocument('artists', id)).toMatchObject({version: 2});
});

testRace('10 of 15 posts are stored', async (server, member) => {
  const sendPost = index =>
    server.call(member, 'createPost', {postId: `post-${index}`, text: 'Hello'});

  expect(await raceRequests(createRange(15), sendPost)).toEqual({
    ok: 10,
    'rate-limited': 5,
  });
  expect(await server.listDocuments('posts')).toHaveLength(10);
});

testRace('three members’ reports hide a post', async (server, member) => {
  const report = {postId: await server.createPost(member), reason: 'spam'};
  const reporters = await Promise.all(
    createRange(3).map(() => server.createMember()),
  );

  expect(
    await raceRequests(reporters, reporter =>
      server.call(reporter, 'reportPost', report),
    ),
  ).toEqual({ok: 3});
  expect(await server.listDocuments('posts')).toMatchObject([
    {status: 'hidden', reportCount: 3, reviewStatus: 'pending'},
  ]);
  expect(await server.listDocuments('reports')).toHaveLength(3);
});

testRace('one member’s two reports count once', async (server, member) => {
  const report = {
    postId: await server.createPost(server.staff),
    reason: 'spam',
  };

  expect(
    await raceRequests(createRange(2), () =>
      server.call(member, 'reportPost', report),
    ),
  ).toEqual({ok: 1, 'already-reported': 1});
  expect(await server.listDocuments('posts')).toMatchObject([{reportCount: 1}]);
  expect(await server.listDocuments('reports')).toHaveLength(1);
});

testRace('Send pressed twice reaches each member once', async server => {
  const fan = await server.createMember({'pushOptIn.announcements': true});
  const announcementId = await server.createContent('announcements', {
    title: 'Open late',
    body: 'Until four.',
  });
  const sendAnnouncement = () =>
    server.call(server.staff, 'sendAnnouncement', {announcementId});

  expect(await raceRequests(createRange(2), sendAnnouncement)).toEqual({ok: 2});
  expect(await server.deliverPushes()).toMatchObject([{userId: fan.id}]);
});
