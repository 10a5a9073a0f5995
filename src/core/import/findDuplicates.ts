import type { Book } from '../book/book';
import { jobNameKey, NO_JOB_NAME } from '../jobs/job';
import { groupBy } from '../lists/lists';
import { shiftsIn } from '../shifts/history';
import type { Shift } from '../shifts/shift';
import type { RowAmounts } from './readRowAmounts';

export interface ImportRow extends Pick<
  RowAmounts,
  'fileTotal' | 'hasUnassignedTips'
> {
  line: number;
  shift: Shift;
}

export interface DuplicateReport {
  newRows: ImportRow[];
  /** Rows that share the date with a stored shift, and either its job or its figures. */
  likelyDuplicates: { row: ImportRow; storedShift: Shift }[];
  exactDuplicateCount: number;
}

interface Pairing {
  pairs: DuplicateReport['likelyDuplicates'];
  unpairedRows: ImportRow[];
  unpairedShifts: Shift[];
}

/** Pairs rows with stored shifts that have the same key. Each stored shift is used at most once. */
function pairByKey(
  rows: ImportRow[],
  storedShifts: Shift[],
  getKey: (shift: Shift) => string,
): Pairing {
  const shiftsByKey = groupBy(storedShifts, getKey);
  const pairs: Pairing['pairs'] = [];
  const unpairedRows: ImportRow[] = [];
  for (const row of rows) {
    const storedShift = shiftsByKey.get(getKey(row.shift))?.pop();
    if (storedShift) pairs.push({ row, storedShift });
    else unpairedRows.push(row);
  }
  return {
    pairs,
    unpairedRows,
    unpairedShifts: [...shiftsByKey.values()].flat(),
  };
}

export function findDuplicates(
  rows: ImportRow[],
  { history, jobs }: Book,
): DuplicateReport {
  // Jobs are compared by name, because a CSV can't distinguish two stored jobs of the same name.
  const nameKeys = new Map<string | null, string>(
    jobs.map(job => [job.id, jobNameKey(job.name)]),
  );
  nameKeys.set(null, jobNameKey(NO_JOB_NAME));
  const getJobKey = (shift: Shift): string =>
    `${shift.date} ${nameKeys.get(shift.jobId) ?? shift.jobId}`;
  const getFiguresKey = (shift: Shift): string =>
    `${shift.date} ${shift.hours} ${shift.cashTips} ${shift.cardTips}`;

  const exact = pairByKey(
    rows,
    shiftsIn(history),
    shift => `${getFiguresKey(shift)} ${getJobKey(shift)}`,
  );
  const sameJob = pairByKey(
    exact.unpairedRows,
    exact.unpairedShifts,
    getJobKey,
  );
  const sameFigures = pairByKey(
    sameJob.unpairedRows,
    sameJob.unpairedShifts,
    getFiguresKey,
  );
  return {
    newRows: sameFigures.unpairedRows,
    likelyDuplicates: [...sameJob.pairs, ...sameFigures.pairs],
    exactDuplicateCount: exact.pairs.length,
  };
}
