// Geometry of the magnifier that shows the area under the finger. All values are in points.

export const LOUPE_RADIUS = 56;
const LOUPE_MARGIN = 12;
const MAX_MAGNIFICATION = 2;
/** The loupe moves to the other corner when a point comes this close to its edge. */
const CLEARANCE = 48;

/** `side` is 'left' or 'right'. */
export function getLoupeCenter(side, canvasSize) {
  const inset = LOUPE_MARGIN + LOUPE_RADIUS;
  return { x: side === 'left' ? inset : canvasSize.width - inset, y: inset };
}

/** Keeps `currentSide` unless `point` approaches the loupe there. */
export function chooseLoupeSide(currentSide, point, canvasSize) {
  const center = getLoupeCenter(currentSide, canvasSize);
  const distance = Math.hypot(point.x - center.x, point.y - center.y);
  if (distance > LOUPE_RADIUS + CLEARANCE) return currentSide;
  return point.x < canvasSize.width / 2 ? 'right' : 'left';
}

/** Magnifies less for a large brush, so that the brush edge stays inside the loupe. */
export function getLoupeMagnification(brushRadius) {
  return Math.min(MAX_MAGNIFICATION, (0.8 * LOUPE_RADIUS) / brushRadius);
}
