import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TextButton } from '../components/TextButton';
import { layout } from '../layout';
import { useIsCompact, useTheme } from '../theme';
import { FLOATING_BUTTON_SIZE, radius, space } from '../tokens';
import { hideToast, type ToastContent } from './toast';
import { useToastLayout } from './toastLayout';

function ToastCard({
  title,
  message,
  failed,
  onUndo,
}: ToastContent): ReactNode {
  const { fill } = useTheme();
  const isCompact = useIsCompact();
  const besideButton = useToastLayout(state => state.besideButton);
  return (
    <View
      role={failed ? 'alert' : 'status'}
      style={[styles.card, fill.toast, besideButton && styles.besideButton]}
      onLayout={event =>
        useToastLayout.setState({ height: event.nativeEvent.layout.height })
      }
    >
      {!onUndo && (
        <Icon
          name={failed ? 'alert-circle' : 'check-circle'}
          color={failed ? 'heroDanger' : 'heroGold'}
          size={20}
        />
      )}
      <View style={styles.words}>
        <AppText
          variant={isCompact ? 'cellStrong' : 'control'}
          color="heroText"
        >
          {title}
        </AppText>
        {message ? (
          <AppText variant={isCompact ? 'cell' : 'caption'} color="heroSoft">
            {message}
          </AppText>
        ) : null}
      </View>
      {onUndo && (
        <TextButton
          guardsDoubleTap
          label="Undo"
          // The toast's pan responder would otherwise take over a touch that moves 2 points.
          cancelable={false}
          color="heroGold"
          onPress={() => {
            hideToast();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (
    <View style={[layout.column, styles.passThrough, styles.slot]}>
      {isVisible && <ToastCard {...props} />}
    </View>
  ),
};

// A slide would cross the controls below the toast, and on Android it would run on the JavaScript thread.
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

// A constant element, so that moving the host does not re-render the toast.
const TOAST = (
  <Toast
    config={CONFIG}
    type="card"
    position="bottom"
    bottomOffset={space.sm}
    avoidKeyboard={false}
    animationConfig={NO_ANIMATION}
    onShow={() => useToastLayout.setState({ shown: true })}
    onHide={() => useToastLayout.setState({ shown: false })}
  />
);

export function ToastHost(): ReactNode {
  const bottom = useToastLayout(state => state.bottom);
  return (
    <View style={[styles.host, styles.passThrough, { bottom }]}>{TOAST}</View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  passThrough: { pointerEvents: 'box-none' },
  // Keeps its height while empty, because the library re-renders whenever the height changes.
  slot: { minHeight: FLOATING_BUTTON_SIZE },
  card: {
    minHeight: FLOATING_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  besideButton: { marginRight: FLOATING_BUTTON_SIZE + space.field },
  words: { flex: 1, paddingVertical: space.field },
});
