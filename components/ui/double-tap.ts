import type { GestureResponderEvent } from 'react-native';

/** From one release to the next: the systems' 300 ms between two taps, and the second's length. */
const DOUBLE_TAP_MS = 400;
const FINGER_WIDTH = 36;

/** A browser's click also says what made it, and how many clicks it ends. */
type Touch = { pageX?: number; pageY?: number; pointerType?: string; detail?: number };

let last: { control: string; x: number; y: number; atMs: number } | null = null;

/**
 * Notes a press, and says whether it is the second half of a double tap that began on another
 * control: one that has since left, or changed its meaning. Only the events' own times and places
 * are compared, so nothing waits and nothing can stick. A mouse's double click is the browser's to
 * tell, and a key or a screen reader presses at no place and always counts.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent) {
  const { pageX: x, pageY: y = 0, pointerType, detail = 0 }: Touch = event?.nativeEvent ?? {};
  if (!event || !x) return false;
  const before = last;
  const repeats =
    before &&
    (pointerType === 'mouse'
      ? detail > 1
      : event.timeStamp - before.atMs < DOUBLE_TAP_MS &&
        Math.hypot(x - before.x, y - before.y) < FINGER_WIDTH);
  if (repeats && before.control !== control) return true;
  last = { control, x, y, atMs: event.timeStamp };
  return false;
}
