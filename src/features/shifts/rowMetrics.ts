import { useMemo } from 'react';
import { NO_JOB_NAME } from '../../core/jobs/job';
import { formatMoney } from '../../core/money/formatMoney';
import type { Shift } from '../../core/shifts/shift';
import { useBook, useSymbol } from '../../stores/stores';
import { useCardWidth } from '../../ui/components/Card';
import { DOT_SIZE } from '../../ui/components/Dot';
import { estimateLineCount, estimateTextWidth } from '../../ui/textWidth';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

/** `day` omits the date and adds the note; `search` shows both; `dated` shows no note. */
export type ShiftRowVariant = 'dated' | 'day' | 'search';

export interface RowMetrics {
  /** True when the figures go under the text, because both don't fit side by side. */
  isStacked: boolean;
  /** The width to the right of the job dot. */
  contentWidth: number;
  headingHeight: number;
  baseHeight: number;
  captionHeight: number;
  /** By job id: the number of lines for the job name, or 0 if it shares the detail line. */
  nameLineCounts: ReadonlyMap<string | null, number>;
}

export const ROW_PADDING = 9;
const DOT_COLUMN_WIDTH = DOT_SIZE + space.sm;
const MIN_UNSTACKED_WIDTH = 205;
const TYPICAL_NET = 99_999;
const TYPICAL_DETAIL = ' · Dinner · 6.25 h';

/** Row sizes follow from the type scale, so a list can position rows without measuring them. */
export function useRowMetrics(): RowMetrics {
  const { type, fontScale } = useTheme();
  const jobs = useBook(book => book.jobs);
  const symbol = useSymbol();
  const contentWidth = useCardWidth() - DOT_COLUMN_WIDTH;

  return useMemo(() => {
    const isStacked = contentWidth / fontScale < MIN_UNSTACKED_WIDTH;
    const figuresWidth =
      space.sm +
      estimateTextWidth(formatMoney(TYPICAL_NET, symbol), type.strong);
    const textWidth = isStacked ? contentWidth : contentWidth - figuresWidth;
    const twoLineHeight = type.strong.lineHeight + type.caption.lineHeight;

    function countNameLines(name: string): number {
      const fitsDetailLine =
        estimateTextWidth(name + TYPICAL_DETAIL, type.caption) <= textWidth;
      return fitsDetailLine
        ? 0
        : estimateLineCount(name, type.caption, textWidth);
    }

    const namedJobs = [...jobs, { id: null, name: NO_JOB_NAME }];
    return {
      isStacked,
      contentWidth,
      headingHeight:
        space.xl +
        type.strong.lineHeight +
        (isStacked ? type.eyebrow.lineHeight : 0),
      baseHeight: (isStacked ? 2 : 1) * twoLineHeight + 2 * ROW_PADDING,
      captionHeight: type.caption.lineHeight,
      nameLineCounts: new Map(
        namedJobs.map(job => [job.id, countNameLines(job.name)]),
      ),
    };
  }, [type, fontScale, jobs, symbol, contentWidth]);
}

export function getVisibleNote(shift: Shift, variant: ShiftRowVariant): string {
  return variant === 'dated' ? '' : shift.note;
}

/** Not valid for the `day` variant, whose text wraps freely. */
export function getRowHeight(
  shift: Shift,
  variant: ShiftRowVariant,
  metrics: RowMetrics,
): number {
  const nameLineCount = metrics.nameLineCounts.get(shift.jobId) ?? 0;
  const noteLineCount = getVisibleNote(shift, variant) ? 1 : 0;
  return (
    metrics.baseHeight + (nameLineCount + noteLineCount) * metrics.captionHeight
  );
}
