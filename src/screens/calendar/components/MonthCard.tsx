import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../core/dates/day';
import { weekdayName } from '../../../core/dates/formatDay';
import { weekdaysFrom } from '../../../core/dates/period';
import type { DayCell } from '../../../core/totals/monthGrid';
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

const WeekdayNames = memo(function WeekdayNames({
  cellWidth,
}: {
  cellWidth: number;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.week, styles.names]}>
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

export function MonthCard({
  weeks,
  chosen,
}: {
  weeks: (DayCell | null)[][];
  chosen: Day;
}): ReactNode {
  const { viewStore } = useStores();
  const { contentWidth } = useViewport();
  const jobs = useBook(book => book.jobs);
  const symbol = useSymbol();
  const today = useToday();
  // On a narrow phone the card reaches into the gutters to keep each day a full touch target.
  const roomy = contentWidth - BORDERS - 2 * space.xs >= 7 * TOUCH_TARGET;
  const padding = roomy ? space.xs : 1;
  const cellWidth = Math.max(
    TOUCH_TARGET,
    (contentWidth - BORDERS - 2 * padding) / 7,
  );
  const marginHorizontal =
    (contentWidth - 7 * cellWidth - BORDERS) / 2 - padding;
  return (
    <SwipeArea onStep={viewStore.stepCalendar} style={{ marginHorizontal }}>
      <Card style={[styles.card, { paddingHorizontal: padding }]}>
        <WeekdayNames cellWidth={cellWidth} />
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((cell, column) =>
              cell ? (
                <CalendarCell
                  key={column}
                  cell={cell}
                  width={cellWidth}
                  jobs={jobs}
                  symbol={symbol}
                  isToday={cell.day === today}
                  chosen={cell.day === chosen}
                  onChoose={viewStore.chooseCalendarDay}
                />
              ) : (
                <View key={column} style={layout.fill} />
              ),
            )}
          </View>
        ))}
      </Card>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.field },
  week: { flexDirection: 'row' },
  names: { paddingTop: 2, paddingBottom: 4 },
});
