import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type NativeMethods } from 'react-native';
import { useReduceMotion } from '../theme';
import { space } from '../tokens';

export interface ScrollAreaHandle {
  scrollToTop(): void;
  /** Scrolls the shortest distance that shows `target` and `marginBelow` points under it. */
  scrollIntoView(target: NativeMethods | null, marginBelow: number): void;
}

interface Props {
  ref: Ref<ScrollAreaHandle>;
  onResize?(): void;
  children: ReactNode;
}

export function ScrollArea({ ref, onResize, children }: Props): ReactNode {
  const animated = !useReduceMotion();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useImperativeHandle(
    ref,
    () => ({
      scrollToTop: () =>
        scrollView.current?.scrollTo({ y: 0, animated: false }),
      scrollIntoView(target, marginBelow) {
        if (!content.current || viewport.current.height === 0) return;
        target?.measureLayout(
          content.current,
          (_x, y, _width, targetHeight) => {
            const { offset, height } = viewport.current;
            const nextOffset = Math.min(
              y - space.xs,
              Math.max(offset, y + targetHeight + marginBelow - height),
            );
            if (nextOffset !== offset)
              scrollView.current?.scrollTo({ y: nextOffset, animated });
          },
        );
      },
    }),
    [animated],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        onResize?.();
      }}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
