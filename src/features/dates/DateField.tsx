import type { ReactNode } from 'react';
import type { Day } from '../../core/dates/day';
import { formatDay } from '../../core/dates/formatDay';
import { FieldButton } from '../../ui/components/FieldButton';
import { usePicker } from './usePicker';

interface Props {
  label: string;
  value: Day;
  onChange(day: Day): void;
}

export function DateField({ label, value, onChange }: Props): ReactNode {
  const [picker, openPicker] = usePicker();
  return (
    <>
      <FieldButton
        label={label}
        value={formatDay(value, 'full')}
        onPress={() =>
          openPicker({ mode: 'date', title: label, value, onPick: onChange })
        }
      />
      {picker}
    </>
  );
}
