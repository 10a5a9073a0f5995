import { useLayoutEffect, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guardLastTap } from '../doubleTapGuard';
import { layout } from '../layout';
import { useReduceMotion, useTheme } from '../theme';
import { radius, space, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  message?: string;
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** The kit's dialog. It sits at the bottom, within reach of a thumb, and is open while it is rendered. */
export function Sheet({
  title,
  message,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactNode {
  const { fill, stroke } = useTheme();
  const insets = useSafeAreaInsets();
  // On unmount, because closing puts the screen's controls under the finger.
  useLayoutEffect(() => guardLastTap, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReduceMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[layout.fill, fill.scrim]} onAccessibilityEscape={onClose}>
        <View
          style={[layout.fill, { minHeight: insets.top + TOUCH_TARGET }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            // Keeps a browser from sending the same tap on to the screen underneath.
            event.preventDefault();
            onClose();
          }}
        />
        <View
          style={[
            layout.column,
            styles.sheet,
            fill.page,
            stroke.line,
            { paddingBottom: insets.bottom + space.xs },
          ]}
        >
          <ScrollView
            style={styles.body}
            contentContainerStyle={layout.stack}
            keyboardShouldPersistTaps="handled"
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="soft">{message}</AppText> : null}
            {children}
          </ScrollView>
          <TextButton label={closeLabel} color="text" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: space.xs,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  body: { flexGrow: 0 },
});
