import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findJob } from '../../../core/jobs/job';
import { usualShiftsLeft } from '../../../core/shifts/habits';
import { ALL_JOBS } from '../../../core/shifts/history';
import { describeSpan } from '../../../core/shifts/shift';
import { joinParts } from '../../../core/text/text';
import { useStackNavigation } from '../../../features/routes';
import { useBook, useView } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { layout } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';

export const UsualShiftRow = memo(function UsualShiftRow(): ReactNode {
  const navigation = useStackNavigation();
  const { fill, stroke } = useTheme();
  const history = useBook(book => book.history);
  const jobs = useBook(book => book.jobs);
  const date = useView(view => view.workingDay);
  const filter = useView(view => view.jobFilter);
  const left = useMemo(
    () => usualShiftsLeft(history, jobs, date),
    [history, jobs, date],
  );
  const usual = left.find(
    ({ jobId }) => filter === ALL_JOBS || jobId === filter,
  );
  if (!usual) return null;

  const label = `Log your usual: ${joinParts([findJob(jobs, usual.jobId)?.name, `${usual.shiftType} ${describeSpan(usual)}`], ', ')}`;
  return (
    <Touchable
      guardsDoubleTap
      aria-label={label}
      onPress={() => navigation.navigate('ShiftEditor', { usual })}
      style={[layout.row, styles.row, fill.shade0, stroke.shade2]}
    >
      <Icon name="lightning-bolt" color="goldText" size={20} />
      <AppText variant="control" style={layout.fill}>
        {label}
      </AppText>
      <Icon name="chevron-right" color="goldText" size={20} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    padding: space.sm,
    gap: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
});
