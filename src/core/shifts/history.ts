import { monthOf, yearOf, type Day } from '../dates/day';
import { ALL_TIME, holds, type DayRange } from '../dates/period';
import { groupBy, without } from '../lists/lists';
import { compareText } from '../text/text';
import { oldestFirst, type Shift } from './shift';

type Buckets<Key> = ReadonlyMap<Key, readonly Shift[]>;

/**
 * Every shift, immutable and split into small buckets, so that a change copies
 * and a query reads only a few of them however long the history is.
 */
export interface History {
  readonly count: number;
  readonly countWithoutJob: number;
  /** Oldest month first. */
  readonly byMonth: Buckets<string>;
  readonly byIdHash: Buckets<number>;
}

export const ALL_JOBS = Symbol('all jobs');

/** All jobs, one job's id, or null for shifts without a job. */
export type JobFilter = typeof ALL_JOBS | string | null;

const ID_BUCKETS = 256;

function idHash(id: string): number {
  return (
    ((id.charCodeAt(id.length - 2) || 0) * 23 + id.charCodeAt(id.length - 1)) %
    ID_BUCKETS
  );
}

function inMonthOrder(months: Buckets<string>): Buckets<string> {
  return new Map([...months].sort(([a], [b]) => compareText(a, b)));
}

export function createHistory(shifts: readonly Shift[]): History {
  return {
    count: shifts.length,
    countWithoutJob: shifts.filter(shift => shift.jobId === null).length,
    byMonth: inMonthOrder(groupBy(shifts, shift => monthOf(shift.date))),
    byIdHash: groupBy(shifts, shift => idHash(shift.id)),
  };
}

export function findShift(history: History, id: string): Shift | undefined {
  return history.byIdHash.get(idHash(id))?.find(shift => shift.id === id);
}

function editBucket<Key>(
  buckets: Buckets<Key>,
  key: Key,
  edit: (bucket: readonly Shift[]) => Shift[],
): Buckets<Key> {
  const bucket = edit(buckets.get(key) ?? []);
  const edited = new Map(buckets).set(key, bucket);
  if (bucket.length === 0) edited.delete(key);
  return edited;
}

function editBucketsOf(
  history: History,
  shift: Shift,
  added: 1 | -1,
  edit: (bucket: readonly Shift[]) => Shift[],
): History {
  const byMonth = editBucket(history.byMonth, monthOf(shift.date), edit);
  return {
    count: history.count + added,
    countWithoutJob:
      history.countWithoutJob + (shift.jobId === null ? added : 0),
    byMonth:
      byMonth.size > history.byMonth.size ? inMonthOrder(byMonth) : byMonth,
    byIdHash: editBucket(history.byIdHash, idHash(shift.id), edit),
  };
}

export function removeShift(history: History, id: string): History {
  const shift = findShift(history, id);
  return shift
    ? editBucketsOf(history, shift, -1, bucket => without(bucket, id))
    : history;
}

export function putShift(history: History, shift: Shift): History {
  return editBucketsOf(removeShift(history, shift.id), shift, 1, bucket => [
    ...bucket,
    shift,
  ]);
}

// A month is sorted when it is first read, which keeps that work out of launch.
const sortedMonths = new WeakMap<readonly Shift[], readonly Shift[]>();

function sorted(bucket: readonly Shift[]): readonly Shift[] {
  const shifts = sortedMonths.get(bucket) ?? [...bucket].sort(oldestFirst);
  sortedMonths.set(bucket, shifts);
  return shifts;
}

/** Oldest first. */
export function shiftsIn(
  history: History,
  range: DayRange = ALL_TIME,
  job: JobFilter = ALL_JOBS,
): Shift[] {
  const first = monthOf(range.from);
  const last = monthOf(range.to);
  const found: Shift[] = [];
  history.byMonth.forEach((bucket, month) => {
    if (month < first || month > last) return;
    for (const shift of sorted(bucket)) {
      if ((job === ALL_JOBS || shift.jobId === job) && holds(range, shift.date))
        found.push(shift);
    }
  });
  return found;
}

/** Up to `count` shifts on or before a day, newest first. */
export function latestShifts(
  history: History,
  until: Day,
  count: number,
): Shift[] {
  const found: Shift[] = [];
  for (const [month, bucket] of [...history.byMonth].reverse()) {
    if (month > monthOf(until)) continue;
    for (const shift of [...sorted(bucket)].reverse()) {
      if (shift.date <= until && found.push(shift) === count) return found;
    }
  }
  return found;
}

/** Oldest first. */
export function yearsWorked(history: History): string[] {
  return [...new Set([...history.byMonth.keys()].map(yearOf))];
}

/** The span of shifts that are in date order. */
export function spanOf(shifts: readonly Shift[]): DayRange | null {
  const first = shifts[0];
  const last = shifts.at(-1);
  return first && last ? { from: first.date, to: last.date } : null;
}

export interface HistoryChanges {
  put: Shift[];
  removedIds: string[];
}

/** Buckets that two histories share are skipped, so one edit is found in constant time. */
export function changesBetween(
  before: History,
  after: History,
): HistoryChanges {
  const changes: HistoryChanges = { put: [], removedIds: [] };
  if (before === after) return changes;
  for (let hash = 0; hash < ID_BUCKETS; hash++) {
    const old = before.byIdHash.get(hash);
    const current = after.byIdHash.get(hash);
    if (old === current) continue;
    const unmatched = new Map(old?.map(shift => [shift.id, shift]));
    for (const shift of current ?? []) {
      if (unmatched.get(shift.id) !== shift) changes.put.push(shift);
      unmatched.delete(shift.id);
    }
    for (const id of unmatched.keys()) changes.removedIds.push(id);
  }
  return changes;
}
