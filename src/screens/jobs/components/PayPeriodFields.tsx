import type { ReactNode } from 'react';
import { periodOf } from '../../../core/dates/period';
import type { PayPeriod } from '../../../core/jobs/job';
import { DateField } from '../../../features/dates/DateField';
import { useToday, useWeekStart } from '../../../stores/stores';
import type { Option } from '../../../ui/components/choice';
import { Hint } from '../../../ui/components/Hint';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SelectRow } from '../../../ui/components/SelectRow';

const KIND_OPTIONS: Option<PayPeriod['kind'] | null>[] = [
  { value: null, label: 'Not set' },
  {
    value: 'weekly',
    label: 'Weekly',
    detail: 'From the day your pay week starts',
  },
  { value: 'everyTwoWeeks', label: 'Every two weeks' },
  {
    value: 'twiceMonthly',
    label: 'Twice a month',
    detail: 'The 1st to the 15th, then the rest',
  },
  { value: 'monthly', label: 'Monthly' },
];

interface Props {
  value: PayPeriod | undefined;
  onChange(payPeriod: PayPeriod | undefined): void;
}

export function PayPeriodFields({ value, onChange }: Props): ReactNode {
  const currentWeek = periodOf('week', useToday(), useWeekStart());

  function handleKindChange(kind: PayPeriod['kind'] | null): void {
    if (kind === value?.kind) return;
    if (kind === 'everyTwoWeeks')
      onChange({ kind, firstDay: currentWeek.from });
    else onChange(kind ? { kind } : undefined);
  }

  return (
    <>
      <RowGroup>
        <SelectRow
          title="Pay period"
          detail="To check your paychecks"
          label="Pay period"
          options={KIND_OPTIONS}
          value={value?.kind ?? null}
          onChange={handleKindChange}
        />
      </RowGroup>
      {value?.kind === 'everyTwoWeeks' && (
        <>
          <DateField
            label="First day"
            value={value.firstDay}
            onChange={firstDay => onChange({ ...value, firstDay })}
          />
          <Hint text="The first day of any pay period, as on a pay stub." />
        </>
      )}
    </>
  );
}
