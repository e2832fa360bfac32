// Calendar arithmetic on YYYY-MM-DD dates and YYYY-MM months.
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {createRange, splitIntoChunks} from '../arrays';

const DATE_PATTERNS = {
  short: 'EEE, MMM d',
  shortWithYear: 'EEE, MMM d, yyyy',
  long: 'EEEE, MMMM d',
  longWithYear: 'EEEE, MMMM d, yyyy',
  weekday: 'EEEE',
  monthAndYear: 'MMMM yyyy',
  monthName: 'MMMM',
  monthAbbreviation: 'MMM',
  dayOfMonth: 'd',
} as const;

/** Noon is clear of the device's own daylight-saving transitions. */
const toLocalNoon = (date: string): Date => {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

const toDateText = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const isValidDate = (text: string): boolean =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && toDateText(toLocalNoon(text)) === text;

export const shiftDate = (date: string, dayCount: number): string =>
  toDateText(addDays(toLocalNoon(date), dayCount));

export const getMonthOf = (date: string): string => date.slice(0, 7);

export const shiftMonth = (month: string, monthCount: number): string =>
  getMonthOf(toDateText(addMonths(toLocalNoon(month), monthCount)));

export const formatDate = (
  dateOrMonth: string,
  style: keyof typeof DATE_PATTERNS,
): string => format(toLocalNoon(dateOrMonth), DATE_PATTERNS[style]);

/** Includes the year only if it differs from the year of `today`. */
export const formatDateNear = (
  date: string,
  today: string,
  style: 'short' | 'long' = 'short',
): string =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`,
  );

/** Returns rows of seven cells; cells outside `month` are null. */
export const listMonthWeeks = (
  month: string,
  firstWeekday: number,
): Array<Array<string | null>> => {
  const firstDay = toLocalNoon(month);
  const leadingCount = (firstDay.getDay() - firstWeekday + 7) % 7;
  const dayCount = getDaysInMonth(firstDay);
  const cellCount = Math.ceil((leadingCount + dayCount) / 7) * 7;
  const cells = createRange(cellCount).map(index => {
    const day = index - leadingCount + 1;
    return day >= 1 && day <= dayCount
      ? `${month}-${String(day).padStart(2, '0')}`
      : null;
  });
  return splitIntoChunks(cells, 7);
};
