import type { Timestamp } from '../dates/clock';
import type { Cents } from '../money/money';

export const GOAL_PERIODS = ['week', 'month', 'year'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

export const GOAL_PERIOD_NAMES: Record<GoalPeriod, string> = {
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

export interface Goal {
  id: string;
  period: GoalPeriod;
  /** Null for all jobs together. */
  jobId: string | null;
  amount: Cents;
  active: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}
