import { formatPlain } from '../money/formatMoney';
import type { Cents } from '../money/money';
import { perHour, type Shift } from '../shifts/shift';
import { ROLE_LABELS, type ColumnRole } from './columnRoles';
import { parseMoney } from './parseMoney';
import type { TableRow } from './parseTable';
import { getRoleValues, rejectCell, type RowContext } from './rowContext';

export interface RowAmounts extends Pick<
  Shift,
  'cashTips' | 'cardTips' | 'tipOut' | 'sales'
> {
  /** Null when the file has no rate or wages column. */
  hourlyRate: Cents | null;
  /** The file's own total, if this row has one. */
  fileTotal: Cents | null;
  /** True when the row's total tips exceed its cash and card tips. */
  hasUnassignedTips: boolean;
}

function readAmounts(
  row: TableRow,
  role: ColumnRole,
  context: RowContext,
): Cents[] {
  return getRoleValues(row, role, context).map(text => {
    const cents =
      parseMoney(text, context.decimalMark) ??
      rejectCell(`${ROLE_LABELS[role]} is not a number`, text);
    const isDeduction = role === 'tipOut' && context.isTipOutNegated;
    if (cents < 0 && !isDeduction)
      rejectCell(`${ROLE_LABELS[role]} is negative`, text);
    return Math.abs(cents);
  });
}

function readSum(row: TableRow, role: ColumnRole, context: RowContext): Cents {
  return readAmounts(row, role, context).reduce((sum, cents) => sum + cents, 0);
}

function readTips(
  row: TableRow,
  context: RowContext,
): Pick<Shift, 'cashTips' | 'cardTips'> {
  const cashTips = readSum(row, 'cashTips', context);
  const cardTips = readSum(row, 'cardTips', context);
  const [totalTips = 0] = readAmounts(row, 'totalTips', context);
  if (totalTips === 0) return { cashTips, cardTips };

  const hasCashColumn = context.columnsByRole.has('cashTips');
  const remainder = totalTips - cashTips - cardTips;
  if (hasCashColumn === context.columnsByRole.has('cardTips')) {
    if (remainder === totalTips)
      rejectCell(
        'Tips are not split into cash and card',
        formatPlain(totalTips),
      );
    return { cashTips, cardTips };
  }
  if (remainder < 0)
    rejectCell(
      `Total tips are less than ${hasCashColumn ? 'cash' : 'card'} tips`,
      formatPlain(totalTips),
    );
  return hasCashColumn
    ? { cashTips, cardTips: remainder }
    : { cashTips: remainder, cardTips };
}

function readHourlyRate(
  row: TableRow,
  hours: number,
  context: RowContext,
): Cents | null {
  const { columnsByRole } = context;
  if (!columnsByRole.has('hourlyRate') && !columnsByRole.has('wages'))
    return null;
  const [hourlyRate] = readAmounts(row, 'hourlyRate', context);
  const [wages = 0] = readAmounts(row, 'wages', context);
  if (wages > 0 && hours === 0)
    rejectCell('Wages without hours', formatPlain(wages));
  return hourlyRate ?? perHour(wages, hours) ?? 0;
}

export function readRowAmounts(
  row: TableRow,
  hours: number,
  context: RowContext,
): RowAmounts {
  const [totalText] = getRoleValues(row, 'total', context);
  const { cashTips, cardTips } = readTips(row, context);
  return {
    cashTips,
    cardTips,
    tipOut: readSum(row, 'tipOut', context),
    sales: readSum(row, 'sales', context),
    hourlyRate: readHourlyRate(row, hours, context),
    hasUnassignedTips: readSum(row, 'totalTips', context) > cashTips + cardTips,
    fileTotal: totalText ? parseMoney(totalText, context.decimalMark) : null,
  };
}
