import { createMaskEditor } from '../../../src/engine/maskEditor.js';
import { drawBitmap } from '../../support/bitmaps.js';

export const WALL_COLOR = [40, 90, 200];
export const DISC_COLOR = [230, 60, 30];
export const WALL_POINT = { x: 5, y: 5 };
export const DISC_CENTER = { x: 48, y: 40 };
export const FORMULA_TAP = { intensity: 30, everywhere: false, smartEdges: false };
export const SMART_TAP = { ...FORMULA_TAP, smartEdges: true };

/** Draws a disc of radius 20 with a blurred edge on a plain wall. */
export function drawDiscPhoto() {
  return drawBitmap(96, 80, (x, y) => {
    const distance = Math.hypot(x - DISC_CENTER.x, y - DISC_CENTER.y);
    const coverage = Math.min(Math.max((21.5 - distance) / 3, 0), 1);
    return WALL_COLOR.map((wall, channel) => wall + (DISC_COLOR[channel] - wall) * coverage);
  });
}

export function createDiscEditor() {
  return createMaskEditor({ image: drawDiscPhoto() });
}

export function drawStroke(editor, [firstPoint, ...otherPoints], options) {
  editor.beginStroke(firstPoint, options);
  otherPoints.forEach((point) => editor.extendStroke([point]));
  editor.endStroke();
  editor.finishRefinement();
}

export function eraseDot(editor, point, size = 10) {
  drawStroke(editor, [point], { tool: 'erase', size });
}

export function runAllSlices(editor, onSlice = () => {}) {
  while (editor.runSlice()) onSlice();
}

export function getMaskValue({ image, mask }, { x, y }) {
  return mask[Math.floor(y) * image.width + Math.floor(x)];
}

/** Returns the first differing element of two arrays, or null. Far faster than `toEqual`. */
export function findDifference(actual, expected) {
  for (let index = 0; index < Math.max(actual.length, expected.length); index++) {
    if (actual[index] !== expected[index]) {
      return { index, actual: actual[index], expected: expected[index] };
    }
  }
  return null;
}
