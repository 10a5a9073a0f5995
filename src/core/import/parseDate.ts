import moment from 'moment';
import { addToDay, isDay, type Day } from '../dates/day';
import { ALL_TIME } from '../dates/period';
import type { Group } from '../lists/lists';

export type DateOrder = 'monthFirst' | 'dayFirst' | 'yearFirst';

const MONTH_NAMES = moment.months().map(name => name.toLowerCase());
const WEEKDAY = /\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b\.?\)?/;
const TIME_SUFFIX = /(t|,? (at )?)\d{1,2}:\d\d[\d:. a-z+-]*$/;
const THREE_PARTS = /^([a-z]+|\d+)[-/., ]+([a-z]+|\d+)[-/., ']+(\d+)[., ]*$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
// Spreadsheet day numbers from 1982 to 2064.
const SERIAL_NUMBER = /^[345]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const MAX_FUTURE_DAYS = 31;

function splitDate(text: string): [string, string, string] | null {
  const cleaned = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(TIME_SUFFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^[, ]+/, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const [, first, second, third] = THREE_PARTS.exec(cleaned) ?? [];
  return first && second && third ? [first, second, third] : null;
}

function isMonthName(part: string): boolean {
  return part.length >= 3 && MONTH_NAMES.some(name => name.startsWith(part));
}

function buildDay(year: string, month: string, day: string): Day | null {
  const fullYear =
    year.length === 2 ? String(moment.parseTwoDigitYear(year)) : year;
  const monthNumber = isMonthName(month)
    ? String(MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1)
    : month;
  const result = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(result) ? result : null;
}

/** `order` applies only to all-numeric dates that don't start with a four-digit year. */
export function parseDate(text: string, order: DateOrder): Day | null {
  if (isDay(text)) return text;
  if (SERIAL_NUMBER.test(text))
    return addToDay(SERIAL_EPOCH, Math.floor(Number(text)));
  const parts = splitDate(text);
  if (!parts) return null;
  const [first, second, third] = parts;
  if (isMonthName(first)) return buildDay(third, first, second);
  if (first.length === 4 || order === 'yearFirst')
    return buildDay(first, second, third);
  if (isMonthName(second) || order === 'dayFirst')
    return buildDay(third, second, first);
  return buildDay(third, first, second);
}

/** Excludes serial numbers, which can't be told from amounts. */
export function looksLikeDate(text: string): boolean {
  return (
    !SERIAL_NUMBER.test(text) &&
    (parseDate(text, 'monthFirst') ?? parseDate(text, 'dayFirst')) !== null
  );
}

/** The default `year` is a leap year, so that Feb 29 is valid. */
export function appendYear(text: string, year: number = 2024): string {
  return `${text} ${year}`;
}

export function lacksYear(text: string): boolean {
  return !looksLikeDate(text) && looksLikeDate(appendYear(text));
}

function isYearFirstPlausible(texts: string[], today: Day): boolean {
  if (!texts.every(text => /^\d\d\D\d\d\D\d\d$/.test(text))) return false;
  const latestDay = addToDay(today, MAX_FUTURE_DAYS);
  const areAllPast = (order: DateOrder): boolean =>
    texts.every(text => (parseDate(text, order) ?? ALL_TIME.to) <= latestDay);
  const looksLikeShortIso = texts.every(text => text.includes('-'));
  return (
    areAllPast('yearFirst') &&
    (looksLikeShortIso || !(areAllPast('dayFirst') || areAllPast('monthFirst')))
  );
}

/** The orders that the column `texts` leaves open. With more than one, the user must choose. */
export function detectDateOrders(
  texts: string[],
  today: Day,
): Group<DateOrder> {
  let requiresMonthFirst = false;
  let requiresDayFirst = false;
  let dependsOnOrder = false;
  for (const text of texts) {
    const monthFirst = parseDate(text, 'monthFirst');
    const dayFirst = parseDate(text, 'dayFirst');
    if (monthFirst === dayFirst) continue;
    dependsOnOrder = true;
    requiresMonthFirst ||= dayFirst === null;
    requiresDayFirst ||= monthFirst === null;
  }
  if (!dependsOnOrder) return ['monthFirst'];

  const orders: Group<DateOrder> =
    requiresMonthFirst === requiresDayFirst
      ? ['monthFirst', 'dayFirst']
      : [requiresDayFirst ? 'dayFirst' : 'monthFirst'];
  return isYearFirstPlausible(texts.filter(looksLikeDate), today)
    ? [...orders, 'yearFirst']
    : orders;
}
