import { createStore, type StoreApi } from 'zustand';
import { withInstall, withSettings } from '../core/book/changes';
import { toFailure, type Failure } from '../core/errors/failure';
import {
  isLatestSnapshotStale,
  isWeeklySnapshotDue,
  type Snapshot,
} from '../core/snapshots/snapshot';
import {
  listSnapshots,
  SnapshotAbortedError,
  writeSnapshot,
} from '../core/snapshots/snapshotFiles';
import type { Services } from '../services/services';
import type { BookStore } from './book.store';
import type { ViewStore } from './view.store';

export interface SnapshotState {
  /** Newest first. */
  snapshots: readonly Snapshot[];
  listFailed: boolean;
  /** Why the last automatic snapshot failed, or null if it succeeded. */
  writeFailure: Failure | null;
}

export interface SnapshotStore extends StoreApi<SnapshotState> {
  refreshList(): Promise<void>;
  /** Writes the weekly and latest snapshots if due. Never rejects: errors go to `writeFailure`. */
  writeDueSnapshots(): Promise<void>;
  deleteSnapshot(snapshot: Snapshot): Promise<void>;
}

export function createSnapshotStore(
  { files, clock }: Services,
  bookStore: BookStore,
  viewStore: ViewStore,
): SnapshotStore {
  const store = createStore<SnapshotState>(() => ({
    snapshots: [],
    listFailed: false,
    writeFailure: null,
  }));
  let writeQueue = Promise.resolve();

  function isEditorOpen(): boolean {
    return viewStore.getState().editorOpen;
  }

  async function refreshList(): Promise<void> {
    try {
      store.setState({
        snapshots: await listSnapshots(files),
        listFailed: false,
      });
    } catch {
      store.setState({ listFailed: true });
    }
  }

  async function writeIfDue(): Promise<void> {
    const { phase, book } = bookStore.getState();
    if (phase !== 'ready' || isEditorOpen()) return;
    const createdAt = clock.now().getTime();
    const request = { book, createdAt, shouldAbort: isEditorOpen };
    const isWeeklyDue = isWeeklySnapshotDue(book, createdAt);
    const isLatestDue = isLatestSnapshotStale(book);
    try {
      if (isWeeklyDue) {
        await writeSnapshot(files, { ...request, kind: 'weekly' });
        void bookStore.update(current =>
          withSettings(current, { lastSnapshotAt: createdAt }),
        );
      }
      if (isLatestDue) {
        await writeSnapshot(files, { ...request, kind: 'latest' });
        void bookStore.update(current =>
          withInstall(current, { copiedRevision: book.install.revision }),
        );
      }
      store.setState({ writeFailure: null });
    } catch (error) {
      if (!(error instanceof SnapshotAbortedError))
        store.setState({ writeFailure: toFailure(error, 'writeFailed') });
    }
    if (isWeeklyDue || isLatestDue) await refreshList();
  }

  return {
    ...store,
    refreshList,
    writeDueSnapshots() {
      writeQueue = writeQueue.then(writeIfDue);
      return writeQueue;
    },
    async deleteSnapshot(snapshot) {
      await files.remove('copies', snapshot.fileName);
      await refreshList();
    },
  };
}
