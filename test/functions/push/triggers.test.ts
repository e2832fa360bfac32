import {createRange} from '../../../domain/arrays';
import {runPushJob} from '../../../functions/src/push/pushJobs';
import {expectRefusal} from '../support/outcomes';
import {setUpServer, SHOW} from '../support/server';

const server = setUpServer();
let fan;

/** Returns a member with only `category` on, and one with only `category` off. */
const createMemberPair = async (category, fields) => {
  const createMember = isOn =>
    server.createMember({
      ...fields,
      pushOptIn: {
        events: !isOn,
        announcements: !isOn,
        rewards: !isOn,
        [category]: isOn,
      },
    });
  return Promise.all([createMember(true), createMember(false)]);
};

describe('rewards', () => {
  let optedOutMember;

  beforeEach(async () => {
    [fan, optedOutMember] = await createMemberPair('rewards', {
      lifetimePoints: 900,
    });
  });

  test('an award reaches only its member, if they opted in', async () => {
    await createMemberPair('rewards');
    await server.awardPoints(optedOutMember, 25);
    await server.awardPoints(fan, 25);

    expect(await server.deliverPushes()).toEqual([
      {
        userId: fan.id,
        pushTokens: [],
        category: 'rewards',
        title: '+25 points',
        body: 'Points from staff. You have 25 points.',
        target: {type: 'me'},
      },
    ]);
  });

  test('a new tier is named', async () => {
    await server.awardPoints(fan, 100);
    expect(await server.deliverPushes()).toMatchObject([
      {title: '+100 points, and you’re VIP'},
    ]);
  });

  test('a redemption and its repeated undo send one push each', async () => {
    await server.awardPoints(fan, 60);
    const {txnId} = await server.redeemPerk(
      fan,
      await server.createContent('perks', {name: 'Soda', costPoints: 50}),
    );
    await server.call(server.staff, 'undoPointTxn', {txnId});
    await server.call(server.staff, 'undoPointTxn', {txnId});

    expect(
      (await server.deliverPushes()).map(({title}) => title).sort(),
    ).toEqual(['+50 points', '+60 points', '−50 points']);
  });

  test('an opt-out stops a push that is already queued', async () => {
    await server.awardPoints(fan, 25);
    await server.db.doc(`users/${fan.id}`).update({'pushOptIn.rewards': false});

    expect(await server.deliverPushes()).toEqual([]);
  });

  test('an award completes without calling the push service', async () => {
    await server.awardPoints(fan, 25);
    expect(server.push.send).not.toHaveBeenCalled();
  });

  test('a job whose trigger fires twice is sent once', async () => {
    await server.awardPoints(fan, 25);
    const [job] = await server.listDocuments('pushJobs');
    await runPushJob(server.context, job.id);
    await runPushJob(server.context, job.id);

    expect(server.push.send).toHaveBeenCalledTimes(1);
  });
});

describe('events', () => {
  const slots = [{artistId: 'nora', time: '21:00'}];
  const saveShow = (version, fields) =>
    server.saveContent('events', 'show', version, {...SHOW, ...fields});
  const tellFans = () =>
    server.call(server.staff, 'tellFans', {eventId: 'show'});

  const expectPushes = async titles =>
    expect(await server.deliverPushes()).toMatchObject(
      titles.map(title => ({
        userId: fan.id,
        category: 'events',
        title,
        target: {type: 'event', id: 'show'},
      })),
    );

  beforeEach(async () => {
    await server.saveVenue();
    await server.createContent('artists', {name: 'Nora Vale'}, 'nora');
    [fan] = await createMemberPair('events', {follows: ['nora']});
  });

  test('a booking reaches the artist’s opted-in followers, once', async () => {
    await createMemberPair('events', {follows: ['other']});
    await saveShow(0, {slots});
    await saveShow(1, {slots, soldOut: true});

    await expectPushes(['Just booked: Nora Vale']);
  });

  test('a booking of 30 artists with long names fits a push payload', async () => {
    const artistIds = ['nora'];
    for (const index of createRange(29)) {
      artistIds.push(`artist-${index}`);
      await server.db
        .doc(`artists/artist-${index}`)
        .set({name: '音'.repeat(120)});
    }
    await saveShow(0, {
      slots: artistIds.map(artistId => ({artistId, time: '21:00'})),
    });
    const [message] = await server.deliverPushes();

    expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(2048);
  });

  test.each([{night: '2027-01-08'}, {status: 'cancelled'}])(
    'a booking with %j sends nothing',
    async fields => {
      await saveShow(0, {slots, ...fields});
      await expectPushes([]);
    },
  );

  test('a booking with notifyFollowers off sends nothing', async () => {
    await server.call(server.staff, 'saveContent', {
      kind: 'events',
      id: 'show',
      version: 0,
      fields: {...SHOW, slots},
      notifyFollowers: false,
    });
    await expectPushes([]);
  });

  test.each([
    ['2027-01-28', {status: 'cancelled'}, ['Cancelled: Late Set']],
    ['2027-01-28', {doors: '19:00'}, ['Moved: Late Set']],
    ['2027-01-28', {night: '2027-03-01'}, ['Moved: Late Set']],
    ['2027-01-28', {soldOut: true}, []],
    ['2027-01-30', {status: 'cancelled'}, []],
    ['2027-01-08', {status: 'cancelled'}, []],
  ])(
    'changing the show of %s to %j sends %j',
    async (night, change, titles) => {
      await saveShow(0, {night});
      await saveShow(1, {night, ...change});

      await expectPushes(titles);
    },
  );

  test('Tell fans pressed twice sends once', async () => {
    await saveShow(0);

    expect(await tellFans()).toEqual({isQueued: true});
    await expectRefusal(tellFans(), 'rate-limited');
    await expectPushes(['Late Set']);
  });

  test('Tell fans refuses a cancelled show', async () => {
    await saveShow(0, {status: 'cancelled'});
    await expectRefusal(tellFans(), 'invalid', {field: 'eventId'});
  });
});
