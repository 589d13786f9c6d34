import { DEFAULT_SUBJECT_TRANSFORM } from '../../src/constants/defaults.js';
import { measurePinch } from '../../src/utils/pinch.js';
import { applyPinchToTransform } from '../../src/utils/placement.js';

const FULL_BOUNDS = { left: 0, top: 0, right: 100, bottom: 100 };

/** Each finger is `[startX, startY, endX, endY]` on a 1000×1000 background. */
function moveFingers(fingers, visibleBounds = FULL_BOUNDS) {
  const pinch = measurePinch(
    fingers.map(([x, y]) => ({ x, y })),
    fingers.map(([, , x, y]) => ({ x, y })),
  );
  return applyPinchToTransform(DEFAULT_SUBJECT_TRANSFORM, pinch, {
    subjectSize: { width: 100, height: 100 },
    backgroundSize: { width: 1000, height: 1000 },
    visibleBounds,
  });
}

test('one finger drags the subject', () => {
  expect(moveFingers([[100, 100, 300, 50]])).toEqual({ x: 0.7, y: 0.45, scale: 1, rotation: 0 });
});

test('two fingers scale and rotate the subject about their midpoint', () => {
  const transform = moveFingers([
    [350, 500, 400, 400],
    [450, 500, 400, 600],
  ]);

  expect(transform).toEqual({
    x: expect.closeTo(0.4),
    y: expect.closeTo(0.7),
    scale: 2,
    rotation: Math.PI / 2,
  });
});

test.each([
  [1, 0.1],
  [900, 5],
])('moving the fingers from 100 to %d apart gives scale %d', (distance, expectedScale) => {
  expect(
    moveFingers([
      [0, 0, 0, 0],
      [100, 0, distance, 0],
    ]).scale,
  ).toBe(expectedScale);
});

test('a subject near the center snaps to it', () => {
  expect(moveFingers([[500, 500, 510, 490]])).toEqual(DEFAULT_SUBJECT_TRANSFORM);
});

test('a nearly upright subject snaps upright', () => {
  expect(
    moveFingers([
      [0, 0, 0, 0],
      [100, 0, 100, 5],
    ]).rotation,
  ).toBe(0);
});

test('the center of the visible pixels cannot leave the background', () => {
  const topLeftCorner = { left: 0, top: 0, right: 20, bottom: 20 };

  expect(moveFingers([[900, 900, 0, 0]], topLeftCorner)).toMatchObject({ x: 0.4, y: 0.4 });
});
