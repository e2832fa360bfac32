import {expect, test} from '@jest/globals';
import {findNextEvent, getSetStatuses} from '../../../domain/catalogue/events';
import {getReminderRestriction} from '../../../domain/catalogue/reminders';
import {buildEvent, buildSchedule, buildSlots} from '../support/builders';

const getInstantTonight = time => buildSchedule({starts: time}).startsAt;

test.each([
  ['20:59', ['upNext', 'later', 'later']],
  ['21:00', ['onNow', 'upNext', 'later']],
  ['23:00', ['played', 'onNow', 'upNext']],
  ['01:00', ['played', 'played', 'onNow']],
  ['02:00', ['played', 'played', 'played']],
])('at %s the sets are %j', (time, statuses) => {
  const event = buildEvent({slots: buildSlots('21:00', '23:00', '00:30')});

  expect(getSetStatuses(event, getInstantTonight(time))).toEqual(statuses);
});

test('two sets at the same time are on together', () => {
  const event = buildEvent({slots: buildSlots('21:00', '21:00')});

  expect(getSetStatuses(event, event.startsAt)).toEqual(['onNow', 'onNow']);
});

test('no set of a cancelled show is on', () => {
  const event = buildEvent({status: 'cancelled', slots: buildSlots('21:00')});

  expect(getSetStatuses(event, event.startsAt)).toEqual(['later']);
});

test('the next event skips tonight and cancelled shows', () => {
  const events = [
    buildEvent(),
    buildEvent({night: '2027-01-16', status: 'cancelled'}),
    buildEvent({night: '2027-01-17'}),
  ];

  expect(findNextEvent(events, '2027-01-15')).toBe(events[2]);
});

test.each([
  ['17:59', 'scheduled', null],
  ['18:00', 'scheduled', 'too-soon'],
  ['20:00', 'scheduled', 'past'],
  ['12:00', 'cancelled', 'cancelled'],
])(
  'at %s the reminder restriction of a %s show is %s',
  (time, status, expected) => {
    expect(
      getReminderRestriction(buildEvent({status}), getInstantTonight(time)),
    ).toBe(expected);
  },
);
