import { tipOutUsesSales } from './readForm';
import type { AmountField, ShiftForm } from './shiftForm';

export const BACKSPACE = 'backspace';

const USUAL_ORDER: AmountField[] = [
  'cashTips',
  'cardTips',
  'hours',
  'sales',
  'tipOut',
];
const SALES_FIRST: AmountField[] = [
  'cashTips',
  'cardTips',
  'sales',
  'hours',
  'tipOut',
];

/** Null after the last field, rather than round to the first, where a stray digit would replace the cash. */
export function fieldAfter(
  field: AmountField,
  form: ShiftForm,
): AmountField | null {
  const order = tipOutUsesSales(form) ? SALES_FIRST : USUAL_ORDER;
  return order.includes(field)
    ? (order[order.indexOf(field) + 1] ?? null)
    : null;
}

/** The first key in a filled field replaces its value, except "+", which adds to it. */
export function textAfterKey(
  text: string,
  key: string,
  replacing: boolean,
): string {
  const kept = replacing && key !== '+' ? '' : text;
  return key === BACKSPACE ? kept.slice(0, -1) : kept + key;
}
