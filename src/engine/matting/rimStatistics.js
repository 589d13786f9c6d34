import { createGridLookup } from './gridInterpolation.js';
import { getLinearStep } from './linearStep.js';
import { MIN_VISIBLE_PIXEL, packColor } from './pixelColors.js';
import { processCells } from './processItems.js';
import { dilateCells, getSampleShift, SAMPLE_STRIDE } from './sparseGrid.js';

// Each side has four channels: the weighted sums of red, green and blue, then the total weight.
const FOREGROUND_CHANNEL = 0;
const BACKGROUND_CHANNEL = 4;
/** The sum of squared mask differences. */
const EDGE_ENERGY_CHANNEL = 8;
/** The part of the edge energy that follows an edge of the photo. */
const MATCHED_ENERGY_CHANNEL = 9;
const CHANNEL_COUNT = 10;

/** Differences are taken between a sample and the pixels this far to its right and below it. */
export const DIFFERENCE_SPAN = 3;

// A mask edge follows the photo if it explains this share of the color variation across it, and
// the color changes by this RGB distance. The rim of a brush stroke across a subject does neither.
const MIN_FIT = 0.28;
const FULL_FIT = 0.48;
const MIN_CONTRAST = 28;
const FULL_CONTRAST = 50;

// The fit counts less where alpha typically changes by less than this over DIFFERENCE_SPAN, because
// the wide rim of a large brush also matches mere shading.
const STEEP_ALPHA_CHANGE = 0.36;

/** Weights by mask value, alpha^8, so that blends hardly affect a side's mean color. */
export const PURITY_WEIGHTS = Float64Array.from({ length: 256 }, (_, value) => {
  const squaredAlpha = (value * value) / (255 * 255);
  return squaredAlpha * squaredAlpha * squaredAlpha * squaredAlpha;
});

function sumSideColors({ width, pixels, mask }, { left, top, right, bottom }) {
  let keptRed = 0;
  let keptGreen = 0;
  let keptBlue = 0;
  let keptTotal = 0;
  let erasedRed = 0;
  let erasedGreen = 0;
  let erasedBlue = 0;
  let erasedTotal = 0;
  for (let y = top; y < bottom; y++) {
    const rowEnd = y * width + right;
    for (let index = y * width + left + getSampleShift(y); index < rowEnd; index += SAMPLE_STRIDE) {
      const pixel = pixels[index];
      if (pixel < MIN_VISIBLE_PIXEL) continue;
      const value = mask[index];
      const keptWeight = PURITY_WEIGHTS[value];
      const erasedWeight = PURITY_WEIGHTS[255 - value];
      const red = pixel & 255;
      const green = (pixel >> 8) & 255;
      const blue = (pixel >> 16) & 255;
      keptRed += keptWeight * red;
      keptGreen += keptWeight * green;
      keptBlue += keptWeight * blue;
      keptTotal += keptWeight;
      erasedRed += erasedWeight * red;
      erasedGreen += erasedWeight * green;
      erasedBlue += erasedWeight * blue;
      erasedTotal += erasedWeight;
    }
  }
  return [keptRed, keptGreen, keptBlue, keptTotal, erasedRed, erasedGreen, erasedBlue, erasedTotal];
}

/** Regresses color differences on mask differences. Returns the edge and the matched energy. */
function measureEdgeEnergy({ width, height, pixels, mask }, { left, top, right, bottom }) {
  let edgeEnergy = 0;
  let alphaChangeSum = 0;
  let colorEnergy = 0;
  let redProduct = 0;
  let greenProduct = 0;
  let blueProduct = 0;

  function addDifference(firstIndex, secondIndex) {
    const alphaChange = (mask[secondIndex] - mask[firstIndex]) / 255;
    const first = pixels[firstIndex];
    const second = pixels[secondIndex];
    if (first < MIN_VISIBLE_PIXEL || second < MIN_VISIBLE_PIXEL) return;
    const red = (second & 255) - (first & 255);
    const green = ((second >> 8) & 255) - ((first >> 8) & 255);
    const blue = ((second >> 16) & 255) - ((first >> 16) & 255);
    edgeEnergy += alphaChange * alphaChange;
    alphaChangeSum += Math.abs(alphaChange);
    colorEnergy += red * red + green * green + blue * blue;
    redProduct += alphaChange * red;
    greenProduct += alphaChange * green;
    blueProduct += alphaChange * blue;
  }

  for (let y = top; y < bottom; y++) {
    for (let x = left + getSampleShift(y); x < right; x += SAMPLE_STRIDE) {
      const index = y * width + x;
      const value = mask[index];
      const rightIndex = index + DIFFERENCE_SPAN;
      const lowerIndex = index + DIFFERENCE_SPAN * width;
      if (x + DIFFERENCE_SPAN < width && mask[rightIndex] !== value)
        addDifference(index, rightIndex);
      if (y + DIFFERENCE_SPAN < height && mask[lowerIndex] !== value)
        addDifference(index, lowerIndex);
    }
  }
  if (colorEnergy === 0) return [edgeEnergy, 0];
  const squaredProduct =
    redProduct * redProduct + greenProduct * greenProduct + blueProduct * blueProduct;
  const steepness = Math.min(1, edgeEnergy / alphaChangeSum / STEEP_ALPHA_CHANGE);
  const fit = (steepness * squaredProduct) / (edgeEnergy * colorEnergy);
  const contrast = Math.sqrt(squaredProduct) / edgeEnergy;
  const match =
    getLinearStep(fit, MIN_FIT, FULL_FIT) * getLinearStep(contrast, MIN_CONTRAST, FULL_CONTRAST);
  return [edgeEnergy, edgeEnergy * match];
}

function readMeanColor(channels, first) {
  const total = channels[first + 3];
  return packColor(
    channels[first] / total,
    channels[first + 1] / total,
    channels[first + 2] / total,
  );
}

function readRegion(channels) {
  const hasBothSides = channels[FOREGROUND_CHANNEL + 3] > 0 && channels[BACKGROUND_CHANNEL + 3] > 0;
  if (!hasBothSides || channels[MATCHED_ENERGY_CHANNEL] === 0) return null;
  return {
    foreground: readMeanColor(channels, FOREGROUND_CHANNEL),
    background: readMeanColor(channels, BACKGROUND_CHANNEL),
    edgeMatch: channels[MATCHED_ENERGY_CHANNEL] / channels[EDGE_ENERGY_CHANNEL],
  };
}

/**
 * Returns `getRegion(pixelIndex)` for the pixels of `rimCells`. A region has mean `foreground` and
 * `background` RGB words and `edgeMatch`, the degree to which its mask follows an edge of the
 * photo. It is null where the mask follows none.
 */
export function* measureRimStatistics(scene, rimCells) {
  const { grid } = scene;
  const statistics = new Float64Array(grid.cellCount * CHANNEL_COUNT);
  yield* processCells(yield* dilateCells(grid, rimCells), (cell) => {
    const rect = grid.getCellRect(cell);
    statistics.set(sumSideColors(scene, rect), cell * CHANNEL_COUNT + FOREGROUND_CHANNEL);
    statistics.set(measureEdgeEnergy(scene, rect), cell * CHANNEL_COUNT + EDGE_ENERGY_CHANNEL);
  });
  return createGridLookup(grid, statistics, readRegion);
}
