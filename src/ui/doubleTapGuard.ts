import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

let lastTap: Tap | null = null;
let guardedTap: Tap | null = null;

// Uses the touch's own timestamp, because mounting a screen can delay the second tap's handler.
function readTap({ nativeEvent, timeStamp }: GestureResponderEvent): Tap {
  return {
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    timeMs: nativeEvent.timestamp ?? timeStamp,
  };
}

/** Disarms the guard. A press without a position (keyboard, screen reader) can't be guarded. */
export function recordTap(event: GestureResponderEvent | undefined): void {
  lastTap = event?.nativeEvent.pageX ? readTap(event) : null;
  guardedTap = null;
}

/** Call when the last tap has put another control under the finger. */
export function guardLastTap(): void {
  guardedTap = lastTap;
}

/** Whether `event` repeats the guarded tap, whichever control is now at that position. */
export function isRepeatedTap(
  event: GestureResponderEvent | undefined,
): boolean {
  if (!event || !guardedTap) return false;
  const { x, y, timeMs } = readTap(event);
  const distance = Math.hypot(x - guardedTap.x, y - guardedTap.y);
  return (
    distance < DOUBLE_TAP_RADIUS &&
    timeMs - guardedTap.timeMs < DOUBLE_TAP_INTERVAL_MS
  );
}
