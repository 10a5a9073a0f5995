import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { layout } from '../layout';
import { useReduceMotion, useTheme, useViewport } from '../theme';
import { space } from '../tokens';

type KeepInView = (field: TextInput | null) => void;

const KeepInViewContext = createContext<KeepInView>(() => undefined);

export function useKeepInView(): KeepInView {
  return useContext(KeepInViewContext);
}

const SHORTEST_WITH_PINNED_HEADER = 480;

/** A scrolling form that keeps its focused field in view as keypads come and go. */
export function FormScroll({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  const animated = !useReduceMotion();
  const { fontScale, type } = useTheme();
  const pinned =
    useViewport().height / fontScale >= SHORTEST_WITH_PINNED_HEADER;
  const hintRoom = type.caption.lineHeight + space.md;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const seen = useRef<{ top: number; height: number; field: TextInput | null }>(
    { top: 0, height: 0, field: null },
  );

  const keepInView = useCallback<KeepInView>(
    field => {
      seen.current.field = field;
      if (!content.current || seen.current.height === 0) return;
      field?.measureLayout(content.current, (_x, y, _width, fieldHeight) => {
        const { top, height } = seen.current;
        const wanted = Math.min(
          y - space.xs,
          Math.max(top, y + fieldHeight + hintRoom - height),
        );
        if (wanted !== top) scroller.current?.scrollTo({ y: wanted, animated });
      });
    },
    [animated, hintRoom],
  );

  return (
    <KeepInViewContext value={keepInView}>
      {pinned && header}
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          seen.current.top = event.nativeEvent.contentOffset.y;
        }}
        onLayout={event => {
          seen.current.height = event.nativeEvent.layout.height;
          if (seen.current.field?.isFocused()) keepInView(seen.current.field);
        }}
      >
        <View ref={content} collapsable={false}>
          {!pinned && header}
          <View style={[layout.column, styles.fields]}>{children}</View>
        </View>
      </ScrollView>
    </KeepInViewContext>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.field, paddingTop: 4, paddingBottom: space.field },
});
