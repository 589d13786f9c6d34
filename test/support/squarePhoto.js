import { drawBitmap } from './bitmaps.js';

export const WALL = [40, 90, 200, 255];
export const SQUARE = [200, 100, 50, 255];
export const ERASED = [0, 0, 0, 0];
export const WALL_POINT = { x: 2, y: 2 };

/** A 100×80 wall with a square from (30, 20) to (70, 60). */
export function drawSquarePhoto(squareColor = SQUARE) {
  return drawBitmap(100, 80, (x, y) =>
    x >= 30 && x < 70 && y >= 20 && y < 60 ? squareColor : WALL,
  );
}
