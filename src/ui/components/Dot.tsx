import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export const DOT_SIZE = 9;

/** Grey when it is given no colour. */
export const Dot = memo(function Dot({
  color,
}: {
  color: string | undefined;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { backgroundColor: color ?? colors.soft }]} />
  );
});

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: 5 },
});
