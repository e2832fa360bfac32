import {expect} from '@playwright/test';
import {PNG} from 'pngjs';
import {test} from './support/fixtures';
import {setOffline, stallBackend} from './support/network';
import {
  grantPoints,
  streamScreenToCamera,
  openScanner,
  readShortCode,
  SHORT_CODE_PATTERN,
} from './support/rewards';
import {
  expectImage,
  expectNoText,
  expectText,
  findByRole,
  findText,
  readDeviceState,
  tapButton,
} from './support/screen';

test('in the dark theme, the QR is black on white with a four-module margin', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({
    user: member,
    path: '/qr',
    colorScheme: 'dark',
  });
  const {width, data} = PNG.sync.read(
    await findByRole(phone, 'img', 'Your member QR code').screenshot(),
  );
  const diagonal = Array.from(
    {length: width},
    (_, index) => data[(index * width + index) * 4],
  );

  // The diagonal crosses the margin, then the finder pattern's one-module border.
  const marginSize = diagonal.indexOf(0);
  const moduleSize = diagonal.indexOf(255, marginSize) - marginSize;
  expect(new Set(diagonal.slice(0, marginSize))).toEqual(new Set([255]));
  expect(marginSize).toBeGreaterThanOrEqual(4 * moduleSize);
});

test('the QR of a small phone in the dark theme decodes', async ({
  openPhone,
  venue,
  member,
}) => {
  const staffPhone = await openScanner(openPhone, venue.staff);
  const memberPhone = await openPhone({
    user: member,
    path: '/qr',
    colorScheme: 'dark',
    viewport: {width: 320, height: 568},
  });
  await streamScreenToCamera(memberPhone, staffPhone);
  await expectText(staffPhone, 'Maya Okafor');
});

test('My QR raises the brightness until it closes', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({user: member});
  await tapButton(phone, 'My QR');
  await expect
    .poll(() => readDeviceState(phone))
    .toMatchObject({brightness: 1});
  await tapButton(phone, 'Close');
  await expect
    .poll(() => readDeviceState(phone))
    .toMatchObject({brightness: 0.3});
});

test('the code refreshes after 60 s on a phone whose clock is 10 minutes fast', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({
    user: member,
    path: '/qr',
    prepare: page => page.clock.install({time: Date.now() + 600_000}),
  });
  const firstCode = await readShortCode(phone);
  await expectText(phone, /^New code in [3-6]\d s$/);

  await phone.clock.fastForward(60_000);

  await expect(findText(phone, SHORT_CODE_PATTERN)).not.toHaveText(firstCode);
});

test('a scanned code is replaced at once', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openPhone({user: member, path: '/qr'});
  const shortCode = await readShortCode(phone);
  await backend.call(venue.staff, 'scanToken', {shortCode});
  await expect(findText(phone, SHORT_CODE_PATTERN)).not.toHaveText(shortCode);
});

test('Me readies a token, so My QR opens without a request', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({user: member});
  const whenIssued = phone.waitForEvent('requestfinished', request =>
    request.url().endsWith('issueQrToken'),
  );
  await findByRole(phone, 'tab', 'Me').click();
  await whenIssued;
  await stallBackend(phone);

  await tapButton(phone, 'Show my QR');

  await expectImage(phone, 'Your member QR code');
});

test('offline, My QR says why there is no code', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({user: member, path: '/qr'});
  await setOffline(phone, true);
  await expectText(phone, /needs a connection/);
  await expectNoText(phone, SHORT_CODE_PATTERN);
});

test('Perks gives the reason for each perk that is not ready', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await venue.createContent('perks', {name: 'Tote', costPoints: 100});
  await venue.createContent('perks', {
    name: 'Skip the line',
    costPoints: 10,
    minTier: 'vip',
  });
  await grantPoints(backend, venue.staff, member, 70);
  const phone = await openPhone({user: member, path: '/perks'});
  await expectText(phone, '30 points to go');
  await expectText(phone, '930 more lifetime points');
});

test('the history pages back to the first entry', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 77, ...Array(22).fill(1));
  const phone = await openPhone({user: member, path: '/history'});
  await findText(phone, '+1').first().hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    expect(await findText(phone, '+77').count()).toBe(1);
  }).toPass();
});
