import { useMemo, type ReactNode } from 'react';
import { withUsual } from '../../../core/editor/shiftForm';
import { usualTimes } from '../../../core/shifts/habits';
import { describeSpan } from '../../../core/shifts/shift';
import { useStores } from '../../../stores/stores';
import { Chip } from '../../../ui/components/Chip';
import { ChipRow } from '../../../ui/components/ChipRow';
import { useEditForm, useEditing } from '../hooks/editorContext';

export function UsualTimes(): ReactNode {
  const { bookStore, viewStore } = useStores();
  const editForm = useEditForm();
  const jobId = useEditing(({ form }) => form.jobId);
  // A stored shift that has its hours needs no suggestions, and Move and Delete need the room.
  const wanted = useEditing(({ stored }) => !stored?.hours);
  const suggestions = useMemo(
    () =>
      wanted
        ? usualTimes(
            bookStore.getState().book.history,
            jobId,
            viewStore.getState().today,
          )
        : [],
    [bookStore, viewStore, jobId, wanted],
  );
  if (suggestions.length === 0) return null;
  return (
    <ChipRow role="group" aria-label="Usual times">
      {suggestions.map(usual => {
        const label = `${usual.shiftType} ${describeSpan(usual)}`;
        return (
          <Chip
            key={label}
            tone="gold"
            icon="history"
            label={label}
            onPress={() => editForm(form => withUsual(form, usual))}
          />
        );
      })}
    </ChipRow>
  );
}
