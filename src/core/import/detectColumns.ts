import { Failure } from '../errors/failure';
import type { Cents } from '../money/money';
import { hoursBetween } from '../shifts/hours';
import { classifyPayColumn, type PaySample } from './classifyPayColumn';
import type { Column, ColumnRole } from './columnRoles';
import { matchHeader, normalizeHeader, type HeaderKind } from './matchHeader';
import { looksLikeDate } from './parseDate';
import { parseMoney } from './parseMoney';
import { getCellValue, type Table, type TableRow } from './parseTable';
import { parseDuration, parseTime } from './parseTime';

const SAMPLE_ROW_COUNT = 200;
const RUNNING_TOTAL_ROW_COUNT = 3;
const TIPS_KINDS: HeaderKind[] = ['cashTips', 'cardTips', 'totalTips', 'tips'];
// "Bar tip out" and "Busser tip out" are parts of one amount.
const ADDITIVE_KINDS: HeaderKind[] = [
  'cardTips',
  'tipOut',
  'sales',
  'note',
  'pay',
];

type ColumnKinds = (HeaderKind | undefined)[];

function sampleRows({ rows }: Table): TableRow[] {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_row, index) => index % stride === 0);
}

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

function collectPaySamples(
  rows: TableRow[],
  kinds: ColumnKinds,
  payIndex: number,
): PaySample[] {
  const samples = rows.map(row => {
    const getTexts = (...expectedKinds: HeaderKind[]): string[] =>
      kinds.flatMap((kind, index) =>
        kind && index !== payIndex && expectedKinds.includes(kind)
          ? getCellValue(row, index)
          : [],
      );
    const getAmounts = (...expectedKinds: HeaderKind[]): Cents[] =>
      getTexts(...expectedKinds).map(text => parseMoney(text, '.') ?? 0);
    const sumAmounts = (...expectedKinds: HeaderKind[]): Cents =>
      getAmounts(...expectedKinds).reduce((sum, cents) => sum + cents, 0);
    const start = parseTime(getTexts('startTime').join());
    const end = parseTime(getTexts('endTime').join());
    return {
      value: parseMoney(getCellValue(row, payIndex), '.') ?? 0,
      otherValues: getAmounts('pay'),
      hours:
        parseDuration(getTexts('hours').join()) ??
        (start && end ? hoursBetween(start, end) : 0),
      tips:
        sumAmounts('totalTips') ||
        sumAmounts('cashTips', 'cardTips') ||
        sumAmounts('tips'),
      tipOut: Math.abs(sumAmounts('tipOut')),
      total: sumAmounts('total') || null,
    };
  });
  return samples.filter(sample => sample.value > 0 && sample.hours > 0);
}

function classifyTipsColumn(
  kind: 'tips' | 'totalTips',
  kinds: ColumnKinds,
): ColumnRole[] {
  const missingRoles = (['cashTips', 'cardTips'] as const).filter(
    role => !kinds.includes(role),
  );
  // The missing part can be derived only if the total is before tip out.
  if (
    kind === 'totalTips' &&
    missingRoles.length === 1 &&
    kinds.includes('tipOut')
  )
    return ['totalTips', 'ignored'];
  if (kind === 'totalTips')
    return missingRoles.length === 2 && !kinds.includes('tips')
      ? missingRoles
      : ['totalTips'];
  if (missingRoles.length === 2) return missingRoles;
  return [
    ...missingRoles,
    kinds.includes('totalTips') ? 'ignored' : 'totalTips',
  ];
}

/** The number of distinct values in a column, or 0 unless most of those with digits pass `isValid`. */
function countValidValues(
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

/** Assigns a role, or candidate roles, to each column. Throws an `invalidCsv` failure if none has dates. */
export function detectColumns(table: Table): Column[] {
  const rows = sampleRows(table);
  const kinds = matchHeaders(table);
  const hasTipsColumn = TIPS_KINDS.some(kind => kinds.includes(kind));
  if (!kinds.includes('date')) {
    // The shift date varies more than a "Week ending" or "Pay date" column.
    const dateCounts = kinds.map((_kind, index) =>
      countValidValues(rows, index, looksLikeDate),
    );
    const startIndex = kinds.indexOf('startTime');
    const dateIndex = dateCounts[startIndex]
      ? startIndex
      : dateCounts.indexOf(Math.max(1, ...dateCounts));
    if (dateIndex < 0)
      throw new Failure('invalidCsv', 'There is no date column.');
    // A start timestamp keeps its role and supplies the date as well.
    if (kinds[dateIndex] !== 'startTime') kinds[dateIndex] = 'date';
  }

  function getPossibleRoles(header: string, index: number): ColumnRole[] {
    const kind = kinds[index];
    if (kind === 'tips' || kind === 'totalTips')
      return classifyTipsColumn(kind, kinds);
    const mayHoldTips =
      !hasTipsColumn && (kind === undefined || kind === 'total');
    if (
      mayHoldTips &&
      countValidValues(rows, index, text => parseMoney(text, '.') !== null) > 0
    )
      return ['cashTips', 'cardTips', kind ?? 'ignored'];
    if (normalizeHeader(header) === 'out' && !kinds.includes('startTime'))
      return ['tipOut', 'endTime'];
    if (kind !== 'pay') return [kind ?? 'ignored'];
    if (table.isOwnExport) return [header === 'wages' ? 'wages' : 'hourlyRate'];
    return classifyPayColumn(header, collectPaySamples(rows, kinds, index));
  }

  return table.headers.map((header, index) => {
    const roles = getPossibleRoles(header, index);
    return roles.length > 1
      ? { index, header, role: null, candidates: roles }
      : { index, header, role: roles[0] ?? 'ignored' };
  });
}
