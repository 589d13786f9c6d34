import { UNKNOWN } from './cellGrid.js';
import { assignPaletteEntries, ENTRIES_PER_REGION, PALETTE_SIZE } from './colorPalette.js';
import { findMinCut } from './minCut.js';

const ITERATION_COUNT = 4;

/** Returns 1 for each subject cell, by GrabCut (Rother, Kolmogorov and Blake, 2004) on regions. */
export function* labelRegions(regions) {
  const { kinds, areas, graph, borderLengths, borderContrasts, meanContrast } = regions;
  const { entries } = yield* assignPaletteEntries(regions);
  const capacities = Int32Array.from(
    borderLengths,
    (length, edge) => (100 * length * meanContrast) / (meanContrast + 2 * borderContrasts[edge]),
  );
  let labels = kinds.map((kind) => kind === UNKNOWN);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const histograms = [0, 1].map(() => new Float32Array(PALETTE_SIZE).fill(1));
    const totals = [1, 1];
    labels.forEach((label, region) => {
      histograms[label][entries[region * ENTRIES_PER_REGION]] += areas[region];
      totals[label] += areas[region];
    });
    const terminals = Int32Array.from(areas, (area, region) => {
      const entry = entries[region * ENTRIES_PER_REGION];
      const ratio = (histograms[1][entry] * totals[0]) / (histograms[0][entry] * totals[1]);
      return kinds[region] === UNKNOWN ? 10 * area * Math.fround(Math.log(ratio)) : -1e8;
    });
    labels = yield* findMinCut(graph, terminals, capacities);
  }
  return Uint8Array.from(regions.cellRegions, (region) => labels[region]);
}
