import { Skia } from '@shopify/react-native-skia';

/** Rec. 709 luma weights of red, green and blue. */
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
const ALPHA_ROW = [0, 0, 0, 1, 0];

/** Returns a 4×5 color matrix: channel × gain + luma × lumaGain + offset, on a 0..1 scale. */
function createMatrix({ gain = 1, lumaGain = 0, offset = 0 }) {
  const colorRows = LUMA_WEIGHTS.flatMap((_, row) => [
    ...LUMA_WEIGHTS.map((weight, column) => weight * lumaGain + (row === column ? gain : 0)),
    0,
    offset,
  ]);
  return [...colorRows, ...ALPHA_ROW];
}

/** In order of application. `amount` is the adjustment scaled to -1..1. */
const MATRIX_FACTORIES = {
  brightness: (amount) => createMatrix({ offset: amount / 2 }),
  contrast: (amount) => createMatrix({ gain: 1 + amount, offset: -amount / 2 }),
  saturation: (amount) => createMatrix({ gain: 1 + amount, lumaGain: -amount }),
};

/**
 * Returns a color filter that applies brightness, contrast and saturation, clamping after each, or
 * null if all three are 0. `track` is the callback of `withResources`.
 */
export function createAdjustmentFilter(adjustments, track) {
  let combinedFilter = null;
  for (const [name, createAdjustmentMatrix] of Object.entries(MATRIX_FACTORIES)) {
    if (adjustments[name] === 0) continue;
    const matrix = createAdjustmentMatrix(adjustments[name] / 100);
    const filter = track(Skia.ColorFilter.MakeMatrix(matrix));
    combinedFilter = combinedFilter
      ? track(Skia.ColorFilter.MakeCompose(filter, combinedFilter))
      : filter;
  }
  return combinedFilter;
}
