import {execFileSync} from 'node:child_process';
import {expect} from '@playwright/test';
import {installFakeWebcam} from '../../dev/stack/fakeWebcam';
import {PROJECT_ID} from '../../dev/stackSettings';
import {test} from './support/fixtures';
import {
  grantPoints,
  streamScreenToCamera,
  readShortCode,
  tapKeys,
  typeShortCode,
} from './support/rewards';
import {
  expectImage,
  expectNoText,
  expectText,
  fillFields,
  findByRole,
  tapButton,
} from './support/screen';

test('day one: first staff member, a colleague, an award, an undo and a removal', async ({
  openPhone,
  backend,
  member,
}) => {
  const ownerPhone = await openPhone({path: '/me', prepare: installFakeWebcam});
  const colleague = await backend.createUser({displayName: 'Alex Kim'});
  const colleaguePhone = await openPhone({user: colleague, path: '/me'});

  await test.step('the operator makes the owner staff', async () => {
    await tapButton(ownerPhone, 'Create account');
    await fillFields(ownerPhone, {
      'Display name': 'Olive Owner',
      Email: 'owner@example.com',
      Password: 'a long password',
    });
    await tapButton(ownerPhone, 'Create account');
    await tapButton(ownerPhone, 'Show my QR');
    const codeParts = (await readShortCode(ownerPhone)).split(' ');
    execFileSync('npm', [
      'run',
      'grant-staff',
      '--',
      '--project',
      PROJECT_ID,
      ...codeParts,
    ]);
    await tapButton(ownerPhone, 'Close');
    await expectText(ownerPhone, 'Get ready to open');
  });

  await test.step('the owner adds a colleague by QR', async () => {
    await tapButton(ownerPhone, 'Team');
    await tapButton(ownerPhone, 'Add a colleague');
    await tapButton(colleaguePhone, 'Show my QR');
    await streamScreenToCamera(colleaguePhone, ownerPhone);
    await tapButton(ownerPhone, 'Add to the team');
    await tapButton(colleaguePhone, 'Close');
    await expectImage(colleaguePhone, 'Points given: 0');
  });

  await test.step('the colleague awards and undoes', async () => {
    await tapButton(colleaguePhone, /^Scan/);
    await typeShortCode(
      colleaguePhone,
      (
        await backend.call(member, 'issueQrToken')
      ).shortCode,
    );
    await tapKeys(colleaguePhone, '25');
    await tapButton(colleaguePhone, 'Award 25 points');
    await tapButton(colleaguePhone, 'Undo award');
    await tapButton(colleaguePhone, 'Take back 25 points');
    await expectImage(colleaguePhone, 'Balance from 25 to 0');
  });

  await test.step('the removed colleague loses the scanner and is refused', async () => {
    await tapButton(ownerPhone, 'Remove Alex Kim');
    await tapButton(ownerPhone, 'Remove from the team');
    await expectText(colleaguePhone, 'Show my QR');
    const callWithOldToken = backend.call(
      {...colleague, hasStaffClaim: true},
      'listStaff',
    );
    await expect(callWithOldToken).rejects.toMatchObject({
      reason: 'staff-only',
    });
  });
});

test('an undo from the ledger appears in the member’s history in plain words', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 254);
  const staffPhone = await openPhone({user: venue.staff, path: '/ledger'});
  await tapButton(staffPhone, 'Undo +254 points for Maya Okafor');
  await fillFields(staffPhone, {'Reason (optional)': 'Typed 254 for 25.40'});
  await tapButton(staffPhone, 'Take back 254 points');

  const memberPhone = await openPhone({user: member, path: '/me'});
  await expectText(memberPhone, 'Award undone by staff');
  await expectText(memberPhone, /Typed 254 for 25.40/);
});

test('"Tonight so far" updates live, net of undos', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openPhone({user: venue.staff, path: '/me'});
  await grantPoints(backend, venue.staff, member, 500);
  const scanId = await backend.scanMember(venue.staff, member);
  const {txnId} = await backend.call(venue.staff, 'awardPoints', {
    scanId,
    points: 500,
  });
  await expectImage(phone, 'New VIPs: 1');

  await backend.call(venue.staff, 'undoPointTxn', {txnId});

  await expectImage(phone, 'Points given: 500');
  await expectImage(phone, 'New VIPs: 0');
});

test('the ledger flags the sixth award to one member', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 1, 1, 1, 1, 1);
  const phone = await openPhone({user: venue.staff, path: '/ledger'});
  await expectImage(phone, 'Points given: 5');
  await expectNoText(phone, /gave Maya/);

  await grantPoints(backend, venue.staff, member, 1);

  await expectText(
    phone,
    'Sam Ortiz gave Maya Okafor 6 awards, 6 points in all.',
  );
});

test('the ledger flags more than 1,000 points to one member', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 500, 500, 1);
  const phone = await openPhone({user: venue.staff, path: '/ledger'});
  await expectText(
    phone,
    'Sam Ortiz gave Maya Okafor 3 awards, 1,001 points in all.',
  );
});

test('the ledger filters by staff member', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const colleague = await backend.createUser({
    displayName: 'Alex Kim',
    isStaff: true,
  });
  await grantPoints(backend, venue.staff, member, 11);
  await grantPoints(backend, colleague, member, 22);
  const phone = await openPhone({user: venue.staff, path: '/ledger'});

  await findByRole(phone, 'checkbox', /^Alex Kim 22 points/).click();

  await expectNoText(phone, '+11');
  await expectText(phone, '+22');
});
