import { measureBoundaryShape } from './boundaryShape.js';
import { scaleVector } from './colorAlgebra.js';
import { measureSideColors } from './colorStatistics.js';
import { fitDiscriminant } from './discriminant.js';
import { MAX_DEPTH, processBandPixels } from './edgeBand.js';
import { createGridLookup } from './gridInterpolation.js';
import { getLinearStep } from './linearStep.js';
import { getModelConfidence } from './modelConfidence.js';
import { processCells } from './processItems.js';
import { dilateCells } from './sparseGrid.js';

// Per cell: three color weights, the bias and two confidences. The first four are premultiplied by
// the sum of the confidences, so a cell without a model has no effect on the interpolated one.
const CHANNEL_COUNT = 6;

// Estimates beyond these are the noise and texture of a pure side, and become exactly 0 or 1.
const CLEAR_ESTIMATE = 0.06;
const OPAQUE_ESTIMATE = 0.9;

// The largest change of alpha at the band's limit, and its growth per unit of depth toward the
// boundary. A larger change would show as a step where the band ends.
const LIMIT_CHANGE = 0.25;
const CHANGE_PER_DEPTH = 0.03;

/**
 * Returns the color model that recovers hair and fur: the band's `cells` that it reaches, and
 * `getModel(index)` for a pixel, which may be null. Alpha is locally a linear function of color
 * (Levin, Lischinski and Weiss, 2008), so it can be fitted on a coarse grid and interpolated.
 */
export function* fitColorModel(scene, boundary, band) {
  const { grid } = scene;
  const softCells = band.cells.filter((cell) => band.isNarrowCell[cell] === 0);
  const cells = yield* dilateCells(grid, softCells);
  const { getForeground, getBackground } = yield* measureSideColors(scene, band, cells);
  const getShape = yield* measureBoundaryShape(scene, boundary, cells);
  const models = new Float32Array(grid.cellCount * CHANNEL_COUNT);
  yield* processCells(cells, (cell) => {
    if (band.isNarrowCell[cell] === 1) return;
    const foreground = getForeground(cell);
    const background = getBackground(cell);
    const shape = getShape(cell);
    const discriminant = foreground && background && fitDiscriminant(foreground, background);
    if (!shape || !discriminant) return;
    const { kept, selected } = getModelConfidence(discriminant, shape);
    const { red, green, blue } = scaleVector(discriminant.weights, kept + selected);
    const bias = discriminant.bias * (kept + selected);
    models.set([red, green, blue, bias, kept, selected], cell * CHANNEL_COUNT);
  });
  return {
    cells: cells.filter((cell) => band.isBandCell[cell] === 1),
    getModel: createGridLookup(grid, models, readModel),
  };
}

function readModel(channels) {
  const confidenceSum = channels[4] + channels[5];
  if (confidenceSum === 0) return null;
  return {
    red: channels[0] / confidenceSum,
    green: channels[1] / confidenceSum,
    blue: channels[2] / confidenceSum,
    bias: channels[3] / confidenceSum,
    keptConfidence: channels[4],
    selectedConfidence: channels[5],
  };
}

function limitChange(alpha, depth) {
  if (depth > 0) {
    const minAlpha = 1 - LIMIT_CHANGE - CHANGE_PER_DEPTH * (MAX_DEPTH - depth);
    return alpha > minAlpha ? alpha : minAlpha;
  }
  const maxAlpha = LIMIT_CHANGE + CHANGE_PER_DEPTH * (MAX_DEPTH + depth);
  return alpha < maxAlpha ? alpha : maxAlpha;
}

/** Moves the mask toward the color model's estimate as far as the model is trusted. */
export function* applyColorModel(scene, band, { cells, getModel }) {
  const { pixels, mask } = scene;
  const { depths } = band;
  yield* processBandPixels(scene, band, cells, (index) => {
    const model = getModel(index);
    if (model === null) return;
    const pixel = pixels[index];
    const estimate =
      model.red * (pixel & 255) +
      model.green * ((pixel >> 8) & 255) +
      model.blue * ((pixel >> 16) & 255) +
      model.bias;
    const value = mask[index];
    if (value === 0 && estimate <= CLEAR_ESTIMATE) return;
    if (value === 255 && estimate >= OPAQUE_ESTIMATE) return;
    const depth = depths[index];
    const confidence = depth > 0 ? model.keptConfidence : model.selectedConfidence;
    const alpha = limitChange(getLinearStep(estimate, CLEAR_ESTIMATE, OPAQUE_ESTIMATE), depth);
    mask[index] = value + confidence * (255 * alpha - value) + 0.5;
  });
}
