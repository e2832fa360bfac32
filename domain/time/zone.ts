// All time-zone arithmetic. Nothing here depends on the device's own zone.
import {DAY_MS, MINUTE_MS} from './durations';

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

const getFormatter = (timeZone: string): Intl.DateTimeFormat => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
};

const getUtcOffsetMs = (instant: number, timeZone: string): number => {
  const numbers = getFormatter(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
    numbers.map(Number);
  // With `hour12: false`, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
};

export const isSupportedTimeZone = (timeZone: string): boolean => {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
};

export const toWallClock = (instant: number, timeZone: string): WallClock => {
  const isoText = new Date(
    instant + getUtcOffsetMs(instant, timeZone),
  ).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 16)};
};

/**
 * A time that a clock change repeats takes its first occurrence. One that it
 * skips moves forward by the gap.
 */
export const toInstant = (
  {date, time}: WallClock,
  timeZone: string,
): number => {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    offset => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return wallClockMs - (matchingOffset ?? offsetBefore);
};
