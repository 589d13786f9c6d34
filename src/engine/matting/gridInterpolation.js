import { CELL_SIZE } from './sparseGrid.js';

// Six blocks span a cell, so the steps between them are too small to see.
const BLOCK_SHIFT = 2;
const BLOCK_SIZE = 1 << BLOCK_SHIFT;

/**
 * Returns `getValue(pixelIndex)`: the result of `createValue(channels)` for `cellValues`,
 * interpolated bilinearly between cell centers. It is computed once per block of 4×4 pixels.
 */
export function createGridLookup(grid, cellValues, createValue) {
  const { width, height, columnCount, cellCount, firstCell } = grid;
  const channelCount = cellValues.length / cellCount;
  const channels = new Float64Array(channelCount);
  const blockColumnCount = Math.ceil(width / BLOCK_SIZE);
  const valueIndexes = new Int32Array(blockColumnCount * Math.ceil(height / BLOCK_SIZE));
  // Index 0 marks a block that has no value yet.
  const values = [null];

  function interpolateBlock(blockColumn, blockRow) {
    const column = ((blockColumn + 0.5) * BLOCK_SIZE) / CELL_SIZE + 0.5;
    const row = ((blockRow + 0.5) * BLOCK_SIZE) / CELL_SIZE + 0.5;
    const rightShare = column - (column | 0);
    const lowerShare = row - (row | 0);
    let lower = (firstCell + (row | 0) * columnCount + (column | 0)) * channelCount;
    let upper = lower - columnCount * channelCount;
    for (let channel = 0; channel < channelCount; channel++, lower++, upper++) {
      const top =
        cellValues[upper - channelCount] * (1 - rightShare) + cellValues[upper] * rightShare;
      const bottom =
        cellValues[lower - channelCount] * (1 - rightShare) + cellValues[lower] * rightShare;
      channels[channel] = top * (1 - lowerShare) + bottom * lowerShare;
    }
    return channels;
  }

  return function getValue(pixelIndex) {
    const y = (pixelIndex / width) | 0;
    const blockColumn = (pixelIndex - y * width) >> BLOCK_SHIFT;
    const block = (y >> BLOCK_SHIFT) * blockColumnCount + blockColumn;
    const valueIndex = valueIndexes[block];
    if (valueIndex !== 0) return values[valueIndex];
    const value = createValue(interpolateBlock(blockColumn, y >> BLOCK_SHIFT));
    valueIndexes[block] = values.length;
    values.push(value);
    return value;
  };
}
