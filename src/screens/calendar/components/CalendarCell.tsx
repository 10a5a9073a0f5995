import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOfMonth, type Day } from '../../../core/dates/day';
import { formatDay } from '../../../core/dates/formatDay';
import { findJob, jobName, type Job } from '../../../core/jobs/job';
import {
  formatMoney,
  formatMoneyNarrow,
} from '../../../core/money/formatMoney';
import { countOf, joinParts } from '../../../core/text/text';
import type { DayCell } from '../../../core/totals/monthGrid';
import { AppText } from '../../../ui/components/AppText';
import { Dot } from '../../../ui/components/Dot';
import { Touchable } from '../../../ui/components/Touchable';
import { useTheme } from '../../../ui/theme';
import { radius, type ColorName } from '../../../ui/tokens';

const SHADES: ColorName[] = ['shade0', 'shade1', 'shade2', 'shade3', 'shade4'];
const MOST_DOTS = 4;

interface Props {
  cell: DayCell;
  width: number;
  jobs: readonly Job[];
  symbol: string;
  isToday: boolean;
  chosen: boolean;
  onChoose(day: Day): void;
}

export const CalendarCell = memo(function CalendarCell({
  cell,
  width,
  jobs,
  symbol,
  isToday,
  chosen,
  onChoose,
}: Props): ReactNode {
  const { fill, stroke } = useTheme();
  const { day, shifts, net, shade } = cell;
  const worked = shifts.length > 0;
  const jobIds = [...new Set(shifts.map(shift => shift.jobId))];
  const earned = worked
    ? [
        `${formatMoney(net, symbol)} net`,
        countOf(shifts.length, 'shift'),
        ...jobIds.map(id => jobName(jobs, id)),
      ]
    : ['no shifts'];
  return (
    <Touchable
      testID={`day-${day}`}
      aria-label={joinParts(
        [
          formatDay(day, 'spoken'),
          isToday && 'today',
          ...earned,
          chosen && 'selected',
        ],
        ', ',
      )}
      onPress={() => onChoose(day)}
      style={{ width }}
    >
      <View
        style={[styles.face, worked && fill[SHADES[shade ?? -1] ?? 'well']]}
      >
        <AppText
          variant={isToday ? 'cellStrong' : 'cell'}
          color={isToday ? 'onMain' : worked ? 'text' : 'soft'}
          selectable={false}
          style={isToday && [styles.today, fill.main]}
        >
          {dayOfMonth(day)}
        </AppText>
        {worked && (
          <>
            <AppText
              variant="cellStrong"
              color={net < 0 ? 'danger' : 'text'}
              selectable={false}
              fitWidth={width - 6}
            >
              {formatMoneyNarrow(net, symbol)}
            </AppText>
            <View style={styles.dots}>
              {jobIds.slice(0, MOST_DOTS).map((id, index) => (
                <Dot key={index} isOutlined color={findJob(jobs, id)?.color} />
              ))}
            </View>
          </>
        )}
      </View>
      {chosen && (
        <View style={[StyleSheet.absoluteFill, styles.ring, stroke.text]} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    minHeight: 54,
    margin: 2,
    paddingVertical: 4,
    gap: 1,
    alignItems: 'center',
    borderRadius: radius.sm,
  },
  today: {
    minWidth: 22,
    paddingHorizontal: 4,
    textAlign: 'center',
    borderRadius: 8,
    overflow: 'hidden',
  },
  dots: { flexDirection: 'row', gap: 1, marginTop: 2 },
  ring: { borderWidth: 2, borderRadius: radius.sm + 2 },
});
