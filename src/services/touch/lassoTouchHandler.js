import { toImagePoint } from '../../utils/viewport.js';

/** In points. Closer samples add only finger jitter. */
const MIN_POINT_SPACING = 2;
/** In points. A finger that stays this close to where it landed is tapping, not tracing. */
const TOUCH_SLOP = 8;

/** `path` is in pixels of the photo. `isRejected` is set when Apply finds it too small. */
export const EMPTY_LASSO = { path: [], isEmpty: true, isClosed: false, isRejected: false };

/**
 * Traces the first finger into the observable `lasso` and closes the path when it lifts. The
 * previous path stays until the finger moves, so a stray tap does not discard it.
 */
export function createLassoTouchHandler(lasso, viewport) {
  let trace = null;

  function onStart([touch]) {
    trace ??= { lastTouch: touch, path: [toImagePoint(viewport, touch)] };
  }

  function onMove([touch]) {
    const { lastTouch, path } = trace;
    const distance = Math.hypot(touch.x - lastTouch.x, touch.y - lastTouch.y);
    const minDistance = path.length === 1 ? TOUCH_SLOP : MIN_POINT_SPACING;
    if (touch.id !== lastTouch.id || distance < minDistance) return;
    trace = { lastTouch: touch, path: [...path, toImagePoint(viewport, touch)] };
    lasso.set({ ...EMPTY_LASSO, path: trace.path, isEmpty: false });
  }

  function onEnd() {
    if (trace.path.length > 1) lasso.merge({ isClosed: true });
    trace = null;
  }

  return { onStart, onMove, onEnd };
}
