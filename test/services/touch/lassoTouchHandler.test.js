import {
  createLassoTouchHandler,
  EMPTY_LASSO,
} from '../../../src/services/touch/lassoTouchHandler.js';
import { createObservable } from '../../../src/utils/observable.js';

const VIEWPORT = { scale: 2, x: 10, y: 0 };
const TRIANGLE_TOUCHES = [
  { id: 0, x: 10, y: 0 },
  { id: 0, x: 110, y: 0 },
  { id: 0, x: 110, y: 80 },
];
const TRIANGLE_PATH = [
  { x: 0, y: 0 },
  { x: 50, y: 0 },
  { x: 50, y: 40 },
];

function traceGestures(...gestures) {
  const lasso = createObservable(EMPTY_LASSO);
  const handler = createLassoTouchHandler(lasso, VIEWPORT);
  for (const [firstTouch, ...laterTouches] of gestures) {
    handler.onStart([firstTouch]);
    laterTouches.forEach((touch) => handler.onMove([touch]));
    handler.onEnd();
  }
  return lasso.get();
}

test('lifting the finger closes the path, which is in photo pixels', () => {
  expect(traceGestures(TRIANGLE_TOUCHES)).toMatchObject({ path: TRIANGLE_PATH, isClosed: true });
});

test('a tap keeps the previous path', () => {
  const tap = [
    { id: 0, x: 50, y: 50 },
    { id: 0, x: 54, y: 53 },
  ];

  expect(traceGestures(TRIANGLE_TOUCHES, tap).path).toEqual(TRIANGLE_PATH);
});

test('a second finger adds no points', () => {
  expect(traceGestures([...TRIANGLE_TOUCHES, { id: 1, x: 0, y: 200 }]).path).toEqual(TRIANGLE_PATH);
});
