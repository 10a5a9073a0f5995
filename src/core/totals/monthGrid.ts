import { dayOfMonth, monthOf, type Day, type Weekday } from '../dates/day';
import { daysIntoWeek, type DayRange } from '../dates/period';
import { chunked, groupBy } from '../lists/lists';
import type { Cents } from '../money/money';
import type { Shift } from '../shifts/shift';
import { totalsOf } from './totals';

const SHADES = 5;

export interface DayCell {
  day: Day;
  shifts: readonly Shift[];
  net: Cents;
  /** 0 to 4 against the month's best day; null for a day that earned nothing. */
  shade: number | null;
}

/** The month as rows of seven, with null for the days of its neighbours. */
export function monthGrid(
  shifts: readonly Shift[],
  month: DayRange,
  weekStart: Weekday,
): (DayCell | null)[][] {
  const byDay = groupBy(shifts, shift => shift.date);
  const days = Array.from({ length: dayOfMonth(month.to) }, (_, index) => {
    const day = `${monthOf(month.from)}-${String(index + 1).padStart(2, '0')}`;
    const worked = byDay.get(day) ?? [];
    return { day, shifts: worked, net: totalsOf(worked).net };
  });
  const best = Math.max(...days.map(({ net }) => net));
  const lead = daysIntoWeek(month.from, weekStart);
  const cells = Array.from(
    { length: Math.ceil((lead + days.length) / 7) * 7 },
    (_, index) => {
      const cell = days[index - lead];
      return cell
        ? {
            ...cell,
            shade:
              cell.net > 0 ? Math.ceil((cell.net * SHADES) / best) - 1 : null,
          }
        : null;
    },
  );
  return chunked(cells, 7);
}
