import { addToDay, weekdayOf, type Day } from '../dates/day';
import { activeJobs, type Job } from '../jobs/job';
import { groupBy, type Group } from '../lists/lists';
import { latestShifts, shiftsIn, type History } from './history';
import type { Shift, ShiftType } from './shift';

export type UsualShift = Pick<
  Shift,
  'jobId' | 'shiftType' | 'startTime' | 'endTime' | 'hours'
>;

const RECENT_SHIFTS = 120;
const USUAL_WITHIN_WEEKS = 8;
const REPEATS_TO_BE_USUAL = 2;
const TIME_SUGGESTIONS = 3;

/** Largest group first. Given shifts newest first, a tie goes to the more recent. */
function byFrequency(
  shifts: readonly Shift[],
  keyOf: (shift: Shift) => unknown,
): Group<Shift>[] {
  return [...groupBy(shifts, keyOf).values()].sort(
    (a, b) => b.length - a.length,
  );
}

function commonestOn(
  day: Day,
  shifts: readonly Shift[],
  keyOf: (shift: Shift) => unknown,
): Shift | undefined {
  const weekday = weekdayOf(day);
  const sameWeekday = shifts
    .filter(shift => weekdayOf(shift.date) === weekday)
    .slice(0, USUAL_WITHIN_WEEKS);
  return byFrequency(
    sameWeekday.length > 0 ? sameWeekday : shifts,
    keyOf,
  )[0]?.[0];
}

function toUsual({
  jobId,
  shiftType,
  startTime,
  endTime,
  hours,
}: Shift): UsualShift {
  return { jobId, shiftType, startTime, endTime, hours };
}

function recentAt(history: History, jobId: string | null, day: Day): Shift[] {
  return latestShifts(history, day, RECENT_SHIFTS).filter(
    shift => shift.jobId === jobId,
  );
}

export function likelyJob(
  history: History,
  jobs: readonly Job[],
  day: Day,
): Job | undefined {
  const active = activeJobs(jobs);
  const recent = latestShifts(history, day, RECENT_SHIFTS).filter(shift =>
    active.some(job => job.id === shift.jobId),
  );
  const likeliest = commonestOn(day, recent, shift => shift.jobId);
  return active.find(job => job.id === likeliest?.jobId) ?? active[0];
}

export function likelyShiftType(
  history: History,
  jobId: string | null,
  day: Day,
): ShiftType {
  return (
    commonestOn(day, recentAt(history, jobId, day), shift => shift.shiftType)
      ?.shiftType ?? 'Dinner'
  );
}

export function usualTimes(
  history: History,
  jobId: string | null,
  day: Day,
): UsualShift[] {
  const timed = recentAt(history, jobId, day).filter(
    shift => shift.startTime && shift.endTime,
  );
  return byFrequency(timed, shift => `${shift.startTime}${shift.endTime}`)
    .slice(0, TIME_SUGGESTIONS)
    .map(([newest]) => toUsual(newest));
}

/** The shifts usually worked on this weekday that aren't logged for the day yet, likeliest first. */
export function usualShiftsLeft(
  history: History,
  jobs: readonly Job[],
  day: Day,
): UsualShift[] {
  const weekday = weekdayOf(day);
  const onWeekday = shiftsIn(history, {
    from: addToDay(day, -USUAL_WITHIN_WEEKS, 'week'),
    to: day,
  })
    .filter(shift => weekdayOf(shift.date) === weekday)
    .reverse();
  const logged = onWeekday.filter(shift => shift.date === day);
  const active = activeJobs(jobs);
  const stillWorked = ({ jobId }: Shift): boolean =>
    jobId === null ? active.length === 0 : active.some(job => job.id === jobId);
  const earlier = onWeekday.filter(
    shift => shift.date < day && shift.hours > 0 && stillWorked(shift),
  );

  // Only someone who repeatedly works doubles is offered a second shift.
  const usualCount =
    byFrequency(earlier, shift => shift.date)[REPEATS_TO_BE_USUAL - 1]
      ?.length ?? 0;
  if (logged.length >= usualCount) return [];

  // Closing time varies from night to night, so the start is what makes a shift the same one.
  return byFrequency(
    earlier,
    shift =>
      `${shift.jobId} ${shift.shiftType} ${shift.startTime ?? shift.hours}`,
  )
    .filter(repeats => repeats.length >= REPEATS_TO_BE_USUAL)
    .map(repeats =>
      toUsual(
        byFrequency(repeats, shift => shift.endTime)[0]?.[0] ?? repeats[0],
      ),
    )
    .filter(
      usual =>
        !logged.some(
          shift =>
            shift.jobId === usual.jobId && shift.shiftType === usual.shiftType,
        ),
    );
}
