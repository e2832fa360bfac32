import {expect, test} from '@jest/globals';
import {
  isValidDate,
  listMonthWeeks,
  shiftMonth,
} from '../../../domain/time/dates';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['01/02/2027', false],
])('isValidDate(%j) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  [0, 1],
  [1, 0],
  [6, 2],
])('with firstWeekday %i, a Monday is in column %i', (firstWeekday, column) => {
  expect(listMonthWeeks('2027-02', firstWeekday)[0][column]).toBe('2027-02-01');
});

test('the last week of a month is padded to seven cells', () => {
  expect(listMonthWeeks('2027-01', 0).at(-1)).toEqual([
    '2027-01-31',
    ...Array(6).fill(null),
  ]);
});
