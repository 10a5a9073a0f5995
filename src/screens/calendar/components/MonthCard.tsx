import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../core/dates/day';
import { weekdayName } from '../../../core/dates/formatDay';
import { weekdaysFrom } from '../../../core/dates/period';
import type { MonthGrid } from '../../../core/totals/monthGrid';
import {
  useBook,
  useStores,
  useSymbol,
  useToday,
  useWeekStart,
} from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { SwipeArea } from '../../../ui/components/SwipeArea';
import { layout } from '../../../ui/layout';
import { useViewport } from '../../../ui/theme';
import { space, TOUCH_TARGET } from '../../../ui/tokens';
import { CalendarCell } from './CalendarCell';

const BORDERS = 2;
const MIN_CARD_WIDTH = 7 * TOUCH_TARGET + BORDERS + 2;

const WeekdayNames = memo(function WeekdayNames({
  cellWidth,
}: {
  cellWidth: number;
}): ReactNode {
  return (
    <View aria-hidden style={styles.names}>
      {weekdaysFrom(useWeekStart()).map(weekday => (
        <AppText
          key={weekday}
          variant="cell"
          color="soft"
          align="center"
          fitWidth={cellWidth}
          style={layout.fill}
        >
          {weekdayName(weekday).slice(0, 3)}
        </AppText>
      ))}
    </View>
  );
});

interface Props {
  grid: MonthGrid;
  chosen: Day;
  onChoose(day: Day): void;
}

export function MonthCard({ grid, chosen, onChoose }: Props): ReactNode {
  const { viewStore } = useStores();
  const { contentWidth } = useViewport();
  const jobs = useBook(book => book.jobs);
  const symbol = useSymbol();
  const today = useToday();
  // On a narrow phone the card reaches into the gutters to keep each day a full touch target.
  const overhang = Math.max(0, MIN_CARD_WIDTH - contentWidth) / 2;
  // An integer, so that rounding can never wrap a week's seventh cell.
  const cellWidth = Math.max(
    TOUCH_TARGET,
    Math.floor((contentWidth - BORDERS - 2 * space.xs) / 7),
  );

  return (
    <SwipeArea
      onStep={viewStore.stepCalendar}
      style={{ marginHorizontal: -overhang }}
    >
      <Card style={styles.card}>
        <View style={[styles.grid, { width: 7 * cellWidth }]}>
          <WeekdayNames cellWidth={cellWidth} />
          <View style={{ width: grid.firstColumn * cellWidth }} />
          {/* Keyed by day of the month, so that a month step reuses every cell. */}
          {grid.cells.map((cell, index) => (
            <CalendarCell
              key={index}
              cell={cell}
              width={cellWidth}
              jobs={jobs}
              symbol={symbol}
              isToday={cell.day === today}
              chosen={cell.day === chosen}
              onChoose={onChoose}
            />
          ))}
        </View>
      </Card>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: space.field,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  names: {
    width: '100%',
    flexDirection: 'row',
    paddingTop: 2,
    paddingBottom: 4,
  },
});
