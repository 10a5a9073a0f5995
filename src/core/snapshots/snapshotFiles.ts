import { serializeBackup } from '../backup/serializeBackup';
import type { Book } from '../book/book';
import type { Timestamp } from '../dates/clock';
import type { FileStore } from '../files/files';
import type { OnProgress } from '../lists/slices';
import {
  formatSnapshotName,
  parseSnapshotName,
  type Snapshot,
  type SnapshotKind,
} from './snapshot';

const RETENTION_COUNTS: Record<SnapshotKind, number> = {
  weekly: 4,
  'pre-restore': 3,
  latest: 1,
};

export interface SnapshotRequest {
  kind: SnapshotKind;
  book: Book;
  createdAt: Timestamp;
  /** Checked before each chunk. Returning true rejects the write with `SnapshotAbortedError`. */
  shouldAbort?(): boolean;
  onProgress?: OnProgress;
}

export class SnapshotAbortedError extends Error {}

/** Newest first. */
export async function listSnapshots(files: FileStore): Promise<Snapshot[]> {
  const storedFiles = await files.list('copies');
  return storedFiles
    .flatMap(file => parseSnapshotName(file.name) ?? [])
    .sort((a, b) => b.createdAt - a.createdAt || b.sequence - a.sequence);
}

function* serializeSnapshot({
  kind,
  book,
  createdAt,
  shouldAbort,
  onProgress,
}: SnapshotRequest): Generator<string> {
  for (const chunk of serializeBackup(book, createdAt, onProgress)) {
    if (shouldAbort?.())
      throw new SnapshotAbortedError(`Snapshot aborted: kind=${kind}`);
    yield chunk;
  }
}

/** Writes a snapshot, then prunes this install's snapshots of that kind to their retention count. */
export async function writeSnapshot(
  files: FileStore,
  request: SnapshotRequest,
): Promise<void> {
  const { kind, book, createdAt } = request;
  const installId = book.install.id;
  const shiftCount = book.history.count;
  const predecessors = (await listSnapshots(files))
    .filter(
      snapshot => snapshot.kind === kind && snapshot.installId === installId,
    )
    .sort((a, b) => b.sequence - a.sequence);
  const sequence = (predecessors[0]?.sequence ?? 0) + 1;
  const fileName = formatSnapshotName({
    kind,
    createdAt,
    shiftCount,
    installId,
    sequence,
  });
  await files.write('copies', fileName, serializeSnapshot(request));

  // A snapshot of jobs alone must not evict one that contains shifts.
  if (shiftCount === 0) return;
  const expired = predecessors.slice(RETENTION_COUNTS[kind] - 1);
  // A failed removal is retried by the next write of this kind.
  await Promise.allSettled(
    expired.map(snapshot => files.remove('copies', snapshot.fileName)),
  );
}
