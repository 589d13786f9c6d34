// A label map is a Uint8Array with one value per image pixel: SUBJECT_LABEL or 0.

import { processRows, VOID } from './cellGrid.js';

export const SUBJECT_LABEL = 255;

/** Upscales `cellLabels` to a label map of `image`, in whose coordinates `grid` lies. */
export function* createLabelMap(image, grid, cellLabels) {
  const labelMap = new Uint8Array(image.width * image.height);
  const rowLabels = new Uint8Array(image.width);
  yield* processRows(grid, (row) => {
    paintRow(rowLabels.fill(0), grid, cellLabels, row);
    const top = grid.top + row * grid.cellSize;
    const bottom = Math.min(image.height, top + grid.cellSize);
    for (let y = Math.max(0, top); y < bottom; y++) labelMap.set(rowLabels, y * image.width);
  });
  return labelMap;
}

function paintRow(rowLabels, { width, left, cellSize, kinds }, cellLabels, row) {
  let runStart = 1;
  for (let column = 1, cell = row * width + 1; column < width; column++, cell++) {
    // A VOID cell can hold a few opaque pixels, which belong to the adjacent subject.
    const isSubject =
      kinds[cell] === VOID
        ? cellLabels[cell - 1] |
          cellLabels[cell + 1] |
          cellLabels[cell - width] |
          cellLabels[cell + width]
        : cellLabels[cell];
    if (isSubject && column < width - 1) continue;
    if (runStart < column) {
      const startX = Math.max(0, left + runStart * cellSize);
      rowLabels.fill(SUBJECT_LABEL, startX, Math.max(0, left + column * cellSize));
    }
    runStart = column + 1;
  }
}
