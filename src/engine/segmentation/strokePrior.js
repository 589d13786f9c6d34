import { clamp } from '../../utils/clamp.js';
import { processInSlices } from '../slices.js';
import { STROKE_MODEL } from './models.js';
import { sumValues, tabulateValues } from './numeric.js';
import { getCrossProduct } from './polygons.js';

// Expected distance from the sure core to the subject, in brush radii.
const MARGIN_PER_RADIUS = 0.8;
// Subject area, as a fraction of the unknown area, below which its side is uncertain.
const MIN_SIDE_AREA_FRACTION = 0.05;
const MAX_SEARCHED_POINT_COUNT = 40;
const REGIONS_PER_SLICE = 1000;

/** Describes where a Magic Brush stroke suggests the subject to be. See `labelRegions`. */
export function* createStrokePrior({ grid, regions, radius }) {
  const { count, areas, depths, centersX, centersY, unknownArea } = regions;
  const margin = (MARGIN_PER_RADIUS * radius) / grid.cellSize;
  const depthRatios = tabulateValues(count, (region) => depths[region] / margin);
  const sides = new Float32Array(count);
  yield* processInSlices(count, REGIONS_PER_SLICE, (start, end) => {
    for (let region = start; region < end; region++) {
      sides[region] = getSide(grid.path, centersX[region] + 0.5, centersY[region] + 0.5);
    }
  });

  function getCues(probabilities) {
    const getSubjectArea = (region) => areas[region] * probabilities[region];
    const subjectSide =
      sumValues(count, (region) => getSubjectArea(region) * sides[region]) /
      (sumValues(count, getSubjectArea) + MIN_SIDE_AREA_FRACTION * unknownArea);
    return {
      // A stroke usually runs along the subject, which then lies on only one of its sides.
      alongsideStroke: (region) => Math.abs(sides[region]),
      onSubjectSide: (region) => sides[region] * subjectSide,
    };
  }

  return { model: STROKE_MODEL, getDepthRatios: () => depthRatios, getCues };
}

/** Returns the sine of the angle from the nearest segment of `path` to (x, y): ±1 beside it. */
function getSide(path, x, y) {
  const stride = Math.ceil(path.length / MAX_SEARCHED_POINT_COUNT);
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  for (let index = 0; index < path.length; index += stride) {
    const squaredDistance = getSquaredDistance(path[index], x, y);
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestIndex = index;
    }
  }
  const start = path[Math.max(0, nearestIndex - 1)];
  const end = path[Math.min(path.length - 1, nearestIndex + 1)];
  const scale = Math.sqrt(minSquaredDistance * getSquaredDistance(start, end.x, end.y));
  return scale > 0 ? clamp(getCrossProduct(start, end, { x, y }) / scale, -1, 1) : 0;
}

function getSquaredDistance(point, x, y) {
  return (point.x - x) * (point.x - x) + (point.y - y) * (point.y - y);
}
