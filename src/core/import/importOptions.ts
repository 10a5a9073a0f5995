import { activeJobs, type Job } from '../jobs/job';
import { groupBy } from '../lists/lists';
import type { DecimalMark } from '../money/writtenNumber';
import { findColumns, type Column, type ColumnRole } from './columnRoles';
import { detectColumns } from './detectColumns';
import { getDateColumn, type FileFormat } from './fileFormat';
import type { DateOrder } from './parseDate';
import type { Table } from './parseTable';
import type { RowContext } from './rowContext';

/** What the user has chosen on the import screen. */
export interface ImportOptions {
  columns: readonly Column[];
  dateOrder?: DateOrder;
  firstYear?: number;
  decimalMark?: DecimalMark;
  /** The job of every row when no column has the role `job`. */
  defaultJobId: string | null;
}

const MULTI_COLUMN_ROLES: ColumnRole[] = [
  'cashTips',
  'cardTips',
  'tipOut',
  'sales',
  'note',
  'ignored',
];
const INCOME_ROLES: ColumnRole[] = ['cashTips', 'cardTips', 'hours', 'endTime'];

export function createImportOptions(
  table: Table,
  jobs: readonly Job[],
): ImportOptions {
  const [firstJob, secondJob] = activeJobs(jobs);
  return {
    columns: detectColumns(table),
    defaultJobId: firstJob && !secondJob ? firstJob.id : null,
  };
}

/** Gives `role` to the column at `columnIndex`, taking it from another column if only one may have it. */
export function assignRole(
  options: ImportOptions,
  columnIndex: number,
  role: ColumnRole,
): ImportOptions {
  const columns = options.columns.map((column): Column => {
    if (column.index === columnIndex) return { ...column, role };
    return column.role === role && !MULTI_COLUMN_ROLES.includes(role)
      ? { ...column, role: 'ignored' }
      : column;
  });
  return { ...options, columns };
}

/** Returns a user-facing message instead of a context while something is still missing. */
export function resolveRowContext(
  table: Table,
  options: ImportOptions,
  format: FileFormat,
): RowContext | string {
  const { columns } = options;
  const dateColumn = getDateColumn(columns);
  const dateOrder =
    format.dateOrders.length > 1 ? options.dateOrder : format.dateOrders[0];
  const decimalMark = format.decimalMark ?? options.decimalMark;
  if (!dateColumn) return 'Choose which column has the date.';
  const isYearMissing = format.firstYearlessDate && !options.firstYear;
  if (
    isYearMissing ||
    !dateOrder ||
    !decimalMark ||
    columns.some(column => !column.role)
  )
    return 'Answer below to see your shifts.';
  if (findColumns(columns, ...INCOME_ROLES).length === 0)
    return 'Choose which columns have your tips or hours.';
  return {
    columnsByRole: groupBy(columns, column => column.role),
    dateColumn,
    columnCount: columns.length,
    isOwnExport: table.isOwnExport,
    isTextVerbatim: table.isTextVerbatim,
    dateOrder,
    firstYear: options.firstYear,
    decimalMark,
    uses24HourClock: format.uses24HourClock,
    isTipOutNegated: format.isTipOutNegated,
  };
}
