import {expect} from '@playwright/test';
import {commitWrites} from '../../functions/src/core/store';
import {test} from './support/fixtures';
import {
  expectNoText,
  expectText,
  fillFields,
  findButton,
  findByRole,
  findText,
  tapButton,
  tapTab,
} from './support/screen';

const REPORT_BUTTON = 'Report post by Rob B.';

const createPost = async (backend, text = 'A rude post', postId = 'post') => {
  const author = await backend.createUser({displayName: 'Rob B.'});
  await backend.call(author, 'createPost', {postId, text});
  return author;
};

/** "Post 0" is the newest. */
const insertPosts = (backend, postCount) =>
  commitWrites(backend.context.db, writer => {
    for (let index = 0; index < postCount; index++) {
      const createdAt = Date.now() - (index + 1) * 60_000;
      writer.set('posts', {
        id: `post-${index}`,
        text: `Post ${index}`,
        authorId: 'fan',
        authorName: 'A Fan',
        status: 'visible',
        createdAt,
      });
    }
  });

const scrollToText = async (phone, text) => {
  await phone.getByRole('article').first().hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 500);
    await findText(phone, text).scrollIntoViewIfNeeded({timeout: 300});
  }).toPass({intervals: [100]});
};

const reportAsSpam = async phone => {
  await tapButton(phone, REPORT_BUTTON);
  await findByRole(phone, 'radio', 'Spam').click();
  await tapButton(phone, 'Send report');
};

test('check 10: three reports move a post from the Wall to Moderation', async ({
  openPhone,
  backend,
  venue,
}) => {
  await createPost(backend);
  const staffPhone = await openPhone({user: venue.staff, path: '/wall'});
  await expectText(staffPhone, 'A rude post');

  for (const displayName of ['Fan One', 'Fan Two', 'Fan Three']) {
    const phone = await openPhone({
      user: await backend.createUser({displayName}),
      path: '/wall',
    });
    await reportAsSpam(phone);
    await expectText(phone, 'Report sent');
  }

  await expectText(staffPhone, 'No posts yet');
  await tapTab(staffPhone, 'Me');
  await tapButton(staffPhone, 'Moderation 1 to review');
  await expect(staffPhone.getByRole('article')).toContainText(
    /Auto-hidden.*A rude post.*Spam \(3\)/,
  );
});

test('a guest is prompted to sign in', async ({openPhone}) => {
  const phone = await openPhone({path: '/wall'});
  await tapButton(phone, /^Sign in to post/);
  await expectText(phone, 'Sign in to post to the Wall.');
});

test('a second report by one member is refused', async ({
  openPhone,
  backend,
  member,
}) => {
  await createPost(backend);
  await backend.call(member, 'reportPost', {postId: 'post', reason: 'other'});
  const phone = await openPhone({user: member, path: '/wall'});
  await reportAsSpam(phone);
  await expectText(phone, 'You’ve already reported this post.');
});

test('an author deletes their post', async ({openPhone, backend}) => {
  const phone = await openPhone({
    user: await createPost(backend),
    path: '/wall',
  });
  await tapButton(phone, 'Delete your post');
  await tapButton(phone, 'Delete post');
  await expectText(phone, 'No posts yet');
});

test('a new post does not move what is being read', async ({
  openPhone,
  backend,
}) => {
  await insertPosts(backend, 30);
  const phone = await openPhone({path: '/wall'});
  await scrollToText(phone, 'Post 25');
  await phone.waitForTimeout(500);
  const position = await findText(phone, 'Post 25').boundingBox();

  await createPost(backend, 'Brand new');

  await expect(findButton(phone, '1 new post')).toBeVisible();
  expect(await findText(phone, 'Post 25').boundingBox()).toEqual(position);
  await tapButton(phone, '1 new post');
  await expect(findText(phone, 'Brand new')).toBeInViewport();
});

test('a hidden post disappears from an older page', async ({
  openPhone,
  backend,
  venue,
}) => {
  await insertPosts(backend, 30);
  const phone = await openPhone({path: '/wall'});
  await scrollToText(phone, 'Post 25');
  await backend.call(venue.staff, 'moderatePost', {
    postId: 'post-25',
    action: 'hide',
  });
  await expectNoText(phone, 'Post 25');
  await expectText(phone, 'Post 26');
});

test('a blocked author is hidden until unblocked', async ({
  openPhone,
  backend,
  member,
}) => {
  await createPost(backend);
  const phone = await openPhone({user: member, path: '/wall'});
  await tapButton(phone, REPORT_BUTTON);
  await tapButton(phone, 'Block Rob B.');
  await expectText(phone, 'No posts yet');

  await phone.goto('/settings/blocked');
  await tapButton(phone, 'Unblock Rob B.');
  await tapButton(phone, 'Back');
  await tapTab(phone, 'Wall');
  await expectText(phone, 'A rude post');
});

test('staff hide a post from the Wall and restore it from Moderation', async ({
  openPhone,
  backend,
  venue,
}) => {
  await createPost(backend);
  const guestPhone = await openPhone({path: '/wall'});
  const staffPhone = await openPhone({user: venue.staff, path: '/wall'});
  await tapButton(staffPhone, REPORT_BUTTON);
  await tapButton(staffPhone, 'Hide for everyone');
  await expectText(guestPhone, 'No posts yet');

  await staffPhone.goto('/moderation');
  await tapTab(staffPhone, 'Reviewed');
  await tapButton(staffPhone, 'Restore');
  await expectText(guestPhone, 'A rude post');
});

test('a muted author cannot post until staff unmute them', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const author = await createPost(backend);
  await backend.call(member, 'reportPost', {postId: 'post', reason: 'unkind'});
  const postAgain = () =>
    backend.call(author, 'createPost', {postId: 'again', text: 'Hi'});
  const phone = await openPhone({user: venue.staff, path: '/moderation'});
  await tapButton(phone, 'Mute Rob B.');
  await expect(findButton(phone, 'Unmute Rob B.')).toBeEnabled();
  await expect(postAgain()).rejects.toMatchObject({reason: 'muted'});

  await tapButton(phone, 'Muted');
  await tapButton(phone, 'Unmute Rob B.');
  await expectText(phone, 'Nobody is muted');
  await postAgain();
});

test('staff add and remove blocked words', async ({openPhone, venue}) => {
  const phone = await openPhone({user: venue.staff, path: '/moderation/words'});
  await fillFields(phone, {'Words or phrases': 'scalper, cheap passes'});
  await tapButton(phone, 'Block words');
  await tapButton(phone, 'Allow scalper');
  await expectNoText(phone, 'scalper');
  await expectText(phone, 'cheap passes');
});
