import { dayOfMonth, monthOf, type Day, type Weekday } from '../dates/day';
import { daysIntoWeek, type DayRange } from '../dates/period';
import { groupBy } from '../lists/lists';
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

export interface MonthGrid {
  /** The column of the month's first day, from 0 to 6. */
  firstColumn: number;
  cells: DayCell[];
}

export function buildMonthGrid(
  shifts: readonly Shift[],
  month: DayRange,
  weekStart: Weekday,
): MonthGrid {
  const byDay = groupBy(shifts, shift => shift.date);
  const days = Array.from({ length: dayOfMonth(month.to) }, (_, index) => {
    const day = `${monthOf(month.from)}-${String(index + 1).padStart(2, '0')}`;
    const worked = byDay.get(day) ?? [];
    return { day, shifts: worked, net: totalsOf(worked).net };
  });
  const maxNet = Math.max(...days.map(({ net }) => net));
  return {
    firstColumn: daysIntoWeek(month.from, weekStart),
    cells: days.map(cell => ({
      ...cell,
      shade: cell.net > 0 ? Math.ceil((cell.net * SHADES) / maxNet) - 1 : null,
    })),
  };
}
