import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { guardLastTap, isRepeatedTap, recordTap } from '../doubleTapGuard';
import { TOUCH_TARGET } from '../tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Set on a control that changes the screen, so that a double tap can't hit what appears under it. */
  guardsDoubleTap?: boolean;
}

/** The base of every control: a role, a thumb-sized target and feedback when pressed. */
export function Touchable({
  role = 'button',
  style,
  guardsDoubleTap,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (isRepeatedTap(event)) return;
    recordTap(event);
    if (guardsDoubleTap) guardLastTap();
    onPress?.(event);
  }
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
