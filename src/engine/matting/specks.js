import { processPairs } from './boundaryPairs.js';
import { eraseBandPixel } from './edgeBand.js';
import { getSquaredDistance, MIN_VISIBLE_PIXEL } from './pixelColors.js';

// One 8×8 JPEG block.
const MAX_SPECK_AREA = 64;

// JPEG ringing and sensor noise stay within this RGB distance of their surroundings.
const MAX_SPECK_CONTRAST = 32;

const UNVISITED = 0;
const IN_CURRENT_ISLAND = 1;
const IN_EARLIER_ISLAND = 2;

/** Erases the small kept islands whose color hardly differs from the selection around them. */
export function* removeSpecks(scene, boundary, band) {
  const { width, pixels, mask } = scene;
  const { depths } = band;
  const pixelCount = mask.length;
  const states = new Uint8Array(pixelCount);
  const island = new Int32Array(MAX_SPECK_AREA);
  let area = 0;

  function isFaint(index, surroundingColor) {
    const contrast = Math.sqrt(getSquaredDistance(pixels[index], surroundingColor));
    return (contrast * mask[index]) / 255 <= MAX_SPECK_CONTRAST;
  }

  /** Returns false if the kept pixel `index` shows that the island is no speck. */
  function addToIsland(index, surroundingColor) {
    if (states[index] !== UNVISITED) return states[index] === IN_CURRENT_ISLAND;
    if (area === MAX_SPECK_AREA || depths[index] <= 0) return false;
    if (!isFaint(index, surroundingColor)) return false;
    states[index] = IN_CURRENT_ISLAND;
    island[area++] = index;
    return true;
  }

  /** Collects the 8-connected island of `start`, and returns whether it is a speck. */
  function collectSpeck(start, surroundingColor) {
    area = 0;
    if (!addToIsland(start, surroundingColor)) return false;
    for (let position = 0; position < area; position++) {
      const index = island[position];
      const x = index % width;
      for (let center = index - width; center <= index + width; center += width) {
        if (center < 0 || center >= pixelCount) continue;
        const last = x < width - 1 ? center + 1 : center;
        for (let neighbor = x > 0 ? center - 1 : center; neighbor <= last; neighbor++) {
          if (mask[neighbor] === 0 || pixels[neighbor] < MIN_VISIBLE_PIXEL) continue;
          if (!addToIsland(neighbor, surroundingColor)) return false;
        }
      }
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
