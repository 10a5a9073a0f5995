import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { layout } from '../layout';
import { useTheme, useViewport } from '../theme';
import { space } from '../tokens';
import { ScrollArea, type ScrollAreaHandle } from './ScrollArea';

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
  const { fontScale, type } = useTheme();
  const pinned =
    useViewport().height / fontScale >= SHORTEST_WITH_PINNED_HEADER;
  const hintRoom = type.caption.lineHeight + space.md;
  const scrollArea = useRef<ScrollAreaHandle>(null);
  const focusedField = useRef<TextInput>(null);

  const keepInView = useCallback<KeepInView>(
    field => {
      focusedField.current = field;
      scrollArea.current?.scrollIntoView(field, hintRoom);
    },
    [hintRoom],
  );

  return (
    <KeepInViewContext value={keepInView}>
      {pinned && header}
      <ScrollArea
        ref={scrollArea}
        onResize={() => {
          if (focusedField.current?.isFocused())
            keepInView(focusedField.current);
        }}
      >
        {!pinned && header}
        <View style={[layout.column, styles.fields]}>{children}</View>
      </ScrollArea>
    </KeepInViewContext>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.field, paddingTop: 4, paddingBottom: space.field },
});
