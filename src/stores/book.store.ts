import { createStore, type StoreApi } from 'zustand';
import { emptyBook, type Preferences } from '../core/book/book';
import {
  revised,
  withGoal,
  withInstall,
  withoutDraftOf,
  withoutJob,
  withoutShift,
  withSettings,
  withShift,
  withShiftMoved,
  type Change,
} from '../core/book/changes';
import { stampAfter } from '../core/dates/clock';
import type { Day } from '../core/dates/day';
import type { ShiftForm } from '../core/editor/shiftForm';
import { toFailure, type Failure } from '../core/errors/failure';
import type { Goal } from '../core/goals/goal';
import type { Job } from '../core/jobs/job';
import { upsert, without } from '../core/lists/lists';
import type { Shift } from '../core/shifts/shift';
import {
  createWriter,
  type Writer,
  type WriterState,
} from '../core/storage/writer';
import type { Services } from '../services/services';

export interface BookState extends WriterState {
  phase: 'loading' | 'ready' | 'unreadable';
  readFailure: Failure | null;
}

/** Each action changes memory at once and resolves when the change is stored, except `deleteJob`, which can reject. */
export interface BookStore extends StoreApi<BookState>, Writer {
  open(): Promise<void>;
  finishOnboarding(job: Job | null, weekStartDay: number): Promise<void>;
  saveShift(shift: Shift): Promise<void>;
  moveShift(id: string, date: Day): Promise<void>;
  deleteShift(id: string): Promise<void>;
  keepDraft(draft: ShiftForm): void;
  dropDraft(shiftId: string): void;
  saveJob(job: Job): Promise<void>;
  setArchived(job: Job, archived: boolean): Promise<void>;
  deleteJob(id: string): Promise<void>;
  saveGoal(goal: Goal): Promise<void>;
  deleteGoal(id: string): Promise<void>;
  setPreferences(patch: Partial<Preferences>): Promise<void>;
  setAdsConsent(adsConsent: boolean): Promise<void>;
}

export function createBookStore({
  repository,
  clock,
  newId,
}: Pick<Services, 'repository' | 'clock' | 'newId'>): BookStore {
  const store = createStore<BookState>(() => ({
    phase: 'loading',
    readFailure: null,
    book: emptyBook(newId()),
    writeFailed: false,
  }));
  const writer = createWriter(repository, store);
  const now = (): number => clock.now().getTime();
  const edit = (change: Change): Promise<void> =>
    writer.update(book => revised(change(book), now()));
  const saveJob = (job: Job): Promise<void> =>
    edit(book => ({ ...book, jobs: upsert(book.jobs, job) }));

  return {
    ...store,
    ...writer,
    async open() {
      try {
        const book = (await repository.load()) ?? store.getState().book;
        store.setState({ phase: 'ready', readFailure: null, book });
      } catch (error) {
        store.setState({
          phase: 'unreadable',
          readFailure: toFailure(error, 'damagedStorage'),
        });
      }
    },
    finishOnboarding: (job, weekStartDay) =>
      writer.update(book => ({
        ...withInstall(withSettings(book, { weekStartDay }), {
          onboarded: true,
        }),
        jobs: job ? upsert(book.jobs, job) : book.jobs,
      })),
    saveShift: shift => edit(book => withShift(book, shift)),
    moveShift: (id, date) =>
      edit(book => withShiftMoved(book, id, date, now())),
    deleteShift: id => edit(book => withoutShift(book, id)),
    keepDraft(draft) {
      if (store.getState().book.draft !== draft)
        void writer.update(book => ({ ...book, draft }));
    },
    dropDraft(shiftId) {
      if (store.getState().book.draft?.id === shiftId)
        void writer.update(book => withoutDraftOf(book, shiftId));
    },
    saveJob,
    setArchived: (job, archived) =>
      saveJob({ ...job, archived, updatedAt: stampAfter(job, now()) }),
    deleteJob: id =>
      writer.transact(book => revised(withoutJob(book, id, now()), now())),
    saveGoal: goal => edit(book => withGoal(book, goal)),
    deleteGoal: id =>
      edit(book => ({ ...book, goals: without(book.goals, id) })),
    setPreferences: patch => edit(book => withSettings(book, patch)),
    setAdsConsent: adsConsent =>
      writer.update(book => withSettings(book, { adsConsent })),
  };
}
