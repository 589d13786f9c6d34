import { clamp } from '../../../src/utils/clamp.js';
import { createWaveField } from '../random.js';
import { blurSubjectMask, drawImage, measureSubject } from './labeledPhoto.js';

const GRAY_WALL_PROBABILITY = 0.5;
const FLOOR_PROBABILITY = 0.25;
const SHADOW_PROBABILITY = 0.7;
const FOLD_PROBABILITY = 0.3;
const LIGHT_EDGE_PROBABILITY = 0.3;

/** Draws an unevenly lit wall or cloth for the subject of `photo`, sometimes with a floor. */
export async function drawPlainBackdrop(photo, random) {
  const subject = measureSubject(photo);
  const { top, bottom } = subject.bounds;
  const wallColor = pickWallColor(random);
  const floorColor = wallColor.map((value) => value * random.getNumber(0.5, 0.8));
  const floorY = random.getBoolean(FLOOR_PROBABILITY)
    ? top + (bottom - top) * random.getNumber(0.5, 0.9)
    : Infinity;
  const lightTint = random.getChannels(-40, 40);
  const grain = random.getNumber(1, 6);
  // Each returns a brightness factor near 1 for pixel (x, y).
  const shaders = [
    createGradientShader(photo.image, random),
    await createShadowShader(photo, subject, random),
    createClothShader(subject, random),
    createLightEdgeShader(subject, random),
  ];
  return drawImage(photo.image, (x, y) => {
    const brightness = shaders.reduce((product, getFactor) => product * getFactor(x, y), 1);
    const noise = random.getNumber(-grain, grain);
    const color = y > floorY ? floorColor : wallColor;
    return color.map(
      (value, channel) => value * brightness + lightTint[channel] * (brightness - 1) + noise,
    );
  });
}

function pickWallColor({ getBoolean, getNumber }) {
  const gray = getNumber(170, 250);
  return getBoolean(GRAY_WALL_PROBABILITY)
    ? [gray, gray + getNumber(-4, 4), gray + getNumber(-8, 8)]
    : [getNumber(20, 230), getNumber(60, 230), getNumber(20, 230)];
}

function createGradientShader({ width, height }, random) {
  const slopeX = random.getNumber(-0.25, 0.25);
  const slopeY = random.getNumber(-0.3, 0.3);
  const vignette = random.getNumber(0, 0.4);
  return (x, y) => {
    const offsetX = x / width - 0.5;
    const offsetY = y / height - 0.5;
    return 1 + slopeX * offsetX + slopeY * offsetY - vignette * (offsetX ** 2 + offsetY ** 2);
  };
}

async function createShadowShader(photo, { size }, random) {
  const { width } = photo.image;
  const coverages = await blurSubjectMask(photo, size * random.getNumber(0.025, 0.08));
  const strength = random.getBoolean(SHADOW_PROBABILITY) ? random.getNumber(0.15, 0.5) : 0;
  const offsetX = Math.round(size * random.getNumber(-0.15, 0.15));
  const offsetY = Math.round(size * random.getNumber(0, 0.12));
  return (x, y) => {
    const index = Math.max(0, y - offsetY) * width + clamp(x - offsetX, 0, width - 1);
    return 1 - (strength * coverages[index]) / 255;
  };
}

function createClothShader({ size }, random) {
  const getWave = createWaveField(random, 8 / size);
  const waveStrength = random.getNumber(0, 0.05);
  const foldStrength = random.getBoolean(FOLD_PROBABILITY) ? random.getNumber(0.02, 0.07) : 0;
  return (x, y) => {
    const wave = getWave(x, y);
    const fold = Math.sin((14 * x) / size + 0.6 * wave) ** 8;
    return 1 + waveStrength * wave - foldStrength * fold;
  };
}

/** A wavy step in brightness that passes behind the center of the subject. */
function createLightEdgeShader({ bounds, size }, random) {
  const getWave = createWaveField(random, 8 / size);
  const strength = random.getBoolean(LIGHT_EDGE_PROBABILITY) ? random.getNumber(0.04, 0.1) : 0;
  const angle = random.getAngle();
  const normal = { x: Math.cos(angle), y: Math.sin(angle) };
  const centerX = (bounds.left + bounds.right) / 2;
  const centerY = (bounds.top + bounds.bottom) / 2;
  return (x, y) => {
    const distance = (x - centerX) * normal.x + (y - centerY) * normal.y + 9 * getWave(x, y);
    return 1 + strength * Math.tanh(distance / 3);
  };
}
