import { memo, type ReactNode } from 'react';
import type { DayUnit } from '../../../core/dates/day';
import { ALL_JOBS } from '../../../core/shifts/history';
import { useStackNavigation } from '../../../features/routes';
import { useBook, useView } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';

export const NoShifts = memo(function NoShifts({
  unit,
}: {
  unit: DayUnit;
}): ReactNode {
  const navigation = useStackNavigation();
  const filtered = useView(view => view.jobFilter !== ALL_JOBS);
  const firstUse = useBook(book => book.history.count === 0);
  return firstUse ? (
    <EmptyState
      icon="notebook-outline"
      title="No shifts yet"
      message="Log tonight's tips in a few taps and your totals build from there."
    >
      <Button
        guardsDoubleTap
        kind="plain"
        label="Add your first shift"
        onPress={() => navigation.navigate('ShiftEditor', {})}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      title={`No shifts ${unit === 'day' ? 'on this day' : `this ${unit}`}`}
      message={
        filtered
          ? 'None for this job. Add one, or switch the filter to all jobs.'
          : `Add one, or swipe to another ${unit}.`
      }
    />
  );
});
