import { minutesOf, type Time } from '../dates/time';
import {
  acceptAmountText,
  parseAmount,
  type Parsed,
} from '../money/amountInput';
import { divideRounded, toDecimal, toParts } from '../money/money';
import { formatCount, joinParts } from '../text/text';

export const MAX_HOURS = 24;

/** Hours keep four decimals, so sums and products are exact in ten-thousandths. */
export const TICKS_PER_HOUR = 10_000;

const MINUTES_PER_DAY = 1440;
const HOURS_AND_MINUTES = /^(\d+):([0-5]\d?)?$/;

export function toTicks(hours: number): number {
  return toParts(hours, TICKS_PER_HOUR);
}

export function hoursFromMinutes(minutes: number): number {
  return divideRounded(minutes * TICKS_PER_HOUR, 60) / TICKS_PER_HOUR;
}

/** An end before the start is on the next day. */
export function hoursBetween(start: Time, end: Time): number {
  return hoursFromMinutes(
    (minutesOf(end) - minutesOf(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY,
  );
}

/** Up to two decimals: "6.33", "1,479.5". */
export function formatHours(hours: number): string {
  const [whole, fraction] = String(toParts(hours, 100) / 100).split('.');
  return joinParts([formatCount(Number(whole)), fraction], '.');
}

/** "6 h 18 min". */
export function hoursInWords(hours: number): string {
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** As for an amount, and "6:30" from a hardware keyboard too. */
export function acceptHoursText(before: string, after: string): string {
  return HOURS_AND_MINUTES.test(after)
    ? after
    : acceptAmountText(before, after);
}

export function parseHours(text: string): Parsed {
  const clock = HOURS_AND_MINUTES.exec(text);
  const amount = parseAmount(clock ? '' : text);
  if (amount.error) return amount;
  const value = clock
    ? hoursFromMinutes(Number(clock[1]) * 60 + Number(clock[2] ?? 0))
    : toDecimal(amount.value);
  return value > MAX_HOURS
    ? { value: 0, error: `can't be more than ${MAX_HOURS}` }
    : { value };
}
