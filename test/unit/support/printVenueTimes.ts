// Runs in its own process, because TZ has no effect once Jest has started.
import {
  formatDate,
  listMonthWeeks,
  shiftDate,
} from '../../../domain/time/dates';
import {getNightOf} from '../../../domain/time/nights';
import {toWallClock} from '../../../domain/time/zone';
import {buildSchedule, NOW, VENUE} from './builders';

const showStart = Date.parse('2027-01-16T02:00Z');
const night = getNightOf(showStart, VENUE.timeZone);

process.stdout.write(
  JSON.stringify({
    deviceOffsetMinutes: -new Date(NOW).getTimezoneOffset(),
    night,
    weekday: formatDate(night, 'weekday'),
    time: toWallClock(showStart, VENUE.timeZone).time,
    timeInBerlinGap: toWallClock(
      Date.parse('2027-03-28T06:30Z'),
      VENUE.timeZone,
    ).time,
    dateInSantiagoGap: shiftDate('2027-09-04', 1),
    startsAt: buildSchedule().startsAt,
    firstDayColumn: listMonthWeeks('2027-01', 0)[0].indexOf('2027-01-01'),
  }),
);
