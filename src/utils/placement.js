// Positions the subject on an image background. All points are in background pixels.

import { SUBJECT_SCALE_RANGE } from '../constants/limits.js';
import { clamp } from './clamp.js';
import { getFitScale } from './size.js';

/** As a fraction of the background's long side: about 6 points on a phone. */
const CENTER_SNAP_FRACTION = 0.016;
const UPRIGHT_SNAP_RADIANS = (4 * Math.PI) / 180;

function rotateAndScale({ x, y }, rotation, scale) {
  const cosine = Math.cos(rotation) * scale;
  const sine = Math.sin(rotation) * scale;
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function snapRotation(rotation) {
  const normalized = Math.atan2(Math.sin(rotation), Math.cos(rotation));
  return Math.abs(normalized) < UPRIGHT_SNAP_RADIANS ? 0 : normalized;
}

/**
 * Returns the subject transform after a drag or pinch. `visibleBounds` is the rect of the
 * subject's visible pixels; its center always stays on the background.
 */
export function applyPinchToTransform(startTransform, pinch, layout) {
  const { subjectSize, backgroundSize, visibleBounds } = layout;
  const { min, max } = SUBJECT_SCALE_RANGE;
  const scale = clamp(startTransform.scale * pinch.scale, min, max);
  const rotation = snapRotation(startTransform.rotation + pinch.rotation);

  const offsetFromTouches = rotateAndScale(
    {
      x: startTransform.x * backgroundSize.width - pinch.startCenter.x,
      y: startTransform.y * backgroundSize.height - pinch.startCenter.y,
    },
    rotation - startTransform.rotation,
    scale / startTransform.scale,
  );
  const visibleOffset = rotateAndScale(
    {
      x: (visibleBounds.left + visibleBounds.right - subjectSize.width) / 2,
      y: (visibleBounds.top + visibleBounds.bottom - subjectSize.height) / 2,
    },
    rotation,
    scale * getFitScale(subjectSize, backgroundSize),
  );
  const snapDistance = CENTER_SNAP_FRACTION * Math.max(backgroundSize.width, backgroundSize.height);

  function getCenterFraction(axis, length) {
    const center = pinch.center[axis] + offsetFromTouches[axis];
    // Snap when either the subject's frame or its visible pixels are centered.
    const snapTargets = [length / 2, length / 2 - visibleOffset[axis]];
    const snapped = snapTargets.find((target) => Math.abs(center - target) < snapDistance);
    return clamp(snapped ?? center, -visibleOffset[axis], length - visibleOffset[axis]) / length;
  }

  return {
    x: getCenterFraction('x', backgroundSize.width),
    y: getCenterFraction('y', backgroundSize.height),
    scale,
    rotation,
  };
}
