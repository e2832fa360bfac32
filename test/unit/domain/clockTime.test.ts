import {expect, test} from '@jest/globals';
import {createRange} from '../../../domain/arrays';
import {
  addHour,
  formatClockTime,
  parseClockTime,
} from '../../../domain/time/clockTime';
import {MINUTE_MS, MINUTES_PER_DAY} from '../../../domain/time/durations';

test.each([
  '9pm',
  '9 PM',
  '21:00',
  '21.00',
  '2100',
  '21',
  '21h',
  '21h00',
  '21 00',
  '9p',
  '9 p.m.',
  '9:00\u202fPM',
  '900pm',
  '21:00 pm',
  '２１：００',
])('reads %j as 21:00', text => {
  expect(parseClockTime(text, false)).toEqual({value: '21:00'});
});

test.each([
  ['12am', '00:00'],
  ['12:30 AM', '00:30'],
  ['12pm', '12:00'],
  ['Noon', '12:00'],
  ['midnight', '00:00'],
  ['24:00', '00:00'],
  ['0:30', '00:30'],
  ['0930', '09:30'],
])('reads %j as %s', (text, value) => {
  expect(parseClockTime(text, false)).toEqual({value});
});

test('a 12-hour venue is asked for AM or PM', () => {
  expect(parseClockTime('930', false).error).toBe(
    'Is that 9:30 AM or PM? Add one.',
  );
});

test('a 24-hour venue needs no AM or PM', () => {
  expect(parseClockTime('930', true)).toEqual({value: '09:30'});
});

test.each([
  '',
  'late',
  '25:00',
  '21:60',
  '9:5',
  '13am',
  '0pm',
  '9-11pm',
  '21000',
])('rejects %j', text => {
  expect(parseClockTime(text, false).error).toBe('Enter a time like 9:00 PM.');
});

test.each([true, false])(
  'every formatted time reads back when uses24Hours is %s',
  uses24Hours => {
    const times = createRange(MINUTES_PER_DAY).map(minute =>
      new Date(minute * MINUTE_MS).toISOString().slice(11, 16),
    );

    expect(
      times.map(
        time =>
          parseClockTime(formatClockTime(time, uses24Hours), uses24Hours).value,
      ),
    ).toEqual(times);
  },
);

test('addHour wraps at midnight', () => {
  expect(addHour('23:30')).toBe('00:30');
});
