import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';

const CLAIM_DISTANCE = 16;
const STEP_DISTANCE = 48;

/** Steps back on a swipe to the right and forward on a swipe to the left. Taps and scrolling pass through. */
export function SwipeArea({
  onStep,
  ...rest
}: ViewProps & { onStep(by: number): void }): ReactNode {
  const start = useRef({ x: 0, y: 0 });

  function travel({ nativeEvent }: GestureResponderEvent): {
    across: number;
    down: number;
  } {
    return {
      across: nativeEvent.pageX - start.current.x,
      down: nativeEvent.pageY - start.current.y,
    };
  }

  return (
    <View
      {...rest}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={event => {
        const { across, down } = travel(event);
        return Math.abs(across) > Math.max(CLAIM_DISTANCE, 2 * Math.abs(down));
      }}
      // On Android, returning true keeps an enclosing scroll view from intercepting the swipe.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderRelease={event => {
        const { across } = travel(event);
        if (Math.abs(across) >= STEP_DISTANCE) onStep(across < 0 ? 1 : -1);
      }}
    />
  );
}
