import { checkRecord, shiftSchema } from '../backup/recordSchemas';
import type { Book } from '../book/book';
import type { Timestamp } from '../dates/clock';
import { findJob, type Job } from '../jobs/job';
import { mapInSlices, type OnProgress } from '../lists/slices';
import { toDecimal } from '../money/money';
import type { Shift } from '../shifts/shift';
import {
  findDuplicates,
  type DuplicateReport,
  type ImportRow,
} from './findDuplicates';
import { createJobResolver } from './jobResolver';
import type { Table, TableRow } from './parseTable';
import { readRow, type RowValues } from './readRow';
import { RowError, type RowContext } from './rowContext';

export interface RejectedRow {
  line: number;
  cause: string;
}

export interface ImportPlan extends DuplicateReport {
  rejectedRows: RejectedRow[];
  createdJobs: readonly Job[];
}

export interface ImportRequest {
  table: Table;
  context: RowContext;
  defaultJobId: string | null;
  book: Book;
  now: Timestamp;
  generateId(): string;
}

/** Validates with the backup schema, so that an imported shift can always be exported and restored. */
function buildShift(
  { date, shiftType, note, times, amounts }: RowValues,
  job: Job | undefined,
  id: string,
  createdAt: Timestamp,
): Shift {
  const timestamp = new Date(createdAt).toISOString();
  const result = checkRecord(shiftSchema, {
    id,
    jobId: job?.id ?? null,
    date,
    startTime: times.startTime,
    endTime: times.endTime,
    hours: times.hours,
    hourlyRate: toDecimal(amounts.hourlyRate ?? job?.hourlyRate ?? 0),
    cashTips: toDecimal(amounts.cashTips),
    cardTips: toDecimal(amounts.cardTips),
    tipOut: toDecimal(amounts.tipOut),
    sales: toDecimal(amounts.sales),
    shiftType,
    note,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  if (result.fault !== undefined) throw new RowError(`It has ${result.fault}`);
  return result.value;
}

/** Reads and classifies every row without changing `request.book`. */
export async function planImport(
  request: ImportRequest,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const { table, context, book, now, generateId } = request;
  const { resolveJob, createdJobs } = createJobResolver(
    book.jobs,
    generateId,
    now,
  );
  const defaultJob = findJob(book.jobs, request.defaultJobId);
  const validRows: ImportRow[] = [];
  const rejectedRows: RejectedRow[] = [];

  function processRow(row: TableRow, index: number): void {
    try {
      const values = readRow(row, validRows.at(-1)?.shift.date, context);
      if (!values) return;
      const job = context.columnsByRole.has('job')
        ? resolveJob(values.jobName)
        : defaultJob;
      // Increasing timestamps keep the shifts of one day in file order.
      const shift = buildShift(
        values,
        job,
        generateId(),
        now - table.rows.length + index,
      );
      validRows.push({
        line: row.line,
        shift,
        fileTotal: values.amounts.fileTotal,
        hasUnassignedTips: values.amounts.hasUnassignedTips,
      });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rejectedRows.push({ line: row.line, cause: error.message });
    }
  }

  await mapInSlices(table.rows, processRow, onProgress);
  return { ...findDuplicates(validRows, book), rejectedRows, createdJobs };
}
