import type { Cents } from '../money/money';
import { hoursBetween } from '../shifts/hours';
import type { ColumnKinds } from './columnKinds';
import type { HeaderKind } from './matchHeader';
import { parseMoney } from './parseMoney';
import { getCellValue, type TableRow } from './parseTable';
import { parseDuration, parseTime } from './parseTime';

/** One row's figures, in cents except for `hours`. */
export interface PaySample {
  /** The value in the column being classified. */
  value: Cents;
  /** The values in the other pay columns. */
  otherValues: Cents[];
  hours: number;
  tips: Cents;
  tipOut: Cents;
  total: Cents | null;
}

export function collectPaySamples(
  rows: TableRow[],
  kinds: ColumnKinds,
  payIndex: number,
): PaySample[] {
  const samples = rows.map(row => {
    const getTexts = (...expectedKinds: HeaderKind[]): string[] =>
      kinds.flatMap((kind, index) =>
        kind && index !== payIndex && expectedKinds.includes(kind)
          ? getCellValue(row, index)
          : [],
      );
    const getAmounts = (...expectedKinds: HeaderKind[]): Cents[] =>
      getTexts(...expectedKinds).map(text => parseMoney(text, '.') ?? 0);
    const sumAmounts = (...expectedKinds: HeaderKind[]): Cents =>
      getAmounts(...expectedKinds).reduce((sum, cents) => sum + cents, 0);
    const start = parseTime(getTexts('startTime').join());
    const end = parseTime(getTexts('endTime').join());
    return {
      value: parseMoney(getCellValue(row, payIndex), '.') ?? 0,
      otherValues: getAmounts('pay'),
      hours:
        parseDuration(getTexts('hours').join()) ??
        (start && end ? hoursBetween(start, end) : 0),
      tips:
        sumAmounts('totalTips') ||
        sumAmounts('cashTips', 'cardTips') ||
        sumAmounts('tips'),
      tipOut: Math.abs(sumAmounts('tipOut')),
      total: sumAmounts('total') || null,
    };
  });
  return samples.filter(sample => sample.value > 0 && sample.hours > 0);
}
