import * as fc from 'fast-check';
import { applyPatch, createPatch } from '../../src/engine/maskPatch.js';
import { assertProperty } from './support/arbitraries.js';
import { findDifference } from './support/editing.js';

const PIXEL_COUNT = 1001;
const spans = [
  { start: 0, end: 303 },
  { start: 303, end: PIXEL_COUNT },
];

const runArbitrary = fc.record({
  value: fc.constantFrom(0, 255, 1, 254, 128),
  start: fc.nat(PIXEL_COUNT),
  length: fc.constantFrom(1, 2, 63, 64, 256, 600),
});
const maskArbitrary = fc
  .array(runArbitrary)
  .map((runs) =>
    runs.reduce(
      (mask, { value, start, length }) => mask.fill(value, start, start + length),
      new Uint8Array(PIXEL_COUNT),
    ),
  );

test.each([false, true])('applyPatch reproduces the other mask, isReversed=%s', (isReversed) => {
  assertProperty(fc.tuple(maskArbitrary, maskArbitrary), ([oldMask, newMask]) => {
    const mask = (isReversed ? newMask : oldMask).slice();

    applyPatch(mask, createPatch({ oldMask, newMask, spans }), spans, isReversed);

    expect(findDifference(mask, isReversed ? oldMask : newMask)).toBeNull();
  });
});

test('a fully erased span takes three bytes', () => {
  const oldMask = new Uint8Array(PIXEL_COUNT).fill(255);
  const newMask = new Uint8Array(PIXEL_COUNT);

  const patch = createPatch({ oldMask, newMask, spans });

  expect(patch.byteLength).toBe(3 * spans.length);
});
