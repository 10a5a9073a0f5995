import { createStore, type StoreApi } from 'zustand';
import type { Clock } from '../core/dates/clock';
import {
  addToDay,
  localDay,
  workingDay,
  type Day,
  type DayUnit,
} from '../core/dates/day';
import {
  calendarPeriod,
  holds,
  periodOf,
  type DayRange,
} from '../core/dates/period';
import { findJob } from '../core/jobs/job';
import { ALL_JOBS, type JobFilter } from '../core/shifts/history';
import type { Shift } from '../core/shifts/shift';
import type { BookStore } from './book.store';

/** What the user is looking at. None of it is stored. */
export interface ViewState {
  today: Day;
  workingDay: Day;
  unit: DayUnit;
  /** A day inside Home's period, and the calendar's chosen day. Null follows today. */
  homeDay: Day | null;
  calendarDay: Day | null;
  jobFilter: JobFilter;
  editorOpen: boolean;
  /** The number of saved shifts whose write has not completed. */
  pendingSaveCount: number;
  /** True from a failed ad load until the next resume. */
  adFailed: boolean;
}

export interface ViewStore extends StoreApi<ViewState> {
  readClock(): void;
  setUnit(unit: DayUnit): void;
  setJobFilter(jobFilter: JobFilter): void;
  showOnHome(day: Day | null): void;
  stepHome(by: number): void;
  chooseCalendarDay(day: Day | null): void;
  showCalendarMonth(day: Day): void;
  stepCalendar(by: number): void;
  /** Brings a shift into view on Home and on the calendar. */
  reveal(shift: Pick<Shift, 'date' | 'jobId'>): void;
}

export function createViewStore(clock: Clock, bookStore: BookStore): ViewStore {
  const days = (): Pick<ViewState, 'today' | 'workingDay'> => ({
    today: localDay(clock.now()),
    workingDay: workingDay(clock.now()),
  });
  const store = createStore<ViewState>(() => ({
    ...days(),
    unit: 'week',
    homeDay: null,
    calendarDay: null,
    jobFilter: ALL_JOBS,
    editorOpen: false,
    pendingSaveCount: 0,
    adFailed: false,
  }));
  const { getState, setState } = store;

  const homePeriodOf = (day: Day): DayRange =>
    periodOf(
      getState().unit,
      day,
      bookStore.getState().book.settings.weekStartDay,
    );

  function showOnHome(day: Day | null): void {
    setState({
      homeDay: day && !holds(homePeriodOf(day), getState().today) ? day : null,
    });
  }

  function chooseCalendarDay(day: Day | null): void {
    setState({ calendarDay: day === getState().today ? null : day });
  }

  function showCalendarMonth(day: Day): void {
    const month = calendarPeriod('month', day);
    chooseCalendarDay(holds(month, getState().today) ? null : month.from);
  }

  bookStore.subscribe(({ book }) => {
    const { jobFilter } = getState();
    if (jobFilter === ALL_JOBS) return;
    const stillOffered =
      jobFilter === null
        ? book.history.countWithoutJob > 0
        : findJob(book.jobs, jobFilter);
    if (!stillOffered) setState({ jobFilter: ALL_JOBS });
  });

  return {
    ...store,
    readClock() {
      const currentDays = days();
      // A day selected last night must not become the date of tonight's shift.
      if (currentDays.workingDay !== getState().workingDay)
        setState({ homeDay: null, calendarDay: null });
      setState(currentDays);
    },
    setUnit: unit => setState({ unit }),
    setJobFilter: jobFilter => setState({ jobFilter }),
    showOnHome,
    stepHome(by) {
      const { homeDay, today, unit } = getState();
      showOnHome(addToDay(homeDay ?? today, by, unit));
    },
    chooseCalendarDay,
    showCalendarMonth,
    stepCalendar: by =>
      showCalendarMonth(
        addToDay(getState().calendarDay ?? getState().today, by, 'month'),
      ),
    reveal({ date, jobId }) {
      const { today, jobFilter } = getState();
      const day = date === today ? null : date;
      setState({
        homeDay: day,
        calendarDay: day,
        jobFilter: jobFilter === jobId ? jobFilter : ALL_JOBS,
      });
    },
  };
}
