import type { Book } from '../book/book';
import { findJob } from '../jobs/job';
import { findShift } from '../shifts/history';
import { countOf, formatCount, joinParts } from '../text/text';
import { winsMerge, type Backup } from './backup';

export type RestoreMode = 'replace' | 'merge';

export interface RestorePreview {
  summary: string;
  detail: string;
  /** Set when the restore discards shifts or newer edits. */
  warning: string | null;
}

function previewReplace({ history }: Book, backup: Backup): RestorePreview {
  const retainedCount = backup.shifts.filter(shift => {
    const stored = findShift(history, shift.id);
    return stored && stored.updatedAt <= shift.updatedAt;
  }).length;
  const lostCount = history.count - retainedCount;
  return {
    summary:
      history.count === 0
        ? `Restores ${countOf(backup.shifts.length, 'shift')}`
        : `Replaces your ${countOf(history.count, 'shift')} with ${formatCount(backup.shifts.length)}`,
    detail: 'Jobs, goals, week start and currency come from the backup too.',
    warning:
      lostCount > 0
        ? `You would lose ${countOf(lostCount, 'shift')} that the backup lacks or has an older version of.`
        : null,
  };
}

function previewMerge({ history, jobs }: Book, backup: Backup): RestorePreview {
  const addedJobNames = backup.jobs
    .filter(job => !findJob(jobs, job.id))
    .map(job => job.name);
  let addedCount = 0;
  let updatedCount = 0;
  for (const shift of backup.shifts) {
    const stored = findShift(history, shift.id);
    if (!stored) addedCount++;
    else if (winsMerge(shift, stored)) updatedCount++;
  }
  return {
    summary: `Adds ${countOf(addedCount, 'shift')} and updates ${formatCount(updatedCount)}`,
    detail: joinParts(
      [
        `You will have ${countOf(history.count + addedCount, 'shift')}.`,
        addedJobNames.length > 0 &&
          `It adds ${countOf(addedJobNames.length, 'job')} beside yours: ${addedJobNames.join(', ')}.`,
        'Your settings stay as they are.',
      ],
      ' ',
    ),
    warning: null,
  };
}

export function previewRestore(
  book: Book,
  backup: Backup,
  mode: RestoreMode,
): RestorePreview {
  return mode === 'replace'
    ? previewReplace(book, backup)
    : previewMerge(book, backup);
}
