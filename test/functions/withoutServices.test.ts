// A release starts with no mail, push or media service.
import {expectRefusal} from './support/outcomes';
import {setUpServer, SHOW, START_TIME} from './support/server';

const IMAGE_URL = 'https://images.houselights.test/a.png';

const server = setUpServer();
let member;

beforeEach(async () => {
  Object.assign(server.context, {mail: null, push: null, media: null});
  member = await server.createMember({
    pushOptIn: {events: true, announcements: true, rewards: true},
  });
});

test('a magic link is refused, and none is stored', async () => {
  await expectRefusal(
    server.call(null, 'requestMagicLink', {email: member.email}),
    'mail-unavailable',
  );
  expect(await server.listDocuments('magicLinks')).toEqual([]);
});

test('an award succeeds and queues no push', async () => {
  expect(await server.awardPoints(member, 5)).toMatchObject({pointsBalance: 5});
  expect(await server.listDocuments('pushJobs')).toEqual([]);
});

test('an announcement is published with no recipients', async () => {
  const announcementId = await server.createContent('announcements', {
    title: 'Open late',
    body: 'Until four.',
  });

  expect(
    await server.call(server.staff, 'sendAnnouncement', {announcementId}),
  ).toEqual({recipients: 0});
  expect(
    await server.getDocument('announcements', announcementId),
  ).toMatchObject({sentAt: START_TIME});
});

test('Tell fans says that nothing is queued', async () => {
  await server.saveVenue();
  const eventId = await server.createContent('events', SHOW);

  expect(await server.call(server.staff, 'tellFans', {eventId})).toEqual({
    isQueued: false,
  });
});

test('a post with a photo is refused', () =>
  expectRefusal(server.createPost(member, {photoUrl: IMAGE_URL}), 'invalid', {
    field: 'photoUrl',
  }));

test('content with an https image is saved and deleted', async () => {
  const id = await server.createContent('overlays', {
    name: 'Arch',
    imageUrl: IMAGE_URL,
  });
  await server.call(server.staff, 'deleteContent', {kind: 'overlays', id});

  expect(await server.listDocuments('overlays')).toEqual([]);
});

test('an account with a post is deleted', async () => {
  await server.createPost(member);
  await server.call(member, 'deleteAccount');

  expect(await server.listDocuments('posts')).toEqual([]);
});
