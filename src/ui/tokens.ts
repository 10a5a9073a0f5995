import { fonts } from '../services/fonts';

const light = {
  page: '#FCF9F3',
  card: '#FFFFFF',
  well: '#F1ECE3',
  line: '#E6DED1',
  text: '#1F1A19',
  soft: '#6B605D',
  goldText: '#80611A',
  gold: '#B8943C',
  good: '#0F766E',
  danger: '#BE123C',
  main: '#0F0F0F',
  onMain: '#FFFFFF',
  hero: '#0F0F0F',
  heroWell: '#202020',
  heroKey: '#2A2A2A',
  heroLine: '#45413C',
  heroText: '#FFFFFF',
  heroSoft: '#B9B0A6',
  heroGold: '#E6C675',
  heroDanger: '#FF8095',
  onHeroGold: '#0F0F0F',
  tabOn: '#1F1A19',
  tabOff: '#80611A',
  toast: '#2A2623',
  scrim: '#00000080',
  shadow: '#00000038',
  chartBar: '#E9CF88',
  shade0: '#FAF1D9',
  shade1: '#F3E2B3',
  shade2: '#E9CF88',
  shade3: '#DCB95E',
  shade4: '#C9A23F',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F0F0F',
  card: '#1B1917',
  well: '#272421',
  line: '#35302B',
  text: '#F5F1EA',
  soft: '#ABA199',
  goldText: '#E6C675',
  good: '#5EEAD4',
  danger: '#FF8095',
  main: '#E6C675',
  onMain: '#0F0F0F',
  hero: '#1B1917',
  heroWell: '#2B2926',
  heroKey: '#353331',
  tabOn: '#E6C675',
  tabOff: '#ABA199',
  toast: '#35302B',
  scrim: '#000000B3',
  chartBar: '#765E1D',
  shade0: '#262114',
  shade1: '#382F16',
  shade2: '#4C3E18',
  shade3: '#614E1B',
  shade4: '#765E1D',
};

export const palettes = { light, dark };

/** `maxScale` stops type that is already large from outgrowing a phone at the biggest text sizes. */
export const typeScale = {
  amount: { font: fonts.serif, size: 48, leading: 1.17, maxScale: 1.2 },
  display: { font: fonts.serif, size: 35, leading: 1.2, maxScale: 1.1 },
  title: { font: fonts.serif, size: 28, leading: 1.22, maxScale: 1.25 },
  heading: { font: fonts.serif, size: 22, leading: 1.27, maxScale: 1.4 },
  figure: { font: fonts.bold, size: 24, leading: 1.25, maxScale: 1.4 },
  key: { font: fonts.medium, size: 22, leading: 1.2, maxScale: 1.3 },
  strong: { font: fonts.bold, size: 15, leading: 1.33, maxScale: 2 },
  body: { font: fonts.medium, size: 15, leading: 1.4, maxScale: 2 },
  control: { font: fonts.bold, size: 13, leading: 1.35, maxScale: 2 },
  caption: { font: fonts.medium, size: 12, leading: 1.35, maxScale: 2 },
  captionStrong: { font: fonts.bold, size: 12, leading: 1.35, maxScale: 2 },
  eyebrow: { font: fonts.bold, size: 11, leading: 1.4, maxScale: 2 },
  cell: { font: fonts.medium, size: 12, leading: 1.35, maxScale: 1.35 },
  cellStrong: { font: fonts.bold, size: 12.5, leading: 1.3, maxScale: 1.35 },
  tab: { font: fonts.bold, size: 11, leading: 1.3, maxScale: 1.35 },
} as const;

export type TextVariant = keyof typeof typeScale;

export const radius = { sm: 10, md: 14, lg: 18, hero: 24, pill: 999 } as const;
export const space = {
  xs: 6,
  sm: 10,
  md: 14,
  lg: 18,
  xl: 24,
  gutter: 16,
  field: 8,
} as const;

export const TOUCH_TARGET = 44;
export const FLOATING_BUTTON_SIZE = 52;
export const MAX_COLUMN_WIDTH = 560;
export const SHORT_SCREEN_HEIGHT = 700;
