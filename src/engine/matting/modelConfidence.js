// Decides where the color model is trusted. Hair needs it across the whole band, but on a solid
// subject it would turn highlights translucent and bring back shadows. The constants were fitted to
// composites of furry and solid subjects with known alpha.

import { getLinearStep } from './linearStep.js';

// Gaps in hair give up to the first share of outline pairs; a drawing has at least the second.
const MIN_OUTLINE_SHARE = 0.08;
const FULL_OUTLINE_SHARE = 0.25;

// Roughness is 1 for a smooth boundary and this much more for one that is all thin strands.
const THIN_ROUGHNESS = 3.2;

// A selection that ends at a smaller RGB step ends in a gradient or a shadow, not at an edge.
const MIN_EDGE_STEP = 6;
const FULL_EDGE_STEP = 11;

// Sides whose mean colors are nearer than this are two shades of one grainy surface.
const MIN_SIDE_DISTANCE = 30;
const FULL_SIDE_DISTANCE = 55;

// Confidence is 0 from these risks on, and 1 below a share of them. A hole in the subject is worse
// than a trace of background, so the kept side has the lower limit.
const MAX_KEPT_RISK = 0.06;
const MAX_SELECTED_RISK = 0.11;
const SAFE_RISK_SHARE = 0.3;

// The model's alpha error where both sides have a perfectly even color.
const BASE_DEVIATION = 0.03;

/**
 * Returns the weight in [0, 1] of `discriminant` on the `kept` and the `selected` side. It is high
 * where each side has an even color and the boundary between them is gradual and ragged.
 */
export function getModelConfidence(discriminant, { meanStep, thinShare, outlineShare }) {
  const { foregroundDeviation, backgroundDeviation, meanDistance } = discriminant;
  const roughness = 1 + THIN_ROUGHNESS * thinShare;
  const solidity = Math.sqrt(meanStep / meanDistance) / (roughness * roughness);
  const keptRisk = solidity * (BASE_DEVIATION + foregroundDeviation);
  const selectedRisk = keptRisk + solidity * backgroundDeviation;
  const edgeWeight =
    getLinearStep(meanStep, MIN_EDGE_STEP, FULL_EDGE_STEP) *
    getLinearStep(meanDistance, MIN_SIDE_DISTANCE, FULL_SIDE_DISTANCE);
  const outlineWeight = getLinearStep(outlineShare, MIN_OUTLINE_SHARE, FULL_OUTLINE_SHARE);
  const getConfidence = (relativeRisk) =>
    edgeWeight * (1 - getLinearStep(relativeRisk, SAFE_RISK_SHARE, 1));
  return {
    kept: (1 - outlineWeight) * getConfidence(keptRisk / MAX_KEPT_RISK),
    selected: getConfidence(selectedRisk / MAX_SELECTED_RISK),
  };
}
