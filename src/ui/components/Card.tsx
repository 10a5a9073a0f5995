import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme, useViewport } from '../theme';
import { radius, space } from '../tokens';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { fill, stroke } = useTheme();
  return (
    <View {...rest} style={[styles.card, fill.card, stroke.line, style]} />
  );
}

/** The width inside a card that spans the column. */
export function useCardWidth(): number {
  return useViewport().contentWidth - 2 * (space.md + 1);
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
