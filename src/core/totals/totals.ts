import { divideRounded, type Cents } from '../money/money';
import { TICKS_PER_HOUR, toTicks } from '../shifts/hours';
import { perHour, tipsKept, wagesOf, type Shift } from '../shifts/shift';

export interface Totals {
  net: Cents;
  cashTips: Cents;
  cardTips: Cents;
  tipOut: Cents;
  wages: Cents;
  sales: Cents;
  hours: number;
  count: number;
  perHour: Cents | null;
  /** Gross tips as a percentage of sales, over only the shifts that have sales. */
  tipPercent: number | null;
}

export function totalsOf(shifts: readonly Shift[]): Totals {
  const sums = { cashTips: 0, cardTips: 0, tipOut: 0, wages: 0, sales: 0 };
  let ticks = 0;
  let tipsOnSales = 0;
  for (const shift of shifts) {
    sums.cashTips += shift.cashTips;
    sums.cardTips += shift.cardTips;
    sums.tipOut += shift.tipOut;
    sums.wages += wagesOf(shift);
    sums.sales += shift.sales;
    ticks += toTicks(shift.hours);
    if (shift.sales > 0) tipsOnSales += shift.cashTips + shift.cardTips;
  }
  const net = sums.wages + tipsKept(sums);
  const hours = ticks / TICKS_PER_HOUR;
  return {
    ...sums,
    net,
    hours,
    count: shifts.length,
    perHour: perHour(net, hours),
    tipPercent:
      sums.sales > 0
        ? divideRounded(tipsOnSales * 1000, sums.sales) / 10
        : null,
  };
}

export function getNetPerShift({ net, count }: Totals): Cents | null {
  return count > 0 ? divideRounded(net, count) : null;
}
