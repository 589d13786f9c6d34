// The parameters of `labelRegions` for each gesture:
// - `paletteSize`: bins of a color histogram
// - `textureWeight`: weight of texture relative to color
// - `smoothness`: cost of the outline in the graph cut
// - `clutteredBias`, `plainBias`: log odds added to every score in the graph cut, by background
// - `minIslandFraction`: see `removeIslands`
// - `cueWeights`: one weight per stage for each cue of regionCues.js and of the gesture's prior
//
// The cue weights are logistic regressions, fitted stage by stage on the quality benchmark's tuning
// photos, with uneven lassos and strokes added, and on the same subjects composited over other
// photos and over plain backdrops with shadows. They are only valid for the cues as defined.
// `npm run fit -- <photos directory>` repeats that procedure. The weights below come from an
// earlier implementation of it with other random composites, so it yields similar values, not
// identical ones. It does not fit the other parameters.

export const LASSO_MODEL = {
  paletteSize: 112,
  textureWeight: 1,
  smoothness: 0.07,
  clutteredBias: 0.7,
  plainBias: 0.1,
  minIslandFraction: 0.04,
  cueWeights: {
    separation: [3.78, -0.75, -0.23],
    globalColor: [0.23, -0.12, -0.08],
    globalColorIfSeparated: [0.5, 0.62, 0.5],
    texture: [0.45, 0.36, 0.33],
    localColor: [0.16, 0.25, 0.27],
    smoothColor: [5.82, 2.2, 1.66],
    previousProbability: [-0.87, -2.15, -1.36],
    neighborhoodProbability: [-1.08, 0.85, 0.77],
    geodesicBalance: [0.56, 1.19, 0.87],
    bias: [-4.61, -0.44, -0.83],
    remotenessIfCluttered: [2.75, 0.6, 0.66],
    backdropHue: [-2, -0.55, -0.55],
    lineIfPlain: [0.22, 1.16, 1.53],
    plainness: [2.56, 2.13, 1.62],
    isolation: [-1.77, -0.46, -0.21],
    shallowDepth: [-3.06, -3.98, -3.85],
    middleDepth: [-0.67, 0.41, -0.03],
    greatDepth: [0.65, 0.25, -0.13],
    depthIfPlain: [0.34, -0.59, -0.49],
    smoothColorIfDeep: [1.26, 1.22, 1.05],
    frameProximity: [-0.91, -0.92, -0.77],
    depthIfTracing: [1.4, 1.88, 1.75],
    centrality: [-1.39, -2.2, -1.03],
  },
};

export const FRAME_MODEL = {
  paletteSize: 64,
  textureWeight: 0.3,
  smoothness: 0.07,
  clutteredBias: 0.5,
  plainBias: 0.3,
  minIslandFraction: 0.15,
  cueWeights: {
    separation: [-1.77, 1.09, 1.29],
    globalColor: [0.77, 0.07, 0.04],
    globalColorIfSeparated: [0.42, 0.65, 0.52],
    texture: [2.59, 0.94, 0.77],
    localColor: [-0.28, 0.04, 0.14],
    smoothColor: [4.15, 1.88, 0.93],
    previousProbability: [-1.1, -2.36, -1.66],
    neighborhoodProbability: [-2.19, 0.77, 1.08],
    geodesicBalance: [1.51, 1.63, 1.17],
    bias: [-1.8, -1.73, -1.79],
    remotenessIfCluttered: [0.68, 0.7, 0.57],
    backdropHue: [-3.82, -1.35, -1.35],
    lineIfPlain: [1.68, 2.49, 2.79],
    plainness: [2.27, 0.62, 0.36],
    isolation: [-0.34, -0.53, -0.11],
    shallowDepth: [-0.44, 0.07, -0.11],
    middleDepth: [-0.01, 0.02, 0.11],
    greatDepth: [0.21, 0.18, 0.17],
    depthIfPlain: [0.25, -0.03, -0.06],
    smoothColorIfDeep: [0.5, 0.42, 0.39],
  },
};

export const STROKE_MODEL = {
  paletteSize: 32,
  textureWeight: 1,
  smoothness: 0.04,
  // Losing subject costs the user more than leaving background.
  clutteredBias: 2.5,
  plainBias: 2.2,
  minIslandFraction: 0.02,
  cueWeights: {
    separation: [0.15, -0.65, 0.47],
    globalColor: [0.25, -0.13, -0.17],
    globalColorIfSeparated: [-0.36, 0.34, 0.41],
    texture: [0.95, 0.25, 0.13],
    localColor: [0.29, 0.51, 0.46],
    smoothColor: [6.24, 1.58, 1.71],
    previousProbability: [1.62, -0.79, -0.6],
    neighborhoodProbability: [-1.6, 0.11, 0.58],
    geodesicBalance: [0.51, 0.56, 0.15],
    bias: [-7.17, -2.65, -3.32],
    remotenessIfCluttered: [0.14, 0.07, 0.19],
    backdropHue: [-2.92, -0.9, -1.02],
    lineIfPlain: [0.82, 0.78, 1.03],
    plainness: [1.75, 0.13, 0.22],
    isolation: [-2.31, -0.45, -0.08],
    shallowDepth: [-1.59, -2.44, -2.38],
    middleDepth: [-0.56, 1.04, 0.88],
    greatDepth: [-1.13, 0.18, 0.11],
    depthIfPlain: [0.55, -0.07, -0.11],
    smoothColorIfDeep: [0.94, -0.37, -0.33],
    alongsideStroke: [2.68, 0.74, 0.8],
    onSubjectSide: [-0.81, 3.08, 1.31],
  },
};
