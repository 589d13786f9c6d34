import { clamp } from '../../../src/utils/clamp.js';
import { rasterizeSvg } from '../rasterizeSvg.js';
import { lerp } from './math.js';

const MASK_SIDE = 1500;
const IMAGE_UNITS = 1000;
const MARGIN_UNITS = (MASK_SIDE - IMAGE_UNITS) / 2;

/**
 * Rasterizes `layers` ({ markup, blur }) over black and returns `sampleMask(x, y)`: their
 * brightness, 0–1, at shader coordinates. The image spans 0–1000 in SVG units, and the mask extends
 * 250 units beyond each edge.
 */
export async function createLightMask(layers) {
  const bounds = `x="${-MARGIN_UNITS}" y="${-MARGIN_UNITS}" width="${MASK_SIDE}" height="${MASK_SIDE}"`;
  const blurredLayers = layers.map(
    ({ markup, blur }, index) => `
      <filter id="blur-${index}" filterUnits="userSpaceOnUse" ${bounds}
        color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${blur}"/></filter>
      <g filter="url(#blur-${index})">${markup}</g>`,
  );
  const mask = await rasterizeSvg({
    width: MASK_SIDE,
    height: MASK_SIDE,
    viewBox: [-MARGIN_UNITS, -MARGIN_UNITS, MASK_SIDE, MASK_SIDE],
    markup: blurredLayers.join(''),
  })
    .flatten()
    .extractChannel('red')
    .raw()
    .toBuffer();

  const getMaskCoordinate = (value) => clamp(value * IMAGE_UNITS + MARGIN_UNITS, 0, MASK_SIDE - 2);

  return (x, y) => {
    const column = getMaskCoordinate(x);
    const row = getMaskCoordinate(y);
    const topLeft = Math.floor(row) * MASK_SIDE + Math.floor(column);
    const bottomLeft = topLeft + MASK_SIDE;
    const top = lerp(mask[topLeft], mask[topLeft + 1], column % 1);
    const bottom = lerp(mask[bottomLeft], mask[bottomLeft + 1], column % 1);
    return lerp(top, bottom, row % 1) / 255;
  };
}
