import type { Book, Settings } from '../book/book';
import type { Timestamp } from '../dates/clock';
import { ALL_TIME } from '../dates/period';
import type { Goal } from '../goals/goal';
import type { Job } from '../jobs/job';
import type { OnProgress } from '../lists/slices';
import { toDecimal } from '../money/money';
import { iterateShiftBatches } from '../shifts/batches';
import type { Shift } from '../shifts/shift';
import { BACKUP_FORMAT_VERSION } from './backup';

function formatTimestamp(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString();
}

function serializeRecord(
  record: Job | Shift | Goal,
  decimalAmounts: Record<string, number>,
): string {
  return JSON.stringify({
    ...record,
    ...decimalAmounts,
    createdAt: formatTimestamp(record.createdAt),
    updatedAt: formatTimestamp(record.updatedAt),
  });
}

function serializeJob(job: Job): string {
  return serializeRecord(job, { hourlyRate: toDecimal(job.hourlyRate) });
}

function serializeGoal(goal: Goal): string {
  return serializeRecord(goal, { amount: toDecimal(goal.amount) });
}

function serializeShift(shift: Shift): string {
  return serializeRecord(shift, {
    hourlyRate: toDecimal(shift.hourlyRate),
    cashTips: toDecimal(shift.cashTips),
    cardTips: toDecimal(shift.cardTips),
    tipOut: toDecimal(shift.tipOut),
    sales: toDecimal(shift.sales),
  });
}

function serializeSettings(settings: Settings): string {
  const { lastSnapshotAt } = settings;
  return JSON.stringify({
    ...settings,
    lastSnapshotAt:
      lastSnapshotAt === null ? null : formatTimestamp(lastSnapshotAt),
  });
}

/** Yields the backup JSON in chunks, so that the event loop can run between them. */
export function* serializeBackup(
  book: Book,
  exportedAt: Timestamp,
  onProgress?: OnProgress,
): Generator<string> {
  yield [
    `{"formatVersion":${BACKUP_FORMAT_VERSION}`,
    `"exportedAt":"${formatTimestamp(exportedAt)}"`,
    `"settings":${serializeSettings(book.settings)}`,
    `"jobs":[${book.jobs.map(serializeJob).join(',\n')}]`,
    `"goals":[${book.goals.map(serializeGoal).join(',\n')}]`,
    '"shifts":[',
  ].join(',\n');
  let separator = '\n';
  for (const batch of iterateShiftBatches(book.history, ALL_TIME, onProgress)) {
    yield separator + batch.map(serializeShift).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
