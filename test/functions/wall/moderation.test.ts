import {createRange} from '../../../domain/arrays';
import {expectRefusal, getOutcome} from '../support/outcomes';
import {setUpServer} from '../support/server';

const server = setUpServer();
let author;
let postId;

beforeEach(async () => {
  author = await server.createMember();
  postId = await server.createPost(author);
});

const readPost = () => server.getDocument('posts', postId);
const reportPost = reporter =>
  server.call(reporter, 'reportPost', {postId, reason: 'spam'});
const moderatePost = action =>
  server.call(server.staff, 'moderatePost', {postId, action});
const setMuted = muted =>
  server.call(server.staff, 'setMuted', {userId: author.id, muted});
const saveBlockedWords = (add, remove = []) =>
  server.call(server.staff, 'saveBlockedWords', {add, remove});

describe('reportPost', () => {
  test('two reports queue a post for review without hiding it', async () => {
    await reportPost(server.staff);
    await reportPost(await server.createMember());

    expect(await readPost()).toMatchObject({
      status: 'visible',
      reportCount: 2,
      reviewStatus: 'pending',
    });
  });

  test('the author cannot report their own post', () =>
    expectRefusal(reportPost(author), 'own-post'));
});

describe('moderatePost', () => {
  test('hides a post that nobody reported', async () => {
    await moderatePost('hide');
    expect(await readPost()).toMatchObject({
      status: 'hidden',
      reviewStatus: 'reviewed',
    });
  });

  test('restoring resets the count, and an earlier reporter cannot report again', async () => {
    await reportPost(server.staff);
    await moderatePost('hide');
    await moderatePost('restore');

    await expectRefusal(reportPost(server.staff), 'already-reported');
    expect(await readPost()).toMatchObject({
      status: 'visible',
      reportCount: 0,
      reviewStatus: 'reviewed',
    });
  });
});

test('a deleted post can be neither restored nor reported', async () => {
  await server.call(author, 'deletePost', {postId});

  await expectRefusal(moderatePost('restore'), 'not-found');
  await expectRefusal(reportPost(server.staff), 'not-found');
});

test('a muted author cannot post until they are unmuted', async () => {
  await setMuted(true);
  await expectRefusal(server.createPost(author), 'muted');

  await setMuted(false);
  expect(await getOutcome(server.createPost(author))).toBe('ok');
});

describe('blocked words', () => {
  test.each([
    ['Ask the TÖUT!', 'blocked-word'],
    ['A pint of stout', 'ok'],
  ])('%j is %s', async (text, outcome) => {
    await saveBlockedWords(['tout']);
    expect(await getOutcome(server.createPost(author, {text}))).toBe(outcome);
  });

  test('changes merge into one sorted list without duplicates', async () => {
    await saveBlockedWords(['tout', 'spam']);
    await saveBlockedWords(['TOUT', 'resale'], ['spam']);

    expect(
      await server.getDocument('moderation', 'blockedWords'),
    ).toMatchObject({words: ['resale', 'tout']});
  });

  test('the list holds 1,000 words', async () => {
    await saveBlockedWords(createRange(1000).map(index => `word${index}`));
    await expectRefusal(saveBlockedWords(['tout']), 'invalid', {field: 'add'});
  });
});
