import { divideRounded, toCents, toParts, type Cents } from '../money/money';

export const TIP_OUT_MODES = ['percentTips', 'percentSales', 'fixed'] as const;
export type TipOutMode = (typeof TIP_OUT_MODES)[number];

export const MAX_PERCENT = 100;

export interface TipOutRule {
  mode: TipOutMode;
  /** A percentage, or for `fixed` a decimal amount. */
  value: number;
}

export const NO_TIP_OUT: TipOutRule = { mode: 'fixed', value: 0 };

const PARTS_PER_PERCENT = 10_000;

export function tipOutFor(
  { mode, value }: TipOutRule,
  {
    cashTips,
    cardTips,
    sales,
  }: Record<'cashTips' | 'cardTips' | 'sales', Cents>,
): Cents {
  if (mode === 'fixed') return toCents(value);
  const base = mode === 'percentSales' ? sales : cashTips + cardTips;
  return divideRounded(
    base * toParts(value, PARTS_PER_PERCENT),
    100 * PARTS_PER_PERCENT,
  );
}
