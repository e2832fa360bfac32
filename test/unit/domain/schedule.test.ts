import {expect, test} from '@jest/globals';
import {validateSchedule} from '../../../domain/catalogue/schedule';
import {shiftDate} from '../../../domain/time/dates';
import {buildSchedule, buildSlots} from '../support/builders';

test('a set after midnight falls on the next calendar day', () => {
  const {slots} = buildSchedule({slots: buildSlots('23:00', '00:30')});

  expect(slots.map(slot => slot.setTime)).toEqual([
    Date.parse('2027-01-16T04:00Z'),
    Date.parse('2027-01-16T05:30Z'),
  ]);
});

test('a weekly repeat keeps its wall-clock time across a clock change', () => {
  expect(
    buildSchedule({night: shiftDate('2027-03-09', 7), starts: '20:00'}),
  ).toMatchObject({starts: '20:00', startsAt: Date.parse('2027-03-17T00:00Z')});
});

test('a skipped time moves forward by the gap', () => {
  expect(buildSchedule({night: '2027-03-13', ends: '02:00'})).toMatchObject({
    ends: '03:00',
    endsAt: Date.parse('2027-03-14T07:00Z'),
  });
});

test('a repeated time takes its first occurrence', () => {
  expect(buildSchedule({night: '2027-11-06', ends: '01:30'}).endsAt).toBe(
    Date.parse('2027-11-07T05:30Z'),
  );
});

test.each([
  ['doors at the start', {doors: '21:00'}],
  ['a set and an end past 06:00', {ends: '09:00', slots: buildSlots('07:00')}],
  ['sets at doors and at the end', {slots: buildSlots('20:00', '02:00')}],
  ['a show of 18 hours', {ends: '15:00'}],
])('accepts %s', (_, input) => {
  expect(validateSchedule(buildSchedule(input), false)).toEqual([]);
});

test.each([
  ['doors after the start', {doors: '21:01'}, 'doors'],
  ['an end at the start', {ends: '21:00'}, 'ends'],
  ['a show of over 18 hours', {ends: '15:01'}, 'ends'],
  ['a set before doors', {slots: buildSlots('19:59')}, 'slots[0].time'],
  [
    'a set after the end',
    {slots: buildSlots('21:00', '02:01')},
    'slots[1].time',
  ],
])('rejects %s', (_, input, field) => {
  expect(validateSchedule(buildSchedule(input), false)).toMatchObject([
    {field},
  ]);
});
