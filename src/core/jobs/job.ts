import type { Timestamp } from '../dates/clock';
import type { Day } from '../dates/day';
import { formatMoney } from '../money/formatMoney';
import { toCents, type Cents } from '../money/money';
import { NO_TIP_OUT, type TipOutMode, type TipOutRule } from '../shifts/tipOut';

export const MAX_JOB_NAME_LENGTH = 40;
export const NO_JOB_NAME = 'No job';

export const JOB_COLORS = [
  { name: 'Rust', color: '#B4532A' },
  { name: 'Blue', color: '#3F6C8F' },
  { name: 'Green', color: '#3F8257' },
  { name: 'Wine', color: '#8F4A5E' },
  { name: 'Violet', color: '#7A5CB8' },
  { name: 'Teal', color: '#1F9199' },
  { name: 'Orange', color: '#D97B1E' },
  { name: 'Pink', color: '#CF5C96' },
  { name: 'Olive', color: '#7F8A2E' },
  { name: 'Slate', color: '#737B85' },
] as const;

export type PayPeriod =
  | { kind: 'weekly' | 'twiceMonthly' | 'monthly' }
  | { kind: 'everyTwoWeeks'; firstDay: Day };

export interface Job {
  id: string;
  name: string;
  hourlyRate: Cents;
  tipOutMode: TipOutMode;
  tipOutValue: number;
  color: string;
  archived: boolean;
  payPeriod?: PayPeriod;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export function findJob(jobs: readonly Job[], id: unknown): Job | undefined {
  return jobs.find(job => job.id === id);
}

export function jobName(jobs: readonly Job[], id: string | null): string {
  return findJob(jobs, id)?.name ?? NO_JOB_NAME;
}

export function activeJobs(jobs: readonly Job[]): Job[] {
  return jobs.filter(job => !job.archived);
}

/** Two names are the same job when they differ only in case and spaces. */
export function jobNameKey(name: string): string {
  return name.normalize().toLowerCase().replace(/\s/g, '');
}

export function tipOutRuleOf(job: Job | undefined): TipOutRule {
  return job ? { mode: job.tipOutMode, value: job.tipOutValue } : NO_TIP_OUT;
}

export function leastUsedColor(jobs: readonly Job[]): string {
  const uses = (color: string): number =>
    jobs.filter(job => job.color === color).length;
  return JOB_COLORS.reduce((best, next) =>
    uses(next.color) < uses(best.color) ? next : best,
  ).color;
}

export function describeTipOut(
  { mode, value }: TipOutRule,
  symbol: string,
): string {
  if (value === 0) return 'No tip out';
  if (mode === 'fixed') return `Tip out ${formatMoney(toCents(value), symbol)}`;
  return `Tip out ${value}% of ${mode === 'percentTips' ? 'tips' : 'sales'}`;
}
