import type { Day } from '../dates/day';
import type { Time } from '../dates/time';
import { tipOutRuleOf, type Job } from '../jobs/job';
import { acceptAmountText } from '../money/amountInput';
import { formatPlain } from '../money/formatMoney';
import type { Cents } from '../money/money';
import type { UsualShift } from '../shifts/habits';
import { acceptHoursText, formatHours, hoursBetween } from '../shifts/hours';
import {
  shiftTypeAt,
  type Shift,
  type ShiftFigures,
  type ShiftType,
} from '../shifts/shift';
import type { TipOutRule } from '../shifts/tipOut';

export type AmountField = keyof ShiftFigures;

export const FIELD_NAMES: Record<AmountField, string> = {
  cashTips: 'Cash tips',
  cardTips: 'Card tips',
  hours: 'Hours',
  sales: 'Sales',
  tipOut: 'Tip out',
  hourlyRate: 'Hourly rate',
};

/** A shift as it is being typed. It is stored as the draft, so its shape is part of the stored format. */
export interface ShiftForm extends Pick<
  Shift,
  'id' | 'jobId' | 'date' | 'startTime' | 'endTime' | 'shiftType' | 'note'
> {
  /** An empty tip out stands for the amount that `tipOutRule` gives. */
  text: Record<AmountField, string>;
  /** The four-decimal hours behind the two on show; null once hours are typed. */
  exactHours: number | null;
  tipOutRule: TipOutRule;
  shiftTypePicked: boolean;
}

function amountText(cents: Cents): string {
  return cents === 0 ? '' : formatPlain(cents);
}

function storedTipOutText(shift: Shift): string {
  return shift.tipOutRule ? '' : formatPlain(shift.tipOut);
}

function hoursText(hours: number): string {
  return hours === 0 ? '' : formatHours(hours);
}

export function blankForm(
  id: string,
  date: Day,
  job: Job | undefined,
  shiftType: ShiftType,
): ShiftForm {
  return {
    id,
    jobId: job?.id ?? null,
    date,
    startTime: null,
    endTime: null,
    shiftType,
    note: '',
    text: {
      cashTips: '',
      cardTips: '',
      hours: '',
      sales: '',
      tipOut: '',
      hourlyRate: amountText(job?.hourlyRate ?? 0),
    },
    exactHours: null,
    tipOutRule: tipOutRuleOf(job),
    shiftTypePicked: false,
  };
}

export function formOfShift(shift: Shift, job: Job | undefined): ShiftForm {
  return {
    ...blankForm(shift.id, shift.date, job, shift.shiftType),
    startTime: shift.startTime,
    endTime: shift.endTime,
    note: shift.note,
    text: {
      cashTips: amountText(shift.cashTips),
      cardTips: amountText(shift.cardTips),
      hours: hoursText(shift.hours),
      sales: amountText(shift.sales),
      tipOut: storedTipOutText(shift),
      hourlyRate: amountText(shift.hourlyRate),
    },
    exactHours: shift.hours,
    tipOutRule: shift.tipOutRule ?? tipOutRuleOf(job),
    shiftTypePicked:
      !shift.startTime || shift.shiftType !== shiftTypeAt(shift.startTime),
  };
}

/** Takes a field's new text. While `replacing`, the old text is selected and a key takes its place. */
export function withText(
  form: ShiftForm,
  field: AmountField,
  typed: string,
  replacing: boolean = false,
): ShiftForm {
  const accept = field === 'hours' ? acceptHoursText : acceptAmountText;
  if (accept(replacing ? '' : form.text[field], typed) !== typed) return form;
  return {
    ...form,
    text: { ...form.text, [field]: typed },
    exactHours: field === 'hours' ? null : form.exactHours,
  };
}

export function withJob(
  form: ShiftForm,
  job: Job | undefined,
  stored: Shift | undefined,
): ShiftForm {
  const jobId = job?.id ?? null;
  if (jobId === form.jobId) return form;
  const defaults =
    stored?.jobId === jobId
      ? formOfShift(stored, job)
      : blankForm(form.id, form.date, job, form.shiftType);
  return {
    ...form,
    jobId,
    tipOutRule: defaults.tipOutRule,
    text: {
      ...form.text,
      hourlyRate: defaults.text.hourlyRate,
      tipOut: form.text.tipOut || defaults.text.tipOut,
    },
  };
}

function withHours(form: ShiftForm, hours: number): ShiftForm {
  return {
    ...form,
    exactHours: hours,
    text: { ...form.text, hours: formatHours(hours) },
  };
}

export function withTimes(
  form: ShiftForm,
  startTime: Time | null,
  endTime: Time | null,
): ShiftForm {
  if (startTime === form.startTime && endTime === form.endTime) return form;
  const followsStart =
    startTime && startTime !== form.startTime && !form.shiftTypePicked;
  const timed = {
    ...form,
    startTime,
    endTime,
    shiftType: followsStart ? shiftTypeAt(startTime) : form.shiftType,
  };
  return startTime && endTime
    ? withHours(timed, hoursBetween(startTime, endTime))
    : timed;
}

export function withUsual(
  form: ShiftForm,
  { startTime, endTime, shiftType, hours }: UsualShift,
): ShiftForm {
  return withHours(
    { ...form, startTime, endTime, shiftType },
    startTime && endTime ? hoursBetween(startTime, endTime) : hours,
  );
}
