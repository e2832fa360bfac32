import {expect} from '@playwright/test';
import {listFieldValues, readDocument} from './support/documents';
import {test} from './support/fixtures';
import {loseNextCall, recordCalls, setOffline} from './support/network';
import {
  grantPoints,
  streamScreenToCamera,
  openMemberSheet,
  openScanner,
  tapKeys,
  typeShortCode,
} from './support/rewards';
import {
  expectImage,
  expectNoText,
  expectText,
  findButton,
  tapButton,
  tapTab,
} from './support/screen';

const DRAFT_PERK = {name: 'House draft', costPoints: 50};

test('check 6: a purchase of 25.40 gives the scanned member 25 points', async ({
  openPhone,
  venue,
  member,
}) => {
  const staffPhone = await openScanner(openPhone, venue.staff);
  const memberPhone = await openPhone({user: member, path: '/me'});
  await tapButton(memberPhone, 'Show my QR');

  await streamScreenToCamera(memberPhone, staffPhone);
  await tapKeys(staffPhone, '25.40');
  await tapButton(staffPhone, 'Award 25 points');

  await expectImage(staffPhone, 'Balance from 0 to 25');
  await expectText(memberPhone, '$25.40 at the bar, just now');
  await tapButton(memberPhone, 'Close');
  await expectImage(memberPhone, 'Balance: 25 points');
  await expectText(memberPhone, '+25');
});

test('check 7: a code displayed two minutes ago is expired', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const staffPhone = await openScanner(openPhone, venue.staff);
  const memberPhone = await openPhone({user: member, path: '/qr'});
  await expectImage(memberPhone, 'Your member QR code');
  const {docs} = await backend.context.db.collection('qrTokens').get();
  await Promise.all(
    docs.map(doc =>
      doc.ref.update({
        expiresAt: new Date(doc.get('expiresAt').toMillis() - 120_000),
      }),
    ),
  );

  await streamScreenToCamera(memberPhone, staffPhone);

  await expectText(staffPhone, 'Code expired, ask the guest to refresh');
  expect(await listFieldValues(backend, 'pointTxns', 'points')).toEqual([]);
});

test('check 8: a 50-point perk is refused on a balance of 40', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await venue.createContent('perks', DRAFT_PERK, 'draft');
  await grantPoints(backend, venue.staff, member, 40);

  const staffPhone = await openMemberSheet(
    {openPhone, backend, venue, member},
    'draft',
  );

  await expectText(staffPhone, 'Needs 10 more points');
  await expect(findButton(staffPhone, 'Choose a perk')).toBeDisabled();
  expect(await readDocument(backend, 'users', member.id)).toMatchObject({
    pointsBalance: 40,
  });
});

test('check 8: the server refuses a perk when the balance fell to 40 after the scan', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await venue.createContent('perks', DRAFT_PERK, 'draft');
  await grantPoints(backend, venue.staff, member, 90);
  const staffPhone = await openMemberSheet(
    {openPhone, backend, venue, member},
    'draft',
  );
  await expectText(staffPhone, '90 points');
  const scanId = await backend.scanMember(venue.staff, member);
  await backend.call(venue.staff, 'redeemPerk', {scanId, perkId: 'draft'});

  await tapButton(staffPhone, 'Redeem for 50 points');

  await expectText(staffPhone, 'Not enough points for this perk.');
  expect(await readDocument(backend, 'users', member.id)).toMatchObject({
    pointsBalance: 40,
  });
});

test('check 9: 20 points on a lifetime of 990 make the member VIP', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 500, 490);
  const staffPhone = await openScanner(openPhone, venue.staff);
  const memberPhone = await openPhone({
    user: member,
    path: '/qr',
    reducedMotion: 'no-preference',
  });

  await streamScreenToCamera(memberPhone, staffPhone);
  await tapTab(staffPhone, 'Points');
  await tapKeys(staffPhone, '20');
  await tapButton(staffPhone, 'Award 20 points');

  await expectText(staffPhone, 'Maya just reached VIP');
  await expectText(memberPhone, 'You’re VIP, Maya');
  await expectText(memberPhone, 'VIP member');
});

test('a perk that the member picked takes one tap', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await venue.createContent('perks', DRAFT_PERK);
  await grantPoints(backend, venue.staff, member, 60);
  const staffPhone = await openScanner(openPhone, venue.staff);
  const memberPhone = await openPhone({user: member, path: '/perks'});
  await tapButton(memberPhone, /House draft/);
  await expectText(memberPhone, 'Staff will redeem it for 50 points.');

  await streamScreenToCamera(memberPhone, staffPhone);
  await tapButton(staffPhone, 'Redeem for 50 points');

  await expectImage(memberPhone, 'Balance: 10 points');
});

test('one scan allows an award and then a redemption', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await venue.createContent('perks', DRAFT_PERK);
  const phone = await openMemberSheet({openPhone, backend, venue, member});
  await tapKeys(phone, '60');
  await tapButton(phone, 'Award 60 points');

  await tapButton(phone, 'Redeem a perk');
  await phone.getByRole('radio', {name: 'House draft'}).click();
  await tapButton(phone, 'Redeem for 50 points');

  await expectImage(phone, 'Balance from 60 to 10');
});

