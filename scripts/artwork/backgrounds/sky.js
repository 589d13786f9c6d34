// Fair-weather cumulus. Each cloud is a noise-displaced ellipsoid, rendered by ray marching.

import { createGradient, mixColors, parseColor } from '../shading/color.js';
import { getLength, smoothstep } from '../shading/math.js';
import { createBillowNoise, createFractalNoise } from '../shading/noise.js';

// Ordered from far to near. `haze` is the fraction of sky color in front of the cloud, and
// `erosion` thins it to fragments.
const CLOUDS = [
  { x: 0.42, y: 0.9, radius: 0.19, haze: 0.3, erosion: 0 },
  { x: 0.66, y: 0.85, radius: 0.2, haze: 0.12, erosion: 0 },
  { x: 0.95, y: 0.77, radius: 0.33, haze: 0, erosion: 0 },
  { x: 0.05, y: 0.82, radius: 0.3, haze: 0.02, erosion: 0 },
  { x: 0.24, y: 0.96, radius: 0.22, haze: 0.1, erosion: 0 },
  { x: 0.88, y: 0.97, radius: 0.25, haze: 0.1, erosion: 0 },
  { x: 0.56, y: 1.03, radius: 0.2, haze: 0.15, erosion: 0 },
  { x: -0.02, y: 1.02, radius: 0.2, haze: 0.15, erosion: 0 },
  { x: 0.37, y: 0.63, radius: 0.15, haze: 0.1, erosion: 0.22 },
  { x: 0.09, y: 0.37, radius: 0.31, haze: 0, erosion: 0.16 },
  { x: 0.86, y: 0.23, radius: 0.27, haze: 0, erosion: 0.2 },
];

// Lengths below are in units of the cloud's radius.
const BOUNDING_RADIUS = 1.3;
const MIN_STEP = 0.02;
const EXTINCTION = 22;
const SUN_DIRECTION = { x: -0.52, y: -0.76, z: -0.39 };
const SHADOW_SAMPLE_DISTANCES = [0.04, 0.12, 0.3];

const CIRRUS_COLOR = parseColor('#F4F8FD');
const sampleSkyGradient = createGradient(['#2F78CE', '#4C97E0', '#86BEEE', '#CFE5F6']);
const sampleCloudGradient = createGradient(['#9CB7D9', '#CCDCEE', '#F3F6FA', '#FFFEFB']);
const sampleBillow = createBillowNoise('cumulus');
const sampleNoise = createFractalNoise('cirrus');

/** Approximate signed distance to the surface of `cloud`, negative inside. */
function getCloudDistance(cloud, { x, y, z }, octaveCount) {
  const verticalScale = y > 0 ? 3.6 : 1.6;
  const envelope = (getLength(x, y * verticalScale, z * 1.3) - 0.9) / 1.6;
  const billow = sampleBillow(x * 1.3 + cloud.x * 40, y * 1.5 + cloud.y * 40, z * 1.3, octaveCount);
  return envelope + cloud.erosion - (0.24 + 0.7 * cloud.erosion) * billow;
}

function getSunlight(cloud, point) {
  let opticalDepth = 0;
  for (const distance of SHADOW_SAMPLE_DISTANCES) {
    const samplePoint = {
      x: point.x + SUN_DIRECTION.x * distance,
      y: point.y + SUN_DIRECTION.y * distance,
      z: point.z + SUN_DIRECTION.z * distance,
    };
    opticalDepth += smoothstep(
      distance * 0.2,
      -0.08 - distance * 0.3,
      getCloudDistance(cloud, samplePoint, 4),
    );
  }
  return Math.exp(-0.55 * opticalDepth);
}

function compositeCloud(backgroundColor, cloud, imageX, imageY) {
  const x = (imageX - cloud.x) / cloud.radius;
  const y = (imageY - cloud.y) / cloud.radius;
  const visibility = (1 - cloud.haze) * smoothstep(0.45, -0.15, y);
  if (visibility === 0 || getLength(x, y) > BOUNDING_RADIUS) return backgroundColor;

  // The top of a cumulus is crisp and its base is diffuse.
  const edgeWidth = 0.08 + 1.8 * cloud.erosion + 0.4 * smoothstep(-0.35, 0.25, y);
  let transmittance = 1;
  let sunlight = 0;
  for (let z = -1; z < 1 && transmittance > 0.005;) {
    const point = { x, y, z };
    const distance = getCloudDistance(cloud, point, 6);
    if (distance < 0) {
      const density = smoothstep(0, -edgeWidth, distance);
      const scattered = transmittance * (1 - Math.exp(-EXTINCTION * MIN_STEP * density));
      sunlight += scattered * getSunlight(cloud, point);
      transmittance -= scattered;
    }
    z += Math.max(distance * 0.6, MIN_STEP);
  }

  const opacity = 1 - transmittance;
  if (opacity === 0) return backgroundColor;
  return mixColors(backgroundColor, sampleCloudGradient(sunlight / opacity), opacity * visibility);
}

export function createSkyShader() {
  return (x, y) => {
    const streakY = y + 0.3 * x + 0.02 * sampleNoise(x * 2, y * 2, 6);
    const cirrus = smoothstep(-0.7, 2, sampleNoise(x * 1.1, streakY * 4.5, 7, 0.62));
    let color = mixColors(sampleSkyGradient(y + 0.08 * (0.5 - x)), CIRRUS_COLOR, 0.11 * cirrus);
    const turbulentX = x + 0.003 * sampleNoise(x * 22 + 30, y * 22, 4, 0.6);
    const turbulentY = y + 0.002 * sampleNoise(x * 22, y * 22 + 30, 4, 0.6);
    for (const cloud of CLOUDS) color = compositeCloud(color, cloud, turbulentX, turbulentY);
    return color;
  };
}
