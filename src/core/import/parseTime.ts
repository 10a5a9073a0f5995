import type { Time } from '../dates/time';
import { readWrittenNumber } from '../money/writtenNumber';
import { hoursBetween, hoursFromMinutes } from '../shifts/hours';
import { SCIENTIFIC_NOTATION } from './parseMoney';

const DATE_PREFIX = /^.*\d[-/.]\d+[-/.]\d+[t, ]+|^.* \d{4},? (at )?/;
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)?)(?::\d\d(?:\.\d+)?)?(?: ?([ap])\.? ?m?\.?|z|[+-]\d\d:?\d\d)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);
const HOURS_UNIT = /\s*(hours?|hrs?|h)\.?$/i;
const CLOCK_DURATION = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
// The space keeps "6 1/2" apart from a date such as "1/2".
const MIXED_FRACTION = /^(\d+) +(\d)[/⁄]([2-9])$/;
const TIME_SPAN = /^(.+[ap]m?) ?(?:-|–|to) ?(.+[ap]m?)$/i;
const WORDED_DURATION =
  /^(?:(\d+) ?(?:hours?|hrs?|h),? ?(\d+) ?(?:minutes?|mins?|m)?|(\d+) ?(?:minutes?|mins?|m))$/i;

/** Parses "4:00 PM", "4p", "16:00:00", "1600" or the time part of a timestamp. */
export function parseTime(text: string): Time | null {
  const cleaned = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(DATE_PREFIX, '');
  const [, hourText, minutes = '00', meridiem] = CLOCK_TIME.exec(cleaned) ?? [];
  if (!hourText) return NAMED_TIMES.get(cleaned) ?? null;
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 24)) return null;
  const hour = meridiem
    ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0)
    : writtenHour % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** True for a time such as "4:00" or "11", which could be AM or PM. */
export function lacksMeridiem(text: string): boolean {
  return /^([1-9]|1[0-2])([:.]\d\d){0,2}$/.test(text);
}

/** True for a time that only a 24-hour clock writes, such as "16:00" or "09:30". */
export function is24HourTime(text: string): boolean {
  return /^(0\d?|1[3-9]|2[0-4])([:.h]?\d\d){0,2}$/.test(text);
}

/** Parses "6 1/2" or "6½". */
function parseMixedFraction(text: string): number | null {
  const expanded = text.replace(
    /[¼-¾⅓⅔]/,
    glyph => ` ${glyph.normalize('NFKD')}`,
  );
  const [, whole, numerator, denominator] = MIXED_FRACTION.exec(expanded) ?? [];
  return whole ? Number(whole) + Number(numerator) / Number(denominator) : null;
}

/** Parses "6.5", "6,5", "6 1/2", "6:30", "6h 30m", "6.5 hrs" or "4pm-10:30pm" as hours. */
export function parseDuration(text: string): number | null {
  if (SCIENTIFIC_NOTATION.test(text)) return Number(text);
  const withoutUnit = text.replace(HOURS_UNIT, '');
  const clock = CLOCK_DURATION.exec(withoutUnit);
  if (clock)
    return hoursFromMinutes(
      Number(clock[1]) * 60 + Number(clock[2]) + Number(clock[3] ?? 0) / 60,
    );
  const worded = WORDED_DURATION.exec(text);
  if (worded)
    return hoursFromMinutes(
      Number(worded[1] ?? 0) * 60 + Number(worded[2] ?? worded[3]),
    );
  const [start, end] = TIME_SPAN.exec(text)?.slice(1).map(parseTime) ?? [];
  if (start && end) return hoursBetween(start, end);
  const mixedFraction = parseMixedFraction(withoutUnit);
  if (mixedFraction !== null) return hoursFromMinutes(mixedFraction * 60);
  // A shift never has thousands of hours, so either mark is the decimal mark.
  return readWrittenNumber(withoutUnit.replace(',', '.'))['.'];
}
