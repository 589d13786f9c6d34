import { clamp } from '../../utils/clamp.js';
import { MARKED } from './cellGrid.js';
import { getConcavity } from './convexHull.js';
import { getFrameDistances } from './framePrior.js';
import { LASSO_MODEL } from './models.js';
import { saturateValue, tabulateValues } from './numeric.js';

// The margin is the distance between the lasso and the subject. Its first estimate is the geometric
// mean of these fractions of the lasso's inradius and of the photo's long side.
const MARGIN_PER_INRADIUS = 0.25;
const MARGIN_PER_PHOTO_SIDE = 0.04;
const MARGIN_QUANTILE = 0.45;

// A lasso with this concavity is as likely to follow the subject's outline as to circle it.
const TRACING_CONCAVITY = 0.03;

// Radius of the circle on which enclosure is sampled, as a multiple of the region's depth.
const ENCLOSURE_RADIUS_FACTOR = 1.6;
// The fraction of that circle that lies beyond a straight lasso.
const STRAIGHT_ENCLOSURE = 0.3;
// Cosines of multiples of 30°. Three entries later is the matching sine, negated.
const CIRCLE_COSINES = [1, 0.87, 0.5, 0, -0.5, -0.87, -1, -0.87, -0.5, 0, 0.5, 0.87];

/** Describes where a lasso suggests the subject to be. See `labelRegions`. */
export function* createLassoPrior({ grid, regions, cropPath, source }) {
  const { count, depths } = regions;
  const inradius = depths.reduce((maxDepth, depth) => Math.max(maxDepth, depth), 1);
  const photoSide = Math.max(source.width, source.height) / grid.cellSize;
  const firstMargin = Math.sqrt(MARGIN_PER_INRADIUS * inradius * MARGIN_PER_PHOTO_SIDE * photoSide);
  const tracing = saturateValue(getConcavity(cropPath), TRACING_CONCAVITY);
  const frameDistances = getFrameDistances(regions);
  yield;
  const enclosures = tabulateValues(count, (region) => getEnclosure(grid, regions, region));
  yield;

  function getDepthRatios(probabilities) {
    const margin = probabilities ? estimateMargin(regions, probabilities, inradius) : firstMargin;
    return tabulateValues(count, (region) => depths[region] / margin);
  }

  function getCues(probabilities, depthRatios) {
    // Peaks just inside the expected outline.
    const getOutlineProximity = (region) => Math.max(0, 1 - Math.abs(depthRatios[region] - 1.3));
    return {
      frameProximity: (region) => Math.max(0, 1 - frameDistances[region] / (1.5 * firstMargin)),
      depthIfTracing: (region) => tracing * clamp(depthRatios[region] - 1, -0.4, 0.6),
      // A lasso bulges only around a part of the subject, such as a foot or a tail.
      bulge: (region) => getOutlineProximity(region) * (enclosures[region] - STRAIGHT_ENCLOSURE),
    };
  }

  return { model: LASSO_MODEL, getDepthRatios, getCues };
}

/** Returns the fraction of a circle around `region` that lies outside the lasso. */
function getEnclosure({ width, height, kinds }, { centersX, centersY, depths }, region) {
  if (depths[region] === 0) return 1;
  const radius = ENCLOSURE_RADIUS_FACTOR * depths[region] + 1;
  const sampleCount = CIRCLE_COSINES.length;
  let outsideCount = 0;
  for (let sample = 0; sample < sampleCount; sample++) {
    const x = centersX[region] + 0.5 + radius * CIRCLE_COSINES[sample];
    const y = centersY[region] + 0.5 + radius * CIRCLE_COSINES[(sample + 3) % sampleCount];
    const cell = clamp(y | 0, 1, height - 2) * width + clamp(x | 0, 1, width - 2);
    if (kinds[cell] === MARKED) outsideCount++;
  }
  return outsideCount / sampleCount;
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
