import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { activeJobs, findJob, jobName, type Job } from '../../core/jobs/job';
import { formatTipReport } from '../../core/paychecks/tipReport';
import { shiftsIn } from '../../core/shifts/history';
import { totalsOf } from '../../core/totals/totals';
import { jobOptions, NO_JOB_OPTION } from '../../features/jobs/useJobFilter';
import type { ScreenProps } from '../../features/routes';
import { reportShareOutcome } from '../../features/sharing/reportShareOutcome';
import { ShiftList } from '../../features/shifts/ShiftList';
import { useServices } from '../../services/ServicesContext';
import { useBook, useSymbol } from '../../stores/stores';
import { Button } from '../../ui/components/Button';
import { ChipChoice } from '../../ui/components/ChipChoice';
import { ListRow } from '../../ui/components/ListRow';
import { PageFooter } from '../../ui/components/PageFooter';
import { RowGroup } from '../../ui/components/RowGroup';
import { Screen } from '../../ui/components/Screen';
import { TitleBar } from '../../ui/components/TitleBar';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';
import { PaycheckFigures } from './components/PaycheckFigures';
import { usePaycheckRange } from './hooks/usePaycheckRange';

function getDefaultJobId(jobs: readonly Job[]): string | null {
  const candidates = activeJobs(jobs);
  return (
    (candidates.find(job => job.payPeriod) ?? candidates[0] ?? jobs[0])?.id ??
    null
  );
}

export function PaychecksScreen({
  route,
  navigation,
}: ScreenProps<'Paychecks'>): ReactNode {
  const { sharer } = useServices();
  const jobs = useBook(book => book.jobs);
  const history = useBook(book => book.history);
  const symbol = useSymbol();
  const [selectedJobId, setSelectedJobId] = useState(
    route.params.jobId ?? getDefaultJobId(jobs),
  );
  const job = findJob(jobs, selectedJobId);
  const jobId = job?.id ?? null;
  const { range, rangeControls } = usePaycheckRange(job?.payPeriod);
  const shifts = shiftsIn(history, range, jobId);
  const totals = totalsOf(shifts);
  const offersNoJob = !job || history.countWithoutJob > 0;

  function shareTipReport(): void {
    reportShareOutcome(
      sharer.shareText(
        formatTipReport(jobName(jobs, jobId), range, totals, symbol),
      ),
      'Tip report shared',
    );
  }

  const header = (
    <View style={[layout.column, styles.header]}>
      <ChipChoice<string | null>
        label="Job"
        options={[...jobOptions(jobs), ...(offersNoJob ? [NO_JOB_OPTION] : [])]}
        value={jobId}
        onChange={setSelectedJobId}
      />
      {job && !job.payPeriod && (
        <RowGroup>
          <ListRow
            icon="calendar-sync-outline"
            title="Set a pay period"
            detail="Then step through this job's paychecks"
            onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
          />
        </RowGroup>
      )}
      {rangeControls}
      <PaycheckFigures totals={totals} />
    </View>
  );

  return (
    <Screen
      footer={
        <PageFooter>
          <Button
            icon="share-variant-outline"
            label="Share tip report"
            onPress={shareTipReport}
          />
        </PageFooter>
      }
    >
      <TitleBar title="Paychecks" exit="Back" />
      <ShiftList groups={[{ title: 'Shifts', shifts }]} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs },
});
