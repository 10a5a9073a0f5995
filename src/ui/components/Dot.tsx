import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export const DOT_SIZE = 9;

interface Props {
  color: string | undefined;
  /** A smaller dot with an outline, which stays visible on a shaded background. */
  isOutlined?: boolean;
}

/** Grey when it is given no colour. */
export const Dot = memo(function Dot({ color, isOutlined }: Props): ReactNode {
  const { colors, stroke } = useTheme();
  return (
    <View
      style={[
        isOutlined ? [styles.outlined, stroke.card] : styles.dot,
        { backgroundColor: color ?? colors.soft },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: 5 },
  outlined: { width: 7, height: 7, borderRadius: 4, borderWidth: 1 },
});
