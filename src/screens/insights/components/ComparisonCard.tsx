import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addToDay, type Day } from '../../../core/dates/day';
import { ALL_TIME, type DayRange } from '../../../core/dates/period';
import {
  computeAverages,
  type AverageOptions,
  type Dimension,
  type Metric,
} from '../../../core/insights/averages';
import { describeFinding } from '../../../core/insights/finding';
import {
  shiftsIn,
  type History,
  type JobFilter,
} from '../../../core/shifts/history';
import { useSymbol, useToday, useWeekStart } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Card, useCardWidth } from '../../../ui/components/Card';
import type { Option } from '../../../ui/components/choice';
import { Divider } from '../../../ui/components/Divider';
import { Segmented } from '../../../ui/components/Segmented';
import { Select } from '../../../ui/components/Select';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { layout } from '../../../ui/layout';
import { useIsCompact } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { ColumnChart } from './ColumnChart';
import { RowChart } from './RowChart';

const DIMENSIONS: Option<Dimension>[] = [
  { value: 'weekday', label: 'Weekday' },
  { value: 'shiftType', label: 'Shift type' },
  { value: 'job', label: 'Job' },
];
const MONTH_COUNTS: Option<number | null>[] = [
  { value: 3, label: '3 months' },
  { value: 12, label: '12 months' },
  { value: null, label: 'All time' },
];

interface Props {
  history: History;
  jobs: AverageOptions['jobs'];
  jobFilter: JobFilter;
  isExample?: boolean;
}

function getTrailingRange(today: Day, monthCount: number | null): DayRange {
  if (monthCount === null) return ALL_TIME;
  return {
    from: addToDay(addToDay(today, -monthCount, 'month'), 1),
    to: today,
  };
}

export function ComparisonCard({
  history,
  jobs,
  jobFilter,
  isExample,
}: Props): ReactNode {
  const today = useToday();
  const weekStart = useWeekStart();
  const symbol = useSymbol();
  const isCompact = useIsCompact();
  const cardWidth = useCardWidth();
  const [dimension, setDimension] = useState<Dimension>('weekday');
  const [metric, setMetric] = useState<Metric>('perShift');
  const [monthCount, setMonthCount] = useState<number | null>(12);

  const averages = useMemo(() => {
    const shifts = shiftsIn(
      history,
      getTrailingRange(today, monthCount),
      jobFilter,
    );
    return computeAverages(shifts, { dimension, metric, jobs, weekStart });
  }, [
    history,
    today,
    monthCount,
    jobFilter,
    dimension,
    metric,
    jobs,
    weekStart,
  ]);
  const finding = describeFinding(averages, { dimension, metric }, symbol);
  const isPerHour = metric === 'perHour';
  const Chart = isCompact || dimension === 'job' ? RowChart : ColumnChart;

  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <AppText
          role="heading"
          aria-level={2}
          variant="strong"
          style={layout.shrink}
        >
          {`${isExample ? 'Example:' : 'Average'} net per ${isPerHour ? 'hour' : 'shift'}`}
        </AppText>
        <Select
          label="Range"
          options={MONTH_COUNTS}
          value={monthCount}
          onChange={setMonthCount}
        />
      </View>
      <Segmented
        label="Compare by"
        options={DIMENSIONS}
        value={dimension}
        onChange={setDimension}
        width={cardWidth}
      />
      {averages.some(category => category.shiftCount > 0) ? (
        <>
          <Chart averages={averages} leaderId={finding.leaderId} />
          <AppText variant="caption" color="soft">
            <AppText variant="captionStrong">{finding.headline}</AppText>
            {` ${finding.detail}`}
          </AppText>
        </>
      ) : (
        <AppText color="soft" align="center" style={styles.emptyMessage}>
          {`No shifts ${isPerHour ? 'with hours ' : ''}in this range yet. Log a few and the bars appear here.`}
        </AppText>
      )}
      <View>
        <Divider />
        <SwitchRow
          title="Per hour"
          on={isPerHour}
          onChange={isOn => setMetric(isOn ? 'perHour' : 'perShift')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: 0 },
  emptyMessage: { paddingVertical: space.xl },
});
