import {createRange} from '../../../domain/arrays';
import {MINUTE_MS} from '../../../domain/time/durations';
import {expectRefusal, getOutcome} from '../support/outcomes';
import {setUpServer, START_TIME} from '../support/server';

const server = setUpServer();
let author;

beforeEach(async () => {
  author = await server.createMember();
});

const createPost = (fields, caller = author) =>
  server.call(caller, 'createPost', {postId: 'post', text: 'Hello', ...fields});
const deletePost = (postId = 'post', caller = author) =>
  server.call(caller, 'deletePost', {postId});

describe('createPost', () => {
  test('stores trimmed text with only the author’s id and display name', async () => {
    await createPost({text: '  <b>Loud</b>\n"; \n'});

    expect(await server.getDocument('posts', 'post')).toEqual({
      id: 'post',
      authorId: author.id,
      authorName: 'Maya Okafor',
      text: '<b>Loud</b>\n";',
      photoUrl: null,
      status: 'visible',
      reportCount: 0,
      reviewStatus: null,
      reviewChangedAt: null,
      createdAt: START_TIME,
    });
  });

  test.each([
    ['500 keycap emoji', 'ok', '1️⃣'.repeat(500)],
    ['501 keycap emoji', 'invalid', '1️⃣'.repeat(501)],
    ['only whitespace', 'invalid', ' \n\u200b'],
    ['one character of over 20 kB', 'invalid', `x${'\u0301'.repeat(10_000)}`],
  ])('a text of %s is %s', async (_, outcome, text) => {
    expect(await getOutcome(createPost({text}))).toBe(outcome);
  });

  test('a repeat changes nothing, and does not count towards the limit', async () => {
    for (let count = 0; count < 11; count++) {
      await createPost({text: `Attempt ${count}`});
    }
    expect(await server.listDocuments('posts')).toMatchObject([
      {text: 'Attempt 0'},
    ]);
  });

  test('a repeat after the post and its photo are deleted changes nothing', async () => {
    const photoUrl = await server.uploadPhoto(author);
    await createPost({photoUrl});
    await deletePost();
    await createPost({photoUrl});

    expect(await server.listDocuments('posts')).toMatchObject([
      {status: 'deleted'},
    ]);
  });

  test('refuses another member’s post id', async () => {
    await createPost();
    await expectRefusal(createPost({}, server.staff), 'invalid', {
      field: 'postId',
    });
  });

  test.each([
    ['another member’s upload', () => server.uploadPhoto(server.staff)],
    ['an outside address', () => 'https://images.houselights.test/a.jpg'],
  ])('refuses %s', async (_, getPhotoUrl) => {
    await expectRefusal(
      createPost({photoUrl: await getPhotoUrl()}),
      'invalid',
      {field: 'photoUrl'},
    );
  });

  test('allows 10 posts an hour, deleted ones included, and says when posting reopens', async () => {
    for (const index of createRange(10)) {
      await createPost({postId: `post-${index}`});
    }
    await deletePost('post-0');
    server.clock.now += 59 * MINUTE_MS;
    await expectRefusal(createPost(), 'rate-limited', {retryAfterSeconds: 60});

    server.clock.now += MINUTE_MS;
    expect(await getOutcome(createPost())).toBe('ok');
  });
});

describe('deletePost', () => {
  test('erases the text and the photo', async () => {
    const photoUrl = await server.uploadPhoto(author);
    await createPost({photoUrl});
    await deletePost();

    expect(await server.getDocument('posts', 'post')).toMatchObject({
      status: 'deleted',
      text: '',
      photoUrl: null,
    });
    expect(await server.hasPhoto(photoUrl)).toBe(false);
  });

  test('keeps a photo that another post uses', async () => {
    const photoUrl = await server.uploadPhoto(author);
    await createPost({photoUrl});
    await createPost({photoUrl, postId: 'second'});
    await deletePost();

    expect(await server.hasPhoto(photoUrl)).toBe(true);
  });

  test('refuses anyone but the author, staff included', async () => {
    await createPost();
    await expectRefusal(deletePost('post', server.staff), 'not-author');
  });
});
