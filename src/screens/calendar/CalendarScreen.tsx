import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthOf, type Day } from '../../core/dates/day';
import { calendarPeriod } from '../../core/dates/period';
import { shiftsIn } from '../../core/shifts/history';
import { buildMonthGrid } from '../../core/totals/monthGrid';
import { totalsOf } from '../../core/totals/totals';
import {
  BrowseScreen,
  FLOATING_CLEARANCE,
} from '../../features/shifts/BrowseScreen';
import { useRowMetrics } from '../../features/shifts/rowMetrics';
import { useScrollReset } from '../../features/shifts/useScrollReset';
import {
  useBook,
  useStores,
  useToday,
  useView,
  useWeekStart,
} from '../../stores/stores';
import {
  ScrollArea,
  type ScrollAreaHandle,
} from '../../ui/components/ScrollArea';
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
  const isDayChosen = useView(view => view.isCalendarDayChosen);
  const metrics = useRowMetrics();
  const scrollArea = useRef<ScrollAreaHandle>(null);
  const dayHeading = useRef<View>(null);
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

  useScrollReset(useCallback(() => scrollArea.current?.scrollToTop(), []));

  const handleChoose = useCallback(
    (day: Day) => {
      viewStore.chooseCalendarDay(day);
      // On a short screen the day's shifts start below the viewport.
      scrollArea.current?.scrollIntoView(
        dayHeading.current,
        metrics.baseHeight + FLOATING_CLEARANCE,
      );
    },
    [viewStore, metrics.baseHeight],
  );

  return (
    <BrowseScreen
      awayFromToday={monthOf(chosen) !== monthOf(today)}
      selectedDay={isDayChosen ? chosen : null}
      onShow={viewStore.showCalendarDay}
    >
      <ScrollArea ref={scrollArea}>
        <View style={[layout.column, styles.content]}>
          <MonthHeader firstDay={firstDay} totals={totals} />
          <JobChips />
          <MonthCard grid={grid} chosen={chosen} onChoose={handleChoose} />
          <DayShifts
            headingRef={dayHeading}
            metrics={metrics}
            day={chosen}
            shifts={shifts.filter(shift => shift.date === chosen)}
          />
        </View>
      </ScrollArea>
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
