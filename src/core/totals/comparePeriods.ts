import { addToDay, type Day, type Weekday } from '../dates/day';
import { holds, periodOf, type Period } from '../dates/period';
import { formatMoney } from '../money/formatMoney';
import type { Cents } from '../money/money';
import { shiftsIn, type History, type JobFilter } from '../shifts/history';
import { totalsOf } from './totals';

export interface Comparison {
  difference: Cents;
  against: string;
}

/**
 * An unfinished period is held against the previous one up to the same point.
 * Null when there is nothing to compare with.
 */
export function compareWithPrevious(
  history: History,
  period: Period,
  job: JobFilter,
  today: Day,
  weekStart: Weekday,
): Comparison | null {
  const { unit } = period;
  if (period.from > today) return null;
  const unfinished = holds(period, today);
  const previous = periodOf(unit, addToDay(period.from, -1), weekStart);
  const before = shiftsIn(
    history,
    unfinished ? { ...previous, to: addToDay(today, -1, unit) } : previous,
    job,
  );
  if (before.length === 0) return null;
  const current = shiftsIn(
    history,
    unfinished ? { ...period, to: today } : period,
    job,
  );
  const samePoint = unit === 'day' ? 'yesterday' : `this point last ${unit}`;
  return {
    difference: totalsOf(current).net - totalsOf(before).net,
    against: unfinished ? samePoint : `the ${unit} before`,
  };
}

export function describeComparison(
  { difference, against }: Comparison,
  symbol: string,
): string {
  if (difference === 0) return `The same as ${against}`;
  return `${formatMoney(Math.abs(difference), symbol)} ${difference > 0 ? 'more' : 'less'} than ${against}`;
}
