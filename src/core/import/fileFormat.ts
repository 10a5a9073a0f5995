import type { Day } from '../dates/day';
import type { Group } from '../lists/lists';
import type { DecimalMark } from '../money/writtenNumber';
import { findColumns, type Column, type ColumnRole } from './columnRoles';
import {
  appendYear,
  detectDateOrders,
  lacksYear,
  looksLikeDate,
  parseDate,
  type DateOrder,
} from './parseDate';
import {
  detectDecimalMark,
  findAmbiguousAmount,
  parseMoney,
} from './parseMoney';
import { getCellValue, type Table } from './parseTable';
import { is24HourTime } from './parseTime';

const MONEY_ROLES: ColumnRole[] = [
  'hourlyRate',
  'wages',
  'cashTips',
  'cardTips',
  'totalTips',
  'tipOut',
  'sales',
  'total',
];

/** Conventions that can only be determined from whole columns. */
export interface FileFormat {
  /** More than one entry means that the user must choose. */
  dateOrders: Group<DateOrder>;
  /** A date to quote in that question. */
  exampleDate: string;
  /** The first date, if no date in the file has a year. The user must then give its year. */
  firstYearlessDate: string | undefined;
  /** Null means that the user must choose. */
  decimalMark: DecimalMark | null;
  exampleAmount: string;
  uses24HourClock: boolean;
  /** True when every tip out is written as a negative deduction. */
  isTipOutNegated: boolean;
}

export function getDateColumn(columns: readonly Column[]): Column | undefined {
  return (
    findColumns(columns, 'date')[0] ?? findColumns(columns, 'startTime')[0]
  );
}

export function detectFileFormat(
  table: Table,
  columns: readonly Column[],
  today: Day,
): FileFormat {
  function collectTexts(selectedColumns: (Column | undefined)[]): string[] {
    const texts = new Set<string>();
    for (const column of selectedColumns) {
      if (column)
        table.rows.forEach(row => texts.add(getCellValue(row, column.index)));
    }
    return [...texts];
  }

  const writtenDates = collectTexts([getDateColumn(columns)]);
  const firstYearlessDate = writtenDates.some(looksLikeDate)
    ? undefined
    : writtenDates.find(lacksYear);
  const dateTexts = firstYearlessDate
    ? writtenDates.map(text => appendYear(text))
    : writtenDates;
  const dateOrders = detectDateOrders(dateTexts, today);
  const isValidInEveryOrder = (text: string): boolean =>
    new Set(dateOrders.flatMap(order => parseDate(text, order) ?? [])).size ===
    dateOrders.length;
  const moneyTexts = collectTexts(findColumns(columns, ...MONEY_ROLES));
  return {
    dateOrders,
    exampleDate:
      writtenDates[Math.max(0, dateTexts.findIndex(isValidInEveryOrder))] ?? '',
    firstYearlessDate,
    decimalMark: detectDecimalMark(moneyTexts, table.delimiter),
    exampleAmount: findAmbiguousAmount(moneyTexts) ?? '',
    uses24HourClock: collectTexts(
      findColumns(columns, 'startTime', 'endTime'),
    ).some(is24HourTime),
    isTipOutNegated: collectTexts(findColumns(columns, 'tipOut')).every(
      text => (parseMoney(text, '.') ?? 0) <= 0,
    ),
  };
}
