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
import { estimateTextWidth } from '../../ui/textWidth';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import {
  getRowHeight,
  getVisibleNote,
  ROW_PADDING,
  type RowMetrics,
  type ShiftRowVariant,
} from './rowMetrics';

const MAX_FIGURES_SHARE = 0.45;
const DAY_NOTE_LINE_COUNT = 3;

export interface ShiftRowProps {
  shift: Shift;
  variant: ShiftRowVariant;
  metrics: RowMetrics;
}

/** The line counts here must match `getRowHeight`. */
export const ShiftRow = memo(function ShiftRow({
  shift,
  variant,
  metrics,
}: ShiftRowProps): ReactNode {
  const { isStacked, contentWidth, nameLineCounts } = metrics;
  const navigation = useStackNavigation();
  const { type } = useTheme();
  const symbol = useSymbol();
  const today = useToday();
  const job = useBook(book => findJob(book.jobs, shift.jobId));

  const name = job?.name ?? NO_JOB_NAME;
  const showsDate = variant !== 'day';
  const nameLineCount = showsDate ? (nameLineCounts.get(shift.jobId) ?? 0) : 0;
  const title = showsDate ? formatDay(shift.date, 'weekday', today) : name;
  const summary = joinParts([
    shift.shiftType,
    showsDate ? describeHours(shift.hours) : describeSpan(shift),
  ]);
  const detail = joinParts([showsDate && name, summary]);
  const note = getVisibleNote(shift, variant);
  const net = formatMoney(netOf(shift), symbol);
  const hourlyNet = perHour(netOf(shift), shift.hours);
  const figuresWidth = isStacked
    ? contentWidth
    : contentWidth * MAX_FIGURES_SHARE;
  const textWidth = isStacked
    ? contentWidth
    : contentWidth -
      space.sm -
      Math.min(figuresWidth, estimateTextWidth(net, type.strong));

  const figures = (
    <View style={!isStacked && styles.alignEnd}>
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
      guardsDoubleTap
      testID="shift-row"
      aria-label={joinParts([title, detail, `net ${net}`, note], ', ')}
      onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
      style={[
        styles.row,
        showsDate && { height: getRowHeight(shift, variant, metrics) },
      ]}
    >
      <Dot color={job?.color} />
      <View style={layout.fill}>
        <AppText variant="strong" fitWidth={showsDate ? textWidth : undefined}>
          {title}
        </AppText>
        {nameLineCount > 0 && (
          <AppText variant="caption" color="soft" numberOfLines={nameLineCount}>
            {name}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="soft"
          numberOfLines={1}
          fitWidth={textWidth}
        >
          {nameLineCount > 0 ? summary : detail}
        </AppText>
        {note ? (
          <AppText
            variant="caption"
            numberOfLines={showsDate ? 1 : DAY_NOTE_LINE_COUNT}
          >
            {note.replace(/\s+/g, ' ')}
          </AppText>
        ) : null}
        {isStacked && figures}
      </View>
      {!isStacked && figures}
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
