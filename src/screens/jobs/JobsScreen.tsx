import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  activeJobs,
  describeTipOut,
  tipOutRuleOf,
  type Job,
} from '../../core/jobs/job';
import { formatMoney } from '../../core/money/formatMoney';
import { useStackNavigation } from '../../features/routes';
import { useBook, useStores, useSymbol } from '../../stores/stores';
import { Button } from '../../ui/components/Button';
import { Dot } from '../../ui/components/Dot';
import { EmptyState } from '../../ui/components/EmptyState';
import { Hint } from '../../ui/components/Hint';
import { IconButton } from '../../ui/components/IconButton';
import { ListRow } from '../../ui/components/ListRow';
import { Page } from '../../ui/components/Page';
import { RowGroup } from '../../ui/components/RowGroup';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';

function JobList({
  title,
  jobs,
}: {
  title: string;
  jobs: readonly Job[];
}): ReactNode {
  const navigation = useStackNavigation();
  const { bookStore } = useStores();
  const symbol = useSymbol();
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {jobs.map(job => (
          <View key={job.id} style={styles.jobRow}>
            <View style={layout.fill}>
              <ListRow
                title={job.name}
                detail={`${formatMoney(job.hourlyRate, symbol)}/h · ${describeTipOut(tipOutRuleOf(job), symbol)}`}
                leading={<Dot color={job.color} />}
                trailing={null}
                onPress={() =>
                  navigation.navigate('JobEditor', { jobId: job.id })
                }
              />
            </View>
            <IconButton
              role="switch"
              aria-checked={job.archived}
              label={`Archive ${job.name}`}
              icon={
                job.archived ? 'archive-arrow-up' : 'archive-arrow-down-outline'
              }
              color="goldText"
              size={22}
              onPress={() => void bookStore.setArchived(job, !job.archived)}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function JobsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const jobs = useBook(book => book.jobs);
  return (
    <Page
      title="Jobs"
      exit="Back"
      footer={
        <Button
          icon="plus"
          label="Add job"
          onPress={() => navigation.navigate('JobEditor', {})}
        />
      }
    >
      <JobList title="Where you work" jobs={activeJobs(jobs)} />
      <JobList title="Archived" jobs={jobs.filter(job => job.archived)} />
      {jobs.length === 0 ? (
        <EmptyState
          icon="silverware-fork-knife"
          title="No jobs yet"
          message="Add where you work, and its rate and tip out fill in each new shift."
        />
      ) : (
        <Hint text="Tap a job to edit it, or the box to archive it. An archived job isn't offered for new shifts, and its past shifts still count." />
      )}
    </Page>
  );
}

// The icon button's own padding replaces the card's.
const styles = StyleSheet.create({
  jobRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.sm,
  },
});
