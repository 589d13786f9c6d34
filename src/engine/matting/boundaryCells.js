import { createRunFinder } from '../maskWords.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { processCells } from './processItems.js';
import { CELL_SIZE } from './sparseGrid.js';

// A cell's priority counts the uniform cells up to this many cells away along each axis.
const PRIORITY_RADIUS = 2;

// The subject is a solid kept area, while a solid erased area may border on mere specks.
const KEPT_CELL_PRIORITY = 3;
const ERASED_CELL_PRIORITY = 1;

/**
 * Flags the cells of `rect` that have an erased pixel and those that have a kept one. A cell
 * includes the column to its right and the row below it, so every boundary pair lies within a cell.
 */
function* classifyCells({ width, mask, grid }, { left, top, right, bottom }) {
  const findRunEnd = createRunFinder(mask);
  const hasErased = new Uint8Array(grid.cellCount);
  const hasKept = new Uint8Array(grid.cellCount);

  function scanRow(rowStart, firstCell) {
    let x = left;
    while (x < right) {
      const runEnd = findRunEnd(rowStart + x, rowStart + right) - rowStart;
      const lastColumn = ((runEnd - 1) / CELL_SIZE) | 0;
      const lastCell = firstCell + lastColumn;
      const flags = mask[rowStart + x] === 0 ? hasErased : hasKept;
      flags.fill(1, firstCell + (((x - 1) / CELL_SIZE) | 0), lastCell + 1);
      const isMixed = hasErased[lastCell] === 1 && hasKept[lastCell] === 1;
      x = isMixed ? (lastColumn + 1) * CELL_SIZE : runEnd;
    }
  }

  for (let cellTop = top - (top % CELL_SIZE); cellTop < bottom; cellTop += CELL_SIZE) {
    const firstCell = grid.getCellAt(0, cellTop);
    for (let y = cellTop; y <= cellTop + CELL_SIZE && y < bottom; y++)
      scanRow(y * width, firstCell);
    yield;
  }
  return { hasErased, hasKept };
}

function getPriority({ columnCount }, { hasErased, hasKept }, cell) {
  let priority = 0;
  for (let row = -PRIORITY_RADIUS; row <= PRIORITY_RADIUS; row++) {
    const center = cell + row * columnCount;
    for (let other = center - PRIORITY_RADIUS; other <= center + PRIORITY_RADIUS; other++) {
      if (hasKept[other] === hasErased[other]) continue;
      priority += hasKept[other] === 1 ? KEPT_CELL_PRIORITY : ERASED_CELL_PRIORITY;
    }
  }
  return priority;
}

/**
 * Returns the grid cells around `bounds` in which erased and kept pixels meet. The outlines of
 * solid areas come first and speckled areas last.
 */
export function* findBoundaryCells(scene, bounds) {
  const { grid } = scene;
  const rect = intersectRects(expandRect(bounds, CELL_SIZE), getFullRect(scene));
  const flags = yield* classifyCells(scene, rect);
  const cells = [];
  for (let cell = 0; cell < grid.cellCount; cell++) {
    if (flags.hasErased[cell] === 1 && flags.hasKept[cell] === 1) cells.push(cell);
  }
  const priorities = new Uint8Array(grid.cellCount);
  yield* processCells(cells, (cell) => {
    priorities[cell] = getPriority(grid, flags, cell);
  });
  return cells.sort((first, second) => priorities[second] - priorities[first] || first - second);
}
