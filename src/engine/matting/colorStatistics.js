import { DEPTH_PER_PIXEL, MAX_DEPTH } from './edgeBand.js';
import { getSquaredDistance, MIN_VISIBLE_PIXEL } from './pixelColors.js';
import { processCells } from './processItems.js';
import { getSampleShift, poolCells, SAMPLE_STRIDE } from './sparseGrid.js';

// Per cell: the total weight, 3 sums of channels and 6 sums of their products.
const MOMENT_COUNT = 10;

// Pooling across cells. Opaque hair can lie far from its boundary, so its window is the wider one.
const BACKGROUND_DECAY = 0.25;
const FOREGROUND_DECAY = 0.7;

// A pixel that an earlier step erased was already refined, so it is purer than a selected one.
const ERASED_WEIGHT = 8;

// Kept pixels count less the more they resemble the background, up to about this RGB distance.
const DISTINCT_DISTANCE = 80;

// A cell outside the band holds no thin detail of the edge, so fewer of its rows are sampled.
const FAR_ROW_STEP = 3;

const NO_COLOR = -1;

/** Tabulates `getWeight(depth in pixels)` by depth. A pixel outside the band has weight 1. */
function createDepthWeights(getWeight) {
  return Float64Array.from({ length: MAX_DEPTH + 1 }, (_, depth) =>
    depth === 0 ? 1 : getWeight(depth / DEPTH_PER_PIXEL),
  );
}

// Faint strands reach deep into a selection, so its weights fall fourfold with each pixel.
const SELECTED_WEIGHTS = createDepthWeights(
  (distance) => (1 << Math.floor(2 * distance)) / (1 << 19),
);
const KEPT_WEIGHTS = createDepthWeights((distance) => distance / 20);

function* sumMoments({ width, pixels, mask, grid }, band, { cells, maskValue, decay, getWeight }) {
  const sums = new Float64Array(grid.cellCount * MOMENT_COUNT);
  yield* processCells(cells, (cell) => {
    const { left, top, right, bottom } = grid.getCellRect(cell);
    let total = 0;
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    let redRed = 0;
    let redGreen = 0;
    let redBlue = 0;
    let greenGreen = 0;
    let greenBlue = 0;
    let blueBlue = 0;
    const rowStep = band.isBandCell[cell] === 1 ? 1 : FAR_ROW_STEP;
    for (let y = top; y < bottom; y += rowStep) {
      const rowEnd = y * width + right;
      for (
        let index = y * width + left + getSampleShift(y);
        index < rowEnd;
        index += SAMPLE_STRIDE
      ) {
        if (mask[index] !== maskValue) continue;
        const pixel = pixels[index];
        if (pixel < MIN_VISIBLE_PIXEL) continue;
        const weight = rowStep * getWeight(index, pixel, cell);
        const red = pixel & 255;
        const green = (pixel >> 8) & 255;
        const blue = (pixel >> 16) & 255;
        total += weight;
        redSum += weight * red;
        greenSum += weight * green;
        blueSum += weight * blue;
        redRed += weight * red * red;
        redGreen += weight * red * green;
        redBlue += weight * red * blue;
        greenGreen += weight * green * green;
        greenBlue += weight * green * blue;
        blueBlue += weight * blue * blue;
      }
    }
    sums.set(
      [
        total,
        redSum,
        greenSum,
        blueSum,
        redRed,
        redGreen,
        redBlue,
        greenGreen,
        greenBlue,
        blueBlue,
      ],
      cell * MOMENT_COUNT,
    );
  });
  yield* poolCells({ grid, cells, sums, decay });
  return sums;
}

function fitGaussian(sums, cell) {
  const offset = cell * MOMENT_COUNT;
  const total = sums[offset];
  if (total === 0) return null;
  const red = sums[offset + 1] / total;
  const green = sums[offset + 2] / total;
  const blue = sums[offset + 3] / total;
  return {
    mean: { red, green, blue },
    covariance: {
      redRed: sums[offset + 4] / total - red * red,
      redGreen: sums[offset + 5] / total - red * green,
      redBlue: sums[offset + 6] / total - red * blue,
      greenGreen: sums[offset + 7] / total - green * green,
      greenBlue: sums[offset + 8] / total - green * blue,
      blueBlue: sums[offset + 9] / total - blue * blue,
    },
  };
}

/**
 * Measures the colors on each side of the boundary around `cells`, favoring the pixels that are
 * least likely to be blends. Returns `getBackground(cell)` and `getForeground(cell)`, which give
 * `{ mean, covariance }`, or null without samples.
 */
export function* measureSideColors(scene, band, cells) {
  const { previousMask, grid } = scene;
  const { depths } = band;
  const backgroundSums = yield* sumMoments(scene, band, {
    cells,
    maskValue: 0,
    decay: BACKGROUND_DECAY,
    getWeight(index) {
      return previousMask[index] === 0 ? ERASED_WEIGHT : SELECTED_WEIGHTS[-depths[index] | 0];
    },
  });

  const backgroundColors = new Int32Array(grid.cellCount);
  yield* processCells(cells, (cell) => {
    const mean = fitGaussian(backgroundSums, cell)?.mean;
    backgroundColors[cell] = mean ? mean.red | (mean.green << 8) | (mean.blue << 16) : NO_COLOR;
  });

  const foregroundSums = yield* sumMoments(scene, band, {
    cells,
    maskValue: 255,
    decay: FOREGROUND_DECAY,
    getWeight(index, pixel, cell) {
      if (backgroundColors[cell] === NO_COLOR) return 0;
      const squaredDistance = getSquaredDistance(pixel, backgroundColors[cell]);
      const distinctness =
        squaredDistance / (squaredDistance + DISTINCT_DISTANCE * DISTINCT_DISTANCE);
      return KEPT_WEIGHTS[depths[index]] * distinctness * distinctness;
    },
  });

  return {
    getBackground: (cell) => fitGaussian(backgroundSums, cell),
    getForeground: (cell) => fitGaussian(foregroundSums, cell),
  };
}
