import { createMaskEditor } from '../../src/engine/maskEditor.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';
import {
  assertProperty,
  createSceneArbitrary,
  createStrokeFields,
  intensityArbitrary,
} from './support/arbitraries.js';
import {
  createDiscEditor,
  DISC_COLOR,
  drawStroke,
  eraseDot,
  findDifference,
  getMaskValue,
  runAllSlices,
  WALL_COLOR,
} from './support/editing.js';
import { getNoise } from './support/noise.js';
import { applyReferenceMagicBrush } from './support/references.js';

const FORMULA_BRUSH = { tool: 'magicBrush', size: 20, intensity: 30, smartEdges: false };
const SMART_BRUSH = { ...FORMULA_BRUSH, smartEdges: true };
const VERTICAL_PATH = [
  { x: 35, y: 10 },
  { x: 35, y: 70 },
];

test.each([false, true])(
  'without Smart edges, a stroke equals the per-pixel reference, isPrepared=%s',
  (isPrepared) => {
    const strokeArbitrary = createSceneArbitrary((imageSize) => ({
      ...createStrokeFields(imageSize),
      intensity: intensityArbitrary,
    }));
    assertProperty(strokeArbitrary, ({ points, size, intensity, ...scene }) => {
      const editor = createMaskEditor(scene);
      if (isPrepared) runAllSlices(editor);

      drawStroke(editor, points, { ...FORMULA_BRUSH, size, intensity });

      const expectedMask = applyReferenceMagicBrush(scene, points, { size, intensity });
      expect(findDifference(editor.mask, expectedMask)).toBeNull();
    });
  },
);

test('a large brush erases up to three times its radius', () => {
  const editor = createMaskEditor({ image: drawBitmap(1300, 1, () => WALL_COLOR) });

  drawStroke(editor, [{ x: 0.5, y: 0.5 }], { ...FORMULA_BRUSH, size: 800 });

  expect(editor.mask.indexOf(255)).toBe(1201);
});

test('an erased pixel under the center line is a seed', () => {
  const editor = createDiscEditor();
  eraseDot(editor, { x: 10, y: 10 });

  drawStroke(editor, [{ x: 10, y: 10 }], FORMULA_BRUSH);

  expect(getMaskValue(editor, { x: 30, y: 10 })).toBe(0);
});

test('a transparent pixel under the center line is not a seed', () => {
  const image = drawBitmap(40, 20, (x) => [0, 0, 0, x < 15 ? 0 : 255]);
  const editor = createMaskEditor({ image });

  drawStroke(editor, [{ x: 10, y: 10 }], FORMULA_BRUSH);

  expect(getPixel(editor.subject, 16, 10)).toEqual([0, 0, 0, 255]);
});

test('without Smart edges, the whole reach is erased while the finger is down', () => {
  const editor = createDiscEditor();

  editor.beginStroke({ x: 10, y: 10 }, FORMULA_BRUSH);

  expect(getPixel(editor.subject, 38, 10)).toEqual([0, 0, 0, 0]);
});

test('with Smart edges, only the core is erased while the finger is down', () => {
  const editor = createDiscEditor();

  editor.beginStroke({ x: 10, y: 10 }, SMART_BRUSH);

  expect(getPixel(editor.subject, 13, 10)).toEqual([0, 0, 0, 0]);
  expect(getPixel(editor.subject, 14, 10)).toEqual([...WALL_COLOR, 255]);
});

test('Smart edges gives the result of the formula on flat, distinct colors', () => {
  const image = drawBitmap(96, 80, (x) => (x < 50 ? WALL_COLOR : DISC_COLOR));
  const editor = createMaskEditor({ image });
  const formulaMask = applyReferenceMagicBrush(editor, VERTICAL_PATH, FORMULA_BRUSH);

  drawStroke(editor, VERTICAL_PATH, SMART_BRUSH);

  expect(findDifference(editor.mask, formulaMask)).toBeNull();
});

test('with Smart edges, a subject within the tolerance stays visible in every slice', () => {
  const image = drawBitmap(96, 80, (x, y) =>
    (x < 50 ? [90, 120, 90] : [135, 95, 110]).map(
      (value, channel) => value + 10 * getNoise(x, y, channel),
    ),
  );
  const editor = createMaskEditor({ image });
  const subjectAlphas = new Set();
  editor.beginStroke(VERTICAL_PATH[0], SMART_BRUSH);
  editor.extendStroke([VERTICAL_PATH[1]]);
  editor.endStroke();

  runAllSlices(editor, () => subjectAlphas.add(getPixel(editor.subject, 60, 40)[3]));

  expect(subjectAlphas).toEqual(new Set([255]));
  expect(getPixel(editor.subject, 44, 40)).toEqual([0, 0, 0, 0]);
});
