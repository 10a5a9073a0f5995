import { chunked } from '../../core/lists/lists';
import { space } from '../../ui/tokens';

interface FieldSize {
  /** Its part of a line, against the other fields on it. */
  share: number;
  needs: number;
}

/** Widths that fill each line, halving the fields on a line until every one has the room it needs. */
export function fieldWidths(
  fields: readonly FieldSize[],
  lineWidth: number,
  perLine: number = fields.length,
): number[] {
  const widths = chunked(fields, perLine).flatMap(line => {
    const perShare =
      (lineWidth - space.field * (line.length - 1)) /
      line.reduce((sum, { share }) => sum + share, 0);
    return line.map(({ share }) => Math.floor(share * perShare * 4) / 4);
  });
  const fits = fields.every(
    ({ needs }, index) => needs <= (widths[index] ?? 0),
  );
  return fits || perLine === 1
    ? widths
    : fieldWidths(fields, lineWidth, Math.ceil(perLine / 2));
}

/** The number of fields on each line, given the `widths` that `fieldWidths` returned. */
export function countFieldsPerLine(
  widths: readonly number[],
  lineWidth: number,
): number {
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  const lineCount = Math.round(totalWidth / lineWidth);
  return Math.ceil(widths.length / lineCount);
}
