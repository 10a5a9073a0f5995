import {
  addToDay,
  fromMoment,
  toMoment,
  weekdayOf,
  type Day,
  type DayUnit,
  type Weekday,
} from './day';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface Period extends DayRange {
  unit: DayUnit;
}

export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

export function periodOf(unit: DayUnit, day: Day, weekStart: Weekday): Period {
  if (unit !== 'week') return calendarPeriod(unit, day);
  const from = addToDay(day, -daysIntoWeek(day, weekStart));
  return { unit, from, to: addToDay(from, 6) };
}

export function calendarPeriod(
  unit: Exclude<DayUnit, 'week'>,
  day: Day,
): Period {
  const date = toMoment(day);
  return {
    unit,
    from: fromMoment(date.startOf(unit)),
    to: fromMoment(date.endOf(unit)),
  };
}

export function daysIntoWeek(day: Day, weekStart: Weekday): number {
  return (weekdayOf(day) - weekStart + 7) % 7;
}

export function weekdaysFrom(weekStart: Weekday): Weekday[] {
  return [0, 1, 2, 3, 4, 5, 6].map(offset => (weekStart + offset) % 7);
}

export function monthsOfYear(year: string): Period[] {
  return Array.from({ length: 12 }, (_, month) =>
    calendarPeriod('month', addToDay(`${year}-01-01`, month, 'month')),
  );
}

export function holds({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}

export function overlap(a: DayRange, b: DayRange): DayRange {
  return {
    from: a.from > b.from ? a.from : b.from,
    to: a.to < b.to ? a.to : b.to,
  };
}
