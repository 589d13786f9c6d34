import { createMaskEditor } from '../../src/engine/maskEditor.js';
import { drawBitmap } from '../support/bitmaps.js';
import {
  createDiscEditor,
  DISC_CENTER,
  drawDiscPhoto,
  drawStroke,
  eraseDot,
  findDifference,
  getMaskValue,
  SMART_TAP,
  WALL_COLOR,
  WALL_POINT,
} from './support/editing.js';

test('a stroke of many frames is one undo step', () => {
  const editor = createDiscEditor();
  drawStroke(editor, [WALL_POINT, DISC_CENTER, { x: 90, y: 5 }], { tool: 'erase', size: 10 });

  editor.undo();

  expect(new Set(editor.mask)).toEqual(new Set([255]));
  expect(editor.getState()).toMatchObject({ canUndo: false, canRedo: true });
});

test('only the last 30 steps can be undone', () => {
  const editor = createDiscEditor();
  const points = Array.from({ length: 31 }, (_, index) => ({ x: 3 * index + 0.5, y: 0.5 }));
  points.forEach((point) => eraseDot(editor, point, 1));

  points.forEach(() => editor.undo());

  expect(points.filter((point) => getMaskValue(editor, point) === 0)).toEqual([points[0]]);
});

test('a new step clears the redo stack', () => {
  const editor = createDiscEditor();
  eraseDot(editor, WALL_POINT);
  editor.undo();

  eraseDot(editor, DISC_CENTER);

  expect(editor.getState().canRedo).toBe(false);
});

test.each([
  [
    'Fill on kept pixels',
    (editor) => drawStroke(editor, [{ x: 30, y: 5 }], { tool: 'fill', size: 9 }),
  ],
  ['Erase outside the image', (editor) => eraseDot(editor, { x: -50, y: 5 })],
  ['Erase on transparent pixels', (editor) => eraseDot(editor, { x: 5, y: 5 })],
  ['a tap outside the image', (editor) => editor.applyMagicTap({ x: 70, y: 5 }, SMART_TAP)],
  ['a tap on a transparent pixel', (editor) => editor.applyMagicTap({ x: 5, y: 5 }, SMART_TAP)],
])('%s adds no history', (edit, performEdit) => {
  const image = drawBitmap(40, 20, (x) => [...WALL_COLOR, x < 20 ? 0 : 255]);
  const editor = createMaskEditor({ image });

  performEdit(editor);
  editor.finishRefinement();

  expect(editor.getState()).toMatchObject({ canUndo: false, isPristine: true, revision: 0 });
  expect(new Set(editor.mask)).toEqual(new Set([255]));
});

test.each([
  ['a step', (editor) => eraseDot(editor, DISC_CENTER)],
  ['undo', (editor) => editor.undo()],
  ['redo', (editor) => editor.redo()],
  ['reset', (editor) => editor.reset()],
])('%s increments the revision', (action, performAction) => {
  const editor = createDiscEditor();
  eraseDot(editor, WALL_POINT);
  eraseDot(editor, DISC_CENTER);
  editor.undo();
  const { revision } = editor.getState();

  performAction(editor);

  expect(editor.getState().revision).toBe(revision + 1);
});

test('undo during a stroke undoes that stroke and ignores its later points', () => {
  const editor = createDiscEditor();
  editor.beginStroke(WALL_POINT, { tool: 'erase', size: 10 });

  editor.undo();
  editor.extendStroke([DISC_CENTER]);
  editor.endStroke();

  expect(new Set(editor.mask)).toEqual(new Set([255]));
});

describe('undo of a tap that is still being refined', () => {
  function createTappedEditor() {
    const editor = createDiscEditor();
    eraseDot(editor, DISC_CENTER);
    editor.applyMagicTap(WALL_POINT, SMART_TAP);
    editor.runSlice();
    editor.releaseLastTap();
    return editor;
  }

  test('restores the mask without committing the tap', () => {
    const editor = createTappedEditor();

    editor.undo();

    expect(getMaskValue(editor, WALL_POINT)).toBe(255);
    expect(editor.getState()).toMatchObject({ canUndo: true, canRedo: true, revision: 1 });
  });

  test('can be redone after the steps before it', () => {
    const expectedEditor = createTappedEditor();
    expectedEditor.finishRefinement();
    const editor = createTappedEditor();

    [editor.undo, editor.undo, editor.redo, editor.redo].forEach((traverse) => traverse());
    editor.finishRefinement();

    expect(findDifference(editor.subject.data, expectedEditor.subject.data)).toBeNull();
    expect(editor.getState()).toMatchObject({ canRedo: false, lastTapIntensity: null });
  });

  test.each([
    ['a new step', (editor) => eraseDot(editor, WALL_POINT)],
    ['reset', (editor) => editor.reset()],
  ])('cannot be redone after %s', (action, performAction) => {
    const editor = createTappedEditor();
    editor.undo();

    performAction(editor);

    expect(editor.getState().canRedo).toBe(false);
  });
});

describe('cancelStroke', () => {
  function drawCanceledStroke(editor, tool = 'erase') {
    editor.beginStroke(WALL_POINT, { tool, size: 30, intensity: 30, smartEdges: false });
    editor.extendStroke([DISC_CENTER]);
    editor.cancelStroke();
    editor.finishRefinement();
  }

  test.each(['erase', 'fill', 'magicBrush'])('restores the subject and state after %s', (tool) => {
    const editor = createDiscEditor();
    editor.applyMagicTap(WALL_POINT, SMART_TAP);
    editor.finishRefinement();
    const expectedPixels = editor.subject.data.slice();
    const expectedState = editor.getState();

    drawCanceledStroke(editor, tool);

    expect(findDifference(editor.subject.data, expectedPixels)).toBeNull();
    expect(editor.getState()).toEqual({ ...expectedState, lastTapIntensity: SMART_TAP.intensity });
  });

  test('keeps the redo stack', () => {
    const editor = createDiscEditor();
    eraseDot(editor, WALL_POINT);
    editor.undo();

    drawCanceledStroke(editor);

    expect(editor.getState()).toMatchObject({ canUndo: false, canRedo: true });
  });
});

describe('reset', () => {
  test('restores the image and clears the history, also with refinement pending', () => {
    const editor = createDiscEditor();
    eraseDot(editor, DISC_CENTER);
    editor.applyMagicTap(WALL_POINT, SMART_TAP);
    editor.runSlice();

    editor.reset();

    expect(findDifference(editor.subject.data, editor.image.data)).toBeNull();
    expect(editor.getState()).toMatchObject({ canUndo: false, canRedo: false, isPristine: true });
  });

  test('restores the mask while the first Magic Brush stroke is completing its selection', () => {
    const editor = createDiscEditor();
    editor.beginStroke(WALL_POINT, {
      tool: 'magicBrush',
      size: 30,
      intensity: 30,
      smartEdges: true,
    });
    editor.endStroke();
    editor.runSlice();

    editor.reset();

    expect(new Set(editor.mask)).toEqual(new Set([255]));
  });

  test('restores what a stored mask had erased', () => {
    const editor = createMaskEditor({ image: drawDiscPhoto(), mask: new Uint8Array(96 * 80) });

    editor.reset();

    expect(new Set(editor.mask)).toEqual(new Set([255]));
  });
});

test.each([
  [255, true],
  [254, false],
])('a stored mask whose last value is %d gives isPristine=%s', (lastValue, isPristine) => {
  const mask = new Uint8Array(96 * 80).fill(255).fill(lastValue, -1);

  expect(createMaskEditor({ image: drawDiscPhoto(), mask }).getState().isPristine).toBe(isPristine);
});
