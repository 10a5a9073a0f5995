import type { Weekday } from '../dates/day';
import { overlap, periodOf, type Period } from '../dates/period';
import type { Shift } from '../shifts/shift';

export interface Section {
  period: Period;
  shifts: Shift[];
}

/** A period's shifts, newest first: a year by month, a month by week, anything shorter whole. */
export function sectionsOf(
  oldestFirst: readonly Shift[],
  period: Period,
  weekStart: Weekday,
): Section[] {
  const unit = period.unit === 'year' ? 'month' : 'week';
  const sections: Section[] = [];
  let current: Section | undefined;
  for (const shift of [...oldestFirst].reverse()) {
    if (!current || shift.date < current.period.from) {
      current = {
        period: {
          unit,
          ...overlap(period, periodOf(unit, shift.date, weekStart)),
        },
        shifts: [],
      };
      sections.push(current);
    }
    current.shifts.push(shift);
  }
  return sections;
}
