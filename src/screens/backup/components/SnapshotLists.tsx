import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Snapshot } from '../../../core/snapshots/snapshot';
import { countOf } from '../../../core/text/text';
import { SnapshotSection } from '../../../features/backup/SnapshotSection';
import { useSnapshots } from '../../../features/backup/useSnapshots';
import { useBook, useStores } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';
import { Hint } from '../../../ui/components/Hint';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { Sheet } from '../../../ui/components/Sheet';
import { showFailure } from '../../../ui/toast/toast';

const WEEKLY_TITLE = 'Weekly snapshots on this phone';

export function SnapshotLists(): ReactNode {
  const { snapshotStore } = useStores();
  const snapshots = useSnapshots();
  const { listFailed, writeFailure } = useStore(snapshotStore);
  const installId = useBook(book => book.install.id);
  const [snapshotToDelete, setSnapshotToDelete] = useState<Snapshot | null>(
    null,
  );

  const localSnapshots = snapshots.filter(
    snapshot => snapshot.installId === installId,
  );
  const weeklySnapshots = localSnapshots.filter(
    snapshot => snapshot.kind === 'weekly',
  );

  function deleteSnapshot(snapshot: Snapshot): void {
    setSnapshotToDelete(null);
    snapshotStore.deleteSnapshot(snapshot).catch(showFailure);
  }

  return (
    <>
      <SnapshotSection title={WEEKLY_TITLE} snapshots={weeklySnapshots} />
      {weeklySnapshots.length === 0 && !listFailed && (
        <>
          <SectionLabel title={WEEKLY_TITLE} />
          <RowGroup>
            <ListRow
              icon="history"
              title="No snapshots yet"
              detail="One is made each week once you have a shift"
            />
          </RowGroup>
        </>
      )}
      <Hint
        kind="error"
        text={
          listFailed &&
          'The snapshots could not be listed. Open this screen again.'
        }
      />
      <Hint
        kind="warning"
        text={
          writeFailure &&
          `The last snapshot was not saved. ${writeFailure.message}`
        }
      />
      <SnapshotSection
        title="Other safety copies"
        snapshots={localSnapshots.filter(
          snapshot => snapshot.kind !== 'weekly',
        )}
      />
      <SnapshotSection
        title="From an earlier install"
        snapshots={snapshots.filter(
          snapshot => snapshot.installId !== installId,
        )}
        onDelete={setSnapshotToDelete}
      />
      <Hint text="If your phone's own backup (iCloud or Android) is on, it carries these copies too. Deleting the app deletes them, so export a backup now and then." />
      {snapshotToDelete && (
        <Sheet
          title="Delete this copy?"
          message={`It holds ${countOf(snapshotToDelete.shiftCount, 'shift')}. This can't be undone.`}
          onClose={() => setSnapshotToDelete(null)}
        >
          <Button
            kind="danger"
            label="Delete"
            onPress={() => deleteSnapshot(snapshotToDelete)}
          />
        </Sheet>
      )}
    </>
  );
}
