import { createCubeTree, getSquaredDistance } from './colorCubes.js';
import { MatchState } from './rowScanner.js';

// A cell is a cube of 8 values per channel. Cells of 4 were slower: classifying them costs more
// than it saves.
const CELL_SHIFT = 3;
const CELL_INDEX_MASK = 0x1f1f1f;

// A tile is classified by the cubes that its color box overlaps, if they are at most this many.
// More would cost about as much as testing its pixels.
const MAX_CUBES_PER_TILE = 36;
const LARGEST_TILE_CUBE_SHIFT = 5;

const { MIXED, ALL, NONE } = MatchState;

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
  let getCube = createCubeTree(new Set(), squaredTolerance);

  /** Replaces the seeds with the pixel words in the Set `seedColors`. */
  function setSeeds(seedColors) {
    getCube = createCubeTree(seedColors, squaredTolerance);
    cellStates.fill(MIXED);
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
    for (let shift = LARGEST_TILE_CUBE_SHIFT; shift >= CELL_SHIFT; shift--) {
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
