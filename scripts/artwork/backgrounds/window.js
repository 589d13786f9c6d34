// Afternoon sun through a paned window, with the shadow of a branch outside.

import { createLightMask } from '../shading/lightMask.js';
import { createRandom } from '../shading/noise.js';
import { createSunlitRoomShader } from '../shading/sunlitRoom.js';

function drawPanes() {
  const panes = [0, 322].flatMap((x) =>
    [0, 275, 550].map((y) => `<rect x="${x}" y="${y}" width="296" height="258"/>`),
  );
  return `<g fill="white" transform="translate(170 40) skewY(17)">${panes.join('')}</g>`;
}

function drawTwig(transform, getRandom) {
  const leaves = Array.from({ length: 13 }, (_, index) => {
    const fraction = (index + 1) / 13;
    const angle = 25 * fraction + (index % 2 ? 1 : -1) * getRandom(20, 60);
    return `<path d="M0 0C25 -20 62 -18 92 0C62 16 25 18 0 0Z"
      transform="translate(${360 * fraction} ${80 * fraction ** 2}) rotate(${angle})
        scale(${getRandom(0.7, 1.05)} ${getRandom(0.55, 1.15)})"/>`;
  });
  return `<g transform="${transform}">
    <path d="M0 0Q180 0 360 80" fill="none" stroke="black" stroke-width="4"/>${leaves.join('')}</g>`;
}

export async function createWindowShader() {
  const getRandom = createRandom('window');
  const twigs = [
    { blur: 11, transform: 'translate(880 430) rotate(135) scale(0.9)' },
    { blur: 9, transform: 'translate(760 110) rotate(172) scale(0.95 -0.95)' },
    { blur: 4, transform: 'translate(860 200) rotate(160) scale(0.85 -0.85)' },
    { blur: 5.5, transform: 'translate(850 270) rotate(128) scale(0.75 -0.75)' },
  ];
  const sampleSunlight = await createLightMask([
    { blur: 6, markup: drawPanes() },
    ...twigs.map(({ blur, transform }) => ({ blur, markup: drawTwig(transform, getRandom) })),
  ]);
  return createSunlitRoomShader({
    sampleSunlight,
    wallColors: ['#D3C5B5', '#FAEFDD'],
    floorColors: ['#DDD2C5', '#FDF6E9'],
  });
}
