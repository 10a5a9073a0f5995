import { useMemo, type ReactNode } from 'react';
import { formatDay } from '../../core/dates/formatDay';
import { projectMonthEnd } from '../../core/insights/projection';
import { ALL_JOBS } from '../../core/shifts/history';
import { useJobFilter } from '../../features/jobs/useJobFilter';
import { PremiumLock } from '../../features/premium/PremiumLock';
import { useBook, useIsPremium, useToday, useView } from '../../stores/stores';
import { Page } from '../../ui/components/Page';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { Select } from '../../ui/components/Select';
import { AnnualReportCard } from './components/AnnualReportCard';
import { ComparisonCard } from './components/ComparisonCard';
import { GoalsCard } from './components/GoalsCard';
import { ProjectionCard } from './components/ProjectionCard';
import {
  createExampleHistory,
  EXAMPLE_JOBS,
  EXAMPLE_PROJECTION,
} from './lockedPreviewData';

function LockedInsights(): ReactNode {
  const today = useToday();
  const history = useMemo(() => createExampleHistory(today), [today]);
  return (
    <Page title="Insights">
      <PremiumLock />
      <SectionLabel title="Locked preview · example figures" />
      <ProjectionCard
        projection={EXAMPLE_PROJECTION}
        monthName="An example month"
      />
      <ComparisonCard
        isExample
        history={history}
        jobs={EXAMPLE_JOBS}
        jobFilter={ALL_JOBS}
      />
    </Page>
  );
}

function UnlockedInsights(): ReactNode {
  const history = useBook(book => book.history);
  const jobs = useBook(book => book.jobs);
  const jobFilter = useView(view => view.jobFilter);
  const jobFilterProps = useJobFilter();
  const today = useToday();
  return (
    <Page title="Insights" trailing={<Select {...jobFilterProps} />}>
      <ProjectionCard
        testID="projection"
        projection={projectMonthEnd(history, jobFilter, today)}
        monthName={formatDay(today, 'month')}
      />
      <ComparisonCard history={history} jobs={jobs} jobFilter={jobFilter} />
      <GoalsCard />
      <AnnualReportCard />
    </Page>
  );
}

export function InsightsScreen(): ReactNode {
  return useIsPremium() ? <UnlockedInsights /> : <LockedInsights />;
}
