import { useMemo } from 'react';
import { formatPeriod } from '../../../core/dates/formatDay';
import { periodOf, type Period } from '../../../core/dates/period';
import { formatMoney } from '../../../core/money/formatMoney';
import { shiftsIn } from '../../../core/shifts/history';
import {
  compareWithPrevious,
  type Comparison,
} from '../../../core/totals/comparePeriods';
import { sectionsOf } from '../../../core/totals/sections';
import { totalsOf, type Totals } from '../../../core/totals/totals';
import type { ShiftGroup } from '../../../features/shifts/listLayout';
import {
  useBook,
  useSymbol,
  useToday,
  useView,
  useWeekStart,
} from '../../../stores/stores';

interface PeriodView {
  period: Period;
  totals: Totals;
  comparison: Comparison | null;
  groups: ShiftGroup[];
}

export function usePeriod(): PeriodView {
  const history = useBook(book => book.history);
  const weekStart = useWeekStart();
  const symbol = useSymbol();
  const today = useToday();
  const unit = useView(view => view.unit);
  const day = useView(view => view.homeDay) ?? today;
  const job = useView(view => view.jobFilter);

  return useMemo(() => {
    const period = periodOf(unit, day, weekStart);
    const shifts = shiftsIn(history, period, job);
    const groups = sectionsOf(shifts, period, weekStart).map(
      (section): ShiftGroup =>
        unit === 'month' || unit === 'year'
          ? {
              title: formatPeriod(section.period, day),
              figure: formatMoney(totalsOf(section.shifts).net, symbol),
              shifts: section.shifts,
            }
          : { title: 'Shifts', shifts: section.shifts },
    );
    return {
      period,
      groups,
      totals: totalsOf(shifts),
      comparison: compareWithPrevious(history, period, job, today, weekStart),
    };
  }, [history, weekStart, symbol, today, unit, day, job]);
}
