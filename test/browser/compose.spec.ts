import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import jpeg from 'jpeg-js';
import {listFieldValues, listMediaFiles} from './support/documents';
import {test} from './support/fixtures';
import {
  BLUE,
  createJpegFile,
  readPrimaryColor,
  RED,
  ROTATED_GPS_EXIF,
} from './support/images';
import {loseNextCall} from './support/network';
import {
  chooseFile,
  expectImage,
  expectText,
  fillFields,
  findButton,
  findField,
  tapButton,
} from './support/screen';

const SMALL_PHOTO = createJpegFile(80, 60, () => BLUE);
const KEYCAP = '1️⃣';

/** Returns a phone on Compose with a draft, for a member who accepted the house rules. */
const openDraft = async ({openPhone, backend, member}, photo?) => {
  await backend.context.db
    .doc(`users/${member.id}`)
    .update({acceptedHouseRules: true});
  const phone = await openPhone({user: member, path: '/compose'});
  await fillFields(phone, {'Your post': 'What a night'});
  if (photo) {
    await chooseFile(phone, 'Add a photo', photo);
    await expect(findButton(phone, 'Remove photo')).toBeVisible();
  }
  return phone;
};

const publishDraft = async (phone, label = 'Post to the Wall') => {
  await tapButton(phone, label);
  await expect(findButton(phone, 'Delete your post')).toBeVisible();
};

test('a first post asks for the house rules', async ({openPhone, member}) => {
  const phone = await openPhone({user: member, path: '/wall'});
  await tapButton(phone, 'Post');
  await fillFields(phone, {'Your post': '  <b>Hello</b>  '});
  await tapButton(phone, 'Post to the Wall');
  await publishDraft(phone, 'Agree and post');
  await expectText(phone, '<b>Hello</b>');
});

test('500 keycap emoji are posted, and 501 are refused', async ({
  openPhone,
  backend,
  member,
}) => {
  const phone = await openDraft({openPhone, backend, member});
  await fillFields(phone, {'Your post': KEYCAP.repeat(501)});
  await expectText(phone, 'Remove 1 character.');
  await expect(findButton(phone, 'Post to the Wall')).toBeDisabled();

  await fillFields(phone, {'Your post': KEYCAP.repeat(500)});
  await publishDraft(phone);
});

test('a rotated 4032 × 3024 photo is posted upright at 1200 × 1600 without EXIF', async ({
  openPhone,
  backend,
  member,
}) => {
  const photo = createJpegFile(
    4032,
    3024,
    x => (x < 0.5 ? RED : BLUE),
    ROTATED_GPS_EXIF,
  );
  await publishDraft(await openDraft({openPhone, backend, member}, photo));

  const stored = jpeg.decode(readFileSync(listMediaFiles()[0]));
  expect([stored.width, stored.height]).toEqual([1200, 1600]);
  expect(readPrimaryColor(stored, 1100, 100)).toEqual(RED);
  expect(stored.exifBuffer).toBeUndefined();
});

test('a small photo is not enlarged', async ({openPhone, backend, member}) => {
  await publishDraft(
    await openDraft({openPhone, backend, member}, SMALL_PHOTO),
  );
  expect(jpeg.decode(readFileSync(listMediaFiles()[0])).width).toBe(80);
});

test('a photo over 10 MB is refused', async ({openPhone, backend, member}) => {
  const phone = await openDraft({openPhone, backend, member});
  await chooseFile(phone, 'Add a photo', {
    ...SMALL_PHOTO,
    buffer: Buffer.concat([SMALL_PHOTO.buffer], 10 * 1024 * 1024 + 1),
  });
  await expectText(phone, /over 10 MB/);
});

test('a booth photo is posted and opens full screen', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({user: member, path: '/booth'});
  await tapButton(phone, 'Take photo');
  await tapButton(phone, 'Post to the Wall');
  await fillFields(phone, {'Your post': 'From the booth'});
  await tapButton(phone, 'Post to the Wall');
  await publishDraft(phone, 'Agree and post');
  await tapButton(phone, 'View photo by Maya Okafor');
  await expectImage(phone, 'Photo by Maya Okafor');
});

test('a failed upload keeps the draft for the next try', async ({
  openPhone,
  backend,
  member,
}) => {
  const phone = await openDraft({openPhone, backend, member}, SMALL_PHOTO);
  await phone.route('**/dev-api/media/**', route => route.abort(), {times: 1});
  await tapButton(phone, 'Post to the Wall');
  await expectText(phone, /^The photo didn’t upload/);
  await publishDraft(phone);
  expect(listMediaFiles()).toHaveLength(1);
});

for (const lostPart of ['request', 'response']) {
  test(`a post whose ${lostPart} is lost is stored once, with one file`, async ({
    openPhone,
    backend,
    member,
  }) => {
    const phone = await openDraft({openPhone, backend, member}, SMALL_PHOTO);
    await loseNextCall(phone, 'createPost', lostPart);
    await tapButton(phone, 'Post to the Wall');

    await publishDraft(phone, 'Retry post');

    expect(await listFieldValues(backend, 'posts', 'text')).toEqual([
      'What a night',
    ]);
    expect(listMediaFiles()).toHaveLength(1);
  });
}

test('a refused post keeps its text and leaves no file', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await backend.call(venue.staff, 'saveBlockedWords', {
    add: ['night'],
    remove: [],
  });
  const phone = await openDraft({openPhone, backend, member}, SMALL_PHOTO);
  await tapButton(phone, 'Post to the Wall');
  await expectText(phone, /house rules don’t allow/);
  await expect(findField(phone, 'Your post')).toHaveValue('What a night');
  expect(listMediaFiles()).toEqual([]);
});

test('at the hourly limit, Compose says when posting reopens', async ({
  openPhone,
  backend,
  member,
}) => {
  for (let index = 0; index < 10; index++) {
    await backend.call(member, 'createPost', {
      postId: `post-${index}`,
      text: 'Hi',
    });
  }
  const phone = await openDraft({openPhone, backend, member});
  await tapButton(phone, 'Post to the Wall');
  await expectText(phone, /Posting reopens at \d+:\d\d [AP]M\.$/);
});
