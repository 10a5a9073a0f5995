import type { Timestamp } from '../dates/clock';
import { daysBetween, localDay, type Day } from '../dates/day';
import { formatDay } from '../dates/formatDay';

const REMINDER_DAYS = 30;

export function isExportOverdue(
  unexportedSince: Timestamp | null,
  today: Day,
): boolean {
  if (unexportedSince === null) return false;
  return daysBetween(localDay(unexportedSince), today) >= REMINDER_DAYS;
}

export function describeLastExport(
  lastExportAt: Timestamp | null,
  today: Day,
): string {
  if (lastExportAt === null) return 'No backup exported yet';
  return `Last exported ${formatDay(localDay(lastExportAt), 'short', today)}`;
}
