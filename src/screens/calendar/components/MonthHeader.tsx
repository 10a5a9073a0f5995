import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '../../../core/dates/day';
import { formatDay } from '../../../core/dates/formatDay';
import { formatMoney } from '../../../core/money/formatMoney';
import { describeHours } from '../../../core/shifts/shift';
import { countOf, joinParts } from '../../../core/text/text';
import type { Totals } from '../../../core/totals/totals';
import { JumpSheet } from '../../../features/dates/JumpSheet';
import { useStores, useSymbol } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Stepper } from '../../../ui/components/Stepper';
import { Touchable } from '../../../ui/components/Touchable';
import { layout } from '../../../ui/layout';
import { useViewport } from '../../../ui/theme';
import { TOUCH_TARGET } from '../../../ui/tokens';

export const MonthHeader = memo(function MonthHeader({
  firstDay,
  totals,
}: {
  firstDay: Day;
  totals: Totals;
}): ReactNode {
  const { viewStore } = useStores();
  const { contentWidth } = useViewport();
  const [jumping, setJumping] = useState(false);
  const title = formatDay(firstDay, 'monthAndYear');
  const net = formatMoney(totals.net, useSymbol());
  const rest = joinParts([
    ' net',
    countOf(totals.count, 'shift'),
    describeHours(totals.hours),
  ]);
  const spokenSummary = `${title}, ${net}${rest}`;
  return (
    <View style={layout.row}>
      <View role="heading" style={layout.fill}>
        <Touchable
          aria-label={spokenSummary}
          accessibilityHint="Jumps to another month or year"
          onPress={() => setJumping(true)}
        >
          <AppText variant="title" fitWidth={contentWidth - 2 * TOUCH_TARGET}>
            {title}
          </AppText>
          <AppText variant="caption" color="soft">
            <AppText variant="captionStrong">{net}</AppText>
            {rest}
          </AppText>
        </Touchable>
      </View>
      <Stepper announcement={spokenSummary} onStep={viewStore.stepCalendar} />
      {jumping && (
        <JumpSheet
          to="month"
          current={firstDay}
          onPick={viewStore.showCalendarMonth}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
});
