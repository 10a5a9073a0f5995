import { useMemo } from 'react';
import { activeJobs, NO_JOB_NAME, type Job } from '../../core/jobs/job';
import { ALL_JOBS, type JobFilter } from '../../core/shifts/history';
import { useBook, useStores, useView } from '../../stores/stores';
import type { ChoiceProps, Option } from '../../ui/components/choice';

export const NO_JOB_OPTION: Option<null> = { value: null, label: NO_JOB_NAME };

/** Archived jobs come last. */
export function jobOptions(jobs: readonly Job[]): Option<string>[] {
  return [...activeJobs(jobs), ...jobs.filter(job => job.archived)].map(
    job => ({
      value: job.id,
      label: job.name,
      dot: job.color,
      detail: job.archived ? 'Archived' : undefined,
    }),
  );
}

/** The one job filter that Home, Calendar and Insights share, ready for any choice control. */
export function useJobFilter(): ChoiceProps<JobFilter> {
  const jobs = useBook(book => book.jobs);
  const offerNoJob = useBook(book => book.history.countWithoutJob > 0);
  const options = useMemo(
    (): Option<JobFilter>[] => [
      { value: ALL_JOBS, label: 'All jobs' },
      ...jobOptions(jobs),
      ...(offerNoJob ? [NO_JOB_OPTION] : []),
    ],
    [jobs, offerNoJob],
  );
  return {
    label: 'Job filter',
    options,
    value: useView(view => view.jobFilter),
    onChange: useStores().viewStore.setJobFilter,
  };
}
