import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { AdSlot, AdSlotProps } from '../src/services/services';
import { AppText } from '../src/ui/components/AppText';
import { useTheme } from '../src/ui/theme';
import { radius } from '../src/ui/tokens';
import type { Switches } from './switches';

const NORMAL_LATENCY_MS = 100;
const SLOW_LATENCY_MS = 10_000;

/** A placeholder banner whose loading is controlled by `switches.adMode`. */
export function createFakeAdSlot(switches: StoreApi<Switches>): AdSlot {
  return function FakeAdSlot({ onLoaded, onFailed }: AdSlotProps): ReactNode {
    const { fill } = useTheme();
    const adMode = useStore(switches, state => state.adMode);

    useEffect(() => {
      const latencyMs = adMode === 'slow' ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS;
      const timer = setTimeout(
        adMode === 'failing' ? onFailed : onLoaded,
        latencyMs,
      );
      return () => clearTimeout(timer);
    }, [adMode, onLoaded, onFailed]);

    if (adMode !== 'working') return null;
    return (
      <View style={[styles.banner, fill.well]}>
        <AppText variant="cell" color="soft">
          Ad placeholder
        </AppText>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
