// The parameters of `labelRegions` for each gesture. `cueWeights` holds one weight per stage.
//
// The weights are logistic regressions, fitted stage by stage on the quality benchmark's tuning
// photos, with uneven lassos and strokes added, and on the same subjects composited over other
// photos and over plain backdrops with shadows. They are only valid for the cues as defined.

export const LASSO_MODEL = {
  paletteSize: 64,
  smoothness: 0.1,
  subjectBias: 0.5,
  minIslandFraction: 0.04,
  cueWeights: {
    separation: [4.29, -0.53, 0.16],
    globalColor: [0.12, -0.07, -0.03],
    globalColorIfSeparated: [0.33, 0.47, 0.41],
    localColor: [0.3, 0.24, 0.25],
    smoothColor: [5.37, 2.42, 1.74],
    previousProbability: [-0.16, -2.3, -1.55],
    neighborhoodProbability: [-0.39, 1.23, 1.22],
    geodesicBalance: [0.54, 1.06, 0.76],
    bias: [-5.64, -1.22, -1.64],
    plainness: [1.24, 2.08, 1.49],
    isolation: [1.36, 0.46, 0.87],
    isolationIfPlain: [-0.94, 0.07, 0.02],
    textureIfCluttered: [0.36, 0.65, 0.53],
    shallowDepth: [-2.59, -4.18, -4.08],
    middleDepth: [-0.44, 0.95, 0.28],
    greatDepth: [0.25, 0.24, -0.18],
    depthIfPlain: [-0.19, -1.04, -0.77],
    smoothColorIfDeep: [1.9, 1.39, 1.26],
    frameProximity: [-1.28, -1.15, -0.98],
    depthIfTracing: [0.29, 1.3, 1.32],
    tracing: [0.52, -0.05, -0.02],
    centrality: [-1.23, -2.41, -1.21],
  },
};

export const FRAME_MODEL = {
  paletteSize: 64,
  smoothness: 0.1,
  subjectBias: 0.4,
  minIslandFraction: 0.15,
  cueWeights: {
    separation: [0.46, 0.2, 0.58],
    globalColor: [0.5, -0.1, -0.05],
    globalColorIfSeparated: [2.64, 0.76, 0.51],
    localColor: [-0.45, 0.18, 0.27],
    smoothColor: [4.13, 0.99, 0.8],
    previousProbability: [-0.83, -2.14, -1.98],
    neighborhoodProbability: [-0.34, 1.76, 1.05],
    geodesicBalance: [-0.4, 0.5, 0.5],
    bias: [-4.91, -2.4, -2.29],
    plainness: [0.65, 1.1, 0.69],
    isolation: [4.05, 2, 2.07],
    isolationIfPlain: [-0.03, -0.77, -0.3],
    textureIfCluttered: [0.02, -0.22, -0.26],
    shallowDepth: [-0.46, -0.1, -0.24],
    middleDepth: [-0.84, -0.17, -0.14],
    greatDepth: [-0.59, -0.04, -0.08],
    depthIfPlain: [-0.04, 0.05, 0.02],
    smoothColorIfDeep: [1.56, 0.79, 0.91],
  },
};

export const STROKE_MODEL = {
  paletteSize: 32,
  smoothness: 0.04,
  // Losing subject costs the user more than leaving background.
  subjectBias: 1.7,
  minIslandFraction: 0.02,
  cueWeights: {
    separation: [-1.6, -1.83, 0.33],
    globalColor: [0.54, -0.06, -0.07],
    globalColorIfSeparated: [-1.18, 0.27, 0.33],
    localColor: [-0.34, 0.34, 0.34],
    smoothColor: [7.17, 3.43, 2.34],
    previousProbability: [1.31, -1.57, -0.75],
    neighborhoodProbability: [-1.5, 0.33, 1.19],
    geodesicBalance: [0.07, 0.83, 0.06],
    bias: [-8.29, -2.63, -3.84],
    plainness: [1.7, 0.83, 0.76],
    isolation: [-0.28, -1.26, -0.35],
    isolationIfPlain: [2.52, 1.13, 1.28],
    textureIfCluttered: [2.57, 1, 1.12],
    shallowDepth: [-1.68, -2.74, -2.61],
    middleDepth: [-0.45, 1.19, 0.98],
    greatDepth: [-1.06, 0.34, 0.23],
    depthIfPlain: [-0.29, -0.46, -0.57],
    smoothColorIfDeep: [0.98, -0.45, -0.4],
    alongsideStroke: [2.25, 0.74, 0.67],
    onSubjectSide: [-0.27, 3.03, 1.35],
  },
};
