import { mixColors, parseColor, scaleColor } from './color.js';
import { getFalloff, smoothstep } from './math.js';
import { createFractalNoise } from './noise.js';

const FLOOR_Y = 0.77;
const EYE_LEVEL_Y = 0.3;

/**
 * Returns the shader of a plaster wall above a matte floor, with sunlight from the upper left.
 * `sampleSunlight(x, y)` is the light on the plane of the wall; the part below FLOOR_Y lands on the
 * floor. `wallColors` and `floorColors` are [shadow, sunlit] hex pairs.
 */
export function createSunlitRoomShader({ sampleSunlight, wallColors, floorColors }) {
  const sampleNoise = createFractalNoise('plaster');
  const [shadedWall, sunlitWall] = wallColors.map(parseColor);
  const [shadedFloor, sunlitFloor] = floorColors.map(parseColor);
  const samplePlasterHeight = (x, y) => sampleNoise(x * 22, y * 26, 5, 0.56);

  function shadeWall(x, y) {
    const sunlight = sampleSunlight(x, y);
    const slope = samplePlasterHeight(x + 0.0006, y + 0.0006) - samplePlasterHeight(x, y);
    const relief = slope * (0.035 + 0.04 * sunlight);
    const mottling = 0.012 * sampleNoise(x * 3, y * 3, 4, 0.7);
    const bounceLight = 0.15 * getFalloff((x - 0.55) / 0.6, (y - 0.65) / 0.55);
    const color = mixColors(shadedWall, sunlitWall, sunlight);
    return scaleColor(color, 0.87 + bounceLight + relief + mottling);
  }

  function shadeFloor(x, y) {
    const perspective = (FLOOR_Y - EYE_LEVEL_Y) / (y - EYE_LEVEL_Y);
    const floorX = 0.5 + (x - 0.5) * perspective;
    const wallDistance = 1 - perspective;
    const sunlight = sampleSunlight(floorX - wallDistance * 1.05, FLOOR_Y + wallDistance * 0.9);
    const mottling = 0.008 * sampleNoise(floorX * 9, wallDistance * 22, 5, 0.8);
    return scaleColor(
      mixColors(shadedFloor, sunlitFloor, sunlight),
      1 - 0.15 * wallDistance + mottling,
    );
  }

  return (x, y) => {
    const floorCoverage = smoothstep(FLOOR_Y - 0.001, FLOOR_Y + 0.001, y);
    const cornerDistance = Math.abs(y - FLOOR_Y);
    const occlusion =
      0.07 * Math.exp(-cornerDistance / 0.03) + 0.12 * Math.exp(-cornerDistance / 0.003);
    const wall = shadeWall(x, y);
    const color = floorCoverage > 0 ? mixColors(wall, shadeFloor(x, y), floorCoverage) : wall;
    return scaleColor(color, 1 - occlusion);
  };
}
