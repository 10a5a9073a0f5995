import type { ReactNode } from 'react';
import { formatMoney, NO_FIGURE } from '../../../core/money/formatMoney';
import { formatHours } from '../../../core/shifts/hours';
import { formatCount } from '../../../core/text/text';
import type { Totals } from '../../../core/totals/totals';
import { useSymbol } from '../../../stores/stores';
import { StatGrid } from '../../../ui/components/StatGrid';

export function TotalsCard({ totals }: { totals: Totals }): ReactNode {
  const symbol = useSymbol();
  return (
    <StatGrid
      stats={[
        {
          label: 'Cash tips',
          value: formatMoney(totals.cashTips, symbol),
          testID: 'total-cash',
        },
        {
          label: 'Card tips',
          value: formatMoney(totals.cardTips, symbol),
          testID: 'total-card',
        },
        {
          label: 'Wages',
          value: formatMoney(totals.wages, symbol),
          testID: 'total-wages',
        },
        {
          label: 'Tip out',
          value: formatMoney(-totals.tipOut, symbol),
          testID: 'total-tip-out',
        },
        {
          label: 'Hours',
          value: formatHours(totals.hours),
          testID: 'total-hours',
        },
        {
          label: 'Per hour',
          value: formatMoney(totals.perHour, symbol),
          testID: 'total-hourly',
        },
        {
          label: 'Shifts',
          value: formatCount(totals.count),
          testID: 'total-shifts',
        },
        {
          label: 'Tips / sales',
          value:
            totals.tipPercent === null
              ? NO_FIGURE
              : `${totals.tipPercent.toFixed(1)}%`,
          testID: 'total-tip-percent',
        },
      ]}
    />
  );
}
