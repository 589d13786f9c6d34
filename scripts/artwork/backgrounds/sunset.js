// The sun over a calm sea. The water reflects the sky along the slope of its waves.

import {
  addLight,
  compressHighlights,
  createGradient,
  mixColors,
  parseColor,
} from '../shading/color.js';
import { getFalloff, getLength, smoothstep } from '../shading/math.js';
import { createFractalNoise } from '../shading/noise.js';

const HORIZON_Y = 0.66;
const SUN = { x: 0.76, elevation: 0.045, radius: 0.021 };
const SUN_COLOR = parseColor('#FFE2A6');
const GLOW_COLOR = parseColor('#FFA445');
const WATER_COLOR = parseColor('#1F3556');

const sampleSkyGradient = createGradient([
  '#EE8F68',
  '#FBB978',
  '#EDB09A',
  '#B69CB4',
  '#7C83B4',
  '#50669F',
]);
const sampleLitCloud = createGradient(['#FFB067', '#FFC088', '#FF9F82', '#EE9297']);
const sampleShadedCloud = createGradient(['#D9806C', '#B9707A', '#8A6488', '#615A87']);
const sampleNoise = createFractalNoise('sunset');

function shadeClearSky(x, elevation) {
  const sunDistance = getLength((x - SUN.x) * 0.6, elevation - SUN.elevation);
  return addLight(
    sampleSkyGradient(elevation / HORIZON_Y),
    GLOW_COLOR,
    1.1 * Math.exp(-sunDistance / 0.07),
  );
}

function sampleCloudDensity(x, elevation) {
  const depth = 1 / (elevation + 0.16);
  const planeX = (x - 0.6) * depth;
  const banks = sampleNoise(planeX * 0.4 + 3, depth * 1.3 + 0.35 * planeX, 2);
  return 0.15 + 0.6 * banks + 0.36 * sampleNoise(planeX * 4, depth * 5.5, 5, 0.62);
}

function shadeSky(x, elevation) {
  const density = sampleCloudDensity(x, elevation);
  const sunwardDensity = sampleCloudDensity(x + 0.003, elevation - 0.002 - 0.018 * elevation);
  const lighting = smoothstep(-0.7, 0.7, density - sunwardDensity + 0.8 * (0.6 - density));
  const height = elevation / HORIZON_Y;
  const cloud = mixColors(sampleShadedCloud(height), sampleLitCloud(height), lighting);
  const coverage = smoothstep(-0.15, 0.9, density) * smoothstep(0.01, 0.16, elevation);
  const sunDistance = getLength(x - SUN.x, (elevation - SUN.elevation) * 1.06) / SUN.radius;
  const sunlight = 2.5 * smoothstep(1.1, 0.85, sunDistance) + 0.7 * Math.exp(-sunDistance / 1.8);
  return addLight(
    mixColors(shadeClearSky(x, elevation), cloud, 0.92 * coverage),
    SUN_COLOR,
    sunlight,
  );
}

/** `depression` is the distance below the horizon. */
function shadeSea(x, depression) {
  const depth = 1 / (depression + 0.035);
  const planeX = (x - 0.5) * depth;
  const swell = 0.35 * sampleNoise(planeX * 0.5, depth * 1.6 + 0.2 * planeX);
  const slope = swell + 0.55 * sampleNoise(planeX * 2.6, depth * 6.5 + swell, 4, 0.62);
  const lateralSlope = sampleNoise(planeX * 5 + 50, depth * 13, 3, 0.6);
  const reflectedElevation = Math.max(
    0.2 + 0.8 * depression + slope * (0.1 + 0.25 * depression),
    0,
  );
  const reflectance = 0.95 * Math.exp(-2 * reflectedElevation);
  const water = mixColors(WATER_COLOR, shadeClearSky(x, reflectedElevation * 0.9), reflectance);

  const pathWidth = 0.028 + 0.17 * depression;
  const glitter =
    getFalloff((x - SUN.x) / pathWidth + 0.6 * lateralSlope) *
    smoothstep(0.35 - depression, -0.7, slope);
  const sheen = 0.2 * getFalloff((x - SUN.x) / (3 * pathWidth), depression / 0.28);
  return addLight(
    addLight(water, GLOW_COLOR, sheen + 0.7 * glitter),
    SUN_COLOR,
    0.8 * glitter ** 2,
  );
}

export function createSunsetShader() {
  return (x, y) => {
    if (y < HORIZON_Y) return compressHighlights(shadeSky(x, HORIZON_Y - y));
    const depression = y - HORIZON_Y;
    const haze = 0.75 * smoothstep(0.0015, 0, depression) + 0.25 * Math.exp(-depression / 0.015);
    return compressHighlights(mixColors(shadeSea(x, depression), shadeClearSky(x, 0), haze));
  };
}
