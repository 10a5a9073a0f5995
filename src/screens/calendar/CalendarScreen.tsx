import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { monthOf } from '../../core/dates/day';
import { calendarPeriod } from '../../core/dates/period';
import { shiftsIn } from '../../core/shifts/history';
import { buildMonthGrid } from '../../core/totals/monthGrid';
import { totalsOf } from '../../core/totals/totals';
import {
  BrowseScreen,
  FLOATING_CLEARANCE,
} from '../../features/shifts/BrowseScreen';
import {
  useBook,
  useStores,
  useToday,
  useView,
  useWeekStart,
} from '../../stores/stores';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';
import { DayShifts } from './components/DayShifts';
import { JobChips } from './components/JobChips';
import { MonthCard } from './components/MonthCard';
import { MonthHeader } from './components/MonthHeader';

export function CalendarScreen(): ReactNode {
  const { viewStore } = useStores();
  const history = useBook(book => book.history);
  const weekStart = useWeekStart();
  const job = useView(view => view.jobFilter);
  const today = useToday();
  const chosen = useView(view => view.calendarDay) ?? today;
  const firstDay = `${monthOf(chosen)}-01`;

  const { shifts, totals, grid } = useMemo(() => {
    const month = calendarPeriod('month', firstDay);
    const inMonth = shiftsIn(history, month, job);
    return {
      shifts: inMonth,
      totals: totalsOf(inMonth),
      grid: buildMonthGrid(inMonth, month, weekStart),
    };
  }, [history, firstDay, job, weekStart]);

  return (
    <BrowseScreen
      awayFromToday={monthOf(chosen) !== monthOf(today)}
      selectedDay={chosen === today ? null : chosen}
      onShow={viewStore.chooseCalendarDay}
    >
      <ScrollView>
        <View style={[layout.column, styles.content]}>
          <MonthHeader firstDay={firstDay} totals={totals} />
          <JobChips />
          <MonthCard grid={grid} chosen={chosen} />
          <DayShifts
            day={chosen}
            shifts={shifts.filter(shift => shift.date === chosen)}
          />
        </View>
      </ScrollView>
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: FLOATING_CLEARANCE,
  },
});
