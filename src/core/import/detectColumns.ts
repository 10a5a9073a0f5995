import { classifyPayColumn } from './classifyPayColumn';
import {
  countValidValues,
  detectColumnKinds,
  type ColumnKinds,
} from './columnKinds';
import type { Column, ColumnRole } from './columnRoles';
import { normalizeHeader, type HeaderKind } from './matchHeader';
import { parseMoney } from './parseMoney';
import { getCellValue, type Table, type TableRow } from './parseTable';
import { collectPaySamples } from './paySamples';

const SAMPLE_ROW_COUNT = 200;
const TIPS_KINDS: HeaderKind[] = ['cashTips', 'cardTips', 'totalTips', 'tips'];
function sampleRows({ rows }: Table): TableRow[] {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_row, index) => index % stride === 0);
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

/** Assigns a role, or candidate roles, to each column. Throws an `invalidCsv` failure if none has dates. */
export function detectColumns(table: Table): Column[] {
  const rows = sampleRows(table);
  const kinds = detectColumnKinds(table, rows);
  const hasTipsColumn = TIPS_KINDS.some(kind => kinds.includes(kind));

  function getPossibleRoles(header: string, index: number): ColumnRole[] {
    const kind = kinds[index];
    if (kind === 'tips' || kind === 'totalTips')
      return classifyTipsColumn(kind, kinds);
    // A column of hours is assumed to exclude breaks already.
    if (kind === 'unpaidBreak' && kinds.includes('hours')) return ['ignored'];
    if (
      kind === 'otherTips' ||
      kind === 'overtimeHours' ||
      kind === 'unpaidBreak'
    ) {
      const isUnused = table.rows.every(
        row => !/[1-9]/.test(getCellValue(row, index)),
      );
      if (isUnused) return ['ignored'];
      return kind === 'otherTips'
        ? ['cashTips', 'cardTips', 'ignored']
        : [kind, 'ignored'];
    }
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
    if (table.isOwnExport)
      return [normalizeHeader(header) === 'wages' ? 'wages' : 'hourlyRate'];
    return classifyPayColumn(header, collectPaySamples(rows, kinds, index));
  }

  return table.headers.map((header, index) => {
    const roles = getPossibleRoles(header, index);
    return roles.length > 1
      ? { index, header, role: null, candidates: roles }
      : { index, header, role: roles[0] ?? 'ignored' };
  });
}
