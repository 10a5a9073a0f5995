import { formatHours, hoursBetween, MAX_HOURS } from '../shifts/hours';
import type { Shift } from '../shifts/shift';
import { ROLE_LABELS, type ColumnRole } from './columnRoles';
import type { TableRow } from './parseTable';
import { lacksMeridiem, parseDuration, parseTime } from './parseTime';
import { getRoleValues, rejectCell, type RowContext } from './rowContext';

export type RowTimes = Pick<Shift, 'startTime' | 'endTime' | 'hours'>;

// A break of "30" is in minutes, and one of "0.5" or "0:30" in hours.
const MAX_BREAK_HOURS = 4;

function readDuration(
  row: TableRow,
  role: ColumnRole,
  context: RowContext,
): number | undefined {
  const [text] = getRoleValues(row, role, context);
  if (!text) return undefined;
  return (
    parseDuration(text) ??
    rejectCell(`${ROLE_LABELS[role]} is not a number`, text)
  );
}

function computeHoursFromTimes(
  startText: string,
  endText: string,
  isMeridiemUnknown: boolean,
): number {
  if (!startText || !endText) return 0;
  const start = parseTime(startText) ?? rejectCell('No such time', startText);
  const end = parseTime(endText) ?? rejectCell('No such time', endText);
  // "4:00" to "10:00" is six hours on either clock, but "10:00" to "2:00" is 4 or 16.
  const isDurationKnown =
    start < end && lacksMeridiem(startText) && lacksMeridiem(endText);
  if (isMeridiemUnknown && !isDurationKnown)
    rejectCell('Times need AM or PM', `${startText} to ${endText}`);
  return hoursBetween(start, end);
}

function readMinutes(row: TableRow, context: RowContext): number | undefined {
  const duration = readDuration(row, 'minutes', context);
  if (duration === undefined) return undefined;
  // "30 min" and "0:30" are parsed as hours; only a bare number is already in minutes.
  const hasUnit = getRoleValues(row, 'minutes', context).some(text =>
    /[hm:]/i.test(text),
  );
  return hasUnit ? duration * 60 : duration;
}

/** Undefined when the row has neither hours nor minutes. */
function readEnteredHours(
  row: TableRow,
  context: RowContext,
): number | undefined {
  const hours = readDuration(row, 'hours', context);
  const minutes = readMinutes(row, context);
  if (minutes === undefined) return hours;
  // 60 minutes or more is the whole duration, not a remainder.
  return (minutes < 60 ? (hours ?? 0) : 0) + minutes / 60;
}

function readBreakHours(row: TableRow, context: RowContext): number {
  const duration = readDuration(row, 'unpaidBreak', context) ?? 0;
  return duration > MAX_BREAK_HOURS ? duration / 60 : duration;
}

export function readRowTimes(row: TableRow, context: RowContext): RowTimes {
  const [startText = ''] = getRoleValues(row, 'startTime', context);
  const [endText = ''] = getRoleValues(row, 'endTime', context);
  const isMeridiemUnknown =
    !context.uses24HourClock &&
    (lacksMeridiem(startText) || lacksMeridiem(endText));

  const baseHours =
    readEnteredHours(row, context) ??
    computeHoursFromTimes(startText, endText, isMeridiemUnknown);
  const hours =
    baseHours +
    (readDuration(row, 'overtimeHours', context) ?? 0) -
    readBreakHours(row, context);
  if (hours > MAX_HOURS)
    rejectCell(`More than ${MAX_HOURS} hours`, formatHours(hours));

  if (isMeridiemUnknown) return { hours, startTime: null, endTime: null };
  return {
    hours,
    startTime: parseTime(startText),
    endTime: parseTime(endText),
  };
}
