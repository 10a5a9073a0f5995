import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { space } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const KINDS = {
  note: { color: 'soft', icon: null },
  good: { color: 'good', icon: 'check-circle-outline' },
  warning: { color: 'goldText', icon: 'alert-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  /** Nothing is drawn without text. */
  text: string | false | null | undefined;
}

/** A line of help or an error under the thing it is about. */
export function Hint({ kind = 'note', text }: Props): ReactNode {
  const { type } = useTheme();
  useAnnouncement((kind === 'error' || kind === 'warning') && text);
  if (!text) return null;
  const { color, icon } = KINDS[kind];
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={styles.hint}>
      {icon && (
        <Icon name={icon} color={color} size={type.caption.lineHeight} />
      )}
      <AppText variant="caption" color={color} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: space.xs, paddingHorizontal: 2 },
});
