export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 shift", "1,016 shifts". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Counts an emoji as one character, not as its two UTF-16 halves. */
export function isLongerThan(text: string, limit: number): boolean {
  return (
    text.length > limit && (text.length > limit * 2 || [...text].length > limit)
  );
}

/** Joins the parts that are there: "Bistro · Dinner · 6 h". */
export function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Lowercases `text`, and removes the differences of accents and of curly apostrophes. */
export function foldText(text: string): string {
  const lowercased = text.toLowerCase();
  // `normalize` is a native call on Hermes, so ASCII text skips it.
  if (/^[ -~]*$/.test(lowercased)) return lowercased;
  return lowercased
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}