test('a mistyped award is undone and entered again without a new scan', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openMemberSheet({openPhone, backend, venue, member});
  await tapKeys(phone, '254');
  await tapButton(phone, 'Award 254 points');

  await tapButton(phone, 'Undo award');
  await tapButton(phone, 'Take back 254 points');
  await tapButton(phone, 'Award points');
  await tapKeys(phone, '25');
  await tapButton(phone, 'Award 25 points');

  await expectImage(phone, 'Balance from 0 to 25');
});

test('a purchase of 620 shows the cap before it is confirmed', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openMemberSheet({openPhone, backend, venue, member});
  await tapKeys(phone, '620');
  await expectText(phone, 'Capped at 500');
  await expect(findButton(phone, 'Award 500 points')).toBeEnabled();
});

test('a code that stays in view after "Scan next" is scanned once', async ({
  openPhone,
  venue,
  member,
}) => {
  const staffPhone = await openScanner(openPhone, venue.staff);
  const scanInputs = recordCalls(staffPhone, 'scanToken');
  await streamScreenToCamera(
    await openPhone({user: member, path: '/qr'}),
    staffPhone,
  );
  await tapKeys(staffPhone, '25');
  await tapButton(staffPhone, 'Award 25 points');

  // The delay outlasts the button's double-tap guard.
  await findButton(staffPhone, 'Scan next').click({delay: 450});
  await expectText(staffPhone, /^Last scan/);
  await staffPhone.waitForTimeout(600);

  expect(scanInputs.filter(input => input.token)).toHaveLength(1);
  await expectNoText(staffPhone, /expired/);
});

test('a typed code is accepted in lower case with a space', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openScanner(openPhone, venue.staff, {
    device: {blockedPermissions: ['camera']},
  });
  await expectText(phone, 'Turn on your camera');
  const {shortCode} = await backend.call(member, 'issueQrToken');

  await typeShortCode(
    phone,
    `${shortCode.slice(0, 3)} ${shortCode.slice(3)}`.toLowerCase(),
  );

  await expectText(phone, 'Maya Okafor');
});

test('opening the scanner warms the award function', async ({
  openPhone,
  venue,
}) => {
  const phone = await openPhone({user: venue.staff});
  const awardInputs = recordCalls(phone, 'awardPoints');
  await tapButton(phone, 'Scan a member');
  await expect.poll(() => awardInputs).toEqual(['warm-up']);
});

for (const lostPart of ['request', 'response']) {
  test(`a scan whose ${lostPart} is lost succeeds on Retry`, async ({
    openPhone,
    venue,
    member,
  }) => {
    const staffPhone = await openScanner(openPhone, venue.staff);
    await loseNextCall(staffPhone, 'scanToken', lostPart);
    await streamScreenToCamera(
      await openPhone({user: member, path: '/qr'}),
      staffPhone,
    );

    await tapButton(staffPhone, 'Retry');

    await expectText(staffPhone, 'Maya Okafor');
  });

  test(`an award whose ${lostPart} is lost counts once after Retry`, async ({
    openPhone,
    backend,
    venue,
    member,
  }) => {
    const phone = await openMemberSheet({openPhone, backend, venue, member});
    await tapKeys(phone, '25.40');
    await loseNextCall(phone, 'awardPoints', lostPart);
    await tapButton(phone, 'Award 25 points');
    await expectText(phone, /^No answer yet/);
    await expectText(phone, '$25.40');

    await tapButton(phone, 'Retry');

    await expectImage(phone, 'Balance from 0 to 25');
    expect(await listFieldValues(backend, 'pointTxns', 'points')).toEqual([25]);
  });
}

test('an unanswered award is settled after a restart', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openMemberSheet({openPhone, backend, venue, member});
  await tapKeys(phone, '25');
  await loseNextCall(phone, 'awardPoints', 'request');
  await tapButton(phone, 'Award 25 points');
  await expectText(phone, /^No answer yet/);

  await phone.goto('/me');
  await tapButton(phone, 'Settle it');

  await expectImage(phone, 'Balance from 0 to 25');
});

test('an award to a server that never answers ends in Retry', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openMemberSheet({openPhone, backend, venue, member});
  await tapKeys(phone, '25');
  await phone.route('**/awardPoints', () => {});

  await tapButton(phone, 'Award 25 points');

  await expect(findButton(phone, 'Retry')).toBeEnabled();
});

test('awarding is disabled offline and keeps the amount', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openMemberSheet({openPhone, backend, venue, member});
  await tapKeys(phone, '25');

  await setOffline(phone, true);
  await expectText(phone, 'You’re offline. Points need a connection.');
  await expect(findButton(phone, 'Award 25 points')).toBeDisabled();

  await setOffline(phone, false);
  await tapButton(phone, 'Award 25 points');
  await expectImage(phone, 'Balance from 0 to 25');
});

test('scanning is disabled offline', async ({openPhone, venue}) => {
  const phone = await openScanner(openPhone, venue.staff);
  await setOffline(phone, true);
  await expectText(phone, 'You’re offline. Scanning needs a connection.');
  await expect(findButton(phone, 'Type code')).toBeDisabled();
});
