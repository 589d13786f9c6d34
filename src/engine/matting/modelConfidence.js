// Decides where the color model is trusted. Hair needs it across the whole band, but on a solid
// subject it would turn highlights translucent and bring back shadows. The constants were fitted to
// composites of furry and solid subjects with known alpha.

import { countStepsToFrame, processPairs } from './boundaryPairs.js';
import { MAX_DEPTH, SHARP_DEPTH } from './edgeBand.js';
import { getLinearStep } from './linearStep.js';
import { getSquaredDistance } from './pixelColors.js';
import { processCells } from './processItems.js';
import { poolCells } from './sparseGrid.js';

const PAIR_CHANNEL = 0;
const STEP_CHANNEL = 1;
const AREA_CHANNEL = 2;
const OUTLINE_CHANNEL = 3;
const CHANNEL_COUNT = 4;

// A pair lies on an outline if the color returns to the background's just beyond the band, to
// within a share of the outline's contrast. The model would erase the outline's fill.
const FILL_STEPS = 11;
const BACKGROUND_STEPS = 2;
const MAX_FILL_CONTRAST = 0.3;

// Gaps in hair give up to the first share of outline pairs; a drawing has at least the second.
const MIN_OUTLINE_SHARE = 0.08;
const FULL_OUTLINE_SHARE = 0.25;

// The band of a smooth boundary has about this many pixels per boundary pair.
const SMOOTH_PIXEL_COUNT = 12;

// A selection that ends at a smaller RGB step ends in a gradient or a shadow, not at an edge.
const MIN_EDGE_STEP = 6;
const FULL_EDGE_STEP = 11;

// Confidence is 0 from these risks on, and 1 below a share of them. A hole in the subject is worse
// than a trace of background, so the kept side has the lower limit.
const MAX_KEPT_RISK = 0.09;
const MAX_SELECTED_RISK = 0.17;
const SAFE_RISK_SHARE = 0.3;

// The model's alpha error where both sides have a perfectly even color.
const BASE_DEVIATION = 0.03;

function isOutlinePair(scene, selectedIndex, keptIndex) {
  const { pixels, mask } = scene;
  const step = keptIndex - selectedIndex;
  if (countStepsToFrame(scene, keptIndex, step) < FILL_STEPS) return false;
  if (countStepsToFrame(scene, selectedIndex, -step) < BACKGROUND_STEPS) return false;
  const fillIndex = keptIndex + FILL_STEPS * step;
  if (mask[fillIndex] !== 255) return false;
  const background = pixels[selectedIndex - BACKGROUND_STEPS * step];
  const squaredContrast = Math.max(
    getSquaredDistance(pixels[keptIndex], background),
    getSquaredDistance(pixels[keptIndex + step], background),
  );
  const squaredLimit = MAX_FILL_CONTRAST * MAX_FILL_CONTRAST * squaredContrast;
  return getSquaredDistance(pixels[fillIndex], background) < squaredLimit;
}

/**
 * Returns `getShape(cell)`, which is null far from the boundary. It gives the `meanStep` in RGB
 * across the boundary, its `roughness`, which is about 1 if it is smooth, and its `outlineShare`.
 */
export function* measureBoundaryShape(scene, { boundary, band, cells }) {
  const { pixels, grid } = scene;
  const sums = new Float64Array(grid.cellCount * CHANNEL_COUNT);
  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const offset = grid.getCell(keptIndex) * CHANNEL_COUNT;
    const squaredStep = getSquaredDistance(pixels[selectedIndex], pixels[keptIndex]);
    sums[offset + PAIR_CHANNEL]++;
    sums[offset + STEP_CHANNEL] += Math.sqrt(squaredStep);
    if (isOutlinePair(scene, selectedIndex, keptIndex)) sums[offset + OUTLINE_CHANNEL]++;
  });
  yield* processCells(band.cells, (cell) => {
    const fullDepthScale = band.isSharpCell(cell) ? MAX_DEPTH / SHARP_DEPTH : 1;
    sums[cell * CHANNEL_COUNT + AREA_CHANNEL] = fullDepthScale * band.pixelCounts[cell];
  });
  yield* poolCells({ grid, cells, sums, decay: 1 });

  return function getShape(cell) {
    const offset = cell * CHANNEL_COUNT;
    const pairCount = sums[offset + PAIR_CHANNEL];
    if (pairCount === 0) return null;
    return {
      meanStep: sums[offset + STEP_CHANNEL] / pairCount,
      roughness: (SMOOTH_PIXEL_COUNT * pairCount) / sums[offset + AREA_CHANNEL],
      outlineShare: sums[offset + OUTLINE_CHANNEL] / pairCount,
    };
  };
}

/**
 * Returns the weight in [0, 1] of `discriminant` on the `kept` and the `selected` side. It is high
 * where each side has an even color and the boundary between them is gradual and ragged.
 */
export function getModelConfidence(discriminant, { meanStep, roughness, outlineShare }) {
  const { foregroundDeviation, backgroundDeviation, meanDistance } = discriminant;
  const solidity = Math.sqrt(meanStep / meanDistance) / (roughness * roughness);
  const keptRisk = solidity * (BASE_DEVIATION + foregroundDeviation);
  const selectedRisk = keptRisk + solidity * backgroundDeviation;
  const edgeWeight = getLinearStep(meanStep, MIN_EDGE_STEP, FULL_EDGE_STEP);
  const outlineWeight = getLinearStep(outlineShare, MIN_OUTLINE_SHARE, FULL_OUTLINE_SHARE);
  const getConfidence = (relativeRisk) =>
    edgeWeight * (1 - getLinearStep(relativeRisk, SAFE_RISK_SHARE, 1));
  return {
    kept: (1 - outlineWeight) * getConfidence(keptRisk / MAX_KEPT_RISK),
    selected: getConfidence(selectedRisk / MAX_SELECTED_RISK),
  };
}
