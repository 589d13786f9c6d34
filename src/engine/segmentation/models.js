// The parameters of `labelRegions` for each gesture. `cueWeights` holds one weight per stage.
//
// The weights are logistic regressions, fitted stage by stage on the quality benchmark's tuning
// photos, with uneven lassos and strokes added, and on the same subjects composited over other
// photos and over plain backdrops with shadows. They are only valid for the cues as defined.

export const LASSO_MODEL = {
  paletteSize: 64,
  smoothness: 0.1,
  subjectBias: 0.5,
  minIslandFraction: 0.08,
  cueWeights: {
    separation: [2.32, 0.77, 0.37],
    globalColor: [0.3, -0.05, 0],
    globalColorIfSeparated: [0.03, 0.46, 0.34],
    localColor: [0.12, 0.28, 0.33],
    smoothColor: [6.26, 2.84, 1.37],
    previousProbability: [-0.67, -2.74, -1.37],
    neighborhoodProbability: [1.25, 2.26, 2.24],
    geodesicBalance: [-0.53, 0.76, 0.48],
    bias: [-5.6, -2.33, -1.76],
    plainness: [1.34, 1.16, 0.79],
    isolation: [0.73, -0.15, 0.04],
    isolationIfPlain: [-0.84, 0.29, 0.46],
    textureIfCluttered: [0.21, 0.4, 0.37],
    shallowDepth: [-2.32, -3.32, -3.3],
    middleDepth: [-0.06, 0.56, 0.11],
    greatDepth: [0.84, 0.07, -0.18],
    depthIfPlain: [-0.52, -1.11, -0.7],
    smoothColorIfDeep: [1.09, 1.06, 1.04],
    frameProximity: [-0.67, -0.52, -0.39],
    depthIfTracing: [0.6, 1.39, 1.26],
    bulge: [0.2, -0.21, -0.02],
  },
};

export const FRAME_MODEL = {
  paletteSize: 64,
  smoothness: 0.1,
  subjectBias: 0.4,
  minIslandFraction: 0.15,
  cueWeights: {
    separation: [-0.07, 1.82, 1.5],
    globalColor: [1.07, 0.39, 0.42],
    globalColorIfSeparated: [-0.16, 0.41, 0.25],
    localColor: [-0.38, -0.01, 0.05],
    smoothColor: [4, 1.46, 1.17],
    previousProbability: [-1.05, -1.58, -1.66],
    neighborhoodProbability: [0.28, 1.59, 1.24],
    geodesicBalance: [-0.55, 0.18, 0.24],
    bias: [-3.54, -2.33, -2.05],
    plainness: [0.11, -0.83, -0.87],
    isolation: [1.78, 0.41, 0.49],
    isolationIfPlain: [0.58, 0.51, 0.96],
    textureIfCluttered: [0.05, 0.18, 0.15],
    shallowDepth: [-0.19, 0.06, -0.06],
    middleDepth: [0.04, 0.2, 0.22],
    greatDepth: [0.52, 0.5, 0.41],
    depthIfPlain: [-0.04, -0.03, -0.02],
    smoothColorIfDeep: [0.52, 0.41, 0.53],
  },
};

export const STROKE_MODEL = {
  paletteSize: 32,
  smoothness: 0.04,
  // Losing subject costs the user more than leaving background.
  subjectBias: 1.7,
  minIslandFraction: 0.02,
  cueWeights: {
    separation: [-0.58, -1.47, 0.25],
    globalColor: [0.44, 0.07, -0.04],
    globalColorIfSeparated: [-0.25, 0.2, 0.4],
    localColor: [-0.13, 0.22, 0.28],
    smoothColor: [6.09, 3.41, 2.73],
    previousProbability: [0.28, -1.48, -1.34],
    neighborhoodProbability: [0.71, 1.77, 1.58],
    geodesicBalance: [-0.73, 0.35, 0.15],
    bias: [-8.36, -4.02, -4.34],
    plainness: [1.51, 0.45, 0.24],
    isolation: [-0.08, -0.86, -0.32],
    isolationIfPlain: [0.74, 0.91, 1.03],
    textureIfCluttered: [2.15, 1.18, 1.16],
    shallowDepth: [-1.59, -2.03, -1.99],
    middleDepth: [-0.3, 1.01, 0.98],
    greatDepth: [-1.04, 0.09, 0.1],
    depthIfPlain: [0.23, -0.1, -0.23],
    smoothColorIfDeep: [1.13, -0.23, -0.17],
    alongsideStroke: [2.1, 0.8, 0.78],
    onSubjectSide: [0.14, 2.6, 1.42],
  },
};
