/** The families that `loadFonts` must provide. */
export const fonts = {
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  serif: 'SourceSerif4-Bold',
} as const;
