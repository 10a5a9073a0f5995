import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useView } from '../../stores/stores';

/** Calls `scrollToTop` after each `viewStore.resetScroll()`, as soon as the screen is focused. */
export function useScrollReset(scrollToTop: () => void): void {
  const requestCount = useView(view => view.scrollResetCount);
  const handledCount = useRef(requestCount);
  useFocusEffect(
    useCallback(() => {
      if (handledCount.current === requestCount) return;
      handledCount.current = requestCount;
      scrollToTop();
    }, [requestCount, scrollToTop]),
  );
}
