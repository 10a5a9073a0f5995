import { createStore, type StoreApi } from 'zustand';
import {
  backupOf,
  mergeWith,
  replaceWith,
  type Backup,
  type Records,
} from '../core/backup/backup';
import { hasRecords, type Book } from '../core/book/book';
import {
  revised,
  withInstall,
  withSettings,
  type Change,
} from '../core/book/changes';
import type { Timestamp } from '../core/dates/clock';
import { checkShiftCount } from '../core/files/limits';
import type { OnProgress } from '../core/lists/slices';
import { isUnchangedSinceReplace } from '../core/snapshots/snapshot';
import { writeSnapshot } from '../core/snapshots/snapshotFiles';
import type { Services } from '../services/services';
import type { BookStore } from './book.store';
import type { SnapshotStore } from './snapshot.store';

export interface UndoPoint {
  operation: 'restore' | 'import';
  previousBook: Book;
  createdAt: Timestamp;
  /** The revision that the operation produced. */
  revision: number;
}

export interface BulkChangeState {
  undoPoint: UndoPoint | null;
}

/** Changes to the whole book. Each is one transaction and rejects with the data unchanged. */
export interface BulkChangeStore extends StoreApi<BulkChangeState> {
  /** `sourceFileName` is set when `backup` was read from a snapshot. */
  replaceRecords(backup: Backup, sourceFileName?: string): Promise<void>;
  mergeRecords(
    records: Records,
    operation: UndoPoint['operation'],
  ): Promise<void>;
  /** Merges `backup` with the readable part of damaged storage. */
  recoverRecords(backup: Backup): Promise<void>;
  revertTo(undoPoint: UndoPoint): Promise<void>;
}

export function createBulkChangeStore(
  { files, clock, repository }: Services,
  bookStore: BookStore,
  snapshotStore: SnapshotStore,
  onProgress: OnProgress,
): BulkChangeStore {
  const store = createStore<BulkChangeState>(() => ({ undoPoint: null }));

  function getNow(): Timestamp {
    return clock.now().getTime();
  }

  function markReplaced(book: Book): Book {
    return withInstall(book, { replacedRevision: book.install.revision });
  }

  async function writePreRestoreSnapshot(book: Book): Promise<void> {
    if (!hasRecords(book) || isUnchangedSinceReplace(book)) return;
    await writeSnapshot(files, {
      kind: 'pre-restore',
      onProgress,
      book,
      createdAt: getNow(),
    });
    await snapshotStore.refreshList();
  }

  async function applyUndoableChange(
    operation: UndoPoint['operation'],
    change: Change,
  ): Promise<void> {
    let undoPoint: UndoPoint | null = null;
    await bookStore.transact(async previousBook => {
      await writePreRestoreSnapshot(previousBook);
      const book = change(revised(previousBook, getNow()));
      checkShiftCount(book.history.count);
      undoPoint = {
        operation,
        previousBook,
        createdAt: getNow(),
        revision: book.install.revision,
      };
      return book;
    });
    store.setState({ undoPoint });
  }

  function isPruned(fileName: string): boolean {
    return !snapshotStore
      .getState()
      .snapshots.some(snapshot => snapshot.fileName === fileName);
  }

  return {
    ...store,

    replaceRecords: (backup, sourceFileName) =>
      applyUndoableChange('restore', book => {
        const replaced = replaceWith(book, backup);
        // If the source snapshot was just pruned, the next restore must snapshot this data again.
        return sourceFileName && isPruned(sourceFileName)
          ? replaced
          : markReplaced(replaced);
      }),

    mergeRecords: (records, operation) =>
      applyUndoableChange(operation, book => mergeWith(book, records)),

    async recoverRecords(backup) {
      await bookStore.transact(async blankBook => {
        const { book, rawEntries } = await repository.salvage(
          withSettings(blankBook, backup.preferences),
        );
        await files.write('copies', `rescue_${getNow()}.json`, [
          JSON.stringify(rawEntries),
        ]);
        return revised(mergeWith(book, backup), getNow());
      });
      bookStore.setState({ phase: 'ready', readFailure: null });
    },

    async revertTo({ previousBook }) {
      await bookStore.transact(book => {
        const reverted = replaceWith(
          revised(book, getNow()),
          backupOf(previousBook, getNow()),
        );
        return isUnchangedSinceReplace(previousBook)
          ? markReplaced(reverted)
          : reverted;
      });
      store.setState({ undoPoint: null });
    },
  };
}
