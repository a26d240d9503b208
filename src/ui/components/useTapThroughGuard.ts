import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

let lastPress = { controlId: '', timestamp: 0, pageX: 0, pageY: 0 };

/**
 * Wraps `onPress` to ignore the second tap of a double tap when the first one moved this control
 * under the finger. Repeated taps on one control, such as a stepper, all count.
 */
export function useTapThroughGuard(
  onPress: PressableProps['onPress'],
): (event: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    // A press from a screen reader or a keyboard has no touch data.
    const { timestamp = NaN, pageX, pageY } = event?.nativeEvent ?? {};
    const isTapThrough =
      controlId !== lastPress.controlId &&
      timestamp - lastPress.timestamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP_DISTANCE;
    if (isTapThrough) return;
    lastPress = { controlId, timestamp, pageX, pageY };
    onPress?.(event);
  };
}
