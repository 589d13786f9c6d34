import { createGardenShader } from './garden.js';
import { createHillsShader } from './hills.js';
import { createLightsShader } from './lights.js';
import { createMarbleShader } from './marble.js';
import { createPalmShader } from './palm.js';
import { createPaperShader } from './paper.js';
import { createPodiumShader } from './podium.js';
import { createPortraitShader } from './portrait.js';
import { createSkyShader } from './sky.js';
import { createSunsetShader } from './sunset.js';
import { createSweepShader } from './sweep.js';
import { createWindowShader } from './window.js';
import { createWoodShader } from './wood.js';

/** Keyed by the ids of src/constants/bundledBackgrounds.js. A factory may return a promise. */
export const SHADER_FACTORIES = {
  studio: () => createSweepShader(['#C8C8C8', '#E0E0E0', '#F1F1F1', '#FDFDFD']),
  charcoal: () => createSweepShader(['#0E0F12', '#1F2023', '#37383B', '#5B5C5F']),
  honey: () => createSweepShader(['#CE8418', '#E8A72B', '#F6C447', '#FDDC7A']),
  window: createWindowShader,
  palm: createPalmShader,
  podium: createPodiumShader,
  portrait: createPortraitShader,
  marble: createMarbleShader,
  wood: createWoodShader,
  paper: createPaperShader,
  garden: createGardenShader,
  sky: createSkyShader,
  sunset: createSunsetShader,
  hills: createHillsShader,
  lights: createLightsShader,
};
