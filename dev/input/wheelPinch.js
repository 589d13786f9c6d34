const FINGER_OFFSET = 4;
const ZOOM_PER_WHEEL_PIXEL = 0.002;
const FINGERS = [
  { pointerId: 1001, direction: -1 },
  { pointerId: 1002, direction: 1 },
];

/** Turns the mouse wheel over a photo into a two-finger pinch around the pointer. */
export function emulatePinchWithWheel() {
  // Synthetic pointers cannot be captured, so their events come from an element that ignores that.
  const eventSource = Object.assign(document.createElement('div'), {
    setPointerCapture: () => undefined,
    releasePointerCapture: () => undefined,
  });

  function handleWheel(event) {
    const surface = event.target.closest('[data-testid=photo-canvas] [data-testid=touch-surface]');
    if (!surface) return;
    event.preventDefault();

    function dispatchFingers(type, offset) {
      for (const { pointerId, direction } of FINGERS) {
        const position = { clientX: event.clientX + direction * offset, clientY: event.clientY };
        eventSource.dispatchEvent(
          new PointerEvent(type, {
            bubbles: true,
            pointerId,
            pointerType: 'touch',
            buttons: 1,
            ...position,
          }),
        );
      }
    }

    const endOffset = FINGER_OFFSET * Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    surface.append(eventSource);
    dispatchFingers('pointerdown', FINGER_OFFSET);
    dispatchFingers('pointermove', endOffset);
    dispatchFingers('pointerup', endOffset);
    eventSource.remove();
  }

  document.addEventListener('wheel', handleWheel, { passive: false });
}
