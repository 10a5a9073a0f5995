import { formatCount } from '../text/text';
import { divideRounded, toDecimal, type Cents } from './money';

export const NO_FIGURE = '—';

/** A symbol made of letters needs a gap before the digits: "CHF 12.00". */
export function symbolPrefix(symbol: string): string {
  const last = symbol.slice(-1);
  return last.toLowerCase() === last.toUpperCase() ? symbol : `${symbol}\u00A0`;
}

function signed(amount: number, symbol: string, digits: string): string {
  return `${amount < 0 ? '−' : ''}${symbolPrefix(symbol)}${digits}`;
}

/** "$1,234.50", or a dash for a figure that doesn't exist. */
export function formatMoney(cents: Cents | null, symbol: string): string {
  if (cents === null) return NO_FIGURE;
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, '0');
  return signed(
    cents,
    symbol,
    `${formatCount(Math.floor(size / 100))}.${fraction}`,
  );
}

/** At most five characters after the symbol, for calendar cells and bars: "$1235", "$12.3k". */
export function formatMoneyShort(cents: Cents, symbol: string): string {
  const whole = Math.abs(divideRounded(cents, 100));
  let digits = String(whole);
  if (whole >= 999_500) digits = `${divideRounded(whole, 100_000) / 10}M`;
  else if (whole >= 100_000) digits = `${divideRounded(whole, 1000)}k`;
  else if (whole >= 10_000) digits = `${divideRounded(whole, 100) / 10}k`;
  return signed(cents, symbol, digits);
}

/** `formatMoneyShort` for a narrow cell, where a `symbol` of several characters is omitted. */
export function formatMoneyNarrow(cents: Cents, symbol: string): string {
  return formatMoneyShort(cents, symbol.length > 1 ? '' : symbol);
}

/** "1234.50", for fields and files. */
export function formatPlain(cents: Cents): string {
  return toDecimal(cents).toFixed(2);
}
