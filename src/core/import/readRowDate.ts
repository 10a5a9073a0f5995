import { yearOf, type Day } from '../dates/day';
import { appendYear, parseDate } from './parseDate';
import type { RowContext } from './rowContext';

const JANUARY_OR_FEBRUARY = /-0[12]-/;
const NOVEMBER_OR_DECEMBER = /-1[12]-/;

function crossesNewYear(earlier: Day, later: Day): boolean {
  return NOVEMBER_OR_DECEMBER.test(earlier) && JANUARY_OR_FEBRUARY.test(later);
}

/** A date without a year takes the year of `previousDate`, adjusted where the rows cross New Year. */
export function readRowDate(
  text: string,
  previousDate: Day | undefined,
  { dateOrder, firstYear }: RowContext,
): Day | null {
  if (firstYear === undefined) return parseDate(text, dateOrder);
  const referenceDate = parseDate(appendYear(text), dateOrder);
  if (!referenceDate) return parseDate(text, dateOrder);
  if (!previousDate) return parseDate(appendYear(text, firstYear), dateOrder);

  let year = Number(yearOf(previousDate));
  if (crossesNewYear(previousDate, referenceDate)) year++;
  if (crossesNewYear(referenceDate, previousDate)) year--;
  return parseDate(appendYear(text, year), dateOrder);
}
