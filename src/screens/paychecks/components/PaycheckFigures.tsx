import type { ReactNode } from 'react';
import { formatMoney } from '../../../core/money/formatMoney';
import { formatHours } from '../../../core/shifts/hours';
import { countOf } from '../../../core/text/text';
import type { Totals } from '../../../core/totals/totals';
import { useSymbol } from '../../../stores/stores';
import { HeroCard } from '../../../ui/components/HeroCard';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { StatGrid } from '../../../ui/components/StatGrid';

export function PaycheckFigures({ totals }: { totals: Totals }): ReactNode {
  const symbol = useSymbol();
  return (
    <>
      <HeroCard
        testID="paycheck-gross"
        eyebrow="Wages and card tips"
        figure={formatMoney(totals.wages + totals.cardTips, symbol)}
        caption={`${countOf(totals.count, 'shift')} · before tax and overtime`}
      />
      <SectionLabel title="Check against your pay stub" />
      <StatGrid
        stats={[
          { label: 'Hours', value: formatHours(totals.hours) },
          { label: 'Wages', value: formatMoney(totals.wages, symbol) },
          { label: 'Card tips', value: formatMoney(totals.cardTips, symbol) },
        ]}
      />
      <SectionLabel title="Outside the paycheck" />
      <StatGrid
        stats={[
          {
            label: 'Cash taken home',
            value: formatMoney(totals.cashTips, symbol),
          },
          { label: 'Tip out', value: formatMoney(-totals.tipOut, symbol) },
        ]}
      />
    </>
  );
}
