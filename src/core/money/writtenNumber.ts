export type DecimalMark = '.' | ',';

/** What a written number is worth under each decimal mark; null where it can't be read that way. */
export type Readings = Record<DecimalMark, number | null>;

const CURRENCY =
  '(?:[A-Z]{0,3}[$¢£¥\\u0E3F\\u20A0-\\u20BF]|USD|CAD|AUD|NZD|EUR|GBP|CHF|MXN|BRL|SEK|NOK|DKK|PLN|CZK|HUF|ZAR|INR|JPY|AED|SGD|kr\\.?|Fr\\.?|zł|Kč|Ft)';
const CURRENCY_AT_AN_END = new RegExp(
  `^([-+(]?) *${CURRENCY}|${CURRENCY} *(\\)?)$`,
  'gi',
);

const SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

function readDigits(
  digits: string,
  mark: DecimalMark,
  sign: number,
): number | null {
  const [, whole = '', fraction = ''] = SHAPES[mark].exec(digits) ?? [];
  if (!whole && !fraction) return null;
  const size = Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
  return size === 0 ? 0 : sign * size;
}

/** Reads money as people and spreadsheets write it: "$1,234.50", "1.234,50 €", "(12.00)". */
export function readWrittenNumber(written: string): Readings {
  const bare = written
    .replace(/\s/g, ' ')
    .replace(/[−–—]/g, '-')
    .trim()
    .replace(CURRENCY_AT_AN_END, '$1$2')
    .trim()
    .replace(/[.,]-+$/, '');
  // Accounting formats write zero as a dash.
  if (bare === '-') return { '.': 0, ',': 0 };
  const negative = /^-(.*)$|^\((.*)\)$|^(.*)-$/.exec(bare);
  const digits = (
    negative?.slice(1).join('') ?? bare.replace(/^\+/, '')
  ).trim();
  const sign = negative ? -1 : 1;
  return {
    '.': readDigits(digits, '.', sign),
    ',': readDigits(digits, ',', sign),
  };
}

export function isAmbiguous({ '.': dot, ',': comma }: Readings): boolean {
  return dot !== null && comma !== null && dot !== comma;
}
