// A plane is an array with one value per pixel, in row order.

// Right, down, left and up. `leftPixel` is the offset from a corner to the pixel ahead on the left.
const DIRECTIONS = [
  { x: 1, y: 0, leftPixel: { x: 0, y: -1 } },
  { x: 0, y: 1, leftPixel: { x: 0, y: 0 } },
  { x: -1, y: 0, leftPixel: { x: -1, y: 0 } },
  { x: 0, y: -1, leftPixel: { x: -1, y: -1 } },
];

export const addPoints = (first, second) => ({ x: first.x + second.x, y: first.y + second.y });

export function movePoint(point, angle, distance) {
  return addPoints(point, { x: distance * Math.cos(angle), y: distance * Math.sin(angle) });
}

/** Returns the value of the pixel that contains a point, or 0 outside the plane. */
export function readPlane(plane, { width, height }, { x, y }) {
  const isInside = x >= 0 && y >= 0 && x < width && y < height;
  return isInside ? plane[Math.floor(y) * width + Math.floor(x)] : 0;
}

/** Returns the pixel corners around the topmost connected part of a binary plane, clockwise. */
export function traceOutline(plane, size) {
  const firstIndex = plane.indexOf(1);
  const start = { x: firstIndex % size.width, y: Math.floor(firstIndex / size.width) };
  const corners = [];
  let corner = start;
  let direction = 0;
  const isLeftPixelSet = (heading) =>
    readPlane(plane, size, addPoints(corner, DIRECTIONS[heading].leftPixel));
  do {
    corners.push(corner);
    corner = addPoints(corner, DIRECTIONS[direction]);
    const rightTurn = (direction + 1) % DIRECTIONS.length;
    const leftTurn = (direction + 3) % DIRECTIONS.length;
    if (isLeftPixelSet(direction)) direction = leftTurn;
    else if (!isLeftPixelSet(rightTurn)) direction = rightTurn;
  } while (corner.x !== start.x || corner.y !== start.y);
  return corners;
}
