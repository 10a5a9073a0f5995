import { addToDay, type Day } from '../../core/dates/day';
import { periodOf } from '../../core/dates/period';
import type { Projection } from '../../core/insights/projection';
import { createHistory, type History } from '../../core/shifts/history';
import type { Shift } from '../../core/shifts/shift';

// The locked preview shows these fixed figures, never the user's own.

export const EXAMPLE_PROJECTION: Projection = {
  projectedNet: 435_000,
  netSoFar: 290_000,
  workedDayCount: 14,
  elapsedDayCount: 20,
  monthDayCount: 30,
};

export const EXAMPLE_JOBS = [
  { id: 'restaurant', name: 'A restaurant' },
  { id: 'bar', name: 'A bar' },
];

const EXAMPLE_WEEK_COUNT = 8;

/** Sunday first. */
const EXAMPLE_WEEK: Pick<
  Shift,
  'jobId' | 'shiftType' | 'hours' | 'cardTips'
>[] = [
  { jobId: 'restaurant', shiftType: 'Other', hours: 6, cardTips: 19_000 },
  { jobId: 'restaurant', shiftType: 'Lunch', hours: 5, cardTips: 13_500 },
  { jobId: 'restaurant', shiftType: 'Lunch', hours: 5, cardTips: 12_000 },
  { jobId: 'restaurant', shiftType: 'Dinner', hours: 6, cardTips: 18_000 },
  { jobId: 'restaurant', shiftType: 'Dinner', hours: 6, cardTips: 21_000 },
  { jobId: 'bar', shiftType: 'Late', hours: 7, cardTips: 29_500 },
  { jobId: 'bar', shiftType: 'Late', hours: 8, cardTips: 33_000 },
];

export function createExampleHistory(today: Day): History {
  const thisSunday = periodOf('week', today, 0).from;
  const shifts: Shift[] = [];
  for (let weeksAgo = 1; weeksAgo <= EXAMPLE_WEEK_COUNT; weeksAgo++) {
    for (const [weekday, figures] of EXAMPLE_WEEK.entries()) {
      const date = addToDay(thisSunday, weekday - 7 * weeksAgo);
      shifts.push({
        ...figures,
        id: date,
        date,
        startTime: null,
        endTime: null,
        hourlyRate: 0,
        cashTips: 0,
        tipOut: 0,
        sales: 0,
        note: '',
        createdAt: 0,
        updatedAt: 0,
      });
    }
  }
  return createHistory(shifts);
}
