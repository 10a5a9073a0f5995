import type { ReactNode } from 'react';
import { formatTime, type Time } from '../../../core/dates/time';
import { withTimes } from '../../../core/editor/shiftForm';
import { usePicker } from '../../../features/dates/usePicker';
import { FieldButton } from '../../../ui/components/FieldButton';
import { Pair } from '../../../ui/components/Pair';
import { useEditForm, useEditing } from '../hooks/editorContext';

interface Props {
  label: string;
  time: Time | null;
  /** Where the picker opens while there is no time. */
  opensAt: Time;
  onChange(time: Time | null): void;
}

function TimeField({ label, time, opensAt, onChange }: Props): ReactNode {
  const [picker, openPicker] = usePicker();
  return (
    <>
      <FieldButton
        label={label}
        value={time && formatTime(time)}
        onPress={() =>
          openPicker({
            mode: 'time',
            title: label,
            value: time ?? opensAt,
            onPick: onChange,
          })
        }
        onClear={() => onChange(null)}
      />
      {picker}
    </>
  );
}

export function TimeFields(): ReactNode {
  const editForm = useEditForm();
  const start = useEditing(({ form }) => form.startTime);
  const end = useEditing(({ form }) => form.endTime);
  return (
    <Pair>
      <TimeField
        label="Start time"
        time={start}
        opensAt="16:00"
        onChange={time => editForm(form => withTimes(form, time, form.endTime))}
      />
      <TimeField
        label="End time"
        time={end}
        opensAt="22:00"
        onChange={time =>
          editForm(form => withTimes(form, form.startTime, time))
        }
      />
    </Pair>
  );
}
