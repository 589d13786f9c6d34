// Flat-sawn oak planks. Each plank is a plane cut through the concentric growth rings of a log.

import { clamp } from '../../../src/utils/clamp.js';
import { createGradient, scaleColor } from '../shading/color.js';
import { getFalloff, getLength, smoothstep } from '../shading/math.js';
import { createFractalNoise, createRandom } from '../shading/noise.js';

const PLANK_TONES = [0.64, 0.8, 0.7, 0.82, 0.66];
const PLANK_COUNT = PLANK_TONES.length;

export function createWoodShader() {
  const sampleNoise = createFractalNoise('wood');
  const getRandom = createRandom('oak');
  const sampleGradient = createGradient(['#6A482D', '#A07752', '#C5A07A', '#DFC4A1']);
  const planks = PLANK_TONES.map((tone) => ({
    pithOffset: getRandom(-0.11, 0.11),
    pithDepth: getRandom(0.07, 0.12),
    taper: getRandom(0.03, 0.06) * Math.sign(getRandom(-1, 1)),
    ringFrequency: getRandom(90, 140),
    tone,
    noiseOffset: getRandom(0, 100),
  }));

  function getGrainTone(plank, x, offsetY) {
    const along = x + plank.noiseOffset;
    const across = offsetY + 0.006 * sampleNoise(along * 1.6, offsetY * 5, 2);
    const radius =
      getLength(across - plank.pithOffset, plank.pithDepth + plank.taper * (x - 0.5)) +
      0.003 * sampleNoise(along * 1.5, across * 12, 3) +
      0.0006 * sampleNoise(along * 14, across * 330, 2);
    const ringPosition =
      radius * plank.ringFrequency + 0.7 * sampleNoise(radius * 30, plank.noiseOffset);
    const ringPhase = ringPosition % 1;
    const latewood = smoothstep(0.25, 0.88, ringPhase) ** 2 * smoothstep(1, 0.88, ringPhase);
    const pores = smoothstep(0.3, 0.9, sampleNoise(along * 38, across * 620));
    const fibers = sampleNoise(along * 1.1, across * 16, 6, 0.75);
    return plank.tone - 0.15 * latewood - pores * (0.05 + 0.17 * latewood) + 0.065 * fibers;
  }

  return (x, y) => {
    const plankIndex = Math.floor(y * PLANK_COUNT);
    const offsetY = y - (plankIndex + 0.5) / PLANK_COUNT;
    const jointY = clamp(Math.round(y * PLANK_COUNT), 1, PLANK_COUNT - 1) / PLANK_COUNT;
    const jointShadow = 0.75 * getFalloff((y - jointY) / 0.0015);
    const bevelLight = 0.14 * getFalloff((y - jointY - 0.0022) / 0.001);
    const light = 0.86 + 0.2 * getFalloff((x - 0.4) / 0.7, (y - 0.35) / 0.7);
    const color = sampleGradient(getGrainTone(planks[plankIndex], x, offsetY));
    return scaleColor(color, light * (1 - jointShadow + bevelLight));
  };
}
