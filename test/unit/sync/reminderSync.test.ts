import {beforeEach, expect, jest, test} from '@jest/globals';
import {toWallClock} from '../../../domain/time/zone';
import {buildEvent, VENUE} from '../support/builders';
import {
  launchRuntime,
  runtime,
  saveContent,
  server,
  services,
  signIn,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const EVENT = buildEvent({doors: '20:00'});

const getTriggerTime = ({triggerAt}) =>
  toWallClock(triggerAt, VENUE.timeZone).time;

/** Checks both the stored records and the scheduled notifications. */
const expectReminderTimes = times => {
  expect(runtime.local.reminders.getState().map(getTriggerTime)).toEqual(times);
  expect(
    [...services.notifications.scheduled.values()].map(getTriggerTime),
  ).toEqual(times);
};

beforeEach(async () => {
  await saveContent('events', EVENT);
  await launchRuntime();
  await signIn();
  await runtime.reminderSync.addReminder(EVENT);
});

test('a reminder fires two hours before doors and opens its show', () => {
  expect([...services.notifications.scheduled.values()]).toMatchObject([
    {
      triggerAt: Date.parse('2027-01-15T23:00Z'),
      body: 'Doors open at 8:00 PM at The Copper Room.',
      target: {type: 'event', id: EVENT.id},
    },
  ]);
});

test('adding a reminder twice keeps one', async () => {
  await runtime.reminderSync.addReminder(EVENT);

  expectReminderTimes(['18:00']);
});

test('removing a reminder cancels it', async () => {
  await runtime.reminderSync.removeReminder(EVENT.id);

  expectReminderTimes([]);
});

test('a reminder moves with the doors', async () => {
  await saveContent('events', buildEvent({doors: '21:00'}));

  expectReminderTimes(['19:00']);
});

test.each([{status: 'cancelled'}, {doors: '13:00'}])(
  'an edit to %j drops the reminder',
  async fields => {
    await saveContent('events', buildEvent(fields));

    expectReminderTimes([]);
  },
);

test('deleting the show drops its reminder', async () => {
  server.deleteContent('events', EVENT.id);
  await flushPromises();

  expectReminderTimes([]);
});

test.each([
  ['2027-01-15T23:05Z', ['18:00']],
  ['2027-01-16T01:00Z', []],
])('a sync at %s leaves reminders %j', async (now, times) => {
  jest.setSystemTime(Date.parse(now));

  await launchRuntime();

  expectReminderTimes(times);
});

test('a missing partition cancels nothing while offline', async () => {
  services.storage.entries.delete('catalogue/events-2027-01');
  server.setReachable(false);

  await launchRuntime();

  expectReminderTimes(['18:00']);
});

test('a failed move is retried at the next sync', async () => {
  services.notifications.schedule.mockRejectedValueOnce(new Error('Failed'));
  await saveContent('events', buildEvent({doors: '21:00'}));

  await jest.advanceTimersByTimeAsync(1000);
  await launchRuntime();

  expectReminderTimes(['19:00']);
});

test.each([
  ['a move', () => saveContent('events', buildEvent({doors: '21:00'}))],
  ['an addition', () => runtime.reminderSync.addReminder(EVENT)],
])(
  '%s that completes after a sign-out leaves no reminder',
  async (_, startChange) => {
    delayNextCall(services.notifications.schedule, 1000);
    startChange();
    await flushPromises();

    await runtime.session.signOut();
    await jest.advanceTimersByTimeAsync(1000);

    expectReminderTimes([]);
  },
);

test('a reminder that cannot be scheduled is not stored', async () => {
  services.notifications.schedule.mockRejectedValueOnce(new Error('Failed'));

  await expect(
    runtime.reminderSync.addReminder(buildEvent({id: 'other'})),
  ).rejects.toThrow();

  expectReminderTimes(['18:00']);
});
