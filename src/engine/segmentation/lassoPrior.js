import { clamp } from '../../utils/clamp.js';
import { getFrameDistances } from './framePrior.js';
import { LASSO_MODEL } from './models.js';
import { saturateValue, tabulateValues } from './numeric.js';
import { getConcavity } from './polygons.js';

// The margin is the distance between the lasso and the subject. Its first estimate is the geometric
// mean of these fractions of the lasso's inradius and of the photo's long side.
const MARGIN_PER_INRADIUS = 0.25;
const MARGIN_PER_PHOTO_SIDE = 0.04;
const MARGIN_QUANTILE = 0.45;

// A lasso with this concavity is as likely to follow the subject's outline as to circle it.
const TRACING_CONCAVITY = 0.03;
// Range of the depth cue of a tracing lasso, in margins from the expected outline.
const MIN_OUTLINE_OFFSET = -0.4;
const MAX_OUTLINE_OFFSET = 0.6;
// Distance from the frame, in margins, at which `frameProximity` reaches 0.
const FRAME_PROXIMITY_RANGE = 1.5;

/** Describes where a lasso suggests the subject to be. See `labelRegions`. */
export function createLassoPrior({ grid, regions, cropPath, source }) {
  const { count, depths } = regions;
  const inradius = depths.reduce((maxDepth, depth) => Math.max(maxDepth, depth), 1);
  const photoSide = Math.max(source.width, source.height) / grid.cellSize;
  const initialMargin = Math.sqrt(
    MARGIN_PER_INRADIUS * inradius * MARGIN_PER_PHOTO_SIDE * photoSide,
  );
  const tracingProbability = saturateValue(getConcavity(cropPath), TRACING_CONCAVITY);
  const frameDistances = getFrameDistances(regions);

  function getDepthRatios(probabilities) {
    const margin = probabilities ? estimateMargin(regions, probabilities, inradius) : initialMargin;
    return tabulateValues(count, (region) => depths[region] / margin);
  }

  function getCues(probabilities, depthRatios) {
    return {
      frameProximity: (region) =>
        Math.max(0, 1 - frameDistances[region] / (FRAME_PROXIMITY_RANGE * initialMargin)),
      depthIfTracing: (region) =>
        tracingProbability * clamp(depthRatios[region] - 1, MIN_OUTLINE_OFFSET, MAX_OUTLINE_OFFSET),
      centrality: (region) => depths[region] / inradius,
    };
  }

  return { model: LASSO_MODEL, getDepthRatios, getCues };
}

/** Returns a quantile of the depth along the outline that `probabilities` describe. */
function estimateMargin({ graph, depths, borderLengths }, probabilities, inradius) {
  const { edgeCount, arcHeads } = graph;
  const lengthsByDepth = new Float64Array(Math.ceil(inradius) + 1);
  let outlineLength = 0;
  for (let edge = 0; edge < edgeCount; edge++) {
    const first = arcHeads[2 * edge];
    const second = arcHeads[2 * edge + 1];
    const difference = probabilities[first] - probabilities[second];
    const length = borderLengths[edge] * difference * difference;
    lengthsByDepth[(depths[first] + depths[second]) >> 1] += length;
    outlineLength += length;
  }
  let depth = 0;
  let remainingLength = MARGIN_QUANTILE * outlineLength;
  while (remainingLength > lengthsByDepth[depth]) remainingLength -= lengthsByDepth[depth++];
  return depth + 0.5;
}
