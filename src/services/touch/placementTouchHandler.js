import { getFullRect } from '../../engine/rect.js';
import { findVisibleBounds } from '../../engine/subjectBounds.js';
import { getSceneSize } from '../../render/scene.js';
import { measurePinch } from '../../utils/pinch.js';
import { applyPinchToTransform } from '../../utils/placement.js';
import { getViewport, toImagePoint } from '../../utils/viewport.js';

/** Drags the subject with one finger, and also scales and rotates it with two. */
export function createPlacementTouchHandler(session, canvasSize) {
  const subject = session.state.get().cutout.getSubject();
  const visibleBounds = findVisibleBounds(subject) ?? getFullRect(subject);
  let start = null;

  function onStart(touches) {
    const scene = session.getScene();
    start = { touches, transform: scene.subjectTransform, backgroundSize: getSceneSize(scene) };
  }

  function onMove(touches) {
    const { transform, backgroundSize } = start;
    const viewport = getViewport(backgroundSize, canvasSize);
    const toScenePoint = (touch) => toImagePoint(viewport, touch);
    const pinch = measurePinch(start.touches.map(toScenePoint), touches.map(toScenePoint));
    const layout = { subjectSize: subject, backgroundSize, visibleBounds };
    session.setSubjectTransform(applyPinchToTransform(transform, pinch, layout));
  }

  return { onStart, onMove };
}
