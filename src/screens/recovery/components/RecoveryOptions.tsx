import { useState, type ReactNode } from 'react';
import { backupOf } from '../../../core/backup/backup';
import { countOf } from '../../../core/text/text';
import { SnapshotSection } from '../../../features/backup/SnapshotSection';
import { useRestoreActions } from '../../../features/backup/useRestoreActions';
import { useSnapshots } from '../../../features/backup/useSnapshots';
import { useServices } from '../../../services/ServicesContext';
import type { PendingRestore } from '../../../stores/restore.store';
import { useStores } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';
import { Hint } from '../../../ui/components/Hint';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { Sheet } from '../../../ui/components/Sheet';
import { showFailure } from '../../../ui/toast/toast';

export function RecoveryOptions(): ReactNode {
  const { bookStore, restoreStore, bulkChangeStore, taskStore } = useStores();
  const { clock } = useServices();
  const { restoreFromFile } = useRestoreActions();
  const snapshots = useSnapshots();
  const [salvage, setSalvage] = useState<PendingRestore | null>(null);

  function previewSalvage(): void {
    // The in-memory book is empty while storage is unreadable.
    const emptyBackup = backupOf(
      bookStore.getState().book,
      clock.now().getTime(),
    );
    restoreStore.stageBackup(emptyBackup).then(setSalvage, showFailure);
  }

  function confirmSalvage({ backup }: PendingRestore): void {
    setSalvage(null);
    taskStore
      .runTask('Recovering', () => bulkChangeStore.recoverRecords(backup))
      .catch(showFailure);
  }

  return (
    <>
      <SnapshotSection title="Copies on this phone" snapshots={snapshots} />
      <SectionLabel title="Other ways back in" />
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          title="Restore from backup"
          detail="Choose a file that you exported"
          onPress={restoreFromFile}
        />
        <ListRow
          icon="lifebuoy"
          title="Keep what can be read"
          detail="If you have no copy or backup"
          onPress={previewSalvage}
        />
      </RowGroup>
      <Hint text="Whichever you choose, every shift that can still be read is kept." />
      {salvage?.salvagedBook && (
        <Sheet
          title={`Continue with ${countOf(salvage.salvagedBook.history.count, 'shift')}?`}
          message="The rest can't be read. You can still merge a backup later, from Backup & Export."
          onClose={() => setSalvage(null)}
        >
          <Button label="Confirm" onPress={() => confirmSalvage(salvage)} />
        </Sheet>
      )}
    </>
  );
}
