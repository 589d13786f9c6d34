// Tests whether a color is within the tolerance of any of many seed colors. RGB space is divided
// into nested cubes, each keeping only the seeds that can be nearest to a color inside it (the
// filtering step of Kanungo et al., "An Efficient k-Means Clustering Algorithm", 2002). Most of the
// smallest cubes, the cells, then match or fail as a whole.

import { MatchState } from './rowScanner.js';

const CELL_SHIFT = 3;
const CELL_INDEX_MASK = 0x1f1f1f;
const LARGEST_CUBE_SHIFT = 5;

// A tile is classified by the cubes that its color box overlaps, if they are at most this many.
// More would cost about as much as testing its pixels.
const MAX_CUBES_PER_TILE = 36;

const { MIXED, ALL, NONE } = MatchState;
const MATCHING_CUBE = { state: ALL, seeds: [] };
const NOT_MATCHING_CUBE = { state: NONE, seeds: [] };

function getSquaredDistance(color, red, green, blue) {
  const redDelta = color.red - red;
  const greenDelta = color.green - green;
  const blueDelta = color.blue - blue;
  return redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta;
}

function getManhattanDistance(color, red, green, blue) {
  return Math.abs(color.red - red) + Math.abs(color.green - green) + Math.abs(color.blue - blue);
}

/** Classifies the cube of `2 ** shift` values per channel whose lowest color is `corner`. */
function classifyCube(corner, shift, candidates, squaredTolerance) {
  const halfSide = ((1 << shift) - 1) / 2;
  const red = (corner & 255) + halfSide;
  const green = ((corner >> 8) & 255) + halfSide;
  const blue = (corner >> 16) + halfSide;
  const distances = candidates.map((seed) => getSquaredDistance(seed, red, green, blue));
  const minDistance = distances.reduce((min, distance) => (distance < min ? distance : min));
  const nearest = candidates[distances.indexOf(minDistance)];

  const farthestCornerDistance =
    minDistance +
    2 * halfSide * getManhattanDistance(nearest, red, green, blue) +
    3 * halfSide ** 2;
  if (farthestCornerDistance <= squaredTolerance) return MATCHING_CUBE;
  const maxDistance = (Math.sqrt(squaredTolerance) + halfSide * Math.sqrt(3)) ** 2 + 1;
  if (minDistance > maxDistance) return NOT_MATCHING_CUBE;

  const rivals = candidates.filter(
    (seed, index) =>
      distances[index] <= maxDistance &&
      distances[index] - minDistance <
        2 * halfSide * getManhattanDistance(seed, nearest.red, nearest.green, nearest.blue),
  );
  return { state: MIXED, seeds: [nearest].concat(rivals) };
}

function countCubes({ minRed, maxRed, minGreen, maxGreen, minBlue, maxBlue }, shift) {
  return (
    ((maxRed >> shift) - (minRed >> shift) + 1) *
    ((maxGreen >> shift) - (minGreen >> shift) + 1) *
    ((maxBlue >> shift) - (minBlue >> shift) + 1)
  );
}

/** Creates a matcher (see rowScanner.js) over `pixels`. Transparent pixels never match. */
export function createSeedMatcher(pixels, squaredTolerance) {
  const cellStates = new Uint8Array(CELL_INDEX_MASK + 1);
  const cubes = new Map();
  let rootCube = NOT_MATCHING_CUBE;

  /** Replaces the seeds with the pixel words in the Set `seedColors`. */
  function setSeeds(seedColors) {
    const seeds = Array.from(seedColors, (color) => ({
      red: color & 255,
      green: (color >> 8) & 255,
      blue: (color >> 16) & 255,
    }));
    rootCube = seeds.length > 0 ? { state: MIXED, seeds } : NOT_MATCHING_CUBE;
    cellStates.fill(0);
    cubes.clear();
  }

  function getCube(pixel, shift) {
    if (shift > LARGEST_CUBE_SHIFT) return rootCube;
    const corner = pixel & (((255 << shift) & 255) * 0x010101);
    // The low bits of `corner` are 0, so they can hold `shift`.
    let cube = cubes.get(corner + shift);
    if (cube === undefined) {
      cube = getCube(pixel, shift + 1);
      if (cube.state === MIXED) cube = classifyCube(corner, shift, cube.seeds, squaredTolerance);
      cubes.set(corner + shift, cube);
    }
    return cube;
  }

  function classifyPixel(pixel) {
    const { state, seeds } = getCube(pixel, CELL_SHIFT);
    if (state !== MIXED) {
      cellStates[(pixel >> CELL_SHIFT) & CELL_INDEX_MASK] = state;
      return state;
    }
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    for (let index = 0; index < seeds.length; index++) {
      if (getSquaredDistance(seeds[index], red, green, blue) <= squaredTolerance) return ALL;
    }
    return NONE;
  }

  function findPixel(start, end, expectedState) {
    for (let index = start; index < end; index++) {
      const pixel = pixels[index];
      const state =
        pixel === 0
          ? NONE
          : cellStates[(pixel >> CELL_SHIFT) & CELL_INDEX_MASK] || classifyPixel(pixel);
      if (state === expectedState) return index;
    }
    return end;
  }

  /** Returns the state that all cubes of side `2 ** shift` around `box` share, or MIXED. */
  function classifyBox({ minRed, maxRed, minGreen, maxGreen, minBlue, maxBlue }, shift) {
    const side = 1 << shift;
    let sharedState = null;
    for (let blue = minBlue & -side; blue <= maxBlue; blue += side) {
      for (let green = minGreen & -side; green <= maxGreen; green += side) {
        for (let red = minRed & -side; red <= maxRed; red += side) {
          const { state } = getCube(red + (green << 8) + (blue << 16), shift);
          if (sharedState === null) sharedState = state;
          if (state === MIXED || state !== sharedState) return MIXED;
        }
      }
    }
    return sharedState;
  }

  function classifyTile(box) {
    for (let shift = LARGEST_CUBE_SHIFT; shift >= CELL_SHIFT; shift--) {
      if (countCubes(box, shift) > MAX_CUBES_PER_TILE) break;
      const state = classifyBox(box, shift);
      if (state !== MIXED) return state;
    }
    return MIXED;
  }

  return {
    setSeeds,
    findMatch: (start, end) => findPixel(start, end, ALL),
    findMismatch: (start, end) => findPixel(start, end, NONE),
    classifyTile,
  };
}
