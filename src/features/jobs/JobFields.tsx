import type { ReactNode } from 'react';
import type { TipOutMode } from '../../core/shifts/tipOut';
import type { Option } from '../../ui/components/choice';
import { Hint } from '../../ui/components/Hint';
import { Pair } from '../../ui/components/Pair';
import { Segmented } from '../../ui/components/Segmented';
import { TextField } from '../../ui/components/TextField';
import { NumberField } from '../forms/NumberField';
import type { JobFormState } from './useJobForm';

const MODES: Option<TipOutMode>[] = [
  { value: 'percentTips', label: '% of tips' },
  { value: 'percentSales', label: '% of sales' },
  { value: 'fixed', label: 'Fixed' },
];

export function JobFields({ form, errors, change }: JobFormState): ReactNode {
  return (
    <>
      <TextField
        label="Job name"
        value={form.name}
        invalid={Boolean(errors.name)}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={name => change({ name })}
      />
      <Hint kind="error" text={errors.name} />
      <Pair>
        <NumberField
          label="Hourly rate"
          value={form.hourlyRate}
          invalid={Boolean(errors.hourlyRate)}
          onChangeText={hourlyRate => change({ hourlyRate })}
        />
        <NumberField
          label={form.tipOutMode === 'fixed' ? 'Tip out' : 'Tip out (%)'}
          aria-label="Tip out"
          prefix={form.tipOutMode === 'fixed' ? undefined : ''}
          value={form.tipOutValue}
          invalid={Boolean(errors.tipOutValue)}
          onChangeText={tipOutValue => change({ tipOutValue })}
        />
      </Pair>
      <Hint kind="error" text={errors.hourlyRate} />
      <Hint kind="error" text={errors.tipOutValue} />
      <Segmented
        label="How you tip out"
        options={MODES}
        value={form.tipOutMode}
        onChange={tipOutMode => change({ tipOutMode })}
      />
      <Hint text="Rate and tip out are optional. They fill in new shifts and never change past ones." />
    </>
  );
}
