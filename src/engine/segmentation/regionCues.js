// A cue is one feature of a region. After changing or adding a cue, refit the weights in models.js.

import { clamp } from '../../utils/clamp.js';
import { compareColorLikelihoods } from './colorLikelihood.js';
import { diffuseValues } from './diffusion.js';
import { computeGeodesicDistances } from './geodesicDistances.js';
import { getSigmoid, tabulateValues } from './numeric.js';
import { GEODESIC_SCALE } from './regionBorders.js';

// See `diffuseValues`: the lower the fidelity, the farther a value spreads.
const COLOR_FIDELITY = 0.01;
const NEIGHBORHOOD_FIDELITY = 0.001;
const SURE_SUBJECT_PROBABILITY = 0.85;
// Minimum initial probability, in clutter, of a region whose depth ratio is at least 1.
const MIN_DEEP_PROBABILITY = 0.6;

/** Favors regions far from the gesture and, on a plain backdrop, those that edges enclose. */
export function getInitialProbabilities(scene, depthRatios) {
  const { isKnownBackground, isolations, remoteness, plainness } = scene;
  return tabulateValues(isKnownBackground.length, (region) => {
    if (isKnownBackground[region]) return 0;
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
  // The weights of the three depth ramps form a piecewise linear function of the depth ratio.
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
  const { regions, palette, texturePalette, globalLayout, localLayout, isKnownBackground } = scene;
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
    isKnownBackground[region]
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
