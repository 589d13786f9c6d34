import * as fc from 'fast-check';
import { createMaskEditor } from '../../src/engine/maskEditor.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';
import {
  assertProperty,
  createPointArbitrary,
  createSceneArbitrary,
  intensityArbitrary,
} from './support/arbitraries.js';
import {
  createDiscEditor,
  DISC_CENTER,
  DISC_COLOR,
  drawStroke,
  eraseDot,
  findDifference,
  FORMULA_TAP,
  getMaskValue,
  runAllSlices,
  SMART_TAP,
  WALL_COLOR,
  WALL_POINT,
} from './support/editing.js';
import { applyReferenceTap, getPathDistance, mapMask } from './support/references.js';

const tapsArbitrary = createSceneArbitrary((imageSize) => ({
  taps: fc.array(
    fc.record({
      point: createPointArbitrary(imageSize, 1),
      intensity: intensityArbitrary,
      everywhere: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  ),
}));

test.each([
  ['before', () => {}],
  ['during', (editor) => editor.runSlice()],
  ['after', (editor) => runAllSlices(editor)],
])('taps %s idle preparation equal the per-pixel reference', (stage, prepareEditor) => {
  assertProperty(tapsArbitrary, ({ taps, ...scene }) => {
    const editor = createMaskEditor(scene);
    editor.finishRefinement();
    prepareEditor(editor);

    for (const { point, ...options } of taps) {
      const expectedMask = applyReferenceTap(editor, point, options);
      editor.applyMagicTap(point, { ...options, smartEdges: false });
      expect(findDifference(editor.mask, expectedMask)).toBeNull();
    }
  });
});

test.each([
  [0, 10],
  [30, 76],
  [100, 230],
])('intensity %d selects up to a color distance of exactly %d', (intensity, tolerance) => {
  const editor = createMaskEditor({ image: drawBitmap(256, 1, (x) => [0, x, 0]) });

  editor.applyMagicTap({ x: 0, y: 0 }, { ...FORMULA_TAP, intensity });

  expect(editor.mask.lastIndexOf(0)).toBe(tolerance);
});

test('a tap does not spread diagonally', () => {
  const image = drawBitmap(2, 2, (x, y) => (x === y ? WALL_COLOR : DISC_COLOR));
  const editor = createMaskEditor({ image });

  editor.applyMagicTap({ x: 0, y: 0 }, FORMULA_TAP);

  expect(Array.from(editor.mask)).toEqual([0, 255, 255, 255]);
});

test('a tap stops at the thinnest Erase line, drawn after idle preparation', () => {
  const editor = createMaskEditor({ image: drawBitmap(96, 80, () => WALL_COLOR) });
  runAllSlices(editor);
  drawStroke(
    editor,
    [
      { x: 70, y: -1 },
      { x: 20, y: 81 },
    ],
    { tool: 'erase', size: 0.05 },
  );

  editor.applyMagicTap(WALL_POINT, FORMULA_TAP);

  expect(getMaskValue(editor, { x: 5, y: 75 })).toBe(0);
  expect(getMaskValue(editor, { x: 90, y: 40 })).toBe(255);
});

test('the plain result is in the subject before any slice runs', () => {
  const editor = createDiscEditor();

  editor.applyMagicTap(WALL_POINT, SMART_TAP);

  expect(getPixel(editor.subject, 90, 70)).toEqual([0, 0, 0, 0]);
  expect(editor.getState()).toMatchObject({ isRefined: false, canUndo: true });
});

test('Smart edges changes the result only within 8 px of the boundary', () => {
  const editor = createDiscEditor();
  const formulaMask = applyReferenceTap(editor, WALL_POINT, FORMULA_TAP);
  const clearBoundary = (mask) =>
    mapMask({ image: editor.image, mask }, (value, x, y) =>
      Math.abs(getPathDistance([DISC_CENTER], x, y) - 20.5) <= 8 ? 0 : value,
    );

  editor.applyMagicTap(WALL_POINT, SMART_TAP);
  editor.finishRefinement();

  expect(findDifference(editor.mask, formulaMask)).not.toBeNull();
  expect(findDifference(clearBoundary(editor.mask), clearBoundary(formulaMask))).toBeNull();
});

test('Smart edges gives the result of the formula on flat, distinct colors', () => {
  const image = drawBitmap(64, 64, (x, y) => (x + 2 * y > 90 ? DISC_COLOR : WALL_COLOR));
  const editor = createMaskEditor({ image });
  const formulaMask = applyReferenceTap(editor, WALL_POINT, FORMULA_TAP);

  editor.applyMagicTap(WALL_POINT, SMART_TAP);
  editor.finishRefinement();

  expect(findDifference(editor.mask, formulaMask)).toBeNull();
});

describe('adjustLastTap', () => {
  function createTappedEditor(intensity) {
    const editor = createDiscEditor();
    editor.applyMagicTap(WALL_POINT, { ...SMART_TAP, intensity });
    return editor;
  }

  test('equals a single tap at the new intensity after any number of slices', () => {
    const adjustmentArbitrary = fc.tuple(intensityArbitrary, intensityArbitrary, fc.nat(30));
    assertProperty(adjustmentArbitrary, ([oldIntensity, newIntensity, sliceCount]) => {
      const expectedEditor = createTappedEditor(newIntensity);
      expectedEditor.finishRefinement();
      const editor = createTappedEditor(oldIntensity);
      for (let slice = 0; slice < sliceCount; slice++) editor.runSlice();

      editor.adjustLastTap(newIntensity);
      editor.finishRefinement();

      expect(findDifference(editor.subject.data, expectedEditor.subject.data)).toBeNull();
    });
  });

  test('stays within one undo step', () => {
    const editor = createTappedEditor(10);
    editor.finishRefinement();
    editor.adjustLastTap(80);

    editor.undo();

    expect(new Set(editor.mask)).toEqual(new Set([255]));
    expect(editor.getState().canUndo).toBe(false);
  });

  test('still applies after a tap that changes nothing', () => {
    const expectedEditor = createTappedEditor(100);
    expectedEditor.finishRefinement();
    const editor = createTappedEditor(10);
    editor.applyMagicTap(WALL_POINT, SMART_TAP);

    editor.adjustLastTap(100);
    editor.finishRefinement();

    expect(editor.getState().lastTapIntensity).toBe(100);
    expect(findDifference(editor.mask, expectedEditor.mask)).toBeNull();
  });

  test('updates lastTapIntensity', () => {
    const editor = createTappedEditor(10);

    editor.adjustLastTap(0);

    expect(editor.getState().lastTapIntensity).toBe(0);
  });

  test.each([
    ['a stroke', (editor) => eraseDot(editor, DISC_CENTER)],
    ['undo', (editor) => editor.undo()],
    ['reset', (editor) => editor.reset()],
    ['releaseLastTap', (editor) => editor.releaseLastTap()],
  ])('has no effect after %s', (action, performAction) => {
    const editor = createTappedEditor(10);
    performAction(editor);
    editor.finishRefinement();
    const expectedMask = editor.mask.slice();

    editor.adjustLastTap(100);

    expect(editor.getState().lastTapIntensity).toBeNull();
    expect(findDifference(editor.mask, expectedMask)).toBeNull();
  });
});
