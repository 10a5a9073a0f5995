import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { radius, space } from '../tokens';

const OVERSCROLL = 600;

/** The near-black block at the top of a screen. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  const { fill } = useTheme();
  return (
    <View style={[styles.hero, fill.hero]}>
      <View style={[styles.aboveTheTop, fill.hero]} />
      <View style={[layout.column, layout.stack]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingTop: space.field,
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  // Shows when iOS bounces the list down.
  aboveTheTop: {
    position: 'absolute',
    top: -OVERSCROLL,
    height: OVERSCROLL,
    left: 0,
    right: 0,
  },
});
