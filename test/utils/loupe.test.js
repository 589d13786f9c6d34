import { chooseLoupeSide, getLoupeMagnification, LOUPE_RADIUS } from '../../src/utils/loupe.js';

const CANVAS_SIZE = { width: 390, height: 600 };

test.each([
  ['left', 80, 'right'],
  ['right', 310, 'left'],
])('a loupe on the %s moves away from a finger at x=%d', (side, x, expectedSide) => {
  expect(chooseLoupeSide(side, { x, y: 100 }, CANVAS_SIZE)).toBe(expectedSide);
});

test('the loupe stays on its side while the finger is far from it', () => {
  expect(chooseLoupeSide('left', { x: 80, y: 400 }, CANVAS_SIZE)).toBe('left');
});

test('the edge of the largest brush fits inside the loupe', () => {
  expect(75 * getLoupeMagnification(75)).toBeLessThan(LOUPE_RADIUS);
});
