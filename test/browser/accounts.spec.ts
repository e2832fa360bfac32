import {expect} from '@playwright/test';
import {readOutbox} from '../../dev/functions/outbox';
import {getOrigin, PROJECT_ID} from '../../dev/stackSettings';
import {stackSettings} from '../support/stack';
import {readDocument} from './support/documents';
import {test} from './support/fixtures';
import {loseNextCall, setOffline} from './support/network';
import {grantPoints} from './support/rewards';
import {
  expectImage,
  expectText,
  fillFields,
  findField,
  signIn,
  signOut,
  tapButton,
} from './support/screen';

const NEW_ACCOUNT = {
  'Display name': 'June L.',
  Email: 'june@example.com',
  Password: 'a long password',
};

const createAccount = async phone => {
  await tapButton(phone, 'Create account');
  await fillFields(phone, NEW_ACCOUNT);
  await tapButton(phone, 'Create account');
};

/** Returns the in-app path of the link that was mailed. */
const requestMagicLink = async (phone, email) => {
  await fillFields(phone, {Email: email});
  await tapButton(phone, 'Email me a magic link');
  await expectText(phone, /^Check .* for your link/);
  return `/magic-link?${/token=\S+/.exec(
    readOutbox(stackSettings, 'mail').at(-1).text,
  )}`;
};

test('a new account stays signed in across a restart', async ({openPhone}) => {
  const phone = await openPhone({path: '/me'});
  await createAccount(phone);
  await expectImage(phone, 'Balance: 0 points');
  await phone.reload();
  await expectText(phone, 'June L.');
});

test('the next sign-in finishes an account whose profile call failed', async ({
  openPhone,
}) => {
  const phone = await openPhone({path: '/me'});
  await loseNextCall(phone, 'createProfile', 'request');
  await createAccount(phone);
  await expectText(phone, /Sign in to finish/);

  await tapButton(phone, 'Back to sign in');
  await tapButton(phone, 'Sign in');
  await fillFields(phone, {'Display name': 'June L.'});
  await tapButton(phone, 'Finish my account');

  await expectImage(phone, 'Balance: 0 points');
});

test('an email signs in whatever its case and padding', async ({
  openPhone,
  backend,
}) => {
  await backend.createUser({displayName: 'A Fan', email: 'fan@example.com'});
  const phone = await openPhone({path: '/me'});
  await signIn(phone, ' Fan@Example.com ');
  await expectText(phone, 'A Fan');
});

test('a wrong password shows inline and leaves a guest', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({path: '/me'});
  await signIn(phone, member.email, 'not the password');
  await expectText(phone, 'Wrong email or password.');
  await expect(findField(phone, 'Email')).toHaveValue(member.email);
});

test('signing in offline shows inline', async ({openPhone, member}) => {
  const phone = await openPhone({path: '/me', device: {isOffline: true}});
  await signIn(phone, member.email);
  await expectText(phone, /couldn’t reach the venue/);
});

test('"Forgot password" sends a reset link', async ({openPhone, member}) => {
  const phone = await openPhone({path: '/me'});
  await tapButton(phone, 'Forgot password?');
  await fillFields(phone, {Email: member.email});
  await tapButton(phone, 'Send reset link');
  await expectText(phone, /a reset link is on its way/);

  const response = await fetch(
    `${getOrigin(
      stackSettings,
      'auth',
    )}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({
      email: member.email,
      requestType: 'PASSWORD_RESET',
    }),
  );
});

test('a magic link creates an account and asks for a display name', async ({
  openPhone,
}) => {
  const phone = await openPhone({path: '/me'});
  await phone.goto(await requestMagicLink(phone, 'new@example.com'));
  await fillFields(phone, {'Display name': 'New Fan'});
  await tapButton(phone, 'Finish my account');
  await expectImage(phone, 'Balance: 0 points');
});

test('a magic link that removes a password offers a new one', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({path: '/me'});
  await phone.goto(await requestMagicLink(phone, member.email));
  await expectText(phone, /we removed the old password/);
  await fillFields(phone, {'New password': 'my new password'});
  await tapButton(phone, 'Save password');

  await signOut(phone);
  await signIn(phone, member.email, 'my new password');
  await expectText(phone, 'Maya Okafor');
});

test('a used magic link shows an inline message', async ({
  openPhone,
  backend,
  member,
}) => {
  const phone = await openPhone({path: '/me'});
  const path = await requestMagicLink(phone, member.email);
  await backend.call(null, 'redeemMagicLink', {
    email: member.email,
    token: path.split('=')[1],
  });
  await phone.goto(path);
  await expectText(phone, /^This link has expired/);
});

test('a magic link opened offline works once the phone is back', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({path: '/me'});
  const path = await requestMagicLink(phone, member.email);
  await setOffline(phone, true);
  await phone.goto(path);
  await expectText(phone, /couldn’t reach the venue/);

  await setOffline(phone, false);
  await tapButton(phone, 'Sign in');
  await expectText(phone, 'You’re in');
});

test('a new display name shows on Me', async ({openPhone, member}) => {
  const phone = await openPhone({user: member, path: '/me'});
  await tapButton(phone, /^Edit profile/);
  await fillFields(phone, {'Display name': '  <b>Maya</b>  O. '});
  await tapButton(phone, 'Save profile');
  await expectText(phone, '<b>Maya</b> O.');
});

test('a profile change made offline is reported and never applied', async ({
  openPhone,
  backend,
  member,
}) => {
  const phone = await openPhone({user: member, path: '/settings/profile'});
  await fillFields(phone, {'Display name': 'Offline Name'});
  await setOffline(phone, true);
  await tapButton(phone, 'Save profile');
  await expectText(phone, /^We couldn’t/);

  await setOffline(phone, false);
  await expect(phone.getByText('You’re offline')).toHaveCount(0);
  expect(await readDocument(backend, 'users', member.id)).toMatchObject({
    displayName: 'Maya Okafor',
  });
});

test('deleting an account removes it and leaves a guest', async ({
  openPhone,
  backend,
  member,
}) => {
  const phone = await openPhone({user: member, path: '/me'});
  await tapButton(phone, 'Settings');
  await tapButton(phone, 'Delete account');
  await tapButton(phone, 'Delete my account');
  await tapButton(phone, 'Delete for good');
  await expectText(phone, 'Come on in');
  expect(await readDocument(backend, 'users', member.id)).toBeNull();
});

test('a second member on the same phone sees nothing of the first', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 321);
  const secondMember = await backend.createUser({displayName: 'Theo Marsh'});
  const phone = await openPhone({user: member, path: '/compose'});
  await fillFields(phone, {'Your post': 'A private draft'});
  await phone.goto('/me');
  await expectText(phone, '+321');

  await signOut(phone);
  await signIn(phone, secondMember.email);

  await expectText(phone, 'No points yet');
  const phoneContents = await phone.evaluate(
    () => JSON.stringify(localStorage) + document.body.textContent,
  );
  expect(phoneContents).not.toMatch(
    new RegExp([member.id, member.email, 'Maya', 'private draft'].join('|')),
  );
});
