import { countStepsToFrame, poolPairValues, stepWithinImage } from './boundaryPairs.js';
import { getSquaredDistance } from './pixelColors.js';

// Each side of a boundary pair is probed this many pixels away, along the pair's row or column.
const NEAR_STEPS = 3;
const FAR_STEPS = 7;

// The largest color change between a side's two probes, as a share of the contrast across the edge.
const MAX_SELECTED_DRIFT = 0.07;
const MAX_KEPT_DRIFT = 0.2;

// A fainter boundary is no edge of the photo. It needs the full band only if it may belong to a
// speck, which is at most this wide.
const MIN_SHARP_CONTRAST = 16;
const MAX_SPECK_WIDTH = 16;

// Even on a sharp edge, a row or column that crosses it at a shallow angle fails the test.
const MIN_SHARP_PAIR_SHARE = 0.6;

function isSharpPair(scene, selectedIndex, keptIndex) {
  const { pixels, mask } = scene;
  const step = keptIndex - selectedIndex;
  if (countStepsToFrame(scene, keptIndex, step) < FAR_STEPS) return false;
  if (countStepsToFrame(scene, selectedIndex, -step) < FAR_STEPS) return false;
  if (mask[keptIndex + NEAR_STEPS * step] === 0) return false;
  const selected = pixels[selectedIndex - NEAR_STEPS * step];
  const kept = pixels[keptIndex + NEAR_STEPS * step];
  const squaredContrast = getSquaredDistance(selected, kept);
  if (squaredContrast < MIN_SHARP_CONTRAST * MIN_SHARP_CONTRAST) {
    return mask[stepWithinImage(scene, keptIndex, step, MAX_SPECK_WIDTH)] !== 0;
  }
  const selectedDrift = getSquaredDistance(selected, pixels[selectedIndex - FAR_STEPS * step]);
  if (selectedDrift >= MAX_SELECTED_DRIFT * MAX_SELECTED_DRIFT * squaredContrast) return false;
  const keptDrift = getSquaredDistance(kept, pixels[keptIndex + FAR_STEPS * step]);
  return keptDrift < MAX_KEPT_DRIFT * MAX_KEPT_DRIFT * squaredContrast;
}

/**
 * Returns `isSharpCell(cell)`: whether the color settles within a few pixels of the boundary there.
 * Such an edge has no hair to recover, so it needs only a narrow band and no color model.
 */
export function* findSharpEdges(scene, boundary) {
  const { sums: votes } = yield* poolPairValues(
    scene.grid,
    boundary,
    (selectedIndex, keptIndex) => {
      const isSharp = isSharpPair(scene, selectedIndex, keptIndex);
      return (isSharp ? 1 : 0) - MIN_SHARP_PAIR_SHARE;
    },
  );
  return (cell) => votes[cell] > 0;
}
