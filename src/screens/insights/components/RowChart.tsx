import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../../core/money/formatMoney';
import { countOf } from '../../../core/text/text';
import { useSymbol } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { useCardWidth } from '../../../ui/components/Card';
import { layout } from '../../../ui/layout';
import { BarPlot, getDomain, type ChartProps } from './BarPlot';

const ROW_PLOT_HEIGHT = 20;

/** Horizontal bars under their labels, for any number of categories with names of any length. */
export function RowChart({ averages, leaderId }: ChartProps): ReactNode {
  const width = useCardWidth();
  const symbol = useSymbol();
  const domain = getDomain(averages);
  return averages.map(category => (
    <View key={category.id} accessible>
      <View style={layout.spread}>
        <AppText variant="control" style={layout.shrink}>
          {category.label}
          <AppText
            variant="caption"
            color="soft"
          >{` · ${countOf(category.shiftCount, 'shift')}`}</AppText>
        </AppText>
        <AppText variant="control" tabular fitWidth={width}>
          {formatMoney(category.average, symbol)}
        </AppText>
      </View>
      <BarPlot
        averages={[category]}
        leaderId={leaderId}
        orientation="horizontal"
        domain={domain}
        width={width}
        height={ROW_PLOT_HEIGHT}
      />
    </View>
  ));
}
