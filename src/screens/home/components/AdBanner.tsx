import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { AdSlot } from '../../../services/services';
import { useStores, useView } from '../../../stores/stores';
import type { TouchActivity } from '../touchActivity';

const BANNER_HEIGHT = 50;
const LOAD_TIMEOUT_MS = 2000;

interface AdRequestProps {
  Slot: AdSlot;
  onFailed(): void;
}

/** One ad load. A timeout is reported as a failure. */
function AdRequest({ Slot, onFailed }: AdRequestProps): ReactNode {
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelTimeout = useCallback(() => clearTimeout(timeout.current), []);

  // A layout effect runs before the effects of `Slot`, which may report a cached ad at once.
  useLayoutEffect(() => {
    timeout.current = setTimeout(onFailed, LOAD_TIMEOUT_MS);
    return cancelTimeout;
  }, [onFailed, cancelTimeout]);

  return (
    <View testID="ad-slot">
      <Slot onLoaded={cancelTimeout} onFailed={onFailed} />
    </View>
  );
}

interface Props {
  Slot: AdSlot;
  touchActivity: TouchActivity;
}

/** Reserves its height before the ad loads, and collapses only while the list is not being touched. */
export function AdBanner({ Slot, touchActivity }: Props): ReactNode {
  const { viewStore } = useStores();
  const hasFailed = useView(view => view.adFailed);
  const isSuspended = useView(
    view => view.editorOpen || view.pendingSaveCount > 0,
  );
  const [isCollapsed, setIsCollapsed] = useState(hasFailed);
  // Constant while no resize is pending, so an ordinary touch does not re-render the ad.
  const shouldResize = useStore(
    touchActivity,
    state => isCollapsed !== hasFailed && !state.isActive,
  );
  const handleFailed = useCallback(
    () => viewStore.setState({ adFailed: true }),
    [viewStore],
  );

  if (shouldResize) setIsCollapsed(hasFailed);
  if (isCollapsed) return null;
  return (
    <View testID="ad-space" style={styles.banner}>
      {!hasFailed && !isSuspended && (
        <AdRequest Slot={Slot} onFailed={handleFailed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, overflow: 'hidden' },
});
