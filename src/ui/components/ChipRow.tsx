import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { space } from '../tokens';

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow(
  props: ViewProps & { ref?: Ref<ScrollView> },
): ReactNode {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.xs, paddingHorizontal: space.gutter },
});
