import { backupOf } from '../../core/backup/backup';
import type { Snapshot } from '../../core/snapshots/snapshot';
import type { PendingRestore } from '../../stores/restore.store';
import { useStores } from '../../stores/stores';
import { hideToast, showFailure, showToast } from '../../ui/toast/toast';
import { navigationRef } from '../routes';

interface RestoreActions {
  restoreFromFile(): void;
  restoreFromSnapshot(snapshot: Snapshot): void;
  /** Reverts the last restore or import. Asks for confirmation if the records changed since. */
  undoBulkChange(): void;
}

export function useRestoreActions(): RestoreActions {
  const { restoreStore, bulkChangeStore, bookStore, taskStore } = useStores();

  function openRestoreScreen(staging: Promise<PendingRestore | null>): void {
    hideToast();
    staging.then(pendingRestore => {
      // The Undo toast outlives the screen that showed it, so the root ref is used.
      if (pendingRestore) navigationRef.navigate('Restore');
    }, showFailure);
  }

  function undoBulkChange(): void {
    const { undoPoint } = bulkChangeStore.getState();
    if (!undoPoint) return;
    if (undoPoint.revision !== bookStore.getState().book.install.revision) {
      openRestoreScreen(
        restoreStore.stageBackup(
          backupOf(undoPoint.previousBook, undoPoint.createdAt),
        ),
      );
      return;
    }
    taskStore
      .runTask('Undoing', async () => {
        await bulkChangeStore.revertTo(undoPoint);
        showToast({ title: `The ${undoPoint.operation} was undone` });
      })
      .catch(showFailure);
  }

  return {
    restoreFromFile: () => openRestoreScreen(restoreStore.stagePickedFile()),
    restoreFromSnapshot: snapshot =>
      openRestoreScreen(restoreStore.stageSnapshot(snapshot)),
    undoBulkChange,
  };
}
