import { MARKED, processCells, processRows, UNKNOWN, VOID } from './cellGrid.js';
import { computeChamferDistances } from './chamferDistances.js';
import { CHANNEL_COUNT } from './colorSampling.js';
import { findRoot } from './disjointSets.js';
import { createGraph, findOrAddEdge } from './graph.js';
import { sumValues, tabulateValues } from './numeric.js';
import { findSuperpixels } from './superpixels.js';

export const NO_REGION = -1;

/**
 * Divides a cell grid into superpixels and measures them. Lengths are in cells. The result has:
 * - per cell: `cellRegions`
 * - per region: `kinds`, `areas`, mean `colors`, `centersX`, `centersY`, `textures` (mean contrast
 *   between its own cells) and `depths` (mean distance to the MARKED cells)
 * - per edge of the adjacency `graph`: `borderLengths` and mean `borderContrasts`
 * - `count`, `gridSize`, `meanContrast` and `unknownArea`
 */
export function* createRegions(grid, targetArea) {
  const { sets, linkContrasts, meanContrast } = yield* findSuperpixels(grid, targetArea);
  const numbering = yield* numberRegions(grid, sets);
  const interiors = yield* measureInteriors(grid, numbering);
  const borders = yield* measureBorders(grid, numbering, linkContrasts);
  const gridSize = { width: grid.width, height: grid.height };
  return { ...numbering, ...interiors, ...borders, meanContrast, gridSize };
}

/** Returns the total area, in cells, of the regions of one `kind`. */
export function getKindArea({ count, kinds, areas }, kind) {
  return sumValues(count, (region) => (kinds[region] === kind ? areas[region] : 0));
}

/** Converts one label per region to one label per cell. */
export function getCellLabels({ cellRegions }, labels) {
  const getLabel = (cell) => (cellRegions[cell] === NO_REGION ? 0 : labels[cellRegions[cell]]);
  return tabulateValues(cellRegions.length, getLabel, Uint8Array);
}

function* numberRegions(grid, sets) {
  const { kinds } = grid;
  const cellRegions = new Int32Array(kinds.length).fill(NO_REGION);
  let count = 0;
  yield* processCells(grid, (startCell, endCell) => {
    for (let cell = startCell; cell < endCell; cell++) {
      if (kinds[cell] === VOID) continue;
      const root = findRoot(sets, cell);
      if (cellRegions[root] === NO_REGION) cellRegions[root] = count++;
      cellRegions[cell] = cellRegions[root];
    }
  });
  return { count, cellRegions };
}

function* measureInteriors(grid, { count, cellRegions }) {
  const { width, kinds: cellKinds, colors: cellColors } = grid;
  const cellDepths = yield* computeChamferDistances(grid, MARKED);
  const kinds = new Uint8Array(count);
  const areas = new Float32Array(count);
  const colors = new Float32Array(count * CHANNEL_COUNT);
  const centersX = new Float32Array(count);
  const centersY = new Float32Array(count);
  const depths = new Float32Array(count);
  let unknownArea = 0;
  yield* processRows(grid, (row) => {
    for (let column = 1, cell = row * width + 1; column < width - 1; column++, cell++) {
      const kind = cellKinds[cell];
      if (kind === VOID) continue;
      if (kind === UNKNOWN) unknownArea++;
      const region = cellRegions[cell];
      const regionOffset = region * CHANNEL_COUNT;
      const cellOffset = cell * CHANNEL_COUNT;
      kinds[region] = kind;
      areas[region]++;
      colors[regionOffset] += cellColors[cellOffset];
      colors[regionOffset + 1] += cellColors[cellOffset + 1];
      colors[regionOffset + 2] += cellColors[cellOffset + 2];
      centersX[region] += column;
      centersY[region] += row;
      depths[region] += cellDepths[cell];
    }
  });
  for (const sums of [colors, centersX, centersY, depths]) convertSumsToMeans(sums, areas);
  return { kinds, areas, colors, centersX, centersY, depths, unknownArea };
}

function* measureBorders(grid, { count, cellRegions }, linkContrasts) {
  const { width } = grid;
  // A planar graph has fewer than three edges per node.
  const maxEdgeCount = 3 * count;
  const graph = createGraph(count, maxEdgeCount);
  const borderLengths = new Float32Array(maxEdgeCount);
  const borderContrasts = new Float32Array(maxEdgeCount);
  const textures = new Float32Array(count);
  const innerLinkCounts = new Float32Array(count);
  yield* processCells(grid, (startCell, endCell) => {
    for (let link = 2 * startCell; link < 2 * endCell; link++) {
      const cell = link >> 1;
      const region = cellRegions[cell];
      if (region === NO_REGION) continue;
      const neighbor = cellRegions[link & 1 ? cell + width : cell + 1];
      if (neighbor === region) {
        textures[region] += linkContrasts[link];
        innerLinkCounts[region]++;
      } else if (neighbor !== NO_REGION) {
        const edge = findOrAddEdge(graph, region, neighbor);
        borderContrasts[edge] += linkContrasts[link];
        borderLengths[edge]++;
      }
    }
  });
  convertSumsToMeans(textures, innerLinkCounts);
  convertSumsToMeans(borderContrasts, borderLengths);
  return { graph, borderLengths, borderContrasts, textures };
}

/** `sums` holds one or more consecutive values for each entry of `counts`. */
function convertSumsToMeans(sums, counts) {
  const valuesPerEntry = sums.length / counts.length;
  for (let index = sums.length - 1; index >= 0; index--) {
    sums[index] /= counts[(index / valuesPerEntry) | 0] || 1;
  }
}
