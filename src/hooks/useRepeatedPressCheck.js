import { useRef } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../utils/doubleTap.js';

/** Returns `isRepeatedPress(buttonId)`, which is true for the second tap of a double tap. */
export function useRepeatedPressCheck() {
  const lastPress = useRef({ buttonId: null, time: 0 });

  return function isRepeatedPress(buttonId) {
    const time = performance.now();
    const isRepeated =
      buttonId === lastPress.current.buttonId &&
      time - lastPress.current.time < DOUBLE_TAP_INTERVAL_MS;
    if (!isRepeated) lastPress.current = { buttonId, time };
    return isRepeated;
  };
}
