import type { Shift } from '../../core/shifts/shift';
import { useCardWidth } from '../../ui/components/Card';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

/** `day` omits the date and adds the note; `search` shows both; `dated` shows no note. */
export type ShiftRowVariant = 'dated' | 'day' | 'search';

export interface RowMetrics {
  /** True when the figures go under the text, because both don't fit side by side. */
  stacked: boolean;
  /** Width available to the right of the job dot. */
  contentWidth: number;
  baseHeight: number;
  noteHeight: number;
}

export const ROW_PADDING = 9;
const DOT_COLUMN_WIDTH = 9 + space.sm;
const MIN_UNSTACKED_WIDTH = 205;

/** Row sizes follow from the type scale, so a list can position rows without measuring them. */
export function useRowMetrics(): RowMetrics {
  const { type, fontScale } = useTheme();
  const contentWidth = useCardWidth() - DOT_COLUMN_WIDTH;
  const stacked = contentWidth / fontScale < MIN_UNSTACKED_WIDTH;
  const twoLines = type.strong.lineHeight + type.caption.lineHeight;
  const textHeight = stacked
    ? 2 * twoLines + type.caption.lineHeight
    : twoLines;
  return {
    stacked,
    contentWidth,
    baseHeight: textHeight + 2 * ROW_PADDING,
    noteHeight: type.caption.lineHeight,
  };
}

export function getVisibleNote(shift: Shift, variant: ShiftRowVariant): string {
  return variant === 'dated' ? '' : shift.note;
}
