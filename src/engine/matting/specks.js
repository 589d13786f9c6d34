import { processPairs } from './boundaryPairs.js';
import { eraseBandPixel } from './edgeBand.js';
import { getSquaredDistance, MIN_VISIBLE_PIXEL } from './pixelColors.js';

// JPEG ringing and sensor noise stay within one 8×8 block and this RGB distance.
const MAX_NOISE_AREA = 64;
const MAX_NOISE_CONTRAST = 32;

// The patches that a selection leaves where it ends in a gradient are larger but fainter.
const MAX_PATCH_AREA = 1024;
const MAX_PATCH_CONTRAST = 12;

const UNVISITED = 0;
const IN_CURRENT_ISLAND = 1;
const IN_EARLIER_ISLAND = 2;

/** Erases the small kept islands whose color hardly differs from the selection around them. */
export function* removeSpecks(scene, boundary, band) {
  const { width, pixels, mask } = scene;
  const { depths } = band;
  const pixelCount = mask.length;
  const states = new Uint8Array(pixelCount);
  const island = new Int32Array(MAX_PATCH_AREA);
  let area = 0;

  function isFaint(index, surroundingColor) {
    const contrast = Math.sqrt(getSquaredDistance(pixels[index], surroundingColor));
    const maxContrast = area < MAX_NOISE_AREA ? MAX_NOISE_CONTRAST : MAX_PATCH_CONTRAST;
    return (contrast * mask[index]) / 255 <= maxContrast;
  }

  /** Returns false if the pixel at `index` shows that the island is no speck. */
  function addToIsland(index, surroundingColor) {
    if (mask[index] === 0 || pixels[index] < MIN_VISIBLE_PIXEL) return true;
    if (states[index] !== UNVISITED) return states[index] === IN_CURRENT_ISLAND;
    if (area === MAX_PATCH_AREA || depths[index] <= 0) return false;
    if (!isFaint(index, surroundingColor)) return false;
    states[index] = IN_CURRENT_ISLAND;
    island[area++] = index;
    return true;
  }

  /** Collects the 4-connected island of `start`, and returns whether it is a speck. */
  function collectSpeck(start, surroundingColor) {
    area = 0;
    if (!addToIsland(start, surroundingColor)) return false;
    for (let position = 0; position < area; position++) {
      const index = island[position];
      const x = index % width;
      if (x > 0 && !addToIsland(index - 1, surroundingColor)) return false;
      if (x < width - 1 && !addToIsland(index + 1, surroundingColor)) return false;
      if (index >= width && !addToIsland(index - width, surroundingColor)) return false;
      if (index + width < pixelCount && !addToIsland(index + width, surroundingColor)) return false;
    }
    return true;
  }

  yield* processPairs(boundary, (selectedIndex, keptIndex) => {
    const isSpeck = collectSpeck(keptIndex, pixels[selectedIndex]);
    for (let position = 0; position < area; position++) {
      states[island[position]] = IN_EARLIER_ISLAND;
      if (isSpeck) eraseBandPixel(scene, band, island[position]);
    }
  });
}
