import * as fc from 'fast-check';
import { getPixelWords } from '../../src/engine/bitmap.js';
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
  DISC_CENTER,
  drawDiscPhoto,
  drawStroke,
  findDifference,
  getMaskValue,
  runAllSlices,
  WALL_COLOR,
  WALL_POINT,
} from './support/editing.js';
import { composeReferenceSubject } from './support/references.js';

const STROKE_TOOLS = ['erase', 'fill', 'magicBrush'];
const SEQUENCE_RUN_COUNT = 40;

function createStepArbitrary(imageSize, tools) {
  return fc.record({
    ...createStrokeFields(imageSize),
    tool: fc.constantFrom(...tools),
    intensity: intensityArbitrary,
    everywhere: fc.boolean(),
    smartEdges: fc.boolean(),
    sliceCount: fc.nat(12),
  });
}

function drawBatchedStroke(editor, points, options) {
  editor.beginStroke(points[0], options);
  editor.extendStroke(points.slice(1));
  editor.endStroke();
}

function startStep(editor, { points, ...options }) {
  if (options.tool === 'magicTap') editor.applyMagicTap(points[0], options);
  else if (options.tool === 'auto') editor.applyAuto({ source: editor.image, cropPath: null });
  else if (STROKE_TOOLS.includes(options.tool)) drawBatchedStroke(editor, points, options);
  else editor[options.tool]();
}

function applyStep(editor, step) {
  startStep(editor, step);
  editor.finishRefinement();
}

/** Calls `predicate(editor, steps)` with a refined editor and steps that use `tools`. */
function assertSequenceProperty(tools, predicate) {
  const sequenceArbitrary = createSceneArbitrary((imageSize) => ({
    steps: fc.array(createStepArbitrary(imageSize, tools), { minLength: 2, maxLength: 6 }),
  }));
  const checkSequence = ({ steps, ...scene }) => {
    const editor = createMaskEditor(scene);
    editor.finishRefinement();
    predicate(editor, steps);
  };
  assertProperty(sequenceArbitrary, checkSequence, SEQUENCE_RUN_COUNT);
}

describe('after any sequence of edits', () => {
  const editTools = [...STROKE_TOOLS, 'magicTap', 'auto'];
  const allActions = [...editTools, 'undo', 'redo', 'reset'];

  test('the subject is the masked image, except for the color of partly kept pixels', () => {
    assertSequenceProperty(allActions, (editor, steps) => {
      const clearPartialColors = (bitmap) =>
        getPixelWords(bitmap).map((pixel, index) =>
          editor.mask[index] < 255 && pixel >>> 24 > 0 ? pixel & 0xff000000 : pixel,
        );

      steps.forEach((step) => applyStep(editor, step));

      const expectedPixels = clearPartialColors(composeReferenceSubject(editor));
      expect(findDifference(clearPartialColors(editor.subject), expectedPixels)).toBeNull();
    });
  });

  test('a reopened editor has the same subject byte for byte', () => {
    assertSequenceProperty(allActions, (editor, steps) => {
      steps.forEach((step) => applyStep(editor, step));

      const reopened = createMaskEditor({ image: editor.image, mask: editor.mask });
      reopened.finishRefinement();

      expect(findDifference(reopened.subject.data, editor.subject.data)).toBeNull();
    });
  });

  test('the dirty rects cover every changed pixel of the subject', () => {
    assertSequenceProperty(allActions, (editor, steps) => {
      const { width } = editor.image;
      const subjectPixels = getPixelWords(editor.subject);
      const drawnPixels = subjectPixels.slice();
      editor.takeDirtyRects();

      for (const step of steps) {
        applyStep(editor, step);
        for (const { left, top, right, bottom } of editor.takeDirtyRects()) {
          for (let start = top * width + left; start < bottom * width; start += width) {
            drawnPixels.set(subjectPixels.subarray(start, start + right - left), start);
          }
        }
        expect(findDifference(drawnPixels, subjectPixels)).toBeNull();
      }
    });
  });

  test('undo and redo restore each earlier subject byte for byte', () => {
    assertSequenceProperty(editTools, (editor, steps) => {
      const snapshots = [editor.subject.data.slice()];
      for (const step of steps) {
        applyStep(editor, step);
        snapshots[editor.getState().revision] = editor.subject.data.slice();
      }
      const traversals = [
        ...snapshots
          .slice(0, -1)
          .reverse()
          .map((snapshot) => ['undo', snapshot]),
        ...snapshots.slice(1).map((snapshot) => ['redo', snapshot]),
      ];

      for (const [tool, snapshot] of traversals) {
        applyStep(editor, { tool });
        expect(findDifference(editor.subject.data, snapshot)).toBeNull();
      }
    });
  });
});

