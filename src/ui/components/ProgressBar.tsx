import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius, type ColorName } from '../tokens';

interface Props {
  label: string;
  /** The bar stops at 0 and at 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'gold',
}: Props): ReactNode {
  const { fill } = useTheme();
  const percent = Math.floor(Math.max(0, Math.min(1, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, fill.well]}
    >
      <View style={[styles.bar, fill[color], { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
});
