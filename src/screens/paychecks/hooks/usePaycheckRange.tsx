import { useState, type ReactNode } from 'react';
import { addToDay } from '../../../core/dates/day';
import { formatRange } from '../../../core/dates/formatDay';
import { calendarPeriod, type DayRange } from '../../../core/dates/period';
import type { PayPeriod } from '../../../core/jobs/job';
import { getPayPeriodRange } from '../../../core/paychecks/payPeriod';
import { DateRangeFields } from '../../../features/dates/DateRangeFields';
import { useToday, useWeekStart } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import type { Option } from '../../../ui/components/choice';
import { Segmented } from '../../../ui/components/Segmented';
import { Stepper } from '../../../ui/components/Stepper';

type RangeMode = 'payPeriod' | 'month' | 'custom';

const MODE_OPTIONS: Option<RangeMode>[] = [
  { value: 'payPeriod', label: 'Pay period' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
];

/** The selected date range and the controls that change it. Defaults to the month without a `payPeriod`. */
export function usePaycheckRange(payPeriod: PayPeriod | undefined): {
  range: DayRange;
  rangeControls: ReactNode;
} {
  const today = useToday();
  const weekStart = useWeekStart();
  const [selectedMode, setSelectedMode] = useState<RangeMode>('payPeriod');
  const [anchorDay, setAnchorDay] = useState(today);
  const [customRange, setCustomRange] = useState<DayRange>(
    calendarPeriod('month', today),
  );

  const mode =
    selectedMode === 'payPeriod' && !payPeriod ? 'month' : selectedMode;
  const steppedRange =
    mode === 'payPeriod' && payPeriod
      ? getPayPeriodRange(payPeriod, anchorDay, weekStart)
      : calendarPeriod('month', anchorDay);
  const range = mode === 'custom' ? customRange : steppedRange;

  function handleModeChange(nextMode: RangeMode): void {
    setCustomRange(range);
    setSelectedMode(nextMode);
  }

  const rangeControls = (
    <>
      <Segmented
        label="Dates"
        options={MODE_OPTIONS.filter(
          option => payPeriod || option.value !== 'payPeriod',
        )}
        value={mode}
        onChange={handleModeChange}
      />
      {mode === 'custom' ? (
        <DateRangeFields range={range} onChange={setCustomRange} />
      ) : (
        <Stepper
          announcement={formatRange(range)}
          onStep={step =>
            setAnchorDay(addToDay(step < 0 ? range.from : range.to, step))
          }
        >
          <AppText variant="strong" align="center">
            {formatRange(range)}
          </AppText>
        </Stepper>
      )}
    </>
  );
  return { range, rangeControls };
}
