import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { useToastLayout } from '../toast/toastLayout';
import { FLOATING_BUTTON_SIZE, radius, space } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

const LARGEST_SCALE_WITH_LABEL = 1.4;

/** Shrinks to its icon to make room for a toast beside it. */
export function FloatingButton({ icon, label, onPress }: Props): ReactNode {
  const { fill, lifted, fontScale } = useTheme();
  const labelled =
    !useToastLayout(state => state.shown) &&
    fontScale <= LARGEST_SCALE_WITH_LABEL;
  return (
    <Touchable
      guardsDoubleTap
      aria-label={label}
      onPress={onPress}
      style={[styles.button, fill.main, lifted]}
    >
      <Icon name={icon} color="onMain" />
      {labelled && (
        <AppText variant="strong" color="onMain" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: FLOATING_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  label: { marginHorizontal: space.xs },
});
