// Decides where the color model is trusted. Hair needs it across the whole band, but on a solid
// subject it would turn highlights translucent and bring back shadows. The constants were fitted to
// composites of furry and solid subjects with known alpha.

import { processPairs } from './boundaryPairs.js';
import { getLinearStep } from './linearStep.js';
import { getSquaredDistance } from './pixelColors.js';
import { processCells } from './processItems.js';
import { poolCells } from './sparseGrid.js';

const PAIR_CHANNEL = 0;
const STEP_CHANNEL = 1;
const AREA_CHANNEL = 2;
const CHANNEL_COUNT = 3;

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

/**
 * Returns `getShape(cell)`. It gives the `meanStep` in RGB across the nearby boundary and the
 * boundary's `roughness`, which is about 1 if it is smooth, or null if there is no boundary nearby.
 */
export function* measureBoundaryShape({ pixels, grid }, { boundary, band, cells }) {
  const sums = new Float64Array(grid.cellCount * CHANNEL_COUNT);
  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const offset = grid.getCell(keptIndex) * CHANNEL_COUNT;
    const squaredStep = getSquaredDistance(pixels[selectedIndex], pixels[keptIndex]);
    sums[offset + PAIR_CHANNEL]++;
    sums[offset + STEP_CHANNEL] += Math.sqrt(squaredStep);
  });
  yield* processCells(band.cells, (cell) => {
    sums[cell * CHANNEL_COUNT + AREA_CHANNEL] = band.pixelCounts[cell];
  });
  yield* poolCells({ grid, cells, sums, decay: 1 });

  return function getShape(cell) {
    const offset = cell * CHANNEL_COUNT;
    const pairCount = sums[offset + PAIR_CHANNEL];
    if (pairCount === 0) return null;
    return {
      meanStep: sums[offset + STEP_CHANNEL] / pairCount,
      roughness: (SMOOTH_PIXEL_COUNT * pairCount) / sums[offset + AREA_CHANNEL],
    };
  };
}

/**
 * Returns the weight in [0, 1] of `discriminant` on the `kept` and the `selected` side. It is high
 * where each side has an even color and the boundary between them is gradual and ragged.
 */
export function getModelConfidence(discriminant, { meanStep, roughness }) {
  const { foregroundDeviation, backgroundDeviation, meanDistance } = discriminant;
  const solidity = Math.sqrt(meanStep / meanDistance) / (roughness * roughness);
  const keptRisk = solidity * (BASE_DEVIATION + foregroundDeviation);
  const selectedRisk = keptRisk + solidity * backgroundDeviation;
  const edgeWeight = getLinearStep(meanStep, MIN_EDGE_STEP, FULL_EDGE_STEP);
  const getConfidence = (relativeRisk) =>
    edgeWeight * (1 - getLinearStep(relativeRisk, SAFE_RISK_SHARE, 1));
  return {
    kept: getConfidence(keptRisk / MAX_KEPT_RISK),
    selected: getConfidence(selectedRisk / MAX_SELECTED_RISK),
  };
}
