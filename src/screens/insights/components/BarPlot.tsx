import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarChart,
  type BarChartRenderBarProps,
} from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import type { CategoryAverage } from '../../../core/insights/averages';
import type { Cents } from '../../../core/money/money';
import { useTheme } from '../../../ui/theme';

/** The padding that chart-kit puts around the plot area when all axis labels are empty. */
const CHART_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };
const BAR_RADIUS = 8;
const TRANSPARENT_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
};

export interface ChartProps {
  averages: readonly CategoryAverage[];
  leaderId: string | null;
}

interface Props extends ChartProps {
  orientation: 'vertical' | 'horizontal';
  domain: [min: Cents, max: Cents];
  width: number;
  height: number;
}

/** The value range that contains 0 and every average. Never empty. */
export function getDomain(
  averages: readonly CategoryAverage[],
): [min: Cents, max: Cents] {
  const values = averages.map(category => category.average ?? 0);
  return [Math.min(0, ...values), Math.max(1, ...values)];
}

function formatEmptyLabel(): string {
  return '';
}

/** Bars that fill `width` × `height`. Callers draw labels as native text, which can wrap and scale. */
export function BarPlot({
  averages,
  leaderId,
  orientation,
  domain,
  width,
  height,
}: Props): ReactNode {
  const { colors } = useTheme();

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactNode {
    const positiveColor =
      bar.xValue === leaderId ? colors.gold : colors.chartBar;
    return (
      <Rect
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={bar.height}
        rx={radius}
        fill={bar.value < 0 ? colors.danger : positiveColor}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.viewport, { width, height }]}>
      <View style={styles.chart}>
        <BarChart
          data={averages.map(({ id, average }) => ({ id, average }))}
          xKey="id"
          yKey="average"
          orientation={orientation}
          yDomain={domain}
          width={width + CHART_PADDING.left + CHART_PADDING.right}
          height={height + CHART_PADDING.top + CHART_PADDING.bottom}
          theme={TRANSPARENT_THEME}
          barRadius={BAR_RADIUS}
          barWidthRatio={0.96}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          showYAxisLabels={false}
          formatXLabel={formatEmptyLabel}
          formatYLabel={formatEmptyLabel}
          renderBar={renderBar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  chart: {
    position: 'absolute',
    top: -CHART_PADDING.top,
    left: -CHART_PADDING.left,
  },
});
