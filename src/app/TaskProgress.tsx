import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores, useView } from '../stores/stores';
import { AppText } from '../ui/components/AppText';
import { ProgressBar } from '../ui/components/ProgressBar';
import { layout } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { space } from '../ui/tokens';

// A task that finishes sooner shows no bar, which would only flicker.
const REVEAL_DELAY_MS = 120;

function DelayedProgress({ label }: { label: string }): ReactNode {
  const { fill } = useTheme();
  const fraction = useStore(useStores().taskStore, state => state.fraction);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={[layout.column, fill.page, styles.container]}>
      <AppText variant="control">{`${label}…`}</AppText>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

export function TaskProgress(): ReactNode {
  const label = useStore(useStores().taskStore, state => state.label);
  const isHidden = useView(view => label !== null && view.editorOpen);
  return label === null || isHidden ? null : <DelayedProgress label={label} />;
}

const styles = StyleSheet.create({
  container: { gap: space.xs, paddingVertical: space.sm },
});
