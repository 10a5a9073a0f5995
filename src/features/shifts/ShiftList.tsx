import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import type { Shift } from '../../core/shifts/shift';
import { FLOATING_CLEARANCE } from './BrowseScreen';
import {
  getVisibleNote,
  useRowMetrics,
  type ShiftRowVariant,
} from './rowMetrics';
import {
  BORDER_WIDTH,
  ShiftListItem,
  useHeadingHeight,
  type ShiftListItemProps,
} from './ShiftListItem';

export interface ShiftGroup {
  title: string;
  figure?: string;
  shifts: readonly Shift[];
}

interface Props {
  groups: readonly ShiftGroup[];
  variant?: ShiftRowVariant;
  header?: ReactNode;
  onScroll?(): void;
}

interface Item extends ShiftListItemProps {
  /** Distance from the end of the header. */
  offset: number;
  height: number;
}

function useItems(
  groups: readonly ShiftGroup[],
  variant: ShiftRowVariant,
): Item[] {
  const { baseHeight, noteHeight } = useRowMetrics();
  const headingHeight = useHeadingHeight();
  return useMemo(() => {
    const items: Item[] = [];
    let offset = 0;
    for (const { title, figure, shifts } of groups) {
      for (const shift of shifts) {
        const isFirst = shift === shifts[0];
        const isLast = shift === shifts[shifts.length - 1];
        const height =
          baseHeight +
          (isFirst ? headingHeight : 0) +
          (isLast ? 2 : 1) * BORDER_WIDTH +
          (getVisibleNote(shift, variant) ? noteHeight : 0);
        items.push({
          shift,
          variant,
          title: isFirst ? title : undefined,
          figure: isFirst ? figure : undefined,
          isLast,
          offset,
          height,
        });
        offset += height;
      }
    }
    return items;
  }, [groups, variant, baseHeight, noteHeight, headingHeight]);
}

function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
  return (
    <ShiftListItem
      shift={item.shift}
      variant={item.variant}
      title={item.title}
      figure={item.figure}
      isLast={item.isLast}
    />
  );
}

// Keyed by index, so that a period change updates the mounted rows instead of remounting them.
function getItemKey(_item: Item, index: number): string {
  return String(index);
}

/** A virtualized list of shift cards under their headings. */
export function ShiftList({
  groups,
  variant = 'dated',
  header,
  onScroll,
}: Props): ReactNode {
  const items = useItems(groups, variant);
  const headerHeight = useRef(0);
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemLayout={(_data, index) => ({
        index,
        length: items[index]?.height ?? 0,
        offset: headerHeight.current + (items[index]?.offset ?? 0),
      })}
      ListHeaderComponent={
        <View
          onLayout={event => {
            headerHeight.current = event.nativeEvent.layout.height;
          }}
        >
          {header}
        </View>
      }
      onScroll={onScroll}
      initialNumToRender={7}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_CLEARANCE },
});
