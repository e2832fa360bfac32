// Converts the night and wall-clock times that staff enter into instants.
import {LIMITS} from '../limits';
import {formatClockTime, toMinuteOfDay} from '../time/clockTime';
import {shiftDate} from '../time/dates';
import {HOUR_MS, MINUTES_PER_DAY} from '../time/durations';
import {NIGHT_START_TIME} from '../time/nights';
import {toInstant, toWallClock} from '../time/zone';
import type {EventSlot, VenueEvent} from './types';

export interface ScheduleInput
  extends Pick<VenueEvent, 'night' | 'doors' | 'starts' | 'ends'> {
  slots: Array<Pick<EventSlot, 'artistId' | 'time'>>;
}

export interface Schedule
  extends ScheduleInput,
    Pick<VenueEvent, 'doorsAt' | 'startsAt' | 'endsAt'> {
  /** In input order. */
  slots: Array<Pick<EventSlot, 'artistId' | 'time' | 'setTime'>>;
}

export interface FieldError {
  field: string;
  message: string;
}

/** The first occurrence of `time` at or after `minMinute`, from the night's date. */
const findNextMinute = (time: string, minMinute: number): number => {
  const minute = toMinuteOfDay(time);
  const dayCount = Math.ceil((minMinute - minute) / MINUTES_PER_DAY);
  return minute + dayCount * MINUTES_PER_DAY;
};

export const resolveSchedule = (
  input: ScheduleInput,
  timeZone: string,
): Schedule => {
  const resolveTime = (time: string, minMinute: number) => {
    const dayCount = Math.floor(
      findNextMinute(time, minMinute) / MINUTES_PER_DAY,
    );
    const date = shiftDate(input.night, dayCount);
    const instant = toInstant({date, time}, timeZone);
    return {instant, time: toWallClock(instant, timeZone).time};
  };

  const nightMinute = toMinuteOfDay(NIGHT_START_TIME);
  const doors = resolveTime(input.doors, nightMinute);
  const starts = resolveTime(input.starts, nightMinute);
  // The end and the sets may run past 06:00 into the next day.
  const ends = resolveTime(
    input.ends,
    findNextMinute(input.starts, nightMinute),
  );
  const doorsMinute = findNextMinute(input.doors, nightMinute);

  return {
    night: input.night,
    doors: doors.time,
    starts: starts.time,
    ends: ends.time,
    doorsAt: doors.instant,
    startsAt: starts.instant,
    endsAt: ends.instant,
    slots: input.slots.map(slot => {
      const {instant, time} = resolveTime(slot.time, doorsMinute);
      return {artistId: slot.artistId, time, setTime: instant};
    }),
  };
};

export const validateSchedule = (
  schedule: Schedule,
  uses24Hours: boolean,
): FieldError[] => {
  const {doorsAt, startsAt, endsAt} = schedule;
  const [doors, starts, ends] = [
    schedule.doors,
    schedule.starts,
    schedule.ends,
  ].map(time => formatClockTime(time, uses24Hours));

  if (doorsAt > startsAt) {
    return [{field: 'doors', message: `Doors must open by ${starts}.`}];
  }
  if (endsAt <= startsAt || endsAt - startsAt > LIMITS.eventHours * HOUR_MS) {
    const message = `End after ${starts}, within ${LIMITS.eventHours} hours.`;
    return [{field: 'ends', message}];
  }
  return schedule.slots.flatMap(({setTime}, index) =>
    setTime < doorsAt || setTime > endsAt
      ? {
          field: `slots[${index}].time`,
          message: `Pick a time from ${doors} to ${ends}.`,
        }
      : [],
  );
};
