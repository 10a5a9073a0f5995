import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import {
  palettes,
  typeScale,
  type ColorName,
  type Palette,
  type TextVariant,
} from './tokens';

export interface Theme {
  dark: boolean;
  fontScale: number;
  colors: Palette;
  type: Record<
    TextVariant,
    TextStyle & { fontSize: number; lineHeight: number }
  >;
  /** Ready-made styles for each colour: as text, as a background and as a border. */
  ink: Record<ColorName, TextStyle>;
  fill: Record<ColorName, ViewStyle>;
  stroke: Record<ColorName, ViewStyle>;
  /** The shadow of a control that floats over the content. */
  lifted: ViewStyle;
}

export interface Viewport {
  /** The content column inside its gutters. */
  contentWidth: number;
  height: number;
}

function styleEach<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  toStyle: (token: Token) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Token>(tokens).map(
    ([name, token]) => [name, toStyle(token)] as const,
  );
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}

/** The kit scales type itself, so that it can work out what fits at the user's text size. */
export function createTheme(dark: boolean, fontScale: number): Theme {
  const colors = dark ? palettes.dark : palettes.light;
  return {
    dark,
    fontScale,
    colors,
    type: styleEach(typeScale, ({ font, size, leading, maxScale }) => {
      const fontSize = size * Math.min(fontScale, maxScale);
      return {
        fontFamily: font,
        fontSize,
        lineHeight: Math.round(fontSize * leading),
        includeFontPadding: false,
      };
    }),
    ink: styleEach(colors, color => ({ color })),
    fill: styleEach(colors, backgroundColor => ({ backgroundColor })),
    stroke: styleEach(colors, borderColor => ({ borderColor })),
    lifted: { boxShadow: `0 4px 12px ${colors.shadow}` },
  };
}

export const ThemeContext = createContext<Theme>(createTheme(false, 1));
export const ViewportContext = createContext<Viewport>({
  contentWidth: 0,
  height: 0,
});
export const ReduceMotionContext = createContext<boolean>(false);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useViewport(): Viewport {
  return useContext(ViewportContext);
}

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}

const MIN_REGULAR_WIDTH = 260;

/** True when the text is too large, relative to the column, for side-by-side content. */
export function useIsCompact(): boolean {
  const { fontScale } = useTheme();
  return useViewport().contentWidth / fontScale < MIN_REGULAR_WIDTH;
}
