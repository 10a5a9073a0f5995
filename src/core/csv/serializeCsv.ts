import Papa from 'papaparse';
import type { Book } from '../book/book';
import type { DayRange } from '../dates/period';
import { jobName, type Job } from '../jobs/job';
import type { OnProgress } from '../lists/slices';
import { formatPlain } from '../money/formatMoney';
import { iterateShiftBatches } from '../shifts/batches';
import { netOf, wagesOf, type Shift } from '../shifts/shift';
import { escapeFormula } from './formulaEscape';

export const CSV_HEADERS = [
  'date',
  'job',
  'shift_type',
  'hours',
  'hourly_rate',
  'wages',
  'cash_tips',
  'card_tips',
  'tip_out',
  'sales',
  'net',
  'note',
];

const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';

function buildRow(shift: Shift, jobs: readonly Job[]): string[] {
  const amounts = [
    shift.hourlyRate,
    wagesOf(shift),
    shift.cashTips,
    shift.cardTips,
    shift.tipOut,
    shift.sales,
    netOf(shift),
  ];
  return [
    shift.date,
    escapeFormula(jobName(jobs, shift.jobId)),
    shift.shiftType,
    String(shift.hours),
    ...amounts.map(formatPlain),
    escapeFormula(shift.note),
  ];
}

function serializeRows(rows: string[][]): string {
  return Papa.unparse(rows, { newline: CRLF }) + CRLF;
}

/** Yields the CSV of the shifts in `range` in chunks of whole rows. */
export function* serializeCsv(
  { history, jobs }: Book,
  range: DayRange,
  onProgress?: OnProgress,
): Generator<string> {
  // Excel decodes the file as UTF-8 only when it starts with a BOM.
  yield BYTE_ORDER_MARK + serializeRows([CSV_HEADERS]);
  for (const batch of iterateShiftBatches(history, range, onProgress))
    yield serializeRows(batch.map(shift => buildRow(shift, jobs)));
}
