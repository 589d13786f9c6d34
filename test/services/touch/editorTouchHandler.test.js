import { DEFAULT_EDITOR_SETTINGS } from '../../../src/constants/defaults.js';
import { createCutout } from '../../../src/services/session/cutout.js';
import { createEditorTouchHandler } from '../../../src/services/touch/editorTouchHandler.js';
import { createObservable } from '../../../src/utils/observable.js';
import { createTouchTracker } from '../../../src/utils/touchTracker.js';
import { FIT_CAMERA } from '../../../src/utils/viewport.js';
import { rethrowError } from '../../support/sessionHarness.js';
import { drawSquarePhoto } from '../../support/squarePhoto.js';

jest.useFakeTimers();

/** The 100×80 photo fills the 200×160 canvas at 2 points per pixel. */
function createEditor({ tool = 'erase', settings, zoom = 1 } = {}) {
  const cutout = createCutout({ image: drawSquarePhoto(), onError: rethrowError });
  const camera = createObservable({ ...FIT_CAMERA, zoom });
  const context = {
    canvasSize: { width: 200, height: 160 },
    tool,
    everywhere: false,
    settings: { ...DEFAULT_EDITOR_SETTINGS, ...settings },
  };
  const handler = createEditorTouchHandler({ cutout, camera, getContext: () => context });
  const trackTouches = createTouchTracker();
  const sendTouch = (phase, id, x, y) => trackTouches(handler, phase, [{ id, x, y }]);
  const getMaskValue = (x, y) => cutout.getMask()[y * 100 + x];
  return { cutout, camera, sendTouch, getMaskValue };
}

test('the brush size in image pixels is its size in points divided by the scale', () => {
  const { sendTouch, getMaskValue } = createEditor({ zoom: 2 });

  sendTouch('down', 0, 100, 80);

  // 40 points at 4 points per pixel is a radius of 5 pixels around (50, 40).
  expect([getMaskValue(52, 40), getMaskValue(56, 40)]).toEqual([0, 255]);
});

test('a stroke reaches the position at which the finger lifts', () => {
  const { sendTouch, getMaskValue } = createEditor();

  sendTouch('down', 0, 20, 80);
  sendTouch('up', 0, 180, 80);

  expect(getMaskValue(90, 40)).toBe(0);
});

test('with the offset on, the brush paints above the finger', () => {
  const { sendTouch, getMaskValue } = createEditor({ settings: { offsetOn: true } });

  sendTouch('down', 0, 100, 140);

  expect([getMaskValue(50, 40), getMaskValue(50, 70)]).toEqual([0, 255]);
});

test('Magic Tap applies where the finger lifts', () => {
  const { sendTouch, getMaskValue } = createEditor({ tool: 'magicTap' });

  sendTouch('down', 0, 100, 80);
  sendTouch('up', 0, 10, 10);

  expect([getMaskValue(0, 0), getMaskValue(50, 40)]).toEqual([0, 255]);
});

test.each(['erase', 'magicTap', 'magicBrush'])('a late second finger rolls back %s', (tool) => {
  const { cutout, sendTouch } = createEditor({ tool });

  sendTouch('down', 0, 20, 80);
  sendTouch('move', 0, 40, 80);
  sendTouch('down', 1, 150, 80);
  sendTouch('up', 1, 170, 80);
  sendTouch('up', 0, 10, 10);

  expect(cutout.getMask().every((value) => value === 255)).toBe(true);
  expect(cutout.state.get().canUndo).toBe(false);
});

test('a touch that the system cancels leaves no mark', () => {
  const { sendTouch, getMaskValue } = createEditor();

  sendTouch('down', 0, 100, 80);
  sendTouch('cancel', 0, 100, 80);

  expect(getMaskValue(50, 40)).toBe(255);
});

test('the finger that remains after a pinch does not move the camera', () => {
  const { camera, sendTouch } = createEditor();
  sendTouch('down', 0, 80, 80);
  sendTouch('down', 1, 120, 80);
  sendTouch('move', 0, 40, 80);
  sendTouch('up', 1, 160, 80);

  sendTouch('move', 0, 10, 10);

  expect(camera.get()).toEqual({ zoom: 3, panX: 0, panY: 0 });
});
