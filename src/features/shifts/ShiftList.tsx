import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import type { Shift } from '../../core/shifts/shift';
import { FLOATING_CLEARANCE } from './BrowseScreen';
import {
  getRowHeight,
  useRowMetrics,
  type ShiftRowVariant,
} from './rowMetrics';
import {
  BORDER_WIDTH,
  ShiftListItem,
  type ShiftListItemProps,
} from './ShiftListItem';

export interface ShiftGroup {
  title: string;
  figure?: string;
  shifts: readonly Shift[];
}

// In viewport heights. The window grows on the first scroll, so a period change renders few hidden rows.
const IDLE_WINDOW_SIZE = 1.2;
const SCROLLING_WINDOW_SIZE = 4;

interface Props {
  groups: readonly ShiftGroup[];
  variant?: ShiftRowVariant;
  header?: ReactNode;
  onScroll?(): void;
  onEndReached?(): void;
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
  const metrics = useRowMetrics();
  return useMemo(() => {
    const items: Item[] = [];
    let offset = 0;
    for (const { title, figure, shifts } of groups) {
      for (const shift of shifts) {
        const isFirst = shift === shifts[0];
        const isLast = shift === shifts[shifts.length - 1];
        const height =
          getRowHeight(shift, variant, metrics) +
          (isFirst ? metrics.headingHeight : 0) +
          (isLast ? 2 : 1) * BORDER_WIDTH;
        items.push({
          shift,
          variant,
          title: isFirst ? title : undefined,
          figure: isFirst ? figure : undefined,
          isLast,
          metrics,
          offset,
          height,
        });
        offset += height;
      }
    }
    return items;
  }, [groups, variant, metrics]);
}

function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
  return (
    <ShiftListItem
      shift={item.shift}
      variant={item.variant}
      title={item.title}
      figure={item.figure}
      isLast={item.isLast}
      metrics={item.metrics}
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
  onEndReached,
}: Props): ReactNode {
  const items = useItems(groups, variant);
  const headerHeight = useRef(0);
  const [scrolledItems, setScrolledItems] = useState<Item[]>();

  function handleScroll(): void {
    setScrolledItems(items);
    onScroll?.();
  }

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
      onScroll={handleScroll}
      onEndReached={onEndReached}
      initialNumToRender={7}
      windowSize={
        scrolledItems === items ? SCROLLING_WINDOW_SIZE : IDLE_WINDOW_SIZE
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_CLEARANCE },
});
