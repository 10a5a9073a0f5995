import { dayOfMonth, type Day } from '../dates/day';
import { calendarPeriod } from '../dates/period';
import { divideRounded, type Cents } from '../money/money';
import { shiftsIn, type History, type JobFilter } from '../shifts/history';
import { totalsOf } from '../totals/totals';

export const MIN_PROJECTION_DAYS = 3;

export interface Projection {
  /** Null with fewer than `MIN_PROJECTION_DAYS` days worked. */
  projectedNet: Cents | null;
  netSoFar: Cents;
  workedDayCount: number;
  elapsedDayCount: number;
  monthDayCount: number;
}

export function projectMonthEnd(
  history: History,
  jobFilter: JobFilter,
  today: Day,
): Projection {
  const month = calendarPeriod('month', today);
  const shifts = shiftsIn(history, { from: month.from, to: today }, jobFilter);
  const netSoFar = totalsOf(shifts).net;
  const workedDayCount = new Set(shifts.map(shift => shift.date)).size;
  const elapsedDayCount = dayOfMonth(today);
  const monthDayCount = dayOfMonth(month.to);
  const projectedNet =
    workedDayCount < MIN_PROJECTION_DAYS
      ? null
      : divideRounded(netSoFar * monthDayCount, elapsedDayCount);
  return {
    projectedNet,
    netSoFar,
    workedDayCount,
    elapsedDayCount,
    monthDayCount,
  };
}
