import {
  monthOf,
  toMoment,
  WEEKDAY_NAMES,
  yearOf,
  type Day,
  type Weekday,
} from './day';
import type { DayRange, Period } from './period';

const PATTERNS = {
  short: 'MMM D',
  weekday: 'ddd, MMM D',
  longWeekday: 'dddd, MMM D',
  spoken: 'dddd, MMMM D',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthAndYear: 'MMMM YYYY',
  full: 'MMM D, YYYY',
} as const;

/** Given `today`, a day of another year also shows its year. */
export function formatDay(
  day: Day,
  style: keyof typeof PATTERNS,
  today: Day = day,
): string {
  const text = toMoment(day).format(PATTERNS[style]);
  return yearOf(day) === yearOf(today) ? text : `${text}, ${yearOf(day)}`;
}

/** "Jan 18 – 24". The year is left out only when it is `today`'s. */
export function formatRange({ from, to }: DayRange, today: Day = ''): string {
  if (yearOf(from) !== yearOf(to))
    return `${formatDay(from, 'full')} – ${formatDay(to, 'full')}`;
  const year = yearOf(to) === yearOf(today) ? '' : `, ${yearOf(to)}`;
  const start = formatDay(from, 'short');
  if (from === to) return start + year;
  const end =
    monthOf(from) === monthOf(to)
      ? toMoment(to).date()
      : formatDay(to, 'short');
  return `${start} – ${end}${year}`;
}

export function formatPeriod(period: Period, today: Day): string {
  switch (period.unit) {
    case 'day':
      return formatDay(period.from, 'weekday', today);
    case 'week':
      return formatRange(period, today);
    case 'month':
      return formatDay(period.from, 'monthAndYear');
    case 'year':
      return yearOf(period.from);
  }
}

export function weekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}
