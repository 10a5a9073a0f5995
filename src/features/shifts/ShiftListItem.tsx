import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../ui/components/Divider';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { useTheme, useViewport } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { ShiftRow, type ShiftRowProps } from './ShiftRow';

export const BORDER_WIDTH = 1;

export interface ShiftListItemProps extends ShiftRowProps {
  /** Set on a group's first row, which renders the heading and the top of the card. */
  title?: string;
  figure?: string;
  isLast: boolean;
}

/** One row of a group's card. */
export const ShiftListItem = memo(function ShiftListItem({
  shift,
  variant,
  title,
  figure,
  isLast,
  metrics,
}: ShiftListItemProps): ReactNode {
  const { fill, stroke } = useTheme();
  const { contentWidth: width } = useViewport();
  const isFirst = title !== undefined;
  return (
    <>
      {isFirst && (
        <View
          style={[styles.heading, { width, height: metrics.headingHeight }]}
        >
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
          { width },
        ]}
      >
        {!isFirst && <Divider />}
        <ShiftRow shift={shift} variant={variant} metrics={metrics} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.field,
  },
  segment: {
    alignSelf: 'center',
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
