// Divides RGB space into nested cubes, each keeping only the seeds that can be nearest to a color
// inside it (the filtering step of Kanungo et al., "An Efficient k-Means Clustering Algorithm",
// 2002). A cube is `{ state, seeds }`; most small cubes match or fail as a whole.

import { MatchState } from './rowScanner.js';

const LARGEST_CUBE_SHIFT = 6;

const MATCHING_CUBE = { state: MatchState.ALL, seeds: [] };
const MISMATCHING_CUBE = { state: MatchState.NONE, seeds: [] };

export function getSquaredDistance(seed, red, green, blue) {
  const redDelta = seed.red - red;
  const greenDelta = seed.green - green;
  const blueDelta = seed.blue - blue;
  return redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta;
}

function getManhattanDistance(first, second) {
  return (
    (first.red > second.red ? first.red - second.red : second.red - first.red) +
    (first.green > second.green ? first.green - second.green : second.green - first.green) +
    (first.blue > second.blue ? first.blue - second.blue : second.blue - first.blue)
  );
}

/** Returns the seed nearest to a color, or the first one within `sufficientDistance` of it. */
function findNearestSeed(seeds, { red, green, blue }, sufficientDistance) {
  const sufficientSquaredDistance = Math.max(sufficientDistance, 0) ** 2;
  let nearestSeed = null;
  let minSquaredDistance = Infinity;
  for (const seed of seeds) {
    const squaredDistance = getSquaredDistance(seed, red, green, blue);
    if (squaredDistance >= minSquaredDistance) continue;
    if (squaredDistance < sufficientSquaredDistance) return seed;
    nearestSeed = seed;
    minSquaredDistance = squaredDistance;
  }
  return nearestSeed;
}

/** Classifies the cube of `2 ** shift` values per channel whose lowest color is `corner`. */
function classifyCube(corner, shift, candidates, squaredTolerance) {
  const extent = (1 << shift) - 1;
  const red = (corner & 255) + extent / 2;
  const green = ((corner >> 8) & 255) + extent / 2;
  const blue = (corner >> 16) + extent / 2;
  const center = { red, green, blue };
  const tolerance = Math.sqrt(squaredTolerance);
  const halfDiagonal = (extent / 2) * Math.sqrt(3);

  const nearestSeed = findNearestSeed(candidates, center, tolerance - halfDiagonal);
  const minSquaredDistance = getSquaredDistance(nearestSeed, red, green, blue);
  const farthestCornerSquaredDistance =
    minSquaredDistance + extent * getManhattanDistance(nearestSeed, center) + 0.75 * extent ** 2;
  if (farthestCornerSquaredDistance <= squaredTolerance) return MATCHING_CUBE;
  const maxSquaredDistance = Math.ceil((tolerance + halfDiagonal) ** 2);
  if (minSquaredDistance > maxSquaredDistance) return MISMATCHING_CUBE;

  const seeds = [nearestSeed];
  for (const seed of candidates) {
    const squaredDistance = getSquaredDistance(seed, red, green, blue);
    if (squaredDistance > maxSquaredDistance) continue;
    // The most that moving from the center to a corner can favor `seed` over `nearestSeed`.
    const maxGain = extent * getManhattanDistance(seed, nearestSeed);
    if (squaredDistance - minSquaredDistance < maxGain) seeds.push(seed);
  }
  return { state: MatchState.MIXED, seeds };
}

/**
 * Returns `getCube(pixel, shift)`, the cube of side `2 ** shift` that contains the color of a pixel
 * word. `seedColors` is a Set of pixel words. A cube is classified when it is first requested.
 */
export function createCubeTree(seedColors, squaredTolerance) {
  const seeds = Array.from(seedColors, (color) => ({
    red: color & 255,
    green: (color >> 8) & 255,
    blue: (color >> 16) & 255,
  }));
  const rootCube = seeds.length > 0 ? { state: MatchState.MIXED, seeds } : MISMATCHING_CUBE;
  const cubes = new Map();

  return function getCube(pixel, shift) {
    if (shift > LARGEST_CUBE_SHIFT) return rootCube;
    const corner = pixel & (((255 << shift) & 255) * 0x010101);
    // The low bits of `corner` are 0, so they can hold `shift`.
    let cube = cubes.get(corner + shift);
    if (cube === undefined) {
      cube = getCube(pixel, shift + 1);
      if (cube.state === MatchState.MIXED) {
        cube = classifyCube(corner, shift, cube.seeds, squaredTolerance);
      }
      cubes.set(corner + shift, cube);
    }
    return cube;
  };
}
