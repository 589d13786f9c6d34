import { processInSlices } from '../slices.js';
import { CHANNEL_COUNT, createCellSampler } from './colorSampling.js';

const BAND_RADIUS = 2;
const NODES_PER_SLICE = 3000;

/**
 * Collects the cells of `cellSize` pixels within BAND_RADIUS cells of `points`, a flat list of
 * pixel coordinates x0, y0, x1, y1, and so on. Each such cell is a node. The result has `count`,
 * per node `lefts`, `tops`, `colors`, `isOpaque` and `slots`, and `nodeTable`, which holds node + 1
 * at the node's slot. The slots of vertical neighbors are `tableWidth` apart.
 */
export function* createBoundaryBand({ image, points, cellSize }) {
  const columnCount = Math.ceil(image.width / cellSize);
  const rowCount = Math.ceil(image.height / cellSize);
  const tableWidth = columnCount + 2;
  const nodeTable = new Int32Array(tableWidth * (rowCount + 2));
  const slots = [];

  yield* processInSlices(points.length / 2, NODES_PER_SLICE, (start, end) => {
    for (let point = start; point < end; point++) {
      const column = (points[2 * point] / cellSize + 0.5) | 0;
      const row = (points[2 * point + 1] / cellSize + 0.5) | 0;
      const firstColumn = column > BAND_RADIUS ? column - BAND_RADIUS : 0;
      const endColumn = column + BAND_RADIUS < columnCount ? column + BAND_RADIUS : columnCount;
      const endRow = row + BAND_RADIUS < rowCount ? row + BAND_RADIUS : rowCount;
      for (let bandRow = row > BAND_RADIUS ? row - BAND_RADIUS : 0; bandRow < endRow; bandRow++) {
        const rowStart = (bandRow + 1) * tableWidth + 1;
        for (let slot = rowStart + firstColumn; slot < rowStart + endColumn; slot++) {
          if (nodeTable[slot] === 0) nodeTable[slot] = slots.push(slot);
        }
      }
    }
  });

  const count = slots.length;
  const lefts = new Int32Array(count);
  const tops = new Int32Array(count);
  const colors = new Float32Array(count * CHANNEL_COUNT);
  const isOpaque = new Uint8Array(count);
  const sampleCell = createCellSampler(image, cellSize, colors);
  yield* processInSlices(count, NODES_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const tableRow = (slots[node] / tableWidth) | 0;
      const left = (slots[node] - tableRow * tableWidth - 1) * cellSize;
      const top = (tableRow - 1) * cellSize;
      lefts[node] = left;
      tops[node] = top;
      if (sampleCell(left, top, node)) isOpaque[node] = 1;
    }
  });
  return { count, cellSize, lefts, tops, colors, isOpaque, slots, nodeTable, tableWidth };
}
