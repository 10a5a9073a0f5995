import type { Timestamp } from '../dates/clock';
import {
  jobNameKey,
  leastUsedColor,
  MAX_JOB_NAME_LENGTH,
  NO_JOB_NAME,
  type Job,
} from '../jobs/job';
import { isLongerThan } from '../text/text';
import { rejectCell } from './rowContext';

const MAX_NEW_JOBS = 100;

export interface JobResolver {
  /** Finds the job called `name`, or creates it. Undefined stands for "No job". */
  resolveJob(name: string): Job | undefined;
  createdJobs: readonly Job[];
}

export function createJobResolver(
  storedJobs: readonly Job[],
  generateId: () => string,
  now: Timestamp,
): JobResolver {
  const jobsByKey = new Map(storedJobs.map(job => [jobNameKey(job.name), job]));
  const createdJobs: Job[] = [];

  function createJob(name: string): Job {
    if (isLongerThan(name, MAX_JOB_NAME_LENGTH))
      rejectCell(
        `The job name is over ${MAX_JOB_NAME_LENGTH} characters`,
        name,
      );
    if (createdJobs.length === MAX_NEW_JOBS)
      rejectCell(`More than ${MAX_NEW_JOBS} new jobs`, name);
    const job: Job = {
      id: generateId(),
      name,
      hourlyRate: 0,
      tipOutMode: 'percentTips',
      tipOutValue: 0,
      color: leastUsedColor([...storedJobs, ...createdJobs]),
      archived: false,
      createdAt: now,
      updatedAt: now,
    };
    createdJobs.push(job);
    jobsByKey.set(jobNameKey(name), job);
    return job;
  }

  function resolveJob(name: string): Job | undefined {
    // The exact name goes first, because a merge can leave two jobs that differ only in case.
    const existingJob =
      storedJobs.find(job => job.name === name) ??
      jobsByKey.get(jobNameKey(name));
    if (existingJob) return existingJob;
    return name === '' || jobNameKey(name) === jobNameKey(NO_JOB_NAME)
      ? undefined
      : createJob(name);
  }

  return { resolveJob, createdJobs };
}
