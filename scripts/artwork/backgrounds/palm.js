// Shadows of palm fronds on a sage wall.

import { createLightMask } from '../shading/lightMask.js';
import { lerp } from '../shading/math.js';
import { createRandom } from '../shading/noise.js';
import { createSunlitRoomShader } from '../shading/sunlitRoom.js';

const LEAFLET_COUNT = 42;

const FRONDS = [
  { blur: 12, opacity: 0.7, transform: 'translate(130 -170) rotate(8) scale(1.05)' },
  { blur: 7.5, opacity: 0.85, transform: 'translate(-260 420) rotate(22) scale(0.95)' },
  { blur: 3.5, opacity: 0.95, transform: 'translate(-90 30) rotate(12) scale(0.95)' },
];

function drawFrond({ opacity, transform }, getRandom) {
  const leaflets = Array.from({ length: LEAFLET_COUNT }, (_, index) => {
    const fraction = (index + 1) / LEAFLET_COUNT;
    const side = index % 2 ? 1 : -1;
    const angle =
      32 * fraction +
      side * lerp(60, 4, 0.3 * fraction + 0.7 * fraction ** 7) +
      getRandom(-3.5, 3.5);
    const length = (110 + 170 * Math.sin(0.5 + fraction * 2.4)) * getRandom(0.9, 1.08);
    const droop = getRandom(8, 32);
    return `<path d="M0 0Q${length * 0.45} -22 ${length} ${droop}Q${length * 0.4} 12 0 0Z"
      transform="translate(${620 * fraction} ${200 * fraction ** 2}) rotate(${angle})"/>`;
  });
  return `<g opacity="${opacity}" transform="${transform}">${leaflets.join('')}
    <path d="M0 0Q310 0 620 200" fill="none" stroke="black" stroke-width="6"/></g>`;
}

export async function createPalmShader() {
  const getRandom = createRandom('palm');
  const sampleSunlight = await createLightMask([
    { blur: 1, markup: '<circle cx="500" cy="500" r="1100" fill="white"/>' },
    ...FRONDS.map((frond) => ({ blur: frond.blur, markup: drawFrond(frond, getRandom) })),
  ]);
  return createSunlitRoomShader({
    sampleSunlight,
    wallColors: ['#829C8C', '#C1D3BC'],
    floorColors: ['#A2B5A6', '#DCE6D3'],
  });
}
