import {seedTestLogins} from '../../dev/demo/seed';
import {TEST_LOGINS} from '../../dev/logins';
import {stackSettings} from '../support/stack';
import {test} from './support/fixtures';
import {tapKeys} from './support/rewards';
import {
  expectText,
  fillFields,
  findByRole,
  signOut,
  tapButton,
} from './support/screen';

const openWorkbench = async openPhone => {
  await seedTestLogins(stackSettings);
  const page = await openPhone({
    path: '/workbench',
    viewport: {width: 1300, height: 1000},
  });
  return {
    page,
    memberPhone: page.frameLocator('[name=member]'),
    staffPhone: page.frameLocator('[name=staff]'),
  };
};

test('the workbench’s staff camera reads the other phone', async ({
  openPhone,
}) => {
  const {memberPhone, staffPhone} = await openWorkbench(openPhone);
  await tapButton(memberPhone, 'Show my QR');
  await tapButton(staffPhone, /^Scan/);
  await tapKeys(staffPhone, '25');
  await tapButton(staffPhone, 'Award 25 points');
  await expectText(memberPhone, '+25 points');
});

test('a link in the workbench’s mail outbox signs the phone in', async ({
  openPhone,
}) => {
  const {page, memberPhone} = await openWorkbench(openPhone);
  await signOut(memberPhone);
  await fillFields(memberPhone, {Email: TEST_LOGINS.vip.email});
  await tapButton(memberPhone, 'Email me a magic link');
  await findByRole(page, 'link', 'Open on the member’s phone').click();
  await expectText(memberPhone, TEST_LOGINS.vip.displayName);
});
