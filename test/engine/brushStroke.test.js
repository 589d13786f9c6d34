import { createMaskEditor } from '../../src/engine/maskEditor.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';
import { assertProperty, createSceneArbitrary, createStrokeFields } from './support/arbitraries.js';
import {
  createDiscEditor,
  DISC_CENTER,
  drawStroke,
  eraseDot,
  findDifference,
  getMaskValue,
} from './support/editing.js';
import {
  composeReferenceSubject,
  getPathDistance,
  mapMask,
  paintReferenceBrush,
} from './support/references.js';

const strokeArbitrary = createSceneArbitrary(createStrokeFields);

test.each(['erase', 'fill'])('%s equals the per-pixel reference', (tool) => {
  assertProperty(strokeArbitrary, ({ points, size, ...scene }) => {
    const editor = createMaskEditor(scene);

    drawStroke(editor, points, { tool, size });

    const expectedMask = paintReferenceBrush(scene, points, { tool, size });
    expect(
      findDifference(
        composeReferenceSubject(editor).data,
        composeReferenceSubject({ ...scene, mask: expectedMask }).data,
      ),
    ).toBeNull();
  });
});

test('Fill along the same path at the same size undoes an Erase completely', () => {
  assertProperty(strokeArbitrary, ({ image, points, size }) => {
    const editor = createMaskEditor({ image });

    drawStroke(editor, points, { tool: 'erase', size });
    drawStroke(editor, points, { tool: 'fill', size });

    expect(findDifference(editor.subject.data, image.data)).toBeNull();
  });
});

test('Erase changes nothing outside the cursor ring', () => {
  const editor = createDiscEditor();

  eraseDot(editor, DISC_CENTER, 40);

  const outsideValues = mapMask(editor, (value, x, y) =>
    getPathDistance([DISC_CENTER], x, y) > 20 ? value : 255,
  );
  expect(new Set(outsideValues)).toEqual(new Set([255]));
});

test('Erase has a soft edge inside the cursor ring', () => {
  const editor = createDiscEditor();

  eraseDot(editor, DISC_CENTER, 40);

  const edgeValue = getMaskValue(editor, { x: DISC_CENTER.x + 18, y: DISC_CENTER.y });
  expect(edgeValue).toBeGreaterThan(0);
  expect(edgeValue).toBeLessThan(255);
});

test.each([0.05, 1, 30])('a touch at size %d erases the pixel under it at once', (size) => {
  const editor = createDiscEditor();

  editor.beginStroke({ x: 10, y: 20.99 }, { tool: 'erase', size });

  expect(getPixel(editor.subject, 10, 20)).toEqual([0, 0, 0, 0]);
});

test('a swipe across the image in one frame leaves no gaps', () => {
  const editor = createDiscEditor();
  const getPoint = (x) => ({ x, y: 3 + 0.7 * x });

  drawStroke(editor, [getPoint(-500), getPoint(500)], { tool: 'erase', size: 1 });

  const lineValues = Array.from({ length: 960 }, (_, step) =>
    getMaskValue(editor, getPoint(step / 10)),
  );
  expect(new Set(lineValues)).toEqual(new Set([0]));
});

test('Fill does not bring back pixels that are transparent in the working image', () => {
  const image = drawBitmap(20, 20, (x) => [200, 100, 50, x < 10 ? 0 : 255]);
  const editor = createMaskEditor({ image, mask: new Uint8Array(400) });

  drawStroke(editor, [{ x: 10, y: 10 }], { tool: 'fill', size: 2000 });

  expect(getPixel(editor.subject, 9, 10)).toEqual([0, 0, 0, 0]);
  expect(getPixel(editor.subject, 10, 10)).toEqual([200, 100, 50, 255]);
});
