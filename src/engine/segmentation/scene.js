import { UNKNOWN } from './cellGrid.js';
import { createGlobalLayout, createLocalLayout } from './colorLikelihood.js';
import { assignPaletteEntries, assignTextureEntries } from './colorPalette.js';
import { computeGeodesicDistances } from './geodesicDistances.js';
import { saturateValue, tabulateValues } from './numeric.js';
import { measureHueMatches, measureLineStrengths } from './plainBackdrop.js';
import { GEODESIC_SCALE, weighBorders } from './regionBorders.js';

// Local color histograms per side of the unknown area, and their minimum spacing in cells.
const LOCAL_HISTOGRAM_DENSITY = 4;
const MIN_HISTOGRAM_SPACING = 8;
// Geodesic distance at which `remoteness` and `isolations` are 0.5.
const DISTANCE_MIDPOINT = 0.75 * GEODESIC_SCALE;

/** Returns the `scene`: all measures of the regions that do not depend on their labels. */
export function* analyzeScene(regions, { paletteSize, textureWeight }) {
  const { count, kinds, graph, unknownArea } = regions;
  const palette = yield* assignPaletteEntries(regions, paletteSize);
  const borders = weighBorders(regions);
  yield;
  const isKnownBackground = tabulateValues(
    count,
    (region) => kinds[region] !== UNKNOWN,
    Uint8Array,
  );
  const backgroundDistances = computeGeodesicDistances(
    graph,
    borders.geodesicLengths,
    isKnownBackground,
  );
  const barrierDistances = computeGeodesicDistances(
    graph,
    borders.barrierHeights,
    isKnownBackground,
  );
  const saturateDistances = (distances) =>
    tabulateValues(count, (region) => saturateValue(distances[region], DISTANCE_MIDPOINT));
  yield;
  const histogramSpacing = Math.max(
    MIN_HISTOGRAM_SPACING,
    Math.sqrt(unknownArea) / LOCAL_HISTOGRAM_DENSITY,
  );
  return {
    ...borders,
    regions,
    palette,
    textureWeight,
    texturePalette: assignTextureEntries(regions),
    isKnownBackground,
    backgroundDistances,
    // From 0 to 1: how far a region is from the known background, and how firmly edges cut it off.
    remoteness: saturateDistances(backgroundDistances),
    isolations: saturateDistances(barrierDistances),
    hueMatches: measureHueMatches(regions, isKnownBackground),
    lineStrengths: measureLineStrengths(regions),
    globalLayout: createGlobalLayout(regions),
    localLayout: createLocalLayout(regions, histogramSpacing),
  };
}
