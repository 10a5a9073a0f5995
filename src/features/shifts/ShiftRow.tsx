import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/dates/formatDay';
import { findJob, NO_JOB_NAME } from '../../core/jobs/job';
import { formatMoney } from '../../core/money/formatMoney';
import {
  describeHours,
  describeSpan,
  netOf,
  perHour,
  type Shift,
} from '../../core/shifts/shift';
import { joinParts } from '../../core/text/text';
import { useBook, useSymbol, useToday } from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { Dot } from '../../ui/components/Dot';
import { Touchable } from '../../ui/components/Touchable';
import { layout } from '../../ui/layout';
import { textWidth } from '../../ui/textWidth';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import {
  getVisibleNote,
  ROW_PADDING,
  useRowMetrics,
  type ShiftRowVariant,
} from './rowMetrics';

const MAX_FIGURES_SHARE = 0.45;

interface Props {
  shift: Shift;
  variant: ShiftRowVariant;
}

/** Every text is one line, which `useRowMetrics` relies on. */
export const ShiftRow = memo(function ShiftRow({
  shift,
  variant,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const { type } = useTheme();
  const { stacked, contentWidth } = useRowMetrics();
  const symbol = useSymbol();
  const today = useToday();
  const job = useBook(book => findJob(book.jobs, shift.jobId));

  const name = job?.name ?? NO_JOB_NAME;
  const showsDate = variant !== 'day';
  const title = showsDate ? formatDay(shift.date, 'weekday', today) : name;
  const summary = joinParts([
    shift.shiftType,
    showsDate ? describeHours(shift.hours) : describeSpan(shift),
  ]);
  const detail = joinParts([showsDate && name, summary]);
  const note = getVisibleNote(shift, variant);
  const net = formatMoney(netOf(shift), symbol);
  const hourlyNet = perHour(netOf(shift), shift.hours);
  const figuresWidth = stacked
    ? contentWidth
    : contentWidth * MAX_FIGURES_SHARE;
  const titleWidth = stacked
    ? contentWidth
    : contentWidth -
      space.sm -
      Math.min(figuresWidth, textWidth(net, type.strong));

  const figures = (
    <View style={!stacked && styles.alignEnd}>
      <AppText variant="strong" tabular fitWidth={figuresWidth}>
        {net}
      </AppText>
      {hourlyNet !== null && (
        <AppText variant="caption" color="soft" tabular fitWidth={figuresWidth}>
          {`${formatMoney(hourlyNet, symbol)}/h`}
        </AppText>
      )}
    </View>
  );

  return (
    <Touchable
      testID="shift-row"
      aria-label={joinParts([title, detail, `net ${net}`, note], ', ')}
      onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
      style={styles.row}
    >
      <Dot color={job?.color} />
      <View style={layout.fill}>
        <AppText
          variant="strong"
          numberOfLines={1}
          fitWidth={showsDate ? titleWidth : undefined}
        >
          {title}
        </AppText>
        {stacked && showsDate && (
          <AppText variant="caption" color="soft" numberOfLines={1}>
            {name}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="soft"
          numberOfLines={1}
          fitWidth={stacked ? contentWidth : undefined}
        >
          {stacked ? summary : detail}
        </AppText>
        {note ? (
          <AppText variant="caption" numberOfLines={1}>
            {note.replace(/\s+/g, ' ')}
          </AppText>
        ) : null}
        {stacked && figures}
      </View>
      {!stacked && figures}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: ROW_PADDING,
  },
  alignEnd: { alignItems: 'flex-end' },
});
