import { processInSlices } from '../slices.js';
import { processCells, processRows, VOID } from './cellGrid.js';
import { getSquaredColorDistance } from './colorSampling.js';
import { createDisjointSets, findRoot, mergeRoots } from './disjointSets.js';

// Links are sorted by their contrast, quantized to this many levels per color unit.
const LEVELS_PER_UNIT = 2;
const LEVEL_COUNT = 512;
const LINKS_PER_SLICE = 12000;

// Contrast of sensor and JPEG noise, in color units.
const NOISE_CONTRAST = 3;
// Contrast below this multiple of the mean does not keep a small superpixel separate.
const BASE_CONTRAST_FACTOR = 1;
// Contrast added along a square lattice, as a multiple of the mean. It makes flat areas compact.
const LATTICE_CONTRAST_FACTOR = 0.4;
// Area of one lattice square, as a multiple of the target area.
const LATTICE_AREA_FACTOR = 1.5;

/**
 * Groups cells of the same kind into superpixels of about `targetArea` cells. Links are visited in
 * order of contrast and merge a set that is too small for that contrast (after Felzenszwalb and
 * Huttenlocher, "Efficient Graph-Based Image Segmentation", 2004), so thin distinct parts survive.
 *
 * Link `2 * cell` leads to the right neighbor and link `2 * cell + 1` to the lower one. Returns
 * `{ sets, linkContrasts, meanContrast }`, where `sets` are disjoint sets of cells.
 */
export function* findSuperpixels(grid, targetArea) {
  const { linkContrasts, linkCount, meanContrast } = yield* measureLinks(grid);
  const { firstLinks, nextLinks } = yield* sortLinks(grid, linkContrasts, {
    spacing: Math.round(Math.sqrt(LATTICE_AREA_FACTOR * targetArea)),
    contrast: LATTICE_CONTRAST_FACTOR * meanContrast,
  });
  const { width } = grid;
  const sets = createDisjointSets(grid.kinds.length);
  let level = -1;
  let link = 0;
  let minArea = 0;

  yield* processInSlices(linkCount, LINKS_PER_SLICE, (start, end) => {
    for (let rank = start; rank < end; rank++, link = nextLinks[link]) {
      while (link === 0) {
        link = firstLinks[++level];
        minArea = targetArea / (BASE_CONTRAST_FACTOR + level / LEVELS_PER_UNIT / meanContrast);
      }
      const cell = link >> 1;
      const firstRoot = findRoot(sets, cell);
      const secondRoot = findRoot(sets, link & 1 ? cell + width : cell + 1);
      if (-sets[firstRoot] < minArea || -sets[secondRoot] < minArea) {
        mergeRoots(sets, firstRoot, secondRoot);
      }
    }
  });
  return { sets, linkContrasts, meanContrast };
}

function* measureLinks(grid) {
  const { width, kinds, colors } = grid;
  const { sqrt } = Math;
  const linkContrasts = new Float32Array(2 * kinds.length);
  let contrastSum = 0;
  let linkCount = 0;
  yield* processCells(grid, (startCell, endCell) => {
    for (let link = 2 * startCell; link < 2 * endCell; link++) {
      const cell = link >> 1;
      const kind = kinds[cell];
      if (kind === VOID) continue;
      const neighbor = link & 1 ? cell + width : cell + 1;
      const contrast = sqrt(getSquaredColorDistance(colors, cell, colors, neighbor));
      linkContrasts[link] = contrast;
      if (kinds[neighbor] !== kind) continue;
      contrastSum += contrast;
      linkCount++;
    }
  });
  const meanContrast = NOISE_CONTRAST + contrastSum / Math.max(1, linkCount);
  return { linkContrasts, linkCount, meanContrast };
}

/** Bucket-sorts the links within a kind. Link 0 lies in the padding, so it ends each list. */
function* sortLinks(grid, linkContrasts, lattice) {
  const { width, kinds } = grid;
  const firstLinks = new Int32Array(LEVEL_COUNT);
  const nextLinks = new Int32Array(linkContrasts.length);

  function addLink(link, addedContrast) {
    const unclampedLevel = ((linkContrasts[link] + addedContrast) * LEVELS_PER_UNIT) | 0;
    const level = unclampedLevel < LEVEL_COUNT ? unclampedLevel : LEVEL_COUNT - 1;
    nextLinks[link] = firstLinks[level];
    firstLinks[level] = link;
  }

  yield* processRows(grid, (row) => {
    const { spacing, contrast } = lattice;
    const rowContrast = row % spacing === 0 ? contrast : 0;
    for (let column = 1, cell = row * width + 1; column < width - 1; column++, cell++) {
      const kind = kinds[cell];
      if (kind === VOID) continue;
      if (kinds[cell + 1] === kind) addLink(2 * cell, column % spacing === 0 ? contrast : 0);
      if (kinds[cell + width] === kind) addLink(2 * cell + 1, rowContrast);
    }
  });
  return { firstLinks, nextLinks };
}
