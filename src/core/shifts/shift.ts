import type { Timestamp } from '../dates/clock';
import type { Day } from '../dates/day';
import { formatTimeSpan, type Time } from '../dates/time';
import { divideRounded, type Cents } from '../money/money';
import { compareText } from '../text/text';
import { formatHours, TICKS_PER_HOUR, toTicks } from './hours';
import type { TipOutRule } from './tipOut';

export const SHIFT_TYPES = ['Lunch', 'Dinner', 'Late', 'Other'] as const;
export type ShiftType = (typeof SHIFT_TYPES)[number];

export const MAX_NOTE_LENGTH = 500;

export interface ShiftFigures {
  hours: number;
  hourlyRate: Cents;
  cashTips: Cents;
  cardTips: Cents;
  tipOut: Cents;
  sales: Cents;
}

export interface Shift extends ShiftFigures {
  id: string;
  jobId: string | null;
  date: Day;
  startTime: Time | null;
  endTime: Time | null;
  /** The rule that the tip out came from. Without one the amount never changes by itself. */
  tipOutRule?: TipOutRule;
  shiftType: ShiftType;
  note: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export function wagesOf({ hours, hourlyRate }: ShiftFigures): Cents {
  return divideRounded(toTicks(hours) * hourlyRate, TICKS_PER_HOUR);
}

export function tipsKept({
  cashTips,
  cardTips,
  tipOut,
}: Pick<ShiftFigures, 'cashTips' | 'cardTips' | 'tipOut'>): Cents {
  return cashTips + cardTips - tipOut;
}

export function netOf(shift: ShiftFigures): Cents {
  return wagesOf(shift) + tipsKept(shift);
}

export function perHour(net: Cents, hours: number): Cents | null {
  return hours > 0 ? divideRounded(net * TICKS_PER_HOUR, toTicks(hours)) : null;
}

export function shiftTypeAt(start: Time): ShiftType {
  if (start < '04:00' || start >= '19:00') return 'Late';
  if (start < '10:00') return 'Other';
  return start < '15:00' ? 'Lunch' : 'Dinner';
}

export function oldestFirst(a: Shift, b: Shift): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.startTime ?? '', b.startTime ?? '') ||
    a.createdAt - b.createdAt ||
    compareText(a.id, b.id)
  );
}

/** "6 h", or nothing for a shift without hours. */
export function describeHours(hours: number): string {
  return hours > 0 ? `${formatHours(hours)}\u00A0h` : '';
}

/** The shift's times when it has them, else its hours. */
export function describeSpan({
  startTime,
  endTime,
  hours,
}: Pick<Shift, 'startTime' | 'endTime' | 'hours'>): string {
  return startTime && endTime
    ? formatTimeSpan(startTime, endTime)
    : describeHours(hours);
}
