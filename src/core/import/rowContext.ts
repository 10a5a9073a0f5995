import type { DecimalMark } from '../money/writtenNumber';
import type { Column, ColumnRole } from './columnRoles';
import type { FileFormat } from './fileFormat';
import type { DateOrder } from './parseDate';
import { getCellValue, type Table, type TableRow } from './parseTable';

/** Everything needed to read one row, with all questions answered. */
export interface RowContext
  extends
    Pick<FileFormat, 'uses24HourClock' | 'isTipOutNegated'>,
    Pick<Table, 'isOwnExport' | 'isTextVerbatim'> {
  columnsByRole: ReadonlyMap<ColumnRole | null, Column[]>;
  dateColumn: Column;
  columnCount: number;
  dateOrder: DateOrder;
  /** The year of the first row, for a file whose dates have none. */
  firstYear: number | undefined;
  decimalMark: DecimalMark;
}

/** Rejects one row. The message is shown to the user after its line number. */
export class RowError extends Error {}

const MAX_QUOTED_LENGTH = 30;

export function rejectCell(cause: string, cellText: string): never {
  const ellipsis = cellText.length > MAX_QUOTED_LENGTH ? '…' : '';
  throw new RowError(
    `${cause} (${cellText.slice(0, MAX_QUOTED_LENGTH)}${ellipsis})`,
  );
}

/** The non-empty values of the columns that have `role`. */
export function getRoleValues(
  row: TableRow,
  role: ColumnRole,
  context: RowContext,
): string[] {
  const columns = context.columnsByRole.get(role) ?? [];
  return columns.map(column => getCellValue(row, column.index)).filter(Boolean);
}