test('the grouping of points into frames does not change a stroke', () => {
  assertSequenceProperty(STROKE_TOOLS, (editor, [{ points, ...options }]) => {
    const batchedEditor = createMaskEditor({ image: editor.image, mask: editor.mask });
    drawStroke(editor, points, options);

    drawBatchedStroke(batchedEditor, points, options);
    batchedEditor.finishRefinement();

    expect(findDifference(batchedEditor.mask, editor.mask)).toBeNull();
  });
});

test('starting an edit before the previous one is refined does not change the result', () => {
  assertSequenceProperty([...STROKE_TOOLS, 'magicTap', 'undo', 'redo'], (editor, steps) => {
    const interruptedEditor = createMaskEditor({ image: editor.image, mask: editor.mask });
    steps.forEach((step) => applyStep(editor, step));

    for (const step of steps) {
      for (let slice = 0; slice < step.sliceCount; slice++) interruptedEditor.runSlice();
      startStep(interruptedEditor, step);
    }
    interruptedEditor.finishRefinement();

    expect(findDifference(interruptedEditor.subject.data, editor.subject.data)).toBeNull();
  });
});

test('alpha is straight: white under mask 128 is 255,255,255,128', () => {
  const image = drawBitmap(8, 8, () => [255, 255, 255]);
  const editor = createMaskEditor({ image, mask: new Uint8Array(64).fill(128) });

  editor.finishRefinement();

  expect(getPixel(editor.subject, 4, 4)).toEqual([255, 255, 255, 128]);
});

test('a new editor has a drawable subject and no dirty rects', () => {
  assertProperty(
    createSceneArbitrary(() => ({})),
    (scene) => {
      const expectedSubject = composeReferenceSubject(scene);

      const editor = createMaskEditor(scene);

      expect(findDifference(editor.subject.data, expectedSubject.data)).toBeNull();
      expect(editor.takeDirtyRects()).toEqual([]);
    },
  );
});

test('a mask of the wrong length is rejected', () => {
  expect(() => createMaskEditor({ image: drawDiscPhoto(), mask: new Uint8Array(5) })).toThrow(
    'mask.length=5',
  );
});

test('the dirty rects of a diagonal stroke cover a small part of its bounds', () => {
  const editor = createMaskEditor({ image: drawBitmap(512, 512, () => WALL_COLOR) });

  editor.beginStroke({ x: 0, y: 0 }, { tool: 'erase', size: 10 });
  editor.extendStroke([{ x: 512, y: 512 }]);

  const dirtyArea = editor
    .takeDirtyRects()
    .reduce((area, rect) => area + (rect.right - rect.left) * (rect.bottom - rect.top), 0);
  expect(dirtyArea / 512 ** 2).toBeLessThan(0.2);
});

describe('applyAuto', () => {
  function startAuto(editor = createDiscEditor()) {
    editor.applyAuto({ source: editor.image, cropPath: null });
    return editor;
  }

  test('only queues the work', () => {
    const editor = startAuto();

    expect(editor.getState()).toMatchObject({ autoStatus: 'running', autoProgress: 0 });
    expect(editor.takeDirtyRects()).toEqual([]);
  });

  test('erases the background in one step', () => {
    const editor = startAuto();

    editor.finishRefinement();

    expect(getMaskValue(editor, WALL_POINT)).toBe(0);
    expect(getMaskValue(editor, DISC_CENTER)).toBe(255);
    expect(editor.getState()).toMatchObject({ autoStatus: 'idle', revision: 1 });
  });

  test('reports progress that rises within 0 to 1', () => {
    const editor = startAuto();
    const fractions = [];

    runAllSlices(editor, () => fractions.push(editor.getState().autoProgress));

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeGreaterThan(0.5);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });

  test('leaves the editor usable if it throws', () => {
    const editor = createDiscEditor();
    editor.applyAuto({ source: null, cropPath: [WALL_POINT, DISC_CENTER, { x: 90, y: 5 }] });

    expect(editor.finishRefinement).toThrow(TypeError);

    expect(editor.getState()).toMatchObject({ autoStatus: 'idle', isPristine: true });
  });

  test('reports noSubject and changes nothing on a plain photo', () => {
    const editor = startAuto(createMaskEditor({ image: drawBitmap(96, 80, () => WALL_COLOR) }));

    editor.finishRefinement();

    expect(editor.getState()).toMatchObject({ autoStatus: 'noSubject', isPristine: true });
  });
});
