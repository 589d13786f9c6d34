import * as fc from 'fast-check';
import {
  applyPinchToCamera,
  FIT_CAMERA,
  getViewport,
  toImagePoint,
} from '../../src/utils/viewport.js';
import { assertProperty } from '../engine/support/arbitraries.js';

const imageSize = { width: 2000, height: 1000 };
const canvasSize = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

function pinchFromFit({ scale, startCenter = CENTER, center = startCenter }) {
  return applyPinchToCamera(FIT_CAMERA, { scale, startCenter, center }, { imageSize, canvasSize });
}

test('the image is fitted and centered at zoom 1', () => {
  expect(getViewport(imageSize, canvasSize)).toEqual({ scale: 0.2, x: 0, y: 200 });
});

test('a pinch keeps the image point under the fingers', () => {
  const pinchArbitrary = fc.record({
    scale: fc.double({ min: 1, max: 20, noNaN: true }),
    startCenter: fc.record({
      x: fc.integer({ min: 0, max: 400 }),
      y: fc.integer({ min: 200, max: 400 }),
    }),
  });
  assertProperty(pinchArbitrary, (pinch) => {
    const expected = toImagePoint(getViewport(imageSize, canvasSize), pinch.startCenter);

    const viewport = getViewport(imageSize, canvasSize, pinchFromFit(pinch));

    expect(toImagePoint(viewport, pinch.startCenter)).toEqual({
      x: expect.closeTo(expected.x),
      y: expect.closeTo(expected.y),
    });
  });
});

test.each([
  [0.2, 1],
  [30, 8],
])('a pinch of scale %d gives zoom %d', (scale, expectedZoom) => {
  expect(pinchFromFit({ scale }).zoom).toBe(expectedZoom);
});

test('panning stops when the image edge reaches the canvas center', () => {
  const camera = pinchFromFit({ scale: 4, center: { x: 9000, y: 9000 } });

  expect(getViewport(imageSize, canvasSize, camera)).toMatchObject(CENTER);
});
