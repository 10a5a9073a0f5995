import type { Book, Preferences } from '../book/book';
import { withSettings } from '../book/changes';
import type { Timestamp } from '../dates/clock';
import type { Goal } from '../goals/goal';
import type { Job } from '../jobs/job';
import { createHistory, shiftsIn } from '../shifts/history';
import type { Shift } from '../shifts/shift';

export const BACKUP_FORMAT_VERSION = 1;

export interface Records {
  jobs: readonly Job[];
  shifts: readonly Shift[];
  goals: readonly Goal[];
}

export interface Backup extends Records {
  exportedAt: Timestamp;
  preferences: Preferences;
}

export function backupOf(
  { history, jobs, goals, settings }: Book,
  exportedAt: Timestamp,
): Backup {
  const { weekStartDay, currencySymbol } = settings;
  return {
    exportedAt,
    preferences: { weekStartDay, currencySymbol },
    jobs,
    goals,
    shifts: shiftsIn(history),
  };
}

/** Records whose job is missing are treated as after deleting that job. */
function withRecords(book: Book, { jobs, shifts, goals }: Records): Book {
  const known = new Set([null, ...jobs.map(job => job.id)]);
  return {
    ...book,
    jobs,
    goals: goals.filter(goal => known.has(goal.jobId)),
    history: createHistory(
      shifts.map(shift =>
        known.has(shift.jobId) ? shift : { ...shift, jobId: null },
      ),
    ),
    install: { ...book.install, onboarded: true },
  };
}

export function replaceWith(book: Book, backup: Backup): Book {
  return withSettings(withRecords(book, backup), backup.preferences);
}

export function winsMerge(
  theirs: { updatedAt: Timestamp },
  ours: { updatedAt: Timestamp } | undefined,
): boolean {
  return !ours || theirs.updatedAt > ours.updatedAt;
}

function mergeById<Item extends { id: string; updatedAt: Timestamp }>(
  ours: readonly Item[],
  theirs: readonly Item[],
): Item[] {
  const merged = new Map(ours.map(item => [item.id, item]));
  for (const item of theirs)
    if (winsMerge(item, merged.get(item.id))) merged.set(item.id, item);
  return [...merged.values()];
}

export function mergeWith(book: Book, records: Records): Book {
  return withRecords(book, {
    jobs: mergeById(book.jobs, records.jobs),
    goals: mergeById(book.goals, records.goals),
    shifts: mergeById(shiftsIn(book.history), records.shifts),
  });
}
