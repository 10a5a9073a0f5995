import { createStore, type StoreApi } from 'zustand';
import type { PickedFile } from '../core/files/files';
import { checkShiftCount, readWithinLimit } from '../core/files/limits';
import {
  createImportOptions,
  type ImportOptions,
} from '../core/import/importOptions';
import { parseTable, type Table } from '../core/import/parseTable';
import type { Services } from '../services/services';
import type { BookStore } from './book.store';
import type { TaskStore } from './task.store';

/** A parsed CSV file that waits for the user's confirmation. */
export interface PendingImport {
  fileName: string;
  table: Table;
  initialOptions: ImportOptions;
}

export interface ImportStore extends StoreApi<{
  pendingImport: PendingImport | null;
}> {
  /** Resolves to null if the user cancelled or another task is running. */
  stagePickedFile(): Promise<PendingImport | null>;
  clearPendingImport(): void;
}

export function createImportStore(
  { picker }: Services,
  bookStore: BookStore,
  taskStore: TaskStore,
): ImportStore {
  const store = createStore<{ pendingImport: PendingImport | null }>(() => ({
    pendingImport: null,
  }));

  async function stageFile(file: PickedFile): Promise<PendingImport> {
    const table = parseTable(await readWithinLimit(file));
    checkShiftCount(table.rows.length);
    const initialOptions = createImportOptions(
      table,
      bookStore.getState().book.jobs,
    );
    const pendingImport = { fileName: file.name, table, initialOptions };
    store.setState({ pendingImport });
    return pendingImport;
  }

  return {
    ...store,
    async stagePickedFile() {
      const file = await picker.pick();
      return (
        file && taskStore.runTask('Opening the file', () => stageFile(file))
      );
    },
    clearPendingImport: () => store.setState({ pendingImport: null }),
  };
}
