import { weekdayOf, type Weekday } from '../dates/day';
import { weekdayName } from '../dates/formatDay';
import { weekdaysFrom } from '../dates/period';
import { NO_JOB_NAME, type Job } from '../jobs/job';
import { groupBy } from '../lists/lists';
import type { Cents } from '../money/money';
import { SHIFT_TYPES, type Shift } from '../shifts/shift';
import { getNetPerShift, totalsOf } from '../totals/totals';

export type Dimension = 'weekday' | 'shiftType' | 'job';
export type Metric = 'perShift' | 'perHour';

export interface CategoryAverage {
  id: string;
  label: string;
  shortLabel: string;
  /** The number of shifts behind `average`. */
  shiftCount: number;
  /** Null when `shiftCount` is 0. */
  average: Cents | null;
}

export interface AverageOptions {
  dimension: Dimension;
  metric: Metric;
  jobs: readonly Pick<Job, 'id' | 'name'>[];
  weekStart: Weekday;
}

interface Category extends Pick<
  CategoryAverage,
  'id' | 'label' | 'shortLabel'
> {
  shifts: readonly Shift[];
}

function groupByWeekday(
  shifts: readonly Shift[],
  { weekStart }: AverageOptions,
): Category[] {
  const groups = groupBy(shifts, shift => weekdayOf(shift.date));
  return weekdaysFrom(weekStart).map(weekday => {
    const label = weekdayName(weekday);
    return {
      id: label,
      label,
      shortLabel: label.slice(0, 3),
      shifts: groups.get(weekday) ?? [],
    };
  });
}

function groupByShiftType(shifts: readonly Shift[]): Category[] {
  const groups = groupBy(shifts, shift => shift.shiftType);
  return SHIFT_TYPES.map(label => ({
    id: label,
    label,
    shortLabel: label,
    shifts: groups.get(label) ?? [],
  }));
}

function groupByJob(
  shifts: readonly Shift[],
  { jobs }: AverageOptions,
): Category[] {
  const groups = groupBy(shifts, shift => shift.jobId);
  return [...jobs, { id: null, name: NO_JOB_NAME }]
    .filter(job => groups.has(job.id))
    .map(({ id, name }) => ({
      id: id ?? 'no-job',
      label: name,
      shortLabel: name,
      shifts: groups.get(id) ?? [],
    }));
}

const GROUPING_FUNCTIONS = {
  weekday: groupByWeekday,
  shiftType: groupByShiftType,
  job: groupByJob,
};

/** The `perHour` metric excludes shifts without hours. */
export function computeAverages(
  shifts: readonly Shift[],
  options: AverageOptions,
): CategoryAverage[] {
  const isPerHour = options.metric === 'perHour';
  const countedShifts = isPerHour
    ? shifts.filter(shift => shift.hours > 0)
    : shifts;
  const categories = GROUPING_FUNCTIONS[options.dimension](
    countedShifts,
    options,
  );
  return categories.map(({ shifts: categoryShifts, ...labels }) => {
    const totals = totalsOf(categoryShifts);
    return {
      ...labels,
      shiftCount: totals.count,
      average: isPerHour ? totals.perHour : getNetPerShift(totals),
    };
  });
}
