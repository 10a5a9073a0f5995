import moment from 'moment';
import type { Book } from '../book/book';
import { DAY_MS, type Timestamp } from '../dates/clock';

export type SnapshotKind = 'weekly' | 'pre-restore' | 'latest';

/** A snapshot's metadata, all of which is encoded in its file name. */
export interface Snapshot {
  fileName: string;
  kind: SnapshotKind;
  createdAt: Timestamp;
  shiftCount: number;
  installId: string;
  /** Write order within one kind and install. Unlike `createdAt`, it is independent of the clock. */
  sequence: number;
}

const WEEKLY_INTERVAL_MS = 7 * DAY_MS;
const TIMESTAMP_FORMAT = 'YYYYMMDD[T]HHmmss[Z]';
const FILE_NAME_PATTERN =
  /^(weekly|pre-restore|latest)_(\d{8}T\d{6}Z)_(\d+)-shifts_([^_]+)_(\d+)\.json$/;

export function formatSnapshotName({
  kind,
  createdAt,
  shiftCount,
  installId,
  sequence,
}: Omit<Snapshot, 'fileName'>): string {
  const timestamp = moment.utc(createdAt).format(TIMESTAMP_FORMAT);
  return `${kind}_${timestamp}_${shiftCount}-shifts_${installId}_${sequence}.json`;
}

/** Returns null when `fileName` is not the name of a snapshot. */
export function parseSnapshotName(fileName: string): Snapshot | null {
  const [, kind, timestamp, shiftCount, installId, sequence] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!installId) return null;
  return {
    fileName,
    kind: kind as SnapshotKind,
    createdAt: moment.utc(timestamp, TIMESTAMP_FORMAT).valueOf(),
    shiftCount: Number(shiftCount),
    installId,
    sequence: Number(sequence),
  };
}

export function isWeeklySnapshotDue(
  { history, settings }: Book,
  now: Timestamp,
): boolean {
  if (history.count === 0) return false;
  if (settings.lastSnapshotAt === null) return true;
  const elapsedMs = now - settings.lastSnapshotAt;
  return elapsedMs < 0 || elapsedMs >= WEEKLY_INTERVAL_MS;
}

export function isLatestSnapshotStale({ history, install }: Book): boolean {
  return history.count > 0 && install.copiedRevision !== install.revision;
}

export function isUnchangedSinceReplace({ install }: Book): boolean {
  return install.replacedRevision === install.revision;
}
