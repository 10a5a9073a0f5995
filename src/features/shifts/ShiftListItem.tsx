import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../core/shifts/shift';
import { Divider } from '../../ui/components/Divider';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { layout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useRowMetrics, type ShiftRowVariant } from './rowMetrics';
import { ShiftRow } from './ShiftRow';

export const BORDER_WIDTH = 1;

export interface ShiftListItemProps {
  shift: Shift;
  variant: ShiftRowVariant;
  /** Set on a group's first row, which renders the heading and the top of the card. */
  title?: string;
  figure?: string;
  isLast: boolean;
}

export function useHeadingHeight(): number {
  const { type } = useTheme();
  const { stacked } = useRowMetrics();
  return (
    space.xl + type.strong.lineHeight + (stacked ? type.eyebrow.lineHeight : 0)
  );
}

/** One row of a group's card. */
export const ShiftListItem = memo(function ShiftListItem({
  shift,
  variant,
  title,
  figure,
  isLast,
}: ShiftListItemProps): ReactNode {
  const { fill, stroke } = useTheme();
  const headingHeight = useHeadingHeight();
  const isFirst = title !== undefined;
  return (
    <View style={layout.column}>
      {isFirst && (
        <View style={[styles.heading, { height: headingHeight }]}>
          <SectionLabel title={title} figure={figure} />
        </View>
      )}
      <View
        style={[
          styles.segment,
          fill.card,
          stroke.line,
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        {!isFirst && <Divider />}
        <ShiftRow shift={shift} variant={variant} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end', paddingBottom: space.field },
  segment: {
    paddingHorizontal: space.md,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
  },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
