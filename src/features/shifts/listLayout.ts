import type { Shift } from '../../core/shifts/shift';
import {
  getRowHeight,
  type RowMetrics,
  type ShiftRowVariant,
} from './rowMetrics';
import { BORDER_WIDTH } from './ShiftListItem';

export interface ShiftGroup {
  title: string;
  figure?: string;
  shifts: readonly Shift[];
}

export interface ListLayout {
  shifts: Shift[];
  /** Row `index` spans `offsets[index]` to `offsets[index + 1]`, measured from the end of the header. */
  offsets: number[];
  groupsByFirstIndex: Map<number, ShiftGroup>;
}

/** Allocates no object per row, because a search can match the whole history. */
export function computeListLayout(
  groups: readonly ShiftGroup[],
  variant: ShiftRowVariant,
  metrics: RowMetrics,
): ListLayout {
  const shifts: Shift[] = [];
  const offsets = [0];
  const groupsByFirstIndex = new Map<number, ShiftGroup>();
  let offset = 0;
  for (const group of groups) {
    if (group.shifts.length === 0) continue;
    groupsByFirstIndex.set(shifts.length, group);
    offset += metrics.headingHeight;
    for (const shift of group.shifts) {
      offset += BORDER_WIDTH + getRowHeight(shift, variant, metrics);
      shifts.push(shift);
      offsets.push(offset);
    }
    // The last row also has the card's bottom border.
    offset += BORDER_WIDTH;
    offsets[shifts.length] = offset;
  }
  return { shifts, offsets, groupsByFirstIndex };
}
