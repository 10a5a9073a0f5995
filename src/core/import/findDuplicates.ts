import type { Book } from '../book/book';
import { jobNameKey, NO_JOB_NAME } from '../jobs/job';
import { groupBy } from '../lists/lists';
import type { Cents } from '../money/money';
import { shiftsIn } from '../shifts/history';
import type { Shift } from '../shifts/shift';

export interface ImportRow {
  line: number;
  shift: Shift;
  /** The file's own total for this row, if it has one. */
  fileTotal: Cents | null;
}

export interface DuplicateReport {
  newRows: ImportRow[];
  /** Rows that share only the date and job with a stored shift. */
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
  const getLooseKey = (shift: Shift): string =>
    `${shift.date} ${nameKeys.get(shift.jobId) ?? shift.jobId}`;
  const getExactKey = (shift: Shift): string =>
    `${getLooseKey(shift)} ${shift.hours} ${shift.cashTips} ${shift.cardTips}`;

  const exact = pairByKey(rows, shiftsIn(history), getExactKey);
  const loose = pairByKey(
    exact.unpairedRows,
    exact.unpairedShifts,
    getLooseKey,
  );
  return {
    newRows: loose.unpairedRows,
    likelyDuplicates: loose.pairs,
    exactDuplicateCount: exact.pairs.length,
  };
}
