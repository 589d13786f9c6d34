/**
 * Returns `trackTouches(handler, phase, changedTouches)`, which returns the number of current
 * touches. `phase` is 'down', 'move', 'up' or 'cancel'. It converts per-touch events into calls
 * that carry all current touches, oldest first:
 * - `handler.onStart(touches)` when a touch is added, or one of several is removed
 * - `handler.onMove(touches)`
 * - `handler.onEnd({ isCancelled })`, optional, when no touch remains
 */
export function createTouchTracker() {
  const touchesById = new Map();
  let handler = null;
  const getTouches = () => [...touchesById.values()];
  const storeTouch = ({ id, x, y }) => touchesById.set(id, { id, x, y });

  function updateTouches(phase, touches) {
    if (phase === 'cancel') {
      touchesById.clear();
      handler.onEnd?.({ isCancelled: true });
      return;
    }

    // An 'up' event can carry a position that no 'move' event reported.
    touches.forEach(storeTouch);
    handler.onMove(getTouches());
    if (phase === 'move') return;

    touches.forEach((touch) => touchesById.delete(touch.id));
    if (touchesById.size > 0) handler.onStart(getTouches());
    else handler.onEnd?.({ isCancelled: false });
  }

  return function trackTouches(latestHandler, phase, changedTouches) {
    // A gesture stays with the handler that received its first touch.
    if (touchesById.size === 0) handler = latestHandler;
    if (phase === 'down') {
      changedTouches.forEach(storeTouch);
      handler.onStart(getTouches());
    } else {
      const knownTouches = changedTouches.filter((touch) => touchesById.has(touch.id));
      if (knownTouches.length > 0) updateTouches(phase, knownTouches);
    }
    return touchesById.size;
  };
}
