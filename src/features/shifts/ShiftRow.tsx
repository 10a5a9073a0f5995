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
import { useCardWidth } from '../../ui/components/Card';
import { Dot } from '../../ui/components/Dot';
import { Touchable } from '../../ui/components/Touchable';
import { layout } from '../../ui/layout';
import { textWidth } from '../../ui/textWidth';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useStackNavigation } from '../routes';

/** `day` is for a list of one day, where the date would only repeat; `found` adds the note. */
export type ShiftRowStyle = 'dated' | 'day' | 'found';

const ROOM_FOR_TITLE = 135;

export const ShiftRow = memo(function ShiftRow({
  shift,
  look,
}: {
  shift: Shift;
  look: ShiftRowStyle;
}): ReactNode {
  const navigation = useStackNavigation();
  const { type, fontScale } = useTheme();
  const symbol = useSymbol();
  const today = useToday();
  const job = useBook(book => findJob(book.jobs, shift.jobId));
  const name = job?.name ?? NO_JOB_NAME;
  const title = look === 'day' ? name : formatDay(shift.date, 'weekday', today);
  const detail = joinParts(
    look === 'day'
      ? [shift.shiftType, describeSpan(shift)]
      : [name, shift.shiftType, describeHours(shift.hours)],
  );
  const note = look === 'dated' ? '' : shift.note;
  const net = formatMoney(netOf(shift), symbol);
  const hourly = perHour(netOf(shift), shift.hours);
  const stacked =
    textWidth(net, type.strong) + ROOM_FOR_TITLE * fontScale > useCardWidth();

  const figures = (
    <View style={!stacked && styles.atEnd}>
      <AppText variant="strong" tabular>
        {net}
      </AppText>
      {hourly !== null && (
        <AppText
          variant="caption"
          color="soft"
          tabular
        >{`${formatMoney(hourly, symbol)}/h`}</AppText>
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
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="soft">
          {detail}
        </AppText>
        {note ? (
          <AppText variant="caption" numberOfLines={2}>
            {note}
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
    paddingVertical: 9,
  },
  atEnd: { alignItems: 'flex-end' },
});
