import {expect} from '@playwright/test';
import {readOutbox} from '../../dev/functions/outbox';
import {stackSettings} from '../support/stack';
import {listFieldValues} from './support/documents';
import {saveForm} from './support/editor';
import {test} from './support/fixtures';
import {grantPoints} from './support/rewards';
import {
  expectNoText,
  expectText,
  fillFields,
  findButton,
  findByRole,
  findField,
  signOut,
  tapButton,
} from './support/screen';

const SETTINGS_PATH = '/settings/notifications';

const setCategory = async (phone, label, isOn) => {
  await findByRole(phone, 'switch', label).click();
  await expect(findByRole(phone, 'switch', label)).toBeChecked({checked: isOn});
};

const listRegisteredUserIds = backend =>
  listFieldValues(backend, 'pushRegistrations', 'userId');

const openOptedInPhone = async (openPhone, backend, user, label) => {
  const phone = await openPhone({user, path: SETTINGS_PATH});
  await setCategory(phone, label, true);
  await expect.poll(() => listRegisteredUserIds(backend)).toContain(user.id);
  return phone;
};

const sendAnnouncement = async (backend, venue, fields) => {
  const announcementId = await venue.createContent('announcements', {
    body: 'Details',
    ...fields,
  });
  await backend.call(venue.staff, 'sendAnnouncement', {announcementId});
  return announcementId;
};

test('check 12: an announcement reaches the member who opted in, not the one who opted out', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const optedOutPhone = await openOptedInPhone(
    openPhone,
    backend,
    await backend.createUser({displayName: 'Quiet Fan'}),
    'Announcements',
  );
  await setCategory(optedOutPhone, 'Rewards', true);
  await setCategory(optedOutPhone, 'Announcements', false);
  const optedInPhone = await openOptedInPhone(
    openPhone,
    backend,
    member,
    'Announcements',
  );
  const staffPhone = await openPhone({
    user: venue.staff,
    path: '/manage/announcements',
  });
  await tapButton(staffPhone, 'New announcement');
  await fillFields(staffPhone, {
    Title: 'Late kitchen',
    Message: 'Bites until the encore.',
  });
  await saveForm(staffPhone, 'Save');

  await tapButton(staffPhone, 'Send Late kitchen');
  await tapButton(staffPhone, 'Send announcement');

  await tapButton(optedInPhone, /^Late kitchen/);
  await expect(
    findByRole(optedInPhone, 'heading', 'Late kitchen'),
  ).toBeVisible();
  await expectText(staffPhone, 'Reached 1 member by push');
  expect(readOutbox(stackSettings, 'push').map(entry => entry.userId)).toEqual([
    member.id,
  ]);
});

test('a rewards push opens Me', async ({openPhone, backend, venue, member}) => {
  const phone = await openOptedInPhone(openPhone, backend, member, 'Rewards');
  await grantPoints(backend, venue.staff, member, 25);
  await tapButton(phone, /^\+25 points/);
  await expectText(phone, 'Show my QR');
});

test('"Tell fans" sends a push that opens the show', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const eventId = await venue.createEvent({title: 'Late Checkout'});
  const memberPhone = await openOptedInPhone(
    openPhone,
    backend,
    member,
    'Events',
  );
  const staffPhone = await openPhone({
    user: venue.staff,
    path: `/manage/events/edit?id=${eventId}`,
  });
  await tapButton(staffPhone, 'Tell fans');
  await tapButton(staffPhone, 'Send notification');
  await tapButton(memberPhone, /^Late Checkout/);
  await expect(
    findByRole(memberPhone, 'heading', 'Late Checkout'),
  ).toBeVisible();
});

test('a tapped announcement opens from a cold start', async ({
  openPhone,
  backend,
  venue,
}) => {
  const id = await sendAnnouncement(backend, venue, {title: 'Late kitchen'});
  const phone = await openPhone({
    device: {tappedTarget: {type: 'announcement', id}},
  });
  await expect(findByRole(phone, 'heading', 'Late kitchen')).toBeVisible();
});

test('the bell counts unread announcements, without VIP ones for a standard member', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await sendAnnouncement(backend, venue, {title: 'For everyone'});
  await sendAnnouncement(backend, venue, {title: 'For VIPs', audience: 'vip'});
  const phone = await openPhone({user: member});
  await tapButton(phone, 'Announcements, 1 unread');
  await expectText(phone, 'For everyone');
  await expectNoText(phone, 'For VIPs');
  await tapButton(phone, 'Back');
  await expect(findButton(phone, 'Announcements')).toBeVisible();
});

test('signing out unregisters the phone', async ({
  openPhone,
  backend,
  member,
}) => {
  const phone = await openOptedInPhone(openPhone, backend, member, 'Events');
  await phone.goto('/me');
  await signOut(phone);
  await expect.poll(() => listRegisteredUserIds(backend)).toEqual([]);
});

test('the app asks about notifications once, after the first points', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  await grantPoints(backend, venue.staff, member, 25);
  const phone = await openPhone({user: member, path: '/me'});
  await tapButton(phone, 'Not now');
  await phone.reload();
  await expectText(phone, '+25');
  await expectNoText(phone, 'Not now');
});

test('the settings say when the phone blocks notifications', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({
    user: member,
    path: SETTINGS_PATH,
    device: {blockedPermissions: ['notifications']},
  });
  await expectText(phone, /^Your phone is blocking notifications/);
});

test.describe('without media or push, as in a release', () => {
  const device = {hasVendors: false};

  test('the settings say that no push is sent', async ({openPhone, member}) => {
    const phone = await openPhone({user: member, path: SETTINGS_PATH, device});
    await expectText(phone, /doesn’t send push notifications/);
  });

  test('posts are text only', async ({openPhone, member}) => {
    const phone = await openPhone({user: member, path: '/compose', device});
    await expect(findField(phone, 'Your post')).toBeVisible();
    await expectNoText(phone, 'Add a photo');
  });

  test('an event takes a pasted picture address and offers no "Tell fans"', async ({
    openPhone,
    backend,
    venue,
  }) => {
    const eventId = await venue.createEvent({title: 'Late Checkout'});
    const phone = await openPhone({
      user: venue.staff,
      path: `/manage/events/edit?id=${eventId}`,
      device,
    });
    await fillFields(phone, {
      'Picture address': 'https://images.example.com/a.jpg',
    });
    await expectNoText(phone, 'Tell fans');
    await saveForm(phone, 'Save event');
    expect(await listFieldValues(backend, 'events', 'imageUrl')).toEqual([
      'https://images.example.com/a.jpg',
    ]);
  });
});
