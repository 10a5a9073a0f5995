import { fonts } from '../services/fonts';

interface Face {
  fontFamily?: string;
  fontSize: number;
}

// Ems of Inter Bold, rounded up, for each class of character.
const WIDTHS: [RegExp, number][] = [
  [/[\d$+−]/, 0.66],
  [/[\s.,:ijlI]/, 0.29],
  [/[frt/()]/, 0.42],
  [/[mwMW%]/, 1],
  [/[a-z]/, 0.62],
  [/[A-Z€£¥]/, 0.76],
];
const SERIF_RATIO = 0.93;

/** A safe estimate, so that a layout fits on its first pass instead of measuring and jumping. */
export function textWidth(
  text: string,
  { fontFamily, fontSize }: Face,
): number {
  let ems = 0;
  for (const character of text)
    ems += WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 1;
  return ems * fontSize * (fontFamily === fonts.serif ? SERIF_RATIO : 1);
}

export function fontSizeToFit(text: string, face: Face, width: number): number {
  return Math.min(
    face.fontSize,
    Math.floor((2 * face.fontSize * width) / textWidth(text || '0', face)) / 2,
  );
}

/** The most columns that fit, evened out so that the last row isn't left nearly empty. */
export function columnsToFit(
  count: number,
  itemWidth: number,
  width: number,
): number {
  const most = Math.max(1, Math.floor(width / itemWidth));
  return Math.ceil(count / Math.ceil(count / most));
}
