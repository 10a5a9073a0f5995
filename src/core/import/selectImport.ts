import type { Records } from '../backup/backup';
import { netOf, oldestFirst } from '../shifts/shift';
import type { ImportRow } from './findDuplicates';
import type { ImportPlan } from './planImport';

export interface ImportSelection extends Records {
  /** Rows whose net differs from the file's own total. */
  mismatchedRows: ImportRow[];
  unassignedTipsCount: number;
}

/** The records to add: the new rows, plus the likely duplicates on `acceptedLines`. Shifts are oldest first. */
export function selectImport(
  plan: ImportPlan,
  acceptedLines: ReadonlySet<number>,
): ImportSelection {
  const acceptedRows = plan.likelyDuplicates
    .map(({ row }) => row)
    .filter(row => acceptedLines.has(row.line));
  const rows = [...plan.newRows, ...acceptedRows];
  const shifts = rows.map(row => row.shift).sort(oldestFirst);
  const latestRates = new Map(
    shifts.map(shift => [shift.jobId, shift.hourlyRate]),
  );
  return {
    shifts,
    jobs: plan.createdJobs
      .filter(job => latestRates.has(job.id))
      .map(job => ({ ...job, hourlyRate: latestRates.get(job.id) ?? 0 })),
    goals: [],
    unassignedTipsCount: rows.filter(row => row.hasUnassignedTips).length,
    mismatchedRows: rows.filter(
      ({ shift, fileTotal }) =>
        fileTotal !== null && fileTotal !== netOf(shift),
    ),
  };
}
