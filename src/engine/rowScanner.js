import { INDEX_TILE_SHIFT } from './tileIndex.js';

/** How many pixels of a tile, or colors of a cube, match. MIXED also stands for unknown. */
export const MatchState = { MIXED: 0, ALL: 1, NONE: 2 };

const { MIXED, ALL, NONE } = MatchState;

// Testing fewer pixels than this costs less than looking up their tiles.
const MIN_INDEXED_LENGTH = 16;

/**
 * Searches rows within `columnRange`, skipping the tiles whose pixels all give the same answer.
 *
 * A matcher has `findMatch(start, end)` and `findMismatch(start, end)`, which return the first such
 * pixel index in [start, end) or else `end`, and `classifyTile(colorBox, band, column)`, which
 * returns a MatchState. The scanner's functions take the row `y` as an extra first argument.
 */
export function createRowScanner({ width, getColorBox }, matcher, columnRange) {
  const firstColumn = columnRange.left >> INDEX_TILE_SHIFT;
  const lastColumn = (columnRange.right - 1) >> INDEX_TILE_SHIFT;
  const tileRunsByBand = [];

  /** Returns, for each column, the run `{ state, left, right }` of equal tiles that contains it. */
  function classifyBand(band) {
    const tileRuns = new Array(lastColumn + 1);
    let run = { state: null };
    for (let column = firstColumn; column <= lastColumn; column++) {
      const colorBox = getColorBox(band, column);
      const state = colorBox ? matcher.classifyTile(colorBox, band, column) : MIXED;
      if (state !== run.state) run = { state, left: column << INDEX_TILE_SHIFT, right: 0 };
      run.right = (column + 1) << INDEX_TILE_SHIFT;
      tileRuns[column] = run;
    }
    tileRunsByBand[band] = tileRuns;
    return tileRuns;
  }

  function createSearch(skippedState, findPixel) {
    return function searchRow(y, start, end) {
      if (end - start < MIN_INDEXED_LENGTH) return findPixel(start, end);
      const band = y >> INDEX_TILE_SHIFT;
      const tileRuns = tileRunsByBand[band] || classifyBand(band);
      const rowStart = y * width;
      let index = start;
      while (index < end) {
        const { state, right } = tileRuns[(index - rowStart) >> INDEX_TILE_SHIFT];
        const runEnd = rowStart + right < end ? rowStart + right : end;
        index = state === skippedState ? runEnd : findPixel(index, runEnd);
        if (index < runEnd) return index;
      }
      return end;
    };
  }

  /** Returns the start of the matches around `matchIndex`. The matcher must search backward too. */
  function findSpanStart(y, matchIndex) {
    const band = y >> INDEX_TILE_SHIFT;
    const tileRuns = tileRunsByBand[band] || classifyBand(band);
    const rowStart = y * width;
    let index = matchIndex - 1;
    while (index >= rowStart + columnRange.left) {
      const { state, left } = tileRuns[(index - rowStart) >> INDEX_TILE_SHIFT];
      const indexBeforeRun = rowStart + left - 1;
      index = state === ALL ? indexBeforeRun : matcher.findMismatch(index, indexBeforeRun);
      if (index > indexBeforeRun) break;
    }
    return index + 1;
  }

  return {
    findSpanStart,
    findMatch: createSearch(NONE, matcher.findMatch),
    findMismatch: createSearch(ALL, matcher.findMismatch),
  };
}
