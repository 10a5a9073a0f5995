import { unescapeFormula } from '../csv/formulaEscape';
import type { Day } from '../dates/day';
import type { Time } from '../dates/time';
import { shiftTypeAt, type Shift, type ShiftType } from '../shifts/shift';
import { joinParts } from '../text/text';
import type { ColumnRole } from './columnRoles';
import { lacksYear } from './parseDate';
import { getCellValue, type TableRow } from './parseTable';
import { parseDuration } from './parseTime';
import { readRowAmounts, type RowAmounts } from './readRowAmounts';
import { readRowDate } from './readRowDate';
import { readRowTimes, type RowTimes } from './readRowTimes';
import {
  getRoleValues,
  rejectCell,
  RowError,
  type RowContext,
} from './rowContext';

export interface RowValues extends Pick<Shift, 'date' | 'shiftType' | 'note'> {
  jobName: string;
  times: RowTimes;
  amounts: RowAmounts;
}

const SUMMARY_LABEL = /\b((sub)?totals?|sum|summe|gesamt|averages?|avg|ytd)\b/i;
const TOTAL_CELL =
  /^\s*((grand|week(ly)?|month(ly)?|year(ly)?|period) )?(sub)?totals?:?\s*$/i;
const FIGURE_ROLES: ColumnRole[] = [
  'hours',
  'minutes',
  'overtimeHours',
  'startTime',
  'cashTips',
  'cardTips',
  'totalTips',
  'tipOut',
  'sales',
  'wages',
  'total',
];
const SHIFT_TYPE_PATTERNS: [RegExp, ShiftType][] = [
  [/^lunch( shift)?$/i, 'Lunch'],
  [/^(dinner|evening|supper)( shift)?$/i, 'Dinner'],
  [/^(late([ -]?night)?|overnight)( shift)?$/i, 'Late'],
];

function readText(
  row: TableRow,
  role: 'job' | 'note',
  context: RowContext,
): string {
  const cells = (context.columnsByRole.get(role) ?? []).map(
    column => row.cells[column.index] ?? '',
  );
  const texts = context.isTextVerbatim ? cells : cells.map(cell => cell.trim());
  return joinParts(context.isOwnExport ? texts.map(unescapeFormula) : texts);
}

function readJobName(row: TableRow, context: RowContext): string {
  const isPlaceholder =
    !context.isOwnExport && getRoleValues(row, 'job', context).length === 0;
  return isPlaceholder ? '' : readText(row, 'job', context).trim();
}

/** True for a heading or a day off, where every figure is blank, zero or "off". */
function isFillerRow(row: TableRow, context: RowContext): boolean {
  // An export contains only real shifts, even if all their figures are 0.
  const isEmptyFigure = (text: string): boolean =>
    !context.isOwnExport &&
    (/^(day )?off$/i.test(text) || parseDuration(text) === 0);
  return FIGURE_ROLES.every(role =>
    getRoleValues(row, role, context).every(isEmptyFigure),
  );
}

function readShiftType(
  row: TableRow,
  startTime: Time | null,
  context: RowContext,
): ShiftType {
  const [text] = getRoleValues(row, 'shiftType', context);
  if (!text) return startTime ? shiftTypeAt(startTime) : 'Other';
  return (
    SHIFT_TYPE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? 'Other'
  );
}

function rejectDate(text: string): never {
  if (text === '') throw new RowError('No date');
  return rejectCell(
    lacksYear(text) ? 'The date has no year' : 'No such date',
    text,
  );
}

/** Returns null for a row that is not a shift. Throws `RowError` for an invalid one. */
export function readRow(
  row: TableRow,
  previousDate: Day | undefined,
  context: RowContext,
): RowValues | null {
  if (isFillerRow(row, context)) return null;
  const dateText = getCellValue(row, context.dateColumn.index);
  const date = readRowDate(dateText, previousDate, context);
  if (!date) {
    const labelCells = /\d/.test(dateText) ? [dateText] : row.cells;
    return labelCells.some(cell => SUMMARY_LABEL.test(cell))
      ? null
      : rejectDate(dateText);
  }
  if (!context.isOwnExport && row.cells.some(cell => TOTAL_CELL.test(cell)))
    throw new RowError('It is a total, not a shift');
  // An unquoted delimiter shifts every later cell into the wrong column.
  if (row.cells.slice(context.columnCount).some(cell => cell.trim() !== ''))
    throw new RowError('More cells than the header has');

  const times = readRowTimes(row, context);
  return {
    date,
    times,
    amounts: readRowAmounts(row, times.hours, context),
    shiftType: readShiftType(row, times.startTime, context),
    jobName: readJobName(row, context),
    note: readText(row, 'note', context),
  };
}
