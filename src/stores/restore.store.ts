import { createStore, type StoreApi } from 'zustand';
import type { Backup } from '../core/backup/backup';
import { readBackup } from '../core/backup/readBackup';
import type { Book } from '../core/book/book';
import { Failure, toFailure } from '../core/errors/failure';
import type { PickedFile } from '../core/files/files';
import { readWithinLimit } from '../core/files/limits';
import type { Snapshot } from '../core/snapshots/snapshot';
import type { Services } from '../services/services';
import type { BookStore } from './book.store';
import type { TaskStore } from './task.store';

/** A validated backup that waits for the user's confirmation. */
export interface PendingRestore {
  backup: Backup;
  /** Set when the backup was read from a snapshot. */
  sourceFileName?: string;
  /** The readable part of damaged storage. Set only during recovery. */
  salvagedBook?: Book;
}

export interface RestoreState {
  pendingRestore: PendingRestore | null;
}

/** Each `stage` action resolves to null if the user cancelled or another task is running. */
export interface RestoreStore extends StoreApi<RestoreState> {
  stagePickedFile(): Promise<PendingRestore | null>;
  stageSnapshot(snapshot: Snapshot): Promise<PendingRestore | null>;
  stageBackup(backup: Backup): Promise<PendingRestore>;
  clearPendingRestore(): void;
}

const TASK_LABEL = 'Checking the backup';

async function readBackupText(file: PickedFile): Promise<string> {
  try {
    return await readWithinLimit(file);
  } catch (error) {
    if (toFailure(error).kind !== 'notText') throw error;
    throw new Failure('invalidBackup', 'It was not made by Export backup');
  }
}

export function createRestoreStore(
  { files, picker, repository }: Services,
  bookStore: BookStore,
  taskStore: TaskStore,
): RestoreStore {
  const store = createStore<RestoreState>(() => ({ pendingRestore: null }));

  async function stageBackup(
    backup: Backup,
    sourceFileName?: string,
  ): Promise<PendingRestore> {
    const { phase, book } = bookStore.getState();
    const salvage =
      phase === 'unreadable' ? await repository.salvage(book) : undefined;
    const pendingRestore = {
      backup,
      sourceFileName,
      salvagedBook: salvage?.book,
    };
    store.setState({ pendingRestore });
    return pendingRestore;
  }

  return {
    ...store,
    stageBackup,

    async stagePickedFile() {
      const file = await picker.pick();
      if (!file) return null;
      return taskStore.runTask(TASK_LABEL, async onProgress => {
        const text = await readBackupText(file);
        return stageBackup(await readBackup(text, onProgress));
      });
    },

    stageSnapshot: ({ fileName }) =>
      taskStore.runTask(TASK_LABEL, async onProgress => {
        const text = await files.read('copies', fileName);
        return stageBackup(await readBackup(text, onProgress), fileName);
      }),

    clearPendingRestore: () => store.setState({ pendingRestore: null }),
  };
}
