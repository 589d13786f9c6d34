import { clamp } from '../../utils/clamp.js';
import { UNKNOWN } from './cellGrid.js';
import {
  compareColorLikelihoods,
  createGlobalLayout,
  createLocalLayout,
} from './colorLikelihood.js';
import { assignPaletteEntries, assignTextureEntries } from './colorPalette.js';
import { diffuseValues } from './diffusion.js';
import { computeGeodesicDistances } from './geodesicDistances.js';
import { getSigmoid, saturateValue, tabulateValues } from './numeric.js';
import { measureHueMatches, measureLineStrengths } from './plainBackdrop.js';
import { GEODESIC_SCALE, weighBorders } from './regionBorders.js';

// Local color histograms per side of the unknown area.
const LOCAL_HISTOGRAM_DENSITY = 4;
const MIN_HISTOGRAM_SPACING = 8;
const DISTANCE_MIDPOINT = 0.75 * GEODESIC_SCALE;
// See `diffuseValues`: the lower the fidelity, the farther a value spreads.
const COLOR_FIDELITY = 0.01;
const NEIGHBORHOOD_FIDELITY = 0.001;
const SURE_SUBJECT_PROBABILITY = 0.85;
// In clutter, the initial probability of a deep region is at least this.
const MIN_DEEP_PROBABILITY = 0.6;

/** Returns the `scene`: all measures of the regions that do not depend on their labels. */
export function* analyzeScene(regions, { paletteSize, textureWeight }) {
  const { count, kinds, graph, unknownArea } = regions;
  const palette = yield* assignPaletteEntries(regions, paletteSize);
  const borders = weighBorders(regions);
  yield;
  const isKnown = tabulateValues(count, (region) => kinds[region] !== UNKNOWN, Uint8Array);
  const backgroundDistances = computeGeodesicDistances(graph, borders.geodesicLengths, isKnown);
  const barriers = computeGeodesicDistances(graph, borders.barrierHeights, isKnown);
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
    isKnown,
    backgroundDistances,
    // From 0 to 1: how far a region is from the known background, and how firmly edges cut it off.
    remoteness: saturateDistances(backgroundDistances),
    isolations: saturateDistances(barriers),
    hueMatches: measureHueMatches(regions, isKnown),
    lineStrengths: measureLineStrengths(regions),
    globalLayout: createGlobalLayout(regions),
    localLayout: createLocalLayout(regions, histogramSpacing),
  };
}

/** Guesses that the subject is what lies deep and, on a plain backdrop, behind an edge. */
export function getInitialProbabilities(scene, depthRatios) {
  const { isKnown, isolations, remoteness, plainness } = scene;
  return tabulateValues(isKnown.length, (region) => {
    if (isKnown[region]) return 0;
    const ifCluttered = MIN_DEEP_PROBABILITY + (1 - MIN_DEEP_PROBABILITY) * remoteness[region];
    const ifDeep = plainness * isolations[region] + (1 - plainness) * ifCluttered;
    return Math.min(1, depthRatios[region]) * ifDeep;
  });
}

/**
 * Returns the cues that all gestures share, each as a function of the region index. A depth ratio
 * is a region's distance from the gesture divided by the expected distance of the subject.
 */
export function* computeSharedCues(scene, probabilities, depthRatios) {
  const { regions, remoteness, isolations, hueMatches, lineStrengths, plainness } = scene;
  const { count } = regions;
  const colorCues = yield* computeColorCues(scene, probabilities);
  const neighborCues = yield* computeNeighborCues(scene, probabilities);
  // Three ramps approximate any monotonic function of the depth ratio.
  const middleDepths = tabulateValues(count, (region) => clamp(depthRatios[region] - 0.6, 0, 1));
  const greatDepths = tabulateValues(count, (region) => clamp(depthRatios[region] / 1.5 - 1, 0, 1));
  return {
    ...colorCues,
    ...neighborCues,
    bias: () => 1,
    remotenessIfCluttered: (region) => remoteness[region] * (1 - plainness),
    backdropHue: (region) => hueMatches[region],
    lineIfPlain: (region) => lineStrengths[region] * isolations[region] * plainness,
    plainness: () => plainness,
    isolation: (region) => isolations[region],
    shallowDepth: (region) => Math.max(0, 0.8 - depthRatios[region]),
    middleDepth: (region) => middleDepths[region],
    greatDepth: (region) => greatDepths[region],
    depthIfPlain: (region) => (middleDepths[region] + greatDepths[region]) * plainness,
    smoothColorIfDeep: (region) =>
      colorCues.smoothColor(region) * (middleDepths[region] + greatDepths[region]),
  };
}

function* computeColorCues(scene, probabilities) {
  const { regions, palette, texturePalette, globalLayout, localLayout, isKnown } = scene;
  const compareLikelihoods = (bins, layout) =>
    compareColorLikelihoods({ regions, palette: bins, layout, probabilities });
  const { logRatios: globalRatios, separation } = compareLikelihoods(palette, globalLayout);
  const { logRatios: rawTextureRatios } = compareLikelihoods(texturePalette, globalLayout);
  // On a plain backdrop, texture misleads: a shadow has some, and a thin line has none.
  const textureWeight = scene.textureWeight * (1 - scene.plainness);
  const textureRatios = tabulateValues(
    regions.count,
    (region) => textureWeight * rawTextureRatios[region],
  );
  yield;
  const { logRatios: localRatios } = compareLikelihoods(palette, localLayout);
  yield;
  const colorProbabilities = tabulateValues(regions.count, (region) =>
    isKnown[region]
      ? 0
      : getSigmoid(globalRatios[region] + localRatios[region] + textureRatios[region]),
  );
  const smoothProbabilities = diffuseValues(scene, colorProbabilities, COLOR_FIDELITY);
  yield;
  return {
    separation: () => separation,
    globalColor: (region) => globalRatios[region],
    globalColorIfSeparated: (region) => globalRatios[region] * separation,
    texture: (region) => textureRatios[region],
    localColor: (region) => localRatios[region],
    smoothColor: (region) => smoothProbabilities[region],
  };
}

function* computeNeighborCues(scene, probabilities) {
  const { regions, geodesicLengths, backgroundDistances } = scene;
  const neighborhoods = diffuseValues(scene, probabilities, NEIGHBORHOOD_FIDELITY);
  yield;
  const isSureSubject = tabulateValues(
    regions.count,
    (region) => probabilities[region] > SURE_SUBJECT_PROBABILITY,
    Uint8Array,
  );
  const subjectDistances = computeGeodesicDistances(regions.graph, geodesicLengths, isSureSubject);
  yield;
  return {
    previousProbability: (region) => probabilities[region],
    neighborhoodProbability: (region) => neighborhoods[region],
    // After Bai and Sapiro, "A Geodesic Framework for Fast Interactive Image and Video
    // Segmentation and Matting", 2007.
    geodesicBalance: (region) =>
      (backgroundDistances[region] - subjectDistances[region]) /
      (backgroundDistances[region] + subjectDistances[region] + GEODESIC_SCALE / 2),
  };
}
