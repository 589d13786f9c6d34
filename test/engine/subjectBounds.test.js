import * as fc from 'fast-check';
import { findVisibleBounds } from '../../src/engine/subjectBounds.js';
import { drawBitmap } from '../support/bitmaps.js';
import { assertProperty } from './support/arbitraries.js';

test('findVisibleBounds returns null for colored but transparent pixels', () => {
  expect(findVisibleBounds(drawBitmap(5, 4, () => [255, 255, 255, 0]))).toBeNull();
});

test('findVisibleBounds returns the bounds of the pixels with any alpha', () => {
  const pointsArbitrary = fc.array(fc.record({ x: fc.nat(12), y: fc.nat(8) }), { minLength: 1 });
  assertProperty(pointsArbitrary, (points) => {
    const isVisible = (x, y) => points.some((point) => point.x === x && point.y === y);
    const bitmap = drawBitmap(13, 9, (x, y) => [0, 0, 0, isVisible(x, y) ? 1 : 0]);

    expect(findVisibleBounds(bitmap)).toEqual({
      left: Math.min(...points.map(({ x }) => x)),
      top: Math.min(...points.map(({ y }) => y)),
      right: Math.max(...points.map(({ x }) => x)) + 1,
      bottom: Math.max(...points.map(({ y }) => y)) + 1,
    });
  });
});
