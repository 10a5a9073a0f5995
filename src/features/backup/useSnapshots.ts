import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Snapshot } from '../../core/snapshots/snapshot';
import { useStores } from '../../stores/stores';

/** Lists the snapshot directory on mount. Newest first. */
export function useSnapshots(): readonly Snapshot[] {
  const { snapshotStore } = useStores();
  useEffect(() => {
    void snapshotStore.refreshList();
  }, [snapshotStore]);
  return useStore(snapshotStore, state => state.snapshots);
}
