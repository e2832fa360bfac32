import * as logger from 'firebase-functions/logger';
import {createRange} from '../../../domain/arrays';
import * as timeouts from '../../../domain/timeout';
import {expectRefusal} from '../support/outcomes';
import {setUpServer, START_TIME} from '../support/server';

jest.mock('firebase-functions/logger');

const ANNOUNCEMENT = {title: 'Open late', body: 'Until four.'};
const pushOptIn = {events: false, announcements: true, rewards: false};

const server = setUpServer();

const saveAnnouncement = (version, fields) =>
  server.saveContent('announcements', 'news', version, {
    ...ANNOUNCEMENT,
    ...fields,
  });
const sendAnnouncement = (announcementId = 'news') =>
  server.call(server.staff, 'sendAnnouncement', {announcementId});
const listRecipientIds = async () =>
  (await server.deliverPushes()).map(({userId}) => userId);

const seedMembers = (ids, fields) => {
  const batch = server.db.batch();
  ids.forEach(id =>
    batch.set(server.db.doc(`users/${id}`), {
      pushOptIn,
      tier: 'standard',
      ...fields,
    }),
  );
  return batch.commit();
};

beforeEach(async () => {
  jest.clearAllMocks();
  await saveAnnouncement(0);
  await seedMembers(['fan']);
});

test('saving a draft sends nothing', async () => {
  expect(await server.getDocument('announcements', 'news')).toMatchObject({
    sentAt: null,
  });
  expect(await listRecipientIds()).toEqual([]);
});

test('an announcement reaches only members who opted in', async () => {
  await seedMembers(['opted-out'], {
    pushOptIn: {events: true, announcements: false, rewards: true},
  });

  expect(await sendAnnouncement()).toEqual({recipients: 1});
  expect(await server.deliverPushes()).toMatchObject([
    {
      ...ANNOUNCEMENT,
      userId: 'fan',
      category: 'announcements',
      target: {type: 'announcement', id: 'news'},
    },
  ]);
});

test('a VIP announcement reaches only VIP and VIP+ members who opted in', async () => {
  await seedMembers(['vip'], {tier: 'vip'});
  await seedMembers(['vip-plus'], {tier: 'vip_plus'});
  await seedMembers(['opted-out'], {
    tier: 'vip',
    pushOptIn: {announcements: false},
  });
  await saveAnnouncement(1, {audience: 'vip'});
  await sendAnnouncement();

  expect(await listRecipientIds()).toEqual(['vip', 'vip-plus']);
});

test('an edited announcement stays sent', async () => {
  await sendAnnouncement();
  await saveAnnouncement(1, {body: 'Until five.'});

  expect(await sendAnnouncement()).toEqual({recipients: 1});
  expect(await listRecipientIds()).toEqual(['fan']);
});

test('an unknown announcement is not found', () =>
  expectRefusal(sendAnnouncement('missing'), 'not-found'));

test('a long body is cut between characters to fit a push payload', async () => {
  await saveAnnouncement(1, {body: '👩‍👩‍👧‍👦'.repeat(400)});
  await sendAnnouncement();

  expect(await server.deliverPushes()).toMatchObject([
    {body: `${'👩‍👩‍👧‍👦'.repeat(21)}…`},
  ]);
});

describe('to 501 members', () => {
  beforeEach(() => seedMembers(createRange(500)));

  test('goes out in pages of at most 500', async () => {
    expect(await sendAnnouncement()).toEqual({recipients: 501});
    expect(
      server.push.send.mock.calls.map(([, recipients]) => recipients.length),
    ).toEqual([500, 1]);
    expect(new Set(await listRecipientIds()).size).toBe(501);
  });

  test('a failing page is logged and not counted', async () => {
    server.push.send.mockRejectedValueOnce(new Error('Vendor unavailable'));

    expect(await sendAnnouncement()).toEqual({recipients: 1});
    expect(await server.getDocument('announcements', 'news')).toMatchObject({
      sentAt: START_TIME,
      recipientCount: 1,
    });
    expect(logger.error).toHaveBeenCalledTimes(1);
  });

  test('a slow page does not delay the next one', async () => {
    let resolveFirstPage;
    server.push.send
      .mockReturnValueOnce(new Promise(resolve => (resolveFirstPage = resolve)))
      .mockImplementationOnce(async () => resolveFirstPage());

    expect(await sendAnnouncement()).toEqual({recipients: 501});
  });
});

test('a push service that never responds times out without failing the call', async () => {
  const {applyTimeout} = timeouts;
  jest
    .spyOn(timeouts, 'applyTimeout')
    .mockImplementation(promise => applyTimeout(promise, 0));
  server.push.send.mockReturnValue(new Promise(() => {}));

  expect(await sendAnnouncement()).toEqual({recipients: 0});
});
