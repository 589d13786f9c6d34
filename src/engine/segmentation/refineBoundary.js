import { processInSlices } from '../slices.js';
import { cutBand } from './bandCut.js';
import { createBoundaryBand } from './boundaryBand.js';
import { processRows, VOID } from './cellGrid.js';
import { createLabelMap, SUBJECT_LABEL } from './labelMap.js';
import { createLocalColorModel } from './localColorModel.js';

// Each level's cells are at most this many times smaller, so its band covers the previous error.
const LEVEL_RATIO = 3;
// Log odds in favor of the previous level's label.
const PREVIOUS_LABEL_WEIGHT = 0.2;
const NODES_PER_SLICE = 2000;

/**
 * Turns the labels of a cell grid into a label map of `image`. The boundary is cut again in a
 * narrow band at each finer level (Lombaert, Sun, Grady and Xu, "A Multilevel Banded Graph Cuts
 * Method for Fast Image Segmentation", 2005).
 */
export function* refineBoundary(image, grid, cellLabels) {
  const labelMap = yield* createLabelMap(image, grid, cellLabels);
  const scoreColor = createLocalColorModel(grid, cellLabels);

  function* refineLevel(points, cellSize) {
    const band = yield* createBoundaryBand({ image, points, cellSize });
    const { scores, previousLabels } = yield* scoreBand({ image, labelMap, band, scoreColor });
    const labels = yield* cutBand(band, scores, previousLabels);
    yield* paintBand({ image, labelMap, band, labels });
    return yield* findBandBoundary({ image, labelMap, band, labels });
  }

  let boundary = { innerPoints: yield* findGridBoundary(grid, cellLabels), rimPoints: [] };
  for (const cellSize of getLevelCellSizes(grid.cellSize)) {
    boundary = yield* refineLevel(boundary.innerPoints.concat(boundary.rimPoints), cellSize);
  }
  if (boundary.rimPoints.length > 0) yield* refineLevel(boundary.rimPoints, 1);
  return labelMap;
}

function getLevelCellSizes(cellSize) {
  return cellSize === 1 ? [1] : [cellSize, ...getLevelCellSizes(Math.ceil(cellSize / LEVEL_RATIO))];
}

function* findGridBoundary(grid, cellLabels) {
  const { width, left, top, cellSize, kinds } = grid;
  const points = [];
  yield* processRows(grid, (row) => {
    for (let column = 1, cell = row * width + 1; column < width - 1; column++, cell++) {
      const label = cellLabels[cell];
      const isBoundary =
        (label !== cellLabels[cell - 1] && kinds[cell - 1] !== VOID) ||
        (label !== cellLabels[cell - width] && kinds[cell - width] !== VOID);
      if (isBoundary && kinds[cell] !== VOID)
        points.push(left + column * cellSize, top + row * cellSize);
    }
  });
  return points;
}

function* scoreBand({ image, labelMap, band, scoreColor }) {
  const { width, height } = image;
  const { count, cellSize, lefts, tops, colors, isOpaque } = band;
  const centerOffset = cellSize >> 1;
  const scores = new Float32Array(count);
  const previousLabels = new Uint8Array(count);
  yield* processInSlices(count, NODES_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const x = lefts[node] + centerOffset < width ? lefts[node] + centerOffset : width - 1;
      const y = tops[node] + centerOffset < height ? tops[node] + centerOffset : height - 1;
      const label = labelMap[y * width + x];
      const colorScore = isOpaque[node] ? scoreColor(x, y, colors, node) : 0;
      previousLabels[node] = label ? 1 : 0;
      scores[node] = colorScore + (label ? PREVIOUS_LABEL_WEIGHT : -PREVIOUS_LABEL_WEIGHT);
    }
  });
  return { scores, previousLabels };
}

function paintBand({ image, labelMap, band, labels }) {
  const { width, height } = image;
  const { count, cellSize, lefts, tops } = band;
  return processInSlices(count, NODES_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const left = lefts[node];
      const top = tops[node];
      const right = left + cellSize < width ? left + cellSize : width;
      const bottom = top + cellSize < height ? top + cellSize : height;
      for (let y = top; y < bottom; y++) {
        labelMap.fill(labels[node] * SUBJECT_LABEL, y * width + left, y * width + right);
      }
    }
  });
}

/**
 * Returns the new boundary as `innerPoints`, between two nodes, and as `rimPoints`, where the cut
 * reached the rim of the band and may have left a speck beyond it.
 */
function* findBandBoundary({ image, labelMap, band, labels }) {
  const { width, height } = image;
  const { count, cellSize, lefts, tops, slots, nodeTable, tableWidth } = band;
  const innerPoints = [];
  const rimPoints = [];

  function addRimPointsIfBoundary(label, x, y) {
    if (x < 0 || x >= width || y < 0 || y >= height) return;
    if (labelMap[y * width + x] === label * SUBJECT_LABEL) return;
    // Four points widen the next band, so that it contains a whole speck.
    rimPoints.push(x - 1, y - 1, x + 2, y - 1, x - 1, y + 2, x + 2, y + 2);
  }

  yield* processInSlices(count, 4 * NODES_PER_SLICE, (start, end) => {
    for (let node = start; node < end; node++) {
      const label = labels[node];
      const slot = slots[node];
      const leftNode = nodeTable[slot - 1] - 1;
      const upperNode = nodeTable[slot - tableWidth] - 1;
      const isBoundary =
        (leftNode >= 0 && labels[leftNode] !== label) ||
        (upperNode >= 0 && labels[upperNode] !== label);
      if (isBoundary) innerPoints.push(lefts[node], tops[node]);
      if (leftNode < 0) addRimPointsIfBoundary(label, lefts[node] - 1, tops[node]);
      if (upperNode < 0) addRimPointsIfBoundary(label, lefts[node], tops[node] - 1);
      if (nodeTable[slot + 1] === 0)
        addRimPointsIfBoundary(label, lefts[node] + cellSize, tops[node]);
      if (nodeTable[slot + tableWidth] === 0)
        addRimPointsIfBoundary(label, lefts[node], tops[node] + cellSize);
    }
  });
  return { innerPoints, rimPoints };
}
