import { useMemo, type ReactNode } from 'react';
import { ROLE_LABELS, type ColumnRole } from '../../../core/import/columnRoles';
import { assignRole } from '../../../core/import/importOptions';
import { getCellValue, type Table } from '../../../core/import/parseTable';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { SelectRow } from '../../../ui/components/SelectRow';
import type { ImportOptionsProps } from './ImportQuestions';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([role, label]) => ({
  value: role as ColumnRole,
  label,
}));

function findExampleValue(table: Table, columnIndex: number): string {
  const row = table.rows.find(candidate =>
    getCellValue(candidate, columnIndex),
  );
  return row ? getCellValue(row, columnIndex) : 'Empty';
}

export function ColumnList({
  table,
  options,
  onChange,
}: ImportOptionsProps & { table: Table }): ReactNode {
  const exampleValues = useMemo(
    () => table.headers.map((_header, index) => findExampleValue(table, index)),
    [table],
  );
  return (
    <>
      <SectionLabel title="Columns" />
      <RowGroup>
        {options.columns.map(({ index, header, role }) => (
          <SelectRow
            key={index}
            title={header}
            detail={exampleValues[index]}
            label={`Column ${header}`}
            options={ROLE_OPTIONS}
            value={role ?? undefined}
            onChange={nextRole =>
              onChange(assignRole(options, index, nextRole))
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
