import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chunked } from '../../core/lists/lists';
import {
  columnsToFit,
  computeFittingFontSize,
  estimateTextWidth,
} from '../textWidth';
import { useTheme } from '../theme';
import { space } from '../tokens';
import { AppText } from './AppText';
import { Card, useCardWidth } from './Card';
import { Divider } from './Divider';

interface Stat {
  label: string;
  value: string;
  testID?: string;
}

// A value may shrink this far before the grid gives up a column.
const SMALLEST_SHRINK = 0.86;

const Cell = memo(function Cell({
  label,
  value,
  testID,
  width,
  fontSize,
}: Stat & { width: number; fontSize: number }): ReactNode {
  return (
    <View accessible style={[styles.cell, { width }]}>
      <AppText variant="caption" color="soft">
        {label}
      </AppText>
      <AppText testID={testID} variant="strong" tabular style={{ fontSize }}>
        {value}
      </AppText>
    </View>
  );
});

/** Labelled figures in as many columns as the longest of them allows. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { type } = useTheme();
  const width = useCardWidth();
  const needs = stats.map(({ label, value }) =>
    Math.max(
      estimateTextWidth(label, type.caption) + space.xs,
      estimateTextWidth(value, type.strong) * SMALLEST_SHRINK + space.sm,
    ),
  );
  const columns = columnsToFit(stats.length, Math.max(...needs), width);
  const cellWidth = width / columns;
  const fontSize = Math.min(
    ...stats.map(({ value }) =>
      computeFittingFontSize(value, type.strong, cellWidth - space.sm),
    ),
  );
  return (
    <Card>
      {chunked(stats, columns).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            {row.map(stat => (
              <Cell
                key={stat.label}
                {...stat}
                width={cellWidth}
                fontSize={fontSize}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flexShrink: 1, gap: 1 },
});
