import { formatRange } from '../dates/formatDay';
import type { DayRange } from '../dates/period';
import { formatMoney } from '../money/formatMoney';
import { tipsKept } from '../shifts/shift';
import type { Totals } from '../totals/totals';

export function formatTipReport(
  jobLabel: string,
  range: DayRange,
  totals: Totals,
  symbol: string,
): string {
  return [
    'Tip report',
    `Job: ${jobLabel}`,
    `Dates: ${formatRange(range)}`,
    `Cash tips: ${formatMoney(totals.cashTips, symbol)}`,
    `Card tips: ${formatMoney(totals.cardTips, symbol)}`,
    `Tip out: ${formatMoney(totals.tipOut, symbol)}`,
    `Tips kept: ${formatMoney(tipsKept(totals), symbol)}`,
  ].join('\n');
}
