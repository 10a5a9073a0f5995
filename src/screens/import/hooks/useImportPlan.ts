import { useEffect, useMemo, useState } from 'react';
import { toFailure } from '../../../core/errors/failure';
import {
  detectFileFormat,
  type FileFormat,
} from '../../../core/import/fileFormat';
import {
  resolveRowContext,
  type ImportOptions,
} from '../../../core/import/importOptions';
import type { Table } from '../../../core/import/parseTable';
import { planImport, type ImportPlan } from '../../../core/import/planImport';
import type { RowContext } from '../../../core/import/rowContext';
import { useServices } from '../../../services/ServicesContext';
import { useStores, useToday } from '../../../stores/stores';

export interface ImportPlanState {
  format: FileFormat;
  /** Null while blocked or in progress. */
  plan: ImportPlan | null;
  /** A user-facing reason why no plan can be made yet. */
  blocker: string | null;
  progress: number;
}

interface PlanResult {
  context: RowContext;
  plan?: ImportPlan;
  errorMessage?: string;
}

/** Recomputes the plan whenever `options` change. */
export function useImportPlan(
  table: Table,
  options: ImportOptions,
): ImportPlanState {
  const { bookStore } = useStores();
  const { clock, newId } = useServices();
  const today = useToday();
  const { columns, defaultJobId } = options;
  const format = useMemo(
    () => detectFileFormat(table, columns, today),
    [table, columns, today],
  );
  const context = useMemo(
    () => resolveRowContext(table, options, format),
    [table, options, format],
  );
  const [result, setResult] = useState<PlanResult | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (typeof context === 'string') return;
    let isCurrent = true;
    const request = {
      table,
      context,
      defaultJobId,
      book: bookStore.getState().book,
      now: clock.now().getTime(),
      generateId: newId,
    };
    function handleProgress(fraction: number): void {
      // Throwing aborts `planImport`, so a superseded run does not slow down its replacement.
      if (!isCurrent) throw new Error('Import plan superseded by new options');
      setProgress(fraction);
    }
    planImport(request, handleProgress).then(
      plan => isCurrent && setResult({ context, plan }),
      error =>
        isCurrent &&
        setResult({ context, errorMessage: toFailure(error).message }),
    );
    return () => {
      isCurrent = false;
    };
  }, [table, context, defaultJobId, bookStore, clock, newId]);

  const currentResult = result?.context === context ? result : null;
  const blocker =
    typeof context === 'string' ? context : currentResult?.errorMessage;
  return {
    format,
    plan: currentResult?.plan ?? null,
    blocker: blocker ?? null,
    progress,
  };
}
