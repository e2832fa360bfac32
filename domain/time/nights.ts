// A night is named by its date and runs from 06:00 to 05:59 in venue time.
import type {VenueSettings} from '../catalogue/types';
import {formatClockTime} from './clockTime';
import {formatDateNear, shiftDate} from './dates';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations';
import {toWallClock} from './zone';

export const NIGHT_START_TIME = '06:00';

type VenueClock = Pick<VenueSettings, 'timeZone' | 'uses24Hours'>;

export const getNightOf = (instant: number, timeZone: string): string => {
  const {date, time} = toWallClock(instant, timeZone);
  return time < NIGHT_START_TIME ? shiftDate(date, -1) : date;
};

export const formatNight = (night: string, tonight: string): string => {
  if (night === tonight) {
    return 'Tonight';
  }
  return night === shiftDate(tonight, 1)
    ? 'Tomorrow'
    : formatDateNear(night, tonight);
};

export const formatInstantTime = (instant: number, venue: VenueClock): string =>
  formatClockTime(toWallClock(instant, venue.timeZone).time, venue.uses24Hours);

/** Returns "8:42 PM" within `tonight`, otherwise "Sat, Mar 6, 8:42 PM". */
export const formatInstant = (
  instant: number,
  tonight: string,
  venue: VenueClock,
): string => {
  const time = formatInstantTime(instant, venue);
  const {date} = toWallClock(instant, venue.timeZone);
  return getNightOf(instant, venue.timeZone) === tonight
    ? time
    : `${formatDateNear(date, tonight)}, ${time}`;
};

export const formatTimeAgo = (
  instant: number,
  now: number,
  timeZone: string,
): string => {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) {
    return 'Just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  return formatDateNear(
    getNightOf(instant, timeZone),
    getNightOf(now, timeZone),
  );
};
