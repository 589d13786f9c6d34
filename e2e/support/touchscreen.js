// Real touch events, sent through the Chrome DevTools Protocol. A point is `[x, y]`.

/** Returns the `stepCount` evenly spaced points that follow `start` on the line to `end`. */
export function interpolatePoints(start, end, stepCount) {
  return Array.from({ length: stepCount }, (_, index) =>
    start.map((value, axis) => value + ((end[axis] - value) * (index + 1)) / stepCount),
  );
}

/** In each method, `points` has one page position per finger, and its index is the finger's id. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let isTouching = false;

  function dispatchTouches(type, points) {
    isTouching = points.length > 0;
    const touchPoints = points.map(([x, y], id) => ({ id, x, y }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Adds the fingers that are not down yet. */
  const pressFingers = (points) => dispatchTouches('touchStart', points);
  const moveFingers = (points) => dispatchTouches('touchMove', points);
  const liftFingers = () => dispatchTouches('touchEnd', []);

  function liftFinger(id, [x, y]) {
    return session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [{ id, x, y }],
    });
  }

  /** Queues both taps at once, so that a slow machine cannot separate them. */
  function doubleTapPoint(point) {
    return Promise.all([
      pressFingers([point]),
      liftFingers(),
      pressFingers([point]),
      liftFingers(),
    ]);
  }

  async function dispose() {
    if (isTouching) await liftFingers();
    await session.detach();
  }

  return { pressFingers, moveFingers, liftFingers, liftFinger, doubleTapPoint, dispose };
}
