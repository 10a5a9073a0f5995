import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { computeFittingFontSize } from '../textWidth';
import { useTheme } from '../theme';
import type { ColorName, TextVariant } from '../tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  tabular?: boolean;
  /** Shrinks the text to fit this width on one line, for amounts, which are never cut or wrapped. */
  fitWidth?: number;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  fitWidth,
  style,
  ...rest
}: Props): ReactNode {
  const { type, ink } = useTheme();
  const face = type[variant];
  const fontSize =
    fitWidth !== undefined && typeof rest.children === 'string'
      ? computeFittingFontSize(rest.children, face, fitWidth)
      : face.fontSize;
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[
        face,
        ink[color],
        variant === 'eyebrow' && styles.eyebrow,
        align && styles[align],
        tabular && styles.tabular,
        fontSize < face.fontSize && { fontSize },
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.7 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
