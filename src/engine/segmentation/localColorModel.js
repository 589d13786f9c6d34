import { VOID } from './cellGrid.js';
import { CHANNEL_COUNT } from './colorSampling.js';

const WINDOW_RADIUS = 3;
// Variance of sensor and JPEG noise, in squared color units.
const NOISE_VARIANCE = 30;
// Tuned on composites with exact outlines.
const SCORE_GAIN = 2;
const MAX_SCORE = 6;

// Per class: cell count, one sum per channel, sum of squares.
const MOMENT_COUNT = CHANNEL_COUNT + 2;
const SQUARE_SUM_INDEX = CHANNEL_COUNT + 1;
// One weight per channel, then the bias.
const COEFFICIENT_COUNT = CHANNEL_COUNT + 1;

/**
 * Returns `scoreColor(x, y, colors, index)`: the log odds that a color seen at pixel (x, y) is
 * subject. It is a linear discriminant between the subject and background cells nearby, so it is 0
 * halfway along a blurred edge and weak where either side is textured. Blocks of 2 × 2 cells share
 * a discriminant, which is fitted on first use.
 */
export function createLocalColorModel(grid, cellLabels) {
  const { width, height, left, top, cellSize } = grid;
  const blockSize = 2 * cellSize;
  const blockColumnCount = Math.ceil(width / 2);
  const blockRowCount = Math.ceil(height / 2);
  const isFitted = new Uint8Array(blockColumnCount * blockRowCount);
  const coefficients = new Float32Array(isFitted.length * COEFFICIENT_COUNT);
  const moments = new Float64Array(2 * MOMENT_COUNT);

  return function scoreColor(x, y, colors, index) {
    const blockColumn = ((x - left) / blockSize) | 0;
    const blockRow = ((y - top) / blockSize) | 0;
    if (x < left || y < top || blockColumn >= blockColumnCount || blockRow >= blockRowCount) {
      return 0;
    }
    const block = blockRow * blockColumnCount + blockColumn;
    const offset = block * COEFFICIENT_COUNT;
    if (!isFitted[block]) {
      isFitted[block] = 1;
      sumMoments(moments.fill(0), grid, cellLabels, 2 * blockColumn + 1, 2 * blockRow + 1);
      fitDiscriminant(moments, coefficients, offset);
    }
    const colorOffset = index * CHANNEL_COUNT;
    const score =
      coefficients[offset] * colors[colorOffset] +
      coefficients[offset + 1] * colors[colorOffset + 1] +
      coefficients[offset + 2] * colors[colorOffset + 2] +
      coefficients[offset + CHANNEL_COUNT];
    if (score > MAX_SCORE) return MAX_SCORE;
    return score < -MAX_SCORE ? -MAX_SCORE : score;
  };
}

/** Sums the cells around the top left corner of cell (centerColumn, centerRow). */
function sumMoments(
  moments,
  { width, height, kinds, colors },
  cellLabels,
  centerColumn,
  centerRow,
) {
  const firstColumn = Math.max(0, centerColumn - WINDOW_RADIUS);
  const endColumn = Math.min(width, centerColumn + WINDOW_RADIUS);
  const endRow = Math.min(height, centerRow + WINDOW_RADIUS);
  for (let row = Math.max(0, centerRow - WINDOW_RADIUS); row < endRow; row++) {
    for (let cell = row * width + firstColumn; cell < row * width + endColumn; cell++) {
      if (kinds[cell] === VOID) continue;
      const offset = cellLabels[cell] * MOMENT_COUNT;
      const luma = colors[cell * CHANNEL_COUNT];
      const redGreen = colors[cell * CHANNEL_COUNT + 1];
      const blueYellow = colors[cell * CHANNEL_COUNT + 2];
      moments[offset]++;
      moments[offset + 1] += luma;
      moments[offset + 2] += redGreen;
      moments[offset + 3] += blueYellow;
      moments[offset + SQUARE_SUM_INDEX] +=
        luma * luma + redGreen * redGreen + blueYellow * blueYellow;
    }
  }
}

function fitDiscriminant(moments, coefficients, offset) {
  const backgroundCount = moments[0];
  const subjectCount = moments[MOMENT_COUNT];
  if (backgroundCount === 0 || subjectCount === 0) return;
  let variance =
    NOISE_VARIANCE +
    moments[SQUARE_SUM_INDEX] / backgroundCount +
    moments[MOMENT_COUNT + SQUARE_SUM_INDEX] / subjectCount;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const background = moments[1 + channel] / backgroundCount;
    const subject = moments[MOMENT_COUNT + 1 + channel] / subjectCount;
    variance -= background * background + subject * subject;
    coefficients[offset + channel] = subject - background;
    coefficients[offset + CHANNEL_COUNT] += (background * background - subject * subject) / 2;
  }
  for (let index = 0; index < COEFFICIENT_COUNT; index++) {
    coefficients[offset + index] *= SCORE_GAIN / variance;
  }
}
