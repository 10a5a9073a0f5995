import type { ReactNode } from 'react';
import { SHIFT_TYPES } from '../../../core/shifts/shift';
import { Segmented } from '../../../ui/components/Segmented';
import { useEditForm, useEditing } from '../hooks/editorContext';

const OPTIONS = SHIFT_TYPES.map(value => ({ value, label: value }));

export function ShiftTypeChoice(): ReactNode {
  const editForm = useEditForm();
  return (
    <Segmented
      label="Shift type"
      options={OPTIONS}
      value={useEditing(({ form }) => form.shiftType)}
      onChange={shiftType =>
        editForm(form => ({ ...form, shiftType, shiftTypePicked: true }))
      }
    />
  );
}
