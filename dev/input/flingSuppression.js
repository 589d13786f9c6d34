/**
 * Stops Chromium from treating a fast drag on a canvas or a slider as a scroll fling. It would
 * discard the next tap as the touch that stops the fling.
 */
export function suppressFlings() {
  function handleTouchMove(event) {
    const isDragTarget = event.target.closest('[data-testid=touch-surface], [role=slider]');
    if (isDragTarget && event.cancelable) event.preventDefault();
  }

  document.addEventListener('touchmove', handleTouchMove, { passive: false });
}
