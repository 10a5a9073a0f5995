import { memo, type ReactNode } from 'react';
import { formatRange } from '../../../core/dates/formatDay';
import { findJob } from '../../../core/jobs/job';
import { getPayPeriodRange } from '../../../core/paychecks/payPeriod';
import { useStackNavigation } from '../../../features/routes';
import {
  useBook,
  useToday,
  useView,
  useWeekStart,
} from '../../../stores/stores';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';

/** Renders only while the filter is a job that has a pay period. */
export const PaycheckLink = memo(function PaycheckLink(): ReactNode {
  const navigation = useStackNavigation();
  const jobFilter = useView(view => view.jobFilter);
  const job = useBook(book => findJob(book.jobs, jobFilter));
  const today = useToday();
  const weekStart = useWeekStart();
  if (!job?.payPeriod) return null;
  const range = getPayPeriodRange(job.payPeriod, today, weekStart);
  return (
    <RowGroup>
      <ListRow
        icon="cash-check"
        title="Paychecks"
        detail={`This pay period: ${formatRange(range, today)}`}
        onPress={() => navigation.navigate('Paychecks', { jobId: job.id })}
      />
    </RowGroup>
  );
});
