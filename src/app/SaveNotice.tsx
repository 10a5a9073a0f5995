import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../stores/stores';
import { AppText } from '../ui/components/AppText';
import { TextButton } from '../ui/components/TextButton';
import { layout } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { space } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';

const WORDS =
  'Not saved yet. Keep the app open and free some space on this phone.';

/** Stays on every screen for as long as a change is only in memory. */
export function SaveNotice(): ReactNode {
  const { bookStore } = useStores();
  const { fill } = useTheme();
  const failed = useStore(bookStore, state => state.writeFailed);
  useAnnouncement(failed && WORDS);
  if (!failed) return null;
  return (
    <View role="alert" style={fill.danger}>
      <View style={[layout.column, layout.row, styles.notice]}>
        <AppText variant="cellStrong" color="onMain" style={layout.fill}>
          {WORDS}
        </AppText>
        <TextButton label="Retry" color="onMain" onPress={bookStore.flush} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.xs } });
