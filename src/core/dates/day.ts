import moment from 'moment';
import { DAY_MS, type Timestamp } from './clock';

/** A plain local `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

/** 0 is Sunday. */
export type Weekday = number;

export type DayUnit = 'day' | 'week' | 'month' | 'year';

export const WEEKDAY_NAMES: readonly string[] = moment.weekdays();

const DAY_FORMAT = 'YYYY-MM-DD';
const WORKING_DAY_STARTS_AT_HOUR = 5;
const THURSDAY = 4;

/** Day arithmetic runs in UTC, where no clock change can move a date. */
export function toMoment(day: Day): moment.Moment {
  return moment.utc(Date.parse(day));
}

export function fromMoment(date: moment.Moment): Day {
  return date.format(DAY_FORMAT);
}

export function localDay(instant: Date | Timestamp): Day {
  return fromMoment(moment(instant));
}

/** Until 05:00 a worker is still finishing yesterday. */
export function workingDay(now: Date): Day {
  return addToDay(
    localDay(now),
    now.getHours() < WORKING_DAY_STARTS_AT_HOUR ? -1 : 0,
  );
}

export function addToDay(day: Day, count: number, unit: DayUnit = 'day'): Day {
  return fromMoment(toMoment(day).add(count, unit));
}

export function daysBetween(from: Day, to: Day): number {
  return toMoment(to).diff(toMoment(from), 'days');
}

// The rest run once for every shift in a history, where moment is too slow on a phone.

export function isDay(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    new Date(text).getUTCDate() === dayOfMonth(text)
  );
}

export function weekdayOf(day: Day): Weekday {
  return (((Date.parse(day) / DAY_MS + THURSDAY) % 7) + 7) % 7;
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function yearOf(day: Day): string {
  return day.slice(0, 4);
}
