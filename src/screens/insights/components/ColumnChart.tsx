import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatMoney,
  formatMoneyNarrow,
  NO_FIGURE,
} from '../../../core/money/formatMoney';
import type { Cents } from '../../../core/money/money';
import { countOf, formatCount, joinParts } from '../../../core/text/text';
import { useSymbol } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { useCardWidth } from '../../../ui/components/Card';
import { useTheme } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { BarPlot, getDomain, type ChartProps } from './BarPlot';

const PLOT_HEIGHT = 112;

export function ColumnChart({ averages, leaderId }: ChartProps): ReactNode {
  const { type } = useTheme();
  const width = useCardWidth();
  const symbol = useSymbol();
  const [min, max] = getDomain(averages);
  const labelWidth = width / averages.length - 2;
  const valueLabelHeight = type.cellStrong.lineHeight + 2;

  function getBarTop(average: Cents | null): number {
    return ((max - Math.max(0, average ?? 0)) / (max - min)) * PLOT_HEIGHT;
  }

  return (
    <View style={styles.columns}>
      <View style={[styles.plot, { top: valueLabelHeight }]}>
        <BarPlot
          averages={averages}
          leaderId={leaderId}
          orientation="vertical"
          domain={[min, max]}
          width={width}
          height={PLOT_HEIGHT}
        />
      </View>
      {averages.map(({ id, label, shortLabel, average, shiftCount }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={joinParts(
            [
              label,
              average !== null && formatMoney(average, symbol),
              countOf(shiftCount, 'shift'),
            ],
            ', ',
          )}
          style={styles.column}
        >
          <View
            style={{
              height: valueLabelHeight + PLOT_HEIGHT + space.xs,
              paddingTop: getBarTop(average),
            }}
          >
            <AppText variant="cellStrong" fitWidth={labelWidth}>
              {average === null
                ? NO_FIGURE
                : formatMoneyNarrow(average, symbol)}
            </AppText>
          </View>
          <AppText variant="cell" fitWidth={labelWidth}>
            {shortLabel}
          </AppText>
          <AppText variant="cell" color="soft" fitWidth={labelWidth}>
            {formatCount(shiftCount)}
          </AppText>
          <AppText variant="cell" color="soft" fitWidth={labelWidth - space.xs}>
            {shiftCount === 1 ? 'shift' : 'shifts'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  plot: { position: 'absolute', left: 0 },
  column: { flex: 1, alignItems: 'center' },
});
