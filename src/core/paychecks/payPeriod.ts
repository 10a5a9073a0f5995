import { addToDay, daysBetween, type Day, type Weekday } from '../dates/day';
import { calendarPeriod, periodOf, type DayRange } from '../dates/period';
import type { PayPeriod } from '../jobs/job';

const BIWEEKLY_DAYS = 14;
const LAST_DAY_OF_FIRST_HALF = 15;

/** The pay period that contains `day`. A weekly one starts on `weekStart`. */
export function getPayPeriodRange(
  payPeriod: PayPeriod,
  day: Day,
  weekStart: Weekday,
): DayRange {
  const month = calendarPeriod('month', day);
  switch (payPeriod.kind) {
    case 'weekly':
      return periodOf('week', day, weekStart);
    case 'monthly':
      return month;
    case 'twiceMonthly': {
      const secondHalfStart = addToDay(month.from, LAST_DAY_OF_FIRST_HALF);
      return day < secondHalfStart
        ? { from: month.from, to: addToDay(secondHalfStart, -1) }
        : { from: secondHalfStart, to: month.to };
    }
    case 'everyTwoWeeks': {
      const periodIndex = Math.floor(
        daysBetween(payPeriod.firstDay, day) / BIWEEKLY_DAYS,
      );
      const from = addToDay(payPeriod.firstDay, periodIndex * BIWEEKLY_DAYS);
      return { from, to: addToDay(from, BIWEEKLY_DAYS - 1) };
    }
  }
}
