import { MAX_HISTORY_STEPS } from '../constants/limits.js';
import { processPixels } from './matting/processItems.js';
import { estimateRimColors } from './matting/rimColors.js';
import { createTileSet } from './tileSet.js';

// 4 MB at 8 bytes a pixel. A whole-photo step has 10,000 to 150,000 rim pixels.
const MAX_CACHED_PIXEL_COUNT = 500_000;

/**
 * Keeps the old background's color out of the partly kept pixels of a subject, and adds the pixels
 * that it writes to `dirtyTiles`. It caches the colors of recent mask versions for Undo and Redo.
 */
export function createRimUpdater(maskedImage, dirtyTiles) {
  const { width, subjectPixels } = maskedImage;
  const staleTiles = createTileSet(maskedImage);
  // `{ maskVersion, rects, rimColors }`, newest first.
  let cacheEntries = [];

  function addCacheEntry(entry) {
    let pixelCount = 0;
    cacheEntries = [entry, ...cacheEntries.slice(0, MAX_HISTORY_STEPS)].filter(({ rimColors }) => {
      pixelCount += rimColors.indexes.length;
      return pixelCount <= MAX_CACHED_PIXEL_COUNT;
    });
  }

  function writeRimColors({ indexes, pixels }) {
    return processPixels(indexes, (index, position) => {
      if (subjectPixels[index] === pixels[position]) return;
      subjectPixels[index] = pixels[position];
      const y = (index / width) | 0;
      const x = index - y * width;
      dirtyTiles.addSpan(y, x, x + 1);
    });
  }

  /**
   * Updates the colors around the invalidated rects. Equal values of `maskVersion` must stand for
   * equal masks. If the generator is abandoned, the next one completes its work.
   */
  function* updateColors(maskVersion) {
    if (staleTiles.isEmpty()) return;
    for (const entry of cacheEntries) {
      if (entry.maskVersion !== maskVersion) continue;
      yield* writeRimColors(entry.rimColors);
      staleTiles.removeRects(entry.rects);
    }
    if (staleTiles.isEmpty()) return;
    const rects = staleTiles.getRects();
    const rimColors = yield* estimateRimColors(maskedImage, rects);
    addCacheEntry({ maskVersion, rects, rimColors });
    yield* writeRimColors(rimColors);
    staleTiles.clear();
  }

  /** Requires a mask without partly kept pixels. */
  function reset() {
    staleTiles.clear();
    cacheEntries = [];
  }

  return { invalidateRects: staleTiles.addRects, updateColors, reset };
}
