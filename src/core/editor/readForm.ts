import { stampAfter, type Timestamp } from '../dates/clock';
import { checkAmount, parseAmount, type Parsed } from '../money/amountInput';
import type { Cents } from '../money/money';
import { parseHours } from '../shifts/hours';
import {
  MAX_NOTE_LENGTH,
  netOf,
  type Shift,
  type ShiftFigures,
} from '../shifts/shift';
import { tipOutFor } from '../shifts/tipOut';
import { isLongerThan } from '../text/text';
import { FIELD_NAMES, type AmountField, type ShiftForm } from './shiftForm';

export interface FormReading {
  figures: ShiftFigures;
  net: Cents;
  errors: Partial<Record<AmountField | 'note', string>>;
  valid: boolean;
}

export function usesDefaultTipOut(form: ShiftForm): boolean {
  return form.text.tipOut.trim() === '';
}

export function tipOutUsesSales(form: ShiftForm): boolean {
  return (
    usesDefaultTipOut(form) &&
    form.tipOutRule.mode === 'percentSales' &&
    form.tipOutRule.value > 0
  );
}

function defaultTipOut(
  form: ShiftForm,
  amounts: Omit<ShiftFigures, 'tipOut'>,
  stored: Shift | undefined,
): Cents {
  const computed = tipOutFor(form.tipOutRule, amounts);
  // A restored amount may differ from what its rule gives. It stands until the rule's inputs change.
  const unchanged =
    stored?.tipOutRule &&
    stored.jobId === form.jobId &&
    computed === tipOutFor(stored.tipOutRule, stored);
  return unchanged ? stored.tipOut : computed;
}

export function readForm(
  form: ShiftForm,
  stored: Shift | undefined,
): FormReading {
  const errors: FormReading['errors'] = {};
  const take = (
    field: AmountField,
    { value, error }: Parsed = parseAmount(form.text[field]),
  ): number => {
    if (error) errors[field] = `${FIELD_NAMES[field]} ${error}`;
    return value;
  };
  const amounts = {
    cashTips: take('cashTips'),
    cardTips: take('cardTips'),
    hours: form.exactHours ?? take('hours', parseHours(form.text.hours)),
    sales: take('sales'),
    hourlyRate: take('hourlyRate'),
  };
  const tipOut = take(
    'tipOut',
    usesDefaultTipOut(form)
      ? checkAmount(defaultTipOut(form, amounts, stored))
      : undefined,
  );
  if (isLongerThan(form.note, MAX_NOTE_LENGTH))
    errors.note = `A note can have up to ${MAX_NOTE_LENGTH} characters`;
  const figures = { ...amounts, tipOut };
  return {
    figures,
    net: netOf(figures),
    errors,
    valid: Object.keys(errors).length === 0,
  };
}

/** Null while any field has an error. */
export function shiftOfForm(
  form: ShiftForm,
  stored: Shift | undefined,
  now: Timestamp,
): Shift | null {
  const { figures, valid } = readForm(form, stored);
  if (!valid) return null;
  const { id, jobId, date, startTime, endTime, shiftType, note } = form;
  return {
    id,
    jobId,
    date,
    startTime,
    endTime,
    shiftType,
    note,
    ...figures,
    tipOutRule: usesDefaultTipOut(form) ? form.tipOutRule : undefined,
    createdAt: stored?.createdAt ?? now,
    updatedAt: stampAfter(stored, now),
  };
}
