// Wall-clock times, stored as HH:mm.
import type {ParseResult} from '../parseResult';

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const TYPED_TIME = /^(\d{1,2}?)(?:[:.,h]?(\d\d))?h?(?:([ap])\.?(?:m\.?)?)?$/;

export const toMinuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const toClockTime = (hour: number, minute: number): string =>
  [hour, minute].map(part => String(part).padStart(2, '0')).join(':');

export const addHour = (time: string): string =>
  toClockTime((Number(time.slice(0, 2)) + 1) % 24, Number(time.slice(3)));

export const formatClockTime = (time: string, uses24Hours: boolean): string => {
  if (uses24Hours) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
};

/** At a 12-hour venue, "9:30" is ambiguous, but "09:30" and "21:30" are not. */
export const parseClockTime = (
  text: string,
  uses24Hours: boolean,
): ParseResult<string> => {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/, '$1:')
    .replace(/\s/g, '')
    .replace(/^(12)?noon$/, '12pm')
    .replace(/^((12)?midnight|24[:.]?00)$/, '12am');
  const [, hourText, minuteText = '00', period] =
    TYPED_TIME.exec(compactText) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const contradictsPeriod =
    (period === 'a' && hour > 12) || (period === 'p' && hour === 0);

  if (!hourText || hour > 23 || minute > 59 || contradictsPeriod) {
    return {
      error: `Enter a time like ${formatClockTime('21:00', uses24Hours)}.`,
    };
  }
  if (period) {
    return {
      value: toClockTime((hour % 12) + (period === 'p' ? 12 : 0), minute),
    };
  }
  if (!uses24Hours && hour <= 12 && !hourText.startsWith('0')) {
    return {error: `Is that ${hour}:${minuteText} AM or PM? Add one.`};
  }
  return {value: toClockTime(hour, minute)};
};
