import {execFileSync} from 'node:child_process';
import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time/durations';
import {
  formatInstant,
  formatNight,
  formatTimeAgo,
  getNightOf,
} from '../../../domain/time/nights';
import {toInstant, toWallClock} from '../../../domain/time/zone';
import {assertProperty} from '../support/assertProperty';
import {buildSchedule, NOW, VENUE} from '../support/builders';

/** Includes changes at midnight, of 30 minutes, and in zones with partial-hour offsets. */
const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
  ['America/St_Johns', '2027-11-07'],
];

const instantNearClockChange = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({min: -96, max: 96}))
  .map(([[timeZone, date], quarterHours]) => ({
    timeZone,
    instant: Date.parse(date) + quarterHours * 15 * MINUTE_MS,
  }));

test.each([
  ['2027-01-15T10:59Z', '2027-01-14'],
  ['2027-01-15T11:00Z', '2027-01-15'],
  ['2027-01-16T06:00Z', '2027-01-15'],
  ['2027-01-01T06:00Z', '2026-12-31'],
])('%s belongs to the night of %s', (instant, night) => {
  expect(getNightOf(Date.parse(instant), VENUE.timeZone)).toBe(night);
});

test('a wall-clock time converts to its first occurrence', () => {
  assertProperty(
    fc.property(instantNearClockChange, ({instant, timeZone}) => {
      const wallClock = toWallClock(instant, timeZone);
      const converted = toInstant(wallClock, timeZone);

      expect(toWallClock(converted, timeZone)).toEqual(wallClock);
      expect([0, HOUR_MS / 2, HOUR_MS]).toContain(instant - converted);
    }),
    1000,
  );
});

test('a show starts within the night that it was entered for', () => {
  assertProperty(
    fc.property(instantNearClockChange, ({instant, timeZone}) => {
      const {date: night, time: starts} = toWallClock(instant, 'UTC');
      const {startsAt} = buildSchedule({night, starts}, timeZone);

      expect(getNightOf(startsAt, timeZone)).toBe(night);
    }),
    1000,
  );
});

test.each([
  ['Asia/Tokyo', 540],
  ['Europe/Berlin', 60],
  ['America/Santiago', -180],
])('a device in %s shows venue time', (deviceZone, deviceOffsetMinutes) => {
  const output = execFileSync(
    process.execPath,
    ['--import=tsx', require.resolve('../support/printVenueTimes')],
    {env: {...process.env, TZ: deviceZone}, encoding: 'utf8'},
  );

  expect(JSON.parse(output)).toEqual({
    deviceOffsetMinutes,
    night: '2027-01-15',
    weekday: 'Friday',
    time: '21:00',
    timeInBerlinGap: '02:30',
    dateInSantiagoGap: '2027-09-05',
    startsAt: Date.parse('2027-01-16T02:00Z'),
    firstDayColumn: 5,
  });
});

test.each([
  ['2027-01-15', 'Tonight'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-03-06', 'Sat, Mar 6'],
  ['2028-03-06', 'Mon, Mar 6, 2028'],
])('formatNight writes %s as %j', (night, expected) => {
  expect(formatNight(night, '2027-01-15')).toBe(expected);
});

test.each([
  ['2027-01-16T06:00Z', '1:00 AM'],
  ['2027-01-15T06:00Z', 'Fri, Jan 15, 1:00 AM'],
])('formatInstant writes %s as %j', (instant, expected) => {
  expect(formatInstant(Date.parse(instant), '2027-01-15', VENUE)).toBe(
    expected,
  );
});

test.each([
  [-HOUR_MS, 'Just now'],
  [MINUTE_MS, '1 min ago'],
  [DAY_MS - 1, '23 h ago'],
  [DAY_MS, 'Thu, Jan 14'],
])('formatTimeAgo writes %i ms as %j', (elapsedMs, expected) => {
  expect(formatTimeAgo(NOW - elapsedMs, NOW, VENUE.timeZone)).toBe(expected);
});
