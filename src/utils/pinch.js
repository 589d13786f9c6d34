function measureTouches([first, second = first]) {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(second.x - first.x, second.y - first.y),
    angle: Math.atan2(second.y - first.y, second.x - first.x),
  };
}

/**
 * Describes the motion of the first two touches since `startTouches`. `rotation` is clockwise, in
 * radians. A single touch gives scale 1 and rotation 0.
 */
export function measurePinch(startTouches, touches) {
  const start = measureTouches(startTouches);
  const current = measureTouches(touches);
  return {
    startCenter: start.center,
    center: current.center,
    scale: start.distance > 0 ? current.distance / start.distance : 1,
    rotation: current.angle - start.angle,
  };
}
