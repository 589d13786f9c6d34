// A low round platform in front of an arched niche, lit from the left.

import { createGradient, mixColors } from '../shading/color.js';
import { getFalloff, getLength, lerp, smoothstep } from '../shading/math.js';
import { createFractalNoise } from '../shading/noise.js';

const FLOOR_Y = 0.76;
const ARCH = { centerY: 0.4, radius: 0.29 };
const PLATFORM = { topY: 0.785, height: 0.075, radiusX: 0.35, radiusY: 0.058 };
const FLUTE_WIDTH = 0.029;

const sampleRoomGradient = createGradient(['#94584A', '#C78B79', '#E6B5A3', '#F6D8CA']);
const sampleStoneGradient = createGradient(['#B08C7E', '#DDC5B9', '#F5E9E1', '#FFFAF5']);

/** Antialiased coverage of the region where `signedDistance` is negative. */
function getCoverage(signedDistance) {
  return smoothstep(0.0007, -0.0007, signedDistance);
}

function getArchDistance(x, y) {
  return getLength(x - 0.5, Math.min(y - ARCH.centerY, 0)) - ARCH.radius;
}

function getWallLight(x, y) {
  const archDistance = getArchDistance(x, y);
  const bevel = 0.5 * (x - 0.42) * getFalloff(archDistance / 0.003);
  const faceLight = 0.6 + 0.26 * getFalloff(x / 0.8, (y - 0.25) / 0.8) + bevel;

  const flutePhase = (2 * Math.PI * (x - 0.5)) / FLUTE_WIDTH;
  const fluting = Math.sin(flutePhase + 0.7 * Math.sin(flutePhase));
  const directLight = smoothstep(0.035, -0.035, getArchDistance(x - 0.055, y - 0.035));
  const occlusion = 0.09 * Math.exp(-Math.abs(archDistance) / 0.025);
  const nicheLight = 0.33 + 0.02 * fluting + directLight * (0.23 + 0.04 * fluting) - occlusion;
  return lerp(faceLight, nicheLight, getCoverage(archDistance));
}

/** Distance from the center of the platform's base, in units of its radius. */
function getBaseDistance(x, y) {
  const baseY = PLATFORM.topY + PLATFORM.height;
  return getLength((x - 0.5) / PLATFORM.radiusX, (y - baseY) / PLATFORM.radiusY);
}

function getFloorLight(x, y) {
  const castShadow = 0.34 * smoothstep(1.22, 0.75, getBaseDistance(x - 0.085, y + 0.006));
  const baseGap = Math.max(getBaseDistance(x, y) - 1, 0);
  const contactShadow = 0.3 * Math.exp(-baseGap / 0.025) + 0.16 * Math.exp(-baseGap / 0.18);
  return 0.98 - 0.14 * x - castShadow - contactShadow;
}

function getRoomLight(x, y) {
  const cornerShadow = 0.09 * Math.exp(-Math.abs(y - FLOOR_Y) / 0.025);
  return lerp(getFloorLight(x, y), getWallLight(x, y), getCoverage(y - FLOOR_Y)) - cornerShadow;
}

export function createPodiumShader() {
  const sampleNoise = createFractalNoise('podium');

  return (x, y) => {
    const texture = 0.005 * sampleNoise(x * 12, y * 12, 5, 0.9);
    const normalX = (x - 0.5) / PLATFORM.radiusX;
    const normalZ = Math.sqrt(Math.max(1 - normalX * normalX, 0));
    const backEdgeY = PLATFORM.topY - normalZ * PLATFORM.radiusY;
    const frontEdgeY = PLATFORM.topY + normalZ * PLATFORM.radiusY;
    const platformCoverage = getCoverage(
      Math.max(
        backEdgeY - y,
        y - frontEdgeY - PLATFORM.height,
        Math.abs(x - 0.5) - PLATFORM.radiusX,
      ),
    );
    const sideLight = 0.18 + 0.52 * smoothstep(-0.6, 1.1, 0.55 * normalZ - 0.83 * normalX);
    const topLight = 0.84 - 0.06 * normalX + (y - PLATFORM.topY);
    const edgeHighlight = 0.14 * getFalloff((y - frontEdgeY) / 0.0016);
    const stoneLight = lerp(sideLight, topLight, getCoverage(y - frontEdgeY)) + edgeHighlight;

    return mixColors(
      sampleRoomGradient(getRoomLight(x, y) + texture),
      sampleStoneGradient(stoneLight + texture),
      platformCoverage,
    );
  };
}
