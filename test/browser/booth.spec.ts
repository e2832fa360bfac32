import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import jpeg from 'jpeg-js';
import {storeMediaFile} from '../../dev/stack/devApi';
import {installFakeWebcam, showToWebcam} from '../../dev/stack/fakeWebcam';
import {setDeviceState} from '../../dev/stack/phones';
import {shiftDate} from '../../domain/time/dates';
import {stackSettings} from '../support/stack';
import {saveForm} from './support/editor';
import {test} from './support/fixtures';
import {
  BLUE,
  createJpegFile,
  createPngFile,
  GREEN,
  readPrimaryColor,
  RED,
  TRANSPARENT,
} from './support/images';
import {setOffline} from './support/network';
import {
  chooseFile,
  expectImage,
  expectText,
  fillFields,
  findButton,
  findByRole,
  readDeviceState,
  swipeLeft,
  tapButton,
  tapTab,
} from './support/screen';

const TOP_LEFT_OVERLAY = createPngFile(300, 400, (x, y) =>
  x < 0.25 && y < 0.25 ? RED : TRANSPARENT,
);
const GREEN_LEFT_SCENE = createPngFile(390, 844, x => (x < 0.5 ? GREEN : BLUE));

const createOverlay = async (venue, fields) => {
  const imageUrl = await storeMediaFile(
    stackSettings,
    `${venue.staff.id}/overlay.png`,
    TOP_LEFT_OVERLAY.buffer,
  );
  await venue.createContent('overlays', {imageUrl, ...fields});
};

const captureAndSave = async phone => {
  await expectImage(phone, 'Viewfinder, Corner frame');
  await showToWebcam(phone, GREEN_LEFT_SCENE.buffer);
  await phone.locator('video').evaluate(async video => {
    for (let frameCount = 0; frameCount < 4; frameCount++) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    }
  });
  await tapButton(phone, 'Take photo');
  const whenSaved = phone.waitForEvent('download');
  await tapButton(phone, 'Save');
  const photo = jpeg.decode(readFileSync(await (await whenSaved).path()));
  return {
    size: [photo.width, photo.height],
    topLeft: readPrimaryColor(photo, 100, 100),
    topRight: readPrimaryColor(photo, 1100, 100),
    bottomLeft: readPrimaryColor(photo, 100, 1500),
  };
};

/** The front camera mirrors the scene, but never the overlay. */
const EXPECTED_PHOTO = {
  size: [1200, 1600],
  topLeft: RED,
  topRight: GREEN,
  bottomLeft: BLUE,
};

test('check 4: a saved photo has the overlay’s pixels over the camera’s', async ({
  openPhone,
  venue,
}) => {
  const staffPhone = await openPhone({
    user: venue.staff,
    path: '/manage/overlays/edit',
  });
  await fillFields(staffPhone, {Name: 'Corner'});
  await chooseFile(staffPhone, 'Choose overlay', TOP_LEFT_OVERLAY);
  await saveForm(staffPhone, 'Save overlay');

  const phone = await openPhone({path: '/booth', prepare: installFakeWebcam});

  expect(await captureAndSave(phone)).toEqual(EXPECTED_PHOTO);
});

test('check 4: the booth saves with its overlay offline after a restart', async ({
  openPhone,
  venue,
}) => {
  await createOverlay(venue, {name: 'Corner'});
  const phone = await openPhone({path: '/booth', prepare: installFakeWebcam});
  await expectText(phone, 'Corner');
  await setOffline(phone, true);
  await phone.route('**/dev-api/**', route => route.abort());
  await phone.reload();

  expect(await captureAndSave(phone)).toEqual(EXPECTED_PHOTO);
});

test('check 5: a denied camera shows the explainer and the settings button', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    path: '/booth',
    device: {blockedPermissions: ['camera']},
  });
  await expectText(phone, 'Turn on your camera');
  await tapButton(phone, 'Open Settings');
  await expect(findButton(phone, /^Phone settings/)).toBeVisible();
});

test('the booth recovers on return from Settings', async ({openPhone}) => {
  const phone = await openPhone({
    path: '/booth',
    device: {blockedPermissions: ['camera']},
  });
  await expectText(phone, 'Turn on your camera');
  await setDeviceState(phone, {blockedPermissions: []});
  await expectImage(phone, 'Viewfinder, Plain frame');
});

test('a denied gallery shows an error and still shares', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    path: '/booth',
    device: {blockedPermissions: ['gallery']},
  });
  await tapButton(phone, 'Take photo');
  await tapButton(phone, 'Save');
  await expectText(phone, /^Couldn’t save/);
  await tapButton(phone, 'Share');
  await expect(findButton(phone, /^Share sheet/)).toBeVisible();
});

test('only active overlays within their dates are offered', async ({
  openPhone,
  venue,
}) => {
  await createOverlay(venue, {name: 'Inactive', active: false});
  await createOverlay(venue, {
    name: 'Ended',
    validTo: shiftDate(venue.tonight, -1),
  });
  await createOverlay(venue, {
    name: 'Future',
    validFrom: shiftDate(venue.tonight, 1),
  });
  await createOverlay(venue, {
    name: 'One night',
    validFrom: venue.tonight,
    validTo: venue.tonight,
  });
  const phone = await openPhone({path: '/booth'});
  await expect(phone.getByRole('radio')).toHaveText(['Plain', 'One night']);
});

test('a swipe on the viewfinder changes the overlay', async ({
  openPhone,
  venue,
}) => {
  await createOverlay(venue, {name: 'First'});
  await createOverlay(venue, {name: 'Second'});
  const phone = await openPhone({path: '/booth'});
  await expect(phone.getByRole('radio')).toHaveCount(3);
  await swipeLeft(phone, findByRole(phone, 'img', 'Viewfinder, First frame'));
  await expectImage(phone, 'Viewfinder, Second frame');
});

test('the timer counts down to the photo', async ({openPhone}) => {
  const phone = await openPhone({path: '/booth'});
  await tapButton(phone, 'Timer off');
  await tapButton(phone, 'Take photo');
  await expect(findButton(phone, 'Cancel timer')).toBeVisible();
  await expectText(phone, 'Looking good');
});

test('the camera runs only while the booth is in front', async ({
  openPhone,
}) => {
  const phone = await openPhone({path: '/booth'});
  await expect
    .poll(() => readDeviceState(phone))
    .toMatchObject({activeCameraCount: 1});
  await tapTab(phone, 'Wall');
  await expect
    .poll(() => readDeviceState(phone))
    .toMatchObject({activeCameraCount: 0});
});

const UNUSABLE_OVERLAYS = [
  {
    fault: 'a JPEG',
    file: createJpegFile(30, 40, () => RED),
    message: /isn’t a PNG/,
  },
  {
    fault: 'opaque',
    file: createPngFile(30, 40, () => RED),
    message: /has no transparency/,
  },
  {
    fault: 'square',
    file: createPngFile(40, 40, () => TRANSPARENT),
    message: /40 × 40\. Make it 3:4/,
  },
];

for (const {fault, file, message} of UNUSABLE_OVERLAYS) {
  test(`an overlay that is ${fault} gets a message that says what to change`, async ({
    openPhone,
    venue,
  }) => {
    const phone = await openPhone({
      user: venue.staff,
      path: '/manage/overlays/edit',
    });
    await chooseFile(phone, 'Choose overlay', file);
    await expectText(phone, message);
  });
}
