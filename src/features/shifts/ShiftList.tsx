import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import type { Shift } from '../../core/shifts/shift';
import { FLOATING_CLEARANCE } from './BrowseScreen';
import { computeListLayout, type ShiftGroup } from './listLayout';
import { useRowMetrics, type ShiftRowVariant } from './rowMetrics';
import { ShiftListItem } from './ShiftListItem';

// In viewport heights. The window grows on the first scroll, so a period change renders few hidden rows.
const IDLE_WINDOW_SIZE = 1.2;
const SCROLLING_WINDOW_SIZE = 4;

interface Props {
  groups: readonly ShiftGroup[];
  variant?: ShiftRowVariant;
  header?: ReactNode;
  onScroll?(): void;
  ref?: Ref<FlatList<Shift>>;
}

// Keyed by index, so that a period change updates the mounted rows instead of remounting them.
function getItemKey(_shift: Shift, index: number): string {
  return String(index);
}

/** A virtualized list of shift cards under their headings. */
export function ShiftList({
  groups,
  variant = 'dated',
  header,
  onScroll,
  ref,
}: Props): ReactNode {
  const metrics = useRowMetrics();
  const { shifts, offsets, groupsByFirstIndex } = useMemo(
    () => computeListLayout(groups, variant, metrics),
    [groups, variant, metrics],
  );
  const headerHeight = useRef(0);
  const [scrolledShifts, setScrolledShifts] = useState<Shift[]>();

  function handleScroll(): void {
    setScrolledShifts(shifts);
    onScroll?.();
  }

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<Shift>): ReactElement {
    const startingGroup = groupsByFirstIndex.get(index);
    return (
      <ShiftListItem
        shift={item}
        variant={variant}
        title={startingGroup?.title}
        figure={startingGroup?.figure}
        isLast={
          index === shifts.length - 1 || groupsByFirstIndex.has(index + 1)
        }
        metrics={metrics}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      data={shifts}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemLayout={(_data, index) => {
        const top = offsets[index] ?? 0;
        const bottom = offsets[index + 1] ?? top;
        return {
          index,
          length: bottom - top,
          offset: headerHeight.current + top,
        };
      }}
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
      initialNumToRender={7}
      windowSize={
        scrolledShifts === shifts ? SCROLLING_WINDOW_SIZE : IDLE_WINDOW_SIZE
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
