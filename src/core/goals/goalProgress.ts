import { addToDay, type Day, type Weekday } from '../dates/day';
import { periodOf } from '../dates/period';
import { formatMoney } from '../money/formatMoney';
import type { Cents } from '../money/money';
import { ALL_JOBS, shiftsIn, type History } from '../shifts/history';
import { countOf, joinParts } from '../text/text';
import { getNetPerShift, totalsOf } from '../totals/totals';
import type { Goal } from './goal';

const AVERAGE_WINDOW_DAYS = 90;

export interface GoalProgress {
  net: Cents;
  /** Not capped at 100, and rounded down so that 100 means reached. */
  percent: number;
  remaining: Cents;
  /** Null without a positive average over the last `AVERAGE_WINDOW_DAYS` days. */
  remainingShiftCount: number | null;
}

export function computeGoalProgress(
  goal: Goal,
  history: History,
  today: Day,
  weekStart: Weekday,
): GoalProgress {
  const jobFilter = goal.jobId ?? ALL_JOBS;
  const period = periodOf(goal.period, today, weekStart);
  const { net } = totalsOf(shiftsIn(history, period, jobFilter));
  const averageWindow = {
    from: addToDay(today, 1 - AVERAGE_WINDOW_DAYS),
    to: today,
  };
  const averageNet =
    getNetPerShift(totalsOf(shiftsIn(history, averageWindow, jobFilter))) ?? 0;
  const remaining = Math.max(0, goal.amount - net);
  return {
    net,
    percent: Math.max(0, Math.floor((net * 100) / goal.amount)),
    remaining,
    remainingShiftCount:
      averageNet > 0 ? Math.ceil(remaining / averageNet) : null,
  };
}

export function describeRemaining(
  { remaining, remainingShiftCount }: GoalProgress,
  symbol: string,
): string {
  if (remaining === 0) return 'Goal reached';
  return joinParts([
    `${formatMoney(remaining, symbol)} to go`,
    remainingShiftCount !== null &&
      `about ${countOf(remainingShiftCount, 'average shift')}`,
  ]);
}
