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

/** Where several headers have one kind, only the most specific keeps it. */
function matchHeaders(headers: string[]): ColumnKinds {
  const matches = headers.map((header, index) => ({
    index,
    name: normalizeHeader(header),
    match: matchHeader(header),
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

function containsDates(rows: TableRow[], columnIndex: number): boolean {
  const texts = rows
    .map(row => getCellValue(row, columnIndex))
    .filter(text => /\d/.test(text));
  return texts.filter(looksLikeDate).length > texts.length / 2;
}

/** Assigns a role, or candidate roles, to each column. Throws an `invalidCsv` failure if none has dates. */
export function detectColumns(table: Table): Column[] {
  const rows = sampleRows(table);
  const kinds = matchHeaders(table.headers);
  if (!kinds.includes('date')) {
    const dateIndex = kinds.findIndex((_kind, index) =>
      containsDates(rows, index),
    );
    if (dateIndex < 0)
      throw new Failure('invalidCsv', 'There is no date column.');
    // A start timestamp keeps its role and supplies the date as well.
    if (kinds[dateIndex] !== 'startTime') kinds[dateIndex] = 'date';
  }

  function getPossibleRoles(header: string, index: number): ColumnRole[] {
    const kind = kinds[index];
    if (kind === 'tips' || kind === 'totalTips')
      return classifyTipsColumn(kind, kinds);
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
