import { fonts } from '../services/fonts';

interface Face {
  fontFamily?: string;
  fontSize: number;
}

// Ems of Inter Bold, rounded up, for each class of character.
const WIDTHS: [RegExp, number][] = [
  [/[\d$+−]/, 0.66],
  [/[\s.,:·'’ijlI]/, 0.29],
  [/[frt/()]/, 0.42],
  [/[mwMW%]/, 1],
  [/[a-zà-ÿ"-]/, 0.62],
  [/[A-Z€£¥]/, 0.76],
];
const SERIF_RATIO = 0.93;

const emWidthCache = new Map<string, number>();

function getEmWidth(character: string): number {
  let emWidth = emWidthCache.get(character);
  if (emWidth === undefined) {
    emWidth = WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
    emWidthCache.set(character, emWidth);
  }
  return emWidth;
}

/** An upper bound in points, so that a layout fits on its first pass without measuring. */
export function estimateTextWidth(
  text: string,
  { fontFamily, fontSize }: Face,
): number {
  let ems = 0;
  for (const character of text) ems += getEmWidth(character);
  return ems * fontSize * (fontFamily === fonts.serif ? SERIF_RATIO : 1);
}

export function computeFittingFontSize(
  text: string,
  face: Face,
  width: number,
): number {
  return Math.min(
    face.fontSize,
    Math.floor(
      (2 * face.fontSize * width) / estimateTextWidth(text || '0', face),
    ) / 2,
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

/** An upper bound on the lines that `text` needs when wrapped to `maxWidth`. */
export function estimateLineCount(
  text: string,
  face: Face,
  maxWidth: number,
): number {
  let lineCount = 0;
  let remainingWidth = -1;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(`${word} `, face);
    if (wordWidth > remainingWidth) {
      const wordLineCount = Math.ceil(wordWidth / maxWidth);
      lineCount += wordLineCount;
      remainingWidth = wordLineCount * maxWidth;
    }
    remainingWidth -= wordWidth;
  }
  return lineCount;
}
