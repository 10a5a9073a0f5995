import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import type { Shift } from '../../core/shifts/shift';
import { Divider } from '../../ui/components/Divider';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { layout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { FLOATING_CLEARANCE } from './BrowseScreen';
import { ShiftRow, type ShiftRowStyle } from './ShiftRow';

export interface ShiftGroup {
  title: string;
  figure?: string;
  shifts: readonly Shift[];
}

interface Item {
  shift: Shift;
  look: ShiftRowStyle;
  /** Set on a group's first row, which draws the heading and the card's top. */
  title?: string;
  figure?: string;
  last: boolean;
}

const Segment = memo(function Segment({
  shift,
  look,
  title,
  figure,
  last,
}: Item): ReactNode {
  const { fill, stroke } = useTheme();
  const first = title !== undefined;
  return (
    <View style={[layout.column, first && styles.opening]}>
      {first && <SectionLabel title={title} figure={figure} />}
      <View
        style={[
          styles.segment,
          fill.card,
          stroke.line,
          first && styles.first,
          last && styles.last,
        ]}
      >
        {!first && <Divider />}
        <ShiftRow shift={shift} look={look} />
      </View>
    </View>
  );
});

const renderItem = ({ item }: ListRenderItemInfo<Item>): ReactElement => (
  <Segment {...item} />
);
// Keyed by position, so that stepping to another period rewrites the rows' text instead of rebuilding them.
const keyOf = (_: Item, index: number): string => String(index);

interface Props {
  groups: readonly ShiftGroup[];
  look?: ShiftRowStyle;
  header?: ReactElement;
}

/** Cards of shifts under their headings. Only the rows near the screen are drawn. */
export function ShiftList({
  groups,
  look = 'dated',
  header,
}: Props): ReactNode {
  const items = useMemo(
    () =>
      groups.flatMap(({ title, figure, shifts }) =>
        shifts.map((shift, index): Item => {
          const last = index === shifts.length - 1;
          return index === 0
            ? { shift, look, last, title, figure }
            : { shift, look, last };
        }),
      ),
    [groups, look],
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      initialNumToRender={7}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_CLEARANCE },
  opening: { paddingTop: space.sm, gap: space.field },
  segment: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
