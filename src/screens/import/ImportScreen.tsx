import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { findColumns } from '../../core/import/columnRoles';
import { selectImport } from '../../core/import/selectImport';
import { countOf } from '../../core/text/text';
import { useBulkChangeSubmit } from '../../features/backup/useBulkChangeSubmit';
import { jobOptions, NO_JOB_OPTION } from '../../features/jobs/useJobFilter';
import type { PendingImport } from '../../stores/import.store';
import { useBook, useIsTaskRunning, useStores } from '../../stores/stores';
import { Button } from '../../ui/components/Button';
import { HeroCard } from '../../ui/components/HeroCard';
import { Hint } from '../../ui/components/Hint';
import { Page } from '../../ui/components/Page';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { RowGroup } from '../../ui/components/RowGroup';
import { SelectRow } from '../../ui/components/SelectRow';
import { ColumnList } from './components/ColumnList';
import { ImportQuestions } from './components/ImportQuestions';
import { ImportRowLists } from './components/ImportRowLists';
import { ImportSummary } from './components/ImportSummary';
import { useImportPlan } from './hooks/useImportPlan';

function ImportForm({
  fileName,
  table,
  initialOptions,
}: PendingImport): ReactNode {
  const { bulkChangeStore } = useStores();
  const submitBulkChange = useBulkChangeSubmit();
  const isBusy = useIsTaskRunning();
  const jobs = useBook(book => book.jobs);
  const [options, setOptions] = useState(initialOptions);
  const [acceptedLines, setAcceptedLines] = useState<ReadonlySet<number>>(
    new Set(),
  );
  const { format, plan, blocker, progress } = useImportPlan(table, options);
  const selection = useMemo(
    () => plan && selectImport(plan, acceptedLines),
    [plan, acceptedLines],
  );
  const ignoredHeaders = findColumns(options.columns, 'ignored').map(
    column => column.header,
  );

  function submitImport(): void {
    if (!selection) return;
    submitBulkChange({
      progressLabel: 'Importing',
      successTitle: `${countOf(selection.shifts.length, 'shift')} imported`,
      applyChange: () => bulkChangeStore.mergeRecords(selection, 'import'),
    });
  }

  return (
    <Page
      title="Import CSV"
      exit="Back"
      footer={
        <Button
          guardsDoubleTap
          label="Import"
          disabled={!selection?.shifts.length}
          busy={isBusy}
          onPress={submitImport}
        />
      }
    >
      {plan && selection ? (
        <ImportSummary plan={plan} selection={selection} />
      ) : (
        <HeroCard
          eyebrow={fileName}
          figure={countOf(table.rows.length, 'row')}
          caption={blocker ?? 'Checking each one…'}
        />
      )}
      {!plan && !blocker && (
        <ProgressBar label="Checking the rows" fraction={progress} />
      )}
      <ImportQuestions
        options={options}
        onChange={setOptions}
        format={format}
      />
      {findColumns(options.columns, 'job').length === 0 && (
        <RowGroup>
          <SelectRow<string | null>
            title="Job"
            detail="Its rate applies if the file has none"
            label="Job"
            options={[...jobOptions(jobs), NO_JOB_OPTION]}
            value={options.defaultJobId}
            onChange={defaultJobId => setOptions({ ...options, defaultJobId })}
          />
        </RowGroup>
      )}
      <Hint
        text={
          ignoredHeaders.length > 0 &&
          `Columns left out: ${ignoredHeaders.join(', ')}. You can change that below.`
        }
      />
      {plan && selection && (
        <ImportRowLists
          plan={plan}
          shifts={selection.shifts}
          acceptedLines={acceptedLines}
          onAcceptedLinesChange={setAcceptedLines}
        />
      )}
      <ColumnList table={table} options={options} onChange={setOptions} />
    </Page>
  );
}

export function ImportScreen(): ReactNode {
  const { importStore } = useStores();
  const pendingImport = useStore(importStore, state => state.pendingImport);
  useEffect(() => importStore.clearPendingImport, [importStore]);
  return pendingImport && <ImportForm {...pendingImport} />;
}
