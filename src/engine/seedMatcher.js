// Tests whether a color is within the tolerance of any of many seed colors. RGB space is divided
// into nested cubes, each keeping only the seeds that can be nearest to a color inside it (the
// filtering step of Kanungo et al., "An Efficient k-Means Clustering Algorithm", 2002). Most of the
// smallest cubes, the cells, then match or fail as a whole.

const CELL_SHIFT = 3;
const CELL_INDEX_MASK = 0x1f1f1f;
const LARGEST_CUBE_SHIFT = 5;

// The states of a cell. 0 means that it is mixed or has not been visited.
const MATCHING = 1;
const NOT_MATCHING = 2;

const MATCHING_CUBE = { state: MATCHING, seeds: [] };
const NOT_MATCHING_CUBE = { state: NOT_MATCHING, seeds: [] };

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
  return { state: 0, seeds: [nearest].concat(rivals) };
}

/** Creates a matcher over the pixel words `pixels`. Transparent pixels never match. */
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
    rootCube = seeds.length > 0 ? { state: 0, seeds } : NOT_MATCHING_CUBE;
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
      if (cube.state === 0) cube = classifyCube(corner, shift, cube.seeds, squaredTolerance);
      cubes.set(corner + shift, cube);
    }
    return cube;
  }

  function classifyPixel(pixel) {
    const { state, seeds } = getCube(pixel, CELL_SHIFT);
    if (state !== 0) {
      cellStates[(pixel >> CELL_SHIFT) & CELL_INDEX_MASK] = state;
      return state;
    }
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    for (let index = 0; index < seeds.length; index++) {
      if (getSquaredDistance(seeds[index], red, green, blue) <= squaredTolerance) return MATCHING;
    }
    return NOT_MATCHING;
  }

  /** Returns the first index in [start, end) whose match equals `expectedMatch`, or `end`. */
  function findPixel(start, end, expectedMatch) {
    const expectedState = expectedMatch ? MATCHING : NOT_MATCHING;
    for (let index = start; index < end; index++) {
      const pixel = pixels[index];
      const state =
        pixel === 0
          ? NOT_MATCHING
          : cellStates[(pixel >> CELL_SHIFT) & CELL_INDEX_MASK] || classifyPixel(pixel);
      if (state === expectedState) return index;
    }
    return end;
  }

  return { setSeeds, findPixel };
}
