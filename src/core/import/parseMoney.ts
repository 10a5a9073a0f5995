import { toCents, type Cents } from '../money/money';
import {
  isAmbiguous,
  readWrittenNumber,
  type DecimalMark,
} from '../money/writtenNumber';

const PLAIN_AMOUNT = /^\d*(\.\d\d?)?$/;
export const SCIENTIFIC_NOTATION = /^-?\d(\.\d+)?e[+-]\d\d?$/i;
const RATE_SUFFIX = /\s*(\/|per )\s*(hour|hr|h)$/i;
const THREE_DIGIT_GROUP = /[.,]\d{3}/;

/** Returns cents, or null if `text` is not a number. `decimalMark` applies only where both marks are valid. */
export function parseMoney(
  text: string,
  decimalMark: DecimalMark,
): Cents | null {
  if (PLAIN_AMOUNT.test(text) || SCIENTIFIC_NOTATION.test(text))
    return toCents(Number(text));
  const readings = readWrittenNumber(text.replace(RATE_SUFFIX, ''));
  const amount = readings[decimalMark] ?? readings['.'] ?? readings[','];
  return amount === null ? null : toCents(amount);
}

/** An amount such as "1.204", whose value depends on the decimal mark. */
export function findAmbiguousAmount(texts: string[]): string | undefined {
  return texts.find(
    text =>
      THREE_DIGIT_GROUP.test(text) && isAmbiguous(readWrittenNumber(text)),
  );
}

/** Returns null when the amounts in `texts` leave the decimal mark open. */
export function detectDecimalMark(
  texts: string[],
  delimiter: string,
): DecimalMark | null {
  if (findAmbiguousAmount(texts) === undefined) return '.';
  const readings = [...new Set(texts)].map(readWrittenNumber);
  const requiresDot = readings.some(
    reading => reading['.'] !== null && reading[','] === null,
  );
  const requiresComma = readings.some(
    reading => reading[','] !== null && reading['.'] === null,
  );
  if (requiresDot && requiresComma) return null;
  if (requiresDot) return '.';
  if (requiresComma) return ',';
  // Money has no three decimals, so "1,110" is grouped unless the file shows a decimal-comma locale.
  return delimiter !== ';' && !texts.some(text => text.includes('.'))
    ? '.'
    : null;
}
