import { chooseLoupeSide } from '../../utils/loupe.js';
import { createObservable } from '../../utils/observable.js';
import { measurePinch } from '../../utils/pinch.js';
import { applyPinchToCamera, getViewport, toImagePoint } from '../../utils/viewport.js';

/** With the offset on, the bottom of the brush is this many points above the finger. */
const OFFSET_CLEARANCE = 40;

/**
 * Turns touches on the Editor canvas into edits and moves of the observable `camera`. One finger
 * uses the tool. A second finger rolls that back, and the gesture then only zooms and pans until
 * every finger has lifted. `getContext()` returns `{ canvasSize, tool, everywhere, settings }`.
 */
export function createEditorTouchHandler({ cutout, camera, getContext }) {
  /** `{ point, loupeSide, tool, brushRadius }` in points while a tool is in use, otherwise null. */
  const cursor = createObservable(null);
  let pinchStart = null;
  let queuedPoints = [];

  function getTargetImagePoint() {
    const viewport = getViewport(cutout.size, getContext().canvasSize, camera.get());
    return { point: toImagePoint(viewport, cursor.get().point), scale: viewport.scale };
  }

  function moveCursor(touch) {
    const { canvasSize, settings, tool: selectedTool } = getContext();
    const { tool, loupeSide } = cursor.get() ?? { tool: selectedTool, loupeSide: 'left' };
    const brushRadius = tool === 'magicTap' ? 0 : settings.brushSize / 2;
    const offset = settings.offsetOn ? OFFSET_CLEARANCE + brushRadius : 0;
    const point = { x: touch.x, y: touch.y - offset };
    cursor.set({
      point,
      tool,
      brushRadius,
      loupeSide: chooseLoupeSide(loupeSide, point, canvasSize),
    });
  }

  function startTool(touch) {
    moveCursor(touch);
    const { tool, settings } = getContext();
    if (tool === 'magicTap') return;
    const { point, scale } = getTargetImagePoint();
    const { brushSize, intensity, smartEdges } = settings;
    cutout.applyEdit((editor) =>
      editor.beginStroke(point, { tool, size: brushSize / scale, intensity, smartEdges }),
    );
  }

  /** Paints the points received since the last call. Call it once per frame. */
  function flushStroke() {
    const points = queuedPoints;
    queuedPoints = [];
    if (points.length > 0) cutout.applyEdit((editor) => editor.extendStroke(points));
  }

  function finishTool() {
    flushStroke();
    if (cursor.get().tool === 'magicTap') {
      const { settings, everywhere } = getContext();
      const options = {
        intensity: settings.intensity,
        smartEdges: settings.smartEdges,
        everywhere,
      };
      cutout.applyEdit((editor) => editor.applyMagicTap(getTargetImagePoint().point, options));
    } else {
      cutout.applyEdit((editor) => editor.endStroke());
    }
    cursor.set(null);
  }

  function cancelTool() {
    queuedPoints = [];
    cutout.applyEdit((editor) => editor.cancelStroke());
    cursor.set(null);
  }

  function onStart(touches) {
    const isAutoRunning = cutout.state.get().autoStatus === 'running';
    if (touches.length === 1 && !pinchStart && !isAutoRunning) {
      startTool(touches[0]);
    } else {
      cancelTool();
      pinchStart = { touches, camera: camera.get() };
    }
  }

  function onMove(touches) {
    if (cursor.get()) {
      moveCursor(touches[0]);
      queuedPoints.push(getTargetImagePoint().point);
    } else if (touches.length > 1) {
      const pinch = measurePinch(pinchStart.touches, touches);
      const sizes = { imageSize: cutout.size, canvasSize: getContext().canvasSize };
      camera.set(applyPinchToCamera(pinchStart.camera, pinch, sizes));
    }
  }

  function onEnd({ isCancelled }) {
    if (cursor.get() && !isCancelled) finishTool();
    else cancelTool();
    pinchStart = null;
  }

  return { cursor, flushStroke, onStart, onMove, onEnd };
}
