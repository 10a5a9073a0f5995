import { stampAfter, type Timestamp } from '../dates/clock';
import type { Day } from '../dates/day';
import type { Goal } from '../goals/goal';
import { findJob } from '../jobs/job';
import { upsert, without } from '../lists/lists';
import {
  createHistory,
  findShift,
  putShift,
  removeShift,
  shiftsIn,
} from '../shifts/history';
import type { Shift } from '../shifts/shift';
import type { Book, Install, Settings } from './book';

/** A change may be applied again on top of a restored book, so it assumes nothing about what is there. */
export type Change = (book: Book) => Book;

export function withInstall(book: Book, patch: Partial<Install>): Book {
  return { ...book, install: { ...book.install, ...patch } };
}

export function withSettings(book: Book, patch: Partial<Settings>): Book {
  return { ...book, settings: { ...book.settings, ...patch } };
}

/** Notes that the records changed, which makes copies and exported backups stale. */
export function revised(book: Book, now: Timestamp): Book {
  return withInstall(book, {
    revision: book.install.revision + 1,
    unexportedSince: book.install.unexportedSince ?? now,
  });
}

export function withoutDraftOf(book: Book, shiftId: string): Book {
  return book.draft?.id === shiftId ? { ...book, draft: null } : book;
}

export function withShift(book: Book, shift: Shift): Book {
  const orphaned = shift.jobId !== null && !findJob(book.jobs, shift.jobId);
  return {
    ...withoutDraftOf(book, shift.id),
    history: putShift(
      book.history,
      orphaned ? { ...shift, jobId: null } : shift,
    ),
  };
}

export function withoutShift(book: Book, id: string): Book {
  return {
    ...withoutDraftOf(book, id),
    history: removeShift(book.history, id),
  };
}

export function withShiftMoved(
  book: Book,
  id: string,
  date: Day,
  now: Timestamp,
): Book {
  const shift = findShift(book.history, id);
  if (!shift) return book;
  return {
    ...book,
    history: putShift(book.history, {
      ...shift,
      date,
      updatedAt: stampAfter(shift, now),
    }),
    draft: book.draft?.id === id ? { ...book.draft, date } : book.draft,
  };
}

/** The job's shifts stay, without a job. Its goals go with it. */
export function withoutJob(book: Book, id: string, now: Timestamp): Book {
  const shifts = shiftsIn(book.history).map(shift =>
    shift.jobId === id
      ? { ...shift, jobId: null, updatedAt: stampAfter(shift, now) }
      : shift,
  );
  return {
    ...book,
    history: createHistory(shifts),
    jobs: without(book.jobs, id),
    goals: book.goals.filter(goal => goal.jobId !== id),
  };
}

export function withGoal(book: Book, goal: Goal): Book {
  const orphaned = goal.jobId !== null && !findJob(book.jobs, goal.jobId);
  return orphaned ? book : { ...book, goals: upsert(book.goals, goal) };
}
