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
  /** A day inside Home's period, and the day that the calendar lists. Null follows today. */
  homeDay: Day | null;
  calendarDay: Day | null;
  /** True when the user tapped `calendarDay`. Only then does it date a new shift. */
  isCalendarDayChosen: boolean;
  scrollResetCount: number;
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
  /** `day` is today, or the first day of a month or year. */
  jumpHome(day: Day): void;
  chooseCalendarDay(day: Day): void;
  showCalendarDay(day: Day | null): void;
  showCalendarMonth(day: Day): void;
  stepCalendar(by: number): void;
  /** Brings a shift into view on Home and on the calendar. */
  reveal(shift: Pick<Shift, 'date' | 'jobId'>): void;
  /** Scrolls Home or the calendar back to its totals. */
  resetScroll(): void;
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
    isCalendarDayChosen: false,
    scrollResetCount: 0,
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

  function showCalendarDay(day: Day | null): void {
    setState({ calendarDay: day, isCalendarDayChosen: false });
  }

  function showCalendarMonth(day: Day): void {
    const month = calendarPeriod('month', day);
    showCalendarDay(holds(month, getState().today) ? null : month.from);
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
        setState({
          homeDay: null,
          calendarDay: null,
          isCalendarDayChosen: false,
        });
      setState(currentDays);
    },
    setUnit: unit => setState({ unit }),
    setJobFilter: jobFilter => setState({ jobFilter }),
    showOnHome,
    stepHome(by) {
      const { homeDay, today, unit } = getState();
      showOnHome(addToDay(homeDay ?? today, by, unit));
    },
    jumpHome(day) {
      const { today, unit } = getState();
      // The week that holds the 4th is the first one that lies mostly in the month.
      showOnHome(unit === 'week' && day !== today ? addToDay(day, 3) : day);
    },
    chooseCalendarDay: day =>
      setState({ calendarDay: day, isCalendarDayChosen: true }),
    showCalendarDay,
    showCalendarMonth,
    stepCalendar: by =>
      showCalendarMonth(
        addToDay(getState().calendarDay ?? getState().today, by, 'month'),
      ),
    reveal({ date, jobId }) {
      const { today, calendarDay, jobFilter } = getState();
      const day = date === today ? null : date;
      if (date !== calendarDay) showCalendarDay(day);
      setState({
        homeDay: day,
        jobFilter: jobFilter === jobId ? jobFilter : ALL_JOBS,
      });
    },
    resetScroll: () =>
      setState(view => ({ scrollResetCount: view.scrollResetCount + 1 })),
  };
}
