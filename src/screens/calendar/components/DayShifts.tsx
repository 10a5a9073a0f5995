import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../core/dates/day';
import { formatDay } from '../../../core/dates/formatDay';
import { formatMoney } from '../../../core/money/formatMoney';
import type { Shift } from '../../../core/shifts/shift';
import { totalsOf } from '../../../core/totals/totals';
import { useStackNavigation } from '../../../features/routes';
import type { RowMetrics } from '../../../features/shifts/rowMetrics';
import { ShiftRow } from '../../../features/shifts/ShiftRow';
import { useSymbol } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { Touchable } from '../../../ui/components/Touchable';
import { layout } from '../../../ui/layout';
import { space } from '../../../ui/tokens';

const ADD_LABEL = 'Add shift on this day';

interface Props {
  day: Day;
  shifts: readonly Shift[];
  metrics: RowMetrics;
  headingRef: Ref<View>;
}

export function DayShifts({
  day,
  shifts,
  metrics,
  headingRef,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const symbol = useSymbol();
  return (
    <>
      <View ref={headingRef} collapsable={false}>
        <SectionLabel
          title={formatDay(day, 'longWeekday')}
          figure={
            shifts.length > 0
              ? formatMoney(totalsOf(shifts).net, symbol)
              : 'No shifts'
          }
        />
      </View>
      <RowGroup>
        {shifts.map((shift, index) => (
          <ShiftRow key={index} shift={shift} variant="day" metrics={metrics} />
        ))}
        <Touchable
          guardsDoubleTap
          aria-label={ADD_LABEL}
          onPress={() => navigation.navigate('ShiftEditor', { date: day })}
          style={[layout.row, styles.add]}
        >
          <Icon name="plus" color="goldText" size={22} />
          <AppText variant="strong" color="goldText" style={layout.fill}>
            {ADD_LABEL}
          </AppText>
        </Touchable>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  add: { minHeight: 48, paddingVertical: space.field },
});
