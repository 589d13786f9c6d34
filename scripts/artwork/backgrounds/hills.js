// Forested ridges that recede into morning mist.

import {
  addLight,
  compressHighlights,
  createGradient,
  mixColors,
  parseColor,
} from '../shading/color.js';
import { getFalloff, smoothstep } from '../shading/math.js';
import { createFractalNoise } from '../shading/noise.js';

// Ordered from far to near. `hexColors` are the colors of the crest and of the mist below it.
const RIDGES = [
  { y: 0.41, tilt: 0, frequency: 2.6, treeHeight: 0, hexColors: ['#CBC9D2', '#EEDDD3'] },
  { y: 0.47, tilt: 0, frequency: 2.1, treeHeight: 0, hexColors: ['#A8B3C5', '#DDD8D8'] },
  { y: 0.55, tilt: 0, frequency: 1.7, treeHeight: 0, hexColors: ['#829AB1', '#C8CFD7'] },
  { y: 0.64, tilt: 0.02, frequency: 1.4, treeHeight: 0.006, hexColors: ['#5C7D96', '#B2C2CE'] },
  { y: 0.74, tilt: -0.04, frequency: 1.1, treeHeight: 0.013, hexColors: ['#3F647A', '#97AFBD'] },
  { y: 0.86, tilt: 0.17, frequency: 0.9, treeHeight: 0.026, hexColors: ['#294C5A', '#7C9BA9'] },
  { y: 0.955, tilt: -0.13, frequency: 0.8, treeHeight: 0.052, hexColors: ['#16333B', '#486B74'] },
];

const EDGE_WIDTH = 0.0006;
const TREES_PER_HEIGHT = 5;
const TREE_ROW_SPACING = 0.45;
const SUN_COLOR = parseColor('#FFDDB0');
const sampleSkyGradient = createGradient(['#8FB0D0', '#BCCADA', '#EBDCD4', '#FBDFC2']);
const sampleNoise = createFractalNoise('hills');

function getCrestY(ridge, x) {
  const relief = 0.042 * sampleNoise(x * ridge.frequency, ridge.y * 90, 7, 0.46);
  return ridge.y + ridge.tilt * (x - 0.5) + relief;
}

/**
 * Coverage of the conifers in row `rowIndex`, counted downhill from the crest of `ridge`.
 * `rootDistance` is the distance below their roots, in units of `ridge.treeHeight`.
 */
function getTreeCoverage(ridge, rowIndex, x, rootDistance) {
  const spacing = ridge.treeHeight / TREES_PER_HEIGHT;
  const nearestIndex = Math.round(x / spacing);
  let coverage = 0;
  for (let treeIndex = nearestIndex - 2; treeIndex <= nearestIndex + 2; treeIndex++) {
    const trunkX = (treeIndex + 0.5 * sampleNoise(treeIndex * 3.7, rowIndex * 5)) * spacing;
    const height = 0.7 + 0.2 * sampleNoise(treeIndex * 0.13, rowIndex * 9, 4, 0.95);
    const tipDistance = rootDistance + height;
    const trunkDistance = Math.abs(x - trunkX) / ridge.treeHeight;
    const branches = sampleNoise(
      (tipDistance - 0.5 * trunkDistance) * 17,
      treeIndex + x / spacing,
      2,
      0.7,
    );
    const halfWidth = tipDistance * (0.21 + 0.1 * branches);
    coverage = Math.max(
      coverage,
      smoothstep(EDGE_WIDTH, -EDGE_WIDTH, (trunkDistance - halfWidth) * ridge.treeHeight),
    );
  }
  return coverage;
}

function compositeRidge(backgroundColor, ridge, x, y) {
  const crestDistance = y - getCrestY(ridge, x);
  if (crestDistance < -1.6 * ridge.treeHeight - EDGE_WIDTH) return backgroundColor;

  const wisps = sampleNoise(x * 2.5 + ridge.y * 70, y * 9, 5, 0.52);
  const shadeSlope = (slopeDistance) => {
    const valleyDepth = 0.6 * slopeDistance + 0.4 * (y - ridge.y) + 0.018 * wisps;
    return mixColors(ridge.color, ridge.mistColor, smoothstep(-0.04, 0.16, valleyDepth) ** 1.5);
  };
  const coverage = smoothstep(-EDGE_WIDTH, EDGE_WIDTH, crestDistance + 0.2 * ridge.treeHeight);
  let color = mixColors(backgroundColor, shadeSlope(crestDistance), coverage);
  if (ridge.treeHeight === 0) return color;

  // A treetop is higher than the ground behind it, so less mist covers it.
  const treeColor = shadeSlope(crestDistance - ridge.treeHeight);
  const nearestRow = Math.floor(crestDistance / (ridge.treeHeight * TREE_ROW_SPACING));
  for (let rowIndex = Math.max(nearestRow, 0); rowIndex <= nearestRow + 3; rowIndex++) {
    const rootDistance = crestDistance / ridge.treeHeight - rowIndex * TREE_ROW_SPACING;
    const rowColor = mixColors(
      treeColor,
      shadeSlope(crestDistance),
      smoothstep(-0.8, 0, rootDistance),
    );
    color = mixColors(color, rowColor, getTreeCoverage(ridge, rowIndex, x, rootDistance));
  }
  return color;
}

export function createHillsShader() {
  const ridges = RIDGES.map((ridge) => ({
    ...ridge,
    color: parseColor(ridge.hexColors[0]),
    mistColor: parseColor(ridge.hexColors[1]),
  }));

  return (x, y) => {
    const stratus = smoothstep(-0.2, 1.5, sampleNoise(x * 1.2, y * 9 + x, 6, 0.58));
    let color = sampleSkyGradient(y / 0.42 + 0.25 * stratus);
    for (const ridge of ridges) color = compositeRidge(color, ridge, x, y);
    const glow = 0.3 * getFalloff((x - 0.16) / 0.4, (y - 0.34) / 0.2);
    return compressHighlights(addLight(color, SUN_COLOR, glow));
  };
}
