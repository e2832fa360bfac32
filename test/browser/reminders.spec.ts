import {expect} from '@playwright/test';
import {shiftDate} from '../../domain/time/dates';
import {toWallClock} from '../../domain/time/zone';
import {test} from './support/fixtures';
import {
  expectText,
  findByRole,
  readDeviceState,
  signIn,
  signOut,
} from './support/screen';

const saveShow = (backend, venue, version, changes = {}) =>
  backend.call(venue.staff, 'saveContent', {
    kind: 'events',
    id: 'show',
    version,
    fields: {
      title: 'Late Checkout',
      night: shiftDate(venue.tonight, 2),
      doors: '20:00',
      starts: '21:30',
      ends: '23:00',
      ...changes,
    },
  });

const findReminderSwitch = phone => findByRole(phone, 'switch', 'Add reminder');

const expectReminderTimes = (phone, venue, times) =>
  expect
    .poll(async () =>
      (await readDeviceState(phone)).scheduledNotifications.map(
        ({triggerAt}) => toWallClock(triggerAt, venue.timeZone).time,
      ),
    )
    .toEqual(times);

test.beforeEach(({backend, venue}) => saveShow(backend, venue, 0));

test('a reminder moves with the doors, and goes when the show is cancelled', async ({
  openPhone,
  backend,
  venue,
  member,
}) => {
  const phone = await openPhone({user: member, path: '/events/show'});
  await findReminderSwitch(phone).click();
  await expectReminderTimes(phone, venue, ['18:00']);

  await saveShow(backend, venue, 1, {doors: '21:00'});
  await expectReminderTimes(phone, venue, ['19:00']);

  await saveShow(backend, venue, 2, {status: 'cancelled'});
  await expectReminderTimes(phone, venue, []);
});

test('a guest is led to sign in, and back to a set reminder', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({path: '/events/show'});
  await findReminderSwitch(phone).click();
  await signIn(phone, member.email);
  await expect(findReminderSwitch(phone)).toBeChecked();
});

test('signing out clears reminders', async ({openPhone, venue, member}) => {
  const phone = await openPhone({user: member, path: '/events/show'});
  await findReminderSwitch(phone).click();
  await expectReminderTimes(phone, venue, ['18:00']);
  await phone.goto('/me');
  await signOut(phone);
  await expectReminderTimes(phone, venue, []);
});

test('with notifications blocked, the reminder stays off and says why', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({
    user: member,
    path: '/events/show',
    device: {blockedPermissions: ['notifications']},
  });
  await findReminderSwitch(phone).click();
  await expectText(phone, 'Allow notifications to get reminders.');
  await expect(findReminderSwitch(phone)).not.toBeChecked();
});

test('a tapped reminder opens its show from a cold start', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    device: {tappedTarget: {type: 'event', id: 'show'}},
  });
  await expect(findByRole(phone, 'heading', 'Late Checkout')).toBeVisible();
});
