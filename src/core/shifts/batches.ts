import { calendarPeriod, overlap, type DayRange } from '../dates/period';
import { chunked } from '../lists/lists';
import type { OnProgress } from '../lists/slices';
import { shiftsIn, yearsWorked, type History } from './history';
import type { Shift } from './shift';

const BATCH_SIZE = 250;

/** Yields the shifts in `range`, oldest first. Reads one year at a time, so no step sorts the whole history. */
export function* iterateShiftBatches(
  history: History,
  range: DayRange,
  onProgress?: OnProgress,
): Generator<Shift[]> {
  const years = yearsWorked(history);
  for (const [yearIndex, year] of years.entries()) {
    const yearRange = overlap(range, calendarPeriod('year', `${year}-01-01`));
    yield* chunked(shiftsIn(history, yearRange), BATCH_SIZE);
    onProgress?.((yearIndex + 1) / years.length);
  }
}
