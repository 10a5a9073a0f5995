import { useMemo, useState, type ReactNode } from 'react';
import { addToDay, monthOf } from '../../../core/dates/day';
import { formatRange } from '../../../core/dates/formatDay';
import {
  ALL_TIME,
  calendarPeriod,
  type DayRange,
} from '../../../core/dates/period';
import { shiftsIn, spanOf } from '../../../core/shifts/history';
import { countOf, joinParts } from '../../../core/text/text';
import { DateRangeFields } from '../../../features/dates/DateRangeFields';
import { reportShareOutcome } from '../../../features/sharing/reportShareOutcome';
import { useBook, useStores, useToday } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';
import { Card, useCardWidth } from '../../../ui/components/Card';
import type { Option } from '../../../ui/components/choice';
import { Hint } from '../../../ui/components/Hint';
import { Segmented } from '../../../ui/components/Segmented';

type RangePreset = 'allTime' | 'thisYear' | 'lastYear' | 'custom';

const PRESETS: Option<RangePreset>[] = [
  { value: 'allTime', label: 'All time' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'custom', label: 'Custom' },
];

export function CsvExportCard(): ReactNode {
  const { exporter } = useStores();
  const history = useBook(book => book.history);
  const today = useToday();
  const cardWidth = useCardWidth();
  const [preset, setPreset] = useState<RangePreset>('allTime');
  const [customRange, setCustomRange] = useState<DayRange>({
    from: `${monthOf(today)}-01`,
    to: today,
  });

  const range = useMemo(() => {
    if (preset === 'allTime') return ALL_TIME;
    if (preset === 'custom') return customRange;
    return calendarPeriod(
      'year',
      preset === 'thisYear' ? today : addToDay(today, -1, 'year'),
    );
  }, [preset, customRange, today]);
  const shifts = useMemo(() => shiftsIn(history, range), [history, range]);
  const span = spanOf(shifts);
  const countLabel = countOf(shifts.length, 'shift');

  function exportCsv(): void {
    reportShareOutcome(
      exporter.exportCsv(range),
      `CSV exported with ${countLabel}`,
    );
  }

  return (
    <Card>
      <Segmented
        label="Dates to export"
        options={PRESETS}
        value={preset}
        onChange={setPreset}
        width={cardWidth}
      />
      {preset === 'custom' && (
        <DateRangeFields range={customRange} onChange={setCustomRange} />
      )}
      <Hint
        text={
          span
            ? joinParts([formatRange(span), countLabel])
            : 'No shifts in these dates'
        }
      />
      <Button label="Export CSV" onPress={exportCsv} />
    </Card>
  );
}
