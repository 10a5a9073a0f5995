import { formatMoney } from './formatMoney';
import { MAX_CENTS, toCents, type Cents } from './money';
import { isAmbiguous, readWrittenNumber } from './writtenNumber';

/** A field's value. It is 0 while there is an error. */
export interface Parsed {
  value: number;
  error?: string;
}

// The minus is let through so that it gets an error rather than vanishing.
const TYPED_SUM = /^-?\d*([.,]\d{0,2})?(\+\d*([.,]\d{0,2})?)*$/;

function addsOneCharacter(before: string, after: string): boolean {
  if (after.length !== before.length + 1) return false;
  let at = 0;
  while (at < before.length && before[at] === after[at]) at++;
  return before.slice(at) === after.slice(at + 1);
}

/** The text that a field holds after an edit: a key that doesn't fit is dropped, a paste is kept. */
export function acceptAmountText(before: string, after: string): string {
  const fits = TYPED_SUM.test(after) && !/^\+|\+\+/.test(after);
  return fits || !addsOneCharacter(before, after) ? after : before;
}

export function checkAmount(cents: Cents): Parsed {
  return cents > MAX_CENTS
    ? { value: 0, error: `can't be more than ${formatMoney(MAX_CENTS, '')}` }
    : { value: cents };
}

/** A field's text in cents. "20+15+5" is a sum, and an empty field is 0. */
export function parseAmount(text: string): Parsed {
  let sum = 0;
  for (const term of text.split('+')) {
    if (/^\s*[.,]?\s*$/.test(term)) continue;
    const readings = readWrittenNumber(term);
    const amount = readings['.'] ?? readings[','];
    if (amount === null) return { value: 0, error: 'must be a number' };
    if (amount < 0 || term === '-')
      return { value: 0, error: "can't be negative" };
    if (isAmbiguous(readings)) {
      return {
        value: 0,
        error: `could mean ${readings['.']} or ${readings[',']}. Type it again`,
      };
    }
    sum += toCents(amount);
  }
  return checkAmount(sum);
}
