import { Failure } from '../errors/failure';
import type { Cents } from '../money/money';
import { matchHeader, normalizeHeader, type HeaderKind } from './matchHeader';
import { looksLikeDate } from './parseDate';
import { parseMoney } from './parseMoney';
import { getCellValue, type Table, type TableRow } from './parseTable';

const RUNNING_TOTAL_ROW_COUNT = 3;
// "Bar tip out" and "Busser tip out" are parts of one amount.
const ADDITIVE_KINDS: HeaderKind[] = [
  'cardTips',
  'tipOut',
  'sales',
  'note',
  'pay',
];

/** By column index. Undefined for an unrecognized or outranked header. */
export type ColumnKinds = (HeaderKind | undefined)[];

/** Whether a column is the cumulative sum of another one. */
function isRunningTotal(
  { headers, rows }: Table,
  columnIndex: number,
): boolean {
  const readAmounts = (index: number): Cents[] =>
    rows
      .slice(0, RUNNING_TOTAL_ROW_COUNT)
      .map(row => parseMoney(getCellValue(row, index), '.') ?? 0);
  const totals = readAmounts(columnIndex);
  if (new Set(totals.filter(Boolean)).size < 2) return false;
  return headers.some((_header, index) =>
    readAmounts(index).every(
      (amount, rowIndex) =>
        amount + (totals[rowIndex - 1] ?? 0) === totals[rowIndex],
    ),
  );
}

/** Where several headers have one kind, only the most specific keeps it. */
function matchHeaders(table: Table): ColumnKinds {
  const matches = table.headers.map((header, index) => ({
    index,
    name: normalizeHeader(header),
    match:
      /total/i.test(header) && isRunningTotal(table, index)
        ? undefined
        : matchHeader(header),
  }));
  return matches.map(({ index, name, match }) => {
    if (!match) return undefined;
    const isOutranked = matches.some(other => {
      if (other.match?.kind !== match.kind) return false;
      if (other.match.rank !== match.rank) return other.match.rank < match.rank;
      return (
        other.index < index &&
        (other.name === name || !ADDITIVE_KINDS.includes(match.kind))
      );
    });
    return isOutranked ? undefined : match.kind;
  });
}

/** The number of distinct values in a column, or 0 unless most of those with digits pass `isValid`. */
export function countValidValues(
  rows: TableRow[],
  columnIndex: number,
  isValid: (text: string) => boolean,
): number {
  const texts = rows
    .map(row => getCellValue(row, columnIndex))
    .filter(text => /\d/.test(text));
  const validTexts = texts.filter(isValid);
  return validTexts.length > texts.length / 2 ? new Set(validTexts).size : 0;
}

/** Without a date header, finds the date column in `sampledRows`. Throws `invalidCsv` if there is none. */
export function detectColumnKinds(
  table: Table,
  sampledRows: TableRow[],
): ColumnKinds {
  const kinds = matchHeaders(table);
  if (kinds.includes('date')) return kinds;

  const dateCounts = kinds.map((_kind, index) =>
    countValidValues(sampledRows, index, looksLikeDate),
  );
  // A start timestamp keeps its kind and supplies the date as well.
  if (dateCounts[kinds.indexOf('startTime')]) return kinds;

  // The shift date varies more than a "Week ending" or "Pay date" column.
  const dateIndex = dateCounts.indexOf(Math.max(1, ...dateCounts));
  if (dateIndex < 0)
    throw new Failure('invalidCsv', 'There is no date column.');
  return kinds.map((kind, index) => (index === dateIndex ? 'date' : kind));
}
