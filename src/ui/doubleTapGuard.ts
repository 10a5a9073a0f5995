import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

let guardedTap: { x: number; y: number; time: number } | null = null;

/** An undefined `event` disarms the guard. */
export function armDoubleTapGuard(
  event: GestureResponderEvent | undefined,
): void {
  guardedTap = event
    ? {
        x: event.nativeEvent.pageX,
        y: event.nativeEvent.pageY,
        time: Date.now(),
      }
    : null;
}

/** Whether `event` repeats the guarded tap, whichever control is now at that position. */
export function isRepeatedTap(
  event: GestureResponderEvent | undefined,
): boolean {
  if (!event || !guardedTap) return false;
  const distance = Math.hypot(
    event.nativeEvent.pageX - guardedTap.x,
    event.nativeEvent.pageY - guardedTap.y,
  );
  return (
    distance < DOUBLE_TAP_RADIUS &&
    Math.abs(Date.now() - guardedTap.time) < DOUBLE_TAP_INTERVAL_MS
  );
}
