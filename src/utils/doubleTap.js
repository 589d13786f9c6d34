// A button often uncovers a canvas. The second tap of a double tap must not edit the photo there.

export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. */
const DOUBLE_TAP_DISTANCE = 24;

let lastPress = { pageX: 0, pageY: 0, time: -Infinity };

/** The `onPressOut` handler of every button. */
export function recordButtonPress({ nativeEvent: { pageX, pageY } }) {
  lastPress = { pageX, pageY, time: performance.now() };
}

/** Returns true if the gesture handler's `touch` repeats the last button press. */
export function isSecondTapOfButtonPress(touch) {
  const distance = Math.hypot(touch.absoluteX - lastPress.pageX, touch.absoluteY - lastPress.pageY);
  return (
    distance < DOUBLE_TAP_DISTANCE && performance.now() - lastPress.time < DOUBLE_TAP_INTERVAL_MS
  );
}
