import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Dimensions,
  useColorScheme,
  View,
} from 'react-native';
import { layout } from './layout';
import {
  createTheme,
  ReduceMotionContext,
  ThemeContext,
  ViewportContext,
} from './theme';
import { MAX_COLUMN_WIDTH, space } from './tokens';

interface Props {
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({ fontScale, children }: Props): ReactNode {
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(dark, fontScale), [dark, fontScale]);

  const [{ width, height }, setSize] = useState<{
    width: number;
    height: number;
  }>(() => Dimensions.get('window'));
  const viewport = useMemo(
    () => ({
      contentWidth: Math.min(width, MAX_COLUMN_WIDTH) - 2 * space.gutter,
      height,
    }),
    [width, height],
  );

  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduceMotion,
    );
    return () => listener.remove();
  }, []);

  return (
    <View
      style={[layout.fill, theme.fill.page]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <ThemeContext value={theme}>
        <ViewportContext value={viewport}>
          <ReduceMotionContext value={reduceMotion}>
            {children}
          </ReduceMotionContext>
        </ViewportContext>
      </ThemeContext>
    </View>
  );
}
